import { Fault } from '@/models/fault';
import { ByteReader } from '@/wire/byteReader';
import { hex, littleEndian, sameBytes } from '@/wire/bytes';
import type { Turn } from '@/wire/lockstep';
import { MAX_TRANSFER_BYTES } from '@/wire/packetQueue';

import type { Channel } from '../channel';

const OPEN = { code: 0xbf, toRead: 0x40, size: 16, name: 1, value: 4 };
const STATUS = { inSegments: 0x41, whole: 0x42, refused: 0x80 };
const SEGMENT_CODES = [0xac, 0xfe];
const SMALL_SEGMENT = 124;
const LONGEST_SEGMENT = 241;
// A Puck 4 refuses a repeated segment command. Nobody has seen a Genius do so, and other clients
// repeat it, so a Genius gets that chance before some hundred segments are read again.
const ONCE_MORE: Turn = { tries: 2, on: ['no-answer'] };

export interface ObjectName {
  index: number;
  part: number;
}

type OnProgress = (fraction: number) => void;

/** Reads the numbered values that computers with a radio of their own serve. */
export class ObjectReader {
  private readonly channel: Channel;
  private readonly areRepliesCut: boolean;

  /** `areRepliesCut`: a reply can take several packets. */
  constructor(channel: Channel, areRepliesCut: boolean) {
    this.channel = channel;
    this.areRepliesCut = areRepliesCut;
  }

  /** Null if refused. The computer moves on with each segment, so each try starts the object afresh. */
  async read(name: ObjectName, onProgress?: OnProgress): Promise<ByteReader | null> {
    const ask = (): Promise<ByteReader | null> =>
      this.channel.lockstep.run(() => this.readOnce(name, onProgress));
    // The late refusal of a segment looks the same as one of the whole object.
    return (await ask()) ?? ask();
  }

  private async readOnce(
    { index, part }: ObjectName,
    onProgress?: OnProgress,
  ): Promise<ByteReader | null> {
    const name = [...littleEndian(index, 2), part];
    const args = new Uint8Array(OPEN.size);
    args.set([OPEN.toRead, ...name]);
    const label = `open ${hex(index)}/${part}`;
    const reply = await this.channel.ask({ code: OPEN.code, label, args: () => args }, OPEN.size);
    if (!sameBytes(reply.slice(OPEN.name, name.length), name)) {
      throw new Fault('bad-reply', 'The computer answers for another object');
    }
    switch (reply.u8(0)) {
      case STATUS.refused:
        return null;
      case STATUS.whole:
        return reply.part(OPEN.value);
      case STATUS.inSegments:
        return this.readSegments(reply.u32le(OPEN.value), onProgress);
      default:
        throw new Fault('bad-reply', `The status ${hex(reply.u8(0))} is unknown`);
    }
  }

  private async readSegments(size: number, onProgress?: OnProgress): Promise<ByteReader> {
    if (size > MAX_TRANSFER_BYTES) {
      throw new Fault('bad-reply', `The computer announces ${size} bytes`);
    }
    const value = new Uint8Array(size);
    for (let received = 0, toggle = 0; received < size; toggle ^= 1) {
      const data = await this.readSegment(toggle, size - received);
      value.set(data, received);
      received += data.length;
      onProgress?.(received / size);
    }
    if (this.areRepliesCut) await this.channel.requireSilence();
    return new ByteReader(value, 'reply');
  }

  private async readSegment(toggle: number, due: number): Promise<Uint8Array> {
    const { channel } = this;
    const request = { code: SEGMENT_CODES[toggle], label: 'segment', confirmsPreviousReply: true };
    const body = await (channel.hasLargePackets
      ? channel.askForPacket(request, 1 + Math.min(LONGEST_SEGMENT, due), this.areRepliesCut)
      : channel.lockstep.run(
          () => channel.ask(request, 1 + Math.min(SMALL_SEGMENT, due)),
          ONCE_MORE,
        ));
    if (body.length < 2 || body.u8(0) >> 4 !== toggle) {
      throw new Fault('bad-reply', 'A segment is refused or out of turn');
    }
    return body.slice(1);
  }
}

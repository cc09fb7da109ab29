import { Fault } from '@/models/fault';
import { ByteReader } from '@/wire/byteReader';
import { hex, littleEndian, sameBytes } from '@/wire/bytes';
import type { PacketQueue } from '@/wire/packetQueue';
import { retry } from '@/wire/retry';
import type { Wire } from '@/wire/wire';

import { COMMANDS, readReply, REPLIES, toFrame, type Reply } from './framing';
import { SUMMARY_SIZE } from './layout';

const IDENTIFY = 0x11;
const SET_CLOCK = 0x13;
const NUMBERS = 0x78;
const SUMMARY = 0x79;
const RECORDS = 0x7a;

const NO_DIVES = 0x58;
const UNREADABLE = 0x5f;
const BUSY = 0x60;

const TRIES = 10;
const PAUSE_MS = 100;

interface Request {
  label: string;
  code: number;
  /** Called afresh for each try. */
  argument(): number[];
  dataSize: number;
}

/** Commands and their replies, one at a time. An unforeseen refusal throws `refused`. */
export class Channel {
  private readonly wire: Wire;
  private readonly input: PacketQueue;
  /** The last command, if it was sent more than once so that another reply to it may yet come. */
  private repeated: { code: number; data: Uint8Array | null } | null = null;

  private constructor(wire: Wire, input: PacketQueue) {
    this.wire = wire;
    this.input = input;
  }

  static async open(wire: Wire): Promise<Channel> {
    return new Channel(wire, await wire.listen(wire.pickService(REPLIES)));
  }

  async identify(tries = TRIES): Promise<ByteReader> {
    const request = { label: 'identify', code: IDENTIFY, argument: () => [0xed], dataSize: 26 };
    return dataOf(request, await this.exchange(request, tries));
  }

  /** Null for an empty computer. */
  async diveNumbers(): Promise<{ oldest: number; newest: number } | null> {
    const request = { label: 'dive numbers', code: NUMBERS, argument: () => [0x8d], dataSize: 4 };
    const reply = await this.exchange(request);
    if (reply.refusal === NO_DIVES) return null;
    const data = dataOf(request, reply);
    return { oldest: data.u16le(0), newest: data.u16le(2) };
  }

  /** Null for a damaged dive. It also chooses the dive that `records` reads from. */
  async summary(number: number): Promise<ByteReader | null> {
    const argument = (): number[] => littleEndian(number, 2);
    const request = { label: 'summary', code: SUMMARY, argument, dataSize: SUMMARY_SIZE };
    await this.outwaitRepliesTo(SUMMARY);
    const reply = await this.exchange(request);
    return reply.refusal === UNREADABLE ? null : dataOf(request, reply);
  }

  /** Positions count from 1. */
  async records(position: number, dataSize: number): Promise<Uint8Array> {
    const argument = (): number[] => littleEndian(position, 2);
    const request = { label: `records ${position}`, code: RECORDS, argument, dataSize };
    // Another command in between might deselect the dive, so a stale reply is told by its bytes.
    const stale = this.repeated?.code === RECORDS ? this.repeated.data : null;
    return dataOf(request, await this.exchange(request, TRIES, stale)).bytes;
  }

  /** Gives the reason of a refusal, or null once the clock is set. */
  async setClock(argument: () => number[]): Promise<number | null> {
    await this.outwaitRepliesTo(SET_CLOCK);
    const request = { label: 'set clock', code: SET_CLOCK, argument, dataSize: 0 };
    return (await this.exchange(request)).refusal;
  }

  /**
   * A reply does not name its request, and one refusal looks like another. Replies keep their
   * order, so once a different command is answered no stale one is left.
   */
  private async outwaitRepliesTo(code: number): Promise<void> {
    if (this.repeated?.code === code) await this.identify();
  }

  private exchange(
    request: Request,
    tries = TRIES,
    stale: Uint8Array | null = null,
  ): Promise<Reply> {
    const { label, code, argument, dataSize } = request;
    this.repeated = null;
    return retry({ tries, recover: () => this.wire.pause(PAUSE_MS) }, async (failedTries) => {
      if (failedTries > 0) this.repeated = { code, data: null };
      this.input.discard();
      await this.wire.send(COMMANDS, label, toFrame([code, ...argument()]));
      let reply = await readReply(this.input, code, dataSize);
      for (let dropped = 0; stale && sameBytes(reply.data, stale); dropped++) {
        if (dropped === TRIES) throw new Fault('bad-reply', 'The computer repeats itself');
        reply = await readReply(this.input, code, dataSize);
      }
      if (reply.refusal === BUSY) throw new Fault('no-answer', 'The computer is busy');
      if (this.repeated) this.repeated.data = reply.data;
      return reply;
    });
  }
}

function dataOf({ label }: Request, { refusal, data }: Reply): ByteReader {
  if (refusal === null) return new ByteReader(data, 'reply');
  throw new Fault('refused', `The computer refuses "${label}", reason ${hex(refusal)}`);
}

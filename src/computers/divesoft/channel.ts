import { Fault } from '@/models/fault';
import { ByteReader } from '@/wire/byteReader';
import { joinBytes, littleEndian, splitBytes } from '@/wire/bytes';
import { crc16X25 } from '@/wire/checksums';
import type { WriteTarget } from '@/wire/gatt';
import { HdlcReader, toHdlc } from '@/wire/hdlc';
import { Lockstep } from '@/wire/lockstep';
import { MAX_TRANSFER_BYTES } from '@/wire/packetQueue';
import type { Wire } from '@/wire/wire';

import { SERIAL_PORTS } from './gatt';

const FRAME = { label: 0, flags: 1, type: 2, bodySize: 4, body: 6 } as const;
const CHECKSUM_SIZE = 2;
const LONGEST_FRAME = FRAME.body + 256 + CHECKSUM_SIZE;
const FROM_PHONE = 0x80;
const LAST_FRAME = 0x40;
const REFUSAL = 1;
/** Both a request's ticket and a frame's number within its reply have four bits. */
const NIBBLE = 0x0f;

const TRIES = 4;
const SILENCE_MS = 5000;
const QUIET_MS = 1000;

export interface Request {
  label: string;
  type: number;
  body: ArrayLike<number>;
  replyTypes: readonly number[];
  onProgress?(received: number): void;
}

export interface Reply {
  type: number;
  body: ByteReader;
}

/** Requests and their replies, one at a time. Each try has a ticket, which its reply repeats. */
export class Channel {
  private readonly wire: Wire;
  private readonly commands: WriteTarget;
  private readonly frames: HdlcReader;
  private readonly lockstep: Lockstep;
  private ticket = 0;

  private constructor(wire: Wire, commands: WriteTarget, frames: HdlcReader) {
    this.wire = wire;
    this.commands = commands;
    this.frames = frames;
    // Nothing stops a reply, so a broken one has to run out.
    this.lockstep = new Lockstep({ tries: TRIES, settle: () => frames.waitForQuiet(QUIET_MS) });
  }

  static async open(wire: Wire): Promise<Channel> {
    const { commands, replies } = wire.pickService(...SERIAL_PORTS);
    return new Channel(wire, commands, new HdlcReader(await wire.listen(replies), LONGEST_FRAME));
  }

  /** A refusal throws `refused`. If `check` throws a `bad-reply`, the request is made again. */
  ask<Result>(request: Request, check: (reply: Reply) => Result): Promise<Result> {
    return this.lockstep.run(async () => {
      await this.send(request);
      const reply = await this.receive(request);
      if (request.replyTypes.includes(reply.type)) return check(reply);
      const kind = reply.type === REFUSAL ? 'refused' : 'bad-reply';
      throw new Fault(kind, `The computer answers "${request.label}" with type ${reply.type}`);
    });
  }

  private send({ label, type, body }: Request): Promise<void> {
    this.ticket = (this.ticket + 1) & NIBBLE;
    const checked = joinBytes([
      [this.ticket, FROM_PHONE | LAST_FRAME],
      littleEndian(type, 2),
      littleEndian(body.length, 2),
      body,
    ]);
    const frame = toHdlc(joinBytes([checked, littleEndian(crc16X25(checked), CHECKSUM_SIZE)]));
    return this.wire.send(this.commands, label, ...splitBytes(frame, this.wire.mtu - 3));
  }

  private async receive({ onProgress }: Request): Promise<Reply> {
    const parts: Uint8Array[] = [];
    let type: number | undefined;
    let received = 0;
    for (let seen = 0; seen <= 2 * MAX_TRANSFER_BYTES;) {
      const frame = checkedFrame(await this.frames.next(SILENCE_MS));
      seen += frame.length;
      const label = frame.u8(FRAME.label);
      if ((label & NIBBLE) !== this.ticket) continue;
      type ??= frame.u16le(FRAME.type);
      if (label >> 4 !== (parts.length & NIBBLE) || frame.u16le(FRAME.type) !== type) {
        throw new Fault('bad-reply', `Frame ${parts.length} of the reply is missing`);
      }
      parts.push(frame.slice(FRAME.body));
      onProgress?.((received += frame.length - FRAME.body));
      if (frame.u8(FRAME.flags) & LAST_FRAME) {
        return { type, body: new ByteReader(joinBytes(parts), 'reply') };
      }
    }
    throw new Fault('link-lost', 'The computer sends without end');
  }
}

/** Gives the frame without its checksum. */
function checkedFrame(bytes: Uint8Array): ByteReader {
  const whole = new ByteReader(bytes, 'reply');
  const frame = whole.part(0, whole.length - CHECKSUM_SIZE);
  if (crc16X25(frame.bytes) !== whole.u16le(frame.length)) {
    throw new Fault('bad-reply', 'A frame fails its checksum');
  }
  if (frame.u16le(FRAME.bodySize) !== frame.length - FRAME.body) {
    throw new Fault('bad-reply', 'A frame is not as long as it says');
  }
  return frame;
}

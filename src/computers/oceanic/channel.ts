import { Fault } from '@/models/fault';
import { joinBytes, littleEndian, sameBytes } from '@/wire/bytes';
import { byteSum } from '@/wire/checksums';
import type { PacketSource, WriteTarget } from '@/wire/gatt';
import type { PacketQueue } from '@/wire/packetQueue';
import type { Wire } from '@/wire/wire';

export const SERVICE = 'cb3c4555-d670-4670-bc20-b61dbc851e9a';
// An i300C offers writes with response too, but fails them.
const COMMANDS: WriteTarget = {
  service: SERVICE,
  uuid: '6606ab42-89d5-4a00-a8ce-4eb5e1414ee0',
  withResponse: false,
};
const REPLIES: PacketSource = {
  service: SERVICE,
  uuid: 'a60b8e5c-b267-44d7-9764-837caf96489e',
  mode: 'notify',
};

const START = 0xcd;
const FROM_PHONE = 0x40;
const FROM_COMPUTER = 0xc0;
const MORE_FOLLOWS = 0x20;
const FRAME_NUMBER = 0x1f;
const HEADER_SIZE = 4;
const FULL_PAYLOAD = 16;
const ACCEPTED = 0x5a;
const REFUSED = 0xa5;
const QUIET_MS = 300;
const MOST_FRAMES_A_REPLY = 256;

export interface Command {
  label: string;
  payload: number[];
  timeoutMs: number;
  /** The replies to two reads look alike, so two reads must never share a counter. */
  isRead?: boolean;
  /** What follows the acceptance, if anything does. */
  data?: { size: number; sumSize: number; mayBePadded: boolean };
}

/**
 * One try at one command. Replies echo a counter, which moves on only once the computer has been
 * heard to use it: it then never jumps, however many commands are lost.
 */
export class Channel {
  private readonly wire: Wire;
  private readonly input: PacketQueue;
  private counter = 0;
  private isCounterEchoed = false;
  private unfinished: Command | null = null;
  /** The read that went out under this counter, if one did. */
  private readInFlight: Command | null = null;

  private constructor(wire: Wire, input: PacketQueue) {
    this.wire = wire;
    this.input = input;
  }

  static async open(wire: Wire): Promise<Channel> {
    return new Channel(wire, await wire.listen(wire.pickService(REPLIES)));
  }

  /** True while a late reply to an abandoned read could pass for this one's. */
  wouldShareCounter(command: Command): boolean {
    return !this.isCounterEchoed && this.readInFlight !== null && this.readInFlight !== command;
  }

  /** Gives the checked data. Passing a failed command again repeats it under its own counter. */
  async ask(command: Command): Promise<Uint8Array> {
    const { label, payload } = command;
    if (this.unfinished) await this.input.waitForQuiet(QUIET_MS);
    if (this.isCounterEchoed && command !== this.unfinished) {
      this.counter = (this.counter + 1) & 0xff;
      this.isCounterEchoed = false;
      this.readInFlight = null;
    }
    this.unfinished = command;
    if (command.isRead) this.readInFlight = command;
    const frame = Uint8Array.of(START, FROM_PHONE, this.counter, payload.length, ...payload);
    await this.wire.send(COMMANDS, label, frame);
    const reply = await this.readReply(command.timeoutMs);
    const isRefusal = reply.length === 1 && reply[0] === REFUSED;
    const data = isRefusal ? null : unwrap(reply, command);
    this.unfinished = null;
    if (!data) throw new Fault('refused', `The computer refuses "${label}"`);
    return data;
  }

  private async readReply(timeoutMs: number): Promise<Uint8Array> {
    const parts: Uint8Array[] = [];
    for (let seen = 0; seen < MOST_FRAMES_A_REPLY; seen++) {
      const frame = await this.input.next(timeoutMs);
      const [start, flags, counter, length] = frame;
      const isLast = !(flags & MORE_FOLLOWS);
      const isWellFormed =
        start === START &&
        (flags & FROM_COMPUTER) === FROM_COMPUTER &&
        frame.length >= HEADER_SIZE + length &&
        (isLast ? length <= FULL_PAYLOAD : length === FULL_PAYLOAD);
      if (!isWellFormed) throw new Fault('bad-reply', 'A frame is malformed');
      // A late reply and its retry both arrive, and iOS is known to repeat frames.
      if (counter !== this.counter) continue;
      this.isCounterEchoed = true;
      if ((flags & FRAME_NUMBER) < parts.length) continue;
      if ((flags & FRAME_NUMBER) > parts.length) throw new Fault('bad-reply', 'A frame is missing');
      parts.push(frame.subarray(HEADER_SIZE, HEADER_SIZE + length));
      if (isLast) return joinBytes(parts);
    }
    throw new Fault('bad-reply', 'The frames make no reply');
  }
}

function unwrap(reply: Uint8Array, { label, data }: Command): Uint8Array {
  const { size = 0, sumSize = 0, mayBePadded = false } = data ?? {};
  const spare = reply.length - 1 - size - sumSize;
  if (reply[0] !== ACCEPTED || spare < 0 || (spare > 0 && !mayBePadded)) {
    throw new Fault('bad-reply', `The reply does not fit "${label}"`);
  }
  const sumAt = reply.length - sumSize;
  if (!sameBytes(reply.subarray(sumAt), littleEndian(byteSum(reply.subarray(1, sumAt)), sumSize))) {
    throw new Fault('bad-reply', `The reply to "${label}" fails its sum`);
  }
  return reply.subarray(1, 1 + size);
}

import { Fault } from '@/models/fault';
import { joinBytes, littleEndian, sameBytes } from '@/wire/bytes';
import { byteSum } from '@/wire/checksums';
import type { PacketSource, WriteTarget } from '@/wire/gatt';
import { Lockstep, type Turn } from '@/wire/lockstep';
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
const ACCEPTED = 0x5a;
const REFUSED = 0xa5;
const TRIES = 5;
const OPENING_PAUSE_MS = 200;
const LONGEST_GAP_MS = 16;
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
 * Replies echo a counter. It moves on only once a command is accepted, so a retry and the command
 * after a refusal use it again.
 */
export class Channel {
  private readonly lockstep: Lockstep;
  private readonly wire: Wire;
  private readonly input: PacketQueue;
  private counter = 0;
  /** The read that went out under this counter, if one did. */
  private readInFlight: Command | null = null;
  /** Before each command. Every failed try adds a millisecond, for a computer that needs a rest. */
  private gapMs = 0;

  private constructor(wire: Wire, input: PacketQueue) {
    this.wire = wire;
    this.input = input;
    const settle = (): Promise<void> => {
      this.gapMs = Math.min(this.gapMs + 1, LONGEST_GAP_MS);
      return input.waitForQuiet(QUIET_MS);
    };
    this.lockstep = new Lockstep({ tries: TRIES, settle });
  }

  static async open(wire: Wire): Promise<Channel> {
    const input = await wire.listen(wire.pickService(REPLIES));
    await wire.pause(OPENING_PAUSE_MS);
    return new Channel(wire, input);
  }

  /** True while a late reply to an abandoned read could pass for this one's. */
  wouldShareCounter(command: Command): boolean {
    return this.readInFlight !== null && this.readInFlight !== command;
  }

  withRetries<Result>(
    attempt: (failedTries: number) => Promise<Result>,
    turn?: Turn,
  ): Promise<Result> {
    return this.lockstep.run(attempt, turn);
  }

  /** One try, which gives the checked data. */
  ask(command: Command): Promise<Uint8Array> {
    const { label, payload } = command;
    return this.lockstep.once(async () => {
      if (this.gapMs > 0) await this.wire.rest(this.gapMs);
      if (command.isRead) this.readInFlight = command;
      const frame = Uint8Array.of(START, FROM_PHONE, this.counter, payload.length, ...payload);
      await this.wire.send(COMMANDS, label, frame);
      const data = unwrap(await this.readReply(command.timeoutMs), command);
      this.counter = (this.counter + 1) & 0xff;
      this.readInFlight = null;
      return data;
    });
  }

  private async readReply(timeoutMs: number): Promise<Uint8Array> {
    const parts: Uint8Array[] = [];
    for (let seen = 0; seen < MOST_FRAMES_A_REPLY; seen++) {
      const frame = await this.input.next(timeoutMs);
      const [start, flags, counter, length] = frame;
      const isWellFormed =
        start === START &&
        (flags & FROM_COMPUTER) === FROM_COMPUTER &&
        frame.length >= HEADER_SIZE + length;
      if (!isWellFormed) throw new Fault('bad-reply', 'A frame is malformed');
      // A late reply and its retry both arrive, and iOS is known to repeat frames.
      if (counter !== this.counter) continue;
      const number = flags & FRAME_NUMBER;
      if (number > parts.length) throw new Fault('bad-reply', 'A frame is missing');
      if (number !== (parts.length & FRAME_NUMBER)) continue;
      parts.push(frame.subarray(HEADER_SIZE, HEADER_SIZE + length));
      if (!(flags & MORE_FOLLOWS)) return joinBytes(parts);
    }
    throw new Fault('bad-reply', 'The frames make no reply');
  }
}

function unwrap(reply: Uint8Array, { label, data }: Command): Uint8Array {
  if (reply[0] === REFUSED) throw new Fault('refused', `The computer refuses "${label}"`);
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

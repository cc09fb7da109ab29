import { Fault, isFault } from '@/models/fault';
import { ByteReader } from '@/wire/byteReader';
import type { PacketSource, WriteTarget } from '@/wire/gatt';
import { Lockstep, type Turn } from '@/wire/lockstep';
import type { PacketQueue } from '@/wire/packetQueue';
import { REPLY_FAULTS_OR_REFUSAL } from '@/wire/retry';
import type { Wire } from '@/wire/wire';

import { LineReader, REFUSAL, writeLine, type Line } from './lines';

// Nordic UART, which other makers use too.
export const SERVICE = '6e400001-b5a3-f393-e0a9-e50e24dcca9e';

const COMMANDS: WriteTarget = {
  service: SERVICE,
  uuid: '6e400002-b5a3-f393-e0a9-e50e24dcca9e',
  withResponse: true,
};
const REPLIES: PacketSource = {
  service: SERVICE,
  uuid: '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
  mode: 'notify',
};

const TRIES = 3;
const REPLY_TIMEOUT_MS = 5000;
const QUIET_MS = 1000;
const PACE_MS = 300;
// As many as the longest profile has.
const MOST_STALE_LINES = 0x10000 / 6;

export interface Command {
  code: number;
  label: string;
}

/** Commands and their replies, one at a time. Every command is safe to repeat. */
export class Channel {
  readonly wire: Wire;
  private readonly lines: LineReader;
  private readonly lockstep: Lockstep;
  /** Some computers fall silent when commands come back to back. */
  private needsPace = false;

  private constructor(wire: Wire, input: PacketQueue) {
    this.wire = wire;
    this.lines = new LineReader(input);
    // A refusal does not name its command, so it may be the late one of another.
    const on = REPLY_FAULTS_OR_REFUSAL;
    this.lockstep = new Lockstep({ tries: TRIES, on, settle: () => input.waitForQuiet(QUIET_MS) });
  }

  static async open(wire: Wire): Promise<Channel> {
    wire.pickService({ service: SERVICE, commands: COMMANDS, replies: REPLIES });
    return new Channel(wire, await wire.listen(REPLIES));
  }

  /** For an exchange that starts with this command. */
  persist<Result>(
    { code }: Command,
    attempt: () => Promise<Result>,
    turn: Turn = {},
  ): Promise<Result> {
    const paced = async (): Promise<Result> => {
      if (this.needsPace) await this.wire.pause(PACE_MS);
      return attempt().catch((error: unknown) => {
        this.needsPace ||= isFault(error, 'no-answer');
        throw error;
      });
    };
    return this.lockstep.run(paced, { ...turn, kind: code });
  }

  /** A command without an argument of its own. `read` may refuse the reply, for another try. */
  query<Result>(
    command: Command,
    read: (reply: ByteReader) => Result,
    turn?: Turn,
  ): Promise<Result> {
    return this.persist(command, async () => read(await this.ask(command, [0])), turn);
  }

  /** One try. Lines under other commands are late ones, and are dropped. */
  async ask({ code, label }: Command, argument: number[]): Promise<ByteReader> {
    this.lines.discard();
    await this.wire.send(COMMANDS, label, writeLine(code, argument));
    for (let stale = 0; stale < MOST_STALE_LINES; stale++) {
      const { command, data } = await this.nextLine();
      if (command === code) return new ByteReader(data, 'reply');
      if (command === REFUSAL) throw new Fault('refused', `The computer refuses "${label}"`);
    }
    throw new Fault('bad-reply', `No reply fits "${label}"`);
  }

  nextLine(): Promise<Line> {
    return this.lines.next(REPLY_TIMEOUT_MS);
  }
}

import { Fault, isFault } from '@/models/fault';
import type { PacketSource, WriteTarget } from '@/wire/gatt';
import { Lockstep, type Turn } from '@/wire/lockstep';
import type { PacketQueue } from '@/wire/packetQueue';
import { REPLY_FAULTS } from '@/wire/retry';
import type { Wire } from '@/wire/wire';

import { commandFrame, readReply, type Command, type Reply } from './frames';

export const SERVICE = '00000001-8c3b-4f2c-a59e-8c08224f3253';
export const TRIES = 3;
// An iPhone can hold a block back for more than 3 s.
export const REPLY_TIMEOUT_MS = 5000;

const QUIET_MS = 1000;

// The two have the same properties. Swapped, every write succeeds and nothing answers.
const COMMANDS: WriteTarget = {
  service: SERVICE,
  uuid: '00000101-8c3b-4f2c-a59e-8c08224f3253',
  withResponse: true,
};
const REPLIES: PacketSource = {
  service: SERVICE,
  uuid: '00000201-8c3b-4f2c-a59e-8c08224f3253',
  mode: 'indicate',
};

export class Channel {
  readonly wire: Wire;
  private readonly lockstep: Lockstep;
  private readonly replies: PacketQueue;

  private constructor(wire: Wire, replies: PacketQueue) {
    this.wire = wire;
    this.replies = replies;
    this.lockstep = new Lockstep({ tries: TRIES, settle: () => replies.waitForQuiet(QUIET_MS) });
  }

  static async open(wire: Wire): Promise<Channel> {
    return new Channel(wire, await wire.listen(wire.pickService(REPLIES)));
  }

  /** One try. */
  async ask(command: Command, argument: number[] = []): Promise<Reply> {
    await this.send(command, argument);
    return this.receive(command);
  }

  /** For an exchange that starts with this command. Every one that we send is harmless to repeat. */
  persist<Result>(
    { code }: Command,
    attempt: () => Promise<Result>,
    turn: Turn = {},
  ): Promise<Result> {
    return this.lockstep.run(attempt, { ...turn, kind: code });
  }

  /** A frame cannot be split, so on a link with too small an MTU that explains any failure. */
  async needingMtu<Result>(mtu: number, job: Promise<Result>): Promise<Result> {
    try {
      return await job;
    } catch (error) {
      const granted = this.wire.mtu;
      if (granted >= mtu || !isFault(error, ...REPLY_FAULTS)) throw error;
      throw new Fault('mtu-too-small', `The phone grants an MTU of ${granted}; ${mtu} is needed`);
    }
  }

  send(command: Command, argument: number[] = []): Promise<void> {
    this.replies.discard();
    return this.wire.send(COMMANDS, command.label, commandFrame(command, argument));
  }

  async receive(command: Command): Promise<Reply> {
    return readReply(command, await this.replies.next(REPLY_TIMEOUT_MS));
  }
}

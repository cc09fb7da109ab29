import { Fault } from '@/models/fault';
import { Lockstep } from '@/wire/lockstep';
import { nullOn, retry } from '@/wire/retry';
import type { Wire } from '@/wire/wire';

import { ArgumentGuard, HeldBack, type ArgumentCommand } from './argumentGuard';
import { openBridge, type Bridge } from './bridge';
import type { FirmwareLine } from './models';

const COMMANDS = {
  start: 0xbb,
  'hardware and model': 0x60,
  hardware: 0x6a,
  identity: 0x69,
  'compact index': 0x6d,
  'all headers': 0x61,
  dive: 0x66,
  'set clock': 0x62,
  leave: 0xff,
} as const;

export type Command = keyof typeof COMMANDS;

const PROMPT = 0x4d;
const OPENING_PAUSE_MS = 300;
const SILENCE_MS = 5000;
const QUIET_MS = 1000;
// Longer than an OSTC 4 or 5 waits for the argument, which our next byte must not pass for.
const QUIET_MS_AFTER: Partial<Record<Command, number>> = { dive: 1500, 'set clock': 2500 };
const TRIES = 4;

export type ReadBytes = (
  count: number,
  onProgress?: (received: number) => void,
) => Promise<Uint8Array>;

type Opening =
  | { command: Command; argument?: undefined }
  /** `argument` is called between the echo and the write, so it must be quick. */
  | { command: ArgumentCommand; argument: () => Uint8Array };

export type Request<Answer> = Opening & {
  /** Reads the answer, which does not say how long it is. */
  answer(read: ReadBytes): Promise<Answer>;
};

/** Runs an exchange, with whatever checks its answer needs, until it holds or the tries are used. */
export function withRetries<Result>(
  attempt: (failedTries: number) => Promise<Result>,
): Promise<Result> {
  return retry({ tries: TRIES }, attempt);
}

/** Command, echo, argument, answer, prompt. With no checksum, echo and length are the only proof. */
export class Channel {
  /** Set once it is known. Until then the shorter deadlines hold. */
  line: FirmwareLine = 'classic';
  private readonly wire: Wire;
  private readonly bridge: Bridge;
  private readonly lockstep = new Lockstep({ tries: TRIES, settle: () => this.regainPrompt() });
  private lastCommand: Command = 'start';

  private constructor(wire: Wire, bridge: Bridge) {
    this.wire = wire;
    this.bridge = bridge;
  }

  static async open(wire: Wire): Promise<Channel> {
    const channel = new Channel(wire, await openBridge(wire));
    await wire.pause(OPENING_PAUSE_MS);
    channel.bridge.input.discard();
    // After a failed try, settling has started download mode already.
    await channel.lockstep.run(async (failedTries) => failedTries > 0 || channel.start());
    return channel;
  }

  /** One try. Gives null if the firmware does not know the command. */
  async exchange<Answer>(request: Request<Answer>): Promise<Answer | null> {
    const { input, credits } = this.bridge;
    await this.getReady();
    const begin = (): Promise<boolean> =>
      request.argument
        ? this.sendWithArgument(request.command, request.argument)
        : this.sendCommand(request.command);
    return this.lockstep.once(async () => {
      if (!(await (credits ? credits.holdDuring(begin) : begin()))) return null;
      const result = await request.answer((count, onProgress) =>
        input.bytes(count, SILENCE_MS, onProgress),
      );
      await this.readPrompt();
      return result;
    });
  }

  /** For a command that every firmware knows, so that a prompt in place of its echo is a stray. */
  async demand<Answer>(request: Request<Answer>): Promise<Answer> {
    const answer = await this.exchange(request);
    if (answer !== null) return answer;
    throw this.outOfStep(`The computer does not echo "${request.command}"`);
  }

  /** For a prompt that may not have been the end: the next exchange first gets back in step. */
  outOfStep(message: string): Fault {
    this.lockstep.doubt();
    return new Fault('bad-reply', message);
  }

  async staysSilentFor(ms: number): Promise<boolean> {
    return !(await nullOn(['no-answer'], this.bridge.input.next(ms)));
  }

  /** Gets back in step if need be, so that the next exchange starts at once. */
  async getReady(): Promise<void> {
    await this.bridge.credits?.topUp();
    if (this.bridge.input.waitingBytes > 0) this.lockstep.doubt();
    await this.lockstep.settle();
  }

  /** Ends Bluetooth mode. In mid-exchange the byte could pass for an argument, so none is sent. */
  async leave(): Promise<void> {
    if (!this.lockstep.isInStep) return;
    await this.write('leave');
    await this.readByte();
  }

  private async regainPrompt(): Promise<void> {
    const { input, credits } = this.bridge;
    // An answer cannot be interrupted. Credits keep flowing while it runs out.
    await input.waitForQuiet(QUIET_MS_AFTER[this.lastCommand] ?? QUIET_MS);
    // An OSTC 4 or 5 that has missed an argument is no longer in download mode.
    await this.start();
    // That prompt may have been an old one, with ours still to come.
    await input.waitForQuiet(QUIET_MS);
    await credits?.topUp();
  }

  /** A classic model that is in download mode already answers with the prompt alone. */
  private async start(): Promise<void> {
    await this.write('start');
    const first = await this.readByte();
    if (first === COMMANDS.start) return this.readPrompt();
    this.acceptPrompt(first);
  }

  /** Gives whether the command was echoed. */
  private async sendCommand(command: Command): Promise<boolean> {
    await this.write(command);
    const echo = await this.readByte();
    if (echo === COMMANDS[command]) return true;
    if (echo === COMMANDS.leave && this.bridge.input.waitingBytes === 0) {
      throw new Fault('link-lost', 'The computer has left Bluetooth mode');
    }
    this.acceptPrompt(echo);
    return false;
  }

  private async sendWithArgument(
    command: ArgumentCommand,
    argument: () => Uint8Array,
  ): Promise<boolean> {
    const guard = new ArgumentGuard(this.wire.timer, this.line, command);
    try {
      if (!(await this.sendCommand(command))) return false;
      const bytes = argument();
      // Whatever already follows the echo shows that the computer has stopped waiting.
      if (this.bridge.input.waitingBytes > 0) throw new Fault('no-answer', 'The echo came late');
      if (!guard.allows(bytes)) throw new HeldBack(command);
      await this.wire.send(this.bridge.target, 'argument', bytes);
      return true;
    } finally {
      guard.stop();
    }
  }

  private write(command: Command): Promise<void> {
    this.lastCommand = command;
    return this.wire.send(this.bridge.target, command, Uint8Array.of(COMMANDS[command]));
  }

  private async readByte(): Promise<number> {
    return (await this.bridge.input.bytes(1, SILENCE_MS))[0];
  }

  private async readPrompt(): Promise<void> {
    this.acceptPrompt(await this.readByte());
  }

  // The stray byte stays out of the message: it may belong to the owner's text.
  private acceptPrompt(byte: number): void {
    if (byte !== PROMPT || this.bridge.input.waitingBytes > 0) {
      throw new Fault('bad-reply', 'The answer is out of step');
    }
  }
}

import { Fault } from '@/models/fault';
import { bigEndian, hex } from '@/wire/bytes';
import { byteSum } from '@/wire/checksums';
import { nullOn, REPLY_FAULTS_OR_REFUSAL } from '@/wire/retry';
import type { Timer } from '@/wire/timer';
import { PAIRING_TIMEOUT_MS } from '@/wire/wire';

import type { Channel, Command } from './channel';
import type { ReadCommand } from './memories';
import type { Quirks } from './models';

const REPLY_TIMEOUT_MS = 5000;
const GREETING_TIMEOUT_MS = 3000;
const READS_PER_UNLOCK = 49;
const UNLOCK_LASTS_MS = 20_000;

const UNLOCK = 0xe5;
const VERSION: Command = {
  label: 'version',
  payload: [0x84],
  timeoutMs: GREETING_TIMEOUT_MS,
  data: { size: 16, sumSize: 1, mayBePadded: true },
};
const LEAVE: Command = { label: 'leave', payload: [0x6a, 0x05, 0xa5, 0x00], timeoutMs: 1000 };

/** Starts transfer mode. Commands are lost while the system shows its pairing dialog. */
export async function readVersion(channel: Channel): Promise<string> {
  const tries = PAIRING_TIMEOUT_MS / GREETING_TIMEOUT_MS;
  return String.fromCharCode(...(await channel.withRetries(() => channel.ask(VERSION), { tries })));
}

/** The computer signals success with its refusal byte. */
export async function leave(channel: Channel): Promise<void> {
  await nullOn(REPLY_FAULTS_OR_REFUSAL, channel.ask(LEAVE));
}

/** A computer in transfer mode, kept unlocked. */
export class Session {
  private readonly channel: Channel;
  private readonly timer: Timer;
  private readonly quirks: Quirks;
  private readonly unlockCommand: Command;
  private unlockedAt = 0;
  private readsSinceUnlock = 0;

  /** `serial` is the six digits of the advertised name, which are the password. */
  constructor(channel: Channel, timer: Timer, quirks: Quirks, serial: string) {
    this.channel = channel;
    this.timer = timer;
    this.quirks = quirks;
    const password = [...[...serial].map(Number), 0, 0];
    const payload = [UNLOCK, ...password, byteSum(password)];
    this.unlockCommand = { label: 'unlock', payload, timeoutMs: GREETING_TIMEOUT_MS };
  }

  /** Units that need no unlocking refuse it, and the model does not say which those are. */
  async unlock(): Promise<void> {
    this.noteUnlock();
    const answer = this.channel.withRetries(() => this.channel.ask(this.unlockCommand));
    await nullOn(['refused'], answer);
  }

  read({ code, size, step, sumSize }: ReadCommand, address: number): Promise<Uint8Array> {
    const command: Command = {
      label: `read ${hex(code)} at ${hex(address)}`,
      payload: [code, ...bigEndian(address / step, 2)],
      timeoutMs: REPLY_TIMEOUT_MS,
      isRead: true,
      data: { size, sumSize, mayBePadded: this.quirks.padsReplies === true },
    };
    const attempt = async (failedTries: number): Promise<Uint8Array> => {
      const mayHaveLocked = this.isUnlockDue || (this.quirks.locksAgain && failedTries > 0);
      // A greeting also uses up the counter that an abandoned read may yet be answered under.
      if (mayHaveLocked || this.channel.wouldShareCounter(command)) await this.greetAgain();
      if (this.channel.wouldShareCounter(command)) {
        throw new Fault('no-answer', 'The computer has stopped answering');
      }
      this.readsSinceUnlock++;
      return this.channel.ask(command);
    };
    // A refusal keeps the counter, so a repeat of Unlock's can pass for the first read's.
    return this.channel.withRetries(attempt, { on: REPLY_FAULTS_OR_REFUSAL });
  }

  private get isUnlockDue(): boolean {
    if (!this.quirks.locksAgain) return false;
    const ageMs = this.timer.now() - this.unlockedAt;
    return this.readsSinceUnlock >= READS_PER_UNLOCK || ageMs >= UNLOCK_LASTS_MS;
  }

  /** It takes both commands, in this order. The next read shows whether they worked. */
  private async greetAgain(): Promise<void> {
    this.noteUnlock();
    await nullOn(REPLY_FAULTS_OR_REFUSAL, this.channel.ask(VERSION));
    await nullOn(REPLY_FAULTS_OR_REFUSAL, this.channel.ask(this.unlockCommand));
  }

  private noteUnlock(): void {
    this.unlockedAt = this.timer.now();
    this.readsSinceUnlock = 0;
  }
}

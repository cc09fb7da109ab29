import { Fault } from '@/models/fault';
import type { Cancel, Timer } from '@/wire/timer';

import type { FirmwareLine } from './models';

export type ArgumentCommand = 'dive' | 'set clock';

/** How long the computer waits for an argument, counted from its echo. */
export const DEADLINE_MS: Record<FirmwareLine, Record<ArgumentCommand, number>> = {
  classic: { dive: 400, 'set clock': 400 },
  '4-5': { dive: 1000, 'set clock': 2000 },
};

// Set the clock, write the custom text, write a setting, reset all settings.
const CHANGES_SETTINGS = [0x62, 0x63, 0x77, 0x78];
// An OSTC 4 or 5 that has given up is out of download mode, where this byte opens service mode.
const SERVICE_MODE = 0xaa;
const HARMFUL_COMMANDS: Record<FirmwareLine, number[]> = {
  classic: CHANGES_SETTINGS,
  '4-5': [...CHANGES_SETTINGS, SERVICE_MODE],
};
// The argument has yet to travel.
const SAFE_SHARE_OF_DEADLINE = 0.75;
const PULSE_MS = 100;

/** An argument that was not sent, though the computer did answer. */
export class HeldBack extends Fault {
  constructor(command: ArgumentCommand) {
    super('no-answer', `The echo of "${command}" came too late for its argument`);
  }
}

/**
 * The computer reads a late argument as a command, and slot 120 is the one that resets the diver's
 * settings. This times the echo, and keeps a pulse to tell a slow link from a suspended app.
 */
export class ArgumentGuard {
  private readonly timer: Timer;
  private readonly harmfulCommands: number[];
  private readonly safeDelayMs: number;
  private readonly startedAt: number;
  private lastPulseAt: number;
  private wasSuspended = false;
  private stopPulse: Cancel | undefined;

  /** Create it just before the command is written. */
  constructor(timer: Timer, line: FirmwareLine, command: ArgumentCommand) {
    this.timer = timer;
    this.harmfulCommands = HARMFUL_COMMANDS[line];
    this.safeDelayMs = DEADLINE_MS[line][command] * SAFE_SHARE_OF_DEADLINE;
    this.startedAt = this.lastPulseAt = timer.now();
    this.pulse();
  }

  /** Ask just before the argument is written. */
  allows(argument: Uint8Array): boolean {
    if (this.hasMissedPulse()) return false;
    const isQuick = this.timer.now() - this.startedAt <= this.safeDelayMs;
    return isQuick || !argument.some((byte) => this.harmfulCommands.includes(byte));
  }

  stop(): void {
    this.stopPulse?.();
  }

  private pulse(): void {
    this.wasSuspended = this.hasMissedPulse();
    this.lastPulseAt = this.timer.now();
    this.stopPulse = this.timer.whenIdle(PULSE_MS, () => this.pulse());
  }

  private hasMissedPulse(): boolean {
    return this.wasSuspended || this.timer.now() - this.lastPulseAt > this.safeDelayMs;
  }
}

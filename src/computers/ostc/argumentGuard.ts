import type { Cancel, Timer } from '@/wire/timer';

// Set the clock, write the custom text, write a setting, reset all settings, enter service mode.
const HARMFUL_COMMANDS = [0x62, 0x63, 0x77, 0x78, 0xaa];
// A classic model waits 400 ms from its echo, and the argument has yet to travel.
const SAFE_DELAY_MS = 300;
const PULSE_MS = 100;

/**
 * The computer reads a late argument as a command, and slot 120 is the one that resets the diver's
 * settings. This times the echo, and keeps a pulse to tell a slow link from a suspended app.
 */
export class ArgumentGuard {
  private readonly timer: Timer;
  private readonly startedAt: number;
  private lastPulseAt: number;
  private wasSuspended = false;
  private stopPulse: Cancel | undefined;

  /** Create it just before the command is written. */
  constructor(timer: Timer) {
    this.timer = timer;
    this.startedAt = this.lastPulseAt = timer.now();
    this.pulse();
  }

  /** Ask just before the argument is written. */
  allows(argument: Uint8Array): boolean {
    if (this.hasMissedPulse()) return false;
    const isQuick = this.timer.now() - this.startedAt <= SAFE_DELAY_MS;
    return isQuick || !argument.some((byte) => HARMFUL_COMMANDS.includes(byte));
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
    return this.wasSuspended || this.timer.now() - this.lastPulseAt > SAFE_DELAY_MS;
  }
}

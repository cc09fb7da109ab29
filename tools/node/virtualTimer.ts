import { systemTimer, type Cancel, type Timer } from '@/wire/timer';

interface Appointment {
  due: number;
  action: () => void;
  isAwaited: boolean;
}

export interface VirtualTimerOptions {
  /** Where the time of day starts. Left out, it is the real one, and virtual time leaves it be. */
  startsAt?: number;
  /** Left out, it is the machine's zone. */
  utcOffsetMin?: number;
}

/** Jumps to the next pause or time-out whenever nothing else is left to run. */
export class VirtualTimer implements Timer {
  /** The deliberate pauses so far. */
  pausedMs = 0;
  private readonly options: VirtualTimerOptions;
  private readonly appointments = new Set<Appointment>();
  private elapsed = 0;
  private holds = 0;
  private isStepPlanned = false;

  constructor(options: VirtualTimerOptions = {}) {
    this.options = options;
  }

  now(): number {
    return this.elapsed;
  }

  timeOfDay(): number {
    const { startsAt } = this.options;
    return startsAt === undefined ? Date.now() : startsAt + this.elapsed;
  }

  utcOffsetMin(timeOfDay: number): number {
    return this.options.utcOffsetMin ?? systemTimer.utcOffsetMin(timeOfDay);
  }

  pause(ms: number): Promise<void> {
    this.pausedMs += ms;
    return this.advance(ms);
  }

  after(ms: number, action: () => void): Cancel {
    return this.book(ms, action, true);
  }

  whenIdle(ms: number, action: () => void): Cancel {
    return this.book(ms, action, false);
  }

  /** Lets that much time go by, with all that falls due in it. */
  advance(ms: number): Promise<void> {
    return new Promise((resolve) => this.after(ms, resolve));
  }

  /** Time goes by with every timer frozen, as when the system suspends the app. */
  suspend(ms: number): void {
    this.elapsed += ms;
  }

  /** Time stands still until this real work, such as a read from a pipe, is done. */
  async standStillFor<Result>(work: Promise<Result>): Promise<Result> {
    this.holds++;
    try {
      return await work;
    } finally {
      this.holds--;
      this.planStep();
    }
  }

  private book(ms: number, action: () => void, isAwaited: boolean): Cancel {
    const appointment = { due: this.elapsed + ms, action, isAwaited };
    this.appointments.add(appointment);
    if (isAwaited) this.planStep();
    return () => void this.appointments.delete(appointment);
  }

  private planStep(): void {
    if (this.isStepPlanned) return;
    this.isStepPlanned = true;
    // An immediate runs only once every promise that can settle has done so.
    setImmediate(() => {
      this.isStepPlanned = false;
      this.step();
    });
  }

  private step(): void {
    const booked = [...this.appointments];
    if (this.holds > 0 || !booked.some(({ isAwaited }) => isAwaited)) return;
    const next = booked.reduce((soonest, other) => (other.due < soonest.due ? other : soonest));
    this.appointments.delete(next);
    this.elapsed = Math.max(this.elapsed, next.due);
    this.planStep();
    next.action();
  }
}

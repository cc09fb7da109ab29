export type Cancel = () => void;

/** All that protocol code knows of time, so that tests and `probe` can run it on a virtual one. */
export interface Timer {
  /** Milliseconds from any origin, for measuring. It runs on while the app is suspended. */
  now(): number;
  /** Milliseconds since 1970, by the phone's clock. */
  timeOfDay(): number;
  /** The phone's zone at that instant, in minutes east of UTC. */
  utcOffsetMin(timeOfDay: number): number;
  /** A deliberate pause. */
  pause(ms: number): Promise<void>;
  /** A time-out that something is waiting on. */
  after(ms: number, action: () => void): Cancel;
  /** A chore that nothing waits on, such as a keep-alive. It never moves a virtual timer. */
  whenIdle(ms: number, action: () => void): Cancel;
}

function after(ms: number, action: () => void): Cancel {
  const handle = setTimeout(action, ms);
  return () => clearTimeout(handle);
}

export const systemTimer: Timer = {
  now: () => Date.now(),
  timeOfDay: () => Date.now(),
  utcOffsetMin: (timeOfDay) => 0 - new Date(timeOfDay).getTimezoneOffset(),
  pause: (ms) => new Promise((resolve) => after(ms, resolve)),
  after,
  whenIdle: after,
};

// A timer that fires this late was frozen with the app, and packets may be queued behind it.
const FROZEN_MS = 1000;

export function wasFrozen(timer: Timer, due: number): boolean {
  return timer.now() - due > FROZEN_MS;
}

/** A time-out that gets its whole time again if it ran out while the app was frozen. */
export function timeOut(timer: Timer, ms: number, action: () => void): Cancel {
  const due = timer.now() + ms;
  let stop = timer.after(ms, () => {
    if (wasFrozen(timer, due)) stop = timeOut(timer, ms, action);
    else action();
  });
  return () => stop();
}

export interface PhoneTime {
  utcSec: number;
  offsetMin: number;
  /** The wall time, counted as if it were UTC. */
  localSec: number;
}

/** Call it just before each clock write, retries included. */
export function phoneTime(timer: Timer): PhoneTime {
  const timeOfDay = timer.timeOfDay();
  const utcSec = Math.round(timeOfDay / 1000);
  const offsetMin = timer.utcOffsetMin(timeOfDay);
  return { utcSec, offsetMin, localSec: utcSec + offsetMin * 60 };
}

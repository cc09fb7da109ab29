import { Fault } from './fault';

/**
 * A time as a clock showed it, `2025-03-14T09:30:00`, with a suffix such as `+02:00` only where the
 * offset is known. It is text so that the phone's zone can never shift it.
 */
export type WallClock = string;

export interface CalendarTime {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
  hour: number;
  minute: number;
  second?: number;
}

/** The end of the year 9999. */
export const LAST_SECOND = 253_402_300_799;

/** Seconds since 1970, counting the given time as if it were UTC. */
export function secondsOf(time: CalendarTime): number {
  const { year, month, day, hour, minute, second = 0 } = time;
  const seconds = Date.UTC(year, month - 1, day, hour, minute, second) / 1000;
  const back = calendarTimeOf(seconds);
  const exists =
    back.year === year &&
    back.month === month &&
    back.day === day &&
    back.hour === hour &&
    back.minute === minute;
  if (!exists) throw new Fault('bad-record', 'The start time is no real date');
  return seconds;
}

/** The inverse of `secondsOf`. */
export function calendarTimeOf(seconds: number): Required<CalendarTime> {
  const date = new Date(seconds * 1000);
  return {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    day: date.getUTCDate(),
    hour: date.getUTCHours(),
    minute: date.getUTCMinutes(),
    second: date.getUTCSeconds(),
  };
}

/** `localSec` is the wall time counted as if it were UTC. The offset is attached, not added. */
export function wallClock(localSec: number, offsetMin: number | null = null): WallClock {
  if (!(localSec >= 0 && localSec <= LAST_SECOND)) {
    throw new Fault('bad-record', 'The start time is no real date');
  }
  const digits = new Date(localSec * 1000).toISOString().slice(0, 19);
  return offsetMin === null ? digits : digits + offsetSuffix(offsetMin);
}

export function wallClockAtOffset(utcSec: number, offsetMin: number): WallClock {
  return wallClock(utcSec + offsetMin * 60, offsetMin);
}

/** XML Schema, and so UDDF, admits no offset beyond 14 hours. */
export function isRealOffset(offsetMin: number): boolean {
  return Number.isInteger(offsetMin) && Math.abs(offsetMin) <= 14 * 60;
}

function offsetSuffix(offsetMin: number): string {
  if (!isRealOffset(offsetMin)) throw new Fault('bad-record', 'The time zone is impossible');
  const hoursAndMinutes = new Date(Math.abs(offsetMin) * 60_000).toISOString().slice(11, 16);
  return (offsetMin < 0 ? '-' : '+') + hoursAndMinutes;
}

/** `2025-03-14` */
export function dateOf(time: WallClock): string {
  return time.slice(0, 10);
}

/** `09:30` */
export function timeOf(time: WallClock): string {
  return time.slice(11, 16);
}

/** `+02:00`, or null if the offset is unknown. */
export function offsetOf(time: WallClock): string | null {
  return time.slice(19) || null;
}

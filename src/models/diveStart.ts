import { clamp } from './bounds';
import type { RecordedDive } from './dive';
import { isRealOffset, LAST_SECOND, wallClock, type CalendarTime } from './wallClock';

export type DiveStart = Required<Pick<RecordedDive, 'startTime' | 'isStartTimeGuessed'>>;

interface Clock {
  /** An impossible one counts as unknown. */
  offsetMin?: number | null;
  /** The stamp is in UTC, so the offset is added to it. Otherwise it is only attached. */
  isUtc?: boolean;
  /** From the stamp to the start, for a computer that stamps a dive at its end. */
  shiftSec?: number;
}

/**
 * The start of a dive from its record's stamp: a date, or seconds since 1970. It never fails: an
 * impossible stamp gives the nearest real time, marked as a guess.
 */
export function diveStart(stamp: CalendarTime | number, clock: Clock = {}): DiveStart {
  const { offsetMin = null, isUtc = false, shiftSec = 0 } = clock;
  const realOffsetMin = offsetMin !== null && isRealOffset(offsetMin) ? offsetMin : null;
  const { seconds, isReal } =
    typeof stamp === 'number' ? { seconds: stamp, isReal: true } : nearestRealTime(stamp);
  const localSec = seconds + shiftSec + (isUtc ? (realOffsetMin ?? 0) * 60 : 0);
  const realSec = clamp(localSec, [0, LAST_SECOND]);
  return {
    startTime: wallClock(realSec, realOffsetMin),
    isStartTimeGuessed: !isReal || realSec !== localSec,
  };
}

/** Each field is held to its own range, so that one bad byte leaves the others as they were. */
function nearestRealTime(time: CalendarTime): { seconds: number; isReal: boolean } {
  const year = clamp(time.year, [1970, 9999]);
  const month = clamp(time.month, [1, 12]);
  const day = clamp(time.day, [1, new Date(Date.UTC(year, month, 0)).getUTCDate()]);
  const hour = clamp(time.hour, [0, 23]);
  const minute = clamp(time.minute, [0, 59]);
  const second = clamp(time.second ?? 0, [0, 59]);
  const real: Required<CalendarTime> = { year, month, day, hour, minute, second };
  return {
    seconds: Date.UTC(year, month - 1, day, hour, minute, second) / 1000,
    isReal: Object.entries(real).every(
      ([field, value]) => (time[field as keyof CalendarTime] ?? 0) === value,
    ),
  };
}

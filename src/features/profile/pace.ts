import type { Series } from '@/models/series';

/** How a series was logged. */
export interface Pace {
  /** How long a reading holds when no other follows. */
  holdSec: number;
  /** Samples without a reading are a drop-out once the readings are further apart than this. */
  reachSec: number;
}

export const UNBROKEN: Pace = { holdSec: Infinity, reachSec: Infinity };

const EVEN_WITHIN = 1.25;
/** A computer that logs values as they change still logs them about once a minute. */
const LEAST_UNEVEN_REACH_SEC = 90;

/** An evenly logged series drops out with one missed reading, an uneven one only with an outlier. */
export function paceOf(tSec: readonly number[], values: Series): Pace {
  const intervals = new Float64Array(values.length);
  let count = 0;
  for (let at = 0, last = -1; at < values.length; at++) {
    if (values[at] === null) continue;
    if (last >= 0) intervals[count++] = tSec[at] - tSec[last];
    last = at;
  }
  // One interval is no habit.
  if (count < 2) return { holdSec: 0, reachSec: 0 };
  const sorted = intervals.subarray(0, count).sort();
  const short = sorted[count >> 2];
  const long = sorted[((count - 1) * 3) >> 2];
  if (long <= short * EVEN_WITHIN) return { holdSec: short, reachSec: long * 1.5 };
  const farFence = long + 3 * (long - short);
  return { holdSec: long, reachSec: Math.max(farFence, LEAST_UNEVEN_REACH_SEC) };
}

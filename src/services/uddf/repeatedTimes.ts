import type { Profile } from '@/models/profile';
import type { Series } from '@/models/series';

/**
 * Leaves one sample for each time: the last. What happened in the others moves to it, and so does
 * a tank reading that it lacks, because the order of first readings is what identifies the tanks.
 */
export function mergeRepeatedTimes(profile: Profile): Profile {
  const { tSec, tankBar, cellBar, gasSwitches, modeChanges, events, ...measures } = profile;
  if (!hasRepeat(tSec)) return profile;

  const isKept = (_: unknown, at: number): boolean => tSec[at] !== tSec[at + 1];
  let position = 0;
  const target = tSec.map((sec, at) => (isKept(sec, at) ? position++ : position));
  const latestReadings = (series: Series): Series => {
    const merged: Series = [];
    series.forEach((bar, at) => (merged[target[at]] = bar ?? merged[target[at]] ?? null));
    return merged;
  };
  return {
    ...(mapValues<unknown[]>(measures, (series) => series.filter(isKept)) as typeof measures),
    tSec: tSec.filter(isKept),
    tankBar: mapValues(tankBar, latestReadings),
    cellBar: cellBar.map((series) => series.filter(isKept)),
    gasSwitches: moved(gasSwitches, target, (_, later) => later),
    modeChanges: moved(modeChanges, target, (_, later) => later),
    events: moved(events, target, (earlier, later) => [...earlier, ...later]),
  };
}

function hasRepeat(tSec: number[]): boolean {
  for (let at = 1; at < tSec.length; at++) if (tSec[at] === tSec[at - 1]) return true;
  return false;
}

function mapValues<Value>(
  record: Record<string, Value>,
  change: (value: Value) => Value,
): Record<string, Value> {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, change(value)]));
}

function moved<Value>(
  bySample: Record<number, Value>,
  target: number[],
  combine: (earlier: Value, later: Value) => Value,
): Record<number, Value> {
  const merged: Record<number, Value> = {};
  for (const [from, value] of Object.entries(bySample)) {
    const to = target[Number(from)];
    merged[to] = to in merged ? combine(merged[to], value) : value;
  }
  return merged;
}

import { realNdl } from '@/models/ndl';
import type { Profile } from '@/models/profile';
import type { DiveMode } from '@/models/sample';
import { rangeOf, type Range, type Series } from '@/models/series';

import { paceOf, UNBROKEN, type Pace } from './pace';

export type Overlay = 'temperature' | 'ndl' | 'ppo2' | 'cns' | 'deco' | 'tts' | 'tank';

/** One line that can be laid over the depth. An overlay can have several. */
export interface Trace extends Pace {
  overlay: Overlay;
  kind: Exclude<Overlay, 'deco'> | 'ceiling' | 'stop';
  tankIndex?: number;
  values: Series;
}

// A computer always has these, and some log them only when they change.
const NEVER_DROP_OUT: Overlay[] = ['temperature', 'cns'];

/** Only what the samples hold. */
export function tracesOf(profile: Profile, mode: DiveMode): Trace[] {
  const candidates: (Omit<Trace, 'values' | keyof Pace> & { values?: Series })[] = [
    { overlay: 'temperature', kind: 'temperature', values: profile.tempC },
    { overlay: 'ndl', kind: 'ndl', values: realNdl(profile, mode) },
    { overlay: 'ppo2', kind: 'ppo2', values: profile.ppo2Bar },
    { overlay: 'cns', kind: 'cns', values: profile.cnsPct },
    { overlay: 'deco', kind: 'ceiling', values: profile.ceilingM },
    { overlay: 'deco', kind: 'stop', values: profile.stopDepthM },
    { overlay: 'tts', kind: 'tts', values: profile.ttsSec },
    ...Object.entries(profile.tankBar).map(
      ([index, values]) =>
        ({ overlay: 'tank', kind: 'tank', tankIndex: Number(index), values }) as const,
    ),
  ];
  return candidates.flatMap(({ values, ...trace }) => {
    if (!values) return [];
    const pace = NEVER_DROP_OUT.includes(trace.overlay) ? UNBROKEN : paceOf(profile.tSec, values);
    return [{ ...trace, ...pace, values }];
  });
}

/** The tanks share one scale. */
export function rangeOfOverlay(traces: Trace[], overlay: Overlay): Range {
  return rangeOf(
    ...traces.filter((trace) => trace.overlay === overlay).map(({ values }) => values),
  );
}

/** The sample whose reading still holds at this one; null in a drop-out. */
export function readingAt(tSec: readonly number[], trace: Trace, sample: number): number | null {
  const { values, holdSec, reachSec } = trace;
  const last = values.findLastIndex((value, at) => at <= sample && value !== null);
  if (last < 0) return null;
  if (last === sample || tSec[sample] - tSec[last] < holdSec) return last;
  const next = values.findIndex((value, at) => at > sample && value !== null);
  return next >= 0 && tSec[next] - tSec[last] <= reachSec ? last : null;
}

function lastChange<Value>(changes: Record<number, Value>, sample: number): Value | undefined {
  const at = Object.keys(changes).findLast((position) => Number(position) <= sample);
  return at === undefined ? undefined : changes[Number(at)];
}

/** The index of the gas breathed; undefined before the samples name one. */
export function gasAt({ gasSwitches }: Profile, sample: number): number | undefined {
  return lastChange(gasSwitches, sample);
}

/** The last one chosen, since some computers log only its changes. There is none off the loop. */
export function setpointAt(profile: Profile, mode: DiveMode, sample: number): number | null {
  if ((lastChange(profile.modeChanges, sample) ?? mode) === 'oc') return null;
  return profile.setpointBar?.findLast((bar, at) => at <= sample && bar !== null) ?? null;
}

export function nearestSample(times: readonly number[], tSec: number): number {
  let [low, high] = [0, times.length - 1];
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (times[middle] < tSec) low = middle;
    else high = middle;
  }
  return tSec - times[low] < times[high] - tSec ? low : high;
}

import { SURFACE_DEPTH_M } from '@/models/diveTime';
import type { Profile } from '@/models/profile';
import type { Series } from '@/models/series';

/** A depth or a duration that the computer does not give is 0. */
export interface Stop {
  mandatory: boolean;
  depthM: number;
  durationSec: number;
}

/**
 * The stop that applies at each sample; undefined for a dive that logs none. A stop that stays the
 * same is the same object. A ceiling stands for a stop where none is given.
 */
export function stopsOf(profile: Profile): Series<Stop> | undefined {
  const { stopKind, stopDepthM, stopTimeSec, ceilingM, ndlSec, depthM } = profile;
  if (!stopKind && !stopDepthM && !ceilingM) return undefined;
  const stops: Series<Stop> = new Array(depthM.length).fill(null);
  let stop: Stop | null = null;
  for (let at = 0; at < depthM.length; at++) {
    const kind = stopKind?.[at] ?? null;
    const stopM = stopDepthM?.[at] ?? null;
    const ceiling = ceilingM?.[at] ?? null;
    const sec = stopTimeSec?.[at] ?? 0;
    if (stopM !== null && stopM > 0) stop = renewed(stop, (kind ?? 'deco') === 'deco', stopM, sec);
    else if (ceiling !== null && ceiling > 0) stop = renewed(stop, true, ceiling, 0);
    else if (kind !== null && stopM === null) stop = renewed(stop, kind === 'deco', 0, sec);
    else if (stop) {
      // Some computers give the deco state only every few samples, and the stop holds in between.
      const isSilent = ndlSec?.[at] === null && stopM === null && ceiling === null;
      if (!isSilent || depthM[at] < SURFACE_DEPTH_M) stop = null;
    }
    stops[at] = stop;
  }
  return stops;
}

function renewed(last: Stop | null, mandatory: boolean, depthM: number, durationSec: number): Stop {
  const isSame =
    last?.mandatory === mandatory && last.depthM === depthM && last.durationSec === durationSec;
  return isSame ? last : { mandatory, depthM, durationSec };
}

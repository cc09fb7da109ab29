import type { Profile } from '@/models/profile';
import type { DiveMode } from '@/models/sample';
import type { Series } from '@/models/series';

import { stopsOf, type Stop } from '../formats/stops';

type DecoSeries = Partial<
  Record<'inDeco' | 'stopDepthM' | 'stopTimeSec' | 'ndlSec' | 'ttsSec', Series>
>;

/** Subsurface keeps each value until it is given another, so whatever ends does so with a 0. */
export function decoSeriesOf(profile: Profile, mode: DiveMode): DecoSeries {
  const stops = stopsOf(profile);
  const ndlSec = limitsOf(profile, mode);
  const ttsSec = timesToSurface(profile, stops);
  const first = stops?.findIndex((stop) => stop !== null) ?? -1;
  if (!stops || first < 0) return { ndlSec, ttsSec };

  const blank = (): Series => new Array(stops.length).fill(null);
  const series = {
    inDeco: blank(),
    stopDepthM: blank(),
    stopTimeSec: blank(),
    ndlSec: ndlSec ?? blank(),
    ttsSec,
  };
  for (let at = first; at < stops.length; at++) {
    const stop = stops[at];
    // With a limit left, Subsurface would label it a safety stop.
    if (stop?.mandatory) series.ndlSec[at] = 0;
    if (stop === stops[at - 1]) continue;
    series.inDeco[at] = stop?.mandatory ? 1 : 0;
    series.stopDepthM[at] = stop?.depthM ?? 0;
    series.stopTimeSec[at] = stop?.durationSec ?? 0;
  }
  return series;
}

/** Markers for "no limit" stay in, or the last limit would. */
function limitsOf({ ndlSec }: Profile, mode: DiveMode): Series | undefined {
  if (!ndlSec || mode === 'gauge' || mode === 'freedive') return undefined;
  // Some computers log zeros until their first calculation.
  const first = ndlSec.findIndex(Boolean);
  return first < 0 ? undefined : ndlSec.slice().fill(null, 0, first);
}

function timesToSurface(profile: Profile, stops: Series<Stop> | undefined): Series | undefined {
  const { ttsSec, ndlSec, stopDepthM, ceilingM } = profile;
  const first = ttsSec?.findIndex(Boolean) ?? -1;
  if (!ttsSec || first < 0) return undefined;
  const times = ttsSec.slice();
  for (let at = first; at < times.length; at++) {
    if (times[at] !== null) continue;
    const isReport = (ndlSec?.[at] ?? stopDepthM?.[at] ?? ceilingM?.[at] ?? null) !== null;
    if (isReport || (stops?.[at - 1] && !stops[at])) times[at] = 0;
  }
  return times;
}

import { realNdl } from '@/models/ndl';
import type { Profile } from '@/models/profile';
import type { DiveMode } from '@/models/sample';
import { usualStride, type Series } from '@/models/series';

import { blankColumn, type Column } from './columns';
import { decimal, SAMPLE_METRES, SECONDS } from './quantities';

interface Stop {
  mandatory: boolean;
  depthM: number;
  durationSec: number;
}

// Subsurface keeps a stop until it is told of another.
const STOP_CLEARED = '<decostop kind="safety" decodepth="0" duration="0"/>';
// Subsurface ignores a limit of 0 and keeps the one before. Importers read this as 0.
const NDL_RUN_OUT_SEC = 0.1;

/** The stop that applies at each sample; undefined for a dive that logs none. */
export function stopsOf(profile: Profile): Series<Stop> | undefined {
  const { stopKind, stopDepthM, stopTimeSec, ceilingM, ndlSec, tSec } = profile;
  if (!stopDepthM && !ceilingM) return undefined;
  // Null where a sample says nothing of the deco state.
  const reports = tSec.map((_, at) => ndlSec?.[at] ?? stopDepthM?.[at] ?? ceilingM?.[at] ?? null);
  // An OSTC reports only every few samples, and the stop holds in between.
  const stride = ndlSec ? usualStride(reports) : 1;
  let stop: Stop | null = null;
  let reportedAt = 0;
  return reports.map((report, at) => {
    if (report === null) return at - reportedAt < stride ? stop : null;
    reportedAt = at;
    const depthM = stopDepthM?.[at] ?? 0;
    const ceiling = ceilingM?.[at] ?? 0;
    if (depthM > 0) {
      const mandatory = (stopKind?.[at] ?? 'deco') === 'deco';
      stop = { mandatory, depthM, durationSec: stopTimeSec?.[at] ?? 0 };
    } else stop = ceiling > 0 ? { mandatory: true, depthM: ceiling, durationSec: 0 } : null;
    return stop;
  });
}

export function stopColumn(stops: Series<Stop> | undefined): Column | null {
  if (!stops) return null;
  const column = blankColumn(stops.length);
  let previous: Stop | null = null;
  for (let at = 0; at < stops.length; at++) {
    const stop = stops[at];
    if (stop) column[at] = previous && isSameStop(stop, previous) ? column[at - 1] : stopText(stop);
    else if (previous) column[at] = STOP_CLEARED;
    previous = stop;
  }
  return column;
}

function isSameStop(a: Stop, b: Stop): boolean {
  return a.depthM === b.depthM && a.durationSec === b.durationSec && a.mandatory === b.mandatory;
}

function stopText({ mandatory, depthM, durationSec }: Stop): string {
  const depth = decimal(depthM, SAMPLE_METRES);
  if (depth === null) return '';
  const duration = decimal(durationSec, SECONDS) ?? '0';
  return `<decostop kind="${mandatory ? 'mandatory' : 'safety'}" decodepth="${depth}" duration="${duration}"/>`;
}

/** The no-deco limits as the file gives them. A mandatory stop means that none is left. */
export function limitsOf(
  profile: Profile,
  mode: DiveMode,
  stops: Series<Stop> | undefined,
): Series | undefined {
  const limits: Series | undefined = realNdl(profile, mode) ?? stops?.map(() => null);
  if (!limits) return undefined;
  let hasRunOut = false;
  for (let at = 0; at < limits.length; at++) {
    const sec = stops?.[at]?.mandatory ? 0 : limits[at];
    if (sec === null) continue;
    if (sec <= 0) limits[at] = hasRunOut ? 0 : NDL_RUN_OUT_SEC;
    hasRunOut = sec <= 0;
  }
  return limits;
}

import { realNdl } from '@/models/ndl';
import type { Profile, Series } from '@/models/profile';
import type { DiveMode } from '@/models/sample';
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
  const { stopKind, stopDepthM, stopTimeSec, ceilingM, tSec } = profile;
  if (!stopDepthM && !ceilingM) return undefined;
  const reports = reportPositions(profile);
  const interval = profile.ndlSec ? usualGap(reports) : 1;
  const stops: Series<Stop> = new Array(tSec.length).fill(null);
  for (let report = 0; report < reports.length; report++) {
    const at = reports[report];
    const depthM = stopDepthM?.[at] ?? 0;
    const ceiling = ceilingM?.[at] ?? 0;
    let stop: Stop;
    if (depthM > 0) {
      const mandatory = (stopKind?.[at] ?? 'deco') === 'deco';
      stop = { mandatory, depthM, durationSec: stopTimeSec?.[at] ?? 0 };
    } else if (ceiling > 0) stop = { mandatory: true, depthM: ceiling, durationSec: 0 };
    else continue;
    // An OSTC logs its deco state only every few samples, and the stop holds in between.
    stops.fill(stop, at, Math.min(at + interval, reports[report + 1] ?? Infinity));
  }
  return stops;
}

/** The samples that say anything of the deco state. */
function reportPositions({ tSec, ndlSec, stopDepthM, ceilingM }: Profile): number[] {
  const positions: number[] = [];
  for (let at = 0; at < tSec.length; at++) {
    if ((ndlSec?.[at] ?? stopDepthM?.[at] ?? ceilingM?.[at] ?? null) !== null) positions.push(at);
  }
  return positions;
}

function usualGap(positions: number[]): number {
  const counts = new Uint32Array((positions.at(-1) ?? 0) + 2);
  let usual = 1;
  for (let at = 1; at < positions.length; at++) {
    const gap = positions[at] - positions[at - 1];
    if (++counts[gap] > counts[usual]) usual = gap;
  }
  return usual;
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

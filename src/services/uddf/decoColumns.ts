import { realNdl } from '@/models/ndl';
import type { Profile } from '@/models/profile';
import type { DiveMode } from '@/models/sample';
import type { Series } from '@/models/series';

import { blankColumn, type Column } from '../formats/columns';
import { decimal, THOUSANDTHS } from '../formats/decimal';
import type { Stop } from '../formats/stops';
import { SECONDS } from './quantities';

// Subsurface keeps a stop until it is told of another.
const STOP_CLEARED = '<decostop kind="safety" decodepth="0" duration="0"/>';
// Subsurface ignores a limit of 0 and keeps the one before. Importers read this as 0.
const NDL_RUN_OUT_SEC = 0.1;

/** UDDF has no stop without a depth: `eventColumns` marks where one of those begins. */
export function stopColumn(stops: Series<Stop> | undefined): Column | null {
  if (!stops) return null;
  const column = blankColumn(stops.length);
  let previous: Stop | null = null;
  for (let at = 0; at < stops.length; at++) {
    const stop = stops[at]?.depthM ? stops[at] : null;
    if (stop) column[at] = stop === previous ? column[at - 1] : stopText(stop);
    else if (previous) column[at] = STOP_CLEARED;
    previous = stop;
  }
  return column;
}

function stopText({ mandatory, depthM, durationSec }: Stop): string {
  const depth = decimal(depthM, THOUSANDTHS);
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

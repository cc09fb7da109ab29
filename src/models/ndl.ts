import type { Profile } from './profile';
import type { DiveMode } from './sample';
import type { Series } from './series';

const NO_LIMIT_SEC = 32_767;

/**
 * The no-deco limits that are real, for the chart and the export. Computers also record a marker
 * for "no limit", filler on gauge dives and freedives, and zeros before their first calculation.
 */
export function realNdl({ ndlSec }: Profile, mode: DiveMode): Series | undefined {
  if (!ndlSec || mode === 'gauge' || mode === 'freedive') return undefined;
  const first = ndlSec.findIndex((sec) => sec !== null && sec > 0 && sec < NO_LIMIT_SEC);
  if (first < 0) return undefined;
  return ndlSec.map((sec, at) => (at < first || sec === null || sec >= NO_LIMIT_SEC ? null : sec));
}

import type { DiveSummary } from '@/models/dive';
import type { Profile } from '@/models/profile';

// Some computers stop their log before the surface, and some round the duration up.
const SHALLOW_M = 3;
const SLACK_SEC = 120;

/** Whether the samples end at depth, well before the time that the computer gives for the dive. */
export function breaksOff({ rawDurationSec }: DiveSummary, { tSec, depthM }: Profile): boolean {
  const last = tSec.length - 1;
  return depthM[last] > SHALLOW_M && tSec[last] + SLACK_SEC < rawDurationSec;
}

import type { Profile } from '@/models/profile';
import type { DiveMode } from '@/models/sample';
import type { Series } from '@/models/series';

/** The setpoint at every sample on the loop, and one 0 on leaving it, which marks a bailout. */
export function setpointsOf(profile: Profile, startMode: DiveMode): Series | undefined {
  const { tSec, setpointBar, modeChanges } = profile;
  if (startMode !== 'ccr' && !Object.values(modeChanges).includes('ccr')) return undefined;
  const setpoints: Series = new Array(tSec.length).fill(null);
  let mode = startMode;
  let wasOnLoop = false;
  let bar: number | null = null;
  for (let at = 0; at < tSec.length; at++) {
    mode = modeChanges[at] ?? mode;
    // A recorded 0 is no setpoint, and would read as a bailout.
    bar = setpointBar?.[at] || bar;
    if (mode === 'ccr') setpoints[at] = bar;
    else if (wasOnLoop) setpoints[at] = 0;
    wasOnLoop = mode === 'ccr';
  }
  return setpoints;
}

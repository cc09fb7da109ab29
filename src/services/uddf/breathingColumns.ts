import type { Profile } from '@/models/profile';
import type { DiveMode } from '@/models/sample';
import type { Series } from '@/models/series';

import { blankColumn, type Column } from './columns';
import type { CylinderPlan } from './cylinders';

const MODE_TYPES: Partial<Record<DiveMode, string>> = {
  oc: 'opencircuit',
  ccr: 'closedcircuit',
  scr: 'semiclosedcircuit',
  freedive: 'apnoe',
};

export function modeColumn({ tSec, modeChanges }: Profile, mode: DiveMode): Column {
  return changeColumn(tSec.length, { 0: mode, ...modeChanges }, (changed) => {
    const type = MODE_TYPES[changed];
    return type ? `<divemode type="${type}"/>` : '';
  });
}

export function switchColumn({ tSec, gasSwitches }: Profile, plan: CylinderPlan): Column {
  const { impliedGas, mixIdByGas } = plan;
  const switches = impliedGas ? { 0: impliedGas.index, ...gasSwitches } : gasSwitches;
  return changeColumn(tSec.length, switches, (gas) => `<switchmix ref="${mixIdByGas[gas]}"/>`);
}

function changeColumn<Value>(
  length: number,
  changes: Record<number, Value>,
  textOf: (value: Value) => string,
): Column {
  const column = blankColumn(length);
  let current = '';
  for (const [at, value] of Object.entries(changes)) {
    const text = textOf(value);
    if (text !== current) column[Number(at)] = current = text;
  }
  return column;
}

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

/**
 * The tanks' readings in file order. Subsurface gives a waypoint's first reading to the first
 * cylinder, so that one repeats its last pressure wherever only others report.
 */
export function readingsOf(
  { tankBar }: Profile,
  { cylinders }: CylinderPlan,
): { ref: string; bar: Series }[] {
  const tanks = cylinders.flatMap(({ tank, readingsRef }) =>
    tank && readingsRef ? [{ ref: readingsRef, bar: tankBar[tank.index] }] : [],
  );
  if (tanks.length < 2) return tanks;
  const first = (tanks[0].bar = tanks[0].bar.slice());
  let lastBar: number | null = null;
  for (let at = 0; at < first.length; at++) {
    lastBar = first[at] ?? lastBar;
    for (let other = 1; first[at] === null && other < tanks.length; other++) {
      if (tanks[other].bar[at] !== null) first[at] = lastBar;
    }
  }
  return tanks;
}

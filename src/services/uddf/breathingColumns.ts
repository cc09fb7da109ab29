import type { Profile } from '@/models/profile';
import { UNKNOWN_GAS, type DiveMode } from '@/models/sample';
import type { Series } from '@/models/series';

import { blankColumn, type Column } from '../formats/columns';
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
  return changeColumn(tSec.length, switches, (gas) =>
    gas === UNKNOWN_GAS ? '' : `<switchmix ref="${mixIdByGas[gas]}"/>`,
  );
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

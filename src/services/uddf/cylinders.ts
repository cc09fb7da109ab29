import type { Dive, GasMix, RecordedGas } from '@/models/dive';

import {
  breathedGases,
  cylinderOf,
  impliedGas,
  listCylinders,
  type Cylinder,
} from '../formats/cylinders';
import { gaslessTankId } from './ids';

export interface Mix {
  id: string;
  o2Permille: number;
  hePermille: number;
}

/** One `tankdata`. */
export interface TankData extends Cylinder {
  mix: Mix | null;
  /** What its pressure readings point at. Null where it has none. */
  readingsRef: string | null;
}

export interface CylinderPlan {
  cylinders: TankData[];
  /** The mix that a switch to each of the dive's gases names, by gas index. */
  mixIdByGas: (string | undefined)[];
  impliedGas: GasMix | null;
  /** How many tanks with readings have no mix, and so need an entry under `equipment`. */
  gaslessCount: number;
}

/** Needs no samples, so that the head of the file can be written before any are read. */
export function planCylinders(dive: Dive): CylinderPlan {
  let gaslessCount = 0;
  const timesUsed = new Map<string, number>();
  const cylinders = listCylinders(dive, breathedGases(dive)).map(({ tank, gas }) => {
    const mix = gas && mixOf(gas);
    if (mix) {
      // A `tankdata` can carry no id, so each further tank of one gas gets a mix of its own.
      const count = (timesUsed.get(mix.id) ?? 0) + 1;
      timesUsed.set(mix.id, count);
      if (count > 1) mix.id += `-${count}`;
    }
    const hasReadings = tank !== null && tank.firstReadingSec !== null;
    const readingsRef = hasReadings ? (mix?.id ?? gaslessTankId(gaslessCount++)) : null;
    return { tank, gas, mix, readingsRef };
  });
  return {
    cylinders,
    gaslessCount,
    mixIdByGas: dive.gases.map((gas) => cylinderOf(gas, cylinders)?.mix?.id),
    impliedGas: impliedGas(dive),
  };
}

function mixOf({ o2Pct, hePct }: RecordedGas): Mix {
  const o2Permille = Math.round(o2Pct * 10);
  const hePermille = Math.min(Math.round(hePct * 10), 1000 - o2Permille);
  return { id: `mix-${o2Permille}-${hePermille}`, o2Permille, hePermille };
}

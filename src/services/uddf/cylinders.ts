import type { Dive, GasMix, Tank } from '@/models/dive';

import { gaslessTankId } from './ids';

export interface Mix {
  id: string;
  o2Permille: number;
  hePermille: number;
}

/** One `tankdata`: a tank, a gas breathed without one, or a tank whose gas is unknown. */
export interface Cylinder {
  tank: Tank | null;
  gas: GasMix | null;
  mix: Mix | null;
  /** What its pressure readings point at. Null where it has none. */
  readingsRef: string | null;
}

export interface CylinderPlan {
  cylinders: Cylinder[];
  /** The mix that a switch to each of the dive's gases names, by gas index. */
  mixIdByGas: (string | undefined)[];
  /** The gas to start on where the first sample names none, if there can be no doubt. */
  impliedGas: GasMix | null;
  /** How many tanks with readings have no mix, and so need an entry under `equipment`. */
  gaslessCount: number;
}

type Pairing = Pick<Cylinder, 'tank' | 'gas'>;

const NEVER = Number.MAX_VALUE;

/** Needs no samples, so that the head of the file can be written before any are read. */
export function planCylinders({ gases, tanks }: Dive): CylinderPlan {
  const named = gases
    .filter((gas) => gas.firstUsedSec !== null)
    .sort((a, b) => (a.firstUsedSec ?? NEVER) - (b.firstUsedSec ?? NEVER));
  const linked = tanks.flatMap((tank) => gases.filter((gas) => gas.index === tank.gasIndex));
  const breathed = gases.length === 1 ? gases : named;
  const soleGas = soleGasOf([...breathed, ...linked]);

  const pairings: Pairing[] = tanks.map((tank) => ({
    tank,
    // A rebreather's oxygen is never the diluent that the dive lists.
    gas:
      gases.find((gas) => gas.index === tank.gasIndex) ?? (tank.role === 'oxygen' ? null : soleGas),
  }));
  for (const gas of breathed) {
    if (!pairings.some((other) => isSameMix(other.gas, gas))) pairings.push({ tank: null, gas });
  }
  const { cylinders, gaslessCount } = assignIds(inFileOrder(pairings, breathed[0] ?? soleGas));
  return {
    cylinders,
    gaslessCount,
    mixIdByGas: gases.map((gas) => cylinderOf(gas, cylinders)?.mix?.id),
    impliedGas: named.length === 0 ? soleGas : soleGasOf(gases),
  };
}

function mixOf({ o2Pct, hePct }: GasMix): Mix {
  const o2Permille = Math.round(o2Pct * 10);
  const hePermille = Math.min(Math.round(hePct * 10), 1000 - o2Permille);
  return { id: `mix-${o2Permille}-${hePermille}`, o2Permille, hePermille };
}

function isSameMix(a: GasMix | null, b: GasMix | null): boolean {
  return a !== null && b !== null && mixOf(a).id === mixOf(b).id;
}

function soleGasOf(gases: GasMix[]): GasMix | null {
  return gases.length > 0 && gases.every((gas) => isSameMix(gas, gases[0])) ? gases[0] : null;
}

function cylinderOf(gas: GasMix, cylinders: Cylinder[]): Cylinder | undefined {
  return (
    cylinders.find((cylinder) => cylinder.gas === gas) ??
    cylinders.find((cylinder) => isSameMix(cylinder.gas, gas))
  );
}

/** Submersion pairs readings with tanks in the order that they first appear, whatever their ref. */
function inFileOrder(pairings: Pairing[], startingGas: GasMix | null): Pairing[] {
  const firstSec = ({ tank }: Pairing): number => tank?.firstReadingSec ?? NEVER;
  const lead = ({ gas }: Pairing): number =>
    Number(isSameMix(gas, startingGas)) + Number(gas !== null && gas === startingGas);
  return pairings.sort((a, b) => firstSec(a) - firstSec(b) || lead(b) - lead(a));
}

/** A `tankdata` can carry no id, so each further tank of one gas gets a mix of its own. */
function assignIds(pairings: Pairing[]): Pick<CylinderPlan, 'cylinders' | 'gaslessCount'> {
  let gaslessCount = 0;
  const cylinders = pairings.map(({ tank, gas }, at) => {
    const mix = gas && mixOf(gas);
    const earlier = pairings.slice(0, at).filter((other) => isSameMix(other.gas, gas)).length;
    if (mix && earlier > 0) mix.id += `-${earlier + 1}`;
    const hasReadings = tank !== null && tank.firstReadingSec !== null;
    const readingsRef = hasReadings ? (mix?.id ?? gaslessTankId(gaslessCount++)) : null;
    return { tank, gas, mix, readingsRef };
  });
  return { cylinders, gaslessCount };
}

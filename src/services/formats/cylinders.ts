import type { Dive, GasMix, RecordedGas, Tank } from '@/models/dive';
import { isSameMix, tankGas } from '@/models/tankGas';

/** A tank, a gas breathed without one, or a tank whose gas is unknown. */
export interface Cylinder {
  tank: Tank | null;
  gas: RecordedGas | null;
}

const NEVER = Number.MAX_VALUE;

/** In order of first use. A dive's only gas counts even if no sample names it. */
export function breathedGases(dive: Dive): GasMix[] {
  const named = dive.gases
    .filter((gas) => gas.firstUsedSec !== null)
    .sort((a, b) => (a.firstUsedSec ?? NEVER) - (b.firstUsedSec ?? NEVER));
  const implied = named.length === 0 ? impliedGas(dive) : null;
  return implied ? [implied] : named;
}

/** The gas to start on where the first sample names none, if there can be no doubt. */
export function impliedGas({ gases, tanks, hasUnknownGas }: Dive): GasMix | null {
  if (hasUnknownGas) return null;
  const isAnyNamed = gases.some((gas) => gas.firstUsedSec !== null);
  const linked = tanks.flatMap(({ gasIndex, role }) =>
    gasIndex === null || role === 'oxygen' ? [] : gases[gasIndex],
  );
  const candidates = isAnyNamed || linked.length === 0 ? gases : linked;
  return candidates.every((gas) => isSameMix(gas, candidates[0])) ? (candidates[0] ?? null) : null;
}

/**
 * Each tank, and each of these gases that is in none. Tanks with readings come first, in order of
 * their first: Submersion pairs readings with tanks in that order, and Subsurface draws only six.
 */
export function listCylinders({ tanks, gases }: Dive, breathed: readonly GasMix[]): Cylinder[] {
  const cylinders: Cylinder[] = tanks.map((tank) => ({ tank, gas: tankGas(tank, gases) }));
  for (const gas of breathed) if (!cylinderOf(gas, cylinders)) cylinders.push({ tank: null, gas });
  const startingGas = breathed.at(0);
  const firstSec = ({ tank }: Cylinder): number => tank?.firstReadingSec ?? NEVER;
  const lead = (cylinder: Cylinder): number =>
    startingGas ? Number(holds(cylinder, startingGas)) + Number(cylinder.gas === startingGas) : 0;
  return cylinders.sort((a, b) => firstSec(a) - firstSec(b) || lead(b) - lead(a));
}

/** The cylinder of that very gas slot, or else the first with its mix. */
export function cylinderOf<Kind extends Cylinder>(
  gas: RecordedGas,
  cylinders: readonly Kind[],
): Kind | undefined {
  return (
    cylinders.find((cylinder) => cylinder.gas === gas) ??
    cylinders.find((cylinder) => holds(cylinder, gas))
  );
}

export function holds(cylinder: Cylinder, gas: RecordedGas): boolean {
  return cylinder.gas !== null && isSameMix(cylinder.gas, gas);
}

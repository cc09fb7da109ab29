import type { Dive } from '@/models/dive';

import { breathedGases, cylinderOf, listCylinders, type Cylinder } from '../formats/cylinders';
import { emptyElement } from '../formats/xml';
import type { Breathing, DiveType } from './breathing';
import { measure } from './quantities';

type Use = 'oxygen' | 'diluent' | null;

export interface UsedCylinder extends Cylinder {
  use: Use;
}

/** A cylinder has no name but its position, in switches and in readings. */
export interface CylinderPlan {
  cylinders: UsedCylinder[];
  /** The position of the cylinder that each of the dive's breathings draws on. */
  positions: number[];
}

/**
 * On a closed-circuit dive the cylinder says whether the diver is on the loop, so a gas breathed
 * both on and off it needs two.
 */
export function planCylinders(dive: Dive, type: DiveType, breathing: Breathing[]): CylinderPlan {
  const isClosed = type === 'CCR';
  const breathed = breathedGases(dive);
  // With no hint of which was breathed, the diver can pick it in Subsurface.
  const gases = breathed.length > 0 || dive.hasUnknownGas ? breathed : dive.gases;

  function usedAs({ tank, gas }: Cylinder): Use {
    if (tank?.role === 'oxygen') return 'oxygen';
    if (!isClosed) return null;
    const times = breathing.filter((change) => gas !== null && change.gas === gas);
    const isDiluent = times.length > 0 ? times.some(({ isOnLoop }) => isOnLoop) : gas?.isDiluent;
    return isDiluent || tank?.role === 'diluent' ? 'diluent' : null;
  }
  const cylinders = listCylinders(dive, gases).map((found) => ({ ...found, use: usedAs(found) }));

  function positionOf(gas: Breathing['gas'], use: Use): number {
    const usable = cylinders.filter((cylinder) => cylinder.use === use);
    // Of the tanks whose gas is unknown, only a diluent is sure to be the one breathed.
    const found = gas
      ? cylinderOf(gas, usable)
      : usable.find((cylinder) => !cylinder.gas && (!cylinder.tank || use === 'diluent'));
    return found ? cylinders.indexOf(found) : cylinders.push({ tank: null, gas, use }) - 1;
  }
  const positions = breathing.map(({ gas, isOnLoop }) =>
    positionOf(gas, isClosed && isOnLoop ? 'diluent' : null),
  );
  // Subsurface reports an error for a closed-circuit dive without one.
  if (isClosed && !cylinders.some(({ use }) => use === 'diluent')) positionOf(null, 'diluent');
  return { cylinders, positions };
}

export function cylinderLine({ tank, gas, use }: UsedCylinder): string {
  return emptyElement('cylinder', {
    size: measure(tank?.volumeL, ' l'),
    workpressure: measure(tank?.workingBar, ' bar'),
    description: gas ? null : 'unknown gas',
    o2: measure(gas?.o2Pct, '%'),
    he: measure(gas?.hePct || null, '%'),
    start: measure(tank?.startBar || null, ' bar'),
    end: measure(tank?.endBar || null, ' bar'),
    use,
  });
}

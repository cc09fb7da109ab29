import { Fault } from '@/models/fault';

import type { Family, NameMatch } from './family';
import { cressi } from './cressi';
import { divesystem } from './divesystem';
import { halcyon } from './halcyon';
import { mares } from './mares';
import { oceanic } from './oceanic';
import { ostc } from './ostc';
import { pelagic } from './pelagic';
import { seac } from './seac';
import { shearwater } from './shearwater';

/** The one list behind the scan, the drivers, the parsers and Supported Devices. */
export const FAMILIES: readonly Family[] = [
  cressi,
  divesystem,
  halcyon,
  mares,
  oceanic,
  ostc,
  pelagic,
  seac,
  shearwater,
];

export interface Recognition extends NameMatch {
  family: Family;
}

export function recognise(advertisedName: string): Recognition | null {
  let best: Recognition | null = null;
  for (const family of FAMILIES) {
    const match = family.recognise(advertisedName.trim());
    if (match && match.matchedLength > (best?.matchedLength ?? -1)) best = { ...match, family };
  }
  return best;
}

export function familyById(id: string): Family {
  const family = FAMILIES.find((candidate) => candidate.id === id);
  if (!family) throw new Fault('unsupported-model', `There is no family "${id}"`);
  return family;
}

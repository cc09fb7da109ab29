import { Fault } from '@/models/fault';

import type { Family, NameMatch } from './family';
import { cosmiq } from './cosmiq';
import { cressi } from './cressi';
import { deepsix } from './deepsix';
import { divesoft } from './divesoft';
import { divesystem } from './divesystem';
import { halcyon } from './halcyon';
import { mares } from './mares';
import { mclean } from './mclean';
import { oceanic } from './oceanic';
import { oceans } from './oceans';
import { ostc } from './ostc';
import { pelagic } from './pelagic';
import { scubapro } from './scubapro';
import { seac } from './seac';
import { shearwater } from './shearwater';
import { suunto } from './suunto';

/** The one list behind the scan, the drivers, the parsers and Supported Devices. */
export const FAMILIES: readonly Family[] = [
  cosmiq,
  cressi,
  deepsix,
  divesoft,
  divesystem,
  halcyon,
  mares,
  mclean,
  oceanic,
  oceans,
  ostc,
  pelagic,
  scubapro,
  seac,
  shearwater,
  suunto,
];

export interface Recognition extends NameMatch {
  family: Family;
}

/** By the name, or else by an advertised service that only one family uses. */
export function recognise(
  advertisedName: string,
  services: readonly string[] = [],
): Recognition | null {
  let best: Recognition | null = null;
  for (const family of FAMILIES) {
    const match = family.recognise(advertisedName.trim());
    if (match && match.matchedLength > (best?.matchedLength ?? -1)) best = { ...match, family };
  }
  if (best?.isSupported) return best;
  const owner = FAMILIES.find(({ ownServices }) => ownServices?.some((s) => services.includes(s)));
  return owner ? recogniseAs(owner, advertisedName) : best;
}

/** A name that is new to the family gets its brand. The driver then judges the model. */
export function recogniseAs(family: Family, advertisedName: string): Recognition {
  const byBrand = { label: brandsOf(family), isSupported: true, matchedLength: 0 };
  return { ...(family.recognise(advertisedName.trim()) ?? byBrand), family };
}

export function brandsOf({ products }: Family): string {
  return [...new Set(products.map(({ brand }) => brand))].join(', ');
}

export function familyById(id: string): Family {
  const family = FAMILIES.find((candidate) => candidate.id === id);
  if (!family) throw new Fault('unsupported-model', `There is no family "${id}"`);
  return family;
}

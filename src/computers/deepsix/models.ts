import type { NameMatch } from '../family';

export const FAMILY = 'deepsix';

interface Model {
  brand: string;
  model: string;
  /** The whole advertised name. Two units of one model look alike. */
  name: string;
  /** What its firmware's version begins with, where that is known. */
  firmwareCode?: string;
}

/** One watch under four brands. */
export const MODELS: readonly Model[] = [
  { brand: 'Deep Six', model: 'Excursion', name: 'EXCURSION', firmwareCode: 'D01' },
  { brand: 'Crest', model: 'CR-4', name: 'Crest-CR4', firmwareCode: 'C01' },
  { brand: 'Genesis', model: 'Centauri', name: 'CENTAURI' },
  { brand: 'Scorpena', model: 'Alpha', name: 'ALPHA' },
];

/** The same watch, but its firmware does not give out dives. */
export const UNREADABLE: readonly Model[] = [{ brand: 'Tusa', model: 'TC1', name: 'TC1' }];

function named(models: readonly Model[], advertisedName: string): Model | undefined {
  return models.find(({ name }) => name.toLowerCase() === advertisedName.trim().toLowerCase());
}

export function recognise(name: string): NameMatch | null {
  const match = named([...MODELS, ...UNREADABLE], name);
  if (!match) return null;
  const label = `${match.brand} ${match.model}`;
  return { label, isSupported: MODELS.includes(match), matchedLength: name.length };
}

export function modelOf(advertisedName: string, firmware: string): Model | undefined {
  return (
    named(MODELS, advertisedName) ??
    MODELS.find(({ firmwareCode }) => firmwareCode && firmware.startsWith(firmwareCode))
  );
}

/** The Excursion's firmware 6 keeps its dives in a chain of slots, where the others count them. */
export function hasLinkedIndex(firmware: string): boolean {
  return firmware.startsWith('D01') && firmware.charAt(4) >= '6';
}

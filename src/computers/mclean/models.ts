import type { NameMatch, Product } from '../family';

export const FAMILY = 'mclean';

export const EXTREME: Product = { brand: 'McLean', model: 'Extreme', supportsClockSet: true };

/** Every unit has the same name, with no serial in it. */
export function recognise(name: string): NameMatch | null {
  const label = `${EXTREME.brand} ${EXTREME.model}`;
  if (!name.toLowerCase().startsWith(label.toLowerCase())) return null;
  return { label, isSupported: true, matchedLength: label.length };
}

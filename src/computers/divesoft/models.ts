import type { NameMatch, Product } from '../family';

export const FAMILY = 'divesoft';
export const BRAND = 'Divesoft';

const FREEDOM = 'Freedom';
const LIBERTY = 'Liberty';
const BY_NUMBER: Partial<Record<number, string>> = { 10: LIBERTY, 19: FREEDOM };

export const PRODUCTS: readonly Product[] = [FREEDOM, LIBERTY].map((model) => ({
  brand: BRAND,
  model,
  supportsClockSet: false,
}));

// The bare word, or the word and a serial. Earphones and speakers start with these words too.
const NAME = /^(freedom|liberty)\+?([ _#:-]*\d[\d -]{2,})?$/i;

/** The newest hardware's model number is unknown, so the name decides for any other. */
export function productOf(modelNumber: number | null, name: string): string {
  return BY_NUMBER[modelNumber ?? -1] ?? (/^liberty/i.test(name) ? LIBERTY : FREEDOM);
}

export function recognise(name: string): NameMatch | null {
  if (!NAME.test(name)) return null;
  const label = `${BRAND} ${productOf(null, name)}`;
  return { label, isSupported: true, matchedLength: name.length };
}

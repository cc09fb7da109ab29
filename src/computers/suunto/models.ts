import type { NameMatch } from '../family';

export const FAMILY = 'suunto';
export const BRAND = 'Suunto';

export interface Model {
  number: number;
  product: string;
  advertisedAs: string;
}

export const MODELS: readonly Model[] = [
  { number: 0, product: 'EON Steel', advertisedAs: 'EON Steel' },
  { number: 3, product: 'EON Steel Black', advertisedAs: 'EON Steel Black' },
  { number: 1, product: 'EON Core', advertisedAs: 'EON Core' },
  { number: 2, product: 'D5', advertisedAs: 'Suunto D5' },
];

/** These speak another protocol. */
export const UNREADABLE = ['Nautic', 'Nautic S', 'Ocean'].map((product) => ({
  product,
  advertisedAs: `${BRAND} ${product}`,
}));

/** The longest that fits. Never the bare brand, with which the maker's sports watches start too. */
function byName<Known extends { advertisedAs: string }>(
  known: readonly Known[],
  name: string,
): Known | undefined {
  return known
    .filter(({ advertisedAs }) => new RegExp(`^${advertisedAs}([ \\d]|$)`, 'i').test(name))
    .sort((a, b) => b.advertisedAs.length - a.advertisedAs.length)[0];
}

export function modelByName(name: string): Model | undefined {
  return byName(MODELS, name);
}

export function recognise(name: string): NameMatch | null {
  const supported = modelByName(name);
  const known = supported ?? byName(UNREADABLE, name);
  if (!known) return null;
  return {
    label: `${BRAND} ${known.product}`,
    isSupported: !!supported,
    matchedLength: known.advertisedAs.length,
  };
}

import type { NameMatch } from '../family';

export const FAMILY = 'cosmiq';
export const BRAND = 'Deepblu';

/** Nothing that a computer says tells them apart, so each shows as the first. */
export const PRODUCTS = ['Cosmiq+', 'Cosmiq Gen 5'];

export function recognise(name: string): NameMatch | null {
  const word = /^(cosmiq|deepblu)(?![a-z])/i.exec(name)?.[0];
  if (!word) return null;
  return { label: `${BRAND} ${PRODUCTS[0]}`, isSupported: true, matchedLength: word.length };
}

import { Fault } from '@/models/fault';

import type { NameMatch } from '../family';

export const FAMILY = 'scubapro';
export const BRAND = 'Scubapro';

export interface Model {
  number: number;
  /** Products that share a number cannot be told apart, and share this name too. */
  product: string;
  /** As advertised, with no serial. Some of the later ones in a row are guesses. */
  names: readonly string[];
  /** Known to send no packet longer than the smallest MTU allows. */
  hasSmallPackets?: boolean;
}

// prettier-ignore
export const MODELS: readonly Model[] = [
  { number: 0x25, product: 'Aladin A1', names: ['A1'] },
  { number: 0x28, product: 'Aladin A2', names: ['A2'] },
  { number: 0x17, product: 'Aladin Matrix', names: ['Aladin', 'Aladin Sport', 'Aladin Sport Matrix', 'Aladin H', 'Aladin H Matrix'], hasSmallPackets: true },
  { number: 0x32, product: 'G2', names: ['G2', 'G2 Console'] },
  { number: 0x42, product: 'G2 HUD', names: ['HUD', 'G2 HUD'], hasSmallPackets: true },
  { number: 0x31, product: 'G2 TEK', names: ['G2 TEK'] },
  { number: 0x34, product: 'G3', names: ['Galileo 3', 'G3'] },
  { number: 0x51, product: 'Luna 2.0', names: ['Luna 2.0'] },
  { number: 0x50, product: 'Luna 2.0 AI', names: ['Luna 2.0 AI'] },
];

// In another case, a name this short is more likely a stranger's.
const LONGEST_STRICT_NAME = 3;

/** Only a whole name counts: as a prefix, `A1` or `G2` would catch all sorts of things. */
export function modelNamed(advertisedName: string): Model | undefined {
  const fold = (name: string): string =>
    name.length > LONGEST_STRICT_NAME ? name.toLowerCase() : name;
  return MODELS.find(({ names }) => names.map(fold).includes(fold(advertisedName)));
}

export function recognise(name: string): NameMatch | null {
  const model = modelNamed(name);
  if (!model) return null;
  return { label: `${BRAND} ${model.product}`, isSupported: true, matchedLength: name.length };
}

/** Older models answer the same commands, but their records have other headers. */
export function modelNumbered(number: number): Model {
  const model = MODELS.find((known) => known.number === number);
  if (!model) throw new Fault('unsupported-model', `Scubapro model ${number} is unknown`);
  return model;
}

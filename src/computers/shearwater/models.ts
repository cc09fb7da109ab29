import type { NameMatch } from '../family';

export const FAMILY = 'shearwater';
export const BRAND = 'Shearwater';
export const TERIC = 8;

interface Model {
  number: number;
  product: string;
  advertisedAs: string;
  /** Only a fallback: the codes change with the firmware. */
  hardware: number[];
}

// prettier-ignore
export const MODELS: readonly Model[] = [
  { number: 3, product: 'Petrel 2', advertisedAs: 'Petrel', hardware: [0x0505, 0x0808, 0x0838, 0x08a5, 0x0b0b, 0x7828, 0x7b2c, 0x8838] },
  { number: 5, product: 'Perdix', advertisedAs: 'Perdix', hardware: [0x0707] },
  { number: 6, product: 'Perdix AI', advertisedAs: 'Perdix', hardware: [0x0c0d, 0x425b, 0x7c2d, 0x8d6c] },
  { number: 7, product: 'NERD 2', advertisedAs: 'NERD 2', hardware: [0x0e0d, 0x7e2d] },
  { number: TERIC, product: 'Teric', advertisedAs: 'Teric', hardware: [0x0f0f, 0x0f10, 0x1f0a, 0x1f0f, 0x1f10, 0x1f1a] },
  { number: 9, product: 'Peregrine', advertisedAs: 'Peregrine', hardware: [0x1512, 0x1613, 0x2623, 0x63a5] },
  { number: 10, product: 'Petrel 3', advertisedAs: 'Petrel 3', hardware: [0xb407, 0xb429] },
  { number: 11, product: 'Perdix 2', advertisedAs: 'Perdix 2', hardware: [0x704c, 0x924c, 0x9c64, 0xc407, 0xc429, 0xc964] },
  { number: 12, product: 'Tern', advertisedAs: 'Tern', hardware: [0xc0e0] },
  { number: 12, product: 'Tern TX', advertisedAs: 'Tern', hardware: [] },
  { number: 13, product: 'Peregrine TX', advertisedAs: 'Peregrine TX', hardware: [0x1712, 0x813a] },
  { number: 14, product: 'Perdix 3', advertisedAs: 'Perdix 3', hardware: [0x39c2, 0x4ab1] },
];

export const CLASSIC_BLUETOOTH_ONLY = ['Predator', 'NERD'];

function beginsWithWord(name: string, word: string): boolean {
  return `${name} `.toLowerCase().startsWith(`${word} `.toLowerCase());
}

/** Of models that share a name, the first listed. */
export function modelByName(name: string): Model | undefined {
  return MODELS.filter((model) => beginsWithWord(name, model.advertisedAs)).sort(
    (a, b) => b.advertisedAs.length - a.advertisedAs.length,
  )[0];
}

export function recognise(name: string): NameMatch | null {
  const supported = modelByName(name)?.advertisedAs;
  const word = supported ?? CLASSIC_BLUETOOTH_ONLY.find((old) => beginsWithWord(name, old));
  if (!word) return null;
  return { label: `${BRAND} ${word}`, isSupported: !!supported, matchedLength: word.length };
}

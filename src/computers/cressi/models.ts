import type { NameMatch } from '../family';

export const FAMILY = 'cressi';
export const BRAND = 'Cressi';

export const MODELS: ReadonlyMap<number, string> = new Map([
  [1, 'Cartesio'],
  [2, 'Goa'],
  [3, 'Leonardo 2.0'],
  [4, 'Donatello'],
  [5, 'Michelangelo'],
  [6, 'Raffaello'],
  [9, 'Neon'],
  [10, 'Nepto'],
]);

const NAMED_IN_WORDS = ['Goa', 'Cartesio'];
const USUAL_SERIAL_DIGITS = 4;

/** The usual name is the model number and the serial, both in hex: a Nepto is `a_530e`. */
export function recognise(name: string): NameMatch | null {
  const word = NAMED_IN_WORDS.find((model) =>
    name.toLowerCase().startsWith(`${model.toLowerCase()}_`),
  );
  if (word) return { label: `${BRAND} ${word}`, isSupported: true, matchedLength: word.length + 1 };
  const code = /^([\da-f])_([\da-f]{1,8})$/i.exec(name);
  if (!code) return null;
  const model = MODELS.get(parseInt(code[1], 16));
  if (!model && code[2].length !== USUAL_SERIAL_DIGITS) return null;
  return { label: `${BRAND} ${model ?? name}`, isSupported: !!model, matchedLength: name.length };
}

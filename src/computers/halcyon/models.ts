import type { NameMatch } from '../family';

export const FAMILY = 'halcyon';
export const BRAND = 'Halcyon';

export const MODELS: ReadonlyMap<number, string> = new Map([
  [1, 'Symbios HUD'],
  [7, 'Symbios Handset'],
]);

/** The name is the serial, with the model as its third pair of digits; early firmware has `H07…`. */
export function recognise(name: string): NameMatch | null {
  const match = /^\d{4}(\d\d)\d{4,}$/.exec(name) ?? /^H(\d\d)/i.exec(name);
  const model = match && MODELS.get(Number(match[1]));
  if (!model) return null;
  return { label: `${BRAND} ${model}`, isSupported: true, matchedLength: match[0].length };
}

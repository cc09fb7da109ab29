import type { NameMatch } from '../family';

export const FAMILY = 'ostc';
export const BRAND = 'Heinrichs Weikamp';

export const PRODUCTS: readonly string[] = [
  'OSTC 2',
  'OSTC 2 TR',
  'OSTC 3',
  'OSTC Plus',
  'OSTC cR',
  'OSTC Sport',
  'OSTC Nano',
  'OSTC 4',
  'OSTC 5',
];

/** The two firmwares: that of the OSTC 4 and 5, and that of all the others. */
export type FirmwareLine = 'classic' | '4-5';

const CLASSIC = 0;
const OSTC_4 = 0x43;
const OSTC_5 = 0x44;
const HARDWARE_OF_4_AND_5 = 0x3b;
const FIRST_SPORT_MAJOR = 10;

const CLASSIC_BY_HARDWARE: Partial<Record<number, string>> = {
  0x05: 'OSTC cR',
  0x07: 'OSTC cR',
  0x0a: 'OSTC 3',
  0x11: 'OSTC 2',
  0x15: 'OSTC cR',
  0x17: 'OSTC cR',
  0x1a: 'OSTC 3',
  0x1b: 'OSTC 2',
  0x33: 'OSTC 2 TR',
};

const NAMES: readonly { pattern: RegExp; line: FirmwareLine; product: string }[] = [
  { pattern: /^ostc4/i, line: '4-5', product: 'OSTC 4' },
  { pattern: /^ostc5/i, line: '4-5', product: 'OSTC 5' },
  { pattern: /nano/i, line: 'classic', product: 'OSTC Nano' },
  { pattern: /^ostcs/i, line: 'classic', product: 'OSTC Sport' },
];

export interface Hardware {
  code: number;
  /** As the computer gives it, which is not always a number that we know. */
  statedModel: number;
}

export function modelNumberOf({ code, statedModel }: Hardware): number {
  if (code !== HARDWARE_OF_4_AND_5) return CLASSIC;
  return statedModel === OSTC_5 ? OSTC_5 : OSTC_4;
}

export function lineOf(modelNumber: number): FirmwareLine {
  return modelNumber === OSTC_4 || modelNumber === OSTC_5 ? '4-5' : 'classic';
}

/** Only a label: the classic models cannot be told apart for certain. */
export function productOf(hardware: Hardware, name: string, firmwareMajor: number): string {
  const modelNumber = modelNumberOf(hardware);
  const line = lineOf(modelNumber);
  const named = NAMES.find((rule) => rule.line === line && rule.pattern.test(name))?.product;
  // Older firmware calls an OSTC 5 a 4, so its name counts too.
  if (line === '4-5') return modelNumber === OSTC_5 ? 'OSTC 5' : (named ?? 'OSTC 4');
  if (named) return named;
  if (firmwareMajor >= FIRST_SPORT_MAJOR) return 'OSTC Sport';
  return CLASSIC_BY_HARDWARE[hardware.code] ?? 'OSTC 2 / Plus';
}

export function recognise(name: string): NameMatch | null {
  // The Frog has classic Bluetooth only.
  if (/^frog(?![a-z])/i.test(name)) {
    return { label: `${BRAND} Frog`, isSupported: false, matchedLength: 4 };
  }
  if (!/^ostc/i.test(name)) return null;
  const product = NAMES.find(({ pattern }) => pattern.test(name))?.product ?? 'OSTC';
  return { label: `${BRAND} ${product}`, isSupported: true, matchedLength: 4 };
}

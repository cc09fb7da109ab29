import type { NameMatch, Product } from '../family';

export const FAMILY = 'mares';
export const BRAND = 'Mares';

export const SMART = 0x10;
export const SMART_APNEA = 0x010010;
export const PUCK_PRO = 0x18;
export const QUAD_AIR = 0x23;
export const SMART_AIR = 0x24;
export const QUAD = 0x29;

/** `clip`: raw flash through a BlueLink Pro. The others serve objects, in small or large packets. */
type Variant = 'clip' | 'genius' | 'modern';

interface Model {
  number: number;
  product: string;
  /** In its identity block. A modern model advertises the same. */
  callsItself: string;
  variant: Variant;
}

// prettier-ignore
const MODELS: readonly Model[] = [
  { number: SMART, product: 'Smart', callsItself: 'Smart', variant: 'clip' },
  { number: SMART_APNEA, product: 'Smart Apnea', callsItself: 'Smart Apnea', variant: 'clip' },
  { number: PUCK_PRO, product: 'Puck Pro', callsItself: 'Puck Pro', variant: 'clip' },
  { number: PUCK_PRO, product: 'Puck Pro +', callsItself: 'Puck Pro', variant: 'clip' },
  { number: QUAD_AIR, product: 'Quad Air', callsItself: 'Quad Air', variant: 'clip' },
  { number: SMART_AIR, product: 'Smart Air', callsItself: 'Smart Air', variant: 'clip' },
  { number: QUAD, product: 'Quad', callsItself: 'Quad', variant: 'clip' },
  { number: 0x1c, product: 'Genius', callsItself: 'Genius', variant: 'genius' },
  { number: 0x2d, product: 'Puck Air 2', callsItself: 'Puck Air 2', variant: 'modern' },
  { number: 0x2f, product: 'Sirius', callsItself: 'Sirius', variant: 'modern' },
  { number: 0x31, product: 'Quad Ci', callsItself: 'Quad Ci', variant: 'modern' },
  { number: 0x32, product: 'Quad 2', callsItself: 'Quad2', variant: 'modern' },
  { number: 0x33, product: 'Sirius L', callsItself: 'Sirius L', variant: 'modern' },
  { number: 0x35, product: 'Puck 4', callsItself: 'Puck4', variant: 'modern' },
  { number: 0x35, product: 'Puck Lite', callsItself: 'Puck Lite', variant: 'modern' },
  { number: 0x35, product: 'Puck Pro EZ', callsItself: 'Puck', variant: 'modern' },
  { number: 0x35, product: 'Puck Pro Ultra', callsItself: 'Puck Pro U', variant: 'modern' },
];

const WITHOUT_BLUETOOTH = ['Matrix', 'Nemo Wide 2', 'Puck 2', 'Icon HD', 'Icon AIR', 'Horizon'];

export const PRODUCTS: readonly Product[] = MODELS.map(({ product, variant }) => ({
  brand: BRAND,
  model: product,
  supportsClockSet: variant !== 'clip',
  ...(variant === 'clip' && { needs: 'clip' as const }),
}));

const ADVERTISED = [
  { prefix: 'Mares bluelink pro', product: 'BlueLink Pro', variant: 'clip' },
  { prefix: 'Mares Genius', product: 'Genius', variant: 'genius' },
  ...MODELS.filter(({ variant }) => variant === 'modern').map((model) => ({
    ...model,
    prefix: model.callsItself,
  })),
].sort((a, b) => b.prefix.length - a.prefix.length);

// Unrelated devices, such as "Puck.js" and "SiriusXM", begin with the two one-word names.
const STRANGER = /^(puck|sirius)[^ \d]/i;

function matchName(name: string): (typeof ADVERTISED)[number] | undefined {
  if (STRANGER.test(name)) return undefined;
  return ADVERTISED.find(({ prefix }) => name.toLowerCase().startsWith(prefix.toLowerCase()));
}

export function recognise(name: string): NameMatch | null {
  const match = matchName(name);
  if (!match) {
    const isMares = name.toLowerCase().startsWith(BRAND.toLowerCase());
    return isMares ? { label: name, isSupported: false, matchedLength: BRAND.length } : null;
  }
  const { product, prefix } = match;
  return { label: `${BRAND} ${product}`, isSupported: true, matchedLength: prefix.length };
}

export function advertisesAsModern(name: string): boolean {
  return matchName(name.trim())?.variant === 'modern';
}

/** The whole name counts: "Puck", "Puck Pro" and "Puck Pro U" are three computers. */
export function modelCalled(name: string): Model | undefined {
  return MODELS.find(({ callsItself }) => callsItself === name);
}

export function lacksBluetooth(name: string): boolean {
  return WITHOUT_BLUETOOTH.includes(name);
}

import type { NameMatch, Product } from '../family';

// DiveSystem makes them, but every model with Bluetooth LE is sold as a Ratio.
const BRAND = 'Ratio (DiveSystem)';

/** The number of the first model, the series, and its models in the order of their numbers. */
type Series = [first: number, name: string, models: string[]];

const IX3M_2021 = ['Fancy', 'Easy', 'Pro', 'Deep', 'Tech+', 'Reb'];

const WITH_BLE: Series[] = [
  [0x60, 'iX3M 2021 GPS', IX3M_2021],
  [0x80, 'iDive 2', ['Free', 'Fancy', 'Easy', 'Pro', 'Deep', 'Tech', 'Reb']],
  [0x90, 'iX3M 2 GPS', ['Gauge', 'Easy', 'Pro', 'Deep', 'Tech', 'Reb']],
  [0x96, 'ATOM', ['']],
  [0x100, 'iX3M 2', ['Gauge', 'Easy', 'Pro', 'Deep', 'Tech+']],
];

/** Not offered to the diver, but named and downloaded should one answer. */
const WITHOUT_BLE: Series[] = [
  [0x21, 'iX3M GPS', ['Pro', 'Easy', 'Deep', 'Tech+', 'Reb', 'Fancy']],
  [0x31, 'iX3M Pro', IX3M_2021],
  [0x40, 'iDive', ['Free', ...IX3M_2021]],
  [0x50, 'iDive Color', ['Free', ...IX3M_2021]],
  [0x70, 'iX3M 2021 Pro', IX3M_2021],
];
const SOLD_BY_SEAC: Partial<Record<number, string>> = { 0x1000: 'Jack', 0x1002: 'Guru' };

function listModels(series: Series[]): { number: number; model: string }[] {
  return series.flatMap(([first, name, models]) =>
    models.map((word, at) => ({ number: first + at, model: `${name} ${word}`.trim() })),
  );
}

export const PRODUCTS: readonly Product[] = listModels(WITH_BLE).map(({ model }) => ({
  brand: BRAND,
  model,
  supportsClockSet: true,
}));

/** An unknown number is taken for a new model: so far each one has kept to the protocol. */
export function productOf(modelNumber: number): Pick<Product, 'brand' | 'model'> {
  const seacModel = SOLD_BY_SEAC[modelNumber];
  if (seacModel) return { brand: 'Seac', model: seacModel };
  const known = listModels([...WITH_BLE, ...WITHOUT_BLE]).find(
    ({ number }) => number === modelNumber,
  );
  return { brand: BRAND, model: known?.model ?? `Model ${modelNumber}` };
}

/** The digits are the serial, and anything may follow all six. The name says nothing of the model. */
export function recognise(name: string): NameMatch | null {
  if (!/^(IX5M|RATIO-|DS)(\d{4,}$|\d{6})/i.test(name)) return null;
  return { label: 'Ratio', isSupported: true, matchedLength: name.length };
}

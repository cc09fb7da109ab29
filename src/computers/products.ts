import { FAMILIES } from './catalog';
import type { Product } from './family';
import { searchOver } from './nameSearch';

export interface Listing extends Product {
  /** False for a known computer that cannot be downloaded. */
  isReadable: boolean;
}

export interface Brand {
  name: string;
  products: Listing[];
}

const OTHER_NAMES: Partial<Record<string, string>> = {
  Cressi: 'Cressi Sub',
  Halcyon: 'Halcyon Dive Systems',
  'Heinrichs Weikamp': 'HW',
  Scubapro: 'Uwatec',
  Seac: 'Seac Sub',
  Shearwater: 'Shearwater Research',
  Sherwood: 'Sherwood Scuba',
};
const ACCESSORY_NAMES = { clip: 'BlueLink Pro clip', interface: 'Bluetooth interface' };

function namesOf({ brand, model, needs }: Listing): string[] {
  const names = [brand, OTHER_NAMES[brand] ?? brand].map((maker) => `${maker} ${model}`);
  return needs ? [...names, ACCESSORY_NAMES[needs]] : names;
}

function listings(): Listing[] {
  return FAMILIES.flatMap(({ products, unreadable = [] }) => [
    ...products.map((product) => ({ ...product, isReadable: true })),
    ...unreadable.map((product) => ({ ...product, supportsClockSet: false, isReadable: false })),
  ]).sort(
    (a, b) =>
      a.brand.localeCompare(b.brand) ||
      Number(b.isReadable) - Number(a.isReadable) ||
      a.model.localeCompare(b.model),
  );
}

const findListings = searchOver(listings(), namesOf);

/** The models that fit the search, by brand, in alphabetical order with the readable ones first. */
export function productsByBrand(search = ''): Brand[] {
  const found = findListings(search);
  return [...new Set(found.map(({ brand }) => brand))].map((name) => ({
    name,
    products: found.filter(({ brand }) => brand === name),
  }));
}

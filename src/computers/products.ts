import { FAMILIES } from './catalog';
import type { Product } from './family';

export interface Brand {
  name: string;
  products: Product[];
}

function squeeze(text: string): string {
  return text.toLowerCase().replace(/[\s.-]/g, '');
}

/** The models whose brand and name hold every word of the search, by brand, in alphabetical order. */
export function productsByBrand(search = ''): Brand[] {
  const words = search.split(/\s+/).map(squeeze);
  const found = FAMILIES.flatMap((family) => family.products)
    .filter(({ brand, model }) => words.every((word) => squeeze(brand + model).includes(word)))
    .sort((a, b) => a.brand.localeCompare(b.brand) || a.model.localeCompare(b.model));
  return [...new Set(found.map(({ brand }) => brand))].map((name) => ({
    name,
    products: found.filter(({ brand }) => brand === name),
  }));
}

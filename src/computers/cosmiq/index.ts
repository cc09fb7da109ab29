import type { Family } from '../family';
import { SERVICE } from './channel';
import { openDriver } from './driver';
import { BRAND, FAMILY, PRODUCTS, recognise } from './models';
import { parse } from './parser';

export const cosmiq: Family = {
  id: FAMILY,
  products: PRODUCTS.map((model) => ({ brand: BRAND, model, supportsClockSet: true })),
  order: 'newest-first',
  services: [SERVICE],
  reports: () => ['clock'],
  worksAtSmallestMtu: () => true,
  recognise,
  open: openDriver,
  parse,
};

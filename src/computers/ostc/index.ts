import type { Family } from '../family';
import { RADIO_MODULES } from './bridge';
import { openDriver } from './driver';
import { BRAND, FAMILY, PRODUCTS, recognise } from './models';
import { parse } from './parser';

export const ostc: Family = {
  id: FAMILY,
  products: PRODUCTS.map((model) => ({ brand: BRAND, model, supportsClockSet: true })),
  unreadable: [{ brand: BRAND, model: 'Frog' }],
  order: 'newest-first',
  services: RADIO_MODULES.map(({ service }) => service),
  worksAtSmallestMtu: () => true,
  recognise,
  open: openDriver,
  parse,
};

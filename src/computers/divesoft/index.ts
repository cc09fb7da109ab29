import type { Family } from '../family';
import { openDriver } from './driver';
import { MAKERS_SERVICE } from './gatt';
import { FAMILY, PRODUCTS, recognise } from './models';
import { parse } from './parser';

export const divesoft: Family = {
  id: FAMILY,
  products: PRODUCTS,
  order: 'newest-first',
  // Not Nordic's serial service, which countless other devices have.
  services: [MAKERS_SERVICE],
  ownServices: [MAKERS_SERVICE],
  worksAtSmallestMtu: () => true,
  recognise,
  open: openDriver,
  parse,
};

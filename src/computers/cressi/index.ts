import type { Family } from '../family';
import { openDriver } from './driver';
import { SERVICE } from './gatt';
import { BRAND, FAMILY, MODELS, recognise } from './models';
import { parse } from './parser';

export const cressi: Family = {
  id: FAMILY,
  products: [...MODELS.values()].map((model) => ({
    brand: BRAND,
    model,
    supportsClockSet: false,
    needs: 'interface',
  })),
  order: 'newest-first',
  services: [SERVICE],
  ownServices: [SERVICE],
  worksAtSmallestMtu: () => true,
  recognise,
  open: openDriver,
  parse,
};

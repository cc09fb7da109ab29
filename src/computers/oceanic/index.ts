import { listProducts } from '../atom/models';
import type { Family } from '../family';
import { SERVICE } from './channel';
import { openDriver } from './driver';
import { FAMILY, MODELS, recognise } from './models';
import { parse } from './parser';

export const oceanic: Family = {
  id: FAMILY,
  products: listProducts(MODELS),
  order: 'newest-first',
  services: [SERVICE],
  worksAtSmallestMtu: () => true,
  recognise,
  open: openDriver,
  parse,
};

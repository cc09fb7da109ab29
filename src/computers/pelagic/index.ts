import { listProducts, matchName } from '../atom/models';
import type { Family } from '../family';
import { SERVICE } from './channel';
import { openDriver } from './driver';
import { FAMILY, MODELS } from './models';
import { parse } from './parser';

export const pelagic: Family = {
  id: FAMILY,
  products: listProducts(MODELS),
  order: 'newest-first',
  services: [SERVICE],
  ownServices: [SERVICE],
  worksAtSmallestMtu: () => false,
  recognise: (name) => matchName(MODELS, name),
  open: openDriver,
  parse,
};

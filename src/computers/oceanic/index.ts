import { listProducts } from '../atom/models';
import type { Family } from '../family';
import { SERVICE } from './channel';
import { openDriver } from './driver';
import { FAMILY, MODELS, recognise, WITHOUT_KNOWN_DOWNLOAD } from './models';
import { parse } from './parser';

export const oceanic: Family = {
  id: FAMILY,
  products: listProducts(MODELS),
  unreadable: listProducts(WITHOUT_KNOWN_DOWNLOAD),
  order: 'newest-first',
  services: [SERVICE],
  ownServices: [SERVICE],
  worksAtSmallestMtu: () => true,
  recognise,
  open: openDriver,
  parse,
};

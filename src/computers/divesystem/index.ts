import { SERVICE } from '@/wire/transparentSerial';

import type { Family } from '../family';
import { openDriver } from './driver';
import { FAMILY } from './identify';
import { PRODUCTS, recognise } from './models';
import { parse } from './parser';

export const divesystem: Family = {
  id: FAMILY,
  products: PRODUCTS,
  order: 'newest-first',
  services: [SERVICE],
  worksAtSmallestMtu: () => true,
  recognise,
  open: openDriver,
  parse,
};

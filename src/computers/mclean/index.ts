import { SERVICE } from '@/wire/transparentSerial';

import type { Family } from '../family';
import { openDriver } from './driver';
import { EXTREME, FAMILY, recognise } from './models';
import { parse } from './parser';

export const mclean: Family = {
  id: FAMILY,
  products: [EXTREME],
  order: 'newest-first',
  services: [SERVICE],
  worksAtSmallestMtu: () => true,
  recognise,
  open: openDriver,
  parse,
};

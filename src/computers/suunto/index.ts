import type { Family } from '../family';
import { SERVICE } from './channel';
import { openDriver } from './driver';
import { BRAND, FAMILY, MODELS, recognise, UNREADABLE } from './models';
import { parse } from './parser';

export const suunto: Family = {
  id: FAMILY,
  products: MODELS.map(({ product }) => ({ brand: BRAND, model: product, supportsClockSet: true })),
  unreadable: UNREADABLE.map(({ product }) => ({ brand: BRAND, model: product })),
  order: 'untrusted',
  services: [SERVICE],
  ownServices: [SERVICE],
  worksAtSmallestMtu: () => true,
  recognise,
  open: openDriver,
  parse,
};

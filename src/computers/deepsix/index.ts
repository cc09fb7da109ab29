import type { Family } from '../family';
import { SERVICE } from './channel';
import { openDriver } from './driver';
import { FAMILY, MODELS, recognise, UNREADABLE } from './models';
import { parse } from './parser';

export const deepsix: Family = {
  id: FAMILY,
  products: MODELS.map(({ brand, model }) => ({ brand, model, supportsClockSet: true })),
  unreadable: UNREADABLE.map(({ brand, model }) => ({ brand, model })),
  order: 'newest-first',
  services: [SERVICE],
  ownServices: [SERVICE],
  worksAtSmallestMtu: () => false,
  recognise,
  open: openDriver,
  parse,
};

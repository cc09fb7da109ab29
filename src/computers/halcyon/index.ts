import type { Family } from '../family';
import { SERVICE } from './channel';
import { openDriver } from './driver';
import { BRAND, FAMILY, MODELS, recognise } from './models';
import { parse } from './parser';

export const halcyon: Family = {
  id: FAMILY,
  products: [...MODELS.values()].map((model) => ({ brand: BRAND, model, supportsClockSet: true })),
  order: 'newest-first',
  hasWeakIdentity: true,
  services: [SERVICE],
  worksAtSmallestMtu: () => false,
  recognise,
  open: openDriver,
  parse,
};

import type { Family } from '../family';
import { SERVICE } from './channel';
import { openDriver } from './driver';
import { BRAND, FAMILY, MODELS, recognise } from './models';
import { parse } from './parser';

const ADVERTISED_SERVICE = '18424398-7cbc-11e9-8f9e-2a86e4087070';

export const halcyon: Family = {
  id: FAMILY,
  products: [...MODELS.values()].map((model) => ({ brand: BRAND, model, supportsClockSet: true })),
  order: 'newest-first',
  // The index tells nothing of a dive but its start.
  hasWeakIdentity: true,
  services: [SERVICE],
  ownServices: [SERVICE, ADVERTISED_SERVICE],
  reports: () => ['battery'],
  worksAtSmallestMtu: () => false,
  recognise,
  open: openDriver,
  parse,
};

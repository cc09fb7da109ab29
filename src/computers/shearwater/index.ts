import type { Family } from '../family';
import { openDriver } from './driver';
import { FRAMINGS } from './framing';
import { BRAND, CLASSIC_BLUETOOTH_ONLY, FAMILY, MODELS, recognise } from './models';
import { parse } from './parser';

const SERVICES = FRAMINGS.map(({ service }) => service);

export const shearwater: Family = {
  id: FAMILY,
  products: MODELS.map(({ product }) => ({ brand: BRAND, model: product, supportsClockSet: true })),
  unreadable: CLASSIC_BLUETOOTH_ONLY.map((model) => ({ brand: BRAND, model })),
  order: 'newest-first',
  services: SERVICES,
  ownServices: SERVICES,
  reports: () => ['clock'],
  worksAtSmallestMtu: () => true,
  recognise,
  open: openDriver,
  parse,
};

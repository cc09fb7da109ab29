import type { Family } from '../family';
import { SERVICE } from './channel';
import { openDriver } from './driver';
import { BRAND, FAMILY, modelNamed, MODELS, recognise } from './models';
import { parse } from './parser';

export const scubapro: Family = {
  id: FAMILY,
  products: MODELS.map(({ product }) => ({
    brand: BRAND,
    model: product,
    supportsClockSet: false,
  })),
  order: 'oldest-first-stream',
  services: [SERVICE],
  ownServices: [SERVICE],
  reports: () => ['clock'],
  worksAtSmallestMtu: (name) => modelNamed(name)?.hasSmallPackets === true,
  recognise,
  open: openDriver,
  parse,
};

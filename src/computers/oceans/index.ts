import type { Family } from '../family';
import { SERVICE } from './gatt';
import { BRAND, FAMILY, MODEL, openDriver } from './driver';
import { parse } from './parser';

// No whole name has been published, and it may hold the owner's. "S10" and the like are strangers.
const NAME = /^S1($|[ _-])/;

export const oceans: Family = {
  id: FAMILY,
  products: [{ brand: BRAND, model: MODEL, supportsClockSet: true }],
  order: 'newest-first',
  services: [SERVICE],
  reports: () => ['battery', 'clock'],
  // It has only been seen at a larger one.
  worksAtSmallestMtu: () => false,
  recognise: (name) =>
    NAME.test(name)
      ? { label: `${BRAND} ${MODEL}`, isSupported: true, matchedLength: MODEL.length }
      : null,
  open: openDriver,
  parse,
};

import { ByteReader } from '@/wire/byteReader';

import type { Family } from '../family';
import { SERVICE } from './channel';
import { openDriver } from './driver';
import { FLASH_MODELS } from './flash/layout';
import { parseFlashRecord } from './flash/parser';
import { advertisesAsModern, FAMILY, PRODUCTS, recognise } from './models';
import { parseObjectRecord } from './objects/parser';

export const mares: Family = {
  id: FAMILY,
  products: PRODUCTS,
  order: 'newest-first',
  services: [SERVICE],
  ownServices: [SERVICE],
  worksAtSmallestMtu: (name) => !advertisesAsModern(name),
  recognise,
  open: openDriver,
  parse(bytes, { modelNumber }) {
    const record = new ByteReader(bytes, 'record');
    return modelNumber in FLASH_MODELS
      ? parseFlashRecord(record, modelNumber)
      : parseObjectRecord(record);
  },
};

import { Fault } from '@/models/fault';

import type { Family } from '../family';

function refuse(): never {
  throw new Fault('unsupported-model', 'This family has no driver yet');
}

export const oceans: Family = {
  id: 'oceans',
  products: [],
  order: 'newest-first',
  services: [],
  worksAtSmallestMtu: () => true,
  recognise: () => null,
  open: refuse,
  parse: refuse,
};

import { Ring } from '@/wire/ring';

import type { AtomModel } from '../atom/models';
import type { Rings } from '../atom/logbook';
import { DSX_RECORD, I330R_RECORD, type RecordLayout } from './layouts';

export const FAMILY = 'pelagic';

export interface Hardware extends Rings {
  /** The same on every unit, and so no secret. */
  unlockWith: number[];
  /** True where each dive moves the older entries up, to keep the newest at the ring's start. */
  isNewestFirst: boolean;
  layout: RecordLayout;
}

const I330R: Hardware = {
  unlockWith: [0x37, 0x30, 0x31, 0x55],
  index: new Ring(0x102000, 0x106000),
  entrySize: 64,
  profiles: new Ring(0x10a000, 0x400000),
  isNewestFirst: true,
  layout: I330R_RECORD,
};

const DSX: Hardware = {
  unlockWith: [0xff, 0xff, 0xff, 0xff],
  index: new Ring(0x800000, 0x880000),
  entrySize: 512,
  profiles: new Ring(0x1000000, 0x2000000),
  isNewestFirst: false,
  layout: DSX_RECORD,
};

export const MODELS: readonly (AtomModel & Hardware)[] = [
  { number: 0x4744, brand: 'Aqualung', product: 'i330R', ...I330R },
  { number: 0x474d, brand: 'Aqualung', product: 'i330R Console', ...I330R },
  { number: 0x4741, brand: 'Apeks', product: 'DSX', ...DSX },
];

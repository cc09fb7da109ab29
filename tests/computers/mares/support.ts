import { SimulatedMares } from '@/standin/mares/computer';

import { expectInList } from '../../support/rig';

export const SHORT = { durationSec: 60 };

export function maresWith(count, product, options = {}) {
  return new SimulatedMares({ product, ...options }).logDives(count, SHORT);
}

export async function expectRecords(rig, records = rig.computer.dives) {
  await expectInList(rig, records);
}

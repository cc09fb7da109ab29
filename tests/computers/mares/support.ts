import { expect } from '@jest/globals';

import { SimulatedMares } from '@/standin/mares/computer';

import { asSortedHex } from '../../support/rig';

export const SHORT = { durationSec: 60 };
export const toPhone = ({ direction }) => direction === 'to-phone';

export function maresWith(count, product, options = {}) {
  return new SimulatedMares({ product, ...options }).logDives(count, SHORT);
}

export async function expectRecords(rig, records = rig.computer.dives) {
  expect(await rig.storedRecords()).toEqual(asSortedHex(records));
  expect(rig.radio.violations).toEqual([]);
}

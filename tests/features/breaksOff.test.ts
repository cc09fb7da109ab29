import { expect, it } from '@jest/globals';

import { breaksOff } from '@/features/diveDetail/breaksOff';
import { toProfile } from '@/models/profile';
import { scriptDive } from '@/standin/diveScript';
import { STAND_INS } from '@/standin/registry';

import { decodeDive } from '../support/parserSuite';

function isBrokenOff(family, share) {
  const computer = STAND_INS[family][0].create();
  const record = computer.encode(scriptDive(2));
  const bytes = record.slice(0, record.length * share);
  const dive = decodeDive(family, { bytes, modelNumber: computer.modelNumber });
  return breaksOff(dive, toProfile(dive.samples));
}

it.each(Object.keys(STAND_INS))('takes a whole dive of %s for whole', (family) => {
  expect(isBrokenOff(family, 1)).toBe(false);
});

it('tells a profile that ends halfway', () => {
  expect(isBrokenOff('deepsix', 0.5)).toBe(true);
});

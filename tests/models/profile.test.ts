import { describe, expect, it } from '@jest/globals';

import { packProfile, toProfile, unpackProfile } from '@/models/profile';

import { samples } from '../support/samples';

describe('profile', () => {
  it('has only the series that were recorded, with zero kept apart from nothing', () => {
    const recorded = samples(
      { depthM: 30.479999999, tempC: 0, gasIndex: 0, cellsBar: [null, 1.2] },
      { tSec: 10.25, tankPressures: [{ tankIndex: 2, bar: 180 }], stopKind: 'deco' },
      { modeChange: 'ccr', events: ['bookmark'] },
    );
    expect(unpackProfile(packProfile(toProfile(recorded)))).toStrictEqual({
      tSec: [0, 10.25, 20],
      depthM: [30.48, 10, 10],
      tempC: [0, null, null],
      stopKind: [null, 'deco', null],
      tankBar: { 2: [null, 180, null] },
      cellBar: [
        [null, null, null],
        [1.2, null, null],
      ],
      gasSwitches: { 0: 0 },
      modeChanges: { 2: 'ccr' },
      events: { 2: ['bookmark'] },
    });
  });
});

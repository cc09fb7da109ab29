import { describe, it } from '@jest/globals';

import { SimulatedShearwater } from '@/standin/shearwater/computer';

import { playLives } from '../../support/lives';

describe.each(['on-connect', 'on-restart', 'on-transfer'])(
  'a Shearwater whose index rewinds %s',
  (indexRewinds) => {
    const create = () => new SimulatedShearwater({ indexRewinds });

    it('loses and doubles no dive in any life, though its clock is reset', () =>
      playLives(create, { runs: 40, clocks: ['right', 'reset'] }));

    // The faults fall in the index and the first dives, where its place is at stake.
    it('hides no dive of an index of two pages, in any life', () =>
      playLives(create, { runs: 25, firstDives: 60, divesInReach: 8 }));
  },
);

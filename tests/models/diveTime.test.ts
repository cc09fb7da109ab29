import { describe, expect, it } from '@jest/globals';

import { diveTimeSec } from '@/models/diveTime';
import { newSample } from '@/models/sample';

/** Legs of [until second, depth], sampled every 2 s. */
function timeOf(legs, rawDurationSec, more = {}) {
  const samples = [];
  for (const [untilSec, depthM] of legs) {
    while (samples.length * 2 < untilSec) samples.push(newSample(samples.length * 2, depthM));
  }
  return diveTimeSec({ startTime: '', mode: 'oc', rawDurationSec, samples, ...more });
}

describe('dive time', () => {
  const WITH_TAIL = [
    [4704, 18],
    [5304, 0.3],
  ];

  it.each([
    ['takes a 10 min tail off 88:24', WITH_TAIL, 5304, {}, 4704],
    ['leaves a figure that is already trimmed', WITH_TAIL, 4700, {}, 4700],
    ['is not capped by whole minutes', WITH_TAIL, 4680, { durationIsWholeMinutes: true }, 4704],
    [
      'keeps a 4 min surfacing in mid-dive',
      [
        [600, 9],
        [840, 0],
        [1500, 9],
        [1800, 0],
      ],
      1800,
      {},
      1500,
    ],
    [
      'counts 1 m as under water',
      [
        [600, 9],
        [700, 1],
        [900, 0.99],
      ],
      900,
      {},
      700,
    ],
    ['leaves a pool dive at 0.8 m', [[1200, 0.8]], 1210, {}, 1210],
    ['leaves a profile that never surfaces', [[600, 20]], 900, {}, 900],
    [
      'leaves a freedive',
      [
        [60, 20],
        [200, 0],
      ],
      200,
      { mode: 'freedive' },
      200,
    ],
    ['leaves a dive without samples', [], 300, {}, 300],
  ])('%s', (_what, legs, rawDurationSec, more, expected) => {
    expect(timeOf(legs, rawDurationSec, more)).toBe(expected);
  });
});

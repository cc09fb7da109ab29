import { describe, expect, it } from '@jest/globals';

import { completeDive } from '@/models/completeDive';

import { AIR, EAN50, samples } from '../support/samples';

const complete = (draft) =>
  completeDive({
    startTime: '2025-03-14T09:30:00',
    mode: 'oc',
    rawDurationSec: 40,
    samples: [],
    ...draft,
  });

describe('completeDive', () => {
  const DIVE = samples(
    { depthM: 0, tempC: 24 },
    { depthM: 20, tempC: 18 },
    { depthM: 10 },
    { depthM: 0, tempC: 22 },
    { depthM: 0, tempC: 35 },
  );

  it('derives depths and temperatures from the dive, not from its surface tail', () => {
    expect(complete({ samples: DIVE })).toMatchObject({
      durationSec: 30,
      rawDurationSec: 40,
      maxDepthM: 20,
      avgDepthM: 10,
      minTempC: 18,
      maxTempC: 24,
    });
  });

  it("prefers the record's own figures, a zero too, and invents none", () => {
    const own = { maxDepthM: 20.4, avgDepthM: 9, minTempC: 0, maxTempC: 25 };
    expect(complete({ samples: DIVE, ...own })).toMatchObject(own);
    expect(complete({})).toMatchObject({ avgDepthM: null, minTempC: null, gfLow: null, tanks: [] });
    expect(complete({ samples: DIVE, mode: 'freedive' }).avgDepthM).toBeNull();
  });

  it('notes when gases are first used, and completes tanks from their readings', () => {
    const readings = (bar) => [0, 3].map((tankIndex) => ({ tankIndex, bar }));
    const { gases, tanks } = complete({
      gases: [AIR, EAN50],
      tanks: [{ index: 3, startBar: 232 }],
      samples: samples(
        {},
        { gasIndex: 1, tankPressures: readings(200) },
        { tankPressures: readings(90) },
      ),
    });
    expect(gases.map((gas) => gas.firstUsedSec)).toEqual([null, 10]);
    expect(tanks).toMatchObject([
      { index: 0, startBar: 200, endBar: 90, firstReadingSec: 10 },
      { index: 3, startBar: 232, endBar: 90 },
    ]);
  });
});

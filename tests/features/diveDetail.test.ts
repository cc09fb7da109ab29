import { describe, expect, it } from '@jest/globals';

import { meaningful } from '@/features/diveDetail/meaningful';
import { tracesOf } from '@/features/profile/traces';
import { completeDive } from '@/models/completeDive';
import { gasName } from '@/models/dive';
import { toProfile } from '@/models/profile';
import { wallClock } from '@/models/wallClock';

import { AIR, EAN50, samples, TRIMIX } from '../support/samples';

const FILLER = {
  tempC: 20,
  gasIndex: 0,
  ndlSec: 600,
  cnsPct: 2,
  ppo2Bar: 0.4,
  ttsSec: 60,
  ceilingM: 3,
  tankPressures: [{ tankIndex: 0, bar: 200 }],
};

function shown(recorded, first = FILLER) {
  const whole = {
    startTime: wallClock(1e9),
    mode: 'oc',
    rawDurationSec: 20,
    decoModel: 'Bühlmann',
    gfLow: 30,
    gfHigh: 70,
    gases: [AIR],
    samples: samples(first, {}),
    ...recorded,
  };
  const { dive, profile } = meaningful({
    dive: completeDive(whole),
    profile: toProfile(whole.samples),
  });
  const overlays = tracesOf(profile, dive.mode).map(({ overlay }) => overlay);
  return { ...dive, gases: dive.gases.map(gasName), overlays, switches: profile.gasSwitches };
}

describe("a dive's screen", () => {
  const NO_GAS_OR_DECO = { decoModel: null, gfLow: null, gfHigh: null, gases: [], switches: {} };

  it('shows all that an open-circuit dive recorded', () => {
    expect(shown({})).toMatchObject({ decoModel: 'Bühlmann', gfLow: 30, gases: ['Air'] });
    expect(shown({}).overlays).toHaveLength(7);
  });

  it('shows no gas or deco for a gauge dive, but its tank', () => {
    const gauge = shown({ mode: 'gauge' });
    expect(gauge).toEqual({ ...gauge, ...NO_GAS_OR_DECO, overlays: ['temperature', 'tank'] });
  });

  it("keeps the ppO2 that a gauge measured with a rebreather's cells", () => {
    expect(shown({ mode: 'gauge' }, { ...FILLER, cellsBar: [0.4] }).overlays).toContain('ppo2');
  });

  it('shows no gas, tank or CNS for a freedive', () => {
    const free = shown({ mode: 'freedive' });
    expect(free).toEqual({ ...free, ...NO_GAS_OR_DECO, tanks: [], overlays: ['temperature'] });
  });

  it.each([
    ['air in an unused slot', { gases: [TRIMIX, AIR, EAN50, AIR] }, ['TMx 21/35', 'EAN50']],
    ['a repeat of another slot', { gases: [AIR, AIR, EAN50, EAN50] }, ['Air', 'EAN50']],
    [
      'repeats, where no sample names a gas',
      { gases: [AIR, AIR], samples: [], maxDepthM: 9 },
      ['Air'],
    ],
    [
      'no air that is in a tank',
      { gases: [EAN50, AIR], tanks: [{ index: 1, gasIndex: 1 }] },
      ['EAN50', 'Air'],
    ],
  ])('leaves out %s', (title, recorded, gases) => {
    expect(shown(recorded).gases).toEqual(gases);
  });
});

import { describe, expect, it } from '@jest/globals';

import { completeDive } from '@/models/completeDive';
import { diveStart } from '@/models/diveStart';
import { GasTracker } from '@/models/gasTracker';
import { possibleDive } from '@/models/possibleDive';
import { UNKNOWN_GAS } from '@/models/sample';

import { AIR, EAN50, samples } from '../support/samples';

const ERASED = { o2Pct: 255, hePct: 255 };

function read(draft) {
  const dive = possibleDive({
    startTime: '2025-03-14T09:30:00',
    mode: 'oc',
    rawDurationSec: 40,
    samples: samples({}, { depthM: 20 }, {}),
    ...draft,
  });
  return { ...completeDive(dive), samples: dive.samples };
}

describe('one impossible field', () => {
  it.each([
    ['number', 2 ** 32 - 1],
    ['surfaceTempC', 3623],
    ['minTempC', -273],
    ['maxTempC', 255],
    ['surfacePressureBar', 65.535],
    ['surfacePressureBar', 0],
    ['densityKgM3', 65_535],
    ['gfLow', 255],
    ['gfHigh', NaN],
  ])('leaves out a %s of %d', (field, value) => {
    expect(read({ [field]: value })[field]).toBeNull();
  });

  it('takes an impossible depth or duration from the samples', () => {
    const garbled = { maxDepthM: 17_966, avgDepthM: 6553.5, rawDurationSec: 2 ** 32 - 1 };
    expect(read(garbled)).toMatchObject({ maxDepthM: 20, avgDepthM: 15, rawDurationSec: 20 });
  });

  it.each([
    [/duration/, { rawDurationSec: NaN, samples: [] }],
    [/greatest depth/, { maxDepthM: -1, samples: [] }],
    [/greatest depth/, { samples: samples({ depthM: 655.35 }) }],
  ])('refuses only a record with no usable %s', (message, draft) => {
    expect(() => read(draft)).toThrow(message);
  });

  it('keeps a record dive, a dive under ice and a sensor that reads under zero', () => {
    const extremes = { maxDepthM: 350.75, surfaceTempC: -35, rawDurationSec: 145 * 3600 };
    const profile = samples({ depthM: -0.2, tempC: -2.2 }, { depthM: 350.75, cnsPct: 900 });
    const dive = read({ ...extremes, samples: structuredClone(profile) });
    expect(dive).toMatchObject({ ...extremes, samples: profile });
  });

  it.each([
    ['tempC', 3623],
    ['ndlSec', -60],
    ['ceilingM', 655],
    ['stopDepthM', -3],
    ['stopTimeSec', 65_535 * 60],
    ['ttsSec', 65_535 * 60],
    ['ppo2Bar', 65.535],
    ['setpointBar', 25.5],
    ['cnsPct', 65_535],
  ])('keeps a sample without its %s of %d', (field, value) => {
    expect(read({ samples: samples({ [field]: value }) }).samples).toEqual(samples({}));
  });

  it('leaves out impossible cells, readings and tank figures', () => {
    const tankPressures = [655, 200].map((bar, tankIndex) => ({ tankIndex, bar }));
    const dive = read({
      samples: samples({ cellsBar: [1.2, 65, null], tankPressures }),
      tanks: [{ index: 1, gasIndex: 7, volumeL: 6553, workingBar: 0, startBar: 655, endBar: -1 }],
    });
    expect(dive.samples[0].cellsBar).toEqual([1.2, null, null]);
    expect(dive.tanks).toMatchObject([
      { index: 1, gasIndex: null, volumeL: null, workingBar: null, startBar: 200, endBar: 200 },
    ]);
  });

  it.each([
    ['too deep', { depthM: 17_966 }],
    ['too high', { depthM: -327 }],
    ['back in time', { tSec: 5 }],
    ['far ahead in time', { tSec: 40_000 }],
  ])('drops a sample that is %s, but not what happened in it', (_name, garbled) => {
    const happened = { gasIndex: 1, modeChange: 'ccr', events: ['bookmark'] };
    const dive = read({
      gases: [AIR, EAN50],
      samples: samples({}, { gasIndex: 0 }, { ...garbled, ...happened }, {}, {}),
    });
    expect(dive.samples.map(({ tSec }) => tSec)).toEqual([0, 10, 30, 40]);
    expect(dive.samples[2]).toMatchObject(happened);
  });

  it('lets a switch of its own outrank one that a dropped sample hands on', () => {
    const profile = samples({ depthM: NaN, gasIndex: 0 }, { gasIndex: 1 });
    expect(read({ gases: [AIR, EAN50], samples: profile }).samples).toMatchObject([
      { gasIndex: 1 },
    ]);
  });

  it('keeps the sample before a run that goes back in time', () => {
    const profile = samples(...[10, 20, 0, 0, 30].map((tSec) => ({ tSec })));
    expect(read({ samples: profile }).samples.map(({ tSec }) => tSec)).toEqual([10, 20, 30]);
  });

  it('drops a last sample that comes years late', () => {
    expect(read({ samples: samples({}, { tSec: 2 ** 32 }) }).samples).toHaveLength(1);
  });

  it.each([ERASED, { o2Pct: 60, hePct: 50 }, { o2Pct: 0, hePct: 0 }])(
    'leaves out the unused gas %j, and renumbers the rest',
    (gas) => {
      const dive = read({
        gases: [gas, AIR, EAN50],
        tanks: [{ index: 0, gasIndex: 2 }],
        samples: samples({ gasIndex: 1 }, { gasIndex: 2 }),
      });
      expect(dive).toMatchObject({
        gases: [AIR, EAN50],
        hasUnknownGas: false,
        tanks: [{ gasIndex: 1 }],
        samples: [{ gasIndex: 0 }, { gasIndex: 1 }],
      });
    },
  );

  it('never passes off a breathed impossible gas as the gas before it', () => {
    const dive = read({
      gases: [AIR, ERASED],
      samples: samples({ gasIndex: 0 }, { gasIndex: 1 }, { gasIndex: 9 }, { gasIndex: 0 }),
    });
    expect(dive.samples.map(({ gasIndex }) => gasIndex)).toEqual([0, UNKNOWN_GAS, null, 0]);
    expect(dive).toMatchObject({ gases: [AIR], hasUnknownGas: true });
  });
});

describe("a dive's start", () => {
  const DATE = { year: 2025, month: 2, day: 14, hour: 9, minute: 30 };

  it.each([
    ['2025-02-14T09:30:00', DATE, {}],
    ['2025-02-14T09:30:00+02:00', DATE, { offsetMin: 120 }],
    ['2025-02-14T11:30:00+02:00', DATE, { offsetMin: 120, isUtc: true }],
    ['2025-02-14T09:30:00', DATE, { offsetMin: 9000, isUtc: true }],
    ['2025-02-14T08:45:00', DATE, { shiftSec: -2700 }],
    ['1970-01-02T00:00:01', 86_401, {}],
  ])('is %s', (startTime, stamp, clock) => {
    expect(diveStart(stamp, clock)).toEqual({ startTime, isStartTimeGuessed: false });
  });

  it.each([
    ['2025-02-01T09:30:00', { ...DATE, day: 0 }],
    ['2025-02-28T09:30:00', { ...DATE, day: 30 }],
    ['2025-01-14T09:30:00', { ...DATE, month: 0 }],
    ['2025-12-14T23:59:59', { ...DATE, month: 255, hour: 255, minute: 255, second: 255 }],
    ['1970-02-14T09:30:00', { ...DATE, year: 0 }],
    ['9999-02-14T09:30:00', { ...DATE, year: 65_535 }],
    ['1970-01-01T00:00:00', -5],
  ])('is guessed as %s where the stamp is impossible', (startTime, stamp) => {
    expect(diveStart(stamp)).toEqual({ startTime, isStartTimeGuessed: true });
  });
});

describe('the gas tracker', () => {
  it('marks only changes, and passes over a gas that the list lacks', () => {
    const gas = new GasTracker([AIR, EAN50]);
    const marked = samples({}, {}, {}, {}, {}, {});
    [0, 0, 2, -1, 1, 0].forEach((index, at) => gas.switchTo(marked[at], index));
    expect(marked.map(({ gasIndex }) => gasIndex)).toEqual([0, null, null, null, 1, 0]);
  });

  it('stays on the slot in use when its mix is named again', () => {
    const gas = new GasTracker([AIR, AIR]);
    const [first, second] = samples({}, {});
    gas.switchTo(first, 1);
    expect([gas.switchToMix(second, AIR), second.gasIndex]).toEqual([1, null]);
  });

  it('tells a diluent from the same mix off the loop, and adds mixes as they come', () => {
    const diluent = { ...AIR, isDiluent: true };
    const gas = new GasTracker([AIR], 'ccr');
    const marked = samples({}, {}, {}, {});
    [diluent, diluent, AIR, diluent].forEach((mix, at) => {
      gas.switchToMix(marked[at], mix);
      gas.switchMode(marked[at], mix === AIR ? 'oc' : 'ccr');
    });
    expect(gas.gases).toEqual([AIR, diluent]);
    expect(marked.map(({ gasIndex }) => gasIndex)).toEqual([1, null, 0, 1]);
    expect(marked.map(({ modeChange }) => modeChange)).toEqual([null, null, 'oc', 'ccr']);
  });
});

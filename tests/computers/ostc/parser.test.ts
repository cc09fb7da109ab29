import { describe, expect, it } from '@jest/globals';

import { joinBytes, littleEndian } from '@/wire/bytes';

import { decodeDive, describeParser, fixture } from '../../support/parserSuite';
import { ostc } from './ostcRig';

describeParser('ostc', { beyondFixtures: ['tanks.gasIndex'] });

const read = (name) => decodeDive('ostc', fixture('ostc', name));
const EVENTS = 0x80;
const CCR = { 82: [1] };
const TEMPERATURE = [0, 2, 1];
const TANK = [6, 2, 1];
const CELLS = [3, 3, 1];

/** Each sample is given from its count byte on, at 10 m. Slot 1 is air, slot 3 a disabled EAN50. */
function build(samples, { series = [], header = {}, modelNumber = 0 }: any = {}) {
  const profile = joinBytes([
    [0, 0, 0, 10, series.length],
    ...series,
    ...samples.map((sample) => [0xe8, 0x03, ...sample]),
    [0xfd, 0xfd],
  ]);
  const bytes = joinBytes([ostc(1, { modelNumber }).dives[0].subarray(0, 256), profile]);
  bytes.set(littleEndian(profile.length + 3, 3), 9);
  bytes.set([50, 0, 21, 0], 36);
  for (const [at, values] of Object.entries<number[]>(header)) bytes.set(values, Number(at));
  return decodeDive('ostc', { bytes, modelNumber });
}

const column = (dive, field) => dive.samples.map((sample) => sample[field]);

describe('ostc: the header', () => {
  it('gives the dive number, the water and the deco model', () => {
    expect(build([], { header: { 80: [0x2c, 1] } })).toMatchObject({
      number: 300,
      salinity: 'salt',
      densityKgM3: 1030,
      decoModel: 'Bühlmann ZH-L16',
      gfLow: 30,
      gfHigh: 85,
    });
    expect(read('ice').salinity).toBe('fresh');
    expect(build([], { header: { 79: [0] } })).toMatchObject({ gfLow: 100, gfHigh: 100 });
    expect(build([], { header: { 77: [3, 0, 2] } })).toMatchObject({
      decoModel: 'VPM +3',
      gfLow: null,
    });
  });

  it('keeps a dive of an unknown mode, deco model and salinity', () => {
    expect(build([[0]], { header: { 70: [5], 79: [9], 82: [9] } })).toMatchObject({
      mode: 'unknown',
      decoModel: null,
      salinity: null,
      densityKgM3: null,
    });
  });

  it('refuses an unknown format', () => {
    expect(() => build([], { header: { 8: [0x25] } })).toThrow(/format 25/);
  });

  it('takes the surface time-out off no dive time twice', () => {
    const [bytes] = ostc().logDives(1, { durationSec: 1501 }).dives;
    const dive = decodeDive('ostc', { bytes, modelNumber: 0 });
    expect([dive.durationSec, dive.samples.at(-1).tSec]).toEqual([1501, 1560]);
  });
});

describe('ostc: events', () => {
  it('names each alarm', () => {
    const dive = build([1, 2, 3, 4, 5, 6, 7, 8].map((alarm) => [EVENTS + 1, alarm]));
    expect(column(dive, 'events').flat().join(' ')).toBe(
      'ascent ceiling deep-stop-missed po2 po2 bookmark battery-low',
    );
  });

  it.each([0, 6, 255])('ignores a switch to slot %i and keeps the dive', (slot) => {
    const dive = build([[0], [EVENTS + 2, 0x20, slot]], { modelNumber: 67 });
    expect(column(dive, 'gasIndex')).toEqual([0, null]);
  });

  it('numbers the diluents of an OSTC 4 from 6 too, and lists a disabled slot once used', () => {
    const dive = build([[0], [EVENTS + 2, 0x20, 8]], { modelNumber: 67, header: CCR });
    expect(column(dive, 'gasIndex')).toEqual([0, 1]);
    expect(dive.gases[1]).toMatchObject({ o2Pct: 50, isDiluent: true });
  });

  it('marks bailouts and the return to the loop, but no change of bailout mix', () => {
    const changes = read('ccr-bailout').samples.filter((sample) => sample.modeChange);
    expect(changes.map(({ tSec, modeChange }) => `${tSec} ${modeChange}`)).toEqual([
      '440 oc',
      '650 ccr',
      '760 oc',
    ]);
  });

  it('lets the last of several switches in one sample win', () => {
    const dive = build([[EVENTS + 7, 0xb0, 0x01, 32, 0, 3, 32, 0]], { header: CCR });
    expect(dive.gases.map(({ o2Pct, isDiluent }) => [o2Pct, isDiluent])).toEqual([
      [21, true],
      [50, true],
      [32, true],
      [32, false],
    ]);
    expect(dive.samples[0]).toMatchObject({ gasIndex: 3, modeChange: 'oc' });
  });

  it('takes neither "on sensors" nor "none" for a setpoint, and gives a pSCR dive none', () => {
    const samples = [[0], ...[255, 0, 130].map((value) => [EVENTS + 2, 0x40, value])];
    const dive = build(samples, { modelNumber: 67, header: { ...CCR, 60: [70] } });
    expect(column(dive, 'setpointBar')).toEqual([0.7, null, null, 1.3]);
    expect(build([[0]], { header: { 60: [70], 82: [4] } }).samples[0].setpointBar).toBeNull();
  });

  it.each([[[0x80, 0x10]], [[0x80, 0x80, 0x01]]])(
    'finds the series behind the data of the unknown event %j',
    (flags) => {
      const body = [...flags, 9, 9, 9, 0xfb, 0xff];
      const dive = build([[EVENTS + body.length, ...body]], { series: [TEMPERATURE] });
      expect(column(dive, 'tempC')).toEqual([-0.5]);
    },
  );
});

describe('ostc: series', () => {
  it('votes on the cells that read, and takes three zeros for no reading', () => {
    const samples = [
      [3, 120, 131, 125],
      [3, 120, 0, 130],
      [3, 0, 0, 0],
    ];
    const dive = build(samples, { series: [CELLS] });
    expect(column(dive, 'ppo2Bar')).toEqual([1.25, 1.25, null]);
    expect(column(dive, 'cellsBar').slice(1)).toEqual([[1.2, null, 1.3], []]);
  });

  it('gives the first stop as the ceiling, and no deco data before OSTC 4 firmware 1.0.8', () => {
    const withPatch = (patch) =>
      build([[2, 6, 3]], { series: [[1, 2, 1]], modelNumber: 67, header: { 48: [2 * patch, 8] } });
    expect(withPatch(8).samples).toMatchObject([{ ceilingM: 6, stopTimeSec: 180, ndlSec: null }]);
    expect(withPatch(7).samples).toMatchObject([{ ceilingM: null, stopKind: null, ndlSec: null }]);
  });

  it("gives a reading to the last slot's tank, also on bailout, and takes 0 for none", () => {
    const samples = [
      [2, 200, 0],
      [EVENTS + 4, 0x20, 3, 180, 0],
      [EVENTS + 6, 0x80, 0x01, 32, 0, 170, 0],
      [2, 0, 0],
    ];
    expect(build(samples, { series: [TANK], header: CCR }).tanks).toMatchObject([
      { index: 0, gasIndex: 0, role: 'diluent', startBar: 200, endBar: 200 },
      { index: 2, gasIndex: 1, role: 'diluent', startBar: 180, endBar: 170 },
    ]);
  });

  it.each([
    [39, 200],
    [40, 20],
    [50, 20],
    [51, 200],
  ])('takes a tank reading of 200 on firmware 10.%i for %i bar', (minor, startBar) => {
    const dive = build([[2, 200, 0]], { series: [TANK], header: { 48: [10, minor] } });
    expect(dive.tanks).toMatchObject([{ startBar }]);
  });

  it('steps over a series whose values have an unknown size', () => {
    const dive = build([[5, 1, 2, 3, 200, 0]], { series: [[0, 3, 1], TANK] });
    expect(dive.samples).toMatchObject([{ tempC: null, tankPressures: [{ bar: 200 }] }]);
  });

  it.each([
    ['a value that overruns its sample', [[1, 0], [0]], [TEMPERATURE]],
    ['missing cells on sound firmware', [[0], [0]], [CELLS]],
    ['event data that overruns its sample', [[EVENTS + 1, 0x10], [0]], []],
    ['a last sample that is too long', [[EVENTS + 2, 0x20, 3], [1]], []],
  ])("keeps only the header's facts after %s", (_what, samples, series) => {
    expect(build(samples, { series })).toMatchObject({
      rawDurationSec: 60,
      maxDepthM: 18.2,
      gases: [{ o2Pct: 21 }],
      samples: [],
    });
  });

  it('refuses a profile that has lost a whole sample', () => {
    const [whole] = ostc(1).dives;
    const bytes = joinBytes([whole.subarray(0, 282), whole.subarray(285)]);
    expect(() => decodeDive('ostc', { bytes, modelNumber: 0 })).toThrow(/lacks 3 bytes/);
  });
});

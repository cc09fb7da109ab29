import { describe, expect, it } from '@jest/globals';

import { word } from '@/standin/fields';
import { SimulatedPelagic } from '@/standin/pelagic/computer';
import { joinBytes } from '@/wire/bytes';

import { decodeDive, describeParser, fixture } from '../../support/parserSuite';

describeParser('pelagic', { beyondFixtures: ['samples.gasIndex', 'tanks.gasIndex'] });

const read = (name) => decodeDive('pelagic', fixture('pelagic', name));

/** A scripted dive to 18.2 m, with these bytes changed. */
function decode(product, changes = {}, rebuild = (bytes) => bytes) {
  const { dives, modelNumber } = new SimulatedPelagic({ product }).logDives(1);
  Object.entries(changes).forEach(([at, bytes]: any) => dives[0].set(bytes, +at));
  return decodeDive('pelagic', { bytes: rebuild(dives[0]), modelNumber });
}

const withDepths = (tenthsOfFeet) => (bytes) =>
  joinBytes([
    bytes.subarray(0, 144),
    ...tenthsOfFeet.map((depth) => [...word(depth), 0, 0]),
    bytes.subarray(-48),
  ]);

describe('pelagic: fields', () => {
  it('takes an oxygen of 20 for air on the i330R alone', () => {
    expect(decode('i330R', { 80: [20] }).gases[0].o2Pct).toBe(21);
    expect(decode('DSX', { 665: [20] }).gases[0].o2Pct).toBe(20);
  });

  it('starts a nitrox dive on its gas, and makes no tanks of the gas slots', () => {
    const dive = decode('i330R', { 80: [32, 50, 80] });
    expect(dive.gases.map(({ o2Pct, firstUsedSec }) => [o2Pct, firstUsedSec])).toEqual([
      [32, 15],
      [50, null],
      [80, null],
    ]);
    expect(dive.tanks).toEqual([]);
  });

  it('reads DSX mode 2 as sidemount, not as a freedive', () => {
    expect(read('dsx-sidemount')).toMatchObject({
      mode: 'oc',
      salinity: null,
      tanks: [
        { index: 0, gasIndex: 0 },
        { index: 1, gasIndex: 1 },
      ],
    });
  });

  it('marks the gases of a closed-circuit dive as diluents', () => {
    expect(read('dsx-ccr').gases.map(({ isDiluent }) => isDiluent)).toEqual(Array(6).fill(true));
  });

  it.each([3, 4])('gives DSX gauge mode %i a tank but no gas', (mode) => {
    const dive = decode('DSX', { 45: [mode] });
    expect(dive).toMatchObject({ mode: 'gauge', gases: [], tanks: [{ gasIndex: null }] });
  });

  it('keeps the gas through a DSX number that names none', () => {
    const { samples } = decode('DSX', { 800: [0x00], 832: [0x70], 864: [0x20] });
    expect(samples.slice(0, 5).map(({ gasIndex }) => gasIndex)).toEqual([0, null, null, 1, 0]);
    expect(samples[1].tankPressures).toEqual([]);
  });

  it('reads the samples of an unknown mode as usual', () => {
    const usual = decode('i330R');
    expect(decode('i330R', { 2: [9] })).toEqual({ ...usual, mode: 'unknown' });
    expect(usual.salinity).toBe('salt');
  });

  it('leaves the ten minutes that a DSX runs on out of the dive time', () => {
    expect(decode('DSX')).toMatchObject({ rawDurationSec: 48 * 60, durationSec: 48 * 60 });
    expect(decode('DSX').samples.at(-1).tSec).toBe(58 * 60);
  });

  it.each([0x00, 0xff])('goes by the samples where the foot of a DSX holds only %i', (filler) => {
    const dive = decode('DSX', {}, (bytes) => bytes.fill(filler, -64));
    expect(dive).toMatchObject({ rawDurationSec: 58 * 60, durationSec: 48 * 60 });
    expect([dive.maxDepthM, dive.minTempC]).toEqual([
      expect.closeTo(18.2, 1),
      expect.closeTo(23.4, 0),
    ]);
  });

  it('names the model and its factors on a DSX, but not in its gauge modes', () => {
    expect(decode('DSX')).toMatchObject({ decoModel: 'Bühlmann', gfLow: 40, gfHigh: 85 });
    expect(decode('DSX', { 45: [4] })).toMatchObject({ decoModel: null, gfLow: null });
    expect(decode('i330R').decoModel).toBeNull();
  });

  it('reads a freedive as depths alone, one a second', () => {
    const dive = decode('i330R', { 2: [2] }, withDepths([0xaa, 590, 0]));
    expect(dive).toMatchObject({ mode: 'freedive', gases: [], durationSec: 3 });
    expect(dive.samples[1]).toMatchObject({
      tSec: 2,
      depthM: expect.closeTo(17.98),
      ndlSec: null,
      ppo2Bar: null,
    });
  });

  it('falls back on the usual samples for a freedive, if only they reach its depth', () => {
    expect(decode('i330R', { 2: [2] })).toMatchObject({ mode: 'freedive', durationSec: 2880 });
  });

  it('keeps a DSX dive with an interval of 0, but has no duration for such an i330R dive', () => {
    expect(decode('DSX', { 548: [0] })).toMatchObject({ durationSec: 2880, samples: [] });
    expect(() => decode('i330R', { 100: [0] })).toThrow(/duration/);
  });
});

import { describe, expect, it } from '@jest/globals';

import { SimulatedMcLean } from '@/standin/mclean/computer';

import { decodeDive, describeParser, fixture } from '../../support/parserSuite';

describeParser('mclean');

const sampleAt = (index) => 94 + 4 * index;

/** The fixture with bytes replaced, by offset. */
function read(name, edits = {}) {
  const record = fixture('mclean', name);
  Object.entries<number[]>(edits).forEach(([at, bytes]) => record.bytes.set(bytes, Number(at)));
  return decodeDive('mclean', record);
}

const deepestSample = ({ samples }) => Math.max(...samples.map(({ depthM }) => depthM));

describe('mclean: fields', () => {
  it('names the water', () => {
    const names = ['mountain-lake', 'nitrox-1020', 'air'];
    expect(names.map((name) => read(name).salinity)).toEqual(['fresh', 'salt', 'salt']);
  });

  it('marks the bailout and the return, and only a gas on the loop as a diluent', () => {
    const { samples, gases } = read('bailout');
    expect(samples.filter(({ modeChange }) => modeChange)).toMatchObject([
      { modeChange: 'oc', gasIndex: 1, setpointBar: null },
      { modeChange: 'ccr', gasIndex: 0, setpointBar: 1.2 },
    ]);
    expect(gases.map(({ isDiluent }) => isDiluent)).toEqual([true, false, false]);
  });

  it('gives no setpoint for the slot that does not exist', () => {
    expect(read('bailout', { [sampleAt(0) + 3]: [0xe0] }).samples[0].setpointBar).toBeNull();
  });

  it('reads temperatures below freezing', () => {
    const dive = read('air', { 0x3d: [0xfe], [sampleAt(1) + 2]: [0xfe] });
    expect([dive.minTempC, dive.samples[1].tempC]).toEqual([-2, -2]);
  });

  it("takes the surface time-out off the dive's time", () => {
    const [bytes] = new SimulatedMcLean().logDives(1, { durationSec: 1500 }).dives;
    const dive = decodeDive('mclean', { bytes, modelNumber: 0 });
    expect(dive).toMatchObject({ rawDurationSec: 1560, durationSec: 1500 });
  });
});

describe('mclean: impossible fields', () => {
  it.each([
    ['an unknown water', { 0x23: [3] }, { salinity: null, densityKgM3: null }],
    ['no surface pressure', { 0x1e: [0, 0] }, { surfacePressureBar: null }],
  ])("takes the samples' depth with %s", (_what, edits, fields) => {
    const dive = read('air', edits);
    expect(dive).toMatchObject({ ...fields, maxDepthM: deepestSample(dive) });
  });

  it("takes the samples' length where the log ends before it starts", () => {
    expect(read('air', { 0x39: [0, 0, 0, 0] }).rawDurationSec).toBe(610);
  });

  it('keeps a dive of an unknown mode on an impossible mix', () => {
    expect(read('air', { 0x01: new Array(16).fill(0xff), 0x2c: [9] })).toMatchObject({
      mode: 'unknown',
      gases: [],
      hasUnknownGas: true,
      gfLow: null,
    });
  });

  it.each([
    [{ 0: [1] }, /format 1/],
    [{ 0x5c: [62] }, /338 of 342 bytes/],
    [{ 0x5c: [60] }, /338 of 334 bytes/],
  ])('refuses %j', (edits, cause) => {
    expect(() => read('air', edits)).toThrow(cause);
  });
});

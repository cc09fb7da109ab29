import { describe, expect, it } from '@jest/globals';

import { SimulatedDeepSix } from '@/standin/deepsix/computer';
import { scriptDive } from '@/standin/diveScript';
import { word } from '@/standin/fields';
import { asciiBytes, joinBytes, littleEndian } from '@/wire/bytes';

import { decodeDive, describeParser, fixture } from '../../support/parserSuite';

// The fixtures leave out the CNS alarm.
describeParser('deepsix', { beyondFixtures: ['samples.events'] });

const OLD = 'C01-5C';
const NEW = 'D01-6B';
const HEADER_SIZES = { [OLD]: 156, [NEW]: 140 };

/** A two-minute dive to 30 m, with bytes written over it and perhaps another profile. */
function read(firmware, edits = {}, profile = undefined) {
  const whole = new SimulatedDeepSix({ firmware }).encode(scriptDive(2, { durationSec: 120 }));
  const bytes = profile ? joinBytes([whole.subarray(0, HEADER_SIZES[firmware]), profile]) : whole;
  for (const [at, value] of Object.entries<number[]>(edits)) bytes.set(value, Number(at));
  return decodeDive('deepsix', { bytes, modelNumber: 0 });
}
const column = (dive, name) => dive.samples.map((sample) => sample[name]);

describe('deepsix: header', () => {
  it('reads the number and names no gas or water in the old format', () => {
    expect(read(OLD)).toMatchObject({ number: 2, gases: [], salinity: null, densityKgM3: null });
    expect(read(NEW)).toMatchObject({ number: null, salinity: 'salt', decoModel: 'Bühlmann' });
    expect(read(NEW, { 7: [0] })).toMatchObject({ salinity: 'fresh', densityKgM3: 1000 });
  });

  it.each([
    [OLD, 0, ''],
    [OLD, 0xff, ''],
    [OLD, 1, '-11:00'],
    [NEW, 23, '+05:45'],
    [NEW, 0xf2, '-03:30'],
    [NEW, 0x7f, ''],
  ])('attaches the zone of %s with byte %i, and never adds it', (firmware, zone, suffix) => {
    expect(read(firmware, { 18: [zone] }).startTime).toBe(`2025-03-14T13:37:00${suffix}`);
  });

  it.each([
    ['surface pressure', OLD, { 56: word(0) }, { surfacePressureBar: null }],
    ['surface pressure', NEW, { 45: word(0xffff) }, { surfacePressureBar: null }],
    ['water', NEW, { 7: [0xff] }, { salinity: null, densityKgM3: null }],
    ['mode', NEW, { 4: [9] }, { mode: 'unknown' }],
    ['month', OLD, { 13: [0] }, { isStartTimeGuessed: true }],
    ['greatest pressure', NEW, { 29: word(0xffff) }, { durationSec: 120 }],
    ['interval', OLD, { 24: [0] }, { samples: [], durationSec: 120 }],
    ['interval', NEW, { 5: [0] }, { samples: [], durationSec: 120 }],
  ])('keeps a dive with an impossible %s (%s)', (_field, firmware, edits, expected) => {
    const dive = read(firmware, edits);
    expect(dive).toMatchObject(expected);
    expect(dive.maxDepthM).toBeCloseTo(30, 0);
  });

  it('reads water below zero', () => {
    expect(read(OLD, { 32: word(-15), 160: word(-12) })).toMatchObject({ minTempC: -1.5 });
    expect(read(OLD, { 160: word(-12) }).samples[0].tempC).toBe(-1.2);
    expect(read(NEW, { 43: word(-50) }).surfaceTempC).toBe(-5);
  });

  it('refuses a header that is cut short, or says so', () => {
    const bytes = fixture('deepsix', 'old-air').bytes.subarray(0, 155);
    expect(() => decodeDive('deepsix', { bytes, modelNumber: 0 })).toThrow(/cut short/);
    expect(() => read(NEW, { 2: [128] })).toThrow(/too short/);
  });
});

describe('deepsix: old profile', () => {
  const sample = (tenths) => [2, 0, ...word(2017), ...word(tenths)];

  it('keeps the samples before an item of unknown type', () => {
    const dive = read(OLD, {}, [...sample(200), 9, 0, 0, 0, 0, 0, ...sample(210)]);
    expect(column(dive, 'tempC')).toEqual([20]);
  });

  it('reads the temperatures of firmware 4C by its own rules', () => {
    const profile = [...sample(9), ...sample(10), ...sample(1301), 0, 0, ...sample(300)];
    const dive = read(OLD, { 48: asciiBytes('D01-4C') }, [...profile, 5, 0, 0, 0, 7, 0]);
    expect(column(dive, 'tempC')).toEqual([null, 1, null, 30]);
    expect(column(dive, 'cnsPct')).toEqual([null, null, null, null]);
  });
});

describe('deepsix: new profile', () => {
  const TABLES = [1, ...[0, 2, 1], 3, ...[7, 3], ...[8, 1], ...[10, 6]];
  const sample = (mask = 0, body = []) => [
    ...word(2023),
    ...(mask ? [2 + body.length, ...word(mask), ...body] : [0]),
    ...word(200),
  ];
  const withSamples = (...samples) => read(NEW, {}, [...TABLES, ...samples.flat()]);

  it('names each alarm', () => {
    const dive = withSamples(...[0, 1, 2, 3, 4, 5, 6].map((bit) => sample(1 << 8, [1 << bit])));
    expect(column(dive, 'events')).toEqual([
      ['ascent'],
      ['ceiling'],
      ['po2'],
      ['depth-alarm'],
      ['time-alarm'],
      ['oxygen-exposure-high'],
      [],
    ]);
  });

  it.each([
    [95, 105],
    [5, 60],
    [0xffffffff, 60],
  ])('goes on after three missed samples that end at %i s', (nowSec, nextSec) => {
    const missed = sample(1 << 10, [...word(3), ...littleEndian(nowSec, 4)]);
    expect(column(withSamples(sample(), missed, sample()), 'tSec')).toEqual([10, 20, nextSec]);
  });

  it('keeps the dive when a gas is impossible', () => {
    const dive = withSamples(sample(1 << 7, [1, 0xff, 0]), sample(1 << 7, [2, 50, 0]));
    expect(dive).toMatchObject({ hasUnknownGas: true, gases: [{ o2Pct: 50, firstUsedSec: 20 }] });
  });

  it.each([
    ['an event that overruns its block', [...sample(1 << 7, [1]), ...sample()]],
    ['a block too small for its mask', [...word(2023), 1, 0, ...word(0), ...sample()]],
    ['the end of the record', sample().slice(0, -1)],
  ])('keeps the samples before %s', (_what, rest) => {
    expect(withSamples(sample(), rest)).toMatchObject({ gases: [], samples: [{ tempC: 20 }] });
  });

  it('skips a known channel of another size, and reads the next', () => {
    const dive = read(NEW, {}, [2, 0, 3, 1, 2, 2, 1, 0, ...word(2023), 0, 1, 1, 1, ...word(250)]);
    expect(dive.samples).toMatchObject([{ tempC: null, cnsPct: 2.5 }]);
  });
});

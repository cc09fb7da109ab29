import { describe, expect, it } from '@jest/globals';

import { realNdl } from '@/models/ndl';
import { toProfile } from '@/models/profile';
import { filled, word } from '@/standin/fields';
import { joinBytes } from '@/wire/bytes';

import { decodeDive, describeParser, fixture } from '../../support/parserSuite';

describeParser('oceanic', { beyondFixtures: ['samples.gasIndex', 'tanks.gasIndex'] });

const GEO_AIR = 0x474b;
const I470TC = 0x4743;
const near = (value) => expect.closeTo(value, 3);
const sample = (depthFt, fields = {}) =>
  filled(16, { 3: [70, ...word(depthFt * 16)], 10: word(3000), ...fields });
const item = (...bytes) => filled(16, { 0: bytes });

/** 2025-08-22 09:49 at the 15 s rate, 40 ft deep, for the models with 56 bytes of head. */
function decode(items, head = {}, modelNumber = GEO_AIR) {
  const usual = { 0: [0xc9], 1: [0x09, 0, 0x68, 0, 0x20, 0, 0x60], 23: [1], 52: [0, 50, 80] };
  const start = filled(56, usual);
  Object.entries(head).forEach(([at, bytes]: any) => start.set(bytes, +at));
  const bytes = joinBytes([start, ...items, filled(16, { 4: word(640) })]);
  return decodeDive('oceanic', { bytes, modelNumber });
}

const times = (dive) => dive.samples.map(({ tSec }) => tSec);

describe('oceanic: fields', () => {
  it.each([
    [0x12, '00'],
    [0x11, '11'],
    [0x92, '12'],
    [0x81, '13'],
  ])('reads the hour byte %i as %s', (byte, hour) => {
    expect(decode([], { 1: [byte] }).startTime).toBe(`2025-08-22T${hour}:49:00`);
  });

  it('keeps the year of a clock that was never set', () => {
    expect(decode([], { 7: [0] }).startTime).toBe('2001-08-22T09:49:00');
  });

  it('lets no time pass over filler, and whole intervals over a surface spell', () => {
    const fillers = [item(), item().fill(0xff)];
    const dive = decode([sample(30), ...fillers, item(0xbb, 0x00, 0x44), sample(20)]);
    expect(times(dive)).toEqual([15, 30, 45, 60]);
    expect(dive.samples[1]).toMatchObject({ depthM: 0, tempC: null, tankPressures: [] });
  });

  it('follows tank changes with the gas, and keeps the gas while the tank is 0', () => {
    const dive = decode([sample(30), item(0xaa, 0xf2), sample(20), item(0xaa, 0), sample(10)]);
    expect(dive.samples.map(({ gasIndex }) => gasIndex)).toEqual([0, 1, null]);
    expect(dive.samples[2].tankPressures).toEqual([]);
    expect(dive.tanks).toMatchObject([
      { index: 0, gasIndex: 0, startBar: near(206.843) },
      { index: 1, gasIndex: 1 },
    ]);
  });

  it('takes a pressure of 0 for no signal', () => {
    expect(decode([sample(30, { 10: [0, 0] })]).tanks).toEqual([]);
  });

  it('gives a stop as the ceiling, with no limit, and hides the longest limit', () => {
    const minutes = [599, 12, 0x2003].map((value) => sample(30, { 6: word(value) }));
    const { samples } = decode(minutes);
    expect(samples[2]).toMatchObject({ ceilingM: near(6.096), stopTimeSec: 180, ndlSec: null });
    expect(realNdl(toProfile(samples), 'oc')).toEqual([null, 720, null]);
  });

  it('reads frost, and bookmarks on a Geo Air', () => {
    const [first] = decode([sample(30, { 3: [28], 12: [0x80] })]).samples;
    expect(first).toMatchObject({ tempC: near(-2.222), events: ['bookmark'] });
  });

  it('drops i470TC samples whose time stands still or runs backwards', () => {
    const stamps = [0x00, 0x10, 0x10, 0x05, 0x25].map((sec) => sample(30, { 2: [sec] }));
    const later = [item(0xbb, 0, 0x20), sample(30, { 0: [0x02, 0xf1, 0x03] })];
    expect(times(decode([...stamps, ...later], {}, I470TC))).toEqual([10, 25, 40, 3743]);
  });

  it('reads the water and the lowest temperature of an i770R', () => {
    const record = fixture('oceanic', 'i770r-tank-zero');
    const read = (water, tempF) => {
      record.bytes[24] = (record.bytes[24] & 0x7f) | water;
      record.bytes[record.bytes.length - 10] = tempF;
      return decodeDive('oceanic', record);
    };
    expect(read(0x80, 50)).toMatchObject({ salinity: 'fresh', minTempC: 10 });
    expect(read(0, 0)).toMatchObject({ salinity: 'salt', minTempC: near(19.444) });
  });

  it('lets days at the surface pass without a sample for every moment', () => {
    const dive = decode([...Array(60).fill(item(0xbb, 0x99)), sample(30)]);
    expect(dive.samples).toHaveLength(20_001);
    expect(dive.samples.at(-1).tSec).toBe(60 * 99 * 60 + 15);
  });

  it('leaves out a surface spell whose length is garbled', () => {
    expect(times(decode([sample(30), item(0xbb, 0xfa), sample(20)]))).toEqual([15, 30]);
  });

  it('keeps the gases behind an erased slot', () => {
    const dive = decode([sample(30), item(0xaa, 3), sample(20)], { 53: [0xff] });
    expect(dive.gases.map(({ o2Pct, firstUsedSec }) => [o2Pct, firstUsedSec])).toEqual([
      [21, 15],
      [80, 30],
    ]);
  });

  it('knows the water on an i750TC, and not on a Geo Air', () => {
    expect(decodeDive('oceanic', fixture('oceanic', 'i750tc-fresh-one-gas')).salinity).toBe(
      'fresh',
    );
    expect(decode([]).salinity).toBeNull();
  });

  it('keeps a dive with an erased spare gas, or a surface spell cut short', () => {
    expect(decode([sample(30)], { 54: [0xff] }).gases.map(({ o2Pct }) => o2Pct)).toEqual([21, 50]);
    const record = fixture('oceanic', 'i200c-gas-switch');
    const bytes = joinBytes([
      record.bytes.slice(0, -16),
      filled(8, { 0: [0xbb, 1] }),
      record.bytes.slice(-16),
    ]);
    expect(decodeDive('oceanic', { ...record, bytes })).toEqual(decodeDive('oceanic', record));
  });

  it('reads a freedive only if its depths agree with the foot', () => {
    const seconds = [0xaa, 0, 630, 0xbb].map((depth) => [...word(depth), 0, 0]);
    const dive = decode([...seconds, [0xff, 0xff, 0xff, 0xff]], { 1: [0x49] });
    expect(dive).toMatchObject({ mode: 'freedive', gases: [], durationSec: 4 });
    expect(dive.samples[2]).toMatchObject({ tSec: 3, depthM: near(12.0015), tempC: null });
    expect(decode([sample(30)], { 1: [0x49] }).mode).toBe('oc');
  });

  it.each([
    ['an unknown model', () => decode([], {}, 0x4758), /layout of model 4758/],
    [
      'a lone head',
      () => decodeDive('oceanic', { bytes: new Uint8Array(71), modelNumber: GEO_AIR }),
      /cut short/,
    ],
  ])('refuses %s', (_what, attempt, message) => {
    expect(attempt).toThrow(message);
  });
});

import { describe, expect, it } from '@jest/globals';

import { realNdl } from '@/models/ndl';
import { toProfile } from '@/models/profile';
import { bigEndian, littleEndian } from '@/wire/bytes';
import { crc16Ccitt } from '@/wire/checksums';

import { decodeDive, describeParser, fixture } from '../../support/parserSuite';

describeParser('seac', { beyondFixtures: ['samples.ttsSec'] });

const sampleAt = (index) => 128 + 64 * index;

/** The fixture with these bytes at these offsets, and with its checksums made good again. */
function read(name, edits = {}) {
  const record = fixture('seac', name);
  for (const [offset, bytes] of Object.entries<number[]>(edits)) {
    const row = Number(offset) & ~63;
    record.bytes.set(bytes, Number(offset));
    record.bytes.set(bigEndian(crc16Ccitt(record.bytes.subarray(row, row + 62)), 2), row + 62);
  }
  return decodeDive('seac', record);
}

describe('seac: fields', () => {
  it('reads the dive number and the model', () => {
    const number = Buffer.from(fixture('seac', 'deco').bytes).readUInt32LE(0);
    expect(read('deco')).toMatchObject({ number, decoModel: 'Bühlmann', salinity: null });
  });

  it('gives a stop its ceiling and time to surface, and no limit', () => {
    const stop = { 0x8e: littleEndian(600, 2), 0x90: [90, 0], 0x92: littleEndian(700, 2) };
    expect(read('deco', stop).samples[0]).toMatchObject({
      stopDepthM: 6,
      ceilingM: 6,
      stopTimeSec: 90,
      ttsSec: 700,
      ndlSec: null,
    });
  });

  it('reads temperatures below zero', () => {
    const ice = littleEndian(-150, 2);
    const dive = read('deco', { 0x68: ice, 0x6a: ice, 0x8a: ice });
    expect([dive.maxTempC, dive.minTempC, dive.samples[0].tempC]).toEqual([-1.5, -1.5, -1.5]);
  });

  it.each([
    [15, '2025-07-24T08:52:43+00:00'],
    [0, '2025-07-23T20:52:43-12:00'],
    [42, '2025-07-24T08:52:43'],
  ])('starts in zone %i at %s', (zone, startTime) => {
    expect(read('deco', { 0x0a: [zone] }).startTime).toBe(startTime);
  });

  it('takes a third gas', () => {
    const { gases } = read('deco', { [sampleAt(5) + 12]: [50], [sampleAt(6) + 12]: [80] });
    expect(gases.map(({ o2Pct }) => o2Pct)).toEqual([21, 50, 80]);
  });

  it('has a tank only where there are readings', () => {
    const { tanks, samples } = read('tank-dropouts');
    const bars = samples.flatMap(({ tankPressures }) => tankPressures.map(({ bar }) => bar));
    expect(tanks).toMatchObject([{ index: 0, startBar: bars[0], endBar: 145 }]);
    expect(read('deco').tanks).toEqual([]);
  });

  it('shows no limit for the opening zero', () => {
    expect(realNdl(toProfile(read('deco').samples), 'oc').slice(0, 2)).toEqual([null, 6000]);
  });
});

describe('seac: damage', () => {
  const timesOf = ({ samples }) => samples.slice(0, 4).map(({ tSec }) => tSec);

  it('drops a row that a low battery left unwritten', () => {
    const record = fixture('seac', 'deco');
    record.bytes.fill(0xff, sampleAt(2) + 8, sampleAt(2) + 16);
    expect(timesOf(decodeDive('seac', record))).toEqual([0, 5, 15, 20]);
  });

  it.each([
    ['another type', { [sampleAt(2) + 0x3d]: [0xcf] }],
    ['another number', { [sampleAt(2) + 3]: [0x7f] }],
    ['an earlier time', { [sampleAt(2) + 4]: [1] }],
  ])('drops a row with %s', (_what, edits) => {
    expect(timesOf(read('deco', edits))).toEqual([0, 5, 15, 20]);
  });

  it.each([
    [{ 0x7d: [0xaa] }, /header is damaged/],
    [{ 0x44: [0xff, 0xff, 0xff, 0xff] }, /cut short/],
  ])('refuses a header with %j', (edits, cause) => {
    expect(() => read('deco', edits)).toThrow(cause);
  });
});

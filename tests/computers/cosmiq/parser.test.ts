import { describe, expect, it } from '@jest/globals';

import { scriptDive } from '@/standin/diveScript';
import { SimulatedCosmiq } from '@/standin/cosmiq/computer';

import { decodeDive, describeParser } from '../../support/parserSuite';

describeParser('cosmiq');

const FIRST_SAMPLE = 36;

/** A scripted 41-minute dive to 30 m on 2025-03-14 at 13:37, after `edit` has had its bytes. */
function scripted(edit = (bytes) => bytes) {
  const bytes = new SimulatedCosmiq().encode(scriptDive(2));
  return decodeDive('cosmiq', { bytes: edit(bytes) ?? bytes, modelNumber: 0 });
}

const withBytes = (at, ...values) => scripted((bytes) => void bytes.set(values, at));

describe('cosmiq: fields', () => {
  it('leaves the surface time-out out of the dive time, and takes the slot for no number', () => {
    expect(scripted()).toMatchObject({
      startTime: '2025-03-14T13:37:00',
      rawDurationSec: 42 * 60,
      durationSec: 41 * 60,
      number: null,
      salinity: null,
      gases: [{ o2Pct: 32 }],
    });
  });

  it('does not cut the dive time down to whole minutes', () => {
    expect(withBytes(0x0c, 40).durationSec).toBe(41 * 60);
  });

  it('reads water below zero', () => {
    expect(withBytes(FIRST_SAMPLE, 0xf1, 0xff).samples[0].tempC).toBe(-1.5);
    expect(withBytes(0x18, 0xf1, 0xff).minTempC).toBe(-1.5);
  });

  it('gives an erased sample no time', () => {
    const { samples } = withBytes(FIRST_SAMPLE, 0xff, 0xff, 0xff, 0xff);
    expect(samples[0]).toMatchObject({ tSec: 20, depthM: scripted().samples[1].depthM });
  });

  it('ignores bytes after the last whole sample', () => {
    expect(scripted((bytes) => bytes.subarray(0, FIRST_SAMPLE + 11)).samples).toHaveLength(2);
  });
});

describe('cosmiq: one impossible field', () => {
  it.each([
    ['mode', [0x02, 9], { mode: 'unknown', gases: [], rawDurationSec: 42 * 60 }],
    ['gas', [0x03, 0xff], { gases: [] }],
    ['surface pressure', [0x04, 0, 0], { surfacePressureBar: null }],
    ['month', [0x09, 13], { startTime: '2025-12-14T13:37:00', isStartTimeGuessed: true }],
    ['greatest pressure', [0x16, 0xff, 0xff], {}],
    ['interval', [0x1a, 0], { samples: [], durationSec: 42 * 60 }],
  ])('keeps a dive with such a %s', (_field, [at, ...values], expected) => {
    expect(withBytes(at, ...values)).toMatchObject({
      maxDepthM: expect.closeTo(30, 1),
      ...expected,
    });
  });

  it('refuses a record that ends in its header', () => {
    expect(() => scripted((bytes) => bytes.subarray(0, 35))).toThrow(/cut short/);
  });
});

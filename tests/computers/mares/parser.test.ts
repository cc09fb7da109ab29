import { describe, expect, it } from '@jest/globals';

import { scriptDive } from '@/standin/diveScript';
import { SimulatedMares } from '@/standin/mares/computer';
import { u16s, u32 } from '@/standin/mares/fields';
import { hexToBytes, joinBytes } from '@/wire/bytes';
import { crc16Xmodem } from '@/wire/checksums';

import { decodeDive, describeParser, fixture } from '../../support/parserSuite';

describeParser('mares', {
  beyondFixtures: ['avgDepthM', 'decoModel', 'gfLow', 'gfHigh', 'samples.events', 'samples.tempC'],
});

const read = (name) => decodeDive('mares', fixture('mares', name));

/** A two-minute dive, with bytes written over it. A negative offset counts from the end. */
function edited(product, edits = [], script = {}) {
  const computer = new SimulatedMares({ product });
  const bytes = computer.encode(scriptDive(2, { durationSec: 120, ...script }));
  for (const [at, value] of edits) bytes.set(value, at < 0 ? bytes.length + at : at);
  return { bytes, modelNumber: computer.modelNumber };
}
const decodeEdited = (product, edits, script = {}) =>
  decodeDive('mares', edited(product, edits, script));

describe('mares: flash records', () => {
  const FIELDS = -88;

  it('reads fresh water, and the density of a Smart Apnea', () => {
    expect(read('smart-gauge').salinity).toBe('fresh');
    expect(read('smart-air-freedive').salinity).toBe('fresh');
    expect(read('smart-apnea-4hz')).toMatchObject({ salinity: 'salt', densityKgM3: 1038 });
  });

  it('takes air mode as 21 %, whatever the first slot still holds', () => {
    expect(decodeEdited('Puck Pro', [[-92, [0xf0]]]).gases).toMatchObject([{ o2Pct: 21 }]);
  });

  it('keeps the gas when a sample names a slot that is off', () => {
    const { samples } = decodeEdited('Puck Pro', [[4 + 8 + 3, [0x20]]]);
    expect(samples.slice(0, 3).map(({ gasIndex }) => gasIndex)).toEqual([0, null, null]);
  });

  it('marks a fast ascent on the Puck Pro only', () => {
    const eventsOn = (product) => decodeEdited(product, [[4 + 6, [0x08]]]).samples[0].events;
    expect([eventsOn('Puck Pro'), eventsOn('Quad')]).toEqual([['ascent'], []]);
  });

  it('gives no negative duration for a dive shorter than the time-out', () => {
    // An interval of one second.
    expect(decodeEdited('Puck Pro', [[FIELDS + 0x0c, u16s(0x100)]]).rawDurationSec).toBe(0);
  });

  it('does not take 0 or 360 bar for a pressure', () => {
    const dive = decodeEdited('Quad Air', [
      [4 + 4 * 12, u16s(0)],
      [-128 + 0x5e, u16s(36_000)],
    ]);
    expect(dive.samples[3].tankPressures).toEqual([]);
    expect(dive.tanks[0].endBar).toBe(dive.samples[19].tankPressures[0].bar);
  });

  it('reads dips where a model without a freedive mode reports one', () => {
    const dive = decodeEdited('Quad', [
      [-92, [0xf3]],
      [4, u16s(123, 40, 90)],
    ]);
    expect(dive.mode).toBe('freedive');
    expect(dive.samples.slice(0, 3)).toMatchObject([
      { tSec: 90, depthM: 0 },
      { tSec: 110, depthM: 12.3 },
      { tSec: 130, depthM: 0 },
    ]);
  });

  it('brings a Smart Apnea back to the surface, unless the next dip starts by then', () => {
    const dip = (restSec, ...depthsDm) => [
      ...u16s(0, depthsDm.length, restSec, 0, 0, 0, 0),
      ...u16s(...depthsDm),
    ];
    const trailer = edited('Smart Apnea').bytes.slice(-80);
    trailer.set(u32(4), 0x24);
    trailer.set(u16s(4), 0x4a);
    const body = joinBytes([dip(10, 20), dip(0, 30), dip(1, 40), dip(60, 50), trailer]);
    const bytes = joinBytes([u32(body.length + 4), body]);
    const { samples } = decodeDive('mares', { bytes, modelNumber: 0x010010 });
    expect(samples.map(({ tSec, depthM }) => `${tSec}:${depthM}`).join(' ')).toBe(
      '10:0 11:2 12:3 13:0 14:4 15:0 74:0 75:5 76:0',
    );
  });

  it('keeps a dive whose oxygen or date is impossible', () => {
    const dive = decodeEdited('Puck Pro', [
      [FIELDS + 0x10, [0xff]],
      [FIELDS + 0x06, u16s(0)],
    ]);
    expect(dive).toMatchObject({ gases: [], hasUnknownGas: true, isStartTimeGuessed: true });
    expect(dive).toMatchObject({ startTime: '2025-03-01T13:37:00', maxDepthM: 30 });
  });

  it.each(['Puck Pro', 'Sirius'])('takes the average depth that a %s stores', (product) => {
    const at = product === 'Sirius' ? 0x24 : FIELDS + 0x26;
    expect(decodeEdited(product, [[at, u16s(71)]]).avgDepthM).toBe(7.1);
  });

  it('refuses a record whose length word is wrong', () => {
    expect(() => decodeEdited('Smart', [[0, [1]]])).toThrow(/length disagrees/);
  });
});

describe('mares: object records', () => {
  const FIRST_SAMPLE = 200 + 4 + 58 + 138;
  const withChecksum = (payload) => [...payload, ...u16s(crc16Xmodem(payload))];
  const sampleWithAlarms = (index, alarms) => [
    FIRST_SAMPLE + 34 * index + 4,
    withChecksum([...new Uint8Array(12), ...u32(alarms), ...new Uint8Array(8)]),
  ];

  it("reads a real Sirius's start time and gradient factors", () => {
    const dive = decodeEdited('Sirius', [
      [0x08, hexToBytes('ecd09a7e')],
      [0x14, u32(0x00402ad5)],
    ]);
    expect(dive).toMatchObject({ startTime: '2025-10-26T12:07:00', gfLow: 85, gfHigh: 85 });
    expect(dive.decoModel).toBe('Bühlmann ZHL-16C');
  });

  it('leaves out factors, average and number that cannot be true', () => {
    const dive = decodeEdited('Genius', [
      [0x04, u32(0xffffffff)],
      [0x14, u32(0)],
      [0x24, u16s(9000)],
    ]);
    expect(dive).toMatchObject({ number: null, gfLow: null, gfHigh: null });
    expect(dive.avgDepthM).toBeLessThan(dive.maxDepthM);
  });

  it.each([
    [0x04, { mode: 'gauge', salinity: 'fresh', decoModel: null, gfLow: null }],
    [0x47, { mode: 'oc', salinity: 'salt', densityKgM3: 1019.716 }],
    [0x69, { mode: 'unknown', salinity: null }],
  ])('reads the settings byte %i', (settings, expected) => {
    expect(decodeEdited('Sirius', [[0x0c, [settings]]])).toMatchObject(expected);
  });

  it('takes off the time-out that was set, and never more than there is', () => {
    const durationWith = (minutes) =>
      decodeEdited('Sirius', [[0x0c, u32(minutes << 13)]]).rawDurationSec;
    expect([1, 3, 45].map(durationWith)).toEqual([240, 120, 0]);
  });

  it('has every event of the fixture', () => {
    const { expected } = fixture('mares', 'sirius-deco-alarms');
    const known = (events = []) =>
      ['bookmark', 'ascent', 'ceiling'].filter((event) => events.includes(event));
    const wanted = expected.samples.map(({ events }) => known(events));
    expect(new Set(wanted.flat()).size).toBe(3);
    expect(read('sirius-deco-alarms').samples.map(({ events }) => known(events))).toEqual(wanted);
  });

  it('marks a lasting warning once, and a fast ascent throughout', () => {
    const alarms = (1 << 2) | (1 << 17);
    const { samples } = decodeEdited(
      'Sirius',
      [0, 1].map((at) => sampleWithAlarms(at, alarms)),
    );
    expect(samples.slice(0, 3).map(({ events }) => events)).toEqual([
      ['ascent', 'half-tank'],
      ['ascent'],
      [],
    ]);
  });

  it('drops the stale pressure of a lost transmitter', () => {
    const tank = [FIRST_SAMPLE + 4 * 34 + 4, withChecksum([...u16s(20_000), 254, 0, 0, 0])];
    const { samples } = decodeEdited('Sirius', [tank]);
    expect([3, 7].map((at) => samples[at].tankPressures.length)).toEqual([0, 1]);
  });

  it('accepts a newer version, also with a longer header', () => {
    const { bytes, modelNumber } = edited('Sirius', [
      [3, [3]],
      [203, [3]],
    ]);
    const longer = joinBytes([bytes.subarray(0, 200), new Uint8Array(24), bytes.subarray(200)]);
    expect(decodeDive('mares', { bytes: longer, modelNumber })).toEqual(decodeEdited('Sirius', []));
  });

  it('relies on the tags, not on their order', () => {
    const { bytes, modelNumber } = edited('Sirius');
    const again = bytes.subarray(204, FIRST_SAMPLE);
    const shuffled = joinBytes([bytes.subarray(0, -162), again, bytes.subarray(-162)]);
    expect(decodeDive('mares', { bytes: shuffled, modelNumber }).samples).toHaveLength(60);
  });

  it.each([
    [FIRST_SAMPLE, /unknown tag/],
    [FIRST_SAMPLE + 33, /wrong closing tag/],
  ])('refuses a record that is garbled at byte %i', (at, cause) => {
    expect(() => decodeEdited('Sirius', [[at, [0x7e]]])).toThrow(cause);
  });

  it('leaves out a block whose checksum is wrong, and keeps the time of the others', () => {
    const thirdTank = FIRST_SAMPLE + 12 * 34 + 2 * 16;
    const whole = decodeEdited('Sirius', []).samples;
    const { samples } = decodeEdited('Sirius', [
      [FIRST_SAMPLE + 3 * 34 + 4, [0x7e]],
      [thirdTank + 5, [0x7e]],
    ]);
    whole[11].tankPressures = [];
    expect(samples).toEqual(whole.filter((_, at) => at !== 3));
  });

  it("gives each dip's lowest temperature at its greatest depth", () => {
    const record = fixture('mares', 'sirius-freedive');
    record.bytes.set(u16s(183), Buffer.from(record.bytes).indexOf('FHDR') + 4 + 8);
    const temperatures = decodeDive('mares', record).samples.map(({ tempC }) => tempC);
    expect(temperatures.slice(0, 3)).toEqual([null, 18.3, null]);
  });

  it("does not insist on a freedive session's checksums", () => {
    const record = fixture('mares', 'sirius-freedive');
    record.bytes[record.bytes.length - 5] ^= 0xff;
    expect(decodeDive('mares', record)).toEqual(read('sirius-freedive'));
  });
});

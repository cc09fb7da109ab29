import { describe, expect, it } from '@jest/globals';

import { SimulatedCressi } from '@/standin/cressi/computer';
import { scriptDive } from '@/standin/diveScript';
import { joinBytes, littleEndian } from '@/wire/bytes';
import { crc16Ccitt } from '@/wire/checksums';

import { decodeDive, describeParser, fixture } from '../../support/parserSuite';

describeParser('cressi');

const read = (bytes) => decodeDive('cressi', { bytes, modelNumber: 4 });
const u16 = (value) => littleEndian(value, 2);
const depth = (tenths, slot = 0) => (tenths | (slot << 11)) << 2;
const surface = (sec) => (sec << 2) | 2;
const temperature = (tenths) => (tenths << 2) | 3;

/** A record with a 15-byte entry; by default nitrox in format 4, on 32 % and 50 %. */
function record(words, { firmware = 209, mode = 1, size = 82, fields = {} } = {}) {
  const summary = new Uint8Array(size - 2);
  const start = [...u16(2026), 3, 14, 9, 5];
  const usual = { 0: u16(258), 2: u16(words.length), 4: start, 10: [4], 11: u16(600) };
  for (const [at, bytes] of Object.entries({ ...usual, 18: [32, 0, 50], ...fields })) {
    summary.set(bytes, Number(at));
  }
  const identity = [1, 0, 0, 0, 4, ...u16(firmware), 0, 0];
  const entry = [...u16(258), mode, ...start, 1, 0, 0, 0, 0, 0];
  return joinBytes([
    [9, 15],
    identity,
    entry,
    summary,
    u16(crc16Ccitt(summary)),
    ...words.map(u16),
  ]);
}

function withFirmware(bytes, firmware) {
  const changed = bytes.slice();
  changed.set(u16(firmware), 7);
  return changed;
}

const column = (dive, name) => dive.samples.map((sample) => sample[name]);

describe('cressi: summary', () => {
  it('takes the word count of format 4 from byte 2 and the rate from byte 10', () => {
    const dive = read(record([depth(10), depth(20), depth(30)], { fields: { 10: [2] } }));
    expect(column(dive, 'tSec')).toEqual([1, 2, 3]);
    expect(dive).toMatchObject({ number: 258, startTime: '2026-03-14T09:05:00' });
  });

  it.each([
    [1, 82, 5],
    [2, 27, 2],
    [5, 28, 5],
  ])('falls back on the usual interval of mode %i for an unknown rate', (mode, size, tSec) => {
    const dive = read(record([depth(10)], { mode, size, fields: { 10: [9] } }));
    expect(column(dive, 'tSec')).toEqual([tSec]);
  });

  it('lists no gas from the first slot without oxygen on', () => {
    const { gases } = read(record([], { fields: { 18: [21, 0, 0, 0, 50] } }));
    expect(gases).toMatchObject([{ o2Pct: 21, hePct: 0 }]);
  });

  it('reads water below zero, and no air pressure as none', () => {
    const dive = read(record([temperature(-12), depth(50)], { fields: { 70: u16(-15) } }));
    expect(dive).toMatchObject({ minTempC: -1.5, surfacePressureBar: null });
    expect(column(dive, 'tempC')).toEqual([-1.2]);
  });

  it.each([102, 163, 167, 172, 209, 300])('reads a scripted dive of firmware %i', (firmware) => {
    expect(read(new SimulatedCressi({ firmware }).encode(scriptDive(2)))).toMatchObject({
      number: 2,
      startTime: '2025-03-14T13:37:00',
      durationSec: 41 * 60,
      maxDepthM: 30,
      minTempC: 21,
      surfacePressureBar: 1.013,
      gases: [{ o2Pct: 32, firstUsedSec: 5 }],
    });
  });

  it.each([
    ['v0-nitrox-two-gases', 172],
    ['v0-gauge', 167],
    ['v4-air', 300],
    ['v4-advanced-half-second', 300],
    ['v3-nitrox-three-gases', 150],
    ['v2-air-surfaces-midway', 185],
  ])('reads %s the same under firmware %i', (name, firmware) => {
    const { bytes } = fixture('cressi', name);
    expect(read(withFirmware(bytes, firmware))).toEqual(read(bytes));
  });

  it.each([
    [/Mode 4/, record([], { mode: 4 })],
    [/Mode 6/, record([], { mode: 6 })],
    [/checksum/, record([]).map((byte, at) => (at === 90 ? 1 : byte))],
    [/cut short/, record([]).subarray(0, 60)],
    [/index entry/, record([], { firmware: 102 })],
  ])('refuses a record, naming the cause %s', (cause, bytes) => {
    expect(() => read(bytes)).toThrow(cause);
  });
});

describe('cressi: words', () => {
  it('does not read the gas bits as depth, and ignores a slot that is not listed', () => {
    const dive = read(record([depth(100), depth(110, 1), depth(120, 2), depth(130, 4)]));
    expect(column(dive, 'depthM')).toEqual([10, 11, 12, 13]);
    expect(column(dive, 'gasIndex')).toEqual([0, 1, null, 0]);
  });

  it('has only one gas bit in the formats with two gases', () => {
    const { bytes } = fixture('cressi', 'v0-nitrox-two-gases');
    const withSpareBit = bytes.slice();
    for (let at = 2 + 9 + 23 + 90; at < bytes.length; at += 2) {
      if ((bytes[at] & 3) === 0) withSpareBit[at + 1] |= 0x40;
    }
    expect(read(withSpareBit)).toEqual(read(bytes));
  });

  it('drops to the surface at once for a long rest, and keeps time rising', () => {
    const dive = read(record([temperature(200), surface(60), surface(0), depth(30), surface(5)]));
    expect(dive.samples).toMatchObject([
      { tSec: 5, depthM: 0, tempC: null, gasIndex: null },
      { tSec: 60, depthM: 0, tempC: 20, gasIndex: 0 },
      { tSec: 65, depthM: 3, tempC: null, gasIndex: null },
      { tSec: 70, depthM: 0 },
    ]);
  });

  it('keeps the later of two temperatures, and drops one at the end', () => {
    const dive = read(record([temperature(200), temperature(190), depth(30), temperature(50)]));
    expect(column(dive, 'tempC')).toEqual([19]);
  });

  it('reads no further than the word count or the body', () => {
    const words = [depth(10), depth(20), depth(30)];
    expect(column(read(record(words, { fields: { 2: u16(2) } })), 'depthM')).toEqual([1, 2]);
    expect(column(read(record(words).subarray(0, -3)), 'depthM')).toEqual([1]);
  });

  it("trims a dive's surface tail, but not a freediving session's", () => {
    const words = [depth(100), depth(100), surface(300)];
    expect(read(record(words)).durationSec).toBe(15);
    expect(read(record(words, { mode: 2, size: 27 })).durationSec).toBe(600);
  });
});

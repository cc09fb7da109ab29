import { describe, expect, it } from '@jest/globals';

import { realNdl } from '@/models/ndl';
import { toProfile } from '@/models/profile';
import { decode } from '@/services/decode';
import { littleEndian } from '@/wire/bytes';

import { VirtualTimer } from '../../../tools/node/virtualTimer';
import { decodeDive, describeParser, fixture } from '../../support/parserSuite';

describeParser('divesystem', { beyondFixtures: ['avgDepthM'] });

const word = (value) => littleEndian(value, 2);
const recordAt = (index) => 54 + 64 * index;
const barsOf = ({ samples }) =>
  samples.flatMap(({ tankPressures }) => tankPressures.map(({ bar }) => bar));

/** The fixture with bytes replaced `once`, by offset in the dive, and in `each` 64-byte record. */
function read(name, { once = {}, each = {}, modelNumber = undefined } = {}) {
  const record = fixture('divesystem', name);
  const edit = (base, edits) =>
    Object.entries<number[]>(edits).forEach(([at, bytes]) => record.bytes.set(bytes, base + +at));
  for (let at = recordAt(0); at < record.bytes.length; at += 64) edit(at, each);
  edit(0, once);
  return decodeDive('divesystem', { ...record, modelNumber: modelNumber ?? record.modelNumber });
}

describe('divesystem: the record kind of firmware 5.2.11', () => {
  it.each([0x8006, 0x800e, 0x0002, 0x0020])('reads kind %i as a sample, unchanged', (kind) => {
    expect(read('apos5-air-tank', { each: { 52: word(kind) } })).toEqual(read('apos5-air-tank'));
  });

  it('adds the ninth bit to the pressure', () => {
    const dive = read('apos5-air-tank', { each: { 52: word(0x802e), 49: [44] } });
    expect(barsOf(dive)).toEqual(dive.samples.map(() => 300));
  });

  it('reads 256 bar, whose low byte is zero', () => {
    const dive = read('apos5-air-tank', { each: { 52: word(0x802e), 49: [0] } });
    expect(dive.tanks).toMatchObject([{ startBar: 256 }]);
  });

  it('does not add it to a doubled reading', () => {
    expect(read('apos5-300-bar', { each: { 52: word(0x802e) } })).toEqual(read('apos5-300-bar'));
  });

  it('takes nothing from a position record', () => {
    const position = new Array(64).fill(0x63).toSpliced(52, 2, 1, 0);
    const dive = read('apos5-air-tank', { once: { [recordAt(0)]: position } });
    expect(dive).toMatchObject({ mode: 'oc', gases: { length: 1 } });
    expect(dive.samples).toHaveLength(read('apos5-air-tank').samples.length - 1);
  });
});

describe('divesystem: fields', () => {
  it("takes the summary's depths, which the samples can miss", () => {
    const dive = read('apos5-air-tank', { once: { 21: word(5891), 49: word(1234) } });
    expect(dive).toMatchObject({ maxDepthM: 58.91, avgDepthM: 12.34 });
    const { maxDepthM } = read('apos5-air-tank');
    expect(read('apos5-air-tank', { once: { 21: word(100) } }).maxDepthM).toBe(maxDepthM);
  });

  it("ignores the summary's depths on APOS3", () => {
    const once = { 21: word(9000), 49: word(1234) };
    expect(read('apos3-ccr-dual', { once })).toEqual(read('apos3-ccr-dual'));
  });

  it('takes the dive number only from a marked trailer', () => {
    const numbered = (mark) => read('apos5-air-tank', { each: { 56: word(412), 58: mark } }).number;
    expect(numbered([0x33, 0xcc, 0xcc, 0x33])).toBe(412);
    expect(numbered([0x33, 0xcc, 0xcc, 0x00])).toBeNull();
  });

  it.each([
    [0, 'salt'],
    [1, 'fresh'],
  ])('calls water %i %s', (code, salinity) => {
    expect(read('apos4-ice', { once: { 34: [code] } }).salinity).toBe(salinity);
  });

  it.each([
    [0x60, 1, 'Bühlmann', 30],
    [0x104, 3, 'VPM', null],
    [0x104, 4, null, null],
    [0x24, 1, 'VPM', null],
    [0x1000, 2, 'Bühlmann', 30],
    [0x1000, 3, null, null],
  ])('on model %i calls algorithm %i %s', (modelNumber, algorithm, decoModel, gfLow) => {
    const dive = read('apos4-ice', { each: { 14: [algorithm, 0, 30] }, modelNumber });
    expect(dive).toMatchObject({ decoModel, gfLow, gfHigh: null });
  });

  it('marks the bailout, and only the gas on the loop as a diluent', () => {
    const { samples, gases } = read('apos5-ccr-bailout');
    const changes = samples.filter(({ modeChange }) => modeChange);
    expect(changes).toMatchObject([{ modeChange: 'oc', gasIndex: 1, setpointBar: null }]);
    expect(gases.map(({ isDiluent }) => isDiluent)).toEqual([true, false, false]);
  });

  it('has no limit on gases', () => {
    const edits = Array.from({ length: 12 }, (_, at) => [recordAt(at) + 10, [60 + at]]);
    expect(read('apos4-ice', { once: Object.fromEntries(edits) }).gases).toHaveLength(13);
  });

  it('ends the ceiling at a "no limit", which is kept but not shown', () => {
    const { samples } = read('apos5-air-tank', {
      each: { 21: word(0), 25: word(0x7fff) },
      once: { [recordAt(1) + 21]: word(30) },
    });
    expect(samples[1]).toMatchObject({ ceilingM: 3, ndlSec: null, ttsSec: null });
    expect(samples[2]).toMatchObject({ ceilingM: null, stopKind: null, ndlSec: 0x7fff });
    expect(realNdl(toProfile(samples), 'oc')).toBeUndefined();
  });

  it('tells a lost transmitter from none, and from a reading of zero', () => {
    const first = (status, bar) => read('apos5-air-tank', { each: { 47: [status], 49: [bar] } });
    expect(first(0x40, 200).samples[0]).toMatchObject({ events: ['transmitter'] });
    expect(first(0xc0, 200).samples[0]).toMatchObject({ events: [] });
    expect([first(0x40, 200), first(0xc0, 200), first(0, 0)].flatMap(barsOf)).toEqual([]);
  });

  it.each([[0xffff_ffff], [90_000], [1]])('loses one sample to a time of %i', (tSec) => {
    const whole = read('apos4-ice');
    const dive = read('apos4-ice', { once: { [recordAt(3) + 2]: littleEndian(tSec, 4) } });
    expect(dive.samples).toEqual(whole.samples.toSpliced(3, 1));
    expect(dive.durationSec).toBe(whole.durationSec);
  });

  it("keeps the dive's length when its last time is garbled", () => {
    const { samples } = read('apos4-ice');
    const once = { [recordAt(samples.length - 1) + 2]: [1, 0, 0, 0] };
    expect(read('apos4-ice', { once }).rawDurationSec).toBe(samples.at(-2).tSec);
  });

  it('keeps a dive in which one sample has an impossible mix', () => {
    const whole = read('apos4-ice');
    const dive = read('apos4-ice', { once: { [recordAt(3) + 10]: [0xff] } });
    expect(dive).toMatchObject({ gases: whole.gases, hasUnknownGas: true });
    expect(dive.samples.slice(3, 5)).toMatchObject([{ gasIndex: -1 }, { gasIndex: 0 }]);
  });

  it('drops a record whose time does not advance, and one that is cut short', () => {
    const { length } = read('apos4-ice').samples;
    const stuck = read('apos4-ice', { once: { [recordAt(3) + 2]: [30, 0, 0, 0] } });
    expect(stuck.samples).toHaveLength(length - 1);
    const record = fixture('divesystem', 'apos4-ice');
    const cutTo = (end) =>
      decodeDive('divesystem', { ...record, bytes: record.bytes.slice(0, end) });
    expect(cutTo(-1).samples).toHaveLength(length - 1);
    expect(() => cutTo(53)).toThrow(/cut short/);
  });
});

describe('divesystem: start time', () => {
  const START = { 7: [0x82, 0x52, 0xf3, 0x22] };

  it.each([
    [34, '2026-07-31T19:01:54+02:00'],
    [30, '2026-07-31T17:01:54+00:00'],
    [35, '2026-07-31T22:31:54+05:30'],
    [84, '2026-07-31T22:31:54+05:30'],
  ])('reads zone byte %i as %s', (zone, startTime) => {
    expect(read('apos4-ice', { once: { ...START, 48: [zone] } }).startTime).toBe(startTime);
  });

  it("gives a log without a zone the phone's, once", () => {
    const { bytes, modelNumber } = fixture('divesystem', 'apos3-ccr-dual');
    bytes.set(START[7], 7);
    const record = { bytes, computer: { family: 'divesystem', modelNumber } };
    const { summary, assumedOffsetMin } = decode(record, new VirtualTimer({ utcOffsetMin: 480 }));
    const atHome = decode(
      { ...record, assumedOffsetMin },
      new VirtualTimer({ utcOffsetMin: -300 }),
    );
    expect(summary.startTime).toBe('2026-08-01T01:01:54+08:00');
    expect(atHome.summary.startTime).toBe(summary.startTime);
  });
});

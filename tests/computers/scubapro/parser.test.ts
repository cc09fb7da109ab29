import { describe, expect, it } from '@jest/globals';

import { filled, word } from '@/standin/fields';
import { hexToBytes, joinBytes, littleEndian } from '@/wire/bytes';

import { decodeDive, describeParser, fixture } from '../../support/parserSuite';

describeParser('scubapro');

const near = (value) => expect.closeTo(value, 2);
const gasBlock = (slot, o2Pct, startBar = 0, endBar = 0) =>
  filled(17, {
    0: [0xfb, 16, 0x20 + slot, ...word(o2Pct)],
    7: [startBar, endBar].flatMap((bar) => word(bar * 128)),
  });

/** Ten minutes to 20 m in salt water, with these items in hex and then these blocks. */
function decode(items, blocks = [], changes = {}) {
  const body = joinBytes([hexToBytes(items.replaceAll(' ', '')), ...blocks]);
  const opening = [0xa5, 0xa5, 0x5a, 0x5a, ...littleEndian(84 + body.length, 4)];
  const header = filled(84, { 0: opening, 22: word(2050), 26: [10], 70: [0x10], ...changes });
  return decodeDive('scubapro', { bytes: joinBytes([header, body]), modelNumber: 0x32 });
}

const column = ({ samples }, field) => samples.map((sample) => sample[field]);

describe('scubapro: samples', () => {
  it('measures depths from the first reading, and gives an item to the next sample', () => {
    const dive = decode('f30032 f10206 bf f1025f 18');
    expect(column(dive, 'depthM')).toEqual([0, near(1.74), near(2.2)]);
    expect(column(dive, 'tempC')).toEqual([20, near(19.6), near(19.6)]);
  });

  it('counts the time before the first depth, and gives no temperature before the first', () => {
    const dive = decode('c2 b1 05 f10206 f30032 c1');
    expect(column(dive, 'tSec')).toEqual([12, 16]);
    expect(column(dive, 'tempC')).toEqual([null, 20]);
  });

  it('marks a bookmark while its flag is up, and no alarm', () => {
    expect(column(decode('f10206 e8 c2 e7 00'), 'events')).toEqual([
      [],
      ['bookmark'],
      ['bookmark'],
      [],
    ]);
  });

  it('keeps a high slot through repeated flags, and the gas through a slot without one', () => {
    const dive = decode('f950 f10206 f001 00 f970 00 f021 00', [gasBlock(1, 50), gasBlock(5, 32)]);
    expect(column(dive, 'gasIndex')).toEqual([1, null, null, 0]);
  });

  it('takes a pressure of 0 for no signal', () => {
    const dive = decode('f40320 f10206 f40000 00', [gasBlock(0, 21, 200, 50)]);
    expect(column(dive, 'tankPressures')).toEqual([[{ tankIndex: 0, bar: 200 }], []]);
  });

  it.each([7, 9])('lists no tank whose pressure at offset %i is erased', (at) => {
    const block = gasBlock(0, 21, 200, 50).fill(0xff, at, at + 2);
    expect(decode('f40320 f10206', [block]).tanks).toEqual([]);
  });

  it('stops making samples after a week', () => {
    expect(decode(`f10206${'cf'.repeat(11_000)}`).samples.at(-1).tSec).toBe(7 * 24 * 3600);
  });
});

describe('scubapro: header', () => {
  it('reads the water', () => {
    expect(decode('')).toMatchObject({ salinity: 'salt', maxDepthM: 20 });
    expect(decode('', [], { 70: [0] })).toMatchObject({ salinity: 'fresh', maxDepthM: 20.5 });
  });

  it('ends the dive at the surfacing, which the whole minutes do not cap', () => {
    const dive = decode(`f10206 f10406 ${'cf'.repeat(11)} f10206 cf`);
    expect(dive).toMatchObject({ rawDurationSec: 600, durationSec: 668 });
  });

  it('leaves out an average that is deeper than the greatest depth', () => {
    expect(decode('', [], { 24: word(1025) }).avgDepthM).toBe(10);
    expect(decode('', [], { 24: word(2051) }).avgDepthM).toBeNull();
  });
});

describe('scubapro: damage', () => {
  it.each(['fc 05', 'fb00 05', 'f102', 'fb'])('keeps the samples before the item %s', (item) => {
    const dive = decode(`f10206 7f ${item}`);
    expect([dive.samples.length, dive.maxDepthM]).toEqual([2, 20]);
  });

  it('keeps a dive with an impossible gas or zone', () => {
    expect(decode('f10206', [gasBlock(0, 0xffff)], { 16: [0x7f] })).toMatchObject({
      startTime: '2000-01-01T00:00:00',
      gases: [],
      hasUnknownGas: true,
    });
  });

  it.each([
    ['is cut short', (bytes) => bytes.subarray(0, -1)],
    ['lacks the mark', (bytes) => bytes.fill(0, 0, 1)],
  ])('refuses a record that %s', (_what, damage) => {
    const record = fixture('scubapro', 'aladin-air');
    expect(() => decodeDive('scubapro', { ...record, bytes: damage(record.bytes) })).toThrow(
      /cut short, or has no mark/,
    );
  });
});

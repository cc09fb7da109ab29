import { describe, expect, it } from '@jest/globals';

import { SimulatedDivesoft } from '@/standin/divesoft/computer';
import { row, sealed } from '@/standin/divesoft/record';
import { word } from '@/standin/fields';
import { joinBytes } from '@/wire/bytes';

import { decodeDive, describeParser, fixture } from '../../support/parserSuite';

describeParser('divesoft', { beyondFixtures: ['tanks.workingBar', 'tanks.role'] });

const decode = (bytes) => decodeDive('divesoft', { bytes, modelNumber: 19 });
const read = (name) => decodeDive('divesoft', fixture('divesoft', name));
const scripted = (changes = {}, options = {}) =>
  new SimulatedDivesoft(options).logDives(1, changes).dives[0];
const column = (dive, field) => dive.samples.map((sample) => sample[field]);

const depth = (tSec, depthM = 10, fields = {}) =>
  row(0, 0, tSec, { 4: word(depthM * 100), ...fields });
const event = (tSec, code, ...values) => row(1, 0, tSec, { 4: word(code), 6: values });
const cylinder = (o2Pct, transmitter, gasId, size = [120, 0, 232, 0]) =>
  row(6, 7, 0, { 4: [o2Pct, 0, ...size, transmitter, gasId] });
const CCR = { 18: [2] };

/** These rows behind a long header, with those of its bytes replaced. */
function build(rows, edits = {}) {
  const header = scripted({ durationSec: 60 }).slice(0, 64);
  Object.entries<number[]>(edits).forEach(([at, bytes]) => header.set(bytes, Number(at)));
  return decode(joinBytes([sealed(header), ...rows]));
}

describe('divesoft: the header', () => {
  it('gives a long header its zone, and a short one none', () => {
    expect(decode(scripted())).toMatchObject({ number: 1, startTime: '2025-03-14T09:30:00+02:00' });
    expect(decode(scripted({}, { headerKind: 'short' })).startTime).toBe('2025-03-14T09:30:00');
  });

  it('keeps a dive with an impossible zone, depth and duration', () => {
    const edits = { 12: [255, 255, 255, 255], 28: [255, 255], 40: word(5000) };
    expect(build([depth(2), depth(50, 12)], edits)).toMatchObject({
      startTime: '2025-03-14T07:30:00',
      rawDurationSec: 50,
      maxDepthM: 12,
    });
  });

  it.each([
    [0, /signature/],
    [9, /checksum/],
  ])('refuses a record whose byte %i is flipped', (at, cause) => {
    const bytes = scripted();
    bytes[at] ^= 1;
    expect(() => decode(bytes)).toThrow(cause);
  });

  it("keeps a record that is cut short, with the header's length and the whole rows", () => {
    expect(decode(scripted().subarray(0, 64 + 16 * 5 + 9))).toMatchObject({
      rawDurationSec: 48 * 60,
      samples: [{ tSec: 0 }, { tSec: 2 }],
    });
  });

  it('names the water and the deco model only where a row does', () => {
    expect(read('vpm')).toMatchObject({ salinity: 'salt', decoModel: 'VPM', gfLow: null });
    const deco = (low) => row(6, 4, 0, { 4: [0, 0, low, 70, 80, 95] });
    expect(build([deco(20), deco(30)])).toMatchObject({
      salinity: 'fresh',
      decoModel: 'Bühlmann',
      gfLow: 30,
      gfHigh: 70,
    });
    expect(build([])).toMatchObject({ salinity: null, decoModel: null });
  });
});

describe('divesoft: samples', () => {
  it('gives a second without a depth the last one, or else the first', () => {
    const dive = build([event(1, 26), depth(2, 3), event(3, 7), depth(4, 5)]);
    expect(column(dive, 'depthM')).toEqual([3, 3, 3, 5]);
    expect(column(dive, 'tempC')).toEqual([null, 0, null, 0]);
  });

  it('invents no depth for a record without any', () => {
    expect(build([event(1, 26)]).samples).toEqual([]);
  });

  it('drops a late depth, but not a late switch', () => {
    const dive = build([depth(10), depth(8, 20), event(9, 5, 50, 0), depth(12)]);
    expect(dive.samples).toMatchObject([{ tSec: 10, depthM: 10, gasIndex: 0 }, { tSec: 12 }]);
  });

  it('loses one row, not all that follow, to a time that leaps ahead', () => {
    const dive = build([depth(2), depth(70_000), depth(6), depth(8)]);
    expect(column(dive, 'tSec')).toEqual([2, 6, 8]);
  });

  it('loses one row, not the one before, to a time that falls back', () => {
    const dive = build([depth(500), depth(502), depth(0), depth(506)]);
    expect(column(dive, 'tSec')).toEqual([500, 502, 506]);
  });

  it("reads only the depth and the ppO2 from a Liberty's compass rows", () => {
    const compass = row(0, 1, 2, { 4: word(900), 6: word(12_000), 8: new Array(8).fill(0x31) });
    expect(build([compass]).samples).toMatchObject([
      { depthM: 9, ppo2Bar: 1.2, tempC: null, ndlSec: null, ceilingM: null, setpointBar: null },
    ]);
  });

  it('gives a ceiling in place of the no-deco limit, and no stop time', () => {
    expect(build([depth(2, 30, { 8: [5], 12: word(412) })]).samples).toMatchObject([
      { ceilingM: 4.12, stopKind: 'deco', stopTimeSec: null, ndlSec: null },
    ]);
  });

  it('names each alarm, and skips a mere suggestion of a gas', () => {
    const events = [7, 8, 9, 10, 20, 26, 41].map((code, at) => event(at + 1, code, 50));
    const dive = build([depth(0), ...events]);
    expect(column(dive, 'events').flat().join(' ')).toBe('ascent ceiling po2 po2 ceiling bookmark');
    expect([dive.samples.length, dive.gases]).toEqual([7, []]);
  });

  it('turns voltages into ppO2, but for cells that are uncalibrated or not fitted', () => {
    const calibration = row(6, 2, 0, { 4: [2000, 2000, 2500, 0].flatMap(word) });
    const voltages = (tSec, states) =>
      row(7, 3, tSec, { 4: [6000, 6500, 5600, 6000].flatMap(word), 12: states });
    const rows = [calibration, depth(1), voltages(2, [0, 2, 0, 0]), voltages(3, [4, 0, 8, 0])];
    expect(build(rows).samples.slice(1)).toMatchObject([
      { cellsBar: [1.2, 1.3, 1.4], ppo2Bar: 1.3 },
      { cellsBar: [null, 1.3], ppo2Bar: 1.3 },
    ]);
  });

  it("prefers the depth row's ppO2 to the cells' vote, and merges a second's cells", () => {
    const cells = (...values) => row(7, 0, 2, { 4: values.flatMap(word) });
    const rows = [cells(11_000, 0xffff), depth(2, 10, { 6: word(9000) }), cells(0, 12_000)];
    expect(build(rows).samples).toMatchObject([{ cellsBar: [1.1, 1.2], ppo2Bar: 0.9 }]);
  });
});

describe('divesoft: gases and tanks', () => {
  it("never takes the loop's oxygen for the open-circuit gas", () => {
    const rows = [cylinder(100, 0, 10), cylinder(21, 1, 11), event(0, 23, 21, 0), depth(2)];
    const dive = build([...rows, event(4, 24, 100, 0, 1), event(6, 24, 21, 0, 2)], CCR);
    expect(column(dive, 'gasIndex')).toEqual([1, null, 2, 1]);
    expect(column(dive, 'modeChange')).toEqual([null, null, 'oc', 'ccr']);
    expect(dive.gases.map(({ isDiluent }) => isDiluent)).toEqual([false, true, false]);
    expect(dive.tanks).toMatchObject([{ role: 'oxygen' }, { role: 'diluent' }]);
  });

  it("finds the loop's cylinders under the numbers of early firmware", () => {
    const roles = read('liberty-early-gas-ids').tanks.map(({ role }) => role);
    expect(roles).toEqual([null, null, 'oxygen', 'diluent']);
    const withOneBailout = [0, 0, 1].map((gasId) => cylinder(21, 255, gasId));
    expect(build(withOneBailout).tanks.map(({ role }) => role)).toEqual(roles.slice(1));
  });

  it('gives a size only in the units of later firmware', () => {
    const rows = [cylinder(21, 255, 0), cylinder(50, 255, 1, [70, 0, ...word(2000)])];
    expect(build(rows).tanks).toMatchObject([
      { volumeL: 12, workingBar: 232 },
      { volumeL: null, workingBar: null },
    ]);
  });

  it('gives a pressure to the first tank with that transmitter, and the later of two wins', () => {
    const pressures = (...steps) => row(7, 7, 2, { 4: steps });
    const rows = [cylinder(21, 2, 0), cylinder(50, 2, 1), depth(2), pressures(80, 0, 100)];
    expect(build([...rows, pressures(0, 0, 99), pressures(0, 0, 255)]).samples).toMatchObject([
      { tankPressures: [{ tankIndex: 0, bar: 198 }] },
    ]);
  });

  it('keeps a dive with a cylinder of an impossible mix', () => {
    const dive = build([cylinder(255, 255, 0), cylinder(32, 255, 1), event(0, 5, 32, 0), depth(2)]);
    expect(dive).toMatchObject({ gases: [{ o2Pct: 32 }], hasUnknownGas: false });
    expect([dive.tanks[1].gasIndex, dive.samples[0].gasIndex]).toEqual([0, 0]);
  });

  it("reads the stand-in's deco and rebreather dives as they were scripted", () => {
    expect(decode(scripted({ maxDepthM: 42, decoO2Pct: 50 })).gases).toMatchObject([
      { o2Pct: 21, firstUsedSec: 0 },
      { o2Pct: 50, firstUsedSec: expect.any(Number) },
    ]);
    expect(decode(scripted({ setpointBar: 1.3 }))).toMatchObject({
      mode: 'ccr',
      tanks: [{ role: 'diluent' }, { role: 'oxygen' }],
    });
  });
});

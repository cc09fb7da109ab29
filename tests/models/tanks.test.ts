import { describe, expect, it } from '@jest/globals';

import { completeDive } from '@/models/completeDive';
import { UNKNOWN_GAS } from '@/models/sample';
import { tankGas } from '@/models/tankGas';

import { AIR, EAN50, samples, TRIMIX } from '../support/samples';

/** One tank, read once a minute. A number is a reading at 10 m. */
function diveOf(readings, draft = {}) {
  const parts = readings.map((reading, at) => {
    const { bar, ...sample } = typeof reading === 'number' ? { bar: reading } : reading;
    return { tSec: at * 60, tankPressures: bar ? [{ tankIndex: 0, bar }] : [], ...sample };
  });
  const start = { startTime: '2025-03-14T09:30:00', mode: 'oc', rawDurationSec: 3600 };
  return completeDive({ ...start, samples: samples(...parts), ...draft });
}

const on = (gasIndex, bar, more = {}) => ({ gasIndex, bar, ...more });
const afloat = (bar) => ({ bar, depthM: 0.9 });

describe("a tank's end pressure", () => {
  it.each([
    [
      'the last reading at 1 m or deeper',
      [200, { bar: 107, depthM: 1 }, afloat(106), afloat(1)],
      107,
    ],
    ['read before a drop-out that lasts to the surface', [200, 150, {}, afloat(1)], 150],
    ['read on past a visit to the surface', [200, afloat(150), 120, afloat(1)], 120],
    ['the first reading of a tank heard only afterwards', [{}, afloat(90), afloat(1)], 90],
    ['the last reading where the dive never reaches 1 m', [afloat(200), afloat(180)], 180],
  ])('is %s', (_name, readings, endBar) => {
    expect(diveOf(readings).tanks[0].endBar).toBe(endBar);
  });

  it("is the record's own where it has one", () => {
    const tanks = [{ index: 0, endBar: 50, workingBar: 232 }];
    expect(diveOf([200, 100], { tanks }).tanks).toMatchObject(tanks);
  });
});

describe('the gas in a tank', () => {
  const role = (name) => ({ mode: 'ccr', tanks: [{ index: 0, role: name }] });
  const bailout = { modeChange: 'oc' };

  it.each([
    ["the record's link", [on(0, 200), 150], { tanks: [{ index: 0, gasIndex: 1 }] }, EAN50],
    ['oxygen, though unlisted', [on(0, 200), 150], role('oxygen'), { o2Pct: 100, hePct: 0 }],
    [
      'oxygen, though it drains off the loop',
      [on(0, 200, bailout), 150],
      role('oxygen'),
      { o2Pct: 100 },
    ],
    ['the one diluent breathed', [on(1, 200), on(0, 150, bailout), 90], role('diluent'), EAN50],
    ['the only gas listed', [200, 200], { gases: [TRIMIX, TRIMIX] }, TRIMIX],
    ['the back gas that drains it', [on(0, 200), 190, 180, on(1, 180), 179], {}, AIR],
    ['the deco gas that drains it', [on(0, 200), 199.8, on(1, 199), 195], {}, EAN50],
    ['a gas drawn on twice', [on(0, 200), 199, on(1, 199), 199, on(0, 199), 198], {}, AIR],
    ['a bailout', [on(0, 200), 200, on(1, 200, bailout), 170], { mode: 'ccr' }, EAN50],
  ])('is %s', (_name, readings, draft, gas) => {
    const { tanks, gases } = diveOf(readings, { gases: [AIR, EAN50], ...draft });
    expect(tankGas(tanks[0], gases)).toMatchObject(gas);
  });

  it.each([
    ['two diluents were breathed', [on(0, 200), 150, on(1, 150)], role('diluent')],
    ['it drains on a closed loop', [on(0, 200), 150], { mode: 'ccr', gases: [AIR] }],
    ['it loses under 2 bar', [on(0, 200), 198.1], {}],
    ['it only cools', [on(0, 200), 199.6, 199.2, 198.8, 198.4, 198, 197.6], {}],
    ['it falls on both gases', [on(0, 200), 190, on(1, 190), 187.9], {}],
    ['it falls across a switch', [on(0, 200), 200, on(1, 150), 150], {}],
    ['it falls at the surface', [on(0, 200), 200, afloat(1)], {}],
    ['it falls before a gas is named', [200, 150, on(0, 150), 147], {}],
    ['it falls on an unknown gas', [on(UNKNOWN_GAS, 200), 150], { gases: [AIR] }],
  ])('is unknown where %s', (_name, readings, draft) => {
    const { tanks, gases } = diveOf(readings, { gases: [AIR, EAN50], ...draft });
    expect(tankGas(tanks[0], gases)).toBeNull();
  });
});

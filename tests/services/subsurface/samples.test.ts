import { describe, expect, it } from '@jest/globals';

import { samples } from '../../support/samples';
import { attributes, column } from './exporting';

const DECO = { stopKind: 'deco', stopDepthM: 6, stopTimeSec: 120 };
const IN_DECO = { in_deco: '1', stopdepth: '6 m', stoptime: '2:00 min', ndl: '0:00 min' };
const CLEARED = { in_deco: '0', stopdepth: '0 m', stoptime: '0:00 min' };

const series = (field, ...values) => ({
  samples: samples(...values.map((value) => ({ [field]: value }))),
});

/** What each sample says besides its time and depth. */
async function said(...parts) {
  const found = await attributes('sample', { samples: samples(...parts) });
  return found.map(({ time, depth, ...rest }) => rest);
}

describe("Subsurface's samples", () => {
  it('are all kept, in whole seconds and never above the surface', async () => {
    const parts = [{ tSec: 0.75, depthM: -0.2 }, { tSec: 0.9 }, { tSec: 3661 }];
    expect(await attributes('sample', { samples: samples(...parts) })).toEqual([
      { time: '0:00 min', depth: '0 m' },
      { time: '0:00 min', depth: '10 m' },
      { time: '61:01 min', depth: '10 m' },
    ]);
  });

  it('give a lasting value only when it changes', async () => {
    const temperatures = series('tempC', 20, 20, null, 20, 0);
    expect(await column('temp', temperatures)).toEqual(['20 C', '', '', '', '0 C']);
    expect(await column('cns', series('cnsPct', 1.6, 9))).toEqual(['2%', '9%']);
  });

  it('give every pressure but a zero, and a sixth tank ahead of the others', async () => {
    const readings = (...bars) => ({
      tankPressures: bars.map((bar, tankIndex) => ({ tankIndex, bar })),
    });
    const [first, ...later] = await said(readings(1, 2, 3, 4, 5, 6, 7), readings(1), readings(0));
    expect(Object.entries(first).map((pair) => pair.join(' '))).toEqual([
      'sensor 5',
      'pressure 6 bar',
      ...[0, 1, 2, 3, 4].map((at) => `pressure${at} ${at + 1} bar`),
    ]);
    expect(later).toEqual([{ pressure0: '1 bar' }, {}]);
  });

  it('keep the marker for no limit, but not the zeros before the first limit', async () => {
    const limits = series('ndlSec', 0, 600, 65_535, 0);
    expect(await column('ndl', limits)).toEqual(['', '10:00 min', '1092:15 min', '0:00 min']);
    for (const mode of ['gauge', 'freedive']) {
      expect(await column('ndl', { ...limits, mode })).toEqual(['', '', '', '']);
    }
  });

  it('hold a deco stop through silent samples, and end it with zeros', async () => {
    const limit = { ndlSec: 60 };
    expect(await said(limit, { ...DECO, ttsSec: 300 }, {}, {}, limit)).toEqual([
      { ndl: '1:00 min' },
      { ...IN_DECO, tts: '5:00 min' },
      {},
      {},
      { ...CLEARED, ndl: '1:00 min', tts: '0:00 min' },
    ]);
    expect((await said(limit, DECO, { depthM: 0 }))[2]).toEqual(CLEARED);
  });

  it('end a stop at the first sample without one where the dive has no limits', async () => {
    expect(await said({ ...DECO, ttsSec: 60 }, {})).toEqual([
      { ...IN_DECO, tts: '1:00 min' },
      { ...CLEARED, tts: '0:00 min' },
    ]);
  });

  it.each([
    [
      'a safety stop',
      { ...DECO, stopKind: 'safety' },
      { ...CLEARED, stopdepth: '6 m', stoptime: '2:00 min' },
    ],
    ['a ceiling alone', { ceilingM: 6 }, { ...IN_DECO, stoptime: '0:00 min' }],
    ['a stop, and not the ceiling beside it', { ...DECO, ceilingM: 4 }, IN_DECO],
    [
      'a deco stop of no known depth',
      { stopKind: 'deco' },
      { ...CLEARED, in_deco: '1', ndl: '0:00 min' },
    ],
  ])('give %s', async (_name, sample, expected) => {
    expect(await said(sample)).toEqual([expected]);
  });

  it('give no stop where the computer puts it at depth 0', async () => {
    expect(await said({ stopKind: 'deco', stopDepthM: 0, ndlSec: 60 })).toEqual([
      { ndl: '1:00 min' },
    ]);
  });

  it('give the setpoint on a closed loop only', async () => {
    const parts = samples({ setpointBar: 0.7 }, { modeChange: 'oc' }, { modeChange: 'ccr' });
    expect(await column('po2', { mode: 'ccr', samples: parts })).toEqual([
      '0.7 bar',
      '0 bar',
      '0.7 bar',
    ]);
    expect(await column('po2', series('setpointBar', 1.3))).toEqual(['']);
  });

  it('give the cells without zeros, of which the chart is told of three', async () => {
    const draft = { mode: 'ccr', ...series('cellsBar', [1, 1, 1, 1.2], [0, 1, 1, null]) };
    expect(await column('sensor1', draft)).toEqual(['1 bar', '']);
    expect(await column('sensor4', draft)).toEqual(['1.2 bar', '']);
    expect(await attributes('divecomputer', draft)).toMatchObject([{ no_o2sensors: '3' }]);
  });

  it('give the ppO2 of a loop without cells as a cell too, so that it is charted', async () => {
    expect(await said({ ppo2Bar: 1.1 })).toEqual([{ dc_supplied_ppo2: '1.1 bar' }]);
    const draft = { mode: 'scr', ...series('ppo2Bar', 1.1) };
    expect(await column('sensor1', draft)).toEqual(['1.1 bar']);
    expect(await attributes('divecomputer', draft)).toMatchObject([{ no_o2sensors: '1' }]);
  });
});

import { describe, expect, it } from '@jest/globals';
import * as fc from 'fast-check';

import palette from '@/config/palette.json';
import { outlineOf, plotOf, runsOf, scale, ticksUpTo } from '@/features/profile/geometry';
import { gasAt, nearestSample, readingAt, setpointAt, tracesOf } from '@/features/profile/traces';
import { toProfile } from '@/models/profile';
import { rangeOf } from '@/models/series';

import { decodeDive, fixture } from '../support/parserSuite';
import { samples } from '../support/samples';

const _ = null;

const linesOf = (profile, mode = 'oc') =>
  tracesOf(profile, mode).map((trace) => ({ ...trace, tSec: profile.tSec }));
const traces = (parts, mode = 'oc') => linesOf(toProfile(samples(...parts)), mode);
const pressures = (...values) =>
  traces(values.map((bar) => ({ tankPressures: bar ? [{ tankIndex: 0, bar }] : [] })))[0];
const positions = (values) => [...values.keys()];
const runs = ({ tSec, values, reachSec }) =>
  runsOf(
    plotOf(tSec, (sec) => sec),
    values,
    reachSec,
  );
const readings = (trace) => positions(trace.values).map((at) => readingAt(trace.tSec, trace, at));

describe('the overlays on offer', () => {
  it('are none for a dive with only depth', () => {
    expect(traces([{}, {}])).toEqual([]);
  });

  it('are the recorded series, zeros included, with a line for each tank', () => {
    const tankPressures = [
      { tankIndex: 0, bar: 200 },
      { tankIndex: 2, bar: 150 },
    ];
    expect(traces([{ tempC: 0, tankPressures }, { ceilingM: 3 }])).toMatchObject([
      { overlay: 'temperature', values: [0, _] },
      { overlay: 'deco', kind: 'ceiling', values: [_, 3] },
      { overlay: 'tank', tankIndex: 0, values: [200, _] },
      { overlay: 'tank', tankIndex: 2, values: [150, _] },
    ]);
  });

  it('leave out the no-deco filler of a gauge dive', () => {
    expect(traces([{ ndlSec: 600 }])).toMatchObject([{ overlay: 'ndl', values: [600] }]);
    expect(traces([{ ndlSec: 600 }], 'gauge')).toEqual([]);
  });
});

describe('a line', () => {
  it('breaks where a transmitter drops out, and there is no reading either', () => {
    const trace = pressures(200, 199, 198, _, 196, 195, 194);
    expect(runs(trace)).toEqual([
      [0, 1, 2],
      [4, 5, 6],
    ]);
    expect(readings(trace)).toEqual([0, 1, 2, _, 4, 5, 6]);
  });

  it('is unbroken where a value is logged at every third sample', () => {
    const trace = pressures(_, 200, _, _, 190, _, _, 180, _);
    expect(runs(trace)).toEqual([[1, 4, 7]]);
    expect(readings(trace)).toEqual([_, 1, 1, 1, 4, 4, 4, 7, 7]);
  });

  it('breaks where sparse logging misses a reading', () => {
    const trace = pressures(200, _, 190, _, 180, _, _, _, 170);
    expect(runs(trace)).toEqual([[0, 2, 4], [8]]);
    expect(readings(trace)).toEqual([0, 0, 2, 2, 4, 4, _, _, 8]);
  });

  it('is unbroken at uneven intervals, but for one far longer than the rest', () => {
    const logged = [0, 1, 4, 6, 7, 12, 14, 17, 60, 61, 64];
    const trace = pressures(
      ...Array.from({ length: 65 }, (none, at) => (logged.includes(at) ? 200 - at : _)),
    );
    expect(runs(trace)).toEqual([logged.slice(0, 8), logged.slice(8)]);
    expect([11, 40, 63].map((at) => readings(trace)[at])).toEqual([7, _, 61]);
  });

  it('is unbroken by samples that were logged for another reason', () => {
    const even = [0, 10, 14, 20, 30, 33, 40, 50].map((tSec) => ({
      tSec,
      ppo2Bar: tSec % 10 ? _ : 1,
    }));
    const onChange = [0, 1, 2, 5, 6, 30, 66, 68, 72, 73].map((tSec) => ({
      tSec,
      ppo2Bar: tSec === 30 ? _ : 1,
    }));
    for (const [trace] of [traces(even), traces(onChange)]) {
      expect(runs(trace)).toHaveLength(1);
      expect(readings(trace)).not.toContain(_);
    }
  });

  it('does not join two lone ceilings', () => {
    const [trace] = traces([3, _, _, _, 3].map((ceilingM) => ({ ceilingM })));
    expect(runs(trace)).toEqual([[0], [4]]);
  });

  it('is one line, read at every sample, for a temperature that is logged when it changes', () => {
    const { samples: recorded } = decodeDive('cressi', fixture('cressi', 'v4-air'));
    const [trace] = linesOf(toProfile(recorded));
    expect(runs(trace)).toHaveLength(1);
    expect(readings(trace)).not.toContain(_);
    expect(readings(trace).slice(0, 5)).toEqual([0, 0, 0, 3, 3]);
  });

  it('is drawn as a path for each run', () => {
    const xs = [0, 10, 20, 30];
    expect(
      outlineOf({ tSec: xs, xs, columns: xs }, [1, 2, _, 4], 1, scale([0, 4], [0, 100])),
    ).toEqual({
      line: 'M0.0 25.0L10.0 50.0h0M30.0 100.0h0',
      area: 'M0.0 0L0.0 25.0L10.0 50.0V0ZM30.0 0L30.0 100.0V0Z',
    });
  });

  it('keeps the peaks of 20,000 samples in two points a pixel', () => {
    const values = fc.sample(fc.integer({ min: 1000, max: 3000 }), { seed: 1, numRuns: 20_000 });
    values[7_001] = 6150;
    values[13_333] = 20;
    const columns = values.map((value, at) => Math.floor(at / 50));
    const [run, ...others] = runsOf({ tSec: columns, xs: columns, columns }, values, 1);
    expect(others).toEqual([]);
    expect(run.length).toBeLessThanOrEqual(800);
    expect(run).toEqual([...run].sort((a, b) => a - b));
    expect(run).toEqual(expect.arrayContaining([7_001, 13_333]));
    for (let column = 0; column < 400; column++) {
      const all = values.slice(column * 50, column * 50 + 50);
      const kept = run.filter((at) => columns[at] === column).map((at) => values[at]);
      expect(rangeOf(kept)).toEqual([Math.min(...all), Math.max(...all)]);
    }
  });
});

describe('the readings', () => {
  const profile = toProfile(
    samples(
      {},
      { gasIndex: 0, setpointBar: 0.7 },
      { setpointBar: 1.3 },
      {},
      { gasIndex: 2, modeChange: 'oc' },
      { gasIndex: 0, modeChange: 'ccr' },
    ),
  );

  it('give the gas last switched to', () => {
    const gases = positions(profile.tSec).map((at) => gasAt(profile, at));
    expect(gases).toEqual([undefined, 0, 0, 0, 2, 0]);
  });

  it('give the last setpoint, and none during a bailout', () => {
    const setpoints = positions(profile.tSec).map((at) => setpointAt(profile, 'ccr', at));
    expect(setpoints).toEqual([_, 0.7, 1.3, 1.3, _, 1.3]);
  });
});

describe.each(['light', 'dark'])("the lines' colours in %s mode", (scheme) => {
  const lines = ['link', 'temperature', 'ndl', 'ppo2', 'cns', 'deco', 'tts'];
  const rgb = (token) =>
    palette[scheme][token].match(/\w\w/g).map((hex) => parseInt(hex, 16) / 255);

  function hue(token) {
    const [red, green, blue] = rgb(token);
    return (Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue) * 180) / Math.PI;
  }

  function luminance(token) {
    const [red, green, blue] = rgb(token).map((part) => ((part + 0.055) / 1.055) ** 2.4);
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
  }

  it('differ in hue', () => {
    const hues = lines.map(hue).sort((a, b) => a - b);
    const steps = hues.map((degrees, at) => (hues[at + 1] ?? hues[0] + 360) - degrees);
    expect(Math.min(...steps)).toBeGreaterThan(20);
  });

  it.each([...lines, 'tank'])('let a label in %s be read on a card', (token) => {
    const ratio = luminance(token) / luminance('card');
    expect(Math.max(ratio, 1 / ratio)).toBeGreaterThanOrEqual(4.5);
  });
});

describe('the axes', () => {
  it('have round ticks', () => {
    expect(ticksUpTo(32, 4)).toEqual([0, 10, 20, 30]);
    expect(ticksUpTo(7, 4)).toEqual([0, 2, 4, 6]);
    expect(ticksUpTo(0, 4)).toEqual([0]);
  });

  it('place a series that never changes', () => {
    expect(scale(rangeOf([20, _, 20]), [100, 0])(20)).toBe(100);
  });

  it('lead from any time to the nearest sample', () => {
    const found = [-5, 4, 6, 39, 41, 999].map((sec) => nearestSample([0, 10, 20, 60], sec));
    expect(found).toEqual([0, 0, 1, 2, 3, 3]);
  });
});

import { describe, expect, it } from '@jest/globals';
import * as fc from 'fast-check';

import { outlineOf, runsOf, scale, ticksUpTo } from '@/features/profile/geometry';
import { nearestSample, readingAt, tracesOf } from '@/features/profile/traces';
import { toProfile } from '@/models/profile';
import { rangeOf } from '@/models/series';

import { samples } from '../support/samples';

const _ = null;

const traces = (parts, mode = 'oc') => tracesOf(toProfile(samples(...parts)), mode);
const temperatures = (...values) => traces(values.map((tempC) => ({ tempC })))[0];
const positions = (values) => [...values.keys()];
const runs = ({ values, stride }) => runsOf(positions(values), values, stride);
const readings = (trace) => positions(trace.values).map((at) => readingAt(trace, at));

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
  it('breaks at a gap, where there is no reading either', () => {
    const trace = temperatures(20, 19, 18, _, 17, 16);
    expect(runs(trace)).toEqual([
      [0, 1, 2],
      [4, 5],
    ]);
    expect(readings(trace)).toEqual([0, 1, 2, _, 4, 5]);
  });

  it('is unbroken where a value is logged at every third sample', () => {
    const trace = temperatures(_, 20, _, _, 19, _, _, 18, _);
    expect(runs(trace)).toEqual([[1, 4, 7]]);
    expect(readings(trace)).toEqual([_, 1, 1, 1, 4, 4, 4, 7, 7]);
  });

  it('breaks where sparse logging misses a reading', () => {
    const trace = temperatures(20, _, 19, _, 18, _, _, _, 17);
    expect(runs(trace)).toEqual([[0, 2, 4], [8]]);
    expect(readings(trace)).toEqual([0, 0, 2, 2, 4, 4, _, _, 8]);
  });

  it('does not join two lone readings', () => {
    expect(runs(temperatures(20, _, _, _, 19))).toEqual([[0], [4]]);
  });

  it('is drawn as a path for each run', () => {
    const xs = [0, 10, 20, 30];
    expect(outlineOf({ xs, columns: xs }, [1, 2, _, 4], 1, scale([0, 4], [0, 100]))).toEqual({
      line: 'M0.0 25.0L10.0 50.0h0M30.0 100.0h0',
      area: 'M0.0 0L0.0 25.0L10.0 50.0V0ZM30.0 0L30.0 100.0V0Z',
    });
  });

  it('keeps the peaks of 20,000 samples in two points a pixel', () => {
    const values = fc.sample(fc.integer({ min: 1000, max: 3000 }), { seed: 1, numRuns: 20_000 });
    values[7_001] = 6150;
    values[13_333] = 20;
    const columns = values.map((value, at) => Math.floor(at / 50));
    const [run, ...others] = runsOf(columns, values, 1);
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

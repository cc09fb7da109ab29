import type { Range, Series } from '@/models/series';

export type Scale = (value: number) => number;

export function scale([low, high]: Range, [from, to]: Range): Scale {
  const factor = (to - from) / (high - low || 1);
  return (value) => from + (value - low) * factor;
}

/** Round values from 0 up to the limit, in at most that many steps. */
export function ticksUpTo(limit: number, mostSteps: number): number[] {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(1, limit / mostSteps)));
  const step =
    magnitude * ([1, 2, 5].find((size) => limit / (size * magnitude) <= mostSteps) ?? 10);
  return Array.from({ length: Math.floor(limit / step) + 1 }, (_, tick) => tick * step);
}

/**
 * The unbroken runs of a series, as sample positions. Of the samples in one pixel column only the
 * lowest and the highest stay, so a long dive draws quickly and keeps its peaks.
 */
export function runsOf({ tSec, columns }: Plot, values: Series, reachSec: number): number[][] {
  const runs: number[][] = [];
  let [last, lowest, highest] = [-1, -1, -1];

  function closeColumn(): void {
    if (last < 0) return;
    const run = runs[runs.length - 1];
    run.push(Math.min(lowest, highest));
    if (lowest !== highest) run.push(Math.max(lowest, highest));
  }

  for (let at = 0; at < values.length; at++) {
    const value = values[at];
    if (value === null) continue;
    const isAfterGap = last < 0 || (at - last > 1 && tSec[at] - tSec[last] > reachSec);
    if (isAfterGap || columns[at] !== columns[last]) {
      closeColumn();
      if (isAfterGap) runs.push([]);
      lowest = highest = at;
    } else if (value < (values[lowest] as number)) lowest = at;
    else if (value > (values[highest] as number)) highest = at;
    last = at;
  }
  closeColumn();
  return runs;
}

export interface Plot {
  /** Of each sample. */
  tSec: readonly number[];
  xs: readonly number[];
  columns: readonly number[];
}

export function plotOf(tSec: readonly number[], x: Scale): Plot {
  const xs = tSec.map(x);
  return { tSec, xs, columns: xs.map(Math.floor) };
}

export interface Outline {
  line: string;
  /** The same, closed against the baseline. */
  area: string;
}

export function outlineOf(plot: Plot, values: Series, reachSec: number, y: Scale): Outline {
  const { xs } = plot;
  const outline = { line: '', area: '' };
  for (const run of runsOf(plot, values, reachSec)) {
    const points = run.map((at) => `${xs[at].toFixed(1)} ${y(values[at] as number).toFixed(1)}`);
    // The closing stub gives a lone reading a dot.
    outline.line += `M${points.join('L')}h0`;
    outline.area += `M${xs[run[0]].toFixed(1)} ${y(0)}L${points.join('L')}V${y(0)}Z`;
  }
  return outline;
}

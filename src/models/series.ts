/** One value a sample; null where that sample has none. */
export type Series<Value = number> = (Value | null)[];

export type Range = readonly [low: number, high: number];

export function rangeOf(...serieses: Series[]): Range {
  let [low, high] = [Infinity, -Infinity];
  for (const series of serieses) {
    for (let at = 0; at < series.length; at++) {
      const value = series[at];
      if (value === null) continue;
      if (value < low) low = value;
      if (value > high) high = value;
    }
  }
  return [low, high];
}

/** The greatest value above zero, or null if there is none. */
export function peakOf(series: Series = []): number | null {
  const [, high] = rangeOf(series);
  return high > 0 ? high : null;
}

/**
 * Samples from one reading to the next, since computers log some values less often than depth. It is
 * the commonest distance; one that never repeats is a gap, not a habit.
 */
export function usualStride(series: Series): number {
  const counts = new Uint32Array(series.length);
  let usual = 1;
  let usualCount = 1;
  for (let at = 0, last = -1; at < series.length; at++) {
    if (series[at] === null) continue;
    if (last >= 0 && ++counts[at - last] > usualCount) {
      usual = at - last;
      usualCount = counts[usual];
    }
    last = at;
  }
  return usual;
}

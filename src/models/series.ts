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

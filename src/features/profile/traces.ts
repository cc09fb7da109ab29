import { realNdl } from '@/models/ndl';
import type { Profile } from '@/models/profile';
import type { DiveMode } from '@/models/sample';
import { usualStride, type Series } from '@/models/series';

export type Overlay = 'temperature' | 'ndl' | 'ppo2' | 'cns' | 'deco' | 'tts' | 'tank';

/** One line that can be laid over the depth. An overlay can have several. */
export interface Trace {
  overlay: Overlay;
  kind: Exclude<Overlay, 'deco'> | 'ceiling' | 'stop';
  tankIndex?: number;
  values: Series;
  stride: number;
}

/** Only what the samples hold. */
export function tracesOf(profile: Profile, mode: DiveMode): Trace[] {
  const candidates: (Omit<Trace, 'values' | 'stride'> & { values?: Series })[] = [
    { overlay: 'temperature', kind: 'temperature', values: profile.tempC },
    { overlay: 'ndl', kind: 'ndl', values: realNdl(profile, mode) },
    { overlay: 'ppo2', kind: 'ppo2', values: profile.ppo2Bar },
    { overlay: 'cns', kind: 'cns', values: profile.cnsPct },
    { overlay: 'deco', kind: 'ceiling', values: profile.ceilingM },
    { overlay: 'deco', kind: 'stop', values: profile.stopDepthM },
    { overlay: 'tts', kind: 'tts', values: profile.ttsSec },
    ...Object.entries(profile.tankBar).map(
      ([index, values]) =>
        ({ overlay: 'tank', kind: 'tank', tankIndex: Number(index), values }) as const,
    ),
  ];
  return candidates.flatMap(({ values, ...trace }) =>
    values ? [{ ...trace, values, stride: usualStride(values) }] : [],
  );
}

/** The sample whose reading still holds at this one; null in a gap. */
export function readingAt({ values, stride }: Trace, sample: number): number | null {
  for (let at = sample; at > sample - stride && at >= 0; at--) if (values[at] !== null) return at;
  return null;
}

export function nearestSample(times: readonly number[], tSec: number): number {
  let [low, high] = [0, times.length - 1];
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (times[middle] < tSec) low = middle;
    else high = middle;
  }
  return tSec - times[low] < times[high] - tSec ? low : high;
}

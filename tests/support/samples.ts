import { newSample, type Sample } from '@/models/sample';

export const AIR = { o2Pct: 21, hePct: 0 };
export const EAN50 = { o2Pct: 50, hePct: 0 };
export const TRIMIX = { o2Pct: 21, hePct: 35 };

/** Ten seconds apart and 10 m deep, unless they say otherwise. */
export function samples(...parts: Partial<Sample>[]): Sample[] {
  return parts.map((part, at) => ({ ...newSample(at * 10, 10), ...part }));
}

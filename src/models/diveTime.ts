import type { RecordedDive } from './dive';
import type { Sample } from './sample';

/** Anything shallower is the surface. */
export const SURFACE_DEPTH_M = 1;

/** The position of the last sample under water, or -1. */
export function lastUnderWater(samples: readonly Sample[]): number {
  return samples.findLastIndex((sample) => sample.depthM >= SURFACE_DEPTH_M);
}

/** The time under water, without the surface time-out that many computers go on recording. */
export function diveTimeSec(dive: RecordedDive): number {
  const { samples, rawDurationSec } = dive;
  if (dive.mode === 'freedive') return Math.round(rawDurationSec);
  const lastWet = lastUnderWater(samples);
  if (lastWet < 0 || lastWet === samples.length - 1) return Math.round(rawDurationSec);
  const surfacedSec = samples[lastWet + 1].tSec;
  return Math.round(
    dive.durationIsWholeMinutes ? surfacedSec : Math.min(surfacedSec, rawDurationSec),
  );
}

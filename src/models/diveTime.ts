import type { RecordedDive } from './dive';

const SURFACE_DEPTH_M = 1;

/** The time under water, without the surface time-out that many computers go on recording. */
export function diveTimeSec(dive: RecordedDive): number {
  const { samples, rawDurationSec } = dive;
  if (dive.mode === 'freedive') return Math.round(rawDurationSec);
  const lastWet = samples.findLastIndex((sample) => sample.depthM >= SURFACE_DEPTH_M);
  if (lastWet < 0 || lastWet === samples.length - 1) return Math.round(rawDurationSec);
  const surfacedSec = samples[lastWet + 1].tSec;
  return Math.round(
    dive.durationIsWholeMinutes ? surfacedSec : Math.min(surfacedSec, rawDurationSec),
  );
}

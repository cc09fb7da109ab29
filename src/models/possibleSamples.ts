import { BOUNDS, ifWithin, isWithin } from './bounds';
import { addEvent, UNKNOWN_GAS, type Sample, type TankReading } from './sample';

/**
 * Drops each sample whose time or depth is impossible, and each impossible value of the others.
 * `keptGasIndexes` gives the place that each recorded gas has among the possible ones.
 */
export function possibleSamples(
  samples: readonly Sample[],
  keptGasIndexes: readonly (number | undefined)[],
): Sample[] {
  const [shallowestM, deepestM] = BOUNDS.depthM;
  const lastSec = BOUNDS.timeSec[1];
  const kept: Sample[] = [];
  let previousSec = 0;
  let gasIndex: number | null = null;
  for (let at = 0; at < samples.length; at++) {
    const sample = samples[at];
    const next = samples[at + 1] as Sample | undefined;
    const { tSec, depthM } = sample;
    // Kept, one time that leaps ahead would make all the later ones look too early.
    const leapsAhead =
      next !== undefined &&
      next.tSec < tSec &&
      next.tSec >= previousSec &&
      (samples[at + 2] ?? next).tSec < tSec;
    const isTimely = tSec >= previousSec && tSec <= lastSec && !leapsAhead;
    if (!isTimely || !(depthM >= shallowestM && depthM <= deepestM)) {
      if (next) handOn(sample, next);
      continue;
    }
    if (sample.gasIndex !== null) {
      const named: number = keptGasIndexes[sample.gasIndex] ?? UNKNOWN_GAS;
      sample.gasIndex = named === gasIndex ? null : named;
      gasIndex = named;
    }
    dropImpossibleValues(sample);
    kept.push(sample);
    previousSec = tSec;
  }
  return kept;
}

/** A switch is said only once, so it must outlive its sample. */
function handOn(dropped: Sample, next: Sample): void {
  next.gasIndex ??= dropped.gasIndex;
  next.modeChange ??= dropped.modeChange;
  for (const event of dropped.events) addEvent(next, event);
}

// Each field is named and most are null: without a JIT, a loop over their names is too slow.
function dropImpossibleValues(sample: Sample): void {
  const { tempC, ndlSec, ceilingM, stopDepthM, stopTimeSec, ttsSec } = sample;
  const { ppo2Bar, setpointBar, cnsPct, cellsBar, tankPressures } = sample;
  if (tempC !== null && !isWithin(tempC, BOUNDS.tempC)) sample.tempC = null;
  if (ndlSec !== null && !isWithin(ndlSec, BOUNDS.ndlSec)) sample.ndlSec = null;
  if (ceilingM !== null && !isWithin(ceilingM, BOUNDS.diveDepthM)) sample.ceilingM = null;
  if (stopDepthM !== null && !isWithin(stopDepthM, BOUNDS.diveDepthM)) sample.stopDepthM = null;
  if (stopTimeSec !== null && !isWithin(stopTimeSec, BOUNDS.timeSec)) sample.stopTimeSec = null;
  if (ttsSec !== null && !isWithin(ttsSec, BOUNDS.timeSec)) sample.ttsSec = null;
  if (ppo2Bar !== null && !isWithin(ppo2Bar, BOUNDS.ppo2Bar)) sample.ppo2Bar = null;
  if (setpointBar !== null && !isWithin(setpointBar, BOUNDS.setpointBar)) sample.setpointBar = null;
  if (cnsPct !== null && !isWithin(cnsPct, BOUNDS.cnsPct)) sample.cnsPct = null;
  if (cellsBar.length > 0 && !cellsBar.every(isPossibleCell)) {
    sample.cellsBar = cellsBar.map((bar) => ifWithin(bar, BOUNDS.ppo2Bar));
  }
  if (tankPressures.length > 0 && !tankPressures.every(isPossibleReading)) {
    sample.tankPressures = tankPressures.filter(isPossibleReading);
  }
}

function isPossibleCell(bar: number | null): boolean {
  return bar === null || isWithin(bar, BOUNDS.ppo2Bar);
}

function isPossibleReading({ bar }: TankReading): boolean {
  return isWithin(bar, BOUNDS.tankBar);
}

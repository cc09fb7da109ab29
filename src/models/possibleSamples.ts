import { BOUNDS, ifWithin } from './bounds';
import { addEvent, UNKNOWN_GAS, type Sample, type TankReading } from './sample';

// Without a JIT, a call or a look-up for each value would take as long as the parser does.
const [LEAST_DEPTH_M, MOST_DEPTH_M] = BOUNDS.depthM;
const [LEAST_TEMP_C, MOST_TEMP_C] = BOUNDS.tempC;
const [, MOST_SEC] = BOUNDS.timeSec;
const [, MOST_NDL_SEC] = BOUNDS.ndlSec;
const [, MOST_PPO2_BAR] = BOUNDS.ppo2Bar;
const [, MOST_CNS_PCT] = BOUNDS.cnsPct;
const [, MOST_TANK_BAR] = BOUNDS.tankBar;

/**
 * Drops each sample whose time or depth is impossible, and each impossible value of the others.
 * `keptGasIndexes` gives the place that each recorded gas has among the possible ones.
 */
export function possibleSamples(
  samples: readonly Sample[],
  keptGasIndexes: readonly (number | undefined)[],
): Sample[] {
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
    const isTimely = tSec >= previousSec && tSec <= MOST_SEC && !leapsAhead;
    if (!isTimely || !(depthM >= LEAST_DEPTH_M && depthM <= MOST_DEPTH_M)) {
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

function dropImpossibleValues(sample: Sample): void {
  const { tempC, ndlSec, ceilingM, stopDepthM, stopTimeSec, ttsSec } = sample;
  const { ppo2Bar, setpointBar, cnsPct, cellsBar, tankPressures } = sample;
  if (tempC !== null && !(tempC >= LEAST_TEMP_C && tempC <= MOST_TEMP_C)) sample.tempC = null;
  if (ndlSec !== null && !(ndlSec >= 0 && ndlSec <= MOST_NDL_SEC)) sample.ndlSec = null;
  if (ttsSec !== null && !(ttsSec >= 0 && ttsSec <= MOST_SEC)) sample.ttsSec = null;
  if (ppo2Bar !== null && !(ppo2Bar >= 0 && ppo2Bar <= MOST_PPO2_BAR)) sample.ppo2Bar = null;
  if (cnsPct !== null && !(cnsPct >= 0 && cnsPct <= MOST_CNS_PCT)) sample.cnsPct = null;
  for (let at = 0; at < tankPressures.length; at++) {
    const { bar } = tankPressures[at];
    if (!(bar >= 0 && bar <= MOST_TANK_BAR)) dropReading(sample, tankPressures[at]);
  }
  // The rest are absent from most samples.
  if (ceilingM !== null) sample.ceilingM = ifWithin(ceilingM, BOUNDS.diveDepthM);
  if (stopDepthM !== null) sample.stopDepthM = ifWithin(stopDepthM, BOUNDS.diveDepthM);
  if (stopTimeSec !== null) sample.stopTimeSec = ifWithin(stopTimeSec, BOUNDS.timeSec);
  if (setpointBar !== null) sample.setpointBar = ifWithin(setpointBar, BOUNDS.setpointBar);
  if (cellsBar.length > 0) sample.cellsBar = cellsBar.map(possibleCell);
}

function dropReading(sample: Sample, reading: TankReading): void {
  sample.tankPressures = sample.tankPressures.filter((other) => other !== reading);
}

function possibleCell(bar: number | null): number | null {
  return ifWithin(bar, BOUNDS.ppo2Bar);
}

import type { RecordedDive, RecordedGas, Tank } from './dive';
import { SURFACE_DEPTH_M } from './diveTime';
import { isLoop, UNKNOWN_GAS, type DiveMode } from './sample';
import { isSameMix } from './tankGas';

const LEAST_FALL_BAR = 2;
// Faster than a tank falls by cooling.
const LEAST_BAR_PER_SEC = 0.5 / 60;
// More than a difference in depth explains.
const LEAST_TIMES_FASTER = 5;

/** A run of samples, up to but without `to`, on one gas and in one mode. */
interface Stretch {
  from: number;
  to: number;
  mode: DiveMode;
  /** Null before a gas is named. */
  gasIndex: number | null;
}

/** Links the tanks that the record links to no gas, where the dive leaves little doubt. */
export function inferTankGases(tanks: Tank[], dive: RecordedDive): void {
  const unlinked = tanks.filter(({ gasIndex, role }) => gasIndex === null && role !== 'oxygen');
  if (unlinked.length === 0) return;
  const { gases = [] } = dive;
  const stretches = stretchesOf(dive);
  const onLoop = stretches.flatMap(({ mode, gasIndex }) => (isLoop(mode) ? (gasIndex ?? []) : []));
  const hasOtherGas = stretches.some(
    ({ mode, gasIndex }) => mode === 'ccr' || gasIndex === UNKNOWN_GAS,
  );
  const soleGas = hasOtherGas ? null : soleMix([...gases.keys()], gases);
  for (const tank of unlinked) {
    tank.gasIndex =
      tank.role === 'diluent'
        ? soleMix(onLoop, gases)
        : (soleGas ?? drainedGas(tank.index, dive, stretches));
  }
}

function soleMix(indexes: number[], gases: RecordedGas[]): number | null {
  const [first = null] = indexes;
  if (first === null || indexes.includes(UNKNOWN_GAS)) return null;
  return indexes.every((index) => isSameMix(gases[index], gases[first])) ? first : null;
}

function stretchesOf({ samples, mode }: RecordedDive): Stretch[] {
  let current: Stretch = { from: 0, to: samples.length, mode, gasIndex: null };
  const stretches = [current];
  for (let at = 0; at < samples.length; at++) {
    const { gasIndex, modeChange } = samples[at];
    if (gasIndex === null && modeChange === null) continue;
    current.to = at;
    current = {
      from: at,
      to: samples.length,
      mode: modeChange ?? current.mode,
      gasIndex: gasIndex ?? current.gasIndex,
    };
    stretches.push(current);
  }
  return stretches;
}

interface Fall {
  gasIndex: number;
  bar: number;
  sec: number;
}

/** The gas on which the tank fell far faster than in the rest of the dive. */
function drainedGas(tankIndex: number, dive: RecordedDive, stretches: Stretch[]): number | null {
  const { gases = [] } = dive;
  const byGas: Fall[] = [];
  const whole = { bar: 0, sec: 0 };
  for (const stretch of stretches) {
    const { bar, sec } = fallIn(stretch, tankIndex, dive);
    whole.bar += bar;
    whole.sec += sec;
    const { gasIndex, mode } = stretch;
    if (gasIndex === null || gasIndex === UNKNOWN_GAS || mode === 'ccr') continue;
    const fall = byGas.find((other) => isSameMix(gases[other.gasIndex], gases[gasIndex]));
    if (fall) Object.assign(fall, { bar: fall.bar + bar, sec: fall.sec + sec });
    else byGas.push({ gasIndex, bar, sec });
  }
  const [most] = byGas.sort((a, b) => b.bar - a.bar);
  if (!most || most.bar < LEAST_FALL_BAR) return null;
  const restSec = whole.sec - most.sec;
  const restBarPerSec = restSec > 0 ? (whole.bar - most.bar) / restSec : 0;
  const leastBarPerSec = Math.max(LEAST_BAR_PER_SEC, LEAST_TIMES_FASTER * restBarPerSec);
  return most.bar / most.sec >= leastBarPerSec ? most.gasIndex : null;
}

/** From the stretch's first reading under water to its last. */
function fallIn(
  { from, to }: Stretch,
  tankIndex: number,
  { samples }: RecordedDive,
): Pick<Fall, 'bar' | 'sec'> {
  const barAt = (at: number): number | undefined =>
    samples[at].depthM >= SURFACE_DEPTH_M
      ? samples[at].tankPressures.find((reading) => reading.tankIndex === tankIndex)?.bar
      : undefined;
  let first = from;
  let last = to - 1;
  while (first < last && barAt(first) === undefined) first++;
  while (first < last && barAt(last) === undefined) last--;
  if (first >= last) return { bar: 0, sec: 0 };
  return {
    bar: (barAt(first) ?? 0) - (barAt(last) ?? 0),
    sec: samples[last].tSec - samples[first].tSec,
  };
}

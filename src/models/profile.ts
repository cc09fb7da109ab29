import type { DiveEvent } from './diveEvent';
import type { DiveMode, Sample, StopKind } from './sample';
import type { Series } from './series';

type Measure =
  | 'tempC'
  | 'ndlSec'
  | 'ceilingM'
  | 'stopDepthM'
  | 'stopTimeSec'
  | 'ttsSec'
  | 'ppo2Bar'
  | 'setpointBar'
  | 'cnsPct';

/**
 * A dive's samples as columns, which is how they are stored, drawn and exported. A series that no
 * sample has is absent. The records are keyed by sample position, but `tankBar` by tank index.
 */
export interface Profile extends Partial<Record<Measure, Series>> {
  tSec: number[];
  depthM: number[];
  stopKind?: Series<StopKind>;
  tankBar: Record<number, Series>;
  cellBar: Series[];
  gasSwitches: Record<number, number>;
  modeChanges: Record<number, DiveMode>;
  events: Record<number, readonly DiveEvent[]>;
}

// Finer than any sensor, and it spares the store the long tails of unit conversions.
const STEPS_PER_UNIT = 10_000;

const { round } = Math;

function trim(value: number): number {
  return (value | 0) === value ? value : round(value * STEPS_PER_UNIT) / STEPS_PER_UNIT;
}

export function toProfile(samples: readonly Sample[]): Profile {
  const { length } = samples;
  const blank = <Value>(): Series<Value> => new Array(length).fill(null);
  const profile: Profile = {
    tSec: new Array(length).fill(0),
    depthM: new Array(length).fill(0),
    tankBar: {},
    cellBar: [],
    gasSwitches: {},
    modeChanges: {},
    events: {},
  };
  // Each field is named: without a JIT, a loop over their names takes twice as long.
  for (let at = 0; at < length; at++) {
    const {
      tSec,
      depthM,
      tempC,
      ndlSec,
      ceilingM,
      stopKind,
      stopDepthM,
      stopTimeSec,
      ttsSec,
      ppo2Bar,
      setpointBar,
      cnsPct,
      gasIndex,
      modeChange,
      events,
      tankPressures,
      cellsBar,
    } = samples[at];
    profile.tSec[at] = trim(tSec);
    profile.depthM[at] = trim(depthM);
    if (tempC !== null) (profile.tempC ??= blank())[at] = trim(tempC);
    if (ndlSec !== null) (profile.ndlSec ??= blank())[at] = trim(ndlSec);
    if (ceilingM !== null) (profile.ceilingM ??= blank())[at] = trim(ceilingM);
    if (stopDepthM !== null) (profile.stopDepthM ??= blank())[at] = trim(stopDepthM);
    if (stopTimeSec !== null) (profile.stopTimeSec ??= blank())[at] = trim(stopTimeSec);
    if (ttsSec !== null) (profile.ttsSec ??= blank())[at] = trim(ttsSec);
    if (ppo2Bar !== null) (profile.ppo2Bar ??= blank())[at] = trim(ppo2Bar);
    if (setpointBar !== null) (profile.setpointBar ??= blank())[at] = trim(setpointBar);
    if (cnsPct !== null) (profile.cnsPct ??= blank())[at] = trim(cnsPct);
    if (stopKind !== null) (profile.stopKind ??= blank())[at] = stopKind;
    if (gasIndex !== null) profile.gasSwitches[at] = gasIndex;
    if (modeChange !== null) profile.modeChanges[at] = modeChange;
    if (events.length > 0) profile.events[at] = events;
    for (let reading = 0; reading < tankPressures.length; reading++) {
      const { tankIndex, bar } = tankPressures[reading];
      (profile.tankBar[tankIndex] ??= blank())[at] = trim(bar);
    }
    for (let cell = 0; cell < cellsBar.length; cell++) {
      const bar = cellsBar[cell];
      (profile.cellBar[cell] ??= blank())[at] = bar === null ? null : trim(bar);
    }
  }
  return profile;
}

export function packProfile(profile: Profile): string {
  return JSON.stringify(profile);
}

export function unpackProfile(packed: string): Profile {
  return JSON.parse(packed) as Profile;
}

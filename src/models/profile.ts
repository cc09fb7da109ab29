import type { DiveMode, Sample, StopKind } from './sample';
import type { Series } from './series';

const MEASURES = [
  'tempC',
  'ndlSec',
  'ceilingM',
  'stopDepthM',
  'stopTimeSec',
  'ttsSec',
  'ppo2Bar',
  'setpointBar',
  'cnsPct',
] as const;

/**
 * A dive's samples as columns, which is how they are stored, drawn and exported. A series that no
 * sample has is absent. The records are keyed by sample position, but `tankBar` by tank index.
 */
export interface Profile extends Partial<Record<(typeof MEASURES)[number], Series>> {
  tSec: number[];
  depthM: number[];
  stopKind?: Series<StopKind>;
  tankBar: Record<number, Series>;
  cellBar: Series[];
  gasSwitches: Record<number, number>;
  modeChanges: Record<number, DiveMode>;
  events: Record<number, readonly string[]>;
}

// Finer than any sensor, and it spares the store the long tails of unit conversions.
const STEPS_PER_UNIT = 10_000;

export function toProfile(samples: readonly Sample[]): Profile {
  const { round } = Math;
  const trim = (value: number): number => round(value * STEPS_PER_UNIT) / STEPS_PER_UNIT;
  const blank = <Value>(): Series<Value> => new Array(samples.length).fill(null);
  const profile: Profile = {
    tSec: samples.map((sample) => trim(sample.tSec)),
    depthM: samples.map((sample) => trim(sample.depthM)),
    tankBar: {},
    cellBar: [],
    gasSwitches: {},
    modeChanges: {},
    events: {},
  };
  for (const measure of MEASURES) {
    let series: Series | undefined;
    for (let at = 0; at < samples.length; at++) {
      const value = samples[at][measure];
      if (value !== null) (series ??= blank())[at] = trim(value);
    }
    if (series) profile[measure] = series;
  }
  samples.forEach(({ stopKind, gasIndex, modeChange, events, tankPressures, cellsBar }, at) => {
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
  });
  return profile;
}

export function packProfile(profile: Profile): string {
  return JSON.stringify(profile);
}

export function unpackProfile(packed: string): Profile {
  return JSON.parse(packed) as Profile;
}

import type { DiveEvent } from './diveEvent';

export type DiveMode = 'oc' | 'ccr' | 'scr' | 'gauge' | 'freedive' | 'unknown';
export type StopKind = 'deco' | 'safety' | 'deep';

/** In place of a gas index: a switch to a gas whose recorded mix is impossible. */
export const UNKNOWN_GAS = -1;

export interface TankReading {
  tankIndex: number;
  bar: number;
}

/** One moment of a dive, in SI units. Null means that the computer did not record it. */
export interface Sample {
  tSec: number;
  depthM: number;
  tempC: number | null;
  /** As recorded, markers included: `realNdl` says which values are limits. */
  ndlSec: number | null;
  ceilingM: number | null;
  stopKind: StopKind | null;
  stopDepthM: number | null;
  stopTimeSec: number | null;
  ttsSec: number | null;
  ppo2Bar: number | null;
  setpointBar: number | null;
  cnsPct: number | null;
  /** The gas switched to: set on the first sample that names a gas, and on each change. */
  gasIndex: number | null;
  /** Set only where the diver leaves or rejoins the loop, or starts off the dive's own mode. */
  modeChange: DiveMode | null;
  /** ppO2 by oxygen cell, in the computer's cell order. */
  cellsBar: readonly (number | null)[];
  tankPressures: readonly TankReading[];
  events: readonly DiveEvent[];
}

const NONE: readonly never[] = Object.freeze([]);

export function isLoop(mode: DiveMode): boolean {
  return mode === 'ccr' || mode === 'scr';
}

export function newSample(tSec: number, depthM: number): Sample {
  return {
    tSec,
    depthM,
    tempC: null,
    ndlSec: null,
    ceilingM: null,
    stopKind: null,
    stopDepthM: null,
    stopTimeSec: null,
    ttsSec: null,
    ppo2Bar: null,
    setpointBar: null,
    cnsPct: null,
    gasIndex: null,
    modeChange: null,
    cellsBar: NONE,
    tankPressures: NONE,
    events: NONE,
  };
}

export function addEvent(sample: Sample, event: DiveEvent): void {
  if (!sample.events.includes(event)) sample.events = [...sample.events, event];
}

/** The median of the cells that gave a reading, which is how a rebreather votes. */
export function votedPpo2(cellsBar: readonly (number | null)[]): number | null {
  const live = cellsBar.filter((bar): bar is number => !!bar).sort((a, b) => a - b);
  if (live.length === 0) return null;
  return (live[(live.length - 1) >> 1] + live[live.length >> 1]) / 2;
}

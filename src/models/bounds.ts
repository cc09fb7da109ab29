/** The least and the greatest, both included. */
export type Bounds = readonly [number, number];

/**
 * What a dive computer can truly have measured. They are generous: they catch a garbled or erased
 * field, and must never catch a record dive, a chamber test or a computer left in the sun.
 */
export const BOUNDS = {
  // Sensors read a little under zero at the surface.
  depthM: [-10, 500],
  diveDepthM: [0, 500],
  timeSec: [0, 7 * 24 * 3600],
  // Markers for "no limit" are kept as recorded.
  ndlSec: [0, 2 ** 32],
  tempC: [-50, 80],
  ppo2Bar: [0, 20],
  setpointBar: [0, 3],
  cnsPct: [0, 10_000],
  tankBar: [0, 500],
  workingBar: [1, 500],
  volumeL: [0.1, 200],
  surfacePressureBar: [0.3, 1.5],
  densityKgM3: [900, 1300],
  gradientFactor: [1, 200],
  diveNumber: [0, 1_000_000],
  o2Pct: [1, 100],
} as const satisfies Record<string, Bounds>;

export function isWithin(value: number, bounds: Bounds): boolean {
  return value >= bounds[0] && value <= bounds[1];
}

/** Null for a value that is absent or impossible. */
export function ifWithin(value: number | null | undefined, bounds: Bounds): number | null {
  return typeof value === 'number' && isWithin(value, bounds) ? value : null;
}

export function clamp(value: number, [least, greatest]: Bounds): number {
  return value >= least ? Math.min(value, greatest) : least;
}

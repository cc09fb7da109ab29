/** The computer counts its seconds from the start of 2008, UTC. */
export const EPOCH_SEC = 1_199_145_600;

// A dive is a summary and then its "records": each is one sample or one GPS position.
export const SUMMARY_SIZE = 54;
export const SHORT_RECORD_SIZE = 54;
export const LONG_RECORD_SIZE = 64;

export const SUMMARY = {
  recordCount: 1,
  start: 7,
  airPressure: 11,
  maxDepth: 21,
  water: 34,
  firmware: 42,
  /** Twice the row of the zone table. */
  doubledZone: 48,
  avgDepth: 49,
};

export const RECORD = {
  time: 2,
  depth: 6,
  temp: 8,
  oxygen: 10,
  helium: 11,
  algorithm: 14,
  gfHigh: 15,
  gfLow: 16,
  mode: 18,
  setpoint: 19,
  stopDepth: 21,
  stopTime: 23,
  /** The no-deco limit, or with a stop the time to surface. */
  countdown: 25,
  apos3Countdown: 23,
  cns: 29,
  transmitter: 47,
  pressure: 49,
  kind: 52,
  diveNumber: 56,
  trailerMark: 58,
};

/** The firmware is called APOS. Its version 4 brought longer records and time zones. */
export function isApos3(firmware: number): boolean {
  return firmware < 40_000_000;
}

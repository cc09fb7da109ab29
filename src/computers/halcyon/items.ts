// A record is a run of items, each starting with its type and its size. Offsets count from there.
// `size` is the least that an item may have: later firmware can add fields.

/** Stamps count seconds from here, in UTC. */
export const START_OF_2021_SEC = 1_609_459_200;

export const LOG_VERSION = { type: 0x0f, size: 4, major: 2, minor: 3 };
// prettier-ignore
export const HEADER = { type: 0x01, size: 64, intervalSec: 10, mode: 13, zoneHours: 14, surfaceMbar: 16, number: 18, startStamp: 24 };
export const FOOTER = { type: 0x0c, size: 16, endStamp: 8 };
export const DEPTH = { type: 0x03, size: 4, cm: 2 };
export const TEMPERATURE = { type: 0x04, size: 4, tenthsC: 2 };
export const DECO = { type: 0x0a, size: 16, ndlMin: 2, ceilingM: 3, cnsPct: 4, ttsSec: 8 };
export const GRADIENT_FACTORS = { type: 0x0b, size: 4, low: 2, high: 3 };
export const GAS_ROW = { type: 0x11, size: 8, gasId: 2, o2Pct: 3, hePct: 4, isOn: 5 };
export const MIX_SWITCH = { type: 0x02, size: 4, o2Pct: 2, hePct: 3 };
export const GAS_POD = { type: 0x06, size: 12, gasId: 2, tenthsBar: 6, serial: 8 };
export const LONE_POD = { type: 0x12, size: 8, slot: 2, hundredthsBar: 6 };
export const CIRCUIT = { type: 0x05, size: 4, isClosed: 2 };
export const CELL_BOARD = { type: 0x09, size: 8, cells: 2 };
export const REBREATHER = { type: 0x0d, size: 12, cells: 2, oxygenTenthsBar: 8, serial: 10 };

/** By type, for the items that are read. All others are skipped, whatever their size. */
export const LEAST_SIZES = new Uint8Array(256);
for (const { type, size } of [
  LOG_VERSION,
  HEADER,
  FOOTER,
  DEPTH,
  TEMPERATURE,
  DECO,
  GRADIENT_FACTORS,
  GAS_ROW,
  MIX_SWITCH,
  GAS_POD,
  LONE_POD,
  CIRCUIT,
  CELL_BOARD,
  REBREATHER,
]) {
  LEAST_SIZES[type] = size;
}

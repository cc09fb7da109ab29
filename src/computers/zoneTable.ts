/** Minutes east of UTC. Seac and Ratio computers both name a time zone by its row in this list. */
// prettier-ignore
const OFFSETS_MIN: readonly number[] = [
  -720, -660, -600, -570, -540, -480, -420, -360, -300, -270,
  -240, -210, -180, -120,  -60,    0,   60,  120,  180,  210,
   240,  270,  300,  330,  345,  360,  390,  420,  480,  525,
   540,  570,  585,  600,  630,  660,  690,  720,  765,  780,
   825,  840,
];

export interface Zone {
  row: number;
  offsetMin: number;
}

/** Null for a row that the list lacks. */
export function offsetOfZone(row: number): number | null {
  return OFFSETS_MIN[row] ?? null;
}

export function nearestZone(offsetMin: number): Zone {
  const distances = OFFSETS_MIN.map((offset) => Math.abs(offset - offsetMin));
  const row = distances.indexOf(Math.min(...distances));
  return { row, offsetMin: OFFSETS_MIN[row] };
}

import { Fault } from '@/models/fault';
import type { DiveMode } from '@/models/sample';
import { crc16Ccitt } from '@/wire/checksums';

import { indexLayoutOf, type Format } from './formats';

/** Offsets from the start of a dive's body. A field that is left out is not recorded. */
interface SummaryLayout {
  formats: readonly Format[];
  /** With the checksum, which is its last two bytes. */
  size: number;
  wordCount: number;
  rate?: number;
  duration: number;
  maxDepth: number;
  meanDepth?: number;
  minTemp: number;
  airPressure?: number;
  oxygen?: readonly number[];
}

export interface Summary extends SummaryLayout {
  format: Format;
  mode: DiveMode;
}

// prettier-ignore
const SCUBA: readonly SummaryLayout[] = [
  { formats: [0], size: 90, wordCount: 10, duration: 20, maxDepth: 73, meanDepth: 75, minTemp: 77, airPressure: 30, oxygen: [27, 29] },
  { formats: [1, 2], size: 92, wordCount: 10, duration: 20, maxDepth: 73, meanDepth: 75, minTemp: 77, airPressure: 30, oxygen: [27, 29] },
  { formats: [3], size: 92, wordCount: 10, duration: 20, maxDepth: 73, meanDepth: 75, minTemp: 77, airPressure: 30, oxygen: [27, 29, 88] },
  { formats: [4], size: 82, wordCount: 2, rate: 10, duration: 11, maxDepth: 66, meanDepth: 68, minTemp: 70, airPressure: 23, oxygen: [18, 20, 22] },
  { formats: [5], size: 83, wordCount: 2, duration: 11, maxDepth: 66, meanDepth: 68, minTemp: 70, airPressure: 23, oxygen: [18, 20, 22] },
];

// prettier-ignore
const FREEDIVE: readonly SummaryLayout[] = [
  { formats: [0], size: 34, wordCount: 10, duration: 20, maxDepth: 23, minTemp: 25 },
  { formats: [1, 2, 3], size: 38, wordCount: 10, duration: 20, maxDepth: 23, minTemp: 25 },
  { formats: [4, 5], size: 27, wordCount: 2, rate: 10, duration: 11, maxDepth: 15, minTemp: 17 },
];

// prettier-ignore
const GAUGE: readonly SummaryLayout[] = [
  { formats: [0], size: 38, wordCount: 10, duration: 20, maxDepth: 24, meanDepth: 26, minTemp: 28, airPressure: 22 },
  { formats: [1, 2, 3], size: 40, wordCount: 10, duration: 20, maxDepth: 24, meanDepth: 26, minTemp: 28, airPressure: 22 },
  { formats: [4, 5], size: 28, wordCount: 2, rate: 10, duration: 11, maxDepth: 15, meanDepth: 17, minTemp: 19, airPressure: 13 },
];

const ADVANCED_FREEDIVE: readonly SummaryLayout[] = [
  { formats: [4], size: 28, wordCount: 2, rate: 10, duration: 22, maxDepth: 16, minTemp: 18 },
];

export const FREEDIVE_SESSION = 2;

const MODES: Partial<Record<number, { mode: DiveMode; layouts: readonly SummaryLayout[] }>> = {
  0: { mode: 'oc', layouts: SCUBA },
  1: { mode: 'oc', layouts: SCUBA },
  [FREEDIVE_SESSION]: { mode: 'freedive', layouts: FREEDIVE },
  3: { mode: 'gauge', layouts: GAUGE },
  5: { mode: 'freedive', layouts: ADVANCED_FREEDIVE },
};

/** The firmware's own format first, then its neighbours, for dives from before an update. */
function candidates(firmwareFormat: Format, modeCode: number): Summary[] {
  const known = MODES[modeCode];
  if (!known) return [];
  const distance = (format: Format): number => Math.abs(format - firmwareFormat);
  return [...indexLayoutOf(firmwareFormat).formats]
    .sort((a, b) => distance(a) - distance(b))
    .flatMap((format) =>
      known.layouts
        .filter(({ formats }) => formats.includes(format))
        .map((layout) => ({ ...layout, format, mode: known.mode })),
    );
}

function checksumHolds(body: Uint8Array, { size }: Summary): boolean {
  if (body.length < size) return false;
  return crc16Ccitt(body.subarray(0, size - 2)) === (body[size - 2] | (body[size - 1] << 8));
}

/** False for a mode with no known layout, whose checksum cannot be found. */
export function failsChecksum(body: Uint8Array, format: Format, modeCode: number): boolean {
  const possible = candidates(format, modeCode);
  return possible.length > 0 && !possible.some((summary) => checksumHolds(body, summary));
}

export function findSummary(body: Uint8Array, format: Format, modeCode: number): Summary {
  const possible = candidates(format, modeCode);
  if (possible.length === 0) {
    throw new Fault('bad-record', `Mode ${modeCode} has no known layout in format ${format}`);
  }
  const summary = possible.find((candidate) => checksumHolds(body, candidate));
  if (!summary) throw new Fault('bad-record', 'The summary is cut short or fails its checksum');
  return summary;
}

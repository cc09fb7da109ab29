import type { CalendarTime } from '@/models/wallClock';
import type { ByteReader } from '@/wire/byteReader';

/** The version of the log's layout. The firmware decides it, whatever the model. */
export type Format = number;

/** Where an index entry and a dive's body keep what the download needs of them. */
export interface IndexLayout {
  formats: readonly Format[];
  entrySize: number;
  startInEntry: number;
  startInBody: number;
}

/** The values of the three characteristics that say who the computer is, joined. */
export const NAMEPLATE = { serial: 0, model: 4, firmware: 5, size: 9 };
/** Of the index. The dive's number comes first in its body too. */
export const ENTRY = { number: 0, mode: 2 };
export const START_SIZE = 6;
export const FIRST_COMPACT_FORMAT = 4;

const LONG: IndexLayout = {
  formats: [0, 1, 2, 3],
  entrySize: 23,
  startInEntry: 17,
  startInBody: 12,
};
const COMPACT: IndexLayout = { formats: [4, 5], entrySize: 15, startInEntry: 3, startInBody: 4 };

// Firmware that nobody has seen takes its neighbour's format; the summary's checksum then decides.
const FORMATS_BY_FIRMWARE = [
  { upTo: 160, format: 3 },
  { upTo: 165, format: 0 },
  { upTo: 169, format: 1 },
  { upTo: 199, format: 2 },
  { upTo: 299, format: 4 },
];
const LATEST_FORMAT = 5;

export function formatOf(firmware: number): Format {
  return FORMATS_BY_FIRMWARE.find(({ upTo }) => firmware <= upTo)?.format ?? LATEST_FORMAT;
}

export function readStart(start: ByteReader): CalendarTime {
  const [month, day, hour, minute] = start.slice(2, START_SIZE - 2);
  return { year: start.u16le(0), month, day, hour, minute };
}

export function indexLayoutOf(format: Format): IndexLayout {
  return format < FIRST_COMPACT_FORMAT ? LONG : COMPACT;
}

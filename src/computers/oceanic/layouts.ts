import type { CalendarTime } from '@/models/wallClock';
import type { ByteReader } from '@/wire/byteReader';
import { fromBcd } from '@/wire/bytes';

import { bits, type Field, type SampleFormat } from '../atom/sampleFormat';

export const FEET_PER_DEPTH_STEP = 1 / 16;

/** Three generations of index entry, which their way of packing the date tells apart. */
interface EntryKind {
  /** The year counts from 2000. */
  readDate(record: ByteReader): Omit<CalendarTime, 'hour'>;
  rateAt: number;
  /** Whether the entry is of the kind that holds the dive mode on the cabled models. */
  mayHoldMode: boolean;
}

export interface RecordLayout extends EntryKind {
  /** With the index entry. */
  headSize: number;
  oxygenAt: number[];
  gasCountAt?: number;
  pressureMarkAt?: number;
  waterAt?: number;
  /** In the foot. */
  minTempAt?: number;
  format: SampleFormat;
}

const NIBBLE_DATE: EntryKind = {
  readDate: (record) => ({
    year: 16 * (record.u8(3) >> 5) + (record.u8(4) & 0x0f),
    month: record.u8(4) >> 4,
    day: record.u8(3) & 0x1f,
    minute: record.bcd(0),
  }),
  rateAt: 23,
  mayHoldMode: true,
};

const SCATTERED_DATE: EntryKind = {
  readDate: (record) => ({
    year: 8 * (record.u8(7) >> 5) + (record.u8(5) >> 5),
    month: record.u8(3) & 0x0f,
    day: 16 * (record.u8(0) >> 7) + (record.u8(3) >> 4),
    minute: record.bcd(0, 0x7f),
  }),
  rateAt: 23,
  mayHoldMode: true,
};

const PLAIN_DATE: EntryKind = {
  readDate: (record) => ({
    year: record.u8(10),
    month: record.u8(8),
    day: record.u8(9),
    minute: record.bcd(0),
  }),
  rateAt: 31,
  mayHoldMode: false,
};

/** One field serves as the limit and as the stop time. */
function minutes(field: Field): Pick<SampleFormat, 'ndlMin' | 'stopMin'> {
  return { ndlMin: field, stopMin: field };
}

// The number is the sample's size.
const WRIST_8: SampleFormat = {
  size: 8,
  depthFt: bits(4, 0, 11, FEET_PER_DEPTH_STEP),
  tempF: bits(3, 0, 7),
  stopDepthFt: bits(7, 4, 7, 10),
  ...minutes(bits(6, 0, 11)),
};

const WRIST_16: SampleFormat = { ...WRIST_8, size: 16, pressurePsi: bits(10, 0, 11) };

const WRIST_16_MARKED: SampleFormat = { ...WRIST_16, bookmark: bits(12, 7, 7) };

const WRIST_16_STAMPED: SampleFormat = {
  ...WRIST_16,
  stampSec: (bytes, at) =>
    (bytes[at + 1] & 0x0f) * 3600 + fromBcd(bytes[at]) * 60 + fromBcd(bytes[at + 2]),
};

const CONSOLE_8: SampleFormat = {
  size: 8,
  depthFt: bits(2, 0, 11, FEET_PER_DEPTH_STEP),
  tempF: (bytes, at) => ((bytes[at + 7] >> 2) & 0x03) * (bytes[at + 5] & 0x04 ? 1 : -1),
  isTempAStep: true,
  pressurePsi: (bytes, at) => 5 * (((bytes[at] & 0x03) << 8) | bytes[at + 1]),
  stopDepthFt: bits(5, 4, 7, 10),
  ...minutes(bits(4, 0, 9)),
};

const CONSOLE_16: SampleFormat = {
  size: 16,
  depthFt: bits(2, 0, 11, FEET_PER_DEPTH_STEP),
  tempF: bits(11, 0, 7),
  pressurePsi: bits(4, 0, 15),
  stopDepthFt: bits(15, 4, 6, 10),
  ...minutes(bits(6, 0, 9)),
};

// prettier-ignore
export const LAYOUTS = {
  i300c: { ...NIBBLE_DATE, headSize: 56, oxygenAt: [52, 53, 54], format: WRIST_8 },
  i200cSecond: { ...SCATTERED_DATE, headSize: 40, oxygenAt: [36, 37, 38], format: WRIST_8 },
  proPlus4: { ...NIBBLE_DATE, headSize: 40, oxygenAt: [36, 37, 38], pressureMarkAt: 34, format: CONSOLE_8 },
  i550c: { ...SCATTERED_DATE, headSize: 40, oxygenAt: [36, 37, 38], pressureMarkAt: 34, format: CONSOLE_8 },
  wisdom4: { ...SCATTERED_DATE, headSize: 40, oxygenAt: [36], pressureMarkAt: 34, format: CONSOLE_8 },
  i470tc: { ...SCATTERED_DATE, headSize: 56, oxygenAt: [40, 42, 44], pressureMarkAt: 50, format: WRIST_16_STAMPED },
  geoAir: { ...SCATTERED_DATE, headSize: 56, oxygenAt: [52, 53, 54], pressureMarkAt: 50, format: WRIST_16_MARKED },
  proPlusX: { ...PLAIN_DATE, headSize: 48, oxygenAt: [36, 37, 38, 39], pressureMarkAt: 42, format: CONSOLE_16 },
  i770r: { ...PLAIN_DATE, headSize: 80, oxygenAt: [48, 50, 52, 54], pressureMarkAt: 74, waterAt: 24, minTempAt: 6, format: CONSOLE_16 },
  sage: { ...PLAIN_DATE, headSize: 80, oxygenAt: [42, 43, 44, 45], gasCountAt: 57, pressureMarkAt: 74, format: CONSOLE_16 },
  i750tc: { ...PLAIN_DATE, headSize: 80, oxygenAt: [42, 43, 44, 45], gasCountAt: 57, pressureMarkAt: 88, waterAt: 24, format: CONSOLE_16 },
} satisfies Record<string, RecordLayout>;

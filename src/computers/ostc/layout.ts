import type { CalendarTime } from '@/models/wallClock';
import type { ByteReader } from '@/wire/byteReader';

export const HEADER_SIZE = 256;

export const HEADER = {
  openingMark: 0,
  addresses: 2,
  format: 8,
  length: 9,
  time: 12,
  maxDepth: 17,
  diveMinutes: 19,
  diveSeconds: 21,
  minTemperature: 22,
  surfacePressure: 24,
  gasSlots: 28,
  firmware: 48,
  startCns: 53,
  firstSetpoint: 60,
  salinity: 70,
  avgDepth: 73,
  totalSeconds: 75,
  gfLow: 77,
  vpmConservatism: 77,
  gfHigh: 78,
  decoModel: 79,
  counter: 80,
  mode: 82,
  closingMark: 254,
} as const;

export const PROFILE = { length: 256, interval: 259, seriesCount: 260, series: 261 } as const;

export const END_MARK_SIZE = 2;
/** A header and the end mark. */
export const BARE_RECORD_SIZE = 258;
/** A header, a length and the end mark: what is sent in place of an overwritten profile. */
export const STUB_RECORD_SIZE = 261;

/** The size of a record, header included, by the length field of its header or index entry. */
export function recordSize(lengthField: number): number {
  return HEADER_SIZE + lengthField - 3;
}

/** The time with which a header or an index entry is stamped, from its first byte on. */
export function stampOf([year, month, day, hour, minute]: Uint8Array): CalendarTime {
  return { year: 2000 + year, month, day, hour, minute };
}

export function hasEndMark(record: ByteReader): boolean {
  return record.u16le(record.length - END_MARK_SIZE) === 0xfdfd;
}

import { diveStart, type DiveStart } from '@/models/diveStart';
import type { ByteReader } from '@/wire/byteReader';
import { crc16Ccitt } from '@/wire/checksums';

import { offsetOfZone } from '../zoneTable';

// A dive is two header rows, then a row a sample. Each row ends in its own checksum.
export const ROW_SIZE = 64;
export const HEADER_SIZE = 2 * ROW_SIZE;

export const ROW = { number: 0x00, type: 0x3d };
export const ROW_TYPE = { firstHeader: 0xcf, secondHeader: 0xc0, sample: 0xaa };

/** Offsets from the start of the first header row. The start time is in UTC. */
export const HEADER = {
  zone: 0x0a,
  /** Hour, minute, second, day, month and year. */
  start: 0x0b,
  mode: 0x26,
  sampleCount: 0x44,
  maxDepth: 0x62,
  duration: 0x64,
  maxTemp: 0x68,
  minTemp: 0x6a,
  avgDepth: 0x72,
};

export const START_SIZE = 6;

export const SAMPLE = {
  time: 0x04,
  depth: 0x08,
  temp: 0x0a,
  oxygen: 0x0c,
  stopDepth: 0x0e,
  stopTime: 0x10,
  /** The no-deco limit, or with a stop the time to surface. */
  countdown: 0x12,
  pressure: 0x14,
  cns: 0x16,
  gfHigh: 0x3b,
  gfLow: 0x3c,
};

/** A low battery makes the computer skip writes, which only the checksum gives away. */
export function isIntact(rows: ByteReader, at: number): boolean {
  return crc16Ccitt(rows.slice(at, ROW_SIZE)) === 0;
}

export function isRowOf(rows: ByteReader, at: number, type: number, number: number): boolean {
  return (
    rows.u8(at + ROW.type) === type && rows.u32le(at + ROW.number) === number && isIntact(rows, at)
  );
}

export function isHeaderOf(rows: ByteReader, number: number): boolean {
  return (
    isRowOf(rows, 0, ROW_TYPE.firstHeader, number) &&
    isRowOf(rows, ROW_SIZE, ROW_TYPE.secondHeader, number)
  );
}

export function readStart(header: ByteReader): DiveStart {
  const [hour, minute, second, day, month, year] = header.slice(HEADER.start, START_SIZE);
  const offsetMin = offsetOfZone(header.u8(HEADER.zone));
  return diveStart(
    { year: 2000 + year, month, day, hour, minute, second },
    { offsetMin, isUtc: true },
  );
}

export function recordSize(header: ByteReader): number {
  return HEADER_SIZE + ROW_SIZE * header.u32le(HEADER.sampleCount);
}

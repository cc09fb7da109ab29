import { diveStart, type DiveStart } from '@/models/diveStart';
import type { DiveEntry } from '@/models/fingerprint';
import { ByteReader } from '@/wire/byteReader';
import { bytesToHex, hexToBytes } from '@/wire/bytes';

export const HEADER_SIZE = 84;

/** Depths are in mbar of water, and temperatures in tenths of a degree. */
export const HEADER = {
  length: 4,
  stamp: 8,
  /** In quarters of an hour. */
  zone: 16,
  maxDepth: 22,
  avgDepth: 24,
  minutes: 26,
  maxTemp: 28,
  minTemp: 30,
  surfaceTemp: 32,
  settings: 68,
};

const MARK = [0xa5, 0xa5, 0x5a, 0x5a];
export const MARK_SIZE = MARK.length;
const START_OF_2000_SEC = 946_684_800;

/** Every record begins with the mark, but the same bytes can also occur inside one. */
export function isMarkAt(bytes: Uint8Array, at: number): boolean {
  return MARK.every((byte, step) => bytes[at + step] === byte);
}

/** A stamp counts half-seconds. */
export function utcSecOf(stamp: number): number {
  return START_OF_2000_SEC + Math.floor(stamp / 2);
}

export function readStart(record: ByteReader): DiveStart {
  const offsetMin = record.s8(HEADER.zone) * 15;
  return diveStart(utcSecOf(record.u32le(HEADER.stamp)), { offsetMin, isUtc: true });
}

export function toEntry(record: ByteReader): DiveEntry {
  return {
    fingerprint: bytesToHex(record.slice(HEADER.stamp, 4)),
    tiebreaker: `${record.length}:${record.u16le(HEADER.maxDepth)}:${record.u16le(HEADER.minutes)}`,
  };
}

export interface KnownDive extends DiveEntry {
  stamp: number;
  length: number;
}

/** Reads back what `toEntry` put in. */
export function fromEntry({ fingerprint, tiebreaker }: DiveEntry): KnownDive {
  const stamp = new ByteReader(hexToBytes(fingerprint), 'record').u32le(0);
  return { fingerprint, tiebreaker, stamp, length: parseInt(tiebreaker, 10) };
}

import { byteSum } from '@/wire/checksums';

import { DEFAULT_INTERVAL_MS, FIELDS, ROW_SIZE } from './layout';

// What the download reads from a record, which may be unfinished or garbled. None of it throws.

const FIRST_OPENING_ROW = 0x10;
const FINAL_ROW_FROM_END = 4 * ROW_SIZE;
const ROWS_BESIDE_SAMPLES = 40;

export function startTimeBytes(record: Uint8Array): Uint8Array {
  const [, offset] = FIELDS.startTime;
  return record.subarray(offset, offset + 4);
}

/** True too where there is none: it is only known to be real in a native record's final row. */
export function checkByteHolds(record: Uint8Array): boolean {
  const [type, offset] = FIELDS.checkByte;
  const row = record.length - FINAL_ROW_FROM_END;
  const isLegacy = record[0] === 0xff;
  if (isLegacy || record[row] !== type) return true;
  return (byteSum(record.subarray(0, row)) & 0xff) === record[row + offset];
}

/** Roughly how long a record will be, from as much of it as has come. */
export function expectedLength(start: Uint8Array, durationSec: number): number {
  const [type, offset] = FIELDS.interval;
  const row = (type - FIRST_OPENING_ROW) * ROW_SIZE;
  const interval = start[row] === type && (start[row + offset] << 8) | start[row + offset + 1];
  return (
    ((durationSec * 1000) / (interval || DEFAULT_INTERVAL_MS) + ROWS_BESIDE_SAMPLES) * ROW_SIZE
  );
}

import type { ByteReader } from '@/wire/byteReader';
import { isFilledWith } from '@/wire/bytes';

import { ROW_SIZE } from './header';

export const KIND = { depth: 0, setting: 6, reading: 7 } as const;
export const EVENT_KINDS: readonly number[] = [1, 2, 3, 4, 5, 9];

const BLANK_START = 0xffffffff;
// Rows come up to a few seconds late. One that leads the next by this much is garbled.
const LONGEST_LEAD_SEC = 60;

export interface Row {
  /** Where it starts in the record. */
  at: number;
  kind: number;
  subkind: number;
  /** Never before the previous row's. */
  tSec: number;
  /** Its own time was out of order, so it has the previous row's. */
  isOutOfTurn: boolean;
}

/** Every whole row behind the header, but for the blank ones. */
export function readRows(record: ByteReader, headerSize: number): Row[] {
  const rows: Row[] = [];
  let latestSec = 0;
  let last: Row | null = null;
  let latestBeforeLast = 0;
  for (let at = headerSize, end = record.length - ROW_SIZE; at <= end; at += ROW_SIZE) {
    const word = record.u32le(at);
    if (word === BLANK_START && isFilledWith(record.slice(at, ROW_SIZE), 0xff)) continue;
    const tSec = (word >>> 4) & 0x1ffff;
    const lastLeaptAhead =
      latestSec > tSec + LONGEST_LEAD_SEC && tSec + LONGEST_LEAD_SEC > latestBeforeLast;
    // Believed, it would make every later row look late.
    if (last && lastLeaptAhead) {
      last.isOutOfTurn = true;
      last.tSec = latestSec = latestBeforeLast;
    }
    latestBeforeLast = latestSec;
    const isOutOfTurn = tSec < latestSec;
    if (!isOutOfTurn) latestSec = tSec;
    last = { at, kind: word & 0x0f, subkind: (word >>> 21) & 0x3ff, tSec: latestSec, isOutOfTurn };
    rows.push(last);
  }
  return rows;
}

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
  for (let at = headerSize; at + ROW_SIZE <= record.length; at += ROW_SIZE) {
    const word = record.u32le(at);
    if (word === BLANK_START && isFilledWith(record.slice(at, ROW_SIZE), 0xff)) continue;
    const tSec = (word >>> 4) & 0x1ffff;
    rows.push({ at, kind: word & 0x0f, subkind: (word >>> 21) & 0x3ff, tSec, isOutOfTurn: false });
  }
  putInOrder(rows);
  return rows;
}

function putInOrder(rows: Row[]): void {
  let latestSec = 0;
  for (let at = 0; at < rows.length; at++) {
    const row = rows[at];
    const nextSec = at + 1 < rows.length ? rows[at + 1].tSec : Infinity;
    // Believed, it would make every later row look late.
    const leapsAhead =
      row.tSec > nextSec + LONGEST_LEAD_SEC && nextSec + LONGEST_LEAD_SEC > latestSec;
    row.isOutOfTurn = leapsAhead || row.tSec < latestSec;
    if (row.isOutOfTurn) row.tSec = latestSec;
    else latestSec = row.tSec;
  }
}

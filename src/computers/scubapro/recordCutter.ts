import { ByteReader } from '@/wire/byteReader';
import { joinBytes } from '@/wire/bytes';

import { HEADER, HEADER_SIZE, isMarkAt, MARK_SIZE } from './header';

const OPENING_SIZE = HEADER.length + 4;

function statedLength(bytes: Uint8Array, at: number): number {
  if (at + OPENING_SIZE > bytes.length) return 0;
  return new ByteReader(bytes, 'reply').u32le(at + HEADER.length);
}

/**
 * Cuts a stream into records as it arrives. There is no checksum: a lost or doubled packet shows
 * only in that the next mark is not right behind the record. From there on nothing is given out.
 */
export class RecordCutter {
  private parts: Uint8Array[] = [];
  private heldSize = 0;
  /** How much must be held before anything more can be decided. */
  private neededSize = OPENING_SIZE;

  /** Gives the records that these bytes confirm. */
  add(bytes: Uint8Array): Uint8Array[] {
    this.parts.push(bytes);
    this.heldSize += bytes.length;
    const records: Uint8Array[] = [];
    while (this.heldSize >= this.neededSize) {
      const held = this.rest();
      const length = statedLength(held, 0);
      if (!isMarkAt(held, 0) || length < HEADER_SIZE) this.neededSize = Infinity;
      else if (held.length < length + MARK_SIZE) this.neededSize = length + MARK_SIZE;
      else if (!isMarkAt(held, length)) this.neededSize = Infinity;
      else {
        records.push(held.slice(0, length));
        this.parts = [held.subarray(length)];
        this.heldSize -= length;
        this.neededSize = OPENING_SIZE;
      }
    }
    return records;
  }

  /** All that is not confirmed: at the end of a sound stream, its last record. */
  rest(): Uint8Array {
    return joinBytes(this.parts);
  }
}

export function isOneRecord(bytes: Uint8Array): boolean {
  return (
    isMarkAt(bytes, 0) && bytes.length >= HEADER_SIZE && statedLength(bytes, 0) === bytes.length
  );
}

/**
 * For a stream that came whole, whose flaws are therefore in the computer's memory. It steps over
 * bytes between records, and gives null for a record whose length cannot be true.
 */
export function salvage(bytes: Uint8Array): (Uint8Array | null)[] {
  const markFrom = (from: number): number => {
    let at = from;
    while (at < bytes.length && !isMarkAt(bytes, at)) at++;
    return at;
  };
  const records: (Uint8Array | null)[] = [];
  for (let at = markFrom(0); at < bytes.length;) {
    const end = at + statedLength(bytes, at);
    const nextMark = markFrom(at + MARK_SIZE);
    const isClosed = end <= nextMark || end === bytes.length || isMarkAt(bytes, end);
    const isSound = end - at >= HEADER_SIZE && isClosed;
    records.push(isSound ? bytes.slice(at, end) : null);
    at = isSound ? markFrom(end) : nextMark;
  }
  return records;
}

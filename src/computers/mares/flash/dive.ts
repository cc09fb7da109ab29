import { diveStart } from '@/models/diveStart';
import { Fault } from '@/models/fault';
import { entryKey, type DiveEntry } from '@/models/fingerprint';
import type { WallClock } from '@/models/wallClock';
import { ByteReader } from '@/wire/byteReader';
import { bytesToHex } from '@/wire/bytes';
import { nullOn, REPLY_FAULTS } from '@/wire/retry';

import type { ListedDive, ReportProgress } from '../../diveVisitor';
import type { Cursor } from './cursor';
import { longestTrailer, readTrailer, START_TIME_SIZE, startOf, type Trailer } from './layout';
import { LONGEST_READ } from './reader';

// The computer erases a 4 KiB sector ahead of its writing; a second one is our margin.
const ERASED_AHEAD = 2 * 0x1000;

/** The record that ends at a cursor. */
export class FlashDive implements ListedDive {
  readonly fingerprint: string;
  readonly tiebreaker: string;
  private readonly cursor: Cursor;
  private readonly trailer: Trailer;
  private readonly modelNumber: number;
  /** Whether its first word agrees with its trailer. Null until that has been read. */
  private isLengthRight: boolean | null = null;

  private constructor(cursor: Cursor, trailer: Trailer, modelNumber: number) {
    this.cursor = cursor;
    this.trailer = trailer;
    this.modelNumber = modelNumber;
    const entry = entryOf(trailer);
    this.fingerprint = entry.fingerprint;
    this.tiebreaker = entry.tiebreaker;
  }

  /** Null at the end of the log. In a full ring, that is a dive whose head has been erased. */
  static async before(cursor: Cursor, modelNumber: number): Promise<FlashDive | null> {
    // A garbled count would look like an erased head, and hide every older dive.
    for (let look = 0; look < 2; look++, cursor.forget()) {
      const trailer = readTrailer(await cursor.peek(longestTrailer(modelNumber)), modelNumber);
      if (!trailer) return null;
      const { recordLength } = trailer;
      const room = cursor.remaining - recordLength;
      const isWhole =
        room >= ERASED_AHEAD ||
        (room >= 0 && (await cursor.wordBack(recordLength)) === recordLength);
      if (isWhole) return new FlashDive(cursor, trailer, modelNumber);
    }
    return null;
  }

  startTime(): WallClock {
    return diveStart(startOf(this.trailer)).startTime;
  }

  async read(report: ReportProgress): Promise<Uint8Array> {
    const { recordLength } = this.trailer;
    let record = await this.readBytes(report);
    if (record.u32le(0) !== recordLength) {
      this.isLengthRight = false;
      this.cursor.forget();
      record = await this.readBytes(report);
      const trailer = readTrailer(record, this.modelNumber);
      if (!trailer || entryKey(entryOf(trailer)) !== entryKey(this)) {
        throw new Fault('bad-reply', 'A trailer read differently the second time');
      }
      if (record.u32le(0) !== recordLength) {
        throw new Fault('dive-damaged', "A record's length disagrees with its trailer");
      }
    }
    this.isLengthRight = true;
    return record.bytes;
  }

  /** Only its length leads to the dive before it. One that cannot be checked is believed. */
  async isLengthInDoubt(): Promise<boolean> {
    if (this.isLengthRight !== null) return !this.isLengthRight;
    const { recordLength } = this.trailer;
    const word = await nullOn(REPLY_FAULTS, this.cursor.wordBack(recordLength));
    return word !== null && word !== recordLength;
  }

  /** Reads on into the dive before, so that its trailer is in and no read is half empty. */
  private async readBytes(report: ReportProgress): Promise<ByteReader> {
    const { cursor } = this;
    const { recordLength } = this.trailer;
    const perRead = LONGEST_READ - 1;
    const missing = Math.max(0, recordLength + longestTrailer(this.modelNumber) - cursor.heldCount);
    const toRead = Math.ceil(missing / perRead) * perRead;
    const stretch = await cursor.peek(cursor.heldCount + toRead, (count) => report(count / toRead));
    return new ByteReader(stretch.bytes.slice(-recordLength), 'reply');
  }
}

function entryOf({ layout, fields, recordLength }: Trailer): DiveEntry {
  return {
    fingerprint: bytesToHex(fields.slice(layout.startTime, START_TIME_SIZE)),
    tiebreaker: `${recordLength}:${fields.u16le(layout.maxDepth)}`,
  };
}

/** A tiebreaker begins with it, so a recalled entry says how far back the next dive ends. */
export function recordLengthOf({ tiebreaker }: DiveEntry): number {
  return parseInt(tiebreaker, 10);
}

import { Fault } from '@/models/fault';
import { entryKey, type DiveEntry } from '@/models/fingerprint';
import { ByteReader } from '@/wire/byteReader';
import { bytesToHex } from '@/wire/bytes';
import type { Ring } from '@/wire/ring';

import type { DiveVisitor } from '../../diveVisitor';
import type { Channel } from '../channel';
import { QUAD } from '../models';
import { Cursor } from './cursor';
import {
  FLASH_MODELS,
  LARGE_QUAD_RING,
  readTrailer,
  START_TIME_SIZE,
  type Trailer,
} from './layout';
import { FlashReader, LONGEST_READ } from './reader';

const POINTER_SLOTS = [0x2001, 0x3001];
const NO_POINTER = 0xffffffff;
// The computer erases a 4 KiB sector ahead of its writing; a second one is our margin.
const ERASED_AHEAD = 2 * 0x1000;

/** The dives of a computer on the clip: records that touch each other in a ring of flash. */
export class FlashLogbook {
  private readonly flash: FlashReader;
  private readonly modelNumber: number;
  private readonly longestTrailer: number;
  private rings: Ring[] | undefined;

  constructor(channel: Channel, modelNumber: number) {
    this.flash = new FlashReader(channel);
    this.modelNumber = modelNumber;
    this.longestTrailer = FLASH_MODELS[modelNumber].usual.trailerSize;
  }

  async readSerial(): Promise<string> {
    return String(await this.flash.readSerial());
  }

  async walk(visitor: DiveVisitor): Promise<void> {
    const cursor = await this.findNewest();
    if (!cursor) return;
    const report = (received = 0): void =>
      visitor.progress(1 - (cursor.remaining - received) / cursor.ring.size);

    for (let trailer; visitor.wantsOlder() && (trailer = await this.nextWholeDive(cursor));) {
      const dive = trailer;
      const { remaining } = cursor;
      let isLengthTrusted = true;
      const read = async (): Promise<Uint8Array> => {
        const at = cursor.remaining === remaining ? cursor : cursor.at(remaining);
        return this.readDive(at, dive, report, (isTrusted) => (isLengthTrusted = isTrusted));
      };
      visitor.show({ ...entryOf(trailer), read });
      await visitor.fetchShown();
      // Only its length leads to the dive before it.
      if (!isLengthTrusted) return visitor.leaveUnfinished();
      cursor.moveBack(trailer.recordLength);
      report();
    }
  }

  /** Fetches the dive before the cursor. */
  private async readDive(
    cursor: Cursor,
    trailer: Trailer,
    onProgress: (received: number) => void,
    onLengthTrust: (isTrusted: boolean) => void,
  ): Promise<Uint8Array> {
    const { recordLength } = trailer;
    const record = await this.readRecord(cursor, recordLength, onProgress);
    if (record.u32le(0) === recordLength) return record.bytes;
    onLengthTrust(false);
    cursor.forget();
    const again = await this.readRecord(cursor, recordLength, onProgress);
    const trailerAgain = readTrailer(again, this.modelNumber);
    if (!trailerAgain || entryKey(entryOf(trailerAgain)) !== entryKey(entryOf(trailer))) {
      throw new Fault('bad-reply', 'A trailer read differently the second time');
    }
    if (again.u32le(0) !== recordLength) {
      throw new Fault('dive-damaged', "A record's length disagrees with its trailer");
    }
    onLengthTrust(true);
    return again.bytes;
  }

  /** Null if the computer is empty. */
  private async findNewest(): Promise<Cursor | null> {
    this.rings ??= await this.possibleRings();
    const pointers: number[] = [];
    for (const ring of this.rings) {
      for (const [slot, address] of POINTER_SLOTS.entries()) {
        pointers[slot] ??= await this.flash.readU32(address);
        if (ring.contains(pointers[slot])) return new Cursor(this.flash, ring, pointers[slot]);
      }
    }
    if (pointers[1] === NO_POINTER) return null;
    throw new Fault('bad-reply', "The computer's write pointer lies outside its memory");
  }

  /** A Quad has one of two sizes. If it does not say which, only its pointer can prove the larger. */
  private async possibleRings(): Promise<Ring[]> {
    const { ring } = FLASH_MODELS[this.modelNumber];
    if (this.modelNumber !== QUAD) return [ring];
    const size = await this.flash.readSize();
    if (size === null) return [ring, LARGE_QUAD_RING];
    return [size > ring.end ? LARGE_QUAD_RING : ring];
  }

  /** Null at the end of the log. In a full ring, that is a dive whose head has been erased. */
  private async nextWholeDive(cursor: Cursor, isSecondLook = false): Promise<Trailer | null> {
    const trailer = readTrailer(await cursor.peek(this.longestTrailer), this.modelNumber);
    if (!trailer) return null;
    const { recordLength } = trailer;
    const room = cursor.remaining - recordLength;
    if (room >= ERASED_AHEAD) return trailer;
    if (room >= 0 && (await cursor.wordBack(recordLength)) === recordLength) return trailer;
    if (isSecondLook) return null;
    // A garbled count would look the same, and hide every older dive.
    cursor.forget();
    return this.nextWholeDive(cursor, true);
  }

  /** Reads on into the dive before, so that its trailer is in and no read is half empty. */
  private async readRecord(
    cursor: Cursor,
    length: number,
    onProgress: (received: number) => void,
  ): Promise<ByteReader> {
    const perRead = LONGEST_READ - 1;
    const missing = Math.max(0, length + this.longestTrailer - cursor.heldCount);
    const reach = cursor.heldCount + Math.ceil(missing / perRead) * perRead;
    const stretch = await cursor.peek(reach, onProgress);
    return new ByteReader(stretch.bytes.slice(-length), 'reply');
  }
}

function entryOf({ layout, fields, recordLength }: Trailer): DiveEntry {
  return {
    fingerprint: bytesToHex(fields.slice(layout.startTime, START_TIME_SIZE)),
    tiebreaker: `${recordLength}:${fields.u16le(layout.maxDepth)}`,
  };
}

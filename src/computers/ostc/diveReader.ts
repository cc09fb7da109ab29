import { Fault, readsCleanly } from '@/models/fault';
import { ByteReader } from '@/wire/byteReader';
import { isFilledWith, joinBytes, sameBytes } from '@/wire/bytes';

import type { ReportProgress } from '../diveVisitor';
import { HeldBack } from './argumentGuard';
import { withRetries, type Channel, type ReadBytes } from './channel';
import { isHeaderOf, type IndexedDive } from './diveIndex';
import {
  BARE_RECORD_SIZE,
  hasEndMark,
  HEADER,
  HEADER_SIZE,
  PROFILE,
  recordSize,
  STUB_RECORD_SIZE,
} from './layout';
import { lineOf } from './models';
import { parse, readProfile } from './parser';

interface Finding {
  kept: Uint8Array;
  /** False if a fault in transit could have made the record look like this. */
  isCertain: boolean;
}

/** A doubtful record is read again: the same bytes twice are what the computer holds. */
export function readDive(
  channel: Channel,
  dive: IndexedDive,
  modelNumber: number,
  report: ReportProgress,
): Promise<Uint8Array> {
  const doubted: Uint8Array[] = [];
  return withRetries(async () => {
    const bytes = await channel.demand({
      command: 'dive',
      argument: () => Uint8Array.of(dive.slot),
      answer: (read) => readRecord(read, dive.size, report),
    });
    const record = new ByteReader(bytes, 'reply');
    if (!isHeaderOf(dive, record)) throw new Fault('bad-reply', 'The dive is not the one listed');
    const { kept, isCertain } = examine(record, modelNumber);
    const isSound = isCertain && hasHeaderMarks(record) && parses(kept, modelNumber);
    if (isSound || doubted.some((earlier) => sameBytes(earlier, bytes))) return kept;
    doubted.push(bytes);
    throw new Fault('bad-reply', 'The record fails its checks');
  }).catch((error: unknown) => {
    // This link is too slow for that slot, but the others can still be read on it.
    throw error instanceof HeldBack ? new Fault('dive-damaged', error.message) : error;
  });
}

async function readRecord(
  read: ReadBytes,
  listedSize: number,
  report: ReportProgress,
): Promise<Uint8Array> {
  const header = await read(HEADER_SIZE);
  const size = announcesStub(new ByteReader(header, 'reply')) ? STUB_RECORD_SIZE : listedSize;
  const profile = await read(size - HEADER_SIZE, (count) => report((HEADER_SIZE + count) / size));
  return joinBytes([header, profile]);
}

/** Newer classic firmware sends a stub for an overwritten profile, but lists the old length. */
function announcesStub(header: ByteReader): boolean {
  return (
    isFilledWith(header.slice(HEADER.addresses, HEADER.format - HEADER.addresses), 0) &&
    recordSize(header.u24le(HEADER.length)) === STUB_RECORD_SIZE
  );
}

/** Other firmware sends whatever lies where the profile was. Then the header is kept alone. */
function examine(record: ByteReader, modelNumber: number): Finding {
  const isEnded = hasEndMark(record);
  if (isEnded && record.length === BARE_RECORD_SIZE) return { kept: record.bytes, isCertain: true };
  // The profile repeats the header's length field, but an OSTC 4 or 5 gives three less.
  const shortfall = lineOf(modelNumber) === '4-5' ? 3 : 0;
  const lengthsAgree =
    record.length >= STUB_RECORD_SIZE &&
    record.u24le(PROFILE.length) + shortfall === record.u24le(HEADER.length);
  return {
    kept: isEnded && lengthsAgree ? record.bytes : record.bytes.slice(0, HEADER_SIZE),
    // One garbled byte can spoil either end of a good profile, but not both.
    isCertain: isEnded === lengthsAgree,
  };
}

function hasHeaderMarks(record: ByteReader): boolean {
  return record.u16le(HEADER.openingMark) === 0xfafa && record.u16le(HEADER.closingMark) === 0xfbfb;
}

function parses(record: Uint8Array, modelNumber: number): boolean {
  return readsCleanly(() => {
    // A dive parses even without a sound profile.
    if (parse(record, { modelNumber }).samples.length > 0) return;
    readProfile(new ByteReader(record, 'record'), modelNumber);
  });
}

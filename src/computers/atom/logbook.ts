import { Fault } from '@/models/fault';
import type { WallClock } from '@/models/wallClock';
import { ByteReader } from '@/wire/byteReader';
import { bytesToHex, isFilledWith, joinBytes } from '@/wire/bytes';
import { MAX_TRANSFER_BYTES } from '@/wire/packetQueue';
import type { Ring } from '@/wire/ring';

import type { DiveVisitor, ListedDive, ReportProgress } from '../diveVisitor';
import type { BlockMemory } from './blockMemory';

export interface Rings {
  index: Ring;
  entrySize: number;
  profiles: Ring;
}

export interface ProfilePlace {
  start: number;
  /** Excluded. */
  end: number;
  /** The true length, where the last block is padded. */
  mostBytes?: number;
}

/** A ring of index entries that point into a ring of profiles. */
export interface Logbook {
  rings: Rings;
  /** The addresses of the entries in use, newest first. */
  slots: readonly number[];
  /** The computer's pointers into both rings, as it gave them. */
  pointers: Uint8Array;
  indexMemory: BlockMemory;
  profileMemory: BlockMemory;
  locate(entry: ByteReader): ProfilePlace;
  startTime(entry: ByteReader): WallClock;
}

/** For an index that is written forwards. A senseless `oldest` is common, and means every slot. */
export function slotsBackFrom(
  { index, entrySize }: Rings,
  oldest: number,
  newestEnd: number,
): number[] {
  const isSlotEdge = (address: number): boolean =>
    index.containsOrEndsAt(address) && (address - index.start) % entrySize === 0;
  if (!isSlotEdge(newestEnd)) {
    throw new Fault('bad-reply', 'The pointer to the newest dive is not in the index');
  }
  const usedBytes = (isSlotEdge(oldest) && index.distance(oldest, newestEnd)) || index.size;
  return Array.from({ length: usedBytes / entrySize }, (_, age) =>
    index.move(newestEnd, -(age + 1) * entrySize),
  );
}

function isBlank(entry: Uint8Array): boolean {
  return isFilledWith(entry, 0xff) || isFilledWith(entry, 0);
}

/** A record is an entry followed by its profile. */
async function readRecord(
  { rings, profileMemory }: Logbook,
  entry: Uint8Array,
  start: number,
  length: number,
  report: ReportProgress,
): Promise<Uint8Array> {
  let received = 0;
  const onBytes = (count: number): void => report((received += count) / length);
  const parts: Uint8Array[] = [];
  for (const stretch of rings.profiles.stretches(start, length).reverse()) {
    parts.unshift(await profileMemory.read(stretch.address, stretch.length, onBytes));
  }
  return joinBytes([entry, ...parts]);
}

/** Takes every entry in turn, newest first, and shows the visitor each dive once. */
export function createLister(
  logbook: Logbook,
  visitor: DiveVisitor,
): (entry: Uint8Array) => ListedDive | null {
  const { entrySize, profiles } = logbook.rings;
  const shown = new Set<string>();
  let newerStart: number | null = null;
  let spannedBytes = 0;
  return (entry) => {
    // The entry holds its profile's address, so two dives of the same minute still differ.
    const fingerprint = bytesToHex(entry);
    if (isBlank(entry) || shown.has(fingerprint)) return null;
    const fields = new ByteReader(entry, 'record');
    const { start, end, mostBytes = Infinity } = logbook.locate(fields);
    const size = profiles.distance(start, end) || profiles.size;
    const isInRing = profiles.containsOrEndsAt(start) && profiles.containsOrEndsAt(end);
    if (!isInRing || entrySize + size > MAX_TRANSFER_BYTES) {
      visitor.miss('dive-damaged');
      return null;
    }
    spannedBytes += size + (newerStart === null ? 0 : profiles.distance(end, newerStart));
    newerStart = start;
    // Entries outlive their profiles, and only this sum shows that one has been overwritten.
    const isOverwritten = spannedBytes > profiles.size;
    const length = Math.min(size, mostBytes);
    const dive: ListedDive = {
      fingerprint,
      tiebreaker: '',
      size: isOverwritten ? 0 : length,
      startTime: () => logbook.startTime(fields),
      async read(report) {
        if (isOverwritten) throw new Fault('dive-gone', 'Newer dives have taken its place');
        return readRecord(logbook, entry, start, length, report);
      },
    };
    shown.add(fingerprint);
    visitor.show(dive);
    return dive;
  };
}

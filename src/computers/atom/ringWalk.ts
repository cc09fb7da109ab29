import { Fault } from '@/models/fault';
import type { WallClock } from '@/models/wallClock';
import { ByteReader } from '@/wire/byteReader';
import { bytesToHex, hexToBytes, isFilledWith, joinBytes } from '@/wire/bytes';
import { MAX_TRANSFER_BYTES } from '@/wire/packetQueue';
import type { Ring } from '@/wire/ring';

import type { DiveVisitor, ListedDive, ReportProgress } from '../diveVisitor';
import { countInPlace } from '../walkByPosition';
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
  indexMemory: BlockMemory;
  profileMemory: BlockMemory;
  locate(entry: ByteReader): ProfilePlace;
  startTime(entry: ByteReader): WallClock;
}

// The note of a walk that has not reached the end of the index.
const INDEX_BEGUN = 'index-begun';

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

/**
 * Shows the index, which gives the size of the download, before any profile is read. A fingerprint
 * is its whole entry, so a resumed walk checks the last that it recalls and reads none between.
 */
export async function walkLogbook(logbook: Logbook, visitor: DiveVisitor): Promise<void> {
  const { slots, indexMemory, rings } = logbook;
  const entryAt = (age: number): Promise<Uint8Array> =>
    indexMemory.read(slots[age], rings.entrySize);
  const show = createLister(logbook, visitor);
  // A Full Download that starts afresh reads every entry again.
  const mayRecall = visitor.note() === INDEX_BEGUN || visitor.known().length > 0;
  await visitor.keepNote(INDEX_BEGUN);
  for (let age = 0; age < slots.length && visitor.wantsOlder(); age++) {
    const dive = show(await entryAt(age));
    if (!dive || !mayRecall || !visitor.wantsOlder()) continue;
    const recalled = visitor.recallOlder(dive).slice(0, slots.length - age - 1);
    const count = await countInPlace(
      recalled.length,
      async (step) => bytesToHex(await entryAt(age + step)) === recalled[step - 1].fingerprint,
    );
    for (const { fingerprint } of recalled.slice(0, count)) show(hexToBytes(fingerprint));
    age += count;
  }
  await visitor.keepNote(null);
}

/** Takes every entry in turn, newest first, and shows the visitor those that are dives. */
function createLister(
  logbook: Logbook,
  visitor: DiveVisitor,
): (entry: Uint8Array) => ListedDive | null {
  const { entrySize, profiles } = logbook.rings;
  let newerStart: number | null = null;
  let spannedBytes = 0;
  return (entry) => {
    if (isBlank(entry)) return null;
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
      // The entry holds its profile's address, so two dives of the same minute still differ.
      fingerprint: bytesToHex(entry),
      tiebreaker: '',
      size: isOverwritten ? 0 : length,
      startTime: () => logbook.startTime(fields),
      async read(report) {
        if (isOverwritten) throw new Fault('dive-gone', 'Newer dives have taken its place');
        return readRecord(logbook, entry, start, length, report);
      },
    };
    visitor.show(dive);
    return dive;
  };
}

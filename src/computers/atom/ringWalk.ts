import { Fault } from '@/models/fault';
import type { DiveEntry } from '@/models/fingerprint';
import { ByteReader } from '@/wire/byteReader';
import { bytesToHex, isFilledWith, joinBytes } from '@/wire/bytes';
import { MAX_TRANSFER_BYTES } from '@/wire/packetQueue';
import type { Ring } from '@/wire/ring';

import type { DiveVisitor } from '../family';
import { takeAll } from '../walk';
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
  /** If this many of the newest slots are all blank, the computer holds no dives. */
  blanksMeaningEmpty?: number;
  indexMemory: BlockMemory;
  profileMemory: BlockMemory;
  locate(entry: ByteReader): ProfilePlace;
}

interface ListedDive extends DiveEntry {
  entry: Uint8Array;
  start: number;
  length: number;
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
export async function walkLogbook(logbook: Logbook, visitor: DiveVisitor): Promise<void> {
  const { rings, profileMemory } = logbook;
  await takeAll(
    visitor,
    await chooseDives(logbook, visitor),
    ({ length }) => length,
    async ({ entry, start, length }, report) => {
      let received = 0;
      const onBytes = (count: number): void => report((received += count) / length);
      const parts: Uint8Array[] = [];
      for (const stretch of rings.profiles.stretches(start, length).reverse()) {
        parts.unshift(await profileMemory.read(stretch.address, stretch.length, onBytes));
      }
      return joinBytes([entry, ...parts]);
    },
  );
}

async function chooseDives(logbook: Logbook, visitor: DiveVisitor): Promise<ListedDive[]> {
  const { entrySize, profiles } = logbook.rings;
  const wanted: ListedDive[] = [];
  let newerStart: number | null = null;
  let spannedBytes = 0;
  let blankCount = 0;
  for (const [age, slot] of logbook.slots.entries()) {
    if (blankCount === age && age === logbook.blanksMeaningEmpty) break;
    const entry = await logbook.indexMemory.read(slot, entrySize);
    if (isBlank(entry)) {
      blankCount++;
      continue;
    }
    const { start, end, mostBytes = Infinity } = logbook.locate(new ByteReader(entry, 'reply'));
    const size = profiles.distance(start, end) || profiles.size;
    const isInRing = profiles.containsOrEndsAt(start) && profiles.containsOrEndsAt(end);
    if (!isInRing || entrySize + size > MAX_TRANSFER_BYTES) {
      visitor.miss('dive-damaged');
      continue;
    }
    spannedBytes += size + (newerStart === null ? 0 : profiles.distance(end, newerStart));
    newerStart = start;
    // The entry holds its profile's address, so two dives of the same minute still differ.
    const dive = { fingerprint: bytesToHex(entry), tiebreaker: '' };
    const verdict = visitor.decide(dive);
    if (verdict === 'stop') break;
    if (verdict === 'pass') continue;
    // Entries outlive their profiles, and only this sum shows that one has been overwritten.
    if (spannedBytes > profiles.size) visitor.miss('dive-gone');
    else wanted.push({ ...dive, entry, start, length: Math.min(size, mostBytes) });
  }
  return wanted;
}

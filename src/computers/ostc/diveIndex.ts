import { Fault } from '@/models/fault';
import type { DiveEntry } from '@/models/fingerprint';
import { ByteReader } from '@/wire/byteReader';
import { bytesToHex, isFilledWith, sameBytes, splitBytes } from '@/wire/bytes';

import { withRetries, type Channel, type Command, type Request } from './channel';
import { HEADER, HEADER_SIZE, recordSize } from './layout';

const SLOTS = 256;
const TIME_SIZE = 5;
const SUMMARY_SIZE = 10;
const SHORTEST_LENGTH = 3;
const LONGEST_LENGTH = 2 * 1024 * 1024;

interface IndexLayout {
  command: Command;
  entrySize: number;
  length: number;
  summary: number;
  counter: number;
  /** How many bytes, from the summary on, an entry shares with the dive's header. */
  sharedSize: number;
}

const COMPACT: IndexLayout = {
  command: 'compact index',
  entrySize: 16,
  length: 0,
  summary: 3,
  counter: 13,
  sharedSize: SUMMARY_SIZE,
};

const ALL_HEADERS: IndexLayout = {
  command: 'all headers',
  entrySize: HEADER_SIZE,
  length: HEADER.length,
  summary: HEADER.time,
  counter: HEADER.counter,
  sharedSize: HEADER_SIZE - HEADER.time,
};

export interface IndexedDive extends DiveEntry {
  /** Good for this connection only: an OSTC 4 or 5 moves its dives. */
  slot: number;
  size: number;
  counter: number;
  /** What the dive's header must hold from its time on. */
  shared: Uint8Array;
}

/** A corrupt entry has an impossible length. Asking for its dive would stall the download. */
export type Slot = IndexedDive | 'corrupt' | 'unused';

/** Every slot, newest first. */
export async function readIndex(channel: Channel): Promise<Slot[]> {
  const request = (layout: IndexLayout): Request<Slot[]> => ({
    command: layout.command,
    async answer(read) {
      const index = await read(SLOTS * layout.entrySize);
      return splitBytes(index, layout.entrySize).map((entry, at) => readSlot(entry, at, layout));
    },
  });
  const doubted = new Set<string>();
  // A corrupt entry costs its dive, so it must be corrupt in two readings.
  const checked = (slots: Slot[]): Slot[] => {
    const corrupt = slots.flatMap((slot, at) => (slot === 'corrupt' ? [at] : [])).join();
    if (!corrupt || doubted.has(corrupt)) return slots;
    doubted.add(corrupt);
    throw new Fault('bad-reply', `The index is corrupt in slots ${corrupt}`);
  };
  const slots =
    (await withRetries(async () => {
      const compact = await channel.exchange(request(COMPACT));
      return compact && checked(compact);
    })) ?? (await withRetries(async () => checked(await channel.demand(request(ALL_HEADERS)))));
  const newest = channel.line === 'classic' ? newestInRing(slots) : SLOTS - 1;
  return slots.map((_, age) => slots[(newest - age + SLOTS) % SLOTS]);
}

export function isHeaderOf(dive: IndexedDive, record: ByteReader): boolean {
  return (
    record.u16le(HEADER.counter) === dive.counter &&
    sameBytes(record.slice(HEADER.time, dive.shared.length), dive.shared)
  );
}

function readSlot(bytes: Uint8Array, slot: number, layout: IndexLayout): Slot {
  if (isFilledWith(bytes, 0xff)) return 'unused';
  const entry = new ByteReader(bytes, 'reply');
  const length = entry.u24le(layout.length);
  if (length < SHORTEST_LENGTH || length > LONGEST_LENGTH) return 'corrupt';
  const shared = entry.slice(layout.summary, layout.sharedSize);
  const counter = entry.u16le(layout.counter);
  return {
    fingerprint: bytesToHex(shared.subarray(0, TIME_SIZE)),
    // Not the length, which changes in the header once the profile is overwritten.
    tiebreaker: `${bytesToHex(shared.subarray(TIME_SIZE, SUMMARY_SIZE))}:${counter}`,
    slot,
    size: recordSize(length),
    counter,
    shared,
  };
}

function newestInRing(slots: Slot[]): number {
  const counters = slots.map((slot) => (typeof slot === 'object' ? slot.counter : -1));
  const highest = counters.indexOf(Math.max(...counters));
  // A corrupt entry just past it may be a newer dive, which Smart Download must count too.
  let ahead = 0;
  while (ahead < SLOTS - 1 && slots[(highest + ahead + 1) % SLOTS] === 'corrupt') ahead++;
  return (highest + ahead) % SLOTS;
}

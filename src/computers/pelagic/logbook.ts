import { Fault } from '@/models/fault';
import type { ByteReader } from '@/wire/byteReader';
import type { Ring } from '@/wire/ring';

import { alignDown, BlockMemory } from '../atom/blockMemory';
import { slotsBackFrom, type Logbook } from '../atom/logbook';
import { READ_ALIGNMENT, READ_SIZE, type Flash } from './flash';
import type { Hardware } from './models';
import { readStart } from './parser';

const MAP = { indexBounds: 80, firstInUse: 88, lastInUse: 92, profileBounds: 112, end: 128 };
const ENTRY = { profileStart: 8, profileEnd: 12 };

export async function openLogbook(flash: Flash, hardware: Hardware): Promise<Logbook> {
  const { index, profiles, isNewestFirst } = hardware;
  const map = await flash.map();
  if (!isBoundedAs(map, MAP.indexBounds, index) || !isBoundedAs(map, MAP.profileBounds, profiles)) {
    throw new Fault('unsupported-model', 'The flash is not laid out as on known computers');
  }
  const lastInUse = map.u32le(MAP.lastInUse);
  const slots = isNewestFirst
    ? slotsFromStart(hardware, lastInUse + 1)
    : slotsBackFrom(hardware, map.u32le(MAP.firstInUse), lastInUse);
  const fetch = (address: number): Promise<Uint8Array> => flash.read(address);
  const indexMemory = new BlockMemory({
    blockFor: isNewestFirst ? (address) => alignDown(address, READ_SIZE) : blockEndingAt(index),
    fetch,
  });
  return {
    rings: hardware,
    slots,
    pointers: map.slice(MAP.indexBounds, MAP.end - MAP.indexBounds),
    indexMemory,
    profileMemory: new BlockMemory({ blockFor: blockEndingAt(profiles), fetch }),
    startTime: (entry) => readStart(entry).startTime,
    locate: (entry) => ({
      start: entry.u32le(ENTRY.profileStart),
      end: entry.u32le(ENTRY.profileEnd),
    }),
  };
}

function isBoundedAs(map: ByteReader, at: number, ring: Ring): boolean {
  return map.u32le(at) === ring.start && map.u32le(at + 4) === ring.end - 1;
}

/** An end that makes no sense means every slot. */
function slotsFromStart({ index, entrySize }: Hardware, end: number): number[] {
  const usedBytes = (index.containsOrEndsAt(end) && end - index.start) || index.size;
  const length = Math.ceil(usedBytes / entrySize);
  return Array.from({ length }, (_, age) => index.start + age * entrySize);
}

/** A read takes in as much as it can of what lies below the byte, which is older. */
function blockEndingAt(ring: Ring): (address: number) => number {
  return (address) =>
    Math.max(ring.start, alignDown(address, READ_ALIGNMENT) + READ_ALIGNMENT - READ_SIZE);
}

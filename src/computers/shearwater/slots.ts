import type { DiveEntry } from '@/models/fingerprint';
import { ByteReader } from '@/wire/byteReader';
import { bytesToHex, splitBytes } from '@/wire/bytes';

export const SLOT_SIZE = 32;

const DIVE = 0xa5c4;
const DELETED_DIVE = 0x5a23;
const SLOT = { mark: 0, startTime: 4, endTime: 8, duration: 12, startAddress: 20 };
// End time, duration and greatest depth. The dive number is left out: the diver can edit it.
const TIEBREAKER_LENGTH = 10;

export interface Slot extends DiveEntry {
  bytes: Uint8Array;
  isDeleted: boolean;
  /** The wall clock, counted as if it were UTC. */
  startSec: number;
  durationSec: number;
  address: number;
}

/** Newest first, up to the first slot that is neither a dive nor a deleted one. */
export function readSlots(bytes: Uint8Array): Slot[] {
  const slots: Slot[] = [];
  for (const part of splitBytes(bytes, SLOT_SIZE)) {
    const slot = new ByteReader(part, 'reply');
    const mark = part.length === SLOT_SIZE ? slot.u16be(SLOT.mark) : null;
    if (mark !== DIVE && mark !== DELETED_DIVE) break;
    slots.push({
      fingerprint: bytesToHex(slot.slice(SLOT.startTime, 4)),
      tiebreaker: bytesToHex(slot.slice(SLOT.endTime, TIEBREAKER_LENGTH)),
      bytes: part,
      isDeleted: mark === DELETED_DIVE,
      startSec: slot.u32be(SLOT.startTime),
      durationSec: slot.u32be(SLOT.duration),
      address: slot.u32be(SLOT.startAddress),
    });
  }
  return slots;
}

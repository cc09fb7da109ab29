import { Fault, isFault } from '@/models/fault';
import type { DiveEntry } from '@/models/fingerprint';
import { ByteReader } from '@/wire/byteReader';
import { bytesToHex, joinBytes, sameBytes, splitBytes } from '@/wire/bytes';

import { PLAIN, type Channel } from './channel';

const INDEX_ADDRESS = 0xe0000000;
const PAGE_SIZE = 1536;
const SLOT_SIZE = 32;
const MOST_PAGES = 1000;
const DIVE = 0xa5c4;
const DELETED_DIVE = 0x5a23;
const SLOT = { mark: 0, startTime: 4, endTime: 8, duration: 12, startAddress: 20 };
// End time, duration and greatest depth. The dive number is left out: the diver can edit it.
const TIEBREAKER_LENGTH = 10;

export interface Slot extends DiveEntry {
  durationSec: number;
  address: number;
}

/**
 * The computer moves on a page with each request and never rewinds. So the pages are kept for later
 * walks on this link, and a page that fails is never asked for again: 48 dives would go unseen.
 */
export class DiveIndex {
  private readonly channel: Channel;
  private readonly pages: Uint8Array[] = [];
  private isComplete = false;

  constructor(channel: Channel) {
    this.channel = channel;
  }

  /** The dives of one page, newest first; null past the end. Ask for the pages in order. */
  async page(number: number): Promise<Slot[] | null> {
    if (number === this.pages.length && !this.isComplete) await this.readNextPage();
    const page = this.pages[number];
    return page ? listedSlots(page).filter(isDive).map(toSlot) : null;
  }

  private async readNextPage(): Promise<void> {
    if (this.pages.length >= MOST_PAGES) throw new Fault('bad-reply', 'The index has no end');
    const page = await this.transferPage();
    const isNew = page !== null && !this.pages.some((earlier) => sameBytes(earlier, page));
    if (isNew) this.pages.push(page);
    this.isComplete = !isNew || listedSlots(page).length < PAGE_SIZE / SLOT_SIZE;
  }

  private async transferPage(): Promise<Uint8Array | null> {
    // One left open by an earlier walk would cause a refusal, and so pass for the end of the index.
    if (this.channel.mayHoldTransfer) await this.channel.closeTransfer();
    try {
      await this.channel.openTransfer(PLAIN, INDEX_ADDRESS, PAGE_SIZE);
    } catch (error) {
      if (isFault(error, 'refused') && this.pages.length > 0) return null;
      throw error;
    }
    const blocks: Uint8Array[] = [];
    for (let length = 0; length < PAGE_SIZE; length += blocks[blocks.length - 1].length) {
      blocks.push(await this.channel.block(blocks.length + 1));
    }
    await this.channel.closeTransfer();
    return joinBytes(blocks).subarray(0, PAGE_SIZE);
  }
}

function listedSlots(page: Uint8Array): ByteReader[] {
  const slots = splitBytes(page, SLOT_SIZE).map((slot) => new ByteReader(slot, 'reply'));
  const end = slots.findIndex((slot) => !isDive(slot) && slot.u16be(SLOT.mark) !== DELETED_DIVE);
  return end < 0 ? slots : slots.slice(0, end);
}

function isDive(slot: ByteReader): boolean {
  return slot.u16be(SLOT.mark) === DIVE;
}

function toSlot(slot: ByteReader): Slot {
  return {
    fingerprint: bytesToHex(slot.slice(SLOT.startTime, 4)),
    tiebreaker: bytesToHex(slot.slice(SLOT.endTime, TIEBREAKER_LENGTH)),
    durationSec: slot.u32be(SLOT.duration),
    address: slot.u32be(SLOT.startAddress),
  };
}

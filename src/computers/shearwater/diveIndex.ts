import { Fault, isFault } from '@/models/fault';
import { bytesToHex, joinBytes } from '@/wire/bytes';
import { retry } from '@/wire/retry';

import { PLAIN, type Channel } from './channel';
import { readSlots, SLOT_SIZE, type Slot } from './slots';

const INDEX_ADDRESS = 0xe0000000;
const SLOTS_A_PAGE = 48;
const PAGE_SIZE = SLOTS_A_PAGE * SLOT_SIZE;
const MOST_PAGES = 1000;

/** Told once, as soon as it is known; null if the page has no slot. */
type OnFirstSlot = (slot: Slot | null) => Promise<void>;

/**
 * The computer moves on a page with each request, and what rewinds it is unknown. So the pages are
 * kept for later walks on this link, and a page that fails is never asked for again: 48 dives would
 * go unseen.
 */
export class DiveIndex {
  readonly pages: Slot[][] = [];
  /** True until the computer has accepted a request for a page. */
  isUnmoved = true;
  isComplete = false;
  /** True if it ended right after a dive transfer, which may be what ended it. */
  mayBeCutShort = false;
  private readonly channel: Channel;
  private readonly everSeen = new Set<string>();
  private readonly seenSinceTransfer = new Set<string>();

  constructor(channel: Channel) {
    this.channel = channel;
  }

  /** A transfer may rewind the index, so the pages that come again after it are not its end. */
  noteDiveTransfer(): void {
    this.seenSinceTransfer.clear();
  }

  /** Adds a page, or finds the end. */
  async readOn(onFirstSlot?: OnFirstSlot): Promise<void> {
    if (this.pages.length >= MOST_PAGES) throw new Fault('bad-reply', 'The index has no end');
    const count = this.pages.length;
    while (this.pages.length === count && !this.isComplete) {
      const bytes = await this.transferPage(onFirstSlot);
      const page = bytesToHex(bytes);
      const slots = readSlots(bytes);
      this.mayBeCutShort = count > 0 && slots.length === 0 && this.seenSinceTransfer.size === 0;
      this.isComplete = slots.length < SLOTS_A_PAGE || this.seenSinceTransfer.has(page);
      if (!this.everSeen.has(page)) this.pages.push(slots);
      this.everSeen.add(page);
      this.seenSinceTransfer.add(page);
    }
  }

  /** Empty if a page after the first is refused. */
  private async transferPage(onFirstSlot?: OnFirstSlot): Promise<Uint8Array> {
    const { channel } = this;
    // One left open by an earlier walk would cause a refusal, and so pass for the end of the index.
    if (channel.mayHoldTransfer) await channel.closeTransfer();
    try {
      // So may one of an earlier connection. A refused request moves nothing, so it can be repeated.
      const tries = this.isUnmoved ? 2 : 1;
      await retry({ tries, on: ['refused'], recover: () => channel.closeTransfer() }, () =>
        channel.openTransfer(PLAIN, INDEX_ADDRESS, PAGE_SIZE),
      );
    } catch (error) {
      if (isFault(error, 'refused') && !this.isUnmoved) return new Uint8Array();
      throw error;
    }
    this.isUnmoved = false;
    let page: Uint8Array = new Uint8Array();
    for (let number = 1; page.length < PAGE_SIZE; number++) {
      const hadSlot = page.length >= SLOT_SIZE;
      page = joinBytes([page, await channel.block(number)]);
      if (!hadSlot && page.length >= SLOT_SIZE) await onFirstSlot?.(readSlots(page)[0] ?? null);
    }
    await channel.closeTransfer();
    return page.subarray(0, PAGE_SIZE);
  }
}

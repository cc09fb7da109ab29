import { sameBytes } from '@/wire/bytes';

import type { DiveVisitor } from '../diveVisitor';
import type { Channel } from './channel';
import { DiveIndex } from './diveIndex';
import { DiveReader } from './diveReader';
import { readBaseAddress } from './identify';
import { NO_LISTING, readNote, type KeptListing } from './indexNote';
import { beginsAtNewest } from './indexStart';
import { Listing } from './listing';
import type { Slot } from './slots';

/** The dives of one connection. */
export class Logbook {
  private readonly index: DiveIndex;
  private readonly reader: DiveReader;
  private readonly isFromNewest: boolean;

  private constructor(index: DiveIndex, reader: DiveReader, isFromNewest: boolean) {
    this.index = index;
    this.reader = reader;
    this.isFromNewest = isFromNewest;
  }

  static async open(channel: Channel, visitor: DiveVisitor): Promise<Logbook> {
    // Before the index, as libdivecomputer asks.
    const reader = new DiveReader(channel, await readBaseAddress(channel));
    const index = new DiveIndex(channel);
    return new Logbook(index, reader, await beginsAtNewest(index, visitor));
  }

  async walk(visitor: DiveVisitor): Promise<void> {
    const { index, isFromNewest } = this;
    const listing: Listing = new Listing(visitor, (slot, report) => {
      index.noteDiveTransfer();
      // Where the newest dives may be unseen, any of them may have taken the slot's place.
      return this.reader.read(slot, (start) => !isFromNewest || listing.has(start), report);
    });
    if (!isFromNewest) visitor.leaveUnfinished();
    const kept = this.stillValid(readNote(visitor));
    listing.show(kept.slots);
    if (kept.isWhole && isFromNewest) return;
    // A link may be too short for the whole index. It still brings the dives that are within reach.
    if (listing.hasDue && !index.isComplete && visitor.wantsOlder()) await visitor.fetchShown();
    try {
      for (let number = 0; await this.hasPage(number, visitor); number++) {
        listing.show(index.pages[number]);
      }
      if (index.mayBeCutShort) visitor.leaveUnfinished();
    } finally {
      await listing.keep(isFromNewest ? index.isComplete && !index.mayBeCutShort : kept.isWhole);
    }
  }

  /** A listing holds while no dive has been logged. An index that was not rewound has had none either. */
  private stillValid(kept: KeptListing): KeptListing {
    const isSameSlot = ({ bytes }: Slot, at: number): boolean =>
      sameBytes(bytes, kept.slots[at]?.bytes ?? []);
    const [firstPage] = this.index.pages;
    const isUnchanged = firstPage.length > 0 && firstPage.every(isSameSlot);
    return isUnchanged || !this.isFromNewest ? kept : NO_LISTING;
  }

  private async hasPage(number: number, visitor: DiveVisitor): Promise<boolean> {
    const { index } = this;
    if (number === index.pages.length && !index.isComplete && visitor.wantsOlder()) {
      await index.readOn();
    }
    return number < index.pages.length;
  }
}

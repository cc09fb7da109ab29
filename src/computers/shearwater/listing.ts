import { isFault } from '@/models/fault';
import { entryKey } from '@/models/fingerprint';
import { wallClock } from '@/models/wallClock';

import type { DiveVisitor, ReportProgress } from '../diveVisitor';
import { changeNote, NO_LISTING } from './indexNote';
import type { Slot } from './slots';

type ReadSlot = (slot: Slot, report: ReportProgress) => Promise<Uint8Array>;

/**
 * The slots that one walk has shown. No page can be had without all those before it, so they are
 * kept until the download has been through their dives, and a retry needs only the first page.
 */
export class Listing {
  private readonly visitor: DiveVisitor;
  private readonly readSlot: ReadSlot;
  private readonly slots = new Map<string, Slot>();
  private lastDue: Slot | null = null;

  constructor(visitor: DiveVisitor, readSlot: ReadSlot) {
    this.visitor = visitor;
    this.readSlot = readSlot;
  }

  get hasDue(): boolean {
    return this.lastDue !== null;
  }

  has(start: string): boolean {
    return [...this.slots.values()].some(({ fingerprint }) => fingerprint === start);
  }

  show(slots: readonly Slot[]): void {
    for (const slot of slots) {
      if (this.slots.has(entryKey(slot))) continue;
      this.slots.set(entryKey(slot), slot);
      if (slot.isDeleted) continue;
      const isDue = this.visitor.show({
        fingerprint: slot.fingerprint,
        tiebreaker: slot.tiebreaker,
        size: slot.durationSec,
        startTime: () => wallClock(slot.startSec),
        read: (report) => this.read(slot, report),
      });
      if (isDue) this.lastDue = slot;
    }
  }

  keep(isWhole: boolean): Promise<void> {
    const slots = [...this.slots.values()];
    return changeNote(this.visitor, this.hasDue ? { slots, isWhole } : NO_LISTING);
  }

  private async read(slot: Slot, report: ReportProgress): Promise<Uint8Array> {
    let isInterrupted = false;
    try {
      return await this.readSlot(slot, report);
    } catch (error) {
      isInterrupted = isFault(error, 'link-lost', 'bluetooth-off', 'cancelled');
      throw error;
    } finally {
      if (slot === this.lastDue && !isInterrupted) {
        this.lastDue = null;
        await this.keep(false);
      }
    }
  }
}

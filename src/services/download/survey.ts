import type { MissReason } from '@/computers/diveVisitor';
import type { Family } from '@/computers/family';
import { entryKey, type DiveEntry } from '@/models/fingerprint';

import type { IndexEntry } from '../store/downloadHistory';
import type { Ledger } from './ledger';

export type WalkTraits = Pick<Family, 'order' | 'hasWeakIdentity'>;

/**
 * What one walk has seen of the computer's index, and what that proves. Entries are compared for
 * equality only, never by date.
 */
export class Survey {
  /** Places whose entry could not be read. */
  readonly missed: Record<MissReason, number> = { 'dive-gone': 0, 'dive-damaged': 0 };
  private readonly ledger: Ledger;
  private readonly traits: WalkTraits;
  private readonly shown = new Set<string>();
  /** Owed from before, and not yet shown. */
  private readonly awaited: Set<string>;
  private firstKey: string | null = null;
  private previous: DiveEntry | null = null;
  private settledInARow = 0;
  private hasMetSettled = false;
  private wasStopped = false;
  private hasEnded = false;
  private isDoubted = false;

  constructor(ledger: Ledger, traits: WalkTraits) {
    this.ledger = ledger;
    this.traits = traits;
    const keys = ledger.entries().map(entryKey);
    this.awaited = new Set(keys.filter((key) => ledger.isOwed(key)));
  }

  /** Gives false for an entry that this walk has shown before. */
  see(entry: DiveEntry): boolean {
    const { ledger, previous } = this;
    const key = entryKey(entry);
    const isFirstSight = !this.shown.has(key);
    this.previous = isFirstSight ? entry : null;
    if (!isFirstSight) return false;
    this.shown.add(key);
    this.awaited.delete(key);
    this.firstKey ??= key;
    ledger.update(entry, { seenUnder: this.firstKey });
    if (this.traits.order !== 'newest-first') return true;

    if (previous) ledger.update(previous, { olderKey: key });
    const isSettled = ledger.saved.has(key) && ledger.entry(key)?.isSettled === 1;
    this.settledInARow = isSettled ? this.settledInARow + 1 : 0;
    this.hasMetSettled ||= this.settledInARow >= (this.traits.hasWeakIdentity ? 2 : 1);
    return true;
  }

  /** A later walk must come here again to count it, so no run of entries leads across it. */
  miss(reason: MissReason): void {
    this.previous = null;
    // An earlier download has reported those behind the place where this one could stop.
    if (!this.canStop) this.missed[reason]++;
  }

  wantsOlder(): boolean {
    this.wasStopped ||= this.canStop;
    return !this.wasStopped;
  }

  doubt(): void {
    this.isDoubted = true;
  }

  end(): void {
    this.hasEnded = true;
  }

  get placeCount(): number {
    return this.shown.size + this.missed['dive-gone'] + this.missed['dive-damaged'];
  }

  /** Whether the walk will go to the end of the index, so that its length tells how much is left. */
  get goesToTheEnd(): boolean {
    const { ledger, traits } = this;
    if (ledger.mode === 'full' || traits.order !== 'newest-first') return true;
    return ledger.saved.size === 0 || !ledger.entries().some(({ isSettled }) => isSettled);
  }

  get isIndexUnseen(): boolean {
    return this.isDoubted || !(this.hasEnded || this.hasMetSettled);
  }

  /** The keys that were shown, newest first as far as that is known. */
  newestFirst(): string[] {
    const keys = [...this.shown];
    return this.traits.order === 'oldest-first-stream' ? keys.reverse() : keys;
  }

  /** Only a walk of the whole index can tell that an entry has left it. */
  departed(): IndexEntry[] {
    if (!this.hasEnded || this.isDoubted || this.wasStopped) return [];
    return this.ledger.entries().filter((entry) => !this.shown.has(entryKey(entry)));
  }

  /** Seen by this walk, or by one since which the computer has recorded nothing. */
  isOnComputer(key: string): boolean {
    const entry = this.ledger.entry(key);
    if (!entry || entry.isGone) return false;
    return this.shown.has(key) || (this.wasStopped && entry.seenUnder === this.firstKey);
  }

  /** The entries that were listed directly behind this one. */
  runAfter(entry: DiveEntry): IndexEntry[] {
    const run = new Map<string, IndexEntry>();
    let key = this.ledger.entry(entryKey(entry))?.olderKey;
    for (let older; key && !run.has(key) && !this.shown.has(key); key = older.olderKey) {
      if (!(older = this.ledger.entry(key))) break;
      run.set(key, older);
    }
    return [...run.values()];
  }

  private get canStop(): boolean {
    return this.ledger.mode === 'smart' && this.hasMetSettled && this.awaited.size === 0;
  }
}

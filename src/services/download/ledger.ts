import type { Backlog, DownloadMode } from '@/models/download';
import { entryKey, type DiveEntry } from '@/models/fingerprint';

import type { DownloadHistory, IndexEntry, SavedEntry } from '../store/downloadHistory';

/** What a record counts as once it is read, unless it fails to parse. */
export type Tally = 'new' | 'skipped' | 'left-out';

function byKey<Entry extends DiveEntry>(entries: Entry[]): Map<string, Entry> {
  return new Map(entries.map((entry) => [entryKey(entry), entry]));
}

/**
 * Where each dive of one computer stands, by its key. Being owed is never stored: it is what is
 * left of the index without the saved, staged and gone, so no fault can make a dive drop out.
 */
export class Ledger {
  readonly mode: DownloadMode;
  readonly saved: ReadonlyMap<string, SavedEntry>;
  readonly staged: Map<string, DiveEntry>;
  private readonly index: Map<string, IndexEntry>;
  private readonly changed = new Set<IndexEntry>();

  constructor(mode: DownloadMode, history: DownloadHistory) {
    this.mode = mode;
    this.saved = byKey(history.saved);
    this.staged = byKey(history.staged);
    this.index = byKey(history.index);
  }

  entry(key: string): IndexEntry | undefined {
    return this.index.get(key);
  }

  entries(): IndexEntry[] {
    return [...this.index.values()];
  }

  /** Adds the entry to the index if it is new. */
  update({ fingerprint, tiebreaker }: DiveEntry, changes: Partial<IndexEntry>): void {
    const key = entryKey({ fingerprint, tiebreaker });
    const before = this.index.get(key);
    const names = Object.keys(changes) as (keyof IndexEntry)[];
    if (before && names.every((name) => before[name] === changes[name])) return;
    const entry = Object.assign(before ?? { fingerprint, tiebreaker, ...UNMET }, changes);
    this.index.set(key, entry);
    this.changed.add(entry);
  }

  takeChanges(): IndexEntry[] {
    const changes = [...this.changed];
    this.changed.clear();
    return changes;
  }

  hasArrived(key: string): boolean {
    return this.saved.has(key) || this.staged.has(key);
  }

  isOwed(key: string): boolean {
    return !this.hasArrived(key) && this.index.get(key)?.isGone === 0;
  }

  /** Whether this download has yet to read it. Full Download asks once more for one that is gone. */
  isWanted(key: string): boolean {
    if (this.staged.has(key)) return false;
    const entry = this.index.get(key);
    if (this.mode === 'full') return !entry?.isGone || entry.isSettled === 1;
    return !this.saved.has(key) && !entry?.isGone;
  }

  /** Smart Download leaves saved dives out, even if an interrupted Full Download has read them. */
  tally(key: string): Tally {
    const state = this.saved.get(key)?.state;
    if (state && this.mode === 'smart') return 'left-out';
    return state === 'listed' ? 'skipped' : 'new';
  }

  stagedCount(tally: Tally): number {
    return [...this.staged.keys()].filter((key) => this.tally(key) === tally).length;
  }

  backlog(isIndexUnseen: boolean): Backlog {
    const missing = this.entries().filter((entry) => {
      const key = entryKey(entry);
      const isFailedReturn = entry.failures > 0 && this.isWanted(key) && this.tally(key) === 'new';
      return this.isOwed(key) || isFailedReturn;
    });
    return {
      owedCount: missing.length,
      failedStartTimes: missing.flatMap(({ startTime }) => startTime ?? []).sort(),
      unsavedCount: this.stagedCount('new'),
      isUnfinished: isIndexUnseen,
    };
  }
}

const UNMET = {
  startTime: null,
  olderKey: null,
  seenUnder: null,
  failures: 0,
  isGone: 0,
  isSettled: 0,
} as const;

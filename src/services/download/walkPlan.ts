import type { Verdict } from '@/computers/family';
import type { DownloadMode } from '@/models/download';
import { entryKey, type DiveEntry } from '@/models/fingerprint';

import type { DownloadHistory, FailedTransfer, SavedEntry } from '../store/downloadHistory';

const ATTEMPTS_BEFORE_SETTING_ASIDE = 2;

type Outlook = 'new' | 'skipped' | 'left-out';

export function byEntryKey<Entry extends DiveEntry>(entries: Entry[]): Map<string, Entry> {
  return new Map(entries.map((entry) => [entryKey(entry), entry]));
}

/**
 * Decides which dives one walk fetches. Entries are compared for equality only, never by date, and
 * only a finished download leaves a place to stop.
 */
export class WalkPlan {
  /** In the computer's order, newest first. */
  readonly shown: DiveEntry[] = [];
  /** Whether the computer gave, or has given before, any of the dives that it lists. */
  hasAnyDive = false;
  private readonly mode: DownloadMode;
  private readonly stopsEarly: boolean;
  private readonly saved: Map<string, SavedEntry>;
  private readonly staged: Set<string>;
  private readonly failed: Map<string, FailedTransfer>;
  private readonly setAside: Map<string, DiveEntry>;
  /** Read or begun by an earlier attempt, but not yet shown by this walk. */
  private readonly awaited: Set<string>;

  constructor(mode: DownloadMode, history: DownloadHistory) {
    this.mode = mode;
    this.stopsEarly = !history.hasUnreadDives;
    this.saved = byEntryKey(history.saved);
    this.staged = new Set(history.staged.map(entryKey));
    this.failed = byEntryKey(history.failed);
    this.setAside = byEntryKey(mode === 'smart' ? history.failed.filter(isGivenUp) : []);
    const begun = [...history.staged, ...history.failed.filter((entry) => !isGivenUp(entry))];
    this.awaited = new Set(begun.map(entryKey).filter((key) => !this.saved.has(key)));
  }

  decide(entry: DiveEntry): Verdict {
    const key = entryKey(entry);
    this.shown.push({ fingerprint: entry.fingerprint, tiebreaker: entry.tiebreaker });
    this.awaited.delete(key);
    if (this.mode === 'smart' && this.saved.has(key)) {
      this.hasAnyDive = true;
      return this.stopsEarly ? 'stop' : 'pass';
    }
    if (this.staged.has(key)) {
      this.hasAnyDive = true;
      return 'pass';
    }
    if (this.attemptsAt(key) >= ATTEMPTS_BEFORE_SETTING_ASIDE) this.setAside.set(key, entry);
    return this.setAside.has(key) ? 'pass' : 'fetch';
  }

  noteFetched(entry: DiveEntry): void {
    this.staged.add(entryKey(entry));
    this.hasAnyDive = true;
  }

  /** Gives true if this was the dive's last chance, so that the download may finish without it. */
  noteFailed(entry: DiveEntry): boolean {
    const key = entryKey(entry);
    const isLastChance = this.attemptsAt(key) + 1 >= ATTEMPTS_BEFORE_SETTING_ASIDE;
    if (isLastChance) this.setAside.set(key, entry);
    return isLastChance;
  }

  /** What a fetched record will count as, unless it fails to parse. */
  outlook(entry: DiveEntry): Outlook {
    return outlook(this.mode, this.saved.get(entryKey(entry)));
  }

  /**
   * A dive that an earlier attempt met is missing from the list. A Shearwater that was not woken
   * afresh shows only the rest of its index, and the dives between would be stranded.
   */
  get isListSuspect(): boolean {
    return this.awaited.size > 0;
  }

  /** Without those that have since been read, or that the list has anyway. */
  divesSetAside(): DiveEntry[] {
    return [...this.setAside]
      .filter(([key]) => !this.staged.has(key) && this.saved.get(key)?.state !== 'listed')
      .map(([, { fingerprint, tiebreaker }]) => ({ fingerprint, tiebreaker }));
  }

  private attemptsAt(key: string): number {
    return this.failed.get(key)?.attempts ?? 0;
  }
}

function isGivenUp({ isSetAside }: FailedTransfer): boolean {
  return isSetAside === 1;
}

/** Smart Download leaves deleted dives out, even if an interrupted Full Download has read them. */
export function outlook(mode: DownloadMode, saved: SavedEntry | undefined): Outlook {
  if (saved?.state === 'listed') return 'skipped';
  return saved?.state === 'deleted' && mode === 'smart' ? 'left-out' : 'new';
}

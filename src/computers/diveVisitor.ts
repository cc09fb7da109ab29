import type { DiveEntry } from '@/models/fingerprint';
import type { WallClock } from '@/models/wallClock';

/** `newest-first` is the order of recording. `untrusted` is any other, such as the clock's. */
export type DiveOrder = 'newest-first' | 'untrusted' | 'oldest-first-stream';

/** Told how far through one transfer it is, from 0 to 1. */
export type ReportProgress = (fraction: number) => void;

export interface ListedDive extends DiveEntry {
  /** Names the dive if it never arrives. Asked for only then, and it may throw a `bad-record`. */
  startTime?(): WallClock;
  /** In any unit, for its share of the progress. Give it for all dives or for none. */
  size?: number;
  /**
   * Gives the whole record, with its own retries. It can be called again, and at any time until the
   * download ends: after older dives, after the walk, or after a transfer that failed. It throws
   * `dive-gone` if the computer no longer holds the dive, and `dive-damaged` if a retry is useless.
   */
  read(report: ReportProgress): Promise<Uint8Array>;
}

export interface RecalledDive extends DiveEntry {
  /** What `show` would answer. */
  isDue: boolean;
}

export type MissReason = 'dive-gone' | 'dive-damaged';

/**
 * The download's side of a walk. A driver only shows what the computer lists; the download decides
 * what to fetch and when, and fetches whatever is left once the walk returns.
 */
export interface DiveVisitor {
  /**
   * Show every entry that is in hand, in the family's order, wanted or not. Gives true if the next
   * `fetchShown` will fetch it.
   */
  show(dive: ListedDive): boolean;
  /** Counts a listed dive whose entry cannot be read. Make sure of it first: it is never owed. */
  miss(reason: MissReason): void;
  /** Ask before reading more of the index. A walk that is never told no has reached its end. */
  wantsOlder(): boolean;
  /** For a driver that reads dives between the parts of its index. */
  fetchShown(): Promise<void>;
  /** How many dives the computer lists, for a driver that calls `fetchShown`. */
  expect(count: number): void;
  /** From 0 to 1, for a driver that calls `fetchShown` and cannot count the dives. */
  progress(fraction: number): void;
  /** Says that the computer may hold dives that this walk did not show. */
  leaveUnfinished(): void;
  /**
   * The dives that earlier walks saw directly behind this one, without a gap. Check the last one
   * that you rely on against the computer, and then show them without reading their entries.
   */
  recallOlder(entry: DiveEntry): RecalledDive[];
  /** The dives that this download does not need, in the order in which they first arrived. */
  known(): DiveEntry[];
  /** What the driver last kept for this computer, also before a restart. */
  note(): string | null;
  keepNote(note: string | null): Promise<void>;
}

/** One download, as the link sees it. */
export interface MemoryReading {
  /** Runs the driver's walk, and then the transfers that are left. */
  run(walk: (visitor: DiveVisitor) => Promise<void>): Promise<void>;
  /** From 0 to 1. */
  readonly fraction: number;
  readonly hasCarriedDive: boolean;
}

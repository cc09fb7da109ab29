import type { DiveEntry } from '@/models/fingerprint';
import type { SqlConnection } from '@/models/sql';
import type { WallClock } from '@/models/wallClock';

export interface SavedEntry extends DiveEntry {
  /** The fingerprint that the dive has in the list. */
  savedAs: string;
  state: 'listed' | 'deleted' | 'unreadable';
}

export interface StagedEntry extends DiveEntry {
  id: number;
}

/** A dive that the computer has listed. One that is neither saved, staged nor gone is owed. */
export interface IndexEntry extends DiveEntry {
  /** Kept only once a transfer has failed. */
  startTime: WallClock | null;
  /** The key of the entry that was listed directly behind it. */
  olderKey: string | null;
  /** The key of the newest entry when it was last seen. Any newer dive may have overwritten it. */
  seenUnder: string | null;
  failures: number;
  /** Listed, but the computer no longer has its record. */
  isGone: 0 | 1;
  /** A finished download has seen every dive behind it. */
  isSettled: 0 | 1;
}

/** All that earlier downloads from one computer have left behind, in the order of arrival. */
export interface DownloadHistory {
  saved: SavedEntry[];
  staged: StagedEntry[];
  index: IndexEntry[];
  /** The computer may list dives that no walk has come to. */
  isIndexUnseen: boolean;
  driverNote: string | null;
}

export async function readHistory(sql: SqlConnection, key: string): Promise<DownloadHistory> {
  const isIn = (table: string): string =>
    `EXISTS (SELECT 1 FROM ${table} AS t WHERE t.computer_key = ?1 AND t.fingerprint = saved_as)`;
  const saved = await sql.all<SavedEntry>(
    `SELECT fingerprint, tiebreaker, saved_as AS savedAs,
       CASE WHEN ${isIn('dives')} THEN 'listed'
         WHEN ${isIn('unreadable_records')} THEN 'unreadable' ELSE 'deleted' END AS state
     FROM saved_entries WHERE computer_key = ?1 ORDER BY rowid`,
    [key],
  );
  const staged = await sql.all<StagedEntry>(
    'SELECT id, fingerprint, tiebreaker FROM staged_records WHERE computer_key = ? ORDER BY id',
    [key],
  );
  const index = await sql.all<IndexEntry>(
    `SELECT fingerprint, tiebreaker, start_time AS startTime, older_key AS olderKey,
       seen_under AS seenUnder, failures, is_gone AS isGone, is_settled AS isSettled
     FROM index_entries WHERE computer_key = ?`,
    [key],
  );
  const [{ isIndexUnseen, driverNote }] = await sql.all<{
    isIndexUnseen: 0 | 1;
    driverNote: string | null;
  }>(
    'SELECT is_index_unseen AS isIndexUnseen, driver_note AS driverNote FROM computers WHERE key = ?',
    [key],
  );
  return { saved, staged, index, isIndexUnseen: isIndexUnseen === 1, driverNote };
}

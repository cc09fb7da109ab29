import type { DiveEntry } from '@/models/fingerprint';
import type { SqlConnection } from '@/models/sql';

export interface SavedEntry extends DiveEntry {
  /** The fingerprint that the dive has in the list. */
  savedAs: string;
  state: 'listed' | 'deleted' | 'unreadable';
}

export interface StagedEntry extends DiveEntry {
  id: number;
}

export interface FailedTransfer extends DiveEntry {
  /** Since the last finished download. */
  attempts: number;
  isSetAside: 0 | 1;
}

/** All that earlier downloads from one computer have left behind. */
export interface DownloadHistory {
  saved: SavedEntry[];
  staged: StagedEntry[];
  failed: FailedTransfer[];
  hasUnreadDives: boolean;
}

export async function readHistory(sql: SqlConnection, key: string): Promise<DownloadHistory> {
  const isIn = (table: string): string =>
    `EXISTS (SELECT 1 FROM ${table} AS t WHERE t.computer_key = ?1 AND t.fingerprint = saved_as)`;
  const saved = await sql.all<SavedEntry>(
    `SELECT fingerprint, tiebreaker, saved_as AS savedAs,
       CASE WHEN ${isIn('dives')} THEN 'listed'
         WHEN ${isIn('unreadable_records')} THEN 'unreadable' ELSE 'deleted' END AS state
     FROM saved_entries WHERE computer_key = ?1`,
    [key],
  );
  const staged = await sql.all<StagedEntry>(
    'SELECT id, fingerprint, tiebreaker FROM staged_records WHERE computer_key = ? ORDER BY id DESC',
    [key],
  );
  const failed = await sql.all<FailedTransfer>(
    `SELECT fingerprint, tiebreaker, attempts, is_set_aside AS isSetAside
     FROM failed_transfers WHERE computer_key = ?`,
    [key],
  );
  const unread = await sql.all('SELECT 1 FROM computers WHERE key = ? AND has_unread_dives', [key]);
  return { saved, staged, failed, hasUnreadDives: unread.length > 0 };
}

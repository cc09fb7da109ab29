import { toByteArray } from 'base64-js';

import type { Device } from '@/models/device';
import type { DiveEntry } from '@/models/fingerprint';
import type { SqlConnection } from '@/models/sql';

import { insertDive, type ParsedDive } from './diveWrites';
import { readHistory, type DownloadHistory, type StagedEntry } from './downloadHistory';

export interface DownloadEnding {
  /** Null leaves it as it is. */
  lastFingerprint: string | null;
  /** Whether every dive on the computer is now accounted for, if only as owed. */
  isSettled: boolean;
  /** Entries that the computer no longer lists. */
  departed: DiveEntry[];
}

/** The steps of a save, inside its transaction. */
export class Save {
  private readonly sql: SqlConnection;
  private readonly device: Device;
  private readonly now: string;
  private readonly newId: () => string;

  constructor(sql: SqlConnection, device: Device, now: string, newId: () => string) {
    this.sql = sql;
    this.device = device;
    this.now = now;
    this.newId = newId;
  }

  history(): Promise<DownloadHistory> {
    return readHistory(this.sql, this.device.key);
  }

  async record({ id }: StagedEntry): Promise<Uint8Array> {
    const [{ raw }] = await this.sql.all<{ raw: string }>(
      'SELECT raw_blob AS raw FROM staged_records WHERE id = ?',
      [id],
    );
    return toByteArray(raw);
  }

  /** Gives the dive's id, or null if it was in the list after all. */
  async addDive(
    entry: StagedEntry,
    fingerprint: string,
    parsed: ParsedDive,
  ): Promise<string | null> {
    const { key: computerKey, firmware } = this.device;
    const origin = { computerKey, fingerprint, firmware, downloadedAt: this.now };
    const record = { table: 'staged_records', id: entry.id } as const;
    const id = this.newId();
    const isAdded = await insertDive(this.sql, id, origin, parsed, record);
    await this.markSaved(entry, fingerprint);
    return isAdded ? id : null;
  }

  async keepUnreadable(entry: StagedEntry, fingerprint: string, reason: string): Promise<void> {
    await this.sql.run(
      `INSERT OR REPLACE INTO unreadable_records
         (computer_key, fingerprint, firmware, reason, downloaded_at, raw_blob)
       SELECT computer_key, ?, ?, ?, ?, raw_blob FROM staged_records WHERE id = ?`,
      [fingerprint, this.device.firmware, reason, this.now, entry.id],
    );
    await this.markSaved(entry, fingerprint);
  }

  /** Dropping each record as it is done lets SQLite reuse its pages for the next dive. */
  async unstage({ id }: StagedEntry): Promise<void> {
    await this.sql.run('DELETE FROM staged_records WHERE id = ?', [id]);
  }

  async end({ lastFingerprint, isSettled, departed }: DownloadEnding): Promise<void> {
    const { sql, device } = this;
    await sql.run(
      `DELETE FROM index_entries WHERE computer_key = ? AND (fingerprint, tiebreaker) IN
         (SELECT value ->> 'fingerprint', value ->> 'tiebreaker' FROM json_each(?))`,
      [device.key, JSON.stringify(departed)],
    );
    if (isSettled) {
      await sql.run(
        'UPDATE index_entries SET is_settled = 1 WHERE computer_key = ? AND NOT is_settled',
        [device.key],
      );
    }
    await sql.run(
      `UPDATE devices SET last_fingerprint = coalesce(?, last_fingerprint), last_download_at = ?
       WHERE id = ?`,
      [lastFingerprint, this.now, device.id],
    );
  }

  private async markSaved({ fingerprint, tiebreaker }: DiveEntry, savedAs: string): Promise<void> {
    await this.sql.run('INSERT INTO saved_entries VALUES (?, ?, ?, ?) ON CONFLICT DO NOTHING', [
      this.device.key,
      fingerprint,
      tiebreaker,
      savedAs,
    ]);
  }
}

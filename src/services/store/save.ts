import { toByteArray } from 'base64-js';

import type { Device } from '@/models/device';
import type { DiveEntry } from '@/models/fingerprint';
import type { SqlConnection } from '@/models/sql';

import { insertDive, type ParsedDive } from './diveWrites';
import { readHistory, type DownloadHistory, type StagedEntry } from './downloadHistory';

export interface DownloadEnding {
  /** Null leaves it as it is. */
  lastFingerprint: string | null;
  setAside: DiveEntry[];
  hasUnreadDives: boolean;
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

  /** Gives false if the dive was in the list after all. */
  async addDive(entry: StagedEntry, fingerprint: string, parsed: ParsedDive): Promise<boolean> {
    const { key: computerKey, firmware } = this.device;
    const origin = { computerKey, fingerprint, firmware, downloadedAt: this.now };
    const record = { table: 'staged_records', id: entry.id } as const;
    const isAdded = await insertDive(this.sql, this.newId(), origin, parsed, record);
    await this.markSaved(entry, fingerprint);
    return isAdded;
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

  async end({ lastFingerprint, setAside, hasUnreadDives }: DownloadEnding): Promise<void> {
    const { sql, device } = this;
    await sql.run('DELETE FROM failed_transfers WHERE computer_key = ?', [device.key]);
    for (const { fingerprint, tiebreaker } of setAside) {
      await sql.run('INSERT INTO failed_transfers VALUES (?, ?, ?, 0, 1)', [
        device.key,
        fingerprint,
        tiebreaker,
      ]);
    }
    await sql.run('UPDATE computers SET has_unread_dives = ? WHERE key = ?', [
      Number(hasUnreadDives),
      device.key,
    ]);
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

import { fromByteArray, toByteArray } from 'base64-js';

import type { Device } from '@/models/device';
import type { DiveEntry } from '@/models/fingerprint';
import type { SqlConnection } from '@/models/sql';

import type { Database } from './database';
import { insertDive, type ParsedDive } from './diveWrites';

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

export interface DownloadEnding {
  /** Null leaves it as it is. */
  lastFingerprint: string | null;
  setAside: DiveEntry[];
  hasUnreadDives: boolean;
}

/** Staging, and the one transaction that ends a download. */
export class DownloadTables {
  private readonly database: Database;
  private readonly newId: () => string;

  constructor(database: Database, newId: () => string) {
    this.database = database;
    this.newId = newId;
  }

  history(key: string): Promise<DownloadHistory> {
    return this.database.transaction((sql) => readHistory(sql, key));
  }

  async stage(key: string, { fingerprint, facts }: DiveEntry, record: Uint8Array): Promise<void> {
    await this.database.run(
      `INSERT INTO staged_records (computer_key, fingerprint, facts, raw_blob) VALUES (?, ?, ?, ?)
       ON CONFLICT DO NOTHING`,
      [key, fingerprint, facts, fromByteArray(record)],
    );
  }

  async noteFailedTransfer(key: string, { fingerprint, facts }: DiveEntry): Promise<void> {
    await this.database.run(
      `INSERT INTO failed_transfers VALUES (?, ?, ?, 1, 0)
       ON CONFLICT DO UPDATE SET attempts = attempts + 1`,
      [key, fingerprint, facts],
    );
  }

  /** If the job throws, nothing of it is kept, and staging is as it was. */
  save<Result>(device: Device, now: string, job: (save: Save) => Promise<Result>): Promise<Result> {
    return this.database.transaction((sql) => job(new Save(sql, device, now, this.newId)));
  }
}

async function readHistory(sql: SqlConnection, key: string): Promise<DownloadHistory> {
  const isIn = (table: string): string =>
    `EXISTS (SELECT 1 FROM ${table} AS t WHERE t.computer_key = ?1 AND t.fingerprint = saved_as)`;
  const saved = await sql.all<SavedEntry>(
    `SELECT fingerprint, facts, saved_as AS savedAs,
       CASE WHEN ${isIn('dives')} THEN 'listed'
         WHEN ${isIn('unreadable_records')} THEN 'unreadable' ELSE 'deleted' END AS state
     FROM saved_entries WHERE computer_key = ?1`,
    [key],
  );
  const staged = await sql.all<StagedEntry>(
    'SELECT id, fingerprint, facts FROM staged_records WHERE computer_key = ? ORDER BY id DESC',
    [key],
  );
  const failed = await sql.all<FailedTransfer>(
    `SELECT fingerprint, facts, attempts, is_set_aside AS isSetAside
     FROM failed_transfers WHERE computer_key = ?`,
    [key],
  );
  const unread = await sql.all('SELECT 1 FROM computers WHERE key = ? AND has_unread_dives', [key]);
  return { saved, staged, failed, hasUnreadDives: unread.length > 0 };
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
    for (const { fingerprint, facts } of setAside) {
      await sql.run('INSERT INTO failed_transfers VALUES (?, ?, ?, 0, 1)', [
        device.key,
        fingerprint,
        facts,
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

  private async markSaved({ fingerprint, facts }: DiveEntry, savedAs: string): Promise<void> {
    await this.sql.run('INSERT INTO saved_entries VALUES (?, ?, ?, ?) ON CONFLICT DO NOTHING', [
      this.device.key,
      fingerprint,
      facts,
      savedAs,
    ]);
  }
}

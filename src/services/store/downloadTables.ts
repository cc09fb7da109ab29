import { fromByteArray } from 'base64-js';

import type { Device } from '@/models/device';
import type { DiveEntry } from '@/models/fingerprint';

import type { Database } from './database';
import { readHistory, type DownloadHistory, type IndexEntry } from './downloadHistory';
import { Save } from './save';

/** What is known of each computer's index, staging, and the one transaction that ends a download. */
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

  async stage(
    key: string,
    { fingerprint, tiebreaker }: DiveEntry,
    record: Uint8Array,
  ): Promise<void> {
    await this.database.run(
      `INSERT INTO staged_records (computer_key, fingerprint, tiebreaker, raw_blob) VALUES (?, ?, ?, ?)
       ON CONFLICT DO NOTHING`,
      [key, fingerprint, tiebreaker, fromByteArray(record)],
    );
  }

  async keepIndexEntries(key: string, entries: IndexEntry[]): Promise<void> {
    await this.database.run(
      `INSERT OR REPLACE INTO index_entries
       SELECT ?, value ->> 'fingerprint', value ->> 'tiebreaker', value ->> 'startTime',
         value ->> 'olderKey', value ->> 'seenUnder', value ->> 'failures', value ->> 'isGone',
         value ->> 'isSettled'
       FROM json_each(?)`,
      [key, JSON.stringify(entries)],
    );
  }

  async markIndexUnseen(key: string, isUnseen: boolean): Promise<void> {
    await this.database.run('UPDATE computers SET is_index_unseen = ? WHERE key = ?', [
      Number(isUnseen),
      key,
    ]);
  }

  async keepDriverNote(key: string, note: string | null): Promise<void> {
    await this.database.run('UPDATE computers SET driver_note = ? WHERE key = ?', [note, key]);
  }

  /** If the job throws, nothing of it is kept, and staging is as it was. */
  save<Result>(device: Device, now: string, job: (save: Save) => Promise<Result>): Promise<Result> {
    return this.database.transaction((sql) => job(new Save(sql, device, now, this.newId)));
  }
}

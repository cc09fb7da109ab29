import { fromByteArray } from 'base64-js';

import type { Device } from '@/models/device';
import type { DiveEntry } from '@/models/fingerprint';

import type { Database } from './database';
import { readHistory, type DownloadHistory } from './downloadHistory';
import { Save } from './save';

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

  async noteFailedTransfer(key: string, { fingerprint, tiebreaker }: DiveEntry): Promise<void> {
    await this.database.run(
      `INSERT INTO failed_transfers VALUES (?, ?, ?, 1, 0)
       ON CONFLICT DO UPDATE SET attempts = attempts + 1`,
      [key, fingerprint, tiebreaker],
    );
  }

  /** If the job throws, nothing of it is kept, and staging is as it was. */
  save<Result>(device: Device, now: string, job: (save: Save) => Promise<Result>): Promise<Result> {
    return this.database.transaction((sql) => job(new Save(sql, device, now, this.newId)));
  }
}

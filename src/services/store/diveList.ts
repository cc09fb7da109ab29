import type { Database } from './database';
import { IS_CHOSEN } from './diveTable';

export interface ExportCounts {
  neverExported: number;
  /** Stored by a version that kept no note of exports, and in no export since. */
  unknown: number;
}

/** What the list keeps about dives, beyond what their computer recorded. */
export class DiveList {
  private readonly database: Database;

  constructor(database: Database) {
    this.database = database;
  }

  async markExported(ids: readonly string[]): Promise<void> {
    await this.database.run(
      `UPDATE dives SET was_exported = 1 WHERE ${IS_CHOSEN} AND was_exported IS NOT 1`,
      [JSON.stringify(ids)],
    );
  }

  async exportCounts(ids: readonly string[]): Promise<ExportCounts> {
    const [counts] = await this.database.all<ExportCounts>(
      `SELECT count(*) FILTER (WHERE was_exported = 0) AS neverExported,
         count(*) FILTER (WHERE was_exported IS NULL) AS unknown
       FROM dives WHERE ${IS_CHOSEN}`,
      [JSON.stringify(ids)],
    );
    return counts;
  }
}

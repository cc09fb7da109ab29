import type { Dive, DiveListItem, DiveSummary } from '@/models/dive';
import type { Profile } from '@/models/profile';

import type { Database } from './database';
import type { Space } from './space';
import { identityToShow, readProfile, readSummary } from './storedValues';

export interface StoredDive {
  origin: Omit<Dive, keyof DiveSummary>;
  /** Null if it is damaged. */
  summary: DiveSummary | null;
}

/** What names a dive even when it is damaged. */
export interface DiveLabel extends Pick<DiveListItem, 'id' | 'startTime' | 'deviceName'> {
  computerKey: string;
}

interface DiveRow extends Omit<StoredDive['origin'], 'source'> {
  key: string;
  summary: string;
  identity: string;
  name: string;
  firmware: string | null;
}

// Ids travel as one JSON array, so no selection meets SQLite's limit on variables.
export const IS_CHOSEN = 'dives.id IN (SELECT value FROM json_each(?))';
const OLDEST_FIRST = 'ORDER BY start_time, dives.rowid';

function toStoredDive({ summary, key, identity, name, firmware, ...row }: DiveRow): StoredDive {
  const { brand, model, serial } = identityToShow(key, identity);
  const source = { key, name, brand, model, serial, firmware };
  return { origin: { ...row, source }, summary: readSummary(summary) };
}

export class DiveTable {
  private readonly database: Database;
  private readonly space: Space;

  constructor(database: Database, space: Space) {
    this.database = database;
    this.space = space;
  }

  /** Newest first. It reads no samples and no records. */
  list(): Promise<DiveListItem[]> {
    return this.database.all(
      `SELECT id, device_id AS deviceId, name AS deviceName, number,
         downloaded_at AS downloadedAt, start_time AS startTime,
         duration_sec AS durationSec, max_depth_m AS maxDepthM
       FROM dives JOIN computers ON key = computer_key
       ORDER BY start_time DESC, dives.rowid DESC`,
    );
  }

  /** Of those that still exist, oldest first. */
  labels(ids: readonly string[]): Promise<DiveLabel[]> {
    return this.database.all(
      `SELECT id, start_time AS startTime, name AS deviceName, key AS computerKey
       FROM dives JOIN computers ON key = computer_key WHERE ${IS_CHOSEN} ${OLDEST_FIRST}`,
      [JSON.stringify(ids)],
    );
  }

  /** Oldest first. */
  async stored(ids: readonly string[]): Promise<StoredDive[]> {
    const rows = await this.database.all<DiveRow>(
      `SELECT id, device_id AS deviceId, fingerprint, parser_version AS parserVersion,
         downloaded_at AS downloadedAt, summary, key, identity, name, firmware
       FROM dives JOIN computers ON key = computer_key WHERE ${IS_CHOSEN} ${OLDEST_FIRST}`,
      [JSON.stringify(ids)],
    );
    return rows.map(toStoredDive);
  }

  /** Oldest first, without the damaged ones. `readDives` rebuilds those. */
  async get(ids: readonly string[]): Promise<Dive[]> {
    const stored = await this.stored(ids);
    return stored.flatMap(({ summary, origin }) => (summary ? { ...summary, ...origin } : []));
  }

  /** Null if it is damaged or gone. */
  async profile(id: string): Promise<Profile | null> {
    const row = await this.database.intactRow<{ packed: string }>(
      'SELECT packed FROM dive_samples WHERE dive_id = ?',
      [id],
    );
    return row ? readProfile(row.packed) : null;
  }

  /** Their samples and records go with them; only their fingerprints are remembered. */
  async delete(ids: readonly string[]): Promise<number> {
    const count = await this.database.transaction(async (sql) => {
      const chosen = [JSON.stringify(ids)];
      // A copy from an interrupted Full Download would outlive the dive.
      await sql.run(
        `DELETE FROM staged_records WHERE (computer_key, fingerprint, tiebreaker) IN (
           SELECT entry.computer_key, entry.fingerprint, entry.tiebreaker FROM saved_entries AS entry
           JOIN dives ON dives.computer_key = entry.computer_key AND dives.fingerprint = saved_as
           WHERE ${IS_CHOSEN})`,
        chosen,
      );
      return sql.run(`DELETE FROM dives WHERE ${IS_CHOSEN}`, chosen);
    });
    void this.space.giveBack();
    return count;
  }
}

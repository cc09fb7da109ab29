import type { Identity } from '@/models/device';
import type { Dive, DiveListItem, DiveSummary } from '@/models/dive';
import { Fault } from '@/models/fault';
import { unpackProfile, type Profile } from '@/models/profile';

import type { Database } from './database';

interface DiveRow extends Omit<Dive, keyof DiveSummary | 'source'> {
  summary: string;
  identity: string;
  name: string;
  firmware: string | null;
}

// Ids travel as one JSON array, so no selection meets SQLite's limit on variables.
const IS_CHOSEN = 'dives.id IN (SELECT value FROM json_each(?))';
const OLDEST_FIRST = 'ORDER BY start_time, dives.rowid';

function toDive({ summary, identity, name, firmware, ...row }: DiveRow): Dive {
  const { key, brand, model, serial } = JSON.parse(identity) as Identity;
  const source = { key, name, brand, model, serial, firmware };
  return Object.assign(JSON.parse(summary) as DiveSummary, row, { source });
}

export class DiveTable {
  private readonly database: Database;

  constructor(database: Database) {
    this.database = database;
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

  /** Those of the ids that still exist. */
  async idsOldestFirst(ids: readonly string[]): Promise<string[]> {
    const rows = await this.database.all<{ id: string }>(
      `SELECT id FROM dives WHERE ${IS_CHOSEN} ${OLDEST_FIRST}`,
      [JSON.stringify(ids)],
    );
    return rows.map((row) => row.id);
  }

  /** Oldest first. */
  async get(ids: readonly string[]): Promise<Dive[]> {
    const rows = await this.database.all<DiveRow>(
      `SELECT id, device_id AS deviceId, fingerprint, parser_version AS parserVersion,
         downloaded_at AS downloadedAt, summary, identity, name, firmware
       FROM dives JOIN computers ON key = computer_key WHERE ${IS_CHOSEN} ${OLDEST_FIRST}`,
      [JSON.stringify(ids)],
    );
    return rows.map(toDive);
  }

  async computerCount(ids: readonly string[]): Promise<number> {
    const [{ count }] = await this.database.all<{ count: number }>(
      `SELECT count(DISTINCT computer_key) AS count FROM dives WHERE ${IS_CHOSEN}`,
      [JSON.stringify(ids)],
    );
    return count;
  }

  async profile(id: string): Promise<Profile> {
    const [row] = await this.database.all<{ packed: string }>(
      'SELECT packed FROM dive_samples WHERE dive_id = ?',
      [id],
    );
    if (!row) throw new Fault('unexpected', 'The dive has been deleted');
    return unpackProfile(row.packed);
  }

  /** Their samples and records go with them; only their fingerprints are remembered. */
  delete(ids: readonly string[]): Promise<number> {
    return this.database.transaction(async (sql) => {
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
  }
}

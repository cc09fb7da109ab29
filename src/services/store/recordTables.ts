import { toByteArray } from 'base64-js';

import type { Identity } from '@/models/device';

import type { Database } from './database';
import { insertDive, updateDive, type DiveOrigin, type ParsedDive } from './diveWrites';

/** A raw record that is kept, of a dive in the list or of one that did not parse. */
export type RecordRef = { kind: 'dive'; id: string } | { kind: 'unreadable'; id: number };

export interface KeptRecord {
  bytes: Uint8Array;
  computer: Identity;
  assumedOffsetMin: number | null;
  origin: DiveOrigin;
}

type RecordRow = DiveOrigin & { raw: string; identity: string; assumedOffsetMin: number | null };

const SELECT_RECORD = `SELECT raw_blob AS raw, identity, computer_key AS computerKey, fingerprint,
  firmware, downloaded_at AS downloadedAt`;
const RECORD_QUERIES = {
  dive: `${SELECT_RECORD}, assumed_offset_min AS assumedOffsetMin FROM dives
    JOIN dive_records ON dive_id = id JOIN computers ON key = computer_key WHERE id = ?`,
  unreadable: `${SELECT_RECORD}, NULL AS assumedOffsetMin FROM unreadable_records
    JOIN computers ON key = computer_key WHERE id = ?`,
};

/** The raw records, for parsing them again. */
export class RecordTables {
  private readonly database: Database;
  private readonly newId: () => string;

  constructor(database: Database, newId: () => string) {
    this.database = database;
    this.newId = newId;
  }

  unreadBy(parserVersion: number): Promise<RecordRef[]> {
    return this.database.all(
      `SELECT 'dive' AS kind, id FROM dives WHERE parser_version < ?
       UNION ALL SELECT 'unreadable', id FROM unreadable_records`,
      [parserVersion],
    );
  }

  async get({ kind, id }: RecordRef): Promise<KeptRecord> {
    const [row] = await this.database.all<RecordRow>(RECORD_QUERIES[kind], [id]);
    const { raw, identity, assumedOffsetMin, ...origin } = row;
    const computer = JSON.parse(identity) as Identity;
    return { bytes: toByteArray(raw), computer, assumedOffsetMin, origin };
  }

  /** A dive keeps its id and fingerprint. A record that now parses joins the list. */
  apply(results: { ref: RecordRef; origin: DiveOrigin; parsed: ParsedDive }[]): Promise<void> {
    return this.database.transaction(async (sql) => {
      for (const { ref, origin, parsed } of results) {
        if (ref.kind === 'dive') await updateDive(sql, ref.id, parsed);
        else {
          const record = { table: 'unreadable_records', id: ref.id } as const;
          await insertDive(sql, this.newId(), origin, parsed, record);
        }
      }
    });
  }
}

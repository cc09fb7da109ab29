import { toByteArray } from 'base64-js';

import type { Identity } from '@/models/device';

import type { Database } from './database';
import { insertDive, updateDive, type DiveOrigin, type ParsedDive } from './diveWrites';
import { readIdentity } from './storedValues';

/** A raw record that is kept, of a dive in the list or of one that did not parse. */
export type RecordRef = { kind: 'dive'; id: string } | { kind: 'unreadable'; id: number };

export interface KeptRecord {
  bytes: Uint8Array;
  /** Null while the computer's row is damaged. */
  computer: Identity | null;
  assumedOffsetMin: number | null;
  /** Why it did not parse. */
  fault: string | null;
  origin: DiveOrigin;
}

type RecordRow = DiveOrigin &
  Pick<KeptRecord, 'assumedOffsetMin' | 'fault'> & { raw: string; identity: string };

const SELECT_RECORD = `SELECT raw_blob AS raw, identity, computer_key AS computerKey, fingerprint,
  firmware, downloaded_at AS downloadedAt`;
const RECORD_QUERIES = {
  dive: `${SELECT_RECORD}, assumed_offset_min AS assumedOffsetMin, NULL AS fault FROM dives
    JOIN dive_records ON dive_id = id JOIN computers ON key = computer_key WHERE id = ?`,
  unreadable: `${SELECT_RECORD}, NULL AS assumedOffsetMin, reason AS fault FROM unreadable_records
    JOIN computers ON key = computer_key WHERE id = ?`,
};

function readBytes(base64: string): Uint8Array | null {
  try {
    return toByteArray(base64);
  } catch {
    return null;
  }
}

/** The raw records, for parsing them again and for reports. */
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

  /** The computer's records that did not parse. */
  unreadableOf(computerKey: string): Promise<RecordRef[]> {
    return this.database.all(
      "SELECT 'unreadable' AS kind, id FROM unreadable_records WHERE computer_key = ? ORDER BY id",
      [computerKey],
    );
  }

  /** Null if it is damaged or gone. */
  async get({ kind, id }: RecordRef): Promise<KeptRecord | null> {
    const row = await this.database.intactRow<RecordRow>(RECORD_QUERIES[kind], [id]);
    if (!row) return null;
    const { raw, identity, assumedOffsetMin, fault, ...origin } = row;
    const bytes = readBytes(raw);
    return bytes && { bytes, computer: readIdentity(identity), assumedOffsetMin, fault, origin };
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

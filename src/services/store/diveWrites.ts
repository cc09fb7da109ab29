import type { DiveSummary } from '@/models/dive';
import type { SqlConnection, SqlValue } from '@/models/sql';

/** A record as the current parser reads it. */
export interface ParsedDive {
  summary: DiveSummary;
  packedSamples: string;
  /** The phone's offset, where the log is in bare UTC. A reparse is given the same one. */
  assumedOffsetMin: number | null;
  parserVersion: number;
}

export interface DiveOrigin {
  computerKey: string;
  fingerprint: string;
  firmware: string | null;
  downloadedAt: string;
}

/** Where a raw record waits. It is moved in SQL, so it is not handed to SQLite a second time. */
export interface RecordPlace {
  table: 'staged_records' | 'unreadable_records';
  id: number;
}

const PARSED_COLUMNS =
  'number, start_time, duration_sec, max_depth_m, assumed_offset_min, parser_version, summary';

function parsedValues({ summary, assumedOffsetMin, parserVersion }: ParsedDive): SqlValue[] {
  const { number, startTime, durationSec, maxDepthM } = summary;
  return [
    number,
    startTime,
    durationSec,
    maxDepthM,
    assumedOffsetMin,
    parserVersion,
    JSON.stringify(summary),
  ];
}

/** Never overwrites: gives false if the computer's dive of that fingerprint is in the list. */
export async function insertDive(
  sql: SqlConnection,
  id: string,
  { computerKey, fingerprint, firmware, downloadedAt }: DiveOrigin,
  parsed: ParsedDive,
  record: RecordPlace,
): Promise<boolean> {
  const added = await sql.run(
    `INSERT INTO dives
       (id, device_id, computer_key, fingerprint, firmware, downloaded_at, ${PARSED_COLUMNS})
     VALUES (?, (SELECT id FROM devices WHERE computer_key = ?), ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (computer_key, fingerprint) DO NOTHING`,
    [id, computerKey, computerKey, fingerprint, firmware, downloadedAt, ...parsedValues(parsed)],
  );
  if (added) {
    await sql.run('INSERT INTO dive_samples VALUES (?, ?)', [id, parsed.packedSamples]);
    await sql.run(`INSERT INTO dive_records SELECT ?, raw_blob FROM ${record.table} WHERE id = ?`, [
      id,
      record.id,
    ]);
  }
  await sql.run('DELETE FROM unreadable_records WHERE computer_key = ? AND fingerprint = ?', [
    computerKey,
    fingerprint,
  ]);
  return added > 0;
}

export async function updateDive(
  sql: SqlConnection,
  id: string,
  parsed: ParsedDive,
): Promise<void> {
  await sql.run(`UPDATE dives SET (${PARSED_COLUMNS}) = (?, ?, ?, ?, ?, ?, ?) WHERE id = ?`, [
    ...parsedValues(parsed),
    id,
  ]);
  // The row may be missing, and the dive may have been deleted meanwhile.
  await sql.run(
    `INSERT INTO dive_samples SELECT id, ? FROM dives WHERE id = ?
     ON CONFLICT DO UPDATE SET packed = excluded.packed`,
    [parsed.packedSamples, id],
  );
}

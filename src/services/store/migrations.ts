/**
 * `PRAGMA user_version` counts how many of these have run. Once released, a migration never
 * changes: add another. docs/architecture.md describes the tables.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE computers (
    key TEXT PRIMARY KEY,
    identity TEXT NOT NULL,
    name TEXT NOT NULL,
    advertised_name TEXT NOT NULL,
    has_unread_dives INTEGER NOT NULL DEFAULT 0
  );
  CREATE TABLE devices (
    id TEXT PRIMARY KEY,
    computer_key TEXT NOT NULL UNIQUE REFERENCES computers,
    ble_id TEXT NOT NULL,
    last_fingerprint TEXT,
    last_download_at TEXT,
    created_at TEXT NOT NULL
  );
  CREATE TABLE access_codes (
    advertised_name TEXT PRIMARY KEY,
    code TEXT NOT NULL
  );
  CREATE TABLE dives (
    id TEXT PRIMARY KEY,
    device_id TEXT REFERENCES devices ON DELETE SET NULL,
    computer_key TEXT NOT NULL REFERENCES computers,
    fingerprint TEXT NOT NULL,
    start_time TEXT NOT NULL,
    duration_sec INTEGER NOT NULL,
    max_depth_m REAL NOT NULL,
    firmware TEXT,
    assumed_offset_min INTEGER,
    parser_version INTEGER NOT NULL,
    downloaded_at TEXT NOT NULL,
    summary TEXT NOT NULL
  );
  CREATE UNIQUE INDEX dives_by_device ON dives (device_id, fingerprint);
  CREATE UNIQUE INDEX dives_by_computer ON dives (computer_key, fingerprint);
  CREATE INDEX dives_by_time ON dives (start_time);
  CREATE TABLE dive_samples (
    dive_id TEXT PRIMARY KEY REFERENCES dives ON DELETE CASCADE,
    packed TEXT NOT NULL
  );
  CREATE TABLE dive_records (
    dive_id TEXT PRIMARY KEY REFERENCES dives ON DELETE CASCADE,
    raw_blob TEXT NOT NULL
  );
  CREATE TABLE saved_entries (
    computer_key TEXT NOT NULL REFERENCES computers,
    fingerprint TEXT NOT NULL,
    facts TEXT NOT NULL,
    saved_as TEXT NOT NULL,
    PRIMARY KEY (computer_key, fingerprint, facts)
  );
  CREATE INDEX saved_entries_by_dive ON saved_entries (computer_key, saved_as);
  CREATE TABLE staged_records (
    id INTEGER PRIMARY KEY,
    computer_key TEXT NOT NULL REFERENCES computers,
    fingerprint TEXT NOT NULL,
    facts TEXT NOT NULL,
    raw_blob TEXT NOT NULL,
    UNIQUE (computer_key, fingerprint, facts)
  );
  CREATE TABLE unreadable_records (
    id INTEGER PRIMARY KEY,
    computer_key TEXT NOT NULL REFERENCES computers,
    fingerprint TEXT NOT NULL,
    firmware TEXT,
    reason TEXT NOT NULL,
    downloaded_at TEXT NOT NULL,
    raw_blob TEXT NOT NULL,
    UNIQUE (computer_key, fingerprint)
  );
  CREATE TABLE failed_transfers (
    computer_key TEXT NOT NULL REFERENCES computers,
    fingerprint TEXT NOT NULL,
    facts TEXT NOT NULL,
    attempts INTEGER NOT NULL,
    is_set_aside INTEGER NOT NULL,
    PRIMARY KEY (computer_key, fingerprint, facts)
  );
  CREATE TABLE settings (
    name TEXT PRIMARY KEY,
    value TEXT NOT NULL
  );
  `,
  // Format 1 kept no note of exports, so `was_exported` is null, for unknown, on its dives.
  `
  ALTER TABLE saved_entries RENAME COLUMN facts TO tiebreaker;
  ALTER TABLE staged_records RENAME COLUMN facts TO tiebreaker;
  ALTER TABLE computers RENAME COLUMN has_unread_dives TO is_index_unseen;
  ALTER TABLE computers ADD COLUMN driver_note TEXT;
  CREATE TABLE index_entries (
    computer_key TEXT NOT NULL REFERENCES computers,
    fingerprint TEXT NOT NULL,
    tiebreaker TEXT NOT NULL,
    start_time TEXT,
    older_key TEXT,
    seen_under TEXT,
    failures INTEGER NOT NULL,
    is_gone INTEGER NOT NULL DEFAULT 0,
    is_settled INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (computer_key, fingerprint, tiebreaker)
  ) WITHOUT ROWID;
  INSERT INTO index_entries (computer_key, fingerprint, tiebreaker, failures)
    SELECT computer_key, fingerprint, facts, attempts + 2 * is_set_aside FROM failed_transfers;
  DROP TABLE failed_transfers;
  ALTER TABLE dives ADD COLUMN number INTEGER;
  ALTER TABLE dives ADD COLUMN was_exported INTEGER DEFAULT 0;
  UPDATE dives SET was_exported = NULL,
    number = CASE WHEN json_valid(summary) THEN json_extract(summary, '$.number') END;
  `,
];

import sqlite from 'node-sqlite3-wasm';

import type { SqlConnection, SqlValue } from '@/models/sql';

export const IN_MEMORY = ':memory:';

export async function connectSqlite(file: string): Promise<SqlConnection> {
  const database = new sqlite.Database(file);
  // This build starts with foreign keys on. A phone's does not, and the store must cope.
  database.exec('PRAGMA foreign_keys = OFF');
  return {
    exec: async (statements) => database.exec(statements),
    run: async (statement, values) => database.run(statement, values).changes,
    all: async <Row>(query: string, values?: SqlValue[]) => database.all(query, values) as Row[],
    close: async () => database.close(),
  };
}

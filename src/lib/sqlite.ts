import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '@/models/sql';

export async function connectSqlite(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('dives.db');
  // A write that is kept prepared is one call to SQLite's thread rather than three.
  const prepared = new Map<string, SQLiteStatement>();

  async function run(source: string, values: SqlValue[] = []): Promise<number> {
    const statement = prepared.get(source) ?? (await database.prepareAsync(source));
    prepared.set(source, statement);
    try {
      return (await statement.executeAsync(values)).changes;
    } catch (error) {
      // In the browser a statement that has failed would report that again at its next use.
      prepared.delete(source);
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  }

  return {
    exec: (statements) => database.execAsync(statements),
    run,
    all: <Row>(query: string, values: SqlValue[] = []) => database.getAllAsync<Row>(query, values),
    close: () => database.closeAsync(),
  };
}

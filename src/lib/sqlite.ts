import {
  openDatabaseAsync,
  type SQLiteExecuteAsyncResult,
  type SQLiteStatement,
} from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '@/models/sql';

export async function connectSqlite(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('dives.db');
  // Keeping a statement prepared saves two calls to SQLite's thread at each use.
  const prepared = new Map<string, SQLiteStatement>();

  async function execute<Row, Result>(
    source: string,
    values: SqlValue[],
    read: (result: SQLiteExecuteAsyncResult<Row>) => Result | Promise<Result>,
  ): Promise<Result> {
    const statement = prepared.get(source) ?? (await database.prepareAsync(source));
    prepared.set(source, statement);
    try {
      return await read(await statement.executeAsync<Row>(values));
    } catch (error) {
      // In the browser a statement that has failed would report that again at its next use.
      prepared.delete(source);
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  }

  return {
    exec: (statements) => database.execAsync(statements),
    run: (statement, values = []) => execute(statement, values, ({ changes }) => changes),
    all: <Row>(query: string, values: SqlValue[] = []) =>
      execute<Row, Row[]>(query, values, (rows) => rows.getAllAsync()),
    close: () => database.closeAsync(),
  };
}

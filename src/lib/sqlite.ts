import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '@/models/sql';

export async function connectSqlite(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('dives.db');
  return {
    exec: (statements) => database.execAsync(statements),
    run: async (statement, values = []) => (await database.runAsync(statement, values)).changes,
    all: <Row>(query: string, values: SqlValue[] = []) => database.getAllAsync<Row>(query, values),
    close: () => database.closeAsync(),
  };
}

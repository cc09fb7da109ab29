import { describe, expect, it, jest } from '@jest/globals';

import { connectSqlite } from '@/lib/sqlite';

import { perdix } from '../support/perdix';
import { createRig, expectInList } from '../support/rig';

const mockPrepared = [];

// expo-sqlite's calls over a real SQLite, whose statements also repeat their last failure.
jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync() {
    const database = new (jest.requireActual('node-sqlite3-wasm').Database)();
    return {
      execAsync: async (statements) => database.exec(statements),
      async prepareAsync(source) {
        mockPrepared.push(source);
        const statement = database.prepare(source);
        return {
          async executeAsync(values) {
            const rows = statement.all(values);
            return {
              ...database.get('SELECT changes() AS changes'),
              getAllAsync: async () => rows,
            };
          },
          finalizeAsync: async () => statement.finalize(),
        };
      },
    };
  },
}));

describe("the app's SQLite connection", () => {
  it('saves many dives, preparing each write once', async () => {
    const rig = await createRig(perdix(5), { sql: await connectSqlite() });
    await rig.download();
    await expectInList(rig);
    expect(mockPrepared.filter((source) => source.includes('INTO dives'))).toHaveLength(1);
  });

  it('reports a failed write, and can do the same write again', async () => {
    const sql = await connectSqlite();
    await sql.exec('CREATE TABLE numbers (number UNIQUE)');
    const insert = (number) => sql.run('INSERT INTO numbers VALUES (?)', [number]);
    await insert(1);
    await expect(insert(1)).rejects.toThrow(/UNIQUE/);
    expect(await insert(2)).toBe(1);
    expect(await sql.all('SELECT * FROM numbers')).toEqual([{ number: 1 }, { number: 2 }]);
  });
});

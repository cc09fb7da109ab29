import { describe, expect, it, jest } from '@jest/globals';

import { connectSqlite } from '@/lib/sqlite';

import { perdix } from '../support/perdix';
import { createRig, expectInList } from '../support/rig';

const mockPrepared = [];

jest.mock('expo-sqlite', () =>
  jest
    .requireActual('../support/expoSqlite')
    .expoSqlite({ onPrepare: (source) => mockPrepared.push(source) }),
);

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

import { existsSync, mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterEach, beforeEach, describe, expect, it } from '@jest/globals';

import { keepStoreUp } from '@/services/upkeep';

import { connectSqlite } from '../../../tools/node/sqlite';
import { hookedSql, rigWith } from '../../support/perdix';

const DIVE_MB = 1;

let folder;
let rig;
const hook: any = {};

beforeEach(() => void (folder = mkdtempSync(join(tmpdir(), 'space-'))));
afterEach(async () => {
  hook.before = undefined;
  await rig.close();
  rmSync(folder, { recursive: true });
});

function megabytes() {
  const files = ['dives.db', 'dives.db-wal'].map((name) => join(folder, name)).filter(existsSync);
  return files.reduce((sum, file) => sum + statSync(file).size, 0) / 1e6;
}

/** Gives the ids. The first release made its files unable to shrink. */
async function storeDives(count, { canShrink = true } = {}) {
  const sql = await connectSqlite(join(folder, 'dives.db'));
  // This build of SQLite keeps a write-ahead log only for a connection that has the file to itself.
  await sql.exec('PRAGMA locking_mode = EXCLUSIVE');
  rig = await rigWith(count, { sql, wrapSql: hookedSql(hook) });
  expect(await sql.all('PRAGMA journal_mode')).toEqual([{ journal_mode: 'wal' }]);
  if (!canShrink) await sql.exec('PRAGMA auto_vacuum = NONE; VACUUM');
  await rig.download();
  await sql.run('UPDATE dive_records SET raw_blob = raw_blob || hex(zeroblob(?))', [DIVE_MB * 5e5]);
  return (await rig.store.dives.list()).map(({ id }) => id);
}

/** This SQLite answers at once, so work in the background is over by the next turn of the loop. */
const settled = () => new Promise(setImmediate);

describe('store: space', () => {
  it('is given back after a delete, that of the write-ahead log too', async () => {
    const ids = await storeDives(20);
    expect(megabytes()).toBeGreaterThan(40);
    await rig.store.dives.delete(ids.slice(10));
    await settled();
    expect(megabytes()).toBeCloseTo(10 * DIVE_MB, 0);
    expect(await rig.sql.all('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
    expect(await rig.store.dives.get(ids)).toHaveLength(10);
  });

  it('is given back in steps, which the list does not wait for', async () => {
    const ids = await storeDives(20);
    let steps = 0;
    hook.before = (statement) => void (steps += Number(statement.includes('incremental_vacuum')));
    await rig.store.dives.delete(ids);
    await rig.store.dives.list();
    expect(steps).toBeLessThan(2);
    await settled();
    expect(steps).toBeGreaterThan(5);
  });

  it('does not stay in the log of a large save', async () => {
    await storeDives(20);
    await rig.store.settings.set('unitSystem', 'imperial');
    expect(megabytes()).toBeLessThan(20 * DIVE_MB + 9);
  });

  it('is given back by an old file at once if little is left in it', async () => {
    const ids = await storeDives(20, { canShrink: false });
    await rig.store.dives.delete(ids.slice(2));
    await settled();
    expect(megabytes()).toBeCloseTo(2 * DIVE_MB, 0);
  });

  it('is otherwise given back by an old file at the launch, and after each delete from then on', async () => {
    const ids = await storeDives(20, { canShrink: false });
    const order = await rig.store.dives.list();
    await rig.store.dives.delete(ids.slice(15));
    await settled();
    expect(megabytes()).toBeCloseTo(20 * DIVE_MB, 0);
    expect(await keepStoreUp(rig.context, () => {})).toBeNull();
    expect(megabytes()).toBeCloseTo(15 * DIVE_MB, 0);
    expect(await rig.store.dives.list()).toEqual(order.slice(0, 15));
    await rig.store.dives.delete(ids.slice(10));
    await settled();
    expect(megabytes()).toBeCloseTo(10 * DIVE_MB, 0);
  });

  it('is given back at the next launch if that was cut short, and the delete stands', async () => {
    const ids = await storeDives(10);
    hook.before = (statement) => {
      if (statement.includes('incremental_vacuum')) throw new Error('database or disk is full');
    };
    expect(await rig.store.dives.delete(ids)).toBe(10);
    await settled();
    hook.before = undefined;
    await keepStoreUp(rig.context, () => {});
    await settled();
    expect(megabytes()).toBeLessThan(0.5);
  });
});

import { afterAll, describe, expect, it } from '@jest/globals';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { openDiveStore } from '@/services/store/diveStore';

import { connectSqlite } from '../../../tools/node/sqlite';
import { rigWith, storedDives } from '../../support/perdix';
import { faultOf } from '../../support/rig';

async function filledRig(options = {}) {
  const rig = await rigWith(3, options);
  await rig.download();
  return rig;
}

const countOf = async ({ sql }, table) => (await sql.all(`SELECT count(*) n FROM ${table}`))[0].n;

const COPY_DIVE = (id, fingerprint, more = '') => `
  INSERT INTO dives SELECT ${id}, device_id, computer_key, ${fingerprint}, start_time, duration_sec,
    max_depth_m, firmware, assumed_offset_min, parser_version, downloaded_at, '{}', number, was_exported
  FROM (SELECT * FROM dives LIMIT 1) ${more}`;

describe('store: dives and devices', () => {
  it('refuses a second dive of one fingerprint, also once the device is removed', async () => {
    const rig = await filledRig();
    const copy = () => rig.sql.run(COPY_DIVE("'copy'", 'fingerprint'));
    expect((await faultOf(copy())).message).toMatch(/UNIQUE/);
    await rig.store.devices.remove(rig.device.id);
    expect((await faultOf(copy())).message).toMatch(/UNIQUE/);
    expect((await rig.store.dives.list()).map((dive) => dive.deviceId)).toEqual([null, null, null]);
  });

  it("deletes a dive's samples, its record and its staged copy with it", async () => {
    const rig = await filledRig();
    rig.loseLinkAfterDives(2);
    await rig.download('full');
    await rig.store.dives.delete([(await storedDives(rig))[2].id]);
    const tables = ['dives', 'dive_samples', 'dive_records', 'staged_records', 'saved_entries'];
    expect(await Promise.all(tables.map((table) => countOf(rig, table)))).toEqual([2, 2, 2, 1, 3]);
  });

  it('lists dives and devices without reading a sample or a record', async () => {
    const rig = await filledRig();
    await rig.sql.exec('DROP TABLE dive_samples; DROP TABLE dive_records');
    expect(await rig.store.dives.list()).toHaveLength(3);
    expect(await rig.store.devices.list()).toMatchObject([{ diveCount: 3 }]);
  });

  it('takes 40,000 ids at once, past the limit on SQL variables', async () => {
    const rig = await filledRig();
    const numbers = 'WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n LIMIT 20000)';
    await rig.sql.run(numbers + COPY_DIVE("'id' || i", "'f' || i", ', n'));
    const ids = Array.from({ length: 40_000 }, (_, at) => `id${at}`);
    expect(await rig.store.dives.labels(ids)).toHaveLength(20_000);
    expect(await rig.store.dives.delete(ids)).toBe(20_000);
    expect(await countOf(rig, 'dives')).toBe(3);
  });

  it.each(
    [
      ["'); DROP TABLE dives; --"],
      ['" OR 1=1 ?1 :name $x %_\\'],
      ['007'],
      ['<b>&amp;</b> ../../x'],
      ['🤿'.repeat(40)],
      ['a\0b\nc', 'a b c'],
    ].map(([name, kept = name]) => [name, kept]),
  )('keeps the name %j as text', async (name, kept) => {
    const rig = await filledRig();
    await rig.store.devices.rename(rig.device.id, name);
    expect((await rig.store.devices.get(rig.device.id)).customName).toBe(kept);
    expect((await rig.store.dives.list()).map((dive) => dive.deviceName)).toEqual([
      kept,
      kept,
      kept,
    ]);
    expect(await rig.store.dives.delete([name])).toBe(0);
  });

  it.each(['', ' \n', 'x'.repeat(41)])('refuses the name %j', async (name) => {
    const rig = await filledRig();
    expect((await faultOf(rig.store.devices.rename(rig.device.id, name))).kind).toBe('bad-name');
  });
});

describe('store: a file that cannot be used', () => {
  const folder = mkdtempSync(join(tmpdir(), 'dives-'));
  afterAll(() => rmSync(folder, { recursive: true }));

  it.each([
    ['no database', 'storage-failed', (bytes) => bytes.fill(0x5a, 0, 100)],
    ['cut short', 'storage-failed', (bytes) => bytes.subarray(0, 6000)],
    ['of a newer format', 'database-too-new', (bytes) => bytes.fill(99, 63, 64)],
  ])('reports one that is %s, and leaves it byte for byte', async (name, kind, spoil) => {
    const file = join(folder, `${name}.db`);
    await (await filledRig({ sql: await connectSqlite(file) })).close();
    const spoiled = spoil(readFileSync(file));
    writeFileSync(file, spoiled);
    const opening = openDiveStore(
      () => connectSqlite(file),
      () => 'id',
    );
    expect((await faultOf(opening)).kind).toBe(kind);
    expect(readFileSync(file).equals(spoiled)).toBe(true);
  });
});

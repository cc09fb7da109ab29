import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterEach, describe, expect, it, jest } from '@jest/globals';

import { DEFAULT_SETTINGS } from '@/models/settings';
import { readDive } from '@/services/storedDives';
import { keepStoreUp } from '@/services/upkeep';

import { connectSqlite } from '../../tools/node/sqlite';
import { exportFrom, listedIds, recordingOutbox } from '../support/exports';
import { changeParser, hookedSql, rigWith, storedDives } from '../support/perdix';
import { faultOf } from '../support/rig';
import { readUddf } from '../support/uddf';

afterEach(() => void jest.restoreAllMocks());

const FORMATS = ['uddf', 'subsurface'];

const summary = (value) => `UPDATE dives SET summary = ${value} WHERE id = ?`;
const profile = (value) => `UPDATE dive_samples SET packed = ${value} WHERE dive_id = ?`;
const LOSE_RECORD = "UPDATE dive_records SET raw_blob = 'x' WHERE dive_id = ?";
const DAMAGE = [
  ['a summary that is cut short', summary('substr(summary, 1, 40)')],
  ['a summary of null', summary("'null'")],
  ['a summary of bytes', summary("x'ff00'")],
  ['a summary without its gases', summary("json_remove(summary, '$.gases')")],
  ['a summary without its start', summary("json_remove(summary, '$.startTime')")],
  ['a tank of a gas that is not there', summary("json_set(summary, '$.tanks[0].gasIndex', 7)")],
  ['a profile that is cut short', profile('substr(packed, 1, 40)')],
  ['an empty profile', profile("'{}'")],
  ['a profile with a short column', profile("json_remove(packed, '$.depthM[0]')")],
  ["a profile without its tank's readings", profile("json_set(packed, '$.tankBar', json('{}'))")],
  ['a switch to a gas that is not there', profile(`json_set(packed, '$.gasSwitches."0"', 7)`)],
  ['a cell that the dive lacks', profile("json_set(packed, '$.cellBar[0]', packed -> '$.tSec')")],
  ['no profile', 'DELETE FROM dive_samples WHERE dive_id = ?'],
];

async function threeDives() {
  const hook: any = {};
  const rig = await rigWith(3, { wrapSql: hookedSql(hook) });
  await rig.download();
  const [, middle] = await storedDives(rig);
  return { rig, hook, middle };
}

function fillDisk(hook, after = 0) {
  let commits = 0;
  hook.before = (statement) => {
    if (statement === 'COMMIT' && commits++ >= after) throw new Error('database or disk is full');
  };
}

describe.each(DAMAGE)('a dive with %s', (_name, damage) => {
  it('is rebuilt from its raw record when it is opened, for good', async () => {
    const { rig, middle } = await threeDives();
    const sound = await readDive(rig.context, middle.id);
    await rig.sql.run(damage, [middle.id]);
    expect(await readDive(rig.context, middle.id)).toEqual(sound);
    await rig.sql.run(LOSE_RECORD, [middle.id]);
    expect(await readDive(rig.context, middle.id)).toEqual(sound);
  });

  it('is exported as if nothing had happened, on a full disk too', async () => {
    const { rig, hook, middle } = await threeDives();
    const sound = await exportFrom(rig);
    await rig.sql.run(damage, [middle.id]);
    fillDisk(hook);
    expect(await exportFrom(rig)).toMatchObject({ text: sound.text, leftOut: [] });
  });

  it('and no raw record is named by an export of the rest, and can be fetched again', async () => {
    const { rig, middle } = await threeDives();
    const { id, startTime } = middle;
    for (const statement of [damage, LOSE_RECORD]) await rig.sql.run(statement, [id]);
    expect((await faultOf(readDive(rig.context, id))).kind).toBe('bad-record');
    for (const format of FORMATS) {
      const { text, writtenIds, leftOut } = await exportFrom(rig, { format });
      expect(readUddf(text).all('dive')).toHaveLength(2);
      expect([writtenIds.length, writtenIds.includes(id)]).toEqual([2, false]);
      expect(leftOut).toMatchObject([{ id, startTime, deviceName: 'Perdix 2' }]);
    }
    expect(await rig.store.dives.delete([id])).toBe(1);
    expect(await rig.download('full')).toMatchObject({ newCount: 1 });
  });
});

describe('one bad row', () => {
  it('whose pages SQLite finds broken is rebuilt for an export too', async () => {
    const folder = mkdtempSync(join(tmpdir(), 'damaged-'));
    const file = join(folder, 'dives.db');
    const rig = await rigWith(3, { sql: await connectSqlite(file) });
    await rig.download();
    const sound = await exportFrom(rig);
    await rig.sql.run(profile("packed || printf('%20000s', '')"), [sound.writtenIds[1]]);
    await rig.close();
    // A page that a row overflows into begins with the number of the next.
    const bytes = readFileSync(file);
    const pointerAt = bytes.indexOf(' '.repeat(4092)) - 4;
    writeFileSync(file, bytes.fill(0x7f, pointerAt, pointerAt + 4));

    const reopened = await rigWith(0, { sql: await connectSqlite(file) });
    const reading = reopened.sql.all('SELECT packed FROM dive_samples');
    expect((await faultOf(reading)).message).toMatch(/malformed/);
    const { text } = await exportFrom(reopened);
    expect(readUddf(text).all('dive')).toEqual(readUddf(sound.text).all('dive'));
    await reopened.close();
    rmSync(folder, { recursive: true });
  });

  it.each(FORMATS)('leaves no %s file if it was the only dive chosen', async (format) => {
    const { rig, middle } = await threeDives();
    for (const statement of [profile("''"), LOSE_RECORD]) await rig.sql.run(statement, [middle.id]);
    const outbox = recordingOutbox();
    const fault = await faultOf(exportFrom(rig, { format, outbox, diveIds: [middle.id] }));
    expect([fault.kind, outbox.files]).toMatchObject(['export-failed', [{ isDiscarded: true }]]);
  });

  it.each(['{"', '"furlongs"', '7', 'null'])('of settings, %s, gives its default', async (text) => {
    const { rig } = await threeDives();
    await rig.store.settings.set('tempUnit', 'F');
    await rig.sql.run("INSERT INTO settings VALUES ('unitSystem', ?)", [text]);
    expect(await rig.store.settings.get()).toEqual({ ...DEFAULT_SETTINGS, tempUnit: 'F' });
  });

  it.each(['{"key', 'null', '{}'])(
    'of a computer, %s, stops nothing, and its next connection mends it',
    async (text) => {
      const { rig, middle } = await threeDives();
      await rig.sql.run('UPDATE computers SET identity = ?', [text]);
      await rig.restart();
      const launch = () => keepStoreUp({ ...rig.context, parserVersion: 99 }, () => {});
      expect(await launch()).toBeNull();
      const { key, serial } = rig.device;
      expect(await rig.store.devices.list()).toMatchObject([{ key, serial, diveCount: 3 }]);
      const { text: uddf } = await exportFrom(rig);
      expect(readUddf(uddf).texts('divecomputer/serialnumber')).toEqual([serial]);

      rig.goDiving(1);
      expect(await rig.download('smart')).toMatchObject({ newCount: 1 });
      await launch();
      expect(await rig.store.dives.get([middle.id])).toEqual([{ ...middle, parserVersion: 99 }]);
    },
  );
});

describe('a full disk during the reparse', () => {
  it('leaves the old values readable and exportable, and the next launch carries on', async () => {
    const hook: any = {};
    const rig = await rigWith(25, { wrapSql: hookedSql(hook) });
    await rig.download();
    await rig.sql.exec(`UPDATE dives SET summary = json_remove(summary,
      '$.isStartTimeGuessed', '$.hasUnknownGas', '$.tanks[0].workingBar')`);
    changeParser((dive) => ({ ...dive, gfLow: 33 }));
    const launch = () => keepStoreUp({ ...rig.context, parserVersion: 99 }, () => {});
    const corrected = async () => (await storedDives(rig)).filter(({ gfLow }) => gfLow === 33);

    fillDisk(hook, 1);
    expect((await launch()).kind).toBe('storage-full');
    expect(await corrected()).toHaveLength(20);
    for (const id of await listedIds(rig)) {
      expect((await readDive(rig.context, id)).dive).toMatchObject({
        isStartTimeGuessed: false,
        hasUnknownGas: false,
        tanks: [{ workingBar: null }],
      });
    }
    for (const format of FORMATS) {
      expect((await exportFrom(rig, { format })).writtenIds).toHaveLength(25);
    }

    hook.before = undefined;
    expect(await launch()).toBeNull();
    expect(await corrected()).toHaveLength(25);
  });
});

import { createHash } from 'node:crypto';
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterEach, beforeEach, describe, expect, it } from '@jest/globals';

import { connectSqlite } from '../../tools/node/sqlite';
import { perdix, storedDives } from '../support/perdix';
import { createRig } from '../support/rig';

// It stands for what is on divers' phones. Never write it again: a new format gets a new file.
const FORMAT_1 = join(__dirname, '../fixtures/databases/format-1.db');

const PERDIX_ID = 'q5pmua153gkJo73hnd0sL';

let folder;
let rig;

beforeEach(async () => {
  folder = mkdtempSync(join(tmpdir(), 'database-'));
  const copy = join(folder, 'dives.db');
  copyFileSync(FORMAT_1, copy);
  rig = await createRig(perdix(3), { sql: await connectSqlite(copy) });
});

afterEach(async () => {
  await rig.close();
  rmSync(folder, { recursive: true });
});

describe('a database of format 1', () => {
  it('opens sound, with its setting', async () => {
    expect(await rig.sql.all('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
    expect(await rig.sql.all('PRAGMA foreign_key_check')).toEqual([]);
    expect(await rig.store.settings.get()).toMatchObject({
      unitSystem: 'imperial',
      fileNaming: 'date',
    });
  });

  it('has the saved device, and not the removed one', async () => {
    expect(await rig.store.devices.list()).toMatchObject([
      {
        id: PERDIX_ID,
        key: 'shearwater:11:A51F07C3',
        customName: 'Main',
        model: 'Perdix 2',
        firmware: 'v102',
        lastFingerprint: '67d54be0',
        lastDownloadAt: '2026-06-15T10:00:00.400Z',
        diveCount: 2,
      },
    ]);
  });

  it('lists the dives of both', async () => {
    const rows = (await rig.store.dives.list()).map((dive) => [
      dive.deviceId,
      dive.deviceName,
      dive.startTime,
      dive.durationSec,
      dive.maxDepthM,
    ]);
    expect(rows).toEqual([
      [PERDIX_ID, 'Main', '2025-03-15T09:44:00', 60, 24.5],
      [null, 'Åsa’s backup', '2025-03-14T09:30:00', 60, 18.2],
      [PERDIX_ID, 'Main', '2025-03-14T09:30:00', 60, 18.2],
    ]);
  });

  it('has their summaries', async () => {
    expect(await storedDives(rig)).toMatchObject([
      { fingerprint: '67d3f718', number: 1, minTempC: 23, gfLow: 40, gases: [{ o2Pct: 21 }] },
      {
        fingerprint: '19030e091e',
        avgDepthM: 11.19,
        decoModel: 'Bühlmann ZH-L16',
        tanks: [{ gasIndex: 0, startBar: 96 }],
        source: { key: 'ostc:classic:15342', brand: 'Heinrichs Weikamp', firmware: '3.36' },
      },
      { fingerprint: '67d54be0', number: 3, minTempC: 22, mode: 'oc', gases: [{ o2Pct: 32 }] },
    ]);
  });

  it('has their samples', async () => {
    const dives = await storedDives(rig);
    const profiles = await Promise.all(dives.map(({ id }) => rig.store.dives.profile(id)));
    expect(profiles.map(({ tSec }) => tSec.length)).toEqual([12, 60, 12]);
    expect(profiles[1].tempC.slice(4, 7)).toEqual([null, 23.4, null]);
    expect(profiles[2].tankBar[0].slice(0, 2)).toEqual([176.0921, 146.9962]);
    expect(profiles[2]).toMatchObject({
      tSec: [10, 20, 30, 40, 50, 60, 70, 80, 90, 100, 110, 120],
      depthM: [23.7, 21.7, 14.8, 9.5, 4.7, 0, 0, 0, 0, 0, 0, 0],
      gasSwitches: { 0: 0 },
    });
  });

  it('has their raw records', async () => {
    const records = [];
    for (const { id } of await storedDives(rig)) {
      const { bytes } = await rig.store.records.get({ kind: 'dive', id });
      records.push([bytes.length, createHash('sha256').update(bytes).digest('hex').slice(0, 16)]);
    }
    expect(records).toEqual([
      [864, 'f7b69c3476d6b2bf'],
      [598, '27cec12f05919fb0'],
      [864, '46a2d344f20f97fe'],
    ]);
  });

  it('still knows the computer, its dives and the one that was deleted', async () => {
    expect((await rig.pair()).id).toBe(PERDIX_ID);
    expect(await rig.download('smart')).toMatchObject({ newCount: 0, deletedCount: 1 });
    expect(await rig.download('full')).toMatchObject({ newCount: 1, skippedCount: 2 });
  });
});

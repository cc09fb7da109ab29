import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterEach, beforeEach, describe, expect, it } from '@jest/globals';

import { readDive } from '@/services/storedDives';
import { keepStoreUp } from '@/services/upkeep';
import { SimulatedHalcyon } from '@/standin/halcyon/computer';
import { SimulatedMares } from '@/standin/mares/computer';
import { SimulatedOceanic } from '@/standin/oceanic/computer';
import { SimulatedPelagic } from '@/standin/pelagic/computer';

import { connectSqlite } from '../../tools/node/sqlite';
import { exportFrom } from '../support/exports';
import { perdix, storedDives } from '../support/perdix';
import { createRig } from '../support/rig';
import { readUddf } from '../support/uddf';

// Version 1.0.1 wrote it, downloading synthetic dives from its stand-ins. Never write it again.
// Of the Perdix's four dives, the first did not parse, and the second was set aside after the link
// had fallen twice in it.
const FIXTURES = join(__dirname, '../fixtures/databases');
const SET_ASIDE = new Uint8Array(readFileSync(join(FIXTURES, 'format-1-set-aside.bin')));

const near = (value) => expect.closeTo(value, 3);
/** The dive's start, what 1.0.1 made of it, and the truth. */
const CORRECTIONS: [string, object, object][] = [
  [
    '2026-03-05T09:38:50',
    { tanks: [{ endBar: near(1.2411), gasIndex: null }] },
    { tanks: [{ endBar: near(146.7204), gasIndex: 0 }] },
  ],
  ['2026-07-08T13:00:20+02:00', { gases: { length: 8 } }, { gases: { length: 4 } }],
  [
    '2025-08-04T14:24:00',
    { tanks: [{ workingBar: null }, { workingBar: null }] },
    { tanks: [{ workingBar: near(227.527) }, { workingBar: near(206.8427) }] },
  ],
  ['2025-05-17T15:44:00', { sampleCount: 40 }, { sampleCount: 60 }],
  ['2026-02-08T07:11:00', { minTempC: near(19.4444) }, { minTempC: near(18.8889) }],
  [
    '2026-08-16T14:54:00',
    { rawDurationSec: 4800, gfLow: null },
    { rawDurationSec: 4580, gfLow: 40 },
  ],
];

let folder;
let rig;

beforeEach(async () => {
  folder = mkdtempSync(join(tmpdir(), 'upgrade-'));
  const copy = join(folder, 'dives.db');
  copyFileSync(join(FIXTURES, 'format-1-misread.db'), copy);
  rig = await createRig(perdix(), { sql: await connectSqlite(copy) });
});

afterEach(async () => {
  await rig.close();
  rmSync(folder, { recursive: true });
});

const launch = async () => expect(await keepStoreUp(rig.context, () => {})).toBeNull();

async function diveAt(start) {
  const { id } = (await storedDives(rig)).find(({ startTime }) => startTime === start);
  const { dive, profile } = await readDive(rig.context, id);
  return { ...dive, gases: { length: dive.gases.length }, sampleCount: profile.tSec.length };
}

/** Oldest first. */
async function recordsOf(family) {
  const dives = (await storedDives(rig)).filter(({ source }) => source.key.startsWith(family));
  const kept = await Promise.all(
    dives.map(({ id }) => rig.store.records.get({ kind: 'dive', id })),
  );
  return kept.map(({ bytes }) => bytes);
}

describe('the dives that 1.0.1 misread', () => {
  it.each(['uddf', 'subsurface'])(
    'can be exported as %s before they are corrected',
    async (format) => {
      const { text, leftOut } = await exportFrom(rig, { format });
      expect([readUddf(text).all('dive').length, leftOut]).toEqual([7, []]);
    },
  );

  it.each(CORRECTIONS)('are corrected by the launch: %s', async (start, before, after) => {
    const misread = await diveAt(start);
    expect(misread).toMatchObject(before);
    await launch();
    const { id, fingerprint, deviceId, downloadedAt } = misread;
    expect(await diveAt(start)).toMatchObject({
      ...after,
      id,
      fingerprint,
      deviceId,
      downloadedAt,
    });
  });

  it('are joined by the one that it could not read, in a sound file that can shrink', async () => {
    await launch();
    expect(await storedDives(rig)).toHaveLength(8);
    expect(await diveAt('2025-03-14T09:30:00')).toMatchObject({ hasUnknownGas: true });
    expect(await rig.store.devices.list()).toHaveLength(5);
    expect(await rig.sql.all('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
    expect(await rig.sql.all('PRAGMA foreign_key_check')).toEqual([]);
    expect(await rig.store.space.needsRewrite()).toBe(false);
  });

  it('are joined by the one that it set aside, at the next Smart Download', async () => {
    await launch();
    const [first, ...later] = await recordsOf('shearwater');
    rig.computer.dives = [first, SET_ASIDE, ...later];
    expect(await rig.download('smart')).toMatchObject({ newCount: 1, owedCount: 0 });
    expect(await recordsOf('shearwater')).toEqual(rig.computer.dives);
    expect(rig.computer.sentDives).toEqual([SET_ASIDE]);
  });

  it.each([
    ['halcyon', () => new SimulatedHalcyon({ modelNumber: 7 })],
    ['mares', () => new SimulatedMares({ product: 'Smart Air' })],
    ['oceanic', () => new SimulatedOceanic({ product: 'i770R' })],
    ['pelagic', () => new SimulatedPelagic({ product: 'DSX' })],
  ])('are not doubled by a download from their %s', async (family, makeComputer) => {
    await launch();
    const computer = makeComputer();
    computer.dives = await recordsOf(family);
    await rig.pair(rig.radio.place(computer));
    const skippedCount = computer.dives.length;
    expect(await rig.download('full')).toMatchObject({ state: 'done', newCount: 0, skippedCount });
  });
});

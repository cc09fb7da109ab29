import { describe, expect, it } from '@jest/globals';

import { packProfile, toProfile } from '@/models/profile';

import { exportFrom, listedIds, recordingOutbox } from '../support/exports';
import { perdix, rigWith, SHORT } from '../support/perdix';
import { createRig, faultOf } from '../support/rig';
import { samples } from '../support/samples';
import { readUddf } from '../support/uddf';

const ON_14_MARCH = { ...SHORT, startSec: Date.UTC(2025, 2, 14, 9, 30, 45) / 1000 };

const contentsOf = (file) => readUddf(file.parts.join(''));

const runExport = async (rig, request = {}) => (await exportFrom(rig, request)).file;

async function downloaded(count, options = {}) {
  const rig = await rigWith(count, options);
  await rig.download();
  return rig;
}

async function nameAfterComputer(rig, name) {
  await rig.store.settings.set('fileNaming', 'date-and-computer');
  await rig.store.devices.rename(rig.device.id, name);
}

describe('export: the file name', () => {
  it('gives the start of a single dive, and then the computer if that is set', async () => {
    const rig = await createRig(perdix().logDives(1, ON_14_MARCH));
    await rig.download();
    expect((await runExport(rig)).name).toBe('dive-2025-03-14-0930.uddf');
    await nameAfterComputer(rig, 'Main');
    expect((await runExport(rig)).name).toBe('dive-2025-03-14-0930-Main.uddf');
  });

  it.each([
    [330, 'dives-2026-06-15.uddf'],
    [-660, 'dives-2026-06-14.uddf'],
    [840, 'dives-2026-06-16.uddf'],
  ])("gives the phone's date for several dives, at offset %i", async (utcOffsetMin, name) => {
    expect((await runExport(await downloaded(2, { utcOffsetMin }))).name).toBe(name);
  });

  it.each([
    ['My Perdix 2', 'dives-2026-06-15-My-Perdix-2.uddf'],
    ['../../dives.db', 'dives-2026-06-15-dives-db.uddf'],
    ['a\\b:c*d?"e"|f%2F', 'dives-2026-06-15-a-b-c-d-e-f-2F.uddf'],
    ["<b>&'; DROP--", 'dives-2026-06-15-b-DROP.uddf'],
    ['Åsa 潜水 🐙', 'dives-2026-06-15-Åsa-潜水.uddf'],
    ['🐙/..', 'dives-2026-06-15.uddf'],
  ])('takes only the words of %s, which stays whole in the file', async (name, fileName) => {
    const rig = await downloaded(2);
    await nameAfterComputer(rig, name);
    const file = await runExport(rig);
    expect(file.name).toBe(fileName);
    expect(contentsOf(file).texts('divecomputer/name')).toEqual([name]);
  });
});

describe('export: the file', () => {
  it('holds the chosen dives once each, oldest first, as XML', async () => {
    const rig = await downloaded(5);
    const [newest, , middle, , oldest] = await rig.store.dives.list();
    const diveIds = [middle.id, newest.id, 'gone', oldest.id, newest.id];
    const file = await runExport(rig, { diveIds });
    const starts = contentsOf(file).texts('informationbeforedive/datetime');
    expect(starts).toEqual([oldest, middle, newest].map(({ startTime }) => startTime));
    expect(file).toMatchObject({
      type: { mimeType: 'application/xml', uti: 'public.xml' },
      isDiscarded: false,
    });
  });

  it('holds equal fingerprints from two computers, one removed, and is named for neither', async () => {
    const rig = await downloaded(2);
    await nameAfterComputer(rig, 'Sold');
    await rig.store.devices.remove(rig.device.id);
    await rig.pair(rig.radio.place(perdix(2, { serial: 'B0000002' })));
    await rig.download();
    const dives = await rig.store.dives.get(await listedIds(rig));
    expect(new Set(dives.map(({ fingerprint }) => fingerprint)).size).toBe(2);

    const outbox = recordingOutbox();
    await runExport(rig, { outbox });
    expect(outbox.files.map(({ name }) => name)).toEqual(['dives-2026-06-15.uddf']);
    const uddf = contentsOf(outbox.files[0]);
    expect(uddf.texts('divecomputer/serialnumber')).toEqual(['A51F07C3', 'B0000002']);
    const [sold, kept] = uddf.values('divecomputer', 'id');
    const sources = uddf
      .all('dive')
      .map((dive) => dive.values('link', 'ref').find((ref) => ref === sold || ref === kept));
    expect(sources).toEqual([sold, kept, sold, kept]);
  });

  it("is Subsurface's own on request, and says which dives it holds", async () => {
    const rig = await downloaded(2);
    const { file, writtenIds, leftOut } = await exportFrom(rig, { format: 'subsurface' });
    expect(file.name).toBe('dives-2026-06-15.ssrf');
    expect(contentsOf(file).values('divecomputer', 'model')).toEqual(
      Array(2).fill('Shearwater Perdix 2'),
    );
    expect([writtenIds, leftOut]).toEqual([(await listedIds(rig)).reverse(), []]);
  });

  it('is named by the range of its dives if that is set', async () => {
    const rig = await createRig(perdix().logDives(1, ON_14_MARCH));
    rig.goDiving(1, { ...SHORT, startSec: ON_14_MARCH.startSec + 2 * 86_400 });
    await rig.download();
    await rig.store.settings.set('fileNaming', 'range');
    expect((await runExport(rig)).name).toBe('dives-2025-03-14-to-2025-03-16.uddf');
  });

  it.each(['uddf', 'subsurface'])(
    'reports progress from 0, dive by dive, for %s',
    async (format) => {
      const steps = [];
      const onProgress = (written, total) => steps.push(`${written}/${total}`);
      await runExport(await downloaded(3), { format, onProgress });
      expect([...new Set(steps)]).toEqual(['0/3', '1/3', '2/3', '3/3']);
      expect(steps).toEqual([...steps].sort());
    },
  );

  it('holds 20,000 dives', async () => {
    const rig = await downloaded(1);
    await rig.sql.exec(`
      WITH RECURSIVE copies (n) AS (SELECT 2 UNION ALL SELECT n + 1 FROM copies WHERE n < 20000)
      INSERT INTO dives SELECT id || n, device_id, computer_key, fingerprint || n, start_time,
        duration_sec, max_depth_m, firmware, assumed_offset_min, parser_version, downloaded_at,
        summary, number, was_exported FROM dives, copies`);
    await rig.sql.exec(`UPDATE dives SET summary = json_set(summary, '$.tanks', json('[]'))`);
    await rig.sql.run('INSERT OR REPLACE INTO dive_samples SELECT id, ? FROM dives', [
      packProfile(toProfile(samples({}))),
    ]);
    await nameAfterComputer(rig, 'Main');
    const text = (await runExport(rig)).parts.join('');
    const dives = text.match(/<dive id="[^"]+"/g);
    expect([dives.length, new Set(dives).size]).toEqual([20_000, 20_000]);
    expect(text.slice(-8)).toBe('</uddf>\n');
  });
});

describe('export: when it cannot finish', () => {
  it.each([0, 2, 4])('stops and discards the file on Cancel at write %i', async (at) => {
    const cancel = new AbortController();
    const outbox = recordingOutbox((n) => n === at && cancel.abort());
    const fault = await faultOf(runExport(await downloaded(3), { outbox, signal: cancel.signal }));
    expect(fault.kind).toBe('cancelled');
    expect(outbox.files).toMatchObject([{ isDiscarded: true }]);
    expect(outbox.files[0].parts).toHaveLength(at + 1);
  });

  it.each([
    ['write failed: ENOSPC (No space left on device)', 'storage-full'],
    ['write failed: EIO (I/O error)', 'export-failed'],
  ])('discards the file on "%s"', async (message, kind) => {
    const outbox = recordingOutbox((n) => {
      if (n === 2) throw new Error(message);
    });
    expect((await faultOf(runExport(await downloaded(3), { outbox }))).kind).toBe(kind);
    expect(outbox.files).toMatchObject([{ isDiscarded: true }]);
  });

  it('makes no file if none of the dives is left', async () => {
    const outbox = recordingOutbox();
    const fault = await faultOf(runExport(await downloaded(1), { outbox, diveIds: ['gone'] }));
    expect(fault.kind).toBe('export-failed');
    expect(outbox.files).toEqual([]);
  });
});

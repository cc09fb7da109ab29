import { afterEach, describe, expect, it, jest } from '@jest/globals';

import { Fault } from '@/models/fault';
import { reparseIfDue } from '@/services/reparse';
import { writeUddf } from '@/services/uddf/writeUddf';
import { bytesToHex } from '@/wire/bytes';

import { changeParser, perdix, rigWith, SHORT, storedDives } from '../../support/perdix';
import { expectInList } from '../../support/rig';
import { readUddf } from '../../support/uddf';
import { jobFor } from '../uddf/exporting';

afterEach(() => void jest.restoreAllMocks());

const fingerprintOf = (record) => bytesToHex(record.subarray(12, 16));
const savedDevice = (rig) => rig.store.devices.get(rig.device.id);
const inYear = (year) => ({ ...SHORT, startSec: Date.UTC(year, 0, 1, 0, 5) / 1000 });

async function exportAll(rig) {
  const { job, writes } = jobFor([]);
  const dives = await storedDives(rig);
  await writeUddf({
    ...job,
    async *pages() {
      yield dives;
    },
    profileOf: ({ id }) => rig.store.dives.profile(id),
  });
  return readUddf(writes.map(({ text }) => text).join(''));
}

describe('download: duplicates', () => {
  it.each([[[4]], [[2]], [[0, 1, 2, 3, 4]]])(
    'leaves deleted dives %j out of Smart, and brings them back with Full',
    async (places) => {
      const rig = await rigWith(5);
      await rig.download();
      const dives = await storedDives(rig);
      const { length } = places;
      await rig.store.dives.delete(places.map((at) => dives[at].id));
      expect(await rig.download('smart')).toMatchObject({ newCount: 0, deletedCount: length });
      expect(await rig.store.dives.list()).toHaveLength(5 - length);
      expect(await rig.download('full')).toMatchObject({
        newCount: length,
        skippedCount: 5 - length,
      });
      await expectInList(rig);
    },
  );

  it('does not let an interrupted Full bring a deleted dive back through Smart', async () => {
    const rig = await rigWith(5);
    await rig.download();
    await rig.store.dives.delete([(await storedDives(rig))[4].id]);
    rig.loseLinkAfterDives(2);
    await rig.download('full');
    expect(await rig.download('smart')).toMatchObject({ state: 'done', newCount: 0 });
    await expectInList(rig, rig.computer.dives.slice(0, 4));
  });

  it('relinks the dives of a device that is removed and added again', async () => {
    const rig = await rigWith(7);
    await rig.download();
    await rig.store.devices.rename(rig.device.id, 'Main');
    await rig.store.devices.remove(rig.device.id);
    await reparseIfDue({ ...rig.context, parserVersion: 999 }, () => {});
    const kept = { deviceId: null, parserVersion: 999, source: { name: 'Main' } };
    expect(await storedDives(rig)).toMatchObject(Array(7).fill(kept));
    expect((await exportAll(rig)).all('dive')).toHaveLength(7);
    expect(await rig.pair()).toMatchObject({ diveCount: 7 });
    expect(await rig.download('full')).toMatchObject({ newCount: 0, skippedCount: 7 });
  });

  it("goes by the computer's order, not by date", async () => {
    const rig = await rigWith();
    for (const year of [2025, 2037, 2000, 2026]) {
      rig.goDiving(1, inYear(year));
      expect(await rig.download('smart')).toMatchObject({ newCount: 1 });
      expect((await savedDevice(rig)).lastFingerprint).toBe(
        fingerprintOf(rig.computer.dives.at(-1)),
      );
    }
    const years = (await storedDives(rig)).map(({ startTime }) => startTime.slice(0, 4));
    expect(years).toEqual(['2000', '2025', '2026', '2037']);
  });

  it.each(['one download', 'two downloads'])(
    'keeps two dives of one fingerprint from %s',
    async (how) => {
      const rig = await rigWith();
      rig.goDiving(1, inYear(2000));
      if (how === 'two downloads') await rig.download('smart');
      rig.goDiving(1, inYear(2000));
      await rig.download('smart');
      const plain = fingerprintOf(rig.computer.dives[0]);
      const fingerprints = (await storedDives(rig)).map(({ fingerprint }) => fingerprint);
      expect(fingerprints).toEqual([plain, expect.stringMatching(`^${plain}-[0-9a-f]{16}$`)]);
      expect(await rig.download('full')).toMatchObject({ newCount: 0, skippedCount: 2 });
    },
  );

  it('takes a dive whose header was rewritten for the same dive, and keeps the first copy', async () => {
    const rig = await rigWith(1);
    await rig.download();
    const original = rig.computer.dives[0].slice();
    rig.goDiving(0);
    rig.computer.dives[0][3] = 77;
    expect(await rig.download('full')).toMatchObject({ newCount: 0, skippedCount: 1 });
    await expectInList(rig, [original]);
  });

  it('stores and exports one dive from each of two computers', async () => {
    const rig = await rigWith(1);
    await rig.download();
    await rig.pair(rig.radio.place(perdix(1, { serial: 'B0000002' })));
    expect(await rig.download('smart')).toMatchObject({ newCount: 1 });
    const [first, second] = await storedDives(rig);
    expect(first.fingerprint).toBe(second.fingerprint);
    const file = await exportAll(rig);
    expect(new Set(file.values('dive', 'id')).size).toBe(2);
    expect(file.texts('divecomputer/serialnumber')).toEqual(['A51F07C3', 'B0000002']);
  });
});

describe('download: wrapped memory', () => {
  it('steps over deleted entries, and counts those that are refused', async () => {
    const rig = await rigWith(10);
    const { dives, overwritten, deleted } = rig.computer;
    dives.slice(0, 5).forEach((dive) => overwritten.add(dive));
    deleted.add(dives[7]);
    expect(await rig.download()).toMatchObject({ state: 'done', newCount: 4, goneCount: 5 });
    await expectInList(
      rig,
      [5, 6, 8, 9].map((at) => dives[at]),
    );
  });

  it('falls back on any known dive, then on the end, and keeps what the computer lost', async () => {
    const rig = await rigWith(4);
    const { computer } = rig;
    await rig.download();
    computer.deleted.add(computer.dives[3]);
    rig.goDiving(1, SHORT);
    expect(await rig.download('smart')).toMatchObject({ newCount: 1, skippedCount: 0 });
    const lost = computer.dives.splice(0);
    rig.goDiving(0);
    expect(await rig.download('full')).toMatchObject({ state: 'done', newCount: 0 });
    rig.goDiving(2, SHORT);
    expect(await rig.download('smart')).toMatchObject({ newCount: 2 });
    await expectInList(rig, [...lost, ...computer.dives]);
  });

  it('fails if every dive is refused', async () => {
    const rig = await rigWith(3);
    rig.computer.dives.forEach((dive) => rig.computer.overwritten.add(dive));
    expect((await rig.download()).error.kind).toBe('all-dives-refused');
    expect(await savedDevice(rig)).toMatchObject({ lastFingerprint: null, lastDownloadAt: null });
  });
});

describe('download: one bad dive', () => {
  /** Every packet of the third dive's transfer meets the mishap. */
  function spoilThirdDive(rig, mishap) {
    let isInThird = false;
    rig.radio.interfere = ({ direction, bytes }) => {
      if (direction === 'to-phone') return undefined;
      if (bytes[6] === 0x35) isInThird = bytes[9] === 0x80 && bytes[10] === 2;
      return isInThird && bytes[6] === 0x36 ? mishap : undefined;
    };
  }

  it('saves the rest around a dive that does not parse, and keeps its bytes', async () => {
    const rig = await rigWith(5);
    const { dives } = rig.computer;
    changeParser((dive) => {
      if (dive.number === 3) throw new Fault('bad-record', 'Not understood');
      return dive;
    });
    expect(await rig.download()).toMatchObject({ newCount: 4, unreadableCount: 1 });
    expect(await rig.download('full')).toMatchObject({ skippedCount: 4, unreadableCount: 1 });
    const refs = await rig.store.records.unreadBy(0);
    expect([refs.length, (await rig.store.records.get(refs[0])).bytes]).toEqual([1, dives[2]]);
  });

  it.each([
    ['lose-link', ['failed', 'failed', 'done']],
    ['drop', ['done']],
  ])(
    'ends without a dive that always meets %s, and Smart brings it later',
    async (mishap, states) => {
      const rig = await rigWith(5);
      spoilThirdDive(rig, mishap);
      let session;
      for (const state of states) expect((session = await rig.download('smart')).state).toBe(state);
      expect(session).toMatchObject({ newCount: 4, owedCount: 1 });
      rig.radio.interfere = null;
      expect(await rig.download('smart')).toMatchObject({ newCount: 1, owedCount: 0 });
      await expectInList(rig);
    },
  );
});

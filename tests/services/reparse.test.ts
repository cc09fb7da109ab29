import { afterEach, describe, expect, it, jest } from '@jest/globals';

import { secondsOf, wallClockAtOffset } from '@/models/wallClock';
import { reparseIfDue } from '@/services/reparse';

import { changeParser, hookedSql, perdix, rigWith, SHORT, storedDives } from '../support/perdix';
import { expectInList, faultOf } from '../support/rig';

afterEach(() => void jest.restoreAllMocks());

const versionAfter = (rig) => rig.context.parserVersion + 1;
const upgrade = (rig) =>
  reparseIfDue({ ...rig.context, parserVersion: versionAfter(rig) }, () => {});
const unchanging = ({ id, fingerprint, deviceId, downloadedAt }) => [
  id,
  fingerprint,
  deviceId,
  downloadedAt,
];
const failOn = (number) => (dive) => {
  if (dive.number === number) throw new TypeError('A bug in the parser');
  return dive;
};

/** Dives of 60 s, saved by a parser that took them for 90 s. */
async function savedByOldParser(count, options = {}, change = (dive) => dive) {
  const rig = await rigWith(count, options);
  const old = changeParser((dive) => change({ ...dive, rawDurationSec: 90, samples: [] }));
  await rig.download();
  await rig.pair(rig.radio.place(perdix(1, { serial: 'B0000002' })));
  await rig.download();
  await rig.store.devices.remove(rig.device.id);
  await reparseIfDue(rig.context, () => {});
  old.mockRestore();
  rig.radio.setState('bluetooth-off');
  return rig;
}

const durations = async (rig) => (await rig.store.dives.list()).map((dive) => dive.durationSec);

describe('reparse', () => {
  it("corrects every dive once, a removed device's too, under the same ids and fingerprints", async () => {
    const rig = await savedByOldParser(3);
    const before = await storedDives(rig);
    expect(await durations(rig)).toEqual([90, 90, 90, 90]);
    await upgrade(rig);
    const after = await storedDives(rig);
    expect(await durations(rig)).toEqual([60, 60, 60, 60]);
    expect(after.map((dive) => dive.durationSec)).toEqual([60, 60, 60, 60]);
    expect(after.map(unchanging)).toEqual(before.map(unchanging));
    expect((await rig.store.dives.profile(after[0].id)).tSec).toHaveLength(12);
    expect((await rig.store.settings.get()).appliedParserVersion).toBe(versionAfter(rig));
    const parse = changeParser((dive) => dive);
    await upgrade(rig);
    expect(parse).not.toHaveBeenCalled();
  });

  it('adds a record that now parses, without the computer, and not twice', async () => {
    const rig = await savedByOldParser(5, {}, failOn(3));
    expect(await durations(rig)).toHaveLength(5);
    await upgrade(rig);
    expect(await durations(rig)).toHaveLength(6);
    rig.radio.setState('ready');
    expect(await rig.pair()).toMatchObject({ diveCount: 5 });
    expect(await rig.download('full')).toMatchObject({ newCount: 0, skippedCount: 5 });
    expect(await rig.store.records.unreadBy(0)).toEqual([]);
  });

  it.each([
    ['the parser fails on', () => changeParser(failOn(3))],
    [
      'has a damaged row',
      (rig, id) => rig.sql.run("UPDATE dive_records SET raw_blob = 'x' WHERE dive_id = ?", [id]),
    ],
  ])('leaves a dive unchanged that %s, and goes on', async (_what, spoil) => {
    const rig = await savedByOldParser(4);
    const third = (await storedDives(rig)).find(({ number }) => number === 3);
    await spoil(rig, third.id);
    await upgrade(rig);
    expect(await rig.store.dives.get([third.id])).toEqual([third]);
    expect(await durations(rig)).toEqual([60, 90, 60, 60, 60]);
  });

  it('carries on where an interrupted run stopped', async () => {
    const hook: any = {};
    const rig = await savedByOldParser(44, { wrapSql: hookedSql(hook) });
    let writes = 0;
    hook.before = (statement) => {
      if (statement.includes('INSERT INTO dive_samples') && ++writes === 25)
        throw new Error('Killed');
    };
    expect((await faultOf(upgrade(rig))).kind).toBe('storage-failed');
    expect((await durations(rig)).filter((sec) => sec === 60)).toHaveLength(20);
    await rig.restart();
    const parse = changeParser((dive) => dive);
    await upgrade(rig);
    expect(parse).toHaveBeenCalledTimes(25);
    expect(await durations(rig)).toEqual(Array(45).fill(60));
  });
});

describe('reparse: time', () => {
  async function startTimesAbroadAndAtHome(rig) {
    const startTimes = async () => (await storedDives(rig)).map(({ startTime }) => startTime);
    await rig.download();
    const abroad = await startTimes();
    jest.spyOn(rig.timer, 'utcOffsetMin').mockReturnValue(-300);
    await upgrade(rig);
    expect(await startTimes()).toEqual(abroad);
    await expectInList(rig);
    return abroad;
  }

  it('keeps a wall time in a summer-time gap, in the repeated hour and at 23:59', async () => {
    const times = ['2025-03-09T02:30:00', '2025-11-02T01:30:00', '2025-12-31T23:59:00'];
    const rig = await rigWith(0, { utcOffsetMin: 480 });
    times.forEach((time) => rig.goDiving(1, { ...SHORT, startSec: Date.parse(`${time}Z`) / 1000 }));
    expect(await startTimesAbroadAndAtHome(rig)).toEqual(times);
  });

  it.each([
    [480, '2025-03-14T17:30:00+08:00'],
    [345, '2025-03-14T15:15:00+05:45'],
    [0, '2025-03-14T09:30:00+00:00'],
  ])("gives a log in bare UTC the phone's offset of %i once", async (utcOffsetMin, time) => {
    const utcSec = secondsOf({ year: 2025, month: 3, day: 14, hour: 9, minute: 30 });
    changeParser((dive, context) => ({
      ...dive,
      startTime: wallClockAtOffset(utcSec, context.assumeOffsetMin(utcSec)),
    }));
    expect(await startTimesAbroadAndAtHome(await rigWith(1, { utcOffsetMin }))).toEqual([time]);
  });
});

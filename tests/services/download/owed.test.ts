import { afterEach, describe, expect, it, jest } from '@jest/globals';

import { Fault } from '@/models/fault';
import { readBacklog } from '@/services/download/backlog';

import { numberedLog } from '../../support/numberedLog';
import { downloadMarks } from '../../support/rig';

afterEach(() => void jest.restoreAllMocks());

const NOTHING_LEFT = { owedCount: 0, failedStartTimes: [], unsavedCount: 0, isUnfinished: false };
const backlog = (rig) => readBacklog(rig.store, rig.device.key);
const range = (from, to) => Array.from({ length: from - to + 1 }, (_, at) => from - at);

describe.each([
  ['a whole index', true],
  ['an entry a request', false],
])('download: owed dives, with %s', (_shape, hasWholeIndex) => {
  const logOf = (count, traits = {}) => numberedLog(count, { hasWholeIndex, ...traits });

  it('fetches a new dive after the link has fallen in it three times', async () => {
    const log = await logOf(4);
    await log.download('smart');
    log.dive(1);
    log.failing.set(5, 'link-lost');
    for (let fall = 0; fall < 3; fall++) {
      expect(await log.download('smart')).toMatchObject({ state: 'failed', owedCount: 1 });
    }
    log.failing.clear();
    expect(await log.download('smart')).toMatchObject({ newCount: 1, ...NOTHING_LEFT });
  });

  it.each([
    ['link-lost', ['failed', 'failed', 'done']],
    ['no-answer', ['done']],
    ['dive-damaged', ['done']],
  ])('names a dive that always meets %s, and keeps asking for it', async (kind, states) => {
    const log = await logOf(5);
    log.failing.set(3, kind);
    let session;
    for (const state of states) expect((session = await log.download('smart')).state).toBe(state);
    const owed = { owedCount: 1, failedStartTimes: ['2025-03-15T09:44:00'], isUnfinished: false };
    expect(session).toMatchObject({ newCount: 4, ...owed });
    expect(await backlog(log)).toMatchObject(owed);
    expect(log.radio.openLinks).toEqual([]);

    log.dive(1);
    expect(await log.download('smart')).toMatchObject({ newCount: 1, ...owed });
    expect([log.transfers[0], log.transfers.at(-1)]).toEqual([6, 3]);
    log.failing.clear();
    expect(await log.download('smart')).toMatchObject({ newCount: 1, ...NOTHING_LEFT });
    expect(await log.listed()).toEqual(range(6, 1));
  });

  it('gets past three dives that each fell the link, and asks for them in turn', async () => {
    const log = await logOf(7);
    [6, 4, 3].forEach((number) => log.failing.set(number, 'link-lost'));
    for (let attempt = 0; attempt < 6; attempt++) await log.download('smart');
    expect(await log.download('smart')).toMatchObject({ state: 'done', newCount: 4, owedCount: 3 });
    log.failing.delete(3);
    for (let attempt = 0; attempt < 2; attempt++) await log.download('smart');
    expect(await log.listed()).toEqual([7, 5, 3, 2, 1]);
  });

  it('does not end while a dive that has failed but once is still to be asked', async () => {
    const log = await logOf(3);
    log.failing.set(3, 'no-answer').set(1, 'no-answer');
    log.onTransfer = (number) => number === 1 && log.failing.set(3, 'link-lost');
    expect((await log.download('smart')).state).toBe('failed');
  });

  it('bears failures that are apart, but takes two in a row for a dead link', async () => {
    const log = await logOf(7);
    [7, 5, 3].forEach((number) => log.failing.set(number, 'bad-reply'));
    expect(await log.download()).toMatchObject({ state: 'done', newCount: 4, owedCount: 3 });
    log.dive(3);
    [10, 9].forEach((number) => log.failing.set(number, 'no-answer'));
    expect((await log.download('smart')).error.kind).toBe('no-answer');
    expect(log.transfers).toEqual([10, 9]);
  });

  it('asks again at the end for a dive that failed once', async () => {
    const log = await logOf(3);
    log.failing.set(3, 'no-answer');
    log.onTransfer = (number) => number === 1 && log.failing.clear();
    expect(await log.download()).toMatchObject({ newCount: 3, ...NOTHING_LEFT });
    expect(log.transfers).toEqual([3, 2, 1, 3]);
  });

  it('says once that an owed dive has left the computer', async () => {
    const log = await logOf(3);
    log.failing.set(1, 'no-answer');
    await log.download();
    log.erase(1);
    expect(await log.download('smart')).toMatchObject({ goneCount: 1, ...NOTHING_LEFT });
    expect(await log.download('smart')).toMatchObject({ goneCount: 0, ...NOTHING_LEFT });
  });

  it('keeps a dive owed that an unfinished walk does not show', async () => {
    const log = await logOf(3);
    log.failing.set(1, 'no-answer');
    await log.download();
    log.visibleCount = 2;
    expect(await log.download('smart')).toMatchObject({ goneCount: 0, owedCount: 1 });
  });

  it('does not stop early while a fault hides older dives', async () => {
    const log = await logOf(5);
    log.visibleCount = 2;
    expect(await log.download('smart')).toMatchObject({ newCount: 2, isUnfinished: true });
    expect((await log.store.devices.get(log.device.id)).lastFingerprint).toBeNull();
    log.visibleCount = Infinity;
    expect(await log.download('smart')).toMatchObject({ newCount: 3, ...NOTHING_LEFT });
    expect((await log.store.devices.get(log.device.id)).lastFingerprint).toBe('5');
  });

  it('asks for an overwritten dive with Full only, and counts it after a retry too', async () => {
    const log = await logOf(4);
    log.failing.set(2, 'dive-gone').set(1, 'link-lost');
    await log.download('smart');
    log.failing.delete(1);
    expect(await log.download('smart')).toMatchObject({ goneCount: 1, ...NOTHING_LEFT });
    expect(log.transfers).toEqual([1]);
    expect(await log.download('smart')).toMatchObject({ goneCount: 0 });
    log.failing.clear();
    expect(await log.download('full')).toMatchObject({ newCount: 1, goneCount: 0 });
  });

  it('asks again after the computer has refused every dive', async () => {
    const log = await logOf(3);
    [1, 2, 3].forEach((number) => log.failing.set(number, 'dive-gone'));
    expect((await log.download('smart')).error.kind).toBe('all-dives-refused');
    log.failing.clear();
    expect(await log.download('smart')).toMatchObject({ newCount: 3 });
  });

  it('saves the newest 40 of a cancelled download, and still owes the rest', async () => {
    const log = await logOf(105);
    const cancel = new AbortController();
    log.onTransfer = (number) => number === 65 && cancel.abort();
    const cancelled = await log.download('smart', { signal: cancel.signal });
    expect(cancelled).toMatchObject({ state: 'cancelled', unsavedCount: 40 });
    expect(await log.listed()).toEqual([]);

    const saved = await log.downloader.saveWhatWasRead({ deviceId: log.device.id, mode: 'smart' });
    const left = hasWholeIndex ? { owedCount: 65 } : { owedCount: 1, isUnfinished: true };
    expect(saved).toMatchObject({ state: 'done', newCount: 40, unsavedCount: 0, ...left });
    expect(await log.listed()).toEqual(range(105, 66));
    expect(await downloadMarks(log)).toEqual([{ last_fingerprint: null, last_download_at: null }]);
    expect(await log.download('smart')).toMatchObject({ newCount: 65, ...NOTHING_LEFT });
    expect(log.transfers).toEqual(range(65, 1));
  });

  it('has what is owed on disk before a transfer, in case the app is killed', async () => {
    const log = await logOf(3);
    let onDisk;
    log.onTransfer = () => (onDisk ??= backlog(log));
    await log.download();
    expect(await onDisk).toMatchObject({ owedCount: hasWholeIndex ? 3 : 1, isUnfinished: true });
  });

  it('counts no dive as skipped that Smart did not read', async () => {
    const log = await logOf(5);
    await log.download();
    log.failing.set(1, 'link-lost');
    expect(await log.download('full')).toMatchObject({ state: 'failed', unsavedCount: 0 });
    const counts = [];
    await log.download('smart', { onChange: ({ skippedCount }) => counts.push(skippedCount) });
    expect(new Set(counts)).toEqual(new Set([0]));
  });

  it('mentions a deleted dive only while the computer is known to hold it', async () => {
    const log = await logOf(5);
    await log.download();
    await log.store.dives.delete([(await log.store.dives.list()).at(-1).id]);
    await log.download('smart');
    expect(await log.download('smart')).toMatchObject({ deletedCount: 1 });
    log.erase(1);
    log.dive(1);
    expect(await log.download('smart')).toMatchObject({ newCount: 1, deletedCount: 0 });
    expect(await log.download('smart')).toMatchObject({ deletedCount: 0 });
  });

  it('lets one match stop no walk where identities are weak', async () => {
    const log = await logOf(3, { hasWeakIdentity: true });
    await log.download();
    log.erase(1);
    log.dive(3);
    log.fingerprints.set(6, '1');
    expect(await log.download('smart')).toMatchObject({ newCount: 2 });
  });

  it('finds a new dive behind the known ones where the order is untrusted', async () => {
    const log = await logOf(4, { order: 'untrusted' });
    await log.download();
    log.dive(1);
    log.numbers.unshift(log.numbers.pop());
    expect(await log.download('smart')).toMatchObject({ newCount: 1, ...NOTHING_LEFT });
  });

  it('saves oldest first, so that dives of one start time keep their order', async () => {
    const log = await logOf(0);
    log.dive(3, { startSec: 1e9 });
    await log.download();
    expect(await log.listed()).toEqual([3, 2, 1]);
  });

  it('gives the count read, the total and the time left, also after a retry', async () => {
    const log = await logOf(50);
    log.transferMs = 10_000;
    log.failing.set(30, 'link-lost');
    await log.download('smart');
    log.failing.clear();
    const reports = [];
    await log.download('smart', { onChange: (session) => reports.push(session) });
    expect(reports.findLast(({ readCount }) => readCount === 30)).toMatchObject({
      totalCount: 50,
      newCount: 30,
      progressPct: 60,
      secondsLeft: expect.closeTo(200, -0.5),
    });
  });
});

describe('download: finding the place again', () => {
  it('stops Smart at the first saved dive, and gives no total that it cannot know', async () => {
    const log = await numberedLog(30);
    await log.download();
    log.dive(2);
    log.transferMs = 10_000;
    const reports = [];
    await log.download('smart', { onChange: (session) => reports.push(session) });
    expect(log.entryReads).toEqual([32, 31, 30]);
    expect(reports.find(({ readCount }) => readCount === 1)).toMatchObject({
      totalCount: null,
      secondsLeft: null,
    });
  });

  it.each(['smart', 'full'])('costs %s one request, however much is staged', async (mode) => {
    const log = await numberedLog(200);
    for (const number of [150, 3]) {
      log.failing = new Map([[number, 'link-lost']]);
      await log.download(mode);
      await log.restart();
    }
    log.failing.clear();
    expect(await log.download(mode)).toMatchObject({ newCount: 200 });
    expect(log.entryReads).toEqual([200, 3, 2, 1]);
  });

  it('checks the place, and searches for it if dives were erased or added meanwhile', async () => {
    const log = await numberedLog(200);
    log.failing.set(20, 'link-lost');
    await log.download('smart');
    log.failing.clear();
    log.erase(100);
    log.dive(2);
    expect(await log.download('smart')).toMatchObject({ newCount: 202, ...NOTHING_LEFT });
    expect(log.transfers).toEqual([202, 201, ...range(20, 1)]);
    expect(log.entryReads.length).toBeLessThan(log.transfers.length + 13);
  });

  it('leaps over a dive that goes last, and finds it then', async () => {
    const log = await numberedLog(60);
    log.failing.set(40, 'no-answer');
    await log.download();
    log.failing.clear();
    expect(await log.download('smart')).toMatchObject({ newCount: 1, ...NOTHING_LEFT });
    expect([log.entryReads, log.transfers]).toEqual([[60, 1, 40], [40]]);
  });

  it('counts an entry that cannot be read after a retry too, and then no more', async () => {
    const log = await numberedLog(20);
    log.damagedEntries.add(12);
    log.failing.set(2, 'link-lost');
    await log.download('smart');
    log.failing.clear();
    expect(await log.download('smart')).toMatchObject({ newCount: 19, unreadableCount: 1 });
    expect(await log.download('smart')).toMatchObject({ unreadableCount: 0 });
  });

  it('never ends well without its warning, whichever statement fails', async () => {
    const log = await numberedLog(3);
    log.failing.set(1, 'no-answer');
    await log.pair();
    const { exec } = log.sql;
    for (let failsAt = 0; failsAt < 14; failsAt++) {
      let count = 0;
      log.sql.exec = (statement) =>
        statement !== 'ROLLBACK' && count++ === failsAt
          ? Promise.reject(new Error('disk I/O error'))
          : exec(statement);
      const { error, owedCount } = await log.download('smart');
      expect([1, 'storage-failed']).toContain(error?.kind ?? owedCount);
    }
  });

  it('passes on a fault that is none of the dive', async () => {
    const log = await numberedLog(2);
    log.onTransfer = () => {
      throw new Fault('battery-low', 'Low');
    };
    expect(await log.download()).toMatchObject({ error: { kind: 'battery-low' } });
    expect((await backlog(log)).failedStartTimes).toEqual([]);
  });
});

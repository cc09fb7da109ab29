import { afterEach, describe, expect, it, jest } from '@jest/globals';
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { connectSqlite } from '../../../tools/node/sqlite';
import { hookedSql, pairedRig, rigWith, SHORT } from '../../support/perdix';
import { asSortedHex, createRig, expectInList, faultOf } from '../../support/rig';

afterEach(() => void jest.restoreAllMocks());

describe('download: a link that keeps falling', () => {
  it.each(['the same run', 'a new run'])(
    'brings 200 dives 15 at a time, none twice, with each retry in %s',
    async (run) => {
      const rig = await rigWith(200);
      const { computer } = rig;
      for (const listed of [0, 200]) {
        computer.sentDives.length = 0;
        for (let attempt = 0; attempt < 13; attempt++) {
          rig.loseLinkAfterDives(15);
          expect((await rig.download()).error.kind).toBe('link-lost');
          expect(await rig.store.dives.list()).toHaveLength(listed);
          if (run === 'a new run') await rig.restart();
        }
        const counts = { newCount: 200 - listed, skippedCount: listed, owedCount: 0 };
        expect(await rig.download()).toMatchObject({ state: 'done', ...counts });
        expect(asSortedHex(computer.sentDives)).toEqual(asSortedHex(computer.dives));
        await expectInList(rig);
      }
    },
  );

  it('does not stop at the dives of an interrupted first download', async () => {
    const rig = await rigWith(49);
    rig.loseLinkAfterDives(26);
    expect((await rig.download('smart')).state).toBe('failed');
    rig.goDiving(1, SHORT);
    expect(await rig.download('smart')).toMatchObject({ state: 'done', newCount: 50 });
    await expectInList(rig);
  });

  it.each(['drop', 'repeat', { delayMs: 3000 }, { delayMs: 9000 }])(
    'needs no Retry when a packet of a dive meets %j',
    async (mishap) => {
      const rig = await pairedRig(3);
      const isMidway = () => rig.computer.sentDives.length === 2;
      rig.atPacket(0, mishap, ({ direction }) => direction === 'to-phone' && isMidway());
      expect(await rig.download()).toMatchObject({ state: 'done', newCount: 3 });
      await expectInList(rig);
    },
  );

  it.each([
    ['alive', 'done'],
    ['dropped', 'failed'],
  ])('after 60 s of frozen timers with the link %s, ends %s', async (link, state) => {
    const rig = await pairedRig(3);
    const isMidway = ({ direction }) => direction === 'to-phone' && rig.computer.sentDives.length;
    const freeze = () => {
      rig.timer.after(0, () => rig.timer.suspend(60_000));
      if (link === 'dropped') rig.timer.after(5500, () => rig.radio.dropLinks());
      return { delayMs: 6000 };
    };
    rig.atPacket(0, freeze, isMidway);
    expect((await rig.download()).state).toBe(state);
    expect(rig.computer.sentDives).toHaveLength(state === 'done' ? 3 : 1);
  });
});

describe('download: every ending', () => {
  const failAt = (pattern) => (statement) => {
    if (pattern.test(statement)) throw new Error('disk I/O error');
  };
  const ENDINGS: [string, string, any][] = [
    ['a lost link', 'link-lost', ({ rig }) => rig.loseLinkAfterDives(2)],
    [
      'silence',
      'no-answer',
      ({ rig }) => rig.atPacket(45, () => void (rig.computer.isAwake = false)),
    ],
    [
      'Bluetooth off',
      'bluetooth-off',
      ({ rig }) => rig.atPacket(45, () => rig.radio.setState('bluetooth-off')),
    ],
    ['Cancel in reading', 'cancelled', ({ rig, cancel }) => rig.atPacket(45, () => cancel.abort())],
    [
      'Cancel in parsing',
      'cancelled',
      ({ hook, cancel }) =>
        (hook.before = (statement) => /INTO dives/.test(statement) && cancel.abort()),
    ],
    ['a failed staging', 'storage-failed', ({ hook }) => (hook.before = failAt(/INTO staged/))],
    ['a failed last write', 'storage-failed', ({ hook }) => (hook.before = failAt(/SET last_f/))],
  ];

  it.each(ENDINGS)(
    '%s changes nothing, and lets the screen sleep',
    async (_name, ending, arrange) => {
      const hook: any = {};
      const rig = await rigWith(2, { wrapSql: hookedSql(hook) });
      await rig.download();
      const before = await rig.store.devices.list();
      rig.goDiving(4, SHORT);
      await rig.timer.advance(60_000);
      const steps = [];
      rig.context.keepAwake = (work) => (
        steps.push('awake'),
        work().finally(() => steps.push('released'))
      );
      const cancel = new AbortController();
      arrange({ rig, hook, cancel });
      const onChange = ({ state }) => steps.push(state);
      const { state, error } = await rig.download('smart', { signal: cancel.signal, onChange });
      expect(error?.kind ?? state).toBe(ending);
      expect([steps[0], ...steps.slice(-2)]).toEqual(['awake', state, 'released']);
      expect(await rig.store.devices.list()).toEqual(before);

      hook.before = null;
      rig.radio.setState('ready');
      expect(await rig.download('smart')).toMatchObject({ state: 'done', newCount: 4 });
      expect(steps.slice(-2)).toEqual(['awake', 'released']);
      const [after] = await rig.store.devices.list();
      expect(after.lastFingerprint).toBe(
        (await rig.store.dives.get([(await rig.store.dives.list())[0].id]))[0].fingerprint,
      );
      expect(after.lastDownloadAt > before[0].lastDownloadAt).toBe(true);
    },
  );

  it.each(['INTO staged', 'INTO dives', 'SET last_f'])(
    'loses nothing if the app is killed at "%s"',
    async (step) => {
      const folder = mkdtempSync(join(tmpdir(), 'dives-'));
      const [live, killed] = ['live.db', 'killed.db'].map((name) => join(folder, name));
      const hook: any = {};
      const rig = await rigWith(2, { sql: await connectSqlite(live), wrapSql: hookedSql(hook) });
      await rig.download();
      const before = await rig.store.devices.list();
      rig.goDiving(4, SHORT);
      // The file as it stands at the last such statement is what a kill would leave.
      hook.before = (statement) => statement.includes(step) && copyFileSync(live, killed);
      await rig.download('smart');
      await rig.close();

      rig.computer.sentDives.length = 0;
      const next = await createRig(rig.computer, { sql: await connectSqlite(killed) });
      expect(await next.store.devices.list()).toEqual(before);
      expect(await next.download('smart')).toMatchObject({ newCount: 4 });
      expect(rig.computer.sentDives).toHaveLength(step === 'INTO staged' ? 1 : 0);
      await expectInList(next);
      await next.close();
      rmSync(folder, { recursive: true });
    },
  );

  it('reports a full disk, in staging and in saving, and loses nothing', async () => {
    const rig = await rigWith(2);
    await rig.download();
    const before = await rig.store.devices.list();
    rig.goDiving(6);
    const [{ page_count: start }] = await rig.sql.all('PRAGMA page_count');
    const stages = new Set();
    for (let pages = start; ; pages += 4) {
      await rig.sql.exec(`PRAGMA max_page_count = ${pages}`);
      const states = [];
      const { error } = await rig.download('smart', {
        onChange: ({ state }) => states.push(state),
      });
      if (!error) break;
      stages.add(states.at(-2));
      expect(error.kind).toBe('storage-full');
      expect(await rig.store.devices.list()).toEqual(before);
    }
    expect([...stages]).toEqual(['reading', 'parsing']);
    await expectInList(rig);
  });

  it('refuses a second download while one runs, and leaks nothing', async () => {
    const rig = await pairedRig(3);
    const keepAwake = jest.spyOn(rig.context, 'keepAwake');
    const onChange = jest.fn();
    const [first, second] = await Promise.all([
      rig.download(),
      faultOf(rig.download('smart', { onChange })),
    ]);
    expect([first.newCount, second.kind, onChange.mock.calls]).toEqual([3, 'busy', []]);
    expect([keepAwake.mock.calls.length, rig.radio.openLinks.length]).toEqual([1, 1]);
    expect(await rig.download()).toMatchObject({ state: 'done', skippedCount: 3 });
  });

  it('reports each stage in order, and progress a few times a second, never backwards', async () => {
    const rig = await pairedRig(20);
    rig.radio.latencyMs = 20;
    rig.atPacket(120, 'drop');
    const reports = [];
    await rig.download('full', {
      onChange: (session) => reports.push({ ...session, at: rig.timer.now() }),
    });
    const stages = [...new Set(reports.map(({ state }) => state))];
    expect(stages).toEqual(['connecting', 'reading', 'parsing', 'saving', 'done']);
    const reading = reports.filter(({ state }) => state === 'reading');
    expect(reading.length).toBeGreaterThan(5);
    reading.slice(1).forEach((report, before) => {
      expect(report.at - reading[before].at).toBeGreaterThanOrEqual(200);
      expect(report.progressPct).toBeGreaterThanOrEqual(reading[before].progressPct);
    });
  });
});

import { expect } from '@jest/globals';
import * as fc from 'fast-check';

import { bytesToHex } from '@/wire/bytes';

import { hookedSql } from './perdix';
import { createRig, downloadMarks } from './rig';

const SET_BACK_SEC = Date.UTC(2021, 0, 1, 0, 5) / 1000;
const FAR_AHEAD_SEC = Date.UTC(2031, 0, 1, 0, 5) / 1000;
const SHORT = { durationSec: 60 };

/** Each dive of the computer, as hex, is in the list, deleted by the diver, or still to come. */
interface Model {
  listed: Set<string>;
  deleted: Set<string>;
}

function command(name, run, check = (_model: Model) => true) {
  return {
    toString: () => name,
    check,
    async run(model: Model, rig) {
      await run(model, rig);
      expect(await rig.storedRecords()).toEqual([...model.listed].sort());
      expect(rig.radio.violations).toEqual([]);
    },
  };
}

function wakeAfresh(rig) {
  rig.radio.dropLinks();
  rig.computer.restartBluetooth?.();
}

const dive = (clock) =>
  command(`dive(${clock})`, (_model, rig) => {
    const count = rig.computer.dives.length;
    const startSec = {
      'set back': SET_BACK_SEC - count * 3600,
      ahead: FAR_AHEAD_SEC + count * 3600,
      reset: SET_BACK_SEC,
    }[clock];
    wakeAfresh(rig);
    rig.goDiving(1, { durationSec: 60 + 10 * count, ...(startSec && { startSec }) });
  });

const FAULTS = {
  none: [],
  fall: ['link-lost'],
  mute: ['connect-failed', 'no-answer', 'bad-reply', 'link-lost', 'refused'],
  lossy: ['connect-failed', 'no-answer', 'bad-reply', 'link-lost', 'refused'],
  cancel: ['cancelled'],
  'failed write': ['storage-failed'],
};

function arrange(rig, trouble, percent, cancel) {
  const at = Math.floor((rig.packetCount * percent) / 100);
  let packets = 0;
  let writes = 0;
  rig.radio.interfere = () => {
    const since = packets++ - at;
    if (since === 0 && trouble === 'cancel') cancel.abort();
    if (since === 0 && trouble === 'fall') return 'lose-link';
    if (since >= 0 && trouble === 'mute') return 'drop';
    if (trouble !== 'lossy') return undefined;
    return since === 3 ? { delayMs: 9000 } : [0, 5].includes(since) ? 'drop' : undefined;
  };
  rig.hook.before = (statement) => {
    if (trouble === 'failed write' && statement !== 'ROLLBACK' && writes++ === percent >> 1) {
      throw new Error('disk I/O error');
    }
  };
}

/** Holds a session that ended well against the model, and brings the model up to date. */
async function account(model: Model, rig, session) {
  const stored = new Set(await rig.storedRecords());
  const due = rig.computer.dives
    .map(bytesToHex)
    .filter((hex) => !model.listed.has(hex))
    .filter((hex) => session.mode === 'full' || !model.deleted.has(hex));
  const arrived = due.filter((hex) => stored.has(hex));
  expect(session).toMatchObject({ newCount: arrived.length, unreadableCount: 0, goneCount: 0 });
  for (const hex of arrived) {
    model.listed.add(hex);
    model.deleted.delete(hex);
  }
  return due.filter((hex) => !stored.has(hex));
}

async function download(model: Model, rig, { mode, trouble = 'none', percent = 0, then = '' }) {
  const cancel = new AbortController();
  const marks = await downloadMarks(rig);
  arrange(rig, trouble, percent, cancel);
  const session = await rig.download(mode, { signal: cancel.signal });
  rig.radio.interfere = rig.hook.before = null;
  if (session.state === 'done') {
    const missing = await account(model, rig, session);
    if (!session.isUnfinished) expect(missing).toHaveLength(session.owedCount);
  } else {
    expect(FAULTS[trouble]).toContain(session.error?.kind ?? session.state);
    expect(await rig.storedRecords()).toEqual([...model.listed].sort());
    if (then === 'save') {
      const saved = await rig.downloader.saveWhatWasRead({ deviceId: rig.device.id, mode });
      await account(model, rig, saved);
    }
    expect(await downloadMarks(rig)).toEqual(marks);
  }
  if (then === 'wake') wakeAfresh(rig);
  if (then === 'restart') await rig.restart();
  return session;
}

async function expectFreshSmartToOweNothing(model: Model, rig) {
  wakeAfresh(rig);
  expect(await download(model, rig, { mode: 'smart' })).toMatchObject({ owedCount: 0 });
  expect(model.listed.size + model.deleted.size).toBe(rig.computer.dives.length);
}

const attempts = fc.record({
  mode: fc.constantFrom('smart', 'smart', 'full'),
  trouble: fc.constantFrom('fall', 'fall', ...Object.keys(FAULTS)),
  percent: fc.nat(100),
  then: fc.constantFrom('retry', 'retry', 'wake', 'restart', 'save'),
});

const runsOfAttempts = fc.array(attempts, { minLength: 1, maxLength: 4 }).map((run) =>
  command(`download(${JSON.stringify(run)})`, async (model, rig) => {
    for (const attempt of run) await download(model, rig, attempt);
  }),
);

const deletions = fc.nat(99).map((pick) =>
  command(
    `delete(${pick})`,
    async (model, { store }) => {
      const { id } = (await store.dives.list())[pick % model.listed.size];
      const hex = bytesToHex((await store.records.get({ kind: 'dive', id })).bytes);
      await store.dives.delete([id]);
      model.listed.delete(hex);
      model.deleted.add(hex);
    },
    (model) => model.listed.size > 0,
  ),
);

const removeAndAdd = command('remove and add', async (model, rig) => {
  await rig.store.devices.remove(rig.device.id);
  expect((await rig.pair()).diveCount).toBe(model.listed.size);
});

const freshSmart = command('fresh Smart', expectFreshSmartToOweNothing);

async function cleanPacketCount(computer, mtu) {
  const rig = await createRig(computer, { mtu });
  await rig.pair();
  await rig.restart();
  let count = 0;
  rig.radio.interfere = () => void count++;
  await rig.download();
  await rig.close();
  return count;
}

/**
 * Plays seeded lives of a diver with one computer, with runs of faults. No dive is doubled or
 * changed, a result that warns of nothing hides no dive, Smart brings no deleted one back, and one
 * Smart Download from a freshly woken computer leaves nothing owed. `LIVES` multiplies the runs.
 */
export async function playLives(create, options: any = {}) {
  const { mtu = 247, firstDives = 3, runs = 12, clocks = ['right', 'set back', 'ahead'] } = options;
  const filled = (count) => create(count + 20).logDives(count, SHORT);
  const packetCount = await cleanPacketCount(filled(options.divesInReach ?? firstDives), mtu);
  const dives = fc.constantFrom(...clocks).map(dive);
  const others = fc.constantFrom(removeAndAdd, freshSmart);
  const lives = fc.commands([dives, dives, runsOfAttempts, runsOfAttempts, deletions, others], {
    maxCommands: 14,
    size: 'max',
  });
  const property = fc.asyncProperty(lives, async (life) => {
    const hook = {};
    const rig = await createRig(filled(firstDives), { mtu, wrapSql: hookedSql(hook) });
    Object.assign(rig, { hook, packetCount });
    const model = { listed: new Set<string>(), deleted: new Set<string>() };
    await rig.pair();
    await fc.asyncModelRun(() => ({ model, real: rig }), life);
    await expectFreshSmartToOweNothing(model, rig);
    await download(model, rig, { mode: 'full' });
    expect(await rig.storedRecords()).toEqual(rig.computer.dives.map(bytesToHex).sort());
    await rig.close();
  });
  await fc.assert(property, { seed: 11, numRuns: runs * Number(process.env.LIVES ?? 1) });
}

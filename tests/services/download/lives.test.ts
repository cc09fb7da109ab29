import { expect, it } from '@jest/globals';
import * as fc from 'fast-check';

import { bytesToHex } from '@/wire/bytes';

import { hookedSql, rigWith } from '../../support/perdix';

const RESET_CLOCK_SEC = Date.UTC(2000, 0, 1, 0, 5) / 1000;

/** Each dive of the computer, as hex, is in the list, deleted by the diver, or still to come. */
interface Model {
  listed: Set<string>;
  deleted: Set<string>;
  isPaired: boolean;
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

const dive = (hasResetClock) =>
  command(`dive(${hasResetClock})`, (_model, rig) => {
    const durationSec = 60 + 10 * rig.computer.dives.length;
    rig.goDiving(1, { durationSec, ...(hasResetClock && { startSec: RESET_CLOCK_SEC }) });
  });

function arrange(rig, trouble, at, cancel) {
  let writes = 0;
  if (trouble === 'drop') rig.atPacket(at, 'lose-link');
  if (trouble === 'cancel') rig.atPacket(at, () => cancel.abort());
  rig.hook.before = (statement) => {
    if (trouble === 'failed write' && statement !== 'ROLLBACK' && writes++ === at >> 1) {
      throw new Error('disk I/O error');
    }
  };
}

async function download(model: Model, rig, mode, trouble = 'none', at = 0) {
  const cancel = new AbortController();
  const before = await rig.store.devices.list();
  arrange(rig, trouble, at, cancel);
  const session = await rig.download(mode, { signal: cancel.signal });
  rig.radio.interfere = rig.hook.before = null;
  if (session.state !== 'done') {
    const ending = { drop: 'link-lost', cancel: 'cancelled', 'failed write': 'storage-failed' };
    expect(session.error?.kind ?? session.state).toBe(ending[trouble]);
    expect(await rig.store.devices.list()).toEqual(before);
    return;
  }
  const stored = new Set(await rig.storedRecords());
  const due = rig.computer.dives
    .map(bytesToHex)
    .filter((hex) => !model.listed.has(hex) && (mode === 'full' || !model.deleted.has(hex)));
  const missing = due.filter((hex) => !stored.has(hex));
  // Only two lost links can set a dive aside, and the result must own up to each.
  expect(missing.length).toBeLessThanOrEqual(Math.min(session.owedCount, rig.drops >> 1));
  expect(session.newCount).toBe(due.length - missing.length);
  for (const hex of due.filter((arrived) => stored.has(arrived))) {
    model.listed.add(hex);
    model.deleted.delete(hex);
  }
}

const troubles = fc.constantFrom('none', 'drop', 'drop', 'cancel', 'failed write');
const downloads = fc.tuple(fc.constantFrom('smart', 'full'), troubles, fc.nat(70)).map((plan) =>
  command(
    `download(${plan})`,
    (model, rig) => ((rig.drops += Number(plan[1] === 'drop')), download(model, rig, ...plan)),
    (model) => model.isPaired,
  ),
);

const deletions = fc.nat().map((pick) =>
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

const removeOrAdd = command('remove or add', async (model, rig) => {
  if (model.isPaired) await rig.store.devices.remove(rig.device.id);
  else expect((await rig.pair()).diveCount).toBe(model.listed.size);
  model.isPaired = !model.isPaired;
});

const restart = command('restart', (_model, rig) => rig.restart());

it('loses no dive, doubles none and brings no deleted one back with Smart, in any life', async () => {
  const dives = fc.boolean().map(dive);
  const others = fc.constantFrom(removeOrAdd, restart);
  const lives = fc.commands([dives, downloads, downloads, downloads, deletions, others], {
    maxCommands: 50,
    size: 'max',
  });
  const property = fc.asyncProperty(lives, async (life) => {
    const hook = {};
    const rig = await rigWith(0, { wrapSql: hookedSql(hook) });
    Object.assign(rig, { hook, drops: 0 });
    const model = { listed: new Set<string>(), deleted: new Set<string>(), isPaired: true };
    await rig.pair();
    await fc.asyncModelRun(() => ({ model, real: rig }), life);
    await rig.pair();
    // The first may end a run of failures by setting dives aside; the second asks for those.
    await download(model, rig, 'full');
    await download(model, rig, 'full');
    expect(await rig.storedRecords()).toEqual(rig.computer.dives.map(bytesToHex).sort());
    await rig.close();
  });
  await fc.assert(property, { seed: 11, numRuns: 120 });
});

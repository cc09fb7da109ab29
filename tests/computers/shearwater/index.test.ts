import { describe, expect, it } from '@jest/globals';
import * as fc from 'fast-check';

import { perdix, SHORT } from '../../support/perdix';
import { createRig, expectInList } from '../../support/rig';
import { isBlock, isDiveOpen, isIndexOpen } from './requests';

const REWINDS = ['on-connect', 'on-restart', 'on-transfer'];
const CLEAN = { state: 'done', isUnfinished: false, owedCount: 0 };
const BLOCKS_A_PAGE = 12;

const rigWith = (count, indexRewinds = 'on-connect') => createRig(perdix(count, { indexRewinds }));

/** Counts the requests for a page from now on. */
function countPages(rig) {
  const pages = { count: 0 };
  rig.radio.interfere = (packet) => void (pages.count += Number(isIndexOpen(packet)));
  return pages;
}

async function fallAt(rig, n, matches, mode = 'smart') {
  rig.atPacket(n, 'lose-link', matches);
  expect(await rig.download(mode)).toMatchObject({ error: { kind: 'link-lost' } });
  rig.radio.interfere = null;
}

function wakeAfresh(rig) {
  rig.radio.dropLinks();
  rig.computer.restartBluetooth();
}

describe('shearwater: index pages', () => {
  it('loses no dive to the deleted slots before it', async () => {
    const rig = await rigWith(60);
    const deleted = [59, 57, 30, 12, 11].map((at) => rig.computer.dives[at]);
    deleted.forEach((dive) => rig.computer.deleted.add(dive));
    expect(await rig.download()).toMatchObject({ newCount: 55, goneCount: 0 });
  });

  it.each([true, false])('ends after exactly one page (refusing more: %s)', async (refuses) => {
    const rig = await rigWith(48);
    rig.computer.refusesEmptyPage = refuses;
    expect(await rig.download()).toMatchObject({ ...CLEAN, newCount: 48 });
  });

  it('ends at a page that comes again', async () => {
    const rig = await rigWith(96);
    rig.atPacket(2, () => rig.computer.restartBluetooth(), isIndexOpen);
    expect(await rig.download()).toMatchObject({ ...CLEAN, newCount: 96 });
  });

  it('never asks again for a page that failed', async () => {
    const rig = await rigWith(100);
    let pages = 0;
    rig.radio.interfere = (packet) => {
      pages += Number(isIndexOpen(packet));
      return pages === 2 && isBlock(packet) ? 'drop' : undefined;
    };
    expect(await rig.download()).toMatchObject({ state: 'failed', error: { kind: 'no-answer' } });
    expect([pages, rig.computer.isAwake]).toEqual([2, false]);
    rig.radio.interfere = null;
    expect(await rig.download()).toMatchObject({ ...CLEAN, newCount: 100 });
  });

  it('closes a transfer that an earlier connection left open', async () => {
    const rig = await rigWith(2);
    rig.computer.holdsTransfer = true;
    expect(await rig.download()).toMatchObject({ ...CLEAN, newCount: 2 });
  });

  it('names a dive that will not come by its start', async () => {
    const rig = await rigWith(1);
    rig.radio.interfere = (packet) => (isDiveOpen(packet) ? 'drop' : undefined);
    expect(await rig.download()).toMatchObject({ failedStartTimes: ['2025-03-14T09:30:00'] });
  });
});

describe('shearwater: Full after Smart on one link', () => {
  async function afterSmart(indexRewinds) {
    const rig = await rigWith(98, indexRewinds);
    await rig.download();
    rig.goDiving(2, SHORT);
    expect(await rig.download('smart')).toMatchObject({ ...CLEAN, newCount: 2 });
    return rig;
  }

  it.each(REWINDS)('reads all of an index that rewinds %s', async (indexRewinds) => {
    const rig = await afterSmart(indexRewinds);
    expect(await rig.download('full')).toMatchObject({ ...CLEAN, skippedCount: 100 });
  });

  it('warns if the index has ended since the transfers', async () => {
    const rig = await afterSmart('on-connect');
    rig.computer.nextSlot = 1000;
    expect(await rig.download('full')).toMatchObject({ skippedCount: 48, isUnfinished: true });
  });
});

describe('shearwater: an index that may not have been rewound', () => {
  it('brings the listed dives, warns, and is clear after a restart', async () => {
    const rig = await rigWith(60, 'on-restart');
    await fallAt(rig, 10, isDiveOpen);
    expect(await rig.download('smart')).toMatchObject({ newCount: 60, isUnfinished: true });
    wakeAfresh(rig);
    expect(await rig.download('smart')).toMatchObject({ ...CLEAN, newCount: 0 });
  });

  it.each([
    ['before', 0],
    ['after', 1],
  ])('warns when the link fell %s the first slots came', async (_when, blocks) => {
    const rig = await rigWith(60, 'on-restart');
    await fallAt(rig, blocks, isBlock);
    expect(await rig.download('smart')).toMatchObject({ newCount: 12, isUnfinished: true });
    wakeAfresh(rig);
    expect(await rig.download('smart')).toMatchObject({ ...CLEAN, newCount: 48 });
  });

  it('saves no unlisted dive under the slot of one that it has replaced', async () => {
    const rig = await rigWith(2, 'on-restart');
    await fallAt(rig, 0, isDiveOpen);
    rig.computer.dives[0] = perdix(5).dives[4];
    expect(await rig.download('smart')).toMatchObject({ newCount: 1, goneCount: 1 });
  });

  it('warns of new dives that an unseen page may have held', async () => {
    const rig = await rigWith(3, 'on-restart');
    await rig.download();
    rig.goDiving(48, SHORT);
    await fallAt(rig, 0, isBlock);
    expect(await rig.download('smart')).toMatchObject({ newCount: 0, isUnfinished: true });
  });

  it('warns each time that it still stands at its end', async () => {
    const rig = await rigWith(5, 'on-restart');
    await fallAt(rig, 1, isBlock);
    rig.radio.interfere = ({ bytes }) => (bytes[6] === 0x2e ? 'drop' : undefined);
    for (let attempt = 0; attempt < 3; attempt++) {
      expect(await rig.download('smart')).toMatchObject({ newCount: 0, isUnfinished: true });
      rig.radio.dropLinks();
    }
    wakeAfresh(rig);
    expect(await rig.download('smart')).toMatchObject({ ...CLEAN, newCount: 5 });
  });

  it('is clear after a restart when its end was a refusal', async () => {
    const rig = await rigWith(5, 'on-restart');
    rig.computer.refusesEmptyPage = true;
    await fallAt(rig, 1, isBlock);
    expect(await rig.download('smart')).toMatchObject({ error: { kind: 'refused' } });
    expect(await rig.download('smart')).toMatchObject({ ...CLEAN, newCount: 5 });
  });

  it('does not warn once the first slot comes again, also behind a page of new dives', async () => {
    const rig = await rigWith(3);
    await fallAt(rig, 1, isBlock);
    rig.goDiving(50, SHORT);
    expect(await rig.download('smart')).toMatchObject({ ...CLEAN, newCount: 53 });
  });

  it('does not warn on a computer that stays empty', async () => {
    const rig = await rigWith(0, 'on-restart');
    await rig.download();
    await rig.restart();
    expect(await rig.download()).toMatchObject(CLEAN);
  });

  it.each(REWINDS)('hides no dive in silence, if it rewinds %s', async (indexRewinds) => {
    const step = fc.record({
      dives: fc.constantFrom(0, 0, 0, 1, 48),
      isRestarted: fc.boolean(),
      mode: fc.constantFrom('smart', 'smart', 'full'),
      fallsAt: fc.option(fc.oneof(fc.nat(20), fc.nat(200)), { freq: 4 }),
    });
    const life = fc.tuple(
      fc.constantFrom(5, 48, 60),
      fc.array(step, { minLength: 3, maxLength: 5 }),
    );
    const property = fc.asyncProperty(life, async ([count, steps]) => {
      const rig = await rigWith(count, indexRewinds);
      await rig.pair();
      for (const { dives, isRestarted, mode, fallsAt } of steps) {
        if (dives > 0) rig.goDiving(dives, SHORT);
        if (isRestarted) wakeAfresh(rig);
        rig.atPacket(fallsAt ?? -1, 'lose-link');
        const { state, isUnfinished, owedCount } = await rig.download(mode);
        if (state === 'done' && !isUnfinished && owedCount === 0) await expectInList(rig);
      }
      rig.radio.interfere = null;
      wakeAfresh(rig);
      expect(await rig.download('smart')).toMatchObject({ state: 'done', owedCount: 0 });
      await expectInList(rig);
      await rig.close();
    });
    await fc.assert(property, { seed: 3, numRuns: 12 });
  });
});

describe('shearwater: resuming', () => {
  it('reads only the first page again, and all of them once the download is over', async () => {
    const rig = await rigWith(100);
    await fallAt(rig, 60, isDiveOpen, 'full');
    await rig.restart();
    const pages = countPages(rig);
    expect(await rig.download('full')).toMatchObject({ ...CLEAN, newCount: 100 });
    expect([pages.count, rig.computer.sentDives.length]).toEqual([1, 100]);
    await rig.restart();
    expect(await rig.download('full')).toMatchObject({ ...CLEAN, skippedCount: 100 });
    expect(pages.count).toBe(1 + 3);
  });

  it('still reads only the first page when the link fell on the last dive', async () => {
    const rig = await rigWith(50);
    await fallAt(rig, 49, isDiveOpen);
    const pages = countPages(rig);
    expect(await rig.download('smart')).toMatchObject({ ...CLEAN, newCount: 50 });
    expect(pages.count).toBe(1);
  });

  it('reads the index afresh after another dive', async () => {
    const rig = await rigWith(50);
    await fallAt(rig, 5, isDiveOpen);
    rig.goDiving(1, SHORT);
    rig.computer.deleted.add(rig.computer.dives[0]);
    expect(await rig.download('smart')).toMatchObject({ ...CLEAN, newCount: 50 });
  });

  it.each(['on-connect', 'on-transfer'])(
    'fetches the listed dives before more of an index that rewinds %s',
    async (indexRewinds) => {
      const rig = await rigWith(100, indexRewinds);
      await fallAt(rig, BLOCKS_A_PAGE + 1, isBlock);
      wakeAfresh(rig);
      await fallAt(rig, 1, isIndexOpen);
      expect(rig.computer.sentDives).toHaveLength(48);
      expect(await rig.download('smart')).toMatchObject({ ...CLEAN, newCount: 100 });
    },
  );
});

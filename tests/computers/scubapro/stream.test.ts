import { describe, expect, it } from '@jest/globals';
import * as fc from 'fast-check';

import { SimulatedScubapro } from '@/standin/scubapro/computer';
import { joinBytes, littleEndian } from '@/wire/bytes';

import { createRig, expectInList, toComputer, toPhone } from '../../support/rig';

const SIZE = 0xc6;
const SEND = 0xc4;
const SHORT = { durationSec: 120 };
const MARK = [0xa5, 0xa5, 0x5a, 0x5a];
const inYear = (year, day = 1) => ({ ...SHORT, startSec: Date.UTC(year, 0, day, 12) / 1000 });
const aladin = (count, options = {}) =>
  new SimulatedScubapro({ product: 'Aladin Matrix', ...options }).logDives(count, SHORT);
const isStream = (packet) => toPhone(packet) && packet.bytes.length > 5;

/** Gives the dives that the computer had to send for it. */
async function expectSmartToFind(rig, newCount) {
  rig.computer.sentDives.length = 0;
  expect(await rig.download('smart')).toMatchObject({
    state: 'done',
    newCount,
    isUnfinished: false,
  });
  return rig.computer.sentDives;
}

describe.each([
  ['starts at its first later dive', false],
  ['picks out each later dive', true],
])('scubapro: the clock of a computer that %s', (_how, picksLaterDives) => {
  const downloaded = async (count) => {
    const rig = await createRig(aladin(count, { picksLaterDives }));
    await rig.download();
    return rig;
  };

  it('sends only the new dives while it is right, also once memory is full', async () => {
    const rig = await downloaded(5);
    const overwritten = rig.computer.dives.splice(0, 2);
    rig.goDiving(2, SHORT);
    expect(await expectSmartToFind(rig, 2)).toHaveLength(2);
    expect(await expectSmartToFind(rig, 0)).toEqual([]);
    await expectInList(rig, [...overwritten, ...rig.computer.dives]);
  });

  it.each([
    ['reset, and still wrong', [inYear(2000), inYear(2000, 2)]],
    ['set back, and then put right', [inYear(2021), SHORT]],
    ['standing still', [inYear(2026), { ...inYear(2026), maxDepthM: 9 }]],
    ['ahead for one dive', [inYear(2037), SHORT, SHORT]],
  ])('hides nothing when %s', async (_what, scripts) => {
    const [together, oneByOne] = [await downloaded(3), await downloaded(3)];
    for (const script of scripts) {
      together.goDiving(1, script);
      oneByOne.goDiving(1, script);
      await expectSmartToFind(oneByOne, 1);
    }
    await expectSmartToFind(together, scripts.length);
    expect(await expectSmartToFind(together, 0)).toEqual([]);
    await expectInList(together);
    await expectInList(oneByOne);
  });

  it('reads no old dive again for one that is dated ahead', async () => {
    const rig = await downloaded(6);
    rig.goDiving(1, inYear(2037));
    await rig.download('smart');
    rig.goDiving(1, SHORT);
    expect((await expectSmartToFind(rig, 1)).length).toBeLessThanOrEqual(2);
    rig.goDiving(1, SHORT);
    expect((await expectSmartToFind(rig, 1)).length).toBeLessThanOrEqual(3);
  });

  it('is quick again once the dives from before a reset have left', async () => {
    const rig = await downloaded(3);
    [1, 2, 3].forEach((day) => rig.goDiving(1, inYear(2000, day)));
    await rig.download('smart');
    rig.computer.dives.splice(0, 3);
    rig.goDiving(1, inYear(2000, 4));
    expect(await expectSmartToFind(rig, 1)).toHaveLength(1);
  });

  it('resumes past a lost link without skipping dives that are stamped earlier', async () => {
    const years = fc.array(fc.constantFrom(2000, 2024, 2025, 2037), { minLength: 2, maxLength: 7 });
    const property = fc.asyncProperty(years, fc.nat(60), async (list, place) => {
      const computer = aladin(0, { picksLaterDives });
      list.forEach((year, at) => computer.logDives(1, inYear(year, at + 1)));
      const rig = await createRig(computer);
      await rig.pair();
      rig.atPacket(place, 'lose-link', isStream);
      await rig.download('full');
      rig.radio.interfere = null;
      await rig.download('smart');
      await expectInList(rig);
      await rig.close();
    });
    await fc.assert(property, { seed: 3, numRuns: 40 });
  });
});

describe('scubapro: the stream', () => {
  it('fills the packets of a G3', async () => {
    const rig = await createRig(new SimulatedScubapro({ product: 'G3' }).logDives(5, SHORT), {
      mtu: 517,
    });
    await rig.download();
    await expectInList(rig);
  });

  it('takes the last dive recorded for the last fingerprint, and knows a deleted one is there', async () => {
    const rig = await createRig(aladin(2).logDives(1, inYear(2000)));
    await rig.download();
    const [{ id }] = await rig.store.dives.list();
    await rig.store.dives.delete([id]);
    expect(await rig.download('smart')).toMatchObject({ newCount: 0, deletedCount: 1 });
    expect(await rig.store.devices.list()).toMatchObject([{ lastFingerprint: '40190100' }]);
  });

  it('goes on from the dive that a lost packet spoilt, on the same link', async () => {
    const rig = await createRig(aladin(6));
    const { dives, sentDives } = rig.computer;
    rig.atPacket(Math.floor(joinBytes(dives.slice(0, 4)).length / 19) + 3, 'drop', isStream);
    expect(await rig.download()).toMatchObject({ state: 'done', newCount: 6 });
    expect(sentDives).toEqual([...dives, ...dives.slice(4)]);
    await expectInList(rig);
  });

  it('keeps no last dive that a doubled packet has brought to its exact length', async () => {
    const computer = aladin(1);
    computer.payloadSize = [...Array(90).keys()].find(
      (size) => size > 8 && computer.dives[0].length % size === 0,
    );
    const rig = await createRig(computer);
    rig.atPacket(2, 'repeat', isStream);
    await rig.download();
    expect(computer.sentDives).toHaveLength(2);
    await expectInList(rig);
  });

  it('keeps no dive that a lost and a doubled packet have shifted', async () => {
    const rig = await createRig(aladin(4));
    let seen = 0;
    rig.radio.interfere = (packet) =>
      isStream(packet) ? { 3: 'drop', 25: 'repeat' }[seen++] : undefined;
    await rig.download();
    await expectInList(rig);
  });

  it('goes on for as long as each stream adds a dive', async () => {
    const rig = await createRig(aladin(7));
    let seen = 0;
    rig.radio.interfere = (packet) => {
      seen = isStream(packet) ? seen + 1 : 0;
      return seen === 24 ? 'drop' : undefined;
    };
    expect(await rig.download()).toMatchObject({ state: 'done', newCount: 7 });
    expect(rig.computer.commands.filter((code) => code === SEND).length).toBeGreaterThan(3);
  });

  it('keeps the dives that came before the link fell, though the write was never confirmed', async () => {
    const rig = await createRig(aladin(3));
    await rig.pair();
    const [link] = rig.radio.openLinks;
    const write = link.write.bind(link);
    link.write = (target, packets) =>
      write(target, packets).then(() => packets[0][1] === SEND && new Promise(() => undefined));
    rig.atPacket(25, 'lose-link', isStream);
    expect(await rig.download()).toMatchObject({ error: { kind: 'link-lost' }, newCount: 1 });
  });

  it('fails after three streams in a row that add no dive', async () => {
    const rig = await createRig(aladin(2));
    rig.radio.interfere = (packet) =>
      isStream(packet) && packet.bytes[0] === 39 ? 'drop' : undefined;
    expect(await rig.download()).toMatchObject({ state: 'failed', error: { kind: 'no-answer' } });
    expect(rig.computer.commands.filter((code) => code === SEND)).toHaveLength(3);
  });

  it('reports a stalled computer as a lost link, and gets further on each new one', async () => {
    const computer = aladin(9);
    computer.stallsAfter = joinBytes(computer.dives).length * 0.45;
    const rig = await createRig(computer);
    const ends = [await rig.download(), await rig.download(), await rig.download()];
    expect(ends.map(({ error, state }) => error?.kind ?? state)).toEqual([
      'link-lost',
      'link-lost',
      'done',
    ]);
    await expectInList(rig);
  });

  it('waits out the search of a full computer, and asks nothing twice', async () => {
    const rig = await createRig(aladin(2));
    await rig.pair();
    rig.radio.interfere = (packet) =>
      toPhone(packet) && !isStream(packet) ? { delayMs: 11_000 } : undefined;
    await rig.download();
    expect(rig.computer.commands.slice(5)).toEqual([SIZE, SEND]);
  });

  it('streams nothing after a size that does not hold', async () => {
    const rig = await createRig(aladin(2));
    await rig.pair();
    const firstOnly = Uint8Array.of(4, ...littleEndian(rig.computer.dives[0].length, 4));
    rig.atPacket(0, { bytes: firstOnly }, toPhone);
    await rig.download();
    await expectInList(rig);
  });

  it('does not take the computer for empty on a size that contradicts the first', async () => {
    const rig = await createRig(aladin(1));
    await rig.download();
    rig.goDiving(1, inYear(2000));
    await rig.pair();
    rig.atPacket(2, { bytes: Uint8Array.of(4, 0, 0, 0, 0) }, toPhone);
    await expectSmartToFind(rig, 1);
  });

  it('reads everything from a computer that tells no second size', async () => {
    const rig = await createRig(aladin(2));
    await rig.download();
    rig.goDiving(1, SHORT);
    rig.radio.interfere = (packet) =>
      toComputer(packet) && packet.bytes[1] === SIZE && packet.bytes[5] > 0 ? 'drop' : undefined;
    expect(await expectSmartToFind(rig, 1)).toHaveLength(3);
  });
});

describe('scubapro: flaws in memory', () => {
  it('steps by length over a mark inside a record', async () => {
    const rig = await createRig(aladin(3));
    rig.computer.dives[1].set([...MARK, 90, 0, 0, 0], 44);
    await rig.download();
    await expectInList(rig);
    expect(rig.computer.sentDives).toHaveLength(3);
  });

  it.each([0, 2])(
    'steps over spare bytes behind dive %i, once they have come twice',
    async (place) => {
      const rig = await createRig(aladin(3));
      const { dives } = rig.computer;
      rig.computer.dives = dives.with(place, joinBytes([dives[place], [0xff, 0xff, 0xff]]));
      expect(await rig.download()).toMatchObject({ state: 'done', unreadableCount: 0 });
      await expectInList(rig, dives);
    },
  );

  it.each([0, 83, 400, 0xffffffff])('loses only the dive whose length is %i', async (length) => {
    const rig = await createRig(aladin(4));
    const { dives } = rig.computer;
    dives[1].set(littleEndian(length, 4), 4);
    expect(await rig.download()).toMatchObject({ state: 'done', unreadableCount: 1 });
    await expectInList(rig, dives.toSpliced(1, 1));
  });
});

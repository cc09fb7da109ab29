import { describe, expect, it } from '@jest/globals';
import * as fc from 'fast-check';

import { recognise } from '@/computers/catalog';
import { scriptDive } from '@/standin/diveScript';
import { SimulatedSeac } from '@/standin/seac/computer';
import { bytesToHex } from '@/wire/bytes';

import { createRig, expectInList, faultOf, toPhone } from '../../support/rig';

const RING_END = 0x400000;
const SOFTWARE = 0x1834;
const NUMBERS = 0x1850;
const ADDRESS = 0x1851;
const MEMORY = 0x1852;
const SHORT = { durationSec: 120 };
const tablet = (count = 0, options = {}) => new SimulatedSeac(options).logDives(count, SHORT);

/** The codes that the computer is sent during a download on a new connection. */
async function commandsOf(rig, mode) {
  if (!rig.device) await rig.pair();
  await rig.restart();
  rig.computer.commands.length = 0;
  expect(await rig.download(mode)).toMatchObject({ state: 'done' });
  return rig.computer.commands;
}

describe('seac: names', () => {
  it.each(['Tablet002009', 'TABLET002009', 'Seac Tablet 2009', 'Tablet E-2009'])(
    'takes %s',
    (name) => {
      expect(recognise(name)).toMatchObject({ label: 'Seac Tablet', isSupported: true });
    },
  );

  it.each(['Tablet', 'Tablet de Ana', 'Seac Tablet', 'My Tablet 2', 'Galaxy Tab S9'])(
    'leaves %s',
    (name) => expect(recognise(name)).toBeNull(),
  );
});

describe('seac: protocol', () => {
  it('wakes the computer, then frames a request as a real Tablet was sent it', async () => {
    const rig = await createRig(tablet(0, { serial: 2009 }));
    const writes = [];
    rig.radio.interfere = ({ direction, bytes }) =>
      void (direction === 'to-computer' && writes.push(bytesToHex(bytes)));
    expect(await rig.pair()).toMatchObject({
      key: 'seac:16:002009',
      model: 'Tablet',
      serial: '002009',
      firmware: '1.02.014',
      supportsClockSet: false,
    });
    expect(writes.slice(0, 2)).toEqual(['61', '55000618331923']);
  });

  it('refuses the models that have other commands', async () => {
    const rig = await createRig(tablet(0, { modelNumber: 1 }));
    expect(await faultOf(rig.pair())).toMatchObject({ kind: 'unsupported-model' });
  });

  it('tells of a low battery, but not if asking again cures it', async () => {
    const rig = await createRig(tablet(1));
    let refusalsLeft = Infinity;
    rig.computer.refuse = (command) =>
      command === MEMORY && refusalsLeft-- > 0 ? 0x05 : undefined;
    expect(await rig.download()).toMatchObject({ error: { kind: 'battery-low' } });
    refusalsLeft = 4;
    expect(await rig.download()).toMatchObject({ state: 'done', newCount: 1 });
  });

  it('sends the wake-up byte once, and goes on if that write fails', async () => {
    const rig = await createRig(tablet(1));
    let wakeCount = 0;
    rig.radio.interfere = ({ bytes }) =>
      bytesToHex(bytes) === '61' && ++wakeCount ? 'drop' : undefined;
    expect(await rig.download()).toMatchObject({ state: 'done', newCount: 1 });
    expect(wakeCount).toBe(1);
  });

  it('downloads from a computer that will not tell its firmware', async () => {
    const rig = await createRig(tablet(1));
    rig.computer.refuse = (command) => (command === SOFTWARE ? 0x02 : undefined);
    expect(await rig.pair()).toMatchObject({ firmware: null });
    expect(await rig.download()).toMatchObject({ state: 'done', newCount: 1 });
  });

  it('asks again for a reply that fails its checksum', async () => {
    const rig = await createRig(tablet(1));
    await rig.pair();
    const flip = ({ bytes }) => ({ bytes: bytes.map((byte, at) => byte ^ +(at === 9)) });
    rig.atPacket(8, flip, toPhone);
    expect(await rig.download()).toMatchObject({ state: 'done' });
    await expectInList(rig);
  });

  it('asks again while the computer is busy', async () => {
    const rig = await createRig(tablet(3));
    rig.computer.refuse = () => (rig.computer.commands.length % 3 ? 0x06 : undefined);
    await rig.download();
    await expectInList(rig);
  });

  it.each([5600, 20_000])('waits out reads of %i ms, and repeats nothing', async (ms) => {
    const slow = await createRig(tablet(2, { thinkingMs: ms }));
    const usual = await createRig(tablet(2));
    expect(await commandsOf(slow, 'full')).toEqual(await commandsOf(usual, 'full'));
    await expectInList(slow);
  });

  it('gives the link up rather than start a second read', async () => {
    const rig = await createRig(tablet(1));
    await rig.pair();
    rig.computer.thinkingMs = 100_000;
    expect(await rig.download()).toMatchObject({ error: { kind: 'link-lost' } });
    expect(rig.radio.violations).toEqual([]);
  });

  it('never takes a late reply for the next one of the same size', async () => {
    const create = () => new SimulatedSeac().logDives(2, { durationSec: 600 });
    const { length } = await commandsOf(await createRig(create()), 'full');
    for (let late = 1; late <= length; late++) {
      const rig = await createRig(create());
      const { computer } = rig;
      computer.readsEmptyWhileThinking = true;
      computer.refuse = () =>
        void (computer.thinkingMs = computer.commands.length === late ? 9000 : 200);
      expect(await rig.download()).toMatchObject({ state: 'done' });
      await expectInList(rig);
    }
  });

  it('gets back in step for the next dive after one has run out of tries', async () => {
    const rig = await createRig(new SimulatedSeac().logDives(2, { durationSec: 600 }));
    const { computer } = rig;
    computer.readsEmptyWhileThinking = true;
    computer.refuse = () => void (computer.thinkingMs = computer.commands.length === 6 ? 45e3 : 0);
    expect(await rig.download()).toMatchObject({ state: 'done', newCount: 2 });
    await expectInList(rig);
  });

  it('fails when reads give back the command, as a cache does', async () => {
    const rig = await createRig(tablet());
    let written;
    rig.radio.interfere = ({ direction, bytes }) =>
      direction === 'to-computer' ? void (written = bytes) : { bytes: written };
    expect(await faultOf(rig.pair())).toMatchObject({ kind: 'bad-reply' });
  });

  it('reads only the newest header when nothing is new', async () => {
    const rig = await createRig(tablet(3));
    await rig.download();
    expect(await commandsOf(rig, 'smart')).toEqual([0x1833, SOFTWARE, NUMBERS, ADDRESS, MEMORY]);
  });

  it('finishes 50 dives on links that last two minutes, with a dive gained on each', async () => {
    const rig = await createRig(new SimulatedSeac().logDives(50, { durationSec: 1500 }));
    await rig.pair();
    let fallsAt = 0;
    rig.radio.interfere = () => (rig.timer.now() > fallsAt ? 'lose-link' : undefined);
    for (let session, read = 0; session?.state !== 'done'; read = session.newCount) {
      fallsAt = rig.timer.now() + 120_000;
      session = await rig.download('smart');
      expect(session.newCount).toBeGreaterThan(read);
    }
    await expectInList(rig);
  });

  it('finds its place among 40 staged dives with two headers', async () => {
    const rig = await createRig(tablet(42));
    await rig.pair();
    rig.loseLinkAfterDives(41);
    await rig.download();
    const commands = await commandsOf(rig, 'smart');
    expect(commands.filter((command) => command === ADDRESS).length).toBeLessThanOrEqual(5);
    await expectInList(rig);
  });

  it('names a dive that never arrives by its local start', async () => {
    const rig = await createRig(new SimulatedSeac().logDives(1));
    const { computer } = rig;
    computer.refuse = () => (computer.commands.length > 5 ? 0x06 : undefined);
    expect(await rig.download()).toMatchObject({ failedStartTimes: ['2025-03-14T09:30:00+02:00'] });
  });

  it('fills its reads across dives on a long download', async () => {
    const rig = await createRig(new SimulatedSeac().logDives(20, { durationSec: 330 }));
    const reads = (await commandsOf(rig, 'full')).filter((command) => command === MEMORY);
    const size = rig.computer.dives.reduce((sum, dive) => sum + dive.length, 0);
    expect(reads.length).toBeLessThanOrEqual(Math.ceil(size / 2048) + 3);
    await expectInList(rig);
  });
});

describe('seac: the ring', () => {
  it('reads the same dives wherever the seam and the padding fall', async () => {
    const layouts = fc.record({
      rowsBeforeSeam: fc.integer({ min: 1, max: 300 }),
      paddingRows: fc.constantFrom(0, 1, 7, 42),
      minutes: fc.array(fc.integer({ min: 1, max: 7 }), { minLength: 1, maxLength: 7 }),
    });
    const property = fc.asyncProperty(layouts, async ({ rowsBeforeSeam, paddingRows, minutes }) => {
      const firstAddress = RING_END - 64 * rowsBeforeSeam;
      const computer = new SimulatedSeac({ firstAddress, paddingSize: 64 * paddingRows });
      minutes.forEach((length) => computer.logDives(1, { durationSec: 60 * length }));
      const rig = await createRig(computer);
      await rig.download();
      await expectInList(rig);
      await rig.close();
    });
    const straddlingHeader = { rowsBeforeSeam: 1, paddingRows: 0, minutes: [2] };
    await fc.assert(property, { seed: 5, numRuns: 40, examples: [[straddlingHeader]] });
  });

  it('brings back what version 1.0.1 lost: delete the dive that breaks off, then Full', async () => {
    const rig = await createRig(tablet(4, { firstAddress: 0x200000 - 1728 - 640 }));
    const { computer } = rig;
    const whole = computer.dives;
    // That version ended the ring at 2 MiB, and read the rest of the second dive from its start.
    const broken = whole[1].slice().fill(0xff, 640);
    computer.dives = [whole[0], broken];
    await rig.download();
    rig.radio.dropLinks();
    computer.dives = whole;
    const [{ id }] = await rig.store.dives.list();
    expect(await rig.download('full')).toMatchObject({ newCount: 2, skippedCount: 2 });
    await expectInList(rig, whole.with(1, broken));
    await rig.store.dives.delete([id]);
    expect(await rig.download('full')).toMatchObject({ newCount: 1, skippedCount: 3 });
    await expectInList(rig, whole);
  });

  /** Four of these fill the ring exactly. */
  const quarters = (count) => tablet(count, { paddingSize: 0x360000 / 4 - 1728 });

  it('counts the dives that newer ones have overwritten', async () => {
    const rig = await createRig(quarters(7));
    expect(await rig.download()).toMatchObject({ newCount: 4, goneCount: 3, unreadableCount: 0 });
    await expectInList(rig, rig.computer.dives.slice(3));
  });

  it('knows an overwritten dive by its rows when the newest length is unknown', async () => {
    const rig = await createRig(quarters(6));
    rig.computer.dives[5][64 + 5] ^= 1;
    expect(await rig.download()).toMatchObject({ newCount: 3, goneCount: 2, unreadableCount: 1 });
  });

  it('counts a dive whose place has been erased as gone, not as damaged', async () => {
    const rig = await createRig(tablet(5, { paddingSize: 0xf0000 }));
    expect(await rig.download()).toMatchObject({ newCount: 3, goneCount: 2, unreadableCount: 0 });
  });

  it('goes on past a dive that was never written, behind one whose address is refused', async () => {
    const rig = await createRig(tablet(4));
    const { dives, unwritten } = rig.computer;
    dives.splice(2, 1);
    unwritten.add(dives[1]);
    expect(await rig.download()).toMatchObject({ newCount: 2, goneCount: 2 });
  });

  it('asks an empty computer for no dive', async () => {
    expect(await commandsOf(await createRig(tablet()), 'full')).toEqual([
      0x1833,
      SOFTWARE,
      NUMBERS,
    ]);
  });

  it('steps over a number whose address is refused', async () => {
    const rig = await createRig(tablet(3));
    rig.computer.dives.splice(1, 1);
    expect(await rig.download()).toMatchObject({ newCount: 2, goneCount: 1 });
    await expectInList(rig);
  });

  it('goes on past a number that has the address of the next dive', async () => {
    const rig = await createRig(tablet(4));
    rig.computer.unwritten.add(rig.computer.dives[2]);
    expect(await rig.download()).toMatchObject({ newCount: 3, goneCount: 1 });
    await expectInList(rig, rig.computer.dives.toSpliced(2, 1));
  });

  it.each([0, 1, 2])('goes on past the damaged header of dive %i', async (damaged) => {
    const rig = await createRig(tablet(3));
    const { dives } = rig.computer;
    dives[damaged][0x44] ^= 0x40;
    expect(await rig.download()).toMatchObject({ newCount: 2, unreadableCount: 1 });
    await expectInList(rig, dives.toSpliced(damaged, 1));
  });

  it('calls a dive damaged whose count runs into the next', async () => {
    const rig = await createRig(tablet(3));
    rig.computer.dives[1] = rig.computer.dives[1].slice(0, -64);
    expect(await rig.download()).toMatchObject({ newCount: 2, unreadableCount: 1 });
  });

  it.each([
    [9, 2],
    [1, 4_000_000_000],
  ])('refuses a list from %i to %i', async (...numbers) => {
    const computer = tablet();
    computer.dives = numbers.map((number) => computer.encode(scriptDive(1, { ...SHORT, number })));
    const rig = await createRig(computer);
    expect(await rig.download()).toMatchObject({ error: { kind: 'bad-reply' } });
  });

  it.each([2, 3, 5])('keeps all when the counter restarts and climbs to %i', async (count) => {
    const rig = await createRig(tablet(3));
    await rig.download();
    const earlier = rig.computer.dives;
    rig.computer.dives = [];
    for (let number = 1; number <= count; number++) rig.goDiving(1, { ...SHORT, number });
    expect(await rig.download('smart')).toMatchObject({ newCount: count });
    expect(await rig.download('full')).toMatchObject({ newCount: 0, skippedCount: count });
    await expectInList(rig, [...earlier, ...rig.computer.dives]);
  });
});

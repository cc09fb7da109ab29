import { describe, expect, it } from '@jest/globals';

import { recognise } from '@/computers/catalog';
import { SimulatedSuunto } from '@/standin/suunto/computer';
import { bytesToHex } from '@/wire/bytes';

import { createRig, expectInList, faultOf, NOW, toComputer, toPhone } from '../../support/rig';

const SHORT = { durationSec: 60 };
const CLEAN = { state: 'done', owedCount: 0, isUnfinished: false };

const rigWith = (count = 0, changes = {}, options = {}) =>
  createRig(Object.assign(new SimulatedSuunto(), changes).logDives(count, SHORT), options);

/** The first packet of a request or of its reply, by the command as it is on the air. */
const startOf = (command, direction) => (packet) =>
  direction(packet) && bytesToHex(packet.bytes).startsWith(`7e${command}`);
const [GREET, OPEN, READ, CLOSE, LIST, SET_DATE] = ['0000', '1000', '1001', '1005', '1009', '0302'];

/** Counts the requests of one command, under any interference already set. */
function countRequests(rig, command) {
  const requests = { count: 0 };
  const { interfere } = rig.radio;
  rig.radio.interfere = (packet) => {
    requests.count += Number(startOf(command, toComputer)(packet));
    return interfere?.(packet);
  };
  return requests;
}

async function expectAllDives(rig, mode = 'full') {
  expect(await rig.download(mode)).toMatchObject(CLEAN);
  await expectInList(rig);
}

describe('suunto: names', () => {
  it.each([
    ['EON Steel', 'Suunto EON Steel', true],
    ['EON Steel Black 2211100362', 'Suunto EON Steel Black', true],
    ['eon core 2147300518', 'Suunto EON Core', true],
    ['Suunto D5201310007745', 'Suunto D5', true],
    ['Suunto Ocean 2412C1002211', 'Suunto Ocean', false],
    ['Suunto Nautic 2604C3003306', 'Suunto Nautic', false],
    ['Suunto Nautic S 2604C', 'Suunto Nautic S', false],
  ])('takes %s for a %s', (name, label, isSupported) => {
    expect(recognise(name)).toMatchObject({ label, isSupported, family: { id: 'suunto' } });
  });

  it.each([
    'EON',
    'EON Steelworks',
    'EON ONE',
    'D5',
    'Suunto',
    'Suunto 9 Peak',
    'Suunto D5i',
    'S19 1DFC LE',
  ])('leaves %s alone', (name) => expect(recognise(name)).toBeNull());
});

describe('suunto: connecting', () => {
  it('greets as a real computer was greeted, and keeps all twelve digits of the serial', async () => {
    const rig = await rigWith();
    let sent = '';
    rig.radio.interfere = (packet) =>
      void (sent += toComputer(packet) ? bytesToHex(packet.bytes) : '');
    expect(await rig.pair()).toMatchObject({
      key: 'suunto:eon:241710004812',
      model: 'D5',
      modelNumber: 2,
      firmware: '3.0.2143',
    });
    expect(sent).toBe('7e00000100000000000400000002002a007aa09c307e');
  });

  it.each([
    ['EON Steel Black 2211100362', 'EON Steel'],
    ['EON Steel', 'EON Steel Black 2211100362'],
  ])('knows a Black that shows as "%s" and then as "%s"', async (advertisedName, later) => {
    const rig = await rigWith(1, { advertisedName });
    await rig.download();
    await rig.restart();
    rig.computer.advertisedName = later;
    expect(await rig.pair()).toMatchObject({ model: 'EON Steel Black', diveCount: 1 });
    expect(await rig.store.devices.list()).toHaveLength(1);
  });

  it.each([15_000, 45_000])(
    'waits %i ms for the passkey, and goes by the last greeting',
    async (delayMs) => {
      const rig = await rigWith(1);
      rig.atPacket(0, { delayMs });
      await rig.pair();
      const greetings = countRequests(rig, GREET);
      await expectAllDives(rig);
      expect(greetings.count).toBe(0);
    },
  );

  it('closes a file that an earlier connection left open', async () => {
    await expectAllDives(await rigWith(1, { holdsFile: true }));
  });
});

describe('suunto: the listing', () => {
  it.each([1, 3, 4])('is read to its end in pages of %i, and sorted', async (entriesAPage) => {
    const rig = await rigWith(5, { entriesAPage });
    await expectAllDives(rig);
    expect(rig.computer.sentDives).toEqual(rig.computer.dives.toReversed());
  });

  it('leaves out folders and other files', async () => {
    const otherEntries = [
      { name: '67D3F0A1.LOG', isFolder: true },
      { name: '67D3F0A1.TMP', isFolder: false },
      { name: 'SYSTEM.LOG', isFolder: false },
    ];
    const rig = await rigWith(1, { otherEntries });
    expect(await rig.download()).toMatchObject({ ...CLEAN, newCount: 1, goneCount: 0 });
  });

  it('brings the whole entries of a reply that is cut, and warns of the rest', async () => {
    const rig = await rigWith(3, { cutsListingBy: 3 });
    expect(await rig.download()).toMatchObject({ newCount: 2, isUnfinished: true });
  });

  it('starts again after a lost reply, and so misses no page', async () => {
    const rig = await rigWith(6, { entriesAPage: 2 });
    rig.atPacket(1, 'drop', startOf(LIST, toPhone));
    await expectAllDives(rig);
  });

  it('hides no new dive behind one dated in the future, or after the clock was set back', async () => {
    const rig = await rigWith(2);
    rig.goDiving(1, { ...SHORT, startSec: Date.UTC(2099, 0, 1) / 1000 });
    await rig.download();
    rig.goDiving(1, SHORT);
    rig.goDiving(1, { ...SHORT, startSec: Date.UTC(2014, 0, 1) / 1000 });
    expect(await rig.download('smart')).toMatchObject({ ...CLEAN, newCount: 2 });
    expect(rig.computer.sentDives).toHaveLength(5);
  });
});

describe('suunto: files', () => {
  it('starts a file again after a spoilt piece, and so leaves none out', async () => {
    const rig = await rigWith(1, { largestPiece: 300 });
    rig.atPacket(1, 'drop', startOf(READ, toPhone));
    const opens = countRequests(rig, OPEN);
    await expectAllDives(rig);
    expect(opens.count).toBe(2);
  });

  it('steps over a file that will not open', async () => {
    const rig = await rigWith(3);
    rig.computer.missing.add(rig.computer.dives[1]);
    expect(await rig.download()).toMatchObject({ ...CLEAN, newCount: 2, goneCount: 1 });
  });

  it('does not take one refusal for a dive that is gone', async () => {
    const rig = await rigWith(1);
    const { dives, missing } = rig.computer;
    missing.add(dives[0]);
    rig.atPacket(0, () => missing.clear(), startOf(OPEN, toPhone));
    await expectAllDives(rig);
  });

  it('keeps a file that is shorter than measured, once it has ended there twice', async () => {
    const rig = await rigWith(1, { overstatesSizeBy: 10 });
    await expectAllDives(rig);
    expect(rig.computer.sentDives).toHaveLength(2);
  });

  it('counts an empty file as unreadable, and does not ask for it for ever', async () => {
    const rig = await rigWith(2);
    rig.computer.dives[0] = rig.computer.dives[0].subarray(0, 4);
    expect(await rig.download()).toMatchObject({ ...CLEAN, newCount: 1, unreadableCount: 1 });
  });

  it('never starts a file of 1 GB, and names it by its start', async () => {
    const rig = await rigWith(1, { overstatesSizeBy: 2 ** 30 });
    const reads = countRequests(rig, READ);
    expect(await rig.download()).toMatchObject({ failedStartTimes: ['2025-03-14T09:30:00'] });
    expect(reads.count).toBe(0);
  });

  it.each(['drop', 'lose-link'])(
    'does not read a file again if its close meets a %s',
    async (mishap) => {
      const rig = await rigWith(2);
      rig.atPacket(0, mishap, startOf(CLOSE, toComputer));
      await rig.download();
      await expectAllDives(rig, 'smart');
      expect(rig.computer.sentDives).toHaveLength(2);
    },
  );
});

describe('suunto: clock', () => {
  it('sets the date as well as the time', async () => {
    const rig = await rigWith(0, { clockShiftMs: -400.3 * 86_400_000 }, { utcOffsetMin: 345 });
    await rig.link.writeClock(await rig.pair());
    expect(Math.abs(rig.computer.clockShiftMs - 345 * 60_000)).toBeLessThan(1000);
  });

  it('gets the date right when midnight passes on the way', async () => {
    const rig = await rigWith(0, {}, { utcOffsetMin: 0 });
    const device = await rig.pair();
    rig.timer.suspend(Date.UTC(2026, 11, 31, 23, 59, 59) - NOW - rig.timer.now());
    rig.atPacket(0, { delayMs: 1500 }, startOf(SET_DATE, toComputer));
    await rig.link.writeClock(device);
    expect(Math.abs(rig.computer.clockShiftMs)).toBeLessThan(1000);
  });

  it('calls the result unknown if the date goes unanswered', async () => {
    const rig = await rigWith();
    const device = await rig.pair();
    rig.radio.interfere = (packet) => (startOf(SET_DATE, toPhone)(packet) ? 'drop' : undefined);
    expect(await faultOf(rig.link.writeClock(device))).toMatchObject({ kind: 'clock-unknown' });
  });
});

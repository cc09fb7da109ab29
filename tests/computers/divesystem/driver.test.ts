import { describe, expect, it } from '@jest/globals';

import { recognise } from '@/computers/catalog';
import { divesystem } from '@/computers/divesystem';
import { readDeviceStatus } from '@/services/deviceStatus';
import { SimulatedDiveSystem } from '@/standin/divesystem/computer';
import { bytesToHex } from '@/wire/bytes';

import { asSortedHex, createRig, faultOf, NOW, toComputer, toPhone } from '../../support/rig';

const SET_CLOCK = 0x13;
const RECORDS = 0x7a;
const BUSY = 0x60;
const SHORT = { durationSec: 70 };
const ratio = (count = 0, options = {}) => new SimulatedDiveSystem(options).logDives(count, SHORT);

/** Fills with each frame that the phone sends from now on, in hex. */
function tapWrites(rig) {
  const writes = [];
  rig.radio.interfere = (packet) =>
    void (toComputer(packet) && writes.push(bytesToHex(packet.bytes)));
  return writes;
}

describe('divesystem: names and models', () => {
  it.each(['RATIO-055577', 'ratio-055577', 'IX5M070012', 'DS107344', 'DS1234', 'IX5M070012 LE'])(
    'takes %s',
    (name) => expect(recognise(name)).toMatchObject({ label: 'Ratio', isSupported: true }),
  );

  it.each(['DS1', 'DS920+', 'DS-107344', 'RATIO-', 'Ratio Eight', 'IX5M0700A1', 'FH025918'])(
    'leaves %s',
    (name) => expect(divesystem.recognise(name)).toBeNull(),
  );

  it('lists only the models with Bluetooth LE, under both brand names', () => {
    const { products } = divesystem;
    expect(products).toHaveLength(25);
    expect(new Set(products.map(({ brand }) => brand))).toEqual(new Set(['Ratio (DiveSystem)']));
  });

  it.each([
    [0x64, 'iX3M 2021 GPS Tech+'],
    [0x86, 'iDive 2 Reb'],
    [0x96, 'ATOM'],
    [0x102, 'iX3M 2 Pro'],
    [0x26, 'iX3M GPS Fancy'],
    [0x54, 'iDive Color Deep'],
    [0x1002, 'Guru'],
    [0x200, 'Model 512'],
  ])('names model %i "%s"', async (modelNumber, model) => {
    const rig = await createRig(ratio(0, { modelNumber, serial: 12_345, firmware: 40_126_016 }));
    expect(await rig.pair()).toMatchObject({ model, serial: '012345', firmware: '4.1.26/016' });
  });

  it('downloads whichever model answers its commands', async () => {
    const rig = await createRig(ratio(1, { modelNumber: 0 }));
    expect(await rig.download()).toMatchObject({ newCount: 1 });
  });
});

describe('divesystem: protocol', () => {
  it('frames its commands as a real iX3M was sent them, and steps by three', async () => {
    const rig = await createRig(ratio(1));
    const writes = tapWrites(rig);
    await rig.download();
    expect(writes.slice(0, 4)).toEqual([
      '550211ed3f1f',
      '5502788de20b',
      '5503790100c91d',
      '55037a0100904d',
    ]);
    expect(writes.slice(4).map((frame) => frame.slice(4, 10))).toEqual(['7a0400', '7a0700']);
  });

  it('outlasts a pairing dialog of 50 s', async () => {
    const rig = await createRig(ratio(1));
    rig.radio.interfere = () => (rig.timer.now() < 50_000 ? 'drop' : undefined);
    expect(await rig.download()).toMatchObject({ state: 'done', newCount: 1 });
  });

  it('copes with the commands that were held back during pairing', async () => {
    const rig = await createRig(ratio(1));
    rig.atPacket(0, { delayMs: 40_000 });
    expect(await rig.download()).toMatchObject({ state: 'done', newCount: 1 });
  });

  it('finds the computer again under a new Bluetooth id', async () => {
    const rig = await createRig(ratio(1));
    await rig.download();
    rig.goDiving(1, SHORT);
    rig.presence.bleId = 'rotated';
    expect(await rig.download('smart')).toMatchObject({ newCount: 1 });
    expect(await rig.store.devices.get(rig.device.id)).toMatchObject({ bleId: 'rotated' });
  });

  it('repeats a command while the computer is busy', async () => {
    const rig = await createRig(ratio(3));
    let count = 0;
    rig.computer.refuse = () => (++count % 4 ? BUSY : undefined);
    await rig.download();
    expect(await rig.storedRecords()).toEqual(asSortedHex(rig.computer.dives));
  });

  it.each([BUSY, 0])('sends nothing but the same command again after reason %i', async (reason) => {
    const rig = await createRig(ratio(2));
    await rig.pair();
    let count = 0;
    rig.computer.refuse = () => (++count % 2 ? reason : undefined);
    const writes = tapWrites(rig);
    expect(await rig.download()).toMatchObject({ newCount: 2 });
    const codes = writes.map((frame) => frame.slice(4, 6));
    expect(codes.join(' ')).toBe('78 78' + ' 79 79 7a 7a 7a 7a 7a 7a'.repeat(2));
  });

  it('pauses before its first command', async () => {
    const rig = await createRig(ratio());
    rig.radio.interfere = () => (rig.timer.pausedMs < 300 ? 'lose-link' : undefined);
    expect(await rig.pair()).toMatchObject({ serial: '061208' });
    expect(rig.timer.pausedMs).toBe(300);
  });

  it('names a dive whose records are refused, and reads the others', async () => {
    const rig = await createRig(ratio(3));
    let number = 0;
    rig.radio.interfere = (packet) =>
      void (toComputer(packet) && packet.bytes[2] === 0x79 && (number = packet.bytes[3]));
    rig.computer.refuse = (code) => (code === RECORDS && number === 2 ? 0x5f : undefined);
    expect(await rig.download()).toMatchObject({
      newCount: 2,
      owedCount: 1,
      failedStartTimes: ['2025-03-14T13:37:00+02:00'],
    });
  });

  it('asks again for records whose frame fails its checksum', async () => {
    const rig = await createRig(ratio(1));
    const flip = ({ bytes }) => ({ bytes: bytes.map((byte, at) => (at === 9 ? byte ^ 1 : byte)) });
    rig.atPacket(0, flip, (packet) => toPhone(packet) && packet.bytes[2] === RECORDS);
    await rig.download();
    expect(await rig.storedRecords()).toEqual(asSortedHex(rig.computer.dives));
  });

  it('reads on after a retry through memory whose replies are all alike', async () => {
    const rig = await createRig(ratio().logDives(1, { durationSec: 120 }));
    rig.computer.dives[0].fill(0xff, 54 + 3 * 64);
    rig.atPacket(1, 'drop', (packet) => toPhone(packet) && packet.bytes[2] === RECORDS);
    expect(await rig.download()).toMatchObject({ newCount: 1, owedCount: 0 });
    expect(rig.timer.now()).toBeLessThan(10_000);
    expect(await rig.storedRecords()).toEqual(asSortedHex(rig.computer.dives));
  });

  it('finds its place again with one more summary, however many dives have come', async () => {
    const rig = await createRig(ratio(40));
    await rig.pair();
    rig.loseLinkAfterDives(30);
    await rig.download();
    const writes = tapWrites(rig);
    expect(await rig.download('smart')).toMatchObject({ newCount: 40 });
    expect(writes.filter((frame) => frame.slice(4, 6) === '79')).toHaveLength(1 + 10);
  });

  it('steps over damaged dives, with numbers that pass 255', async () => {
    const rig = await createRig(ratio(5));
    rig.computer.firstNumber = 254;
    [1, 4].forEach((at) => rig.computer.damaged.add(rig.computer.dives[at]));
    expect(await rig.download()).toMatchObject({ newCount: 3, unreadableCount: 2 });
  });

  it('takes no reply to a repeated command for the next one, refusals included', async () => {
    for (let late = 0; late < 12; late++) {
      const computer = ratio().logDives(2, SHORT).logDives(2, { durationSec: 40 });
      computer.damaged.add(computer.dives[2]);
      const rig = await createRig(computer);
      let seen = 0;
      // With every reply on its way for a while, the second of two is not there to be discarded.
      rig.radio.interfere = (packet) =>
        toPhone(packet) ? { delayMs: seen++ === late ? 4000 : 50 } : undefined;
      expect(await rig.download()).toMatchObject({ state: 'done', unreadableCount: 1 });
      expect(await rig.storedRecords()).toEqual(asSortedHex(computer.dives.toSpliced(2, 1)));
      expect(rig.radio.violations).toEqual([]);
    }
  });

  it('downloads a dive without records', async () => {
    const rig = await createRig(ratio().logDives(1, { durationSec: 0 }));
    expect(await rig.download()).toMatchObject({ newCount: 1 });
    expect(rig.computer.dives[0]).toHaveLength(54);
  });

  it('keeps two dives that start in the same second', async () => {
    const startSec = Date.UTC(2008, 0, 2) / 1000;
    const rig = await createRig(ratio().logDives(1, { ...SHORT, startSec }));
    await rig.download();
    rig.goDiving(1, { ...SHORT, startSec });
    expect(await rig.download('smart')).toMatchObject({ newCount: 1 });
    expect(await rig.download('full')).toMatchObject({ newCount: 0, skippedCount: 2 });
  });
});

describe('divesystem: clock', () => {
  const expectShown = ({ computer }, utcOffsetMin) =>
    expect(Math.abs(computer.clockShiftMs - utcOffsetMin * 60_000)).toBeLessThan(2000);

  it('sends UTC and the home zone, and leaves the away zone alone', async () => {
    const rig = await createRig(ratio(), { utcOffsetMin: 120 });
    await rig.timer.advance(Date.UTC(2026, 6, 31, 17, 1, 54) - NOW);
    const device = await rig.pair();
    const writes = tapWrites(rig);
    expect(await rig.link.writeClock(device)).toBe('set');
    expect(writes).toEqual(['5507138252f32211ff872c']);
  });

  it.each([
    [30_304_013, 2],
    [40_040_013, 2],
    [40_058_013, 1],
    [40_110_016, 2],
    [40_112_016, 1],
  ])('sets firmware %i with %i commands', async (firmware, count) => {
    const rig = await createRig(ratio(0, { firmware }), { utcOffsetMin: 345 });
    const device = await rig.pair();
    const writes = tapWrites(rig);
    expect(await rig.link.writeClock(device)).toBe('set');
    expect(writes).toHaveLength(count);
    expectShown(rig, 345);
  });

  it('shows the right time in a zone that the computer lacks, and says so', async () => {
    const rig = await createRig(ratio(), { utcOffsetMin: -150 });
    expect(await rig.link.writeClock(await rig.pair())).toBe('set-in-nearest-zone');
    expectShown(rig, -150);
  });

  it('reads the phone afresh for a second try', async () => {
    const rig = await createRig(ratio());
    const device = await rig.pair();
    rig.atPacket(0, 'drop');
    await rig.link.writeClock(device);
    expectShown(rig, 330);
  });

  it("does not take the long form's late refusal for the short form's", async () => {
    const rig = await createRig(ratio(0, { firmware: 40_040_013 }));
    const device = await rig.pair();
    let seen = 0;
    rig.radio.interfere = (packet) =>
      toPhone(packet) ? { delayMs: seen++ === 0 ? 4000 : 50 } : undefined;
    expect(await rig.link.writeClock(device)).toBe('set');
  });

  it.each([
    [0x40, 'clock-refused'],
    [BUSY, 'clock-unknown'],
  ])('reports reason %i as %s', async (reason, kind) => {
    const rig = await createRig(ratio());
    rig.computer.refuse = (code) => (code === SET_CLOCK ? reason : undefined);
    expect(await faultOf(rig.link.writeClock(await rig.pair()))).toMatchObject({ kind });
  });

  it('can be set, but reports no drift and no battery', async () => {
    const rig = await createRig(ratio());
    const device = await rig.pair();
    expect(device.supportsClockSet).toBe(true);
    const status = await readDeviceStatus(rig.context, device);
    expect(status).toEqual({ batteryVolts: null, clockDriftSec: null });
  });
});

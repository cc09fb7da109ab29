import { describe, expect, it } from '@jest/globals';

import { recognise } from '@/computers/catalog';
import { SimulatedMcLean } from '@/standin/mclean/computer';
import { bytesToHex, joinBytes } from '@/wire/bytes';

import { createRig, expectInList, faultOf, toComputer, toPhone } from '../../support/rig';

const SHORT = { durationSec: 100 };
const DIVE = 0xa3;
const extreme = (count = 0) => new SimulatedMcLean().logDives(count, SHORT);

const isSamples = (packet) => toPhone(packet) && packet.bytes[6] === DIVE && packet.bytes[2] !== 94;
const isCommand = (code) => (packet) => toComputer(packet) && packet.bytes[6] === code;

function tapFrames(rig) {
  const frames = [];
  rig.radio.interfere = (packet) =>
    void (toComputer(packet) && frames.push(bytesToHex(packet.bytes)));
  return frames;
}

const codesOf = (frames) => frames.map((frame) => frame.slice(12, 14)).join(' ');

describe('mclean: names and identity', () => {
  it.each(['McLean Extreme', 'MCLEAN EXTREME', 'McLean Extreme LE'])('takes %s', (name) =>
    expect(recognise(name)).toMatchObject({ label: 'McLean Extreme', isSupported: true }),
  );

  it.each(['Extreme', 'McLean', "McLean's iPhone", 'JBL Xtreme'])('leaves %s', (name) =>
    expect(recognise(name)).toBeNull(),
  );

  it.each([
    ['77', '1760'],
    ['3F0027000B51383032373135', '1322274475'],
  ])('reduces the serial %s to %s', async (text, serial) => {
    const rig = await createRig(Object.assign(extreme(), { serial: text }));
    expect(await rig.pair()).toMatchObject({ key: `mclean:0:${serial}`, firmware: '214' });
  });

  it('tells two apart by serial', async () => {
    const rig = await createRig(extreme(1));
    await rig.pair();
    rig.computer.serial = 'EX-000413';
    await rig.timer.advance(5000);
    expect(await rig.download()).toMatchObject({ error: { kind: 'wrong-computer' } });
    expect(rig.computer.sentDives).toEqual([]);
  });

  it('reads no dive from firmware with settings of another format', async () => {
    const rig = await createRig(Object.assign(extreme(1), { settingsFormat: 1 }));
    expect(await rig.download()).toMatchObject({ error: { kind: 'unsupported-model' } });
  });
});

describe('mclean: protocol', () => {
  it('frames its commands, and asks for the newest dive first', async () => {
    const rig = await createRig(extreme(8));
    const frames = tapFrames(rig);
    await rig.download();
    expect(codesOf(frames)).toBe('ad 91 a0' + ' a3'.repeat(8));
    expect([frames[0], frames[3]]).toEqual([
      '7e0000000000ad4a210000',
      '7e0002000000a3070044840000',
    ]);
  });

  it('leaves 300 ms after the last packet before every command', async () => {
    const rig = await createRig(extreme(3));
    const gaps = [];
    let lastAt = 0;
    rig.radio.interfere = (packet) => {
      if (toComputer(packet)) gaps.push(rig.timer.now() - lastAt);
      lastAt = rig.timer.now() + (toPhone(packet) ? 40 : 0);
      return toPhone(packet) ? { delayMs: 40 } : undefined;
    };
    await rig.download();
    await rig.download('smart');
    await rig.link.writeClock(rig.device);
    await rig.link.disconnect();
    expect(gaps).toHaveLength(11);
    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(300);
  });

  it('waits for a computer that takes 14 s to begin each frame', async () => {
    const rig = await createRig(extreme(2));
    rig.radio.interfere = (packet) => (toPhone(packet) ? { delayMs: 14_000 } : undefined);
    await rig.download();
    expect(rig.computer.sentDives).toHaveLength(2);
    await expectInList(rig);
  });

  it('skips stray bytes around each frame', async () => {
    const rig = await createRig(extreme(2));
    rig.radio.interfere = (packet) =>
      toPhone(packet) ? { bytes: joinBytes([[0], packet.bytes, [0xff]]) } : undefined;
    await rig.download();
    expect(rig.computer.sentDives).toHaveLength(2);
    await expectInList(rig);
  });

  it('downloads a dive without samples', async () => {
    const rig = await createRig(extreme(2));
    rig.computer.dives[1] = rig.computer.dives[1].slice(0, 94).fill(0, 0x5c);
    await rig.download();
    await expectInList(rig);
  });

  it('reads a dive again when a frame of its samples comes twice', async () => {
    const rig = await createRig(Object.assign(extreme(1), { samplesAFrame: 4 }));
    rig.atPacket(1, 'repeat', isSamples);
    await rig.download();
    await expectInList(rig);
  });

  it("never takes a late reply for the next dive's", async () => {
    for (let late = 0; late < 6; late++) {
      const rig = await createRig(extreme(3));
      await rig.download();
      await rig.store.dives.delete((await rig.store.dives.list()).slice(1).map(({ id }) => id));
      let seen = 0;
      rig.radio.interfere = (packet) =>
        toPhone(packet) ? { delayMs: seen++ === late + 1 ? 18_000 : 2000 } : undefined;
      expect(await rig.download()).toMatchObject({ newCount: 2, owedCount: 0 });
      await expectInList(rig);
    }
  });

  it('names a dive whose samples never come whole, and reads the older ones', async () => {
    const rig = await createRig(extreme(3));
    const [, second] = rig.computer.dives;
    rig.radio.interfere = (packet) =>
      isSamples(packet) && rig.computer.sentDives.at(-1) === second ? 'drop' : undefined;
    expect(await rig.download()).toMatchObject({
      newCount: 2,
      failedStartTimes: ['2025-03-14T13:37:00'],
    });
  });

  it("never stores one dive's samples under another's header", async () => {
    const rig = await createRig(extreme(2));
    const shuffle = () => (rig.computer.dives.reverse(), 'drop');
    rig.atPacket(0, shuffle, isSamples);
    await rig.download();
    await rig.download();
    await expectInList(rig);
  });

  it('keeps two dives that start in the same second', async () => {
    const startSec = Date.UTC(2000, 0, 1, 0, 5) / 1000;
    const rig = await createRig(extreme().logDives(1, { ...SHORT, startSec }));
    await rig.download();
    rig.goDiving(1, { ...SHORT, startSec });
    expect(await rig.download('smart')).toMatchObject({ newCount: 1 });
    expect(await rig.download('full')).toMatchObject({ newCount: 0, skippedCount: 2 });
  });

  it('finds its place again with two dives, however many have come', async () => {
    const rig = await createRig(extreme(40));
    rig.atPacket(30, 'lose-link', isCommand(DIVE));
    await rig.download();
    const frames = tapFrames(rig);
    expect(await rig.download('smart')).toMatchObject({ newCount: 40 });
    expect(codesOf(frames)).toBe('ad 91 a0' + ' a3'.repeat(2 + 10));
  });

  it('misses nothing when a full memory has moved every dive', async () => {
    const rig = await createRig(extreme(10));
    rig.atPacket(6, 'lose-link', isCommand(DIVE));
    await rig.download();
    rig.goDiving(2, SHORT);
    rig.computer.dives.splice(0, 2);
    await rig.download('smart');
    await expectInList(rig);
  });
});

describe('mclean: the clock and Bluetooth mode', () => {
  it('sends the local time once, and says that it is unconfirmed', async () => {
    const rig = await createRig(extreme(), { utcOffsetMin: 345 });
    const device = await rig.pair();
    const frames = tapFrames(rig);
    expect(await rig.link.writeClock(device)).toBe('unconfirmed');
    expect(codesOf(frames)).toBe('ac ad');
    expect(Math.abs(rig.computer.clockShiftMs - 345 * 60_000)).toBeLessThanOrEqual(500);
  });

  it('does not say even that of a computer that has stopped listening', async () => {
    const rig = await createRig(extreme());
    const device = await rig.pair();
    rig.radio.interfere = () => 'drop';
    expect(await faultOf(rig.link.writeClock(device))).toMatchObject({ kind: 'clock-unknown' });
  });

  it('switches Bluetooth off when the diver is done', async () => {
    const rig = await createRig(extreme(2));
    await rig.download();
    await rig.download('smart');
    expect(rig.computer.isAwake).toBe(true);
    await rig.link.disconnect();
    expect(rig.computer.isAwake).toBe(false);
  });

  it('leaves it on for a Retry after a fault, and after a Cancel at any packet', async () => {
    for (let place = -1; place < 8; place++) {
      const rig = await createRig(extreme(3));
      const cancel = new AbortController();
      await rig.pair();
      rig.radio.wakesComputers = false;
      if (place < 0) rig.radio.interfere = (packet) => (toPhone(packet) ? 'drop' : undefined);
      else rig.atPacket(place, () => cancel.abort());
      expect((await rig.download('full', { signal: cancel.signal })).state).not.toBe('done');
      rig.radio.interfere = null;
      expect(await rig.download('smart')).toMatchObject({ newCount: 3 });
    }
  });
});

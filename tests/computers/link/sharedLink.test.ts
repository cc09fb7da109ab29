import { afterEach, describe, expect, it, jest } from '@jest/globals';

import { Fault } from '@/models/fault';
import { readDeviceStatus } from '@/services/deviceStatus';
import { bytesToHex } from '@/wire/bytes';

import { changeDriver, pairedRig, perdix, rigWith, SHORT } from '../../support/perdix';
import { expectInList, faultOf } from '../../support/rig';

afterEach(() => void jest.restoreAllMocks());

describe('link: one connection for every job', () => {
  it('pairs, downloads and sets the time on one wake-up', async () => {
    const rig = await rigWith(2);
    rig.radio.wakesComputers = false;
    const connect = jest.spyOn(rig.radio, 'connect');
    await rig.pair();
    await rig.timer.advance(20_000);
    expect(await rig.download()).toMatchObject({ newCount: 2 });
    expect(await rig.link.writeClock(rig.device)).toBe('set');
    expect(connect).toHaveBeenCalledTimes(1);
  });

  it.each([true, false])('finds a computer again that slept (link up: %s)', async (isUp) => {
    const rig = await rigWith(2);
    rig.radio.wakesComputers = false;
    await rig.pair();
    rig.computer.isAwake = false;
    if (!isUp) rig.radio.dropLinks();
    await rig.timer.advance(20_000);
    expect((await rig.download()).error.kind).toBe('connect-failed');
    expect(rig.radio.openLinks).toEqual([]);
    rig.computer.isAwake = true;
    expect(await rig.download()).toMatchObject({ newCount: 2 });
  });

  it('runs Smart and then Full over three index pages on one wake-up', async () => {
    const rig = await rigWith(100);
    await rig.download();
    rig.goDiving(2, SHORT);
    rig.radio.wakesComputers = false;
    expect(await rig.download('smart')).toMatchObject({ newCount: 2 });
    expect(rig.computer.nextSlot).toBe(48);
    expect(await rig.download('full')).toMatchObject({ newCount: 0, skippedCount: 102 });
    expect(rig.computer).toMatchObject({ nextSlot: 144, isAwake: true });
    await expectInList(rig);
  });

  it('says goodbye two idle minutes after the last job', async () => {
    const rig = await rigWith(1);
    await rig.pair();
    await rig.timer.advance(100_000);
    await rig.download();
    await rig.timer.advance(119_000);
    expect([rig.radio.openLinks.length, rig.computer.isAwake]).toEqual([1, true]);
    await rig.timer.advance(2000);
    expect([rig.radio.openLinks.length, rig.computer.isAwake]).toEqual([0, false]);
  });

  it('says goodbye when another computer is chosen', async () => {
    const rig = await rigWith();
    rig.radio.wakesComputers = false;
    const other = rig.radio.place(perdix(0, { serial: 'B0000002' }));
    await rig.pair();
    await rig.pair(other);
    expect(rig.computer.isAwake).toBe(false);
    expect(rig.radio.openLinks.map((link) => link.computer)).toEqual([other.computer]);
  });

  it('does not let the background or the idle time close a link in use', async () => {
    const rig = await pairedRig(3);
    rig.radio.latencyMs = 4500;
    rig.atPacket(20, () => void rig.link.disconnect());
    expect(await rig.download()).toMatchObject({ state: 'done', newCount: 3 });
    expect(rig.timer.now()).toBeGreaterThan(120_000);
  });

  it('sends the keep-alive only while idle, and gives up only that when it goes unanswered', async () => {
    const send = jest.fn(async () => {});
    changeDriver(() => ({ keepAlive: { everyMs: 1000, send } }));
    const rig = await rigWith(2);
    rig.radio.latencyMs = 300;
    await rig.download();
    expect(send).not.toHaveBeenCalled();
    await rig.timer.advance(5500);
    expect(send).toHaveBeenCalledTimes(5);
    send.mockImplementation(() => {
      throw new Fault('no-answer', 'Silence');
    });
    await rig.timer.advance(5000);
    expect([send.mock.calls.length, rig.radio.openLinks.length]).toEqual([6, 1]);
  });

  it('closes the link when nothing else is answered after a keep-alive either', async () => {
    const send = () => Promise.reject(new Fault('no-answer', 'Silence'));
    changeDriver(() => ({ keepAlive: { everyMs: 1000, send } }));
    const rig = await rigWith();
    await rig.pair();
    rig.computer.isAwake = false;
    await rig.timer.advance(60_000);
    expect(rig.radio.openLinks).toEqual([]);
  });

  it.each(['no-answer', 'bad-reply', 'refused'])('outlives a status read with %s', async (kind) => {
    changeDriver(() => ({ readStatus: () => Promise.reject(new Fault(kind, 'No status')) }));
    const rig = await rigWith(1);
    rig.radio.wakesComputers = false;
    const status = await readDeviceStatus(rig.context, await rig.pair());
    expect(status).toEqual({ batteryVolts: null, clockDriftSec: null });
    expect(await rig.download()).toMatchObject({ newCount: 1 });
  });
});

describe('link: the clock', () => {
  it.each([-300, 330])('lands within 2 s after a slow connect and a retry, at %i', async (zone) => {
    const rig = await pairedRig(0, { utcOffsetMin: zone });
    const connect = rig.radio.connect.bind(rig.radio);
    rig.radio.connect = (...args) => rig.timer.advance(10_000).then(() => connect(...args));
    rig.atPacket(0, 'drop', ({ bytes }) => bytes[6] === 0x2e);
    await rig.link.writeClock(rig.device);
    expect(rig.timer.now()).toBeGreaterThan(15_000);
    expect(Math.abs(rig.computer.clockShiftMs - zone * 60_000)).toBeLessThan(2000);
  });

  it('tells a refusal from silence, and never sets the clock on the side', async () => {
    const rig = await rigWith(1);
    await rig.download();
    await readDeviceStatus(rig.context, rig.device);
    expect(rig.computer.clockShiftMs).toBeNull();
    rig.computer.refusesClock = true;
    expect((await faultOf(rig.link.writeClock(rig.device))).kind).toBe('clock-refused');
    expect(rig.radio.openLinks).toHaveLength(1);
    rig.radio.interfere = () => 'drop';
    expect((await faultOf(rig.link.writeClock(rig.device))).kind).toBe('clock-unknown');
  });

  it('invents no drift for a clock that can be set but not read', async () => {
    changeDriver(() => ({ readStatus: undefined }));
    const rig = await rigWith();
    const device = await rig.pair();
    expect(await rig.link.writeClock(device)).toBe('set');
    const status = await readDeviceStatus(rig.context, device);
    expect(status).toEqual({ batteryVolts: null, clockDriftSec: null });
  });
});

describe('link: the connection log', () => {
  it('is bounded, keeps both ends, and holds only labels and sizes', async () => {
    const rig = await rigWith(160);
    rig.loseLinkAfterDives(159);
    await rig.download();
    const log = rig.link.connectionLog();
    const lines = log.split('\n').map((line) => line.replace(/^\d+ ms {2}/, ''));
    expect(lines).toHaveLength(2001);
    const traffic = /^(< \d+ bytes|> (read \w{4}|open \w{8}|block \d+|close) \([\d +]+ bytes\))$/;
    expect(lines.filter((line) => !traffic.test(line))).toEqual([
      'connect to "Perdix 2"',
      'connected, MTU 247',
      expect.stringMatching(/^subscribe [\w-]{36}$/),
      'Shearwater Perdix 2, firmware v102',
      expect.stringMatching(/^\(\d+ lines left out\)$/),
      'lost: The link fell',
      'failed (link-lost): The link fell',
      'the goodbye did not get through',
      'disconnected',
    ]);
    expect(log.toLowerCase()).not.toContain(bytesToHex(rig.computer.dives[159].slice(12, 16)));
  });
});

import { describe, expect, it } from '@jest/globals';

import { recognise } from '@/computers/catalog';
import { readDeviceStatus } from '@/services/deviceStatus';
import { SimulatedOceans } from '@/standin/oceans/computer';
import { asciiBytes, textOf } from '@/wire/bytes';

import { createRig, expectInList, faultOf, toComputer, toPhone } from '../../support/rig';

const SHORT = { durationSec: 60 };
const s1 = (count = 0) => new SimulatedOceans().logDives(count, SHORT);
const says = (start) => (packet) => textOf(packet.bytes).startsWith(start);
const rewrite = (computer, at, from, to) =>
  (computer.dives[at] = asciiBytes(textOf(computer.dives[at]).replace(from, to)));

describe('oceans: names', () => {
  it.each(['S1', 'S1 Anna', 'S1-0042', 'S1_7f'])('takes %s for an S1', (name) => {
    expect(recognise(name)).toMatchObject({ label: 'Oceans S1', family: { id: 'oceans' } });
  });

  it.each(['s1', 'S10', 'S19 1DFC LE', 'S1Pro', 'Bose S1'])('leaves %s alone', (name) => {
    expect(recognise(name)).toBeNull();
  });
});

describe('oceans: identity and status', () => {
  it('stays the same device after an update, as it has no serial', async () => {
    const rig = await createRig(s1());
    const first = await rig.pair();
    expect(first).toMatchObject({ key: 'oceans:0:0', firmware: '1.1' });
    rig.radio.dropLinks();
    rig.computer.version = '1.2 0c91d7ab';
    expect(await rig.pair()).toMatchObject({ id: first.id, firmware: '1.2' });
  });

  it('adds no stranger that has the name and the service', async () => {
    const rig = await createRig(Object.assign(s1(), { version: 'speaker' }));
    expect(await faultOf(rig.pair())).toMatchObject({ kind: 'bad-reply' });
  });

  it('gives the battery in percent, and the drift from local time', async () => {
    const rig = await createRig(s1(), { utcOffsetMin: 120 });
    rig.computer.clockShiftMs = 120 * 60_000 + 75_000;
    const status = await readDeviceStatus(rig.context, await rig.pair());
    expect(status).toEqual({ batteryVolts: null, batteryPct: 59, clockDriftSec: 75 });
  });

  it.each(['low', '255%'])('reports no battery of "%s", but still the clock', async (battery) => {
    const rig = await createRig(Object.assign(s1(), { battery }), { utcOffsetMin: 0 });
    const status = await readDeviceStatus(rig.context, await rig.pair());
    expect(status).toMatchObject({ batteryPct: null, clockDriftSec: 0 });
  });

  it('does not take a late reading of the clock for the answer to setting it', async () => {
    const rig = await createRig(s1());
    const device = await rig.pair();
    // The first try's reply serves the second, whose own comes only after the next command.
    const delays = [7000, 1000];
    rig.radio.interfere = (packet) =>
      says('utc>')(packet) ? { delayMs: delays.shift() ?? 100 } : undefined;
    await readDeviceStatus(rig.context, device);
    rig.computer.refusesClock = true;
    expect(await faultOf(rig.link.writeClock(device))).toMatchObject({ kind: 'clock-refused' });
  });

  it('takes a fresh time for the second try', async () => {
    const rig = await createRig(s1(), { utcOffsetMin: 345 });
    const device = await rig.pair();
    rig.atPacket(0, 'drop', toPhone);
    expect(await rig.link.writeClock(device)).toBe('set');
    expect(Math.abs(rig.computer.clockShiftMs - 345 * 60_000)).toBeLessThan(1000);
  });
});

describe('oceans: the list', () => {
  it('sends what the reference client sends, newest dive first', async () => {
    const rig = await createRig(s1(2));
    let sent = '';
    rig.radio.interfere = (packet) => void (toComputer(packet) && (sent += textOf(packet.bytes)));
    await rig.download();
    expect(sent.replaceAll('\x06', '+')).toBe('version\ndllist\nC++dlget 2 3\nC++dlget 1 2\nC++');
  });

  it('goes by the numbers, whatever the dates and the order of the lines', async () => {
    const rig = await createRig(s1(2));
    await rig.download();
    rig.goDiving(1, { ...SHORT, startSec: 1e9 });
    rig.computer.dives.reverse();
    expect(await rig.download('smart')).toMatchObject({ newCount: 1 });
    expect((await rig.store.devices.list())[0].lastFingerprint).toBe('000000003b9aca00');
  });

  it('keeps two dives that start in the same second', async () => {
    const rig = await createRig(s1().logDives(2, { ...SHORT, startSec: 1e9 }));
    expect(await rig.download()).toMatchObject({ newCount: 2 });
  });

  it('leaves out an unfinished dive, and counts a garbled one', async () => {
    const computer = s1(4);
    rewrite(computer, 1, / enddive.*\n/, '');
    rewrite(computer, 2, ' dive 3,0', ' dive 3,?');
    const rig = await createRig(computer);
    expect(await rig.download()).toMatchObject({ unreadableCount: 1, owedCount: 0 });
    await expectInList(rig, [computer.dives[0], computer.dives[3]]);
    expect(await rig.download('smart')).toMatchObject({ unreadableCount: 0 });
  });

  it('names a dive that is refused, and asks for it again', async () => {
    const rig = await createRig(s1(3));
    rig.computer.refused.add(rig.computer.dives[1]);
    expect(await rig.download()).toMatchObject({
      newCount: 2,
      failedStartTimes: ['2025-03-14T13:37:00'],
    });
    rig.computer.refused.clear();
    expect(await rig.download('smart')).toMatchObject({ newCount: 1, owedCount: 0 });
  });

  it("does not keep another dive in a listed one's place", async () => {
    const rig = await createRig(s1(1));
    rig.atPacket(0, () => void rewrite(rig.computer, 0, /,\d{10}/, ',1000000000'), says('dlget '));
    expect(await rig.download()).toMatchObject({ newCount: 0, owedCount: 1 });
  });
});

describe('oceans: transfers', () => {
  it.each([511, 512, 513])('takes a record of %i bytes with one line end', async (size) => {
    const computer = s1(1);
    rewrite(computer, 0, 'endlog', 'endlog'.padStart(6 + size - computer.dives[0].length));
    const rig = await createRig(computer);
    await rig.download();
    await expectInList(rig);
  });

  it('counts on past block 255', async () => {
    const rig = await createRig(s1().logDives(1, { durationSec: 100_000 }), { mtu: 517 });
    expect(rig.computer.dives[0].length).toBeGreaterThan(258 * 512);
    await rig.download();
    await expectInList(rig);
  });

  it.each([
    ['a lost packet', 'drop', toPhone],
    ['a late block', { delayMs: 7000 }, says('\x01')],
    ['a lost "good"', 'drop', says('\x06')],
    ['a late "good"', { delayMs: 7000 }, says('\x06')],
  ])('gets over %s on the same link', async (_what, mishap, matches) => {
    const rig = await createRig(s1().logDives(1));
    await rig.pair();
    rig.atPacket(10 - 6 * Number(matches !== toPhone), mishap, matches);
    expect(await rig.download()).toMatchObject({ state: 'done', newCount: 1 });
    expect(rig.link.connectionLog()).toContain('> again');
    await expectInList(rig);
  });

  it.each([
    ['text', (block) => block.map((byte, at) => (at === 100 ? byte ^ 1 : byte))],
    ['number', (block) => Uint8Array.of(1, 9, 0xf6, ...block.subarray(3))],
  ])('asks again for a block with the wrong %s', async (_part, garble) => {
    const rig = await createRig(s1().logDives(1), { mtu: 517 });
    rig.atPacket(3, ({ bytes }) => ({ bytes: garble(bytes) }), says('\x01'));
    await rig.download();
    expect(rig.link.connectionLog()).toContain('> again');
    await expectInList(rig);
  });

  it('does not take a stray byte for the end of the list', async () => {
    const rig = await createRig(s1(30), { mtu: 517 });
    rig.atPacket(1, { bytes: Uint8Array.of(4) }, says('\x01'));
    await rig.download();
    await expectInList(rig);
  });

  it('ends the link rather than send a command into a transfer', async () => {
    const rig = await createRig(s1(3));
    await rig.pair();
    rig.atPacket(1, 'drop', says('dlget>'));
    expect(await rig.download()).toMatchObject({ error: { kind: 'link-lost' } });
    expect(rig.radio.openLinks).toEqual([]);
    await rig.download('smart');
    await expectInList(rig);
  });
});

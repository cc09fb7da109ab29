import { describe, expect, it } from '@jest/globals';

import { recognise } from '@/computers/catalog';
import { SimulatedScubapro } from '@/standin/scubapro/computer';
import { bytesToHex } from '@/wire/bytes';

import { createRig, expectInList, faultOf, toComputer, toPhone } from '../../support/rig';

const SHORT = { durationSec: 120 };
const g2 = (count = 0) => new SimulatedScubapro().logDives(count, SHORT);

describe('scubapro: names', () => {
  it.each([
    ['A1', 'Aladin A1'],
    ['A2', 'Aladin A2'],
    ['Aladin', 'Aladin Matrix'],
    ['ALADIN SPORT', 'Aladin Matrix'],
    [' G2 ', 'G2'],
    ['G2 TEK', 'G2 TEK'],
    ['HUD', 'G2 HUD'],
    ['Galileo 3', 'G3'],
    ['G3', 'G3'],
    ['Luna 2.0', 'Luna 2.0'],
    ['Luna 2.0 AI', 'Luna 2.0 AI'],
  ])('takes "%s" for the %s', (name, model) => {
    expect(recognise(name)).toMatchObject({ label: `Scubapro ${model}`, isSupported: true });
  });

  it.each([
    'a1',
    'g2',
    'Hud',
    'A1 Pro',
    'A12',
    'G20',
    'LG G2',
    'HUDWAY',
    'Aladin Lamp',
    'Luna',
    'Galileo',
  ])('leaves %s', (name) => expect(recognise(name)).toBeNull());

  it('writes nothing to a stranger with a whole name', async () => {
    const services = { '0000180f-0000-1000-8000-00805f9b34fb': {} };
    const rig = await createRig(Object.assign(g2(), { services }));
    expect(await faultOf(rig.pair())).toMatchObject({ kind: 'service-missing' });
    expect(rig.computer.commands).toEqual([]);
  });

  it('claims the smallest MTU only where the packets are known to be small', () => {
    const works = (name) => recognise(name).family.worksAtSmallestMtu(name);
    expect(['Aladin Sport', 'HUD', 'G2', 'A2'].map(works)).toEqual([true, true, false, false]);
  });
});

describe('scubapro: identity', () => {
  it('sends what other clients send, in their order, and trusts the model over the name', async () => {
    const rig = await createRig(Object.assign(g2(1), { modelNumber: 0x31 }));
    const writes = [];
    rig.radio.interfere = (packet) =>
      void (toComputer(packet) && writes.push(bytesToHex(packet.bytes)));
    await rig.download();
    expect(writes.join(' ')).toBe(
      '0110 0111 0113 0114 011a 09c60000000010270000 09c40000000010270000',
    );
    expect(rig.device).toMatchObject({
      model: 'G2 TEK',
      serial: '61204417',
      firmware: '2.1',
      supportsClockSet: false,
    });
  });

  it('keeps what a computer and its dives are known by', async () => {
    const rig = await createRig(g2(1));
    await rig.download();
    const { saved } = await rig.store.downloads.history('scubapro:50:61204417');
    const tiebreaker = `${rig.computer.dives[0].length}:1866:2`;
    expect(saved).toMatchObject([{ fingerprint: 'f02ecd5e', tiebreaker }]);
  });

  it('refuses a model with another kind of record', async () => {
    const rig = await createRig(Object.assign(g2(), { modelNumber: 0x11 }));
    expect(await faultOf(rig.pair())).toMatchObject({ kind: 'unsupported-model' });
  });

  it('tells two computers of one name apart, also on a link that has been idle', async () => {
    const rig = await createRig(g2(1));
    await rig.pair();
    await rig.timer.advance(10_000);
    rig.computer.serial++;
    expect(await rig.download()).toMatchObject({ error: { kind: 'wrong-computer' } });
    expect(rig.computer.sentDives).toEqual([]);
  });

  it.each([0x11, 0x13, 0x1a])('downloads from a computer that ignores command %i', async (code) => {
    const rig = await createRig(g2(2));
    rig.radio.interfere = (packet) =>
      toComputer(packet) && packet.bytes[1] === code ? 'drop' : undefined;
    await rig.download();
    await expectInList(rig);
  });

  it.each([0, 1, 2, 3, 4])('takes no late reply %i for the next of its length', async (late) => {
    const rig = await createRig(g2(1));
    let seen = 0;
    // The reply outlasts its try, and the retry's own is still on its way when that one is taken.
    rig.radio.interfere = (packet) =>
      toPhone(packet) ? { delayMs: seen++ === late ? 7000 : 100 } : undefined;
    expect(await rig.download()).toMatchObject({ state: 'done', newCount: 1 });
    expect(rig.device).toMatchObject({ serial: '61204417', firmware: '2.1' });
    expect(rig.computer.sentDives).toHaveLength(1);
  });

  it.each([95, -3600, 9 * 365 * 86_400])(
    'shows a drift of %i s, whatever the zone',
    async (driftSec) => {
      const rig = await createRig(Object.assign(g2(), { driftSec }));
      const status = await rig.link.readStatus(await rig.pair());
      expect(status.batteryVolts).toBeNull();
      expect(Math.abs(status.clockDriftSec - driftSec)).toBeLessThanOrEqual(1);
    },
  );
});

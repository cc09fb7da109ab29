import { describe, expect, it } from '@jest/globals';

import { ostc as family } from '@/computers/ostc';
import { readDeviceStatus } from '@/services/deviceStatus';

import { createRig, faultOf } from '../../support/rig';
import { isData, isWrite, ostc, watch } from './ostcRig';

describe('ostc: names', () => {
  it.each([
    ['OSTC+ 15342', 'OSTC'],
    ['OSTC2-10412', 'OSTC'],
    ['OSTC3#04117', 'OSTC'],
    ['OSTCs 12677', 'OSTC Sport'],
    ['OSTCs#12677', 'OSTC Sport'],
    ['OSTC nano', 'OSTC Nano'],
    ['OSTC4-02291', 'OSTC 4'],
    ['ostc5-06034', 'OSTC 5'],
  ])('takes %s for an %s', (name, product) => {
    const label = `Heinrichs Weikamp ${product}`;
    expect(family.recognise(name)).toMatchObject({ label, isSupported: true });
  });

  it('knows the Frog, but not as one to download', () => {
    expect(family.recognise('FROG 0123')).toMatchObject({ isSupported: false });
  });

  it.each(['OST', 'My OSTC', 'iPod nano', 'Froggy Speaker', 'Perdix 2', ''])(
    'leaves "%s" alone',
    (name) => expect(family.recognise(name)).toBeNull(),
  );
});

describe('ostc: identity', () => {
  it.each([
    [{ modelNumber: 67, advertisedName: 'OSTC 02291' }, 'OSTC 4', '1.7.5'],
    [{ modelNumber: 67, advertisedName: 'OSTC5-06034', firmware: '1.6.9' }, 'OSTC 5', '1.6.9'],
    [{ modelNumber: 68, firmware: '1.7.2 beta' }, 'OSTC 5', '1.7.2 beta'],
    [{ advertisedName: 'OSTC nano', hardware: 0x11 }, 'OSTC Nano', '3.36'],
    [{ advertisedName: 'OSTCs 12677' }, 'OSTC Sport', '3.36'],
    [{ firmware: '10.77' }, 'OSTC Sport', '10.77'],
    [{ hardware: 0x33 }, 'OSTC 2 TR', '3.36'],
    [{ hardware: 0x1b, firmware: '2.9' }, 'OSTC 2', '2.09'],
    [{ hardware: 0x17 }, 'OSTC cR', '3.36'],
    [{ hardware: 0x1a }, 'OSTC 3', '3.36'],
    [{ advertisedName: 'OSTC4-15342' }, 'OSTC 2 / Plus', '3.36'],
  ])('labels %j', async (options, model, firmware) => {
    const rig = await createRig(ostc(0, options));
    expect(await rig.pair()).toMatchObject({ model, firmware, serial: '15342' });
  });

  it.each([
    [{ modelNumber: 68 }, [0x60], 67],
    [{ modelNumber: 81 }, [], 0],
    [{}, [0x60, 0x6a], 0],
  ])('gives %j that lacks %j the model number %i', async (options, lacked, modelNumber) => {
    const rig = await createRig(ostc(0, options));
    lacked.forEach((command) => rig.computer.lackedCommands.add(command));
    expect(await rig.pair()).toMatchObject({ modelNumber });
  });

  it('stays one device when an update changes the model number', async () => {
    const options = { modelNumber: 67, advertisedName: 'OSTC5-15342', firmware: '1.6.9' };
    const rig = await createRig(ostc(2, options));
    await rig.download();
    Object.assign(rig.computer, { modelNumber: 68, firmware: '1.7.5' });
    rig.goDiving(1);
    expect(await rig.download()).toMatchObject({ newCount: 1, skippedCount: 2 });
    expect(await rig.store.devices.list()).toMatchObject([
      { key: 'ostc:4-5:15342', modelNumber: 68, firmware: '1.7.5' },
    ]);
  });

  it('tells two of one name apart by serial', async () => {
    const rig = await createRig(ostc(1, { advertisedName: 'OSTC nano' }));
    expect((await rig.pair()).key).toBe('ostc:classic:15342');
    rig.computer.serial = 31207;
    await rig.timer.advance(5000);
    expect(await rig.download()).toMatchObject({ error: { kind: 'wrong-computer' } });
    expect(rig.computer.sentDives).toEqual([]);
  });

  it('greets a computer met before as it does a new one, after a pause', async () => {
    const rig = await createRig(ostc(1));
    await rig.download();
    await rig.restart();
    const writes = watch(rig, isWrite);
    const pausedBefore = rig.timer.pausedMs;
    await rig.download('smart');
    expect(writes).toEqual(['bb', '60', '69', '6d']);
    expect(rig.timer.pausedMs - pausedBefore).toBeGreaterThanOrEqual(300);
  });

  it("keeps the owner's text out of the device and the log, even when out of step", async () => {
    const rig = await createRig(ostc(0, { radioModule: 'telit' }));
    rig.atPacket(2, 'repeat', isData);
    const kept = JSON.stringify(await rig.pair()) + rig.link.connectionLog();
    expect(kept).toContain('15342');
    expect(kept).not.toMatch(/found|please|555 0100|666f756e64/i);
  });

  it('reports neither battery nor drift', async () => {
    const rig = await createRig(ostc());
    expect(await readDeviceStatus(rig.context, await rig.pair())).toMatchObject({
      batteryVolts: null,
      clockDriftSec: null,
    });
  });
});

describe('ostc: Bluetooth mode', () => {
  it('repeats a first command that went unheard', async () => {
    const rig = await createRig(ostc());
    rig.atPacket(0, 'drop', isWrite);
    expect(await rig.pair()).toMatchObject({ serial: '15342' });
  });

  it('pairs, waits, downloads and sets the time with one wake-up, then says goodbye', async () => {
    const rig = await createRig(ostc(1, { modelNumber: 67 }));
    rig.radio.wakesComputers = false;
    await rig.pair();
    await rig.timer.advance(110_000);
    expect(await rig.download()).toMatchObject({ newCount: 1 });
    expect(await rig.link.writeClock(rig.device)).toBe('set');
    expect(rig.computer.isAwake).toBe(true);
    await rig.link.disconnect();
    expect(rig.computer.isAwake).toBe(false);
  });

  it('gives up at once when the computer leaves in place of an echo', async () => {
    const rig = await createRig(ostc(1));
    await rig.pair();
    rig.atPacket(0, () => rig.computer.pressButton(), isWrite);
    expect(await rig.download()).toMatchObject({ error: { kind: 'link-lost' } });
    expect(rig.timer.now()).toBeLessThan(1000);
  });

  it('does not take a stray prompt for the refusal of the next command', async () => {
    const rig = await createRig(ostc());
    await rig.pair();
    rig.radio.latencyMs = 50;
    rig.computer.loop.say([0x4d]);
    await rig.timer.advance(100);
    expect(await rig.link.writeClock(rig.device)).toBe('set');
  });

  it('sets no year that the computer lacks', async () => {
    const rig = await createRig(ostc());
    await rig.pair();
    rig.timer.timeOfDay = () => Date.UTC(1999, 5, 1);
    expect(await faultOf(rig.link.writeClock(rig.device))).toMatchObject({ kind: 'clock-refused' });
    expect(rig.computer.clockShiftMs).toBeNull();
  });
});

import { describe, expect, it, jest } from '@jest/globals';

import { createPhoneRadio } from '@/lib/ble/phoneRadio.web';

import { faultOf } from '../../support/rig';
import { bleError } from './fakeManager';
import { createPhoneRig, PLATFORMS } from './phoneRig';

describe('ble radio: permission and state', () => {
  it('leaves the manager alone until Bluetooth is needed', async () => {
    const rig = await createPhoneRig('ios');
    await rig.link.disconnect();
    expect(rig.getManager).not.toHaveBeenCalled();
  });

  it('does not prompt for a permission that is granted', async () => {
    const rig = await createPhoneRig('android');
    expect(await rig.phone.prepare()).toBe('ready');
    expect(rig.permission.request).not.toHaveBeenCalled();
    expect(await rig.leftovers()).toBe(0);
  });

  it('shares one prompt between calls, and asks anew after a refusal', async () => {
    const { phone, permission, timer } = await createPhoneRig('android');
    permission.isGranted.mockResolvedValue(false);
    permission.request.mockImplementationOnce(() => timer.advance(5000).then(() => false));
    const answers = [phone.prepare(), timer.advance(2000).then(() => phone.prepare())];
    expect(await Promise.all(answers)).toEqual(['permission-denied', 'permission-denied']);
    expect(permission.request).toHaveBeenCalledTimes(1);
    expect(await phone.prepare()).toBe('ready');
  });

  it.each([
    ['PoweredOn', 'ready'],
    ['PoweredOff', 'bluetooth-off'],
    ['Unauthorized', 'permission-denied'],
    ['Unsupported', 'bluetooth-unsupported'],
    ['Resetting', 'bluetooth-off'],
  ])('waits out Unknown and Resetting, and takes %s for %s', async (state, expected) => {
    const rig = await createPhoneRig('ios');
    rig.manager.setState('Unknown');
    rig.timer.after(5000, () => rig.manager.setState('Resetting'));
    rig.timer.after(9000, () => rig.manager.setState(state));
    expect(await rig.phone.prepare()).toBe(expected);
    expect(rig.timer.now()).toBe(state === 'Resetting' ? 60_000 : 9000);
    expect(await rig.leftovers()).toBe(0);
  });

  it('reports that a browser has no Bluetooth', async () => {
    const radio = createPhoneRadio();
    expect(await radio.prepare()).toBe('bluetooth-unsupported');
    const fault = await faultOf(radio.connect('id', {} as any));
    expect(fault.kind).toBe('bluetooth-unsupported');
  });
});

describe.each(PLATFORMS)('ble radio on %s: scanning', (platform) => {
  it('scans unfiltered, at low latency, with repeats, and passes on both names', async () => {
    const rig = await createPhoneRig(platform);
    const onSeen = jest.fn();
    const stop = rig.phone.scan(onSeen, jest.fn());
    await rig.timer.advance(500);
    stop();
    expect(rig.manager.calls[0].args).toEqual([null, { scanMode: 2, allowDuplicates: true }]);
    const seen = { bleId: 'stand-in-1', localName: 'Perdix 2', cachedName: 'Cached', rssi: -52 };
    expect(onSeen.mock.calls).toEqual([[seen], [seen]]);
    expect(await rig.leftovers()).toBe(0);
  });

  it('ends a scan before the next, and lets no earlier one stop the later', async () => {
    const rig = await createPhoneRig(platform);
    const [first, second] = [jest.fn(), jest.fn()];
    const stopFirst = rig.phone.scan(first, jest.fn());
    const stopSecond = rig.phone.scan(second, jest.fn());
    stopFirst();
    await rig.timer.advance(100);
    stopSecond();
    expect([first.mock.calls.length, second.mock.calls.length]).toEqual([0, 1]);
    expect(await rig.leftovers()).toBe(0);
  });

  it.each([
    [601, 'location-off'],
    [600, 'scan-failed'],
    [101, 'permission-denied'],
  ])('takes scan error %i for %s', async (code, kind) => {
    const rig = await createPhoneRig(platform);
    rig.manager.mishaps.scan = [bleError(code)];
    const onFault = jest.fn();
    rig.phone.scan(jest.fn(), onFault);
    expect(await rig.leftovers()).toBe(0);
    expect(onFault.mock.calls).toMatchObject([[{ kind }]]);
  });

  it('pauses the list while Bluetooth is off, and takes it up again', async () => {
    const rig = await createPhoneRig(platform);
    let scan;
    const stop = rig.link.scan((latest) => (scan = latest));
    await rig.timer.advance(1000);
    rig.manager.switchOff();
    await rig.timer.advance(2000);
    expect(scan).toMatchObject({ state: 'bluetooth-off', computers: [] });
    rig.manager.setState('PoweredOn');
    await rig.timer.advance(1000);
    expect(scan).toMatchObject({ state: 'scanning', computers: [{ advertisedName: 'Perdix 2' }] });
    stop();
    expect(await rig.leftovers()).toBe(0);
  });

  it('lists the devices that the system holds, or none if it will not say', async () => {
    const { phone, manager } = await createPhoneRig(platform);
    manager.held = [{ id: 'held', name: 'Teric', localName: null, rssi: null }];
    expect(await phone.connectedDevices(['service'])).toEqual([
      { bleId: 'held', cachedName: 'Teric', localName: null, rssi: null },
    ]);
    manager.mishaps.connectedDevices = [bleError(103)];
    expect(await phone.connectedDevices(['service'])).toEqual([]);
  });
});

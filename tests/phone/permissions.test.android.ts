import { describe, expect, it } from '@jest/globals';

import { bleError } from '../lib/ble/fakeManager';
import { perdix } from '../support/perdix';
import { launchPhone } from './support/phone';

const named = (...names) => names.map((name) => `android.permission.${name}`);

describe.each([
  [11, 30, named('ACCESS_FINE_LOCATION')],
  [12, 31, named('BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT')],
])('Android %i', (_version, apiLevel, needed) => {
  it('asks once a tap, and only checks on coming back from the system settings', async () => {
    const phone = await launchPhone([perdix()], { apiLevel });
    const { system, manager, native } = phone;
    system.allows = false;
    expect(system.requests).toEqual([]);
    await phone.openScan();
    await phone.sees('Bluetooth permission is needed');
    await phone.wait(5000);
    await phone.tap('Retry');
    await phone.wait(5000);
    manager.setState('PoweredOn');
    await phone.wait(1000);
    expect([system.requests, manager.callsOf('scan')]).toEqual([[needed, needed], []]);

    await phone.tap('Open system settings');
    expect(native.Linking.openSettings).toHaveBeenCalledTimes(1);
    await phone.leave();
    needed.forEach((name) => system.granted.add(name));
    await phone.comeBack();
    await phone.sees(/Perdix 2/);
    expect(system.requests).toHaveLength(2);
  });
});

describe('Android', () => {
  it('names the Location switch on version 11', async () => {
    const phone = await launchPhone([perdix()], { apiLevel: 30 });
    phone.manager.mishaps.scan = [bleError(601)];
    await phone.openScan();
    await phone.sees('Switch on Location');
    await phone.tap('Retry');
    await phone.sees(/Perdix 2/);
    expect(phone.system.requests).toHaveLength(1);
  });

  it('asks at a download for a permission that was taken back', async () => {
    const phone = await launchPhone([perdix(1)]);
    await phone.pair();
    phone.radio.dropLinks();
    phone.system.granted.clear();
    phone.system.allows = false;
    await phone.download('Smart', 'Open system settings');
    phone.system.allows = true;
    await phone.tap('Retry');
    await phone.sees('1 new dive');
    expect(phone.system.requests).toHaveLength(3);
  });
});

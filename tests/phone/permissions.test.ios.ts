import { describe, expect, it } from '@jest/globals';

import { perdix } from '../support/perdix';
import { launchPhone } from './support/phone';

describe('iOS', () => {
  it('prompts at the first scan, waits for the answer, and leads to the settings', async () => {
    const phone = await launchPhone([perdix()]);
    const { manager, native } = phone;
    manager.radioState = 'Unknown';
    await phone.tap('Devices');
    expect(phone.hasMadeManager).toBe(false);
    await phone.tap('Add device');
    await phone.wait(25_000);
    expect([phone.hasMadeManager, phone.shows('Searching…')]).toEqual([true, true]);

    manager.setState('Unauthorized');
    await phone.tap('Open system settings');
    expect(native.Linking.openSettings).toHaveBeenCalledTimes(1);
    expect([manager.callsOf('scan'), phone.system.requests]).toEqual([[], []]);

    manager.setState('PoweredOff');
    await phone.sees('Turn on Bluetooth');
    manager.setState('PoweredOn');
    await phone.sees(/Perdix 2/);
  });
});

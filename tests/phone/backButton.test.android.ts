import { describe, expect, it, jest } from '@jest/globals';

import { SimulatedPelagic } from '@/standin/pelagic/computer';

import { perdix } from '../support/perdix';
import { launchPhone } from './support/phone';

/** Back takes away what showed these words, and stays on the screen under it. */
async function expectBackCloses(phone, words) {
  await phone.sees(words);
  const path = phone.path();
  await phone.back();
  expect([words, phone.shows(words), phone.path()]).toEqual([words, false, path]);
}

describe('the back button', () => {
  it('closes each sheet of the scan, and adds nothing', async () => {
    const computer = new SimulatedPelagic();
    const phone = await launchPhone([computer]);
    await phone.openScan();
    await phone.tap("My computer isn't listed");
    await expectBackCloses(phone, 'How to start Bluetooth mode');

    phone.manager.mishaps.connect = ['hang'];
    await phone.tap(/i330R/);
    await expectBackCloses(phone, /^Connecting/);
    await phone.tap(/i330R/);
    await expectBackCloses(phone, 'Enter the PIN');
    await phone.tap(/i330R/);
    await phone.sees('Enter the PIN');
    await phone.type(/six digits on/, computer.pin);
    await phone.tap('Pair');
    await expectBackCloses(phone, 'Name this computer');

    await phone.back();
    await phone.sees('No dive computer yet');
    expect(phone.radio.openLinks).toEqual([]);
  });

  it('closes the top sheet or dialog of a device, but ends no download', async () => {
    const phone = await launchPhone([perdix(2)]);
    await phone.pair();
    await phone.tap('Rename');
    await expectBackCloses(phone, 'Name this computer');
    await phone.tap('Remove device');
    await expectBackCloses(phone, 'Remove Perdix 2?');
    await phone.tap('Device Info');
    await phone.tap('Set Time');
    await expectBackCloses(phone, 'Set the clock?');
    await expectBackCloses(phone, 'Phone clock');

    phone.radio.latencyMs = 300;
    await phone.download('Full', /Keep the app open/);
    await phone.back();
    expect(phone.shows(/Keep the app open/)).toBe(true);
    await expectBackCloses(phone, '2 new dives');
    expect(phone.presences[0].computer.clockShiftMs).toBeNull();
  });

  it('closes the sheets and dialogs of the list and the settings, and then select mode', async () => {
    const phone = await launchPhone([perdix(2)]);
    await phone.fillList(2);
    await phone.tapRow(0, 'accessibilityAction', { nativeEvent: { actionName: 'longpress' } });
    await expectBackCloses(phone, 'Export UDDF');
    await phone.tap('Select');
    await phone.tapRow(0);
    await phone.tap('Export');
    await expectBackCloses(phone, 'Export UDDF');
    await phone.tap('Delete');
    await expectBackCloses(phone, /^Delete .*\?$/);
    await expectBackCloses(phone, '1 selected');
    expect([phone.rows().length, phone.shared]).toEqual([2, []]);

    await phone.tap('Settings');
    await phone.tap('Depth');
    await expectBackCloses(phone, 'ft');
  });

  it('cancels a running export, which then shares nothing', async () => {
    const phone = await launchPhone([perdix(2)]);
    await phone.fillList(2);
    const { dives } = jest.requireActual<any>('@/setup').app().store;
    const profile = dives.profile.bind(dives);
    let release;
    const held = new Promise((resolve) => (release = resolve));
    jest.spyOn(dives, 'profile').mockImplementation((id) => held.then(() => profile(id)));
    for (const name of ['Select', 'Select All', 'Export', 'Export UDDF']) await phone.tap(name);
    await phone.sees('Writing the file');
    await phone.back();
    release();
    await phone.until(() => !phone.shows('Writing the file'));
    expect([phone.shared, phone.shows('2 selected')]).toEqual([[], true]);
  });

  it("closes the stand-in's controls", async () => {
    const phone = await launchPhone([], { hasStandIn: true });
    await phone.tap('Stand-in controls');
    await expectBackCloses(phone, 'Refuse the clock');
  });
});

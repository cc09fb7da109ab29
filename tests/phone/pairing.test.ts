import { describe, expect, it } from '@jest/globals';

import { SimulatedPelagic } from '@/standin/pelagic/computer';

import { perdix } from '../support/perdix';
import { IS_ANDROID, launchPhone } from './support/phone';

const PIN = /six digits on/;

describe('pairing', () => {
  it('sends no PIN of two digits, adds nothing on Cancel, and takes a declined PIN calmly', async () => {
    const computer = new SimulatedPelagic();
    const phone = await launchPhone([computer]);
    await phone.openScan();
    await phone.tap(/i330R/);
    await phone.type(PIN, '12');
    const writes = phone.manager.callsOf('write').length;
    await phone.tap('Pair');
    await phone.sees(/Enter all six digits/);
    expect(phone.manager.callsOf('write')).toHaveLength(writes);
    await phone.type(PIN, computer.pin.replace(/.../, '$& '));
    await phone.tap('Pair');
    await phone.sees('Name this computer');
    await phone.tap('Cancel');
    await phone.tap('Back');
    await phone.sees('No dive computer yet');

    await phone.tap('Add device');
    await phone.tap(/i330R/);
    await phone.sees('Enter the PIN');
    const asArabicKeypad = (digit) => String.fromCharCode(0x660 + Number(digit));
    await phone.type(PIN, computer.pin.replace(/\d/g, asArabicKeypad));
    await phone.tap('Pair');
    await phone.tap('Save');
    await phone.sees('Full Download');

    computer.resetCount++;
    phone.radio.dropLinks();
    await phone.tap('Device Info');
    await phone.sees('Enter the PIN');
    await phone.tap('Cancel');
    await phone.wait(5000);
    expect(phone.shows(/Cancelled|Retry|Reading/)).toBe(false);
  });

  it('refuses an invisible name and the name of another device', async () => {
    const other = perdix(0, { serial: 'B0000002', advertisedName: 'Teric' });
    const phone = await launchPhone([perdix(), other]);
    await phone.pair(/Perdix 2/, 'Main');
    await phone.tap('Back');
    await phone.tap('Add device');
    await phone.tap(/Teric/);
    for (const [name, error] of [
      ['\u200b', 'Enter a name.'],
      [' main', 'Another device has this name.'],
    ]) {
      await phone.type('Name', name);
      await phone.tap('Save');
      await phone.sees(error);
    }
    expect(phone.path()).toBe('/scan');
  });
});

describe('the scan', () => {
  it("helps while a buddy's computer is listed, and shares the other names on a tap", async () => {
    const phone = await launchPhone([perdix(), perdix(0, { advertisedName: 'Zeta 9' })]);
    phone.presences[1].services = ['0000abcd-0000-1000-8000-00805f9b34fb'];
    await phone.openScan();
    await phone.sees(/Perdix 2/);
    expect(phone.shows('Zeta 9')).toBe(false);
    await phone.tap("My computer isn't listed");
    await phone.sees('Zeta 9');
    expect([phone.shows('How to start Bluetooth mode'), phone.shared]).toEqual([true, []]);
    await phone.tap('Share these names');
    const [{ name, text }] = phone.shared;
    expect([name, ...text.split('\n').slice(1)]).toEqual([
      'names-in-range.txt',
      '"Zeta 9" 0000abcd-0000-1000-8000-00805f9b34fb',
      '',
    ]);
  });

  it('keeps to a limit on scan starts on Android only, and says what the wait is', async () => {
    const phone = await launchPhone([perdix()]);
    await phone.tap('Devices');
    for (let visit = 0; visit < 6; visit++) {
      if (visit > 0) await phone.tap('Back');
      await phone.tap('Add device');
    }
    await phone.wait(1000);
    expect(phone.manager.callsOf('scan')).toHaveLength(IS_ANDROID ? 5 : 6);
    expect(phone.shows(/The next starts in \d+ s/)).toBe(IS_ANDROID);
    await phone.sees(/Perdix 2/);
  });
});

import { describe, expect, it } from '@jest/globals';

import { STAND_INS } from '@/standin/registry';

import { perdix } from '../support/perdix';
import { launchPhone } from './support/phone';

async function setTime(phone) {
  await phone.tap('Set Time');
  await phone.sees('Set the clock?');
  await phone.tap('Set Time');
}

describe('Device Info', () => {
  it("sets the computer's clock to the phone's local time", async () => {
    const computer = Object.assign(perdix(), { clockShiftMs: -7_000_000 });
    const phone = await launchPhone([computer]);
    await phone.pair();
    await phone.tap('Device Info');
    await phone.sees(/ (behind|ahead)$/);
    await setTime(phone);
    await phone.sees('The clock is set');
    const zoneMs = -new Date().getTimezoneOffset() * 60_000;
    expect(Math.abs(computer.clockShiftMs - zoneMs)).toBeLessThan(2000);
  });

  it('cancels a Set Time that is out of range at once, and names the job when it fails', async () => {
    const phone = await launchPhone([perdix()]);
    await phone.pair();
    phone.radio.presences = [];
    phone.radio.dropLinks();
    await phone.tap('Device Info');
    await setTime(phone);
    await phone.tap('Cancel');
    expect(phone.shows('Cancel')).toBe(false);
    await setTime(phone);
    await phone.sees('The clock was not set');
    expect(phone.shows(/^The computer was not found\. Wake it/)).toBe(true);
  });

  it('says so when a model never confirms the time', async () => {
    const phone = await launchPhone([STAND_INS.mclean[0].create()]);
    await phone.pair(/McLean/);
    await phone.tap('Device Info');
    await setTime(phone);
    await phone.sees(/never confirms it/);
    expect(phone.shows('The clock is set')).toBe(false);
  });

  it('shows a battery that is given in percent', async () => {
    const phone = await launchPhone([STAND_INS.oceans[0].create()]);
    await phone.pair(/Oceans/);
    await phone.tap('Device Info');
    await phone.sees('Battery');
    expect(phone.shows(/^\d+%$/)).toBe(true);
  });

  it('promises no battery or clock on a model with neither', async () => {
    const phone = await launchPhone([STAND_INS.seac[0].create()]);
    await phone.pair(/Seac/);
    expect([phone.shows('Serial and firmware'), phone.shows(/battery|clock/i)]).toEqual([
      true,
      false,
    ]);
  });
});

import { describe, expect, it } from '@jest/globals';

import { STAND_INS } from '@/standin/registry';

import { perdix, SHORT } from '../support/perdix';
import { launchPhone } from './support/phone';

/** Locks the phone once the first dive has been sent, for two minutes. */
async function lockInMidDownload(computer, label) {
  const phone = await launchPhone([computer]);
  await phone.pair(label);
  phone.radio.latencyMs = 50;
  // Slow enough for the save to want a pause for the screen.
  phone.onSql = () => phone.system.timer.pause(10);
  await phone.download('Full', /Keep the app open/);
  await phone.until(() => computer.sentDives.length > 0);
  expect(computer.sentDives.length).toBeLessThan(3);
  expect(phone.wakeLocks.size).toBe(1);
  await phone.leave();
  await phone.wait(120_000, 10_000);
  return phone;
}

describe('with the phone locked', () => {
  it.each([
    ['shearwater', /Shearwater/],
    ['seac', /Seac/],
  ])('a download from a %s goes on, and is saved', async (family, label) => {
    const phone = await lockInMidDownload(STAND_INS[family][0].create().logDives(3, SHORT), label);
    expect([phone.shows('3 new dives'), phone.wakeLocks.size]).toEqual([true, 0]);
  });

  it('a download that must pause between dives is finished on return, on the same link', async () => {
    const computer = STAND_INS.cressi[0].create().logDives(3, SHORT);
    const phone = await lockInMidDownload(computer, /Cressi/);
    await phone.comeBack();
    await phone.sees('3 new dives');
    expect([computer.sentDives.length, phone.manager.callsOf('connect').length]).toEqual([3, 1]);
  });

  it('an idle link is closed, and a scan rests until the app is back', async () => {
    const phone = await launchPhone([perdix()]);
    await phone.pair();
    await phone.leave();
    await phone.wait(1000);
    expect(phone.manager.callsOf('disconnect')).toHaveLength(1);
    await phone.comeBack();

    phone.radio.presences = [];
    await phone.tap('Back');
    await phone.tap('Add device');
    await phone.wait(1000);
    await phone.leave();
    await phone.wait(60_000, 10_000);
    expect(phone.manager.scan).toBeNull();
    await phone.comeBack();
    await phone.wait(1000);
    expect(phone.shows('Searching…')).toBe(true);
  });
});

import { describe, expect, it } from '@jest/globals';

import { expectInList, faultOf } from '../../support/rig';
import { bleError } from './fakeManager';
import { createPhoneRig, PLATFORMS } from './phoneRig';

describe.each(PLATFORMS)('a download through the ble adapter on %s', (platform) => {
  async function expectAllDives(rig) {
    expect(await rig.download('smart')).toMatchObject({ state: 'done', newCount: 3 });
    await expectInList(rig);
    await rig.link.disconnect();
    expect(await rig.leftovers()).toBe(0);
  }

  it('brings every dive, one operation at a time, and ends with the goodbye', async () => {
    const rig = await createPhoneRig(platform, 3);
    await expectAllDives(rig);
    expect(rig.manager.mostOperationsAtOnce).toBe(1);
    expect(rig.computer.isAwake).toBe(false);
  });

  it('scans for a saved computer, and stops the scan before it connects', async () => {
    const rig = await createPhoneRig(platform, 3);
    await rig.pair();
    await rig.link.disconnect();
    rig.manager.calls = [];
    await expectAllDives(rig);
    const [scan, connect] = rig.manager.calls;
    expect([scan.name, connect.args[2]]).toEqual(['scan', { isScanning: false }]);
  });

  it('connects at the third try after status 133, with the service cache refreshed', async () => {
    const rig = await createPhoneRig(platform, 3);
    rig.manager.mishaps.connect = [133, 147].map((androidErrorCode) =>
      bleError(201, { androidErrorCode }),
    );
    await expectAllDives(rig);
    const refreshes = rig.manager.callsOf('connect').map(({ args }) => args[1].refreshGatt);
    expect(refreshes).toEqual([undefined, undefined, 'OnConnected']);
  });

  it.each([
    ['status 5 on connecting', () => ({ connect: [bleError(201, { attErrorCode: 5 })] })],
    [
      'status 5 on subscribing',
      (manager) => ({ monitor: [() => manager.drop(bleError(201, { attErrorCode: 5 }))] }),
    ],
    ['iOS code 14', () => ({ connect: [bleError(200, { iosErrorCode: 14 })] })],
  ])('takes %s for a stale pairing, and tries no more', async (_shape, mishaps) => {
    const rig = await createPhoneRig(platform);
    rig.manager.mishaps = mishaps(rig.manager);
    expect((await faultOf(rig.pair())).kind).toBe('stale-pairing');
    expect(rig.manager.callsOf('connect')).toHaveLength(1);
    expect(await rig.leftovers()).toBe(0);
  });

  it('gets through a subscription that is live 1.5 s late, and a failed write', async () => {
    const rig = await createPhoneRig(platform, 3);
    rig.manager.subscribeMs = 1500;
    rig.manager.mishaps.write = [undefined, bleError(401)];
    await expectAllDives(rig);
    expect(rig.manager.callsOf('connect')).toHaveLength(1);
  });

  it.each([
    ['failed', 'link-lost', (rig) => rig.manager.drop()],
    ['failed', 'bluetooth-off', (rig) => rig.manager.switchOff()],
    ['cancelled', undefined, (_rig, cancel) => cancel.abort()],
  ])('ends %s (%s) in mid-download, and finishes later', async (state, kind, interrupt) => {
    const rig = await createPhoneRig(platform, 3);
    const cancel = new AbortController();
    await rig.pair();
    rig.atPacket(44, () => void interrupt(rig, cancel));
    const session = await rig.download('full', { signal: cancel.signal });
    expect([session.state, session.error?.kind]).toEqual([state, kind]);
    expect(await rig.leftovers()).toBe(0);
    rig.manager.setState('PoweredOn');
    await expectAllDives(rig);
  });
});

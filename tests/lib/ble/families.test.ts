import { describe, expect, it } from '@jest/globals';

import { STAND_INS } from '@/standin/registry';

import { expectInList } from '../../support/rig';
import { createPhoneRig, PLATFORMS } from './phoneRig';

const SPECIMENS = Object.values(STAND_INS).flat();

describe.each(PLATFORMS)('every family through the ble adapter on %s', (platform) => {
  it.each(SPECIMENS)(
    'downloads from a $title, and leaves nothing open',
    async ({ create, mtus }) => {
      const rig = await createPhoneRig(platform, 2, create());
      rig.presence.mtu = mtus?.at(-1) ?? 247;
      expect(await rig.download()).toMatchObject({ error: null, newCount: 2 });
      await expectInList(rig);
      await rig.link.disconnect();
      expect(await rig.leftovers()).toBe(0);
      await rig.close();
    },
  );
});

describe('every family with its characteristics under another service', () => {
  it.each(SPECIMENS)('downloads from a $title', async ({ create, mtus }) => {
    const computer = create();
    const moved = Object.values(computer.services).map((held, at) => [`moved-${at}`, held]);
    computer.services = Object.fromEntries(moved);
    const rig = await createPhoneRig('android', 1, computer);
    rig.presence.mtu = mtus?.at(-1) ?? 247;
    expect(await rig.download()).toMatchObject({ error: null, newCount: 1 });
    await expectInList(rig);
    await rig.close();
  });
});

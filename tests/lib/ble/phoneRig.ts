import { jest } from '@jest/globals';

import { BleRadio } from '@/lib/ble/bleRadio';
import { Downloader } from '@/services/download/downloader';
import { SimulatedShearwater } from '@/standin/shearwater/computer';

import { createNodeContext } from '../../../tools/node/nodeContext';
import { createRig } from '../../support/rig';
import { FakeManager } from './fakeManager';

export const PLATFORMS = ['android', 'ios'];

/** The usual rig, with the phone's adapter and a fake library between the link and the stand-in. */
export async function createPhoneRig(platform, dives = 0, computer = new SimulatedShearwater()) {
  const rig = await createRig(computer.logDives(dives, { durationSec: 120 }));
  const { timer, sql, askPin } = rig;
  const manager: any = new FakeManager(platform, rig.radio);
  const permission = { isGranted: jest.fn(async () => true), request: jest.fn(async () => true) };
  const getManager = jest.fn(() => manager);
  const radio = new BleRadio({ manager: getManager, permission, timer });
  const context = await createNodeContext({ connect: async () => sql, radio, timer, askPin });
  const onLost = jest.fn();
  return Object.assign(rig, {
    context,
    link: context.link,
    store: context.store,
    downloader: new Downloader(context),
    manager,
    getManager,
    permission,
    phone: radio,
    onLost,
    connect: (options = {}) =>
      radio.connect(rig.presence.bleId, {
        requestLargeMtu: true,
        refreshServices: false,
        onLost,
        ...options,
      }),
    async leftovers() {
      await timer.advance(1000);
      return manager.leftovers;
    },
  });
}

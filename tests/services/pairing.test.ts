import { describe, expect, it, jest } from '@jest/globals';

import { decline, meet, removeDevice } from '@/services/pairing';
import { SimulatedPelagic } from '@/standin/pelagic/computer';

import { perdix, rigWith } from '../support/perdix';
import { createRig, faultOf } from '../support/rig';

const names = async ({ store }) => (await store.devices.list()).map((device) => device.customName);

async function rigWithPin() {
  const rig = await createRig(new SimulatedPelagic().logDives(1));
  rig.askPin = jest.fn(rig.askPin);
  return rig;
}

describe('removing a device', () => {
  it('asks for the PIN when it is added again at once, and not at a later download', async () => {
    const rig = await rigWithPin();
    await removeDevice(rig.context, await rig.pair());
    await rig.pair();
    expect(rig.askPin).toHaveBeenCalledTimes(2);
    await rig.restart();
    expect(await rig.download()).toMatchObject({ newCount: 1 });
    expect(rig.askPin).toHaveBeenCalledTimes(2);
  });

  it("leaves another computer's link open", async () => {
    const rig = await rigWith();
    const first = await rig.pair();
    await rig.pair(rig.radio.place(perdix(0, { serial: 'B0000002' })));
    await removeDevice(rig.context, first);
    await rig.timer.advance(5000);
    expect(rig.radio.openLinks).toHaveLength(1);
  });

  it('still says when its dives were downloaded, once it is added again', async () => {
    const rig = await rigWith(2);
    await rig.download();
    const { lastDownloadAt } = await rig.store.devices.get(rig.device.id);
    await removeDevice(rig.context, rig.device);
    await rig.timer.advance(60_000);
    expect(await rig.pair()).toMatchObject({ diveCount: 2, lastDownloadAt });
    expect(lastDownloadAt).not.toBeNull();
  });
});

describe('a computer that is met but not added', () => {
  it('leaves no device, no access code and no link', async () => {
    const rig = await rigWithPin();
    const { advertisedName } = rig.computer;
    await decline(rig.context, await meet(rig.context, { ...rig.presence, advertisedName }));
    await rig.timer.advance(5000);
    expect(await rig.store.devices.accessCode(advertisedName)).toBeNull();
    expect([await names(rig), rig.radio.openLinks]).toEqual([[], []]);
  });
});

describe('the names of two devices', () => {
  async function twoOfAKind() {
    const rig = await rigWith();
    const devices = [
      await rig.pair(),
      await rig.pair(rig.radio.place(perdix(0, { serial: 'B0000002' }))),
    ];
    return { rig, devices };
  }

  it('differ from the start, and cannot be made the same', async () => {
    const { rig, devices } = await twoOfAKind();
    const fault = await faultOf(rig.store.devices.rename(devices[1].id, 'perdix 2'));
    expect([fault.kind, await names(rig)]).toEqual(['bad-name', ['Perdix 2', 'Perdix 2 (2)']]);
  });

  it('differ when a removed one returns to find its name taken', async () => {
    const { rig, devices } = await twoOfAKind();
    await rig.store.devices.rename(devices[0].id, 'Main');
    await removeDevice(rig.context, devices[0]);
    await rig.store.devices.rename(devices[1].id, 'Main');
    await rig.pair();
    expect(await names(rig)).toEqual(['Main', 'Main (2)']);
  });
});

describe('what a driver is told of earlier meetings', () => {
  it.each([
    ['Perdix 2', 1],
    ['Perdix', 1],
    ['Teric', 0],
    ['%', 0],
  ])('under the name %s, it is %i of a Perdix 2', async (name, count) => {
    const rig = await rigWith();
    await rig.pair();
    expect(await rig.store.devices.identitiesNamed(name)).toHaveLength(count);
  });
});

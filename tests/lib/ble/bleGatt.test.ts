import { describe, expect, it, jest } from '@jest/globals';

import { CLASSIC } from '@/standin/shearwater/frames';

import { faultOf } from '../../support/rig';
import { bleError } from './fakeManager';
import { createPhoneRig, PLATFORMS } from './phoneRig';

const PLACE = { service: CLASSIC.service, uuid: CLASSIC.replies };
const SOURCE = { ...PLACE, mode: 'notify' };
const TARGET = { ...PLACE, withResponse: false };
const packets = (...firsts) => firsts.map((first) => Uint8Array.of(first));

describe.each(PLATFORMS)('ble gatt on %s: connecting', (platform) => {
  it('asks for priority and a large MTU apart from the connect, and uses what is granted', async () => {
    const rig = await createPhoneRig(platform);
    const gatt = await rig.connect();
    expect(
      rig.manager.calls.map(({ name, args }) => [name, name === 'connect' ? args[1] : args]),
    ).toEqual([
      ['connect', { timeout: 15_000 }],
      ['discover', []],
      ['priority', [1]],
      ['mtu', [512]],
    ]);
    expect(gatt.mtu).toBe(247);
    expect(gatt.services).toEqual(rig.computer.services);
  });

  it('connects when both requests are refused, or the MTU is not asked for', async () => {
    const rig = await createPhoneRig(platform);
    const systemsOwn = platform === 'android' ? 23 : 247;
    rig.manager.mishaps = { priority: [bleError(4)], mtu: [bleError(206)] };
    const gatt = await rig.connect();
    expect(gatt.mtu).toBe(systemsOwn);
    await gatt.disconnect();
    expect((await rig.connect({ requestLargeMtu: false })).mtu).toBe(systemsOwn);
    expect(rig.manager.callsOf('mtu')).toHaveLength(1);
  });

  it.each([
    ['connect', 'connect-failed', 15],
    ['discover', 'connect-failed', 30],
  ])('takes a hanging %s for %s after %i s', async (step, kind, seconds) => {
    const rig = await createPhoneRig(platform);
    rig.manager.mishaps[step] = ['hang'];
    expect((await faultOf(rig.connect())).kind).toBe(kind);
    expect(Math.floor(rig.timer.now() / 1000)).toBe(seconds);
    expect(await rig.leftovers()).toBe(0);
  });

  it('blames the pairing only when discovery hangs twice in a row', async () => {
    const rig = await createPhoneRig(platform);
    rig.manager.mishaps.discover = ['hang', bleError(300), 'hang', 'hang', 'hang'];
    const kinds = [];
    for (let tries = 0; tries < 5; tries++) {
      kinds.push((await faultOf(rig.connect())).kind);
      await rig.timer.advance(1000);
    }
    expect(kinds.map((kind) => kind === 'stale-pairing')).toEqual([
      false,
      false,
      false,
      true,
      false,
    ]);
  });

  it('pairs with a computer whose first discovery hangs', async () => {
    const rig = await createPhoneRig(platform);
    rig.manager.mishaps.discover = ['hang'];
    expect(await rig.pair()).toMatchObject({ model: 'Perdix 2' });
  });

  it.each([
    ['discover', 'connect-failed'],
    ['priority', 'link-lost'],
    ['mtu', 'link-lost'],
  ])('takes a drop during %s for %s, and only rejects', async (step, kind) => {
    const rig = await createPhoneRig(platform);
    rig.manager.mishaps[step] = [() => rig.manager.drop()];
    expect((await faultOf(rig.connect())).kind).toBe(kind);
    expect(await rig.leftovers()).toBe(0);
    expect(rig.onLost).not.toHaveBeenCalled();
  });

  it.each([0, 2, 100, 303, 312, 322])('obeys a Cancel at %i ms at once', async (ms) => {
    const rig = await createPhoneRig(platform);
    const cancel = new AbortController();
    if (ms === 0) cancel.abort();
    else rig.timer.after(ms, () => cancel.abort());
    expect((await faultOf(rig.connect({ signal: cancel.signal }))).kind).toBe('cancelled');
    expect(rig.timer.now()).toBe(ms);
    expect(await rig.leftovers()).toBe(0);
    expect(rig.onLost).not.toHaveBeenCalled();
  });
});

describe.each(PLATFORMS)('ble gatt on %s: operations', (platform) => {
  async function connected() {
    const rig = await createPhoneRig(platform);
    return Object.assign(rig, { gatt: await rig.connect() });
  }

  it('runs one operation at a time, and the packets of one write in one tick', async () => {
    const { gatt, manager } = await connected();
    const [, , value] = await Promise.all([
      gatt.subscribe(SOURCE, jest.fn()),
      gatt.write(TARGET, packets(1, 2, 3)),
      gatt.read(PLACE),
      gatt.write(TARGET, packets(4)),
    ]);
    const [{ at: start }] = manager.callsOf('monitor');
    expect(manager.calls.slice(4).map(({ name, at }) => `${name} ${at - start}`)).toEqual([
      'monitor 0',
      'write 500',
      'write 500',
      'write 500',
      'read 510',
      'write 520',
    ]);
    expect(manager.callsOf('write').map(({ args }) => args[1])).toEqual(packets(1, 2, 3, 4));
    expect(value).toEqual(Uint8Array.of(1, 2, 3));
  });

  it('uses the write type and receive mode that the driver names', async () => {
    const { gatt, manager, computer } = await connected();
    computer.services[PLACE.service][PLACE.uuid].push('write');
    await gatt.subscribe(SOURCE, jest.fn());
    await gatt.subscribe({ ...SOURCE, mode: 'indicate' }, jest.fn());
    await gatt.write(TARGET, packets(1));
    await gatt.write({ ...TARGET, withResponse: true }, packets(1));
    const kinds = manager.calls.slice(4).map(({ args }) => args[0]);
    expect(kinds).toEqual(['notification', 'indication', false, true]);
  });

  it.each([
    [bleError(403), 'link-lost'],
    [bleError(404), 'service-missing'],
    [bleError(403, { attErrorCode: 5 }), 'stale-pairing'],
    [bleError(403, { attErrorCode: 15 }), 'stale-pairing'],
  ])('rejects a subscription that fails as it settles (%#)', async (error, kind) => {
    for (const subscribeMs of [30, 490]) {
      const rig = await connected();
      Object.assign(rig.manager, { subscribeMs, mishaps: { monitor: [error] } });
      expect((await faultOf(rig.gatt.subscribe(SOURCE, jest.fn()))).kind).toBe(kind);
      expect(await rig.leftovers()).toBe(0);
    }
  });

  it('gives up the link when a subscription fails later', async () => {
    const rig = await connected();
    Object.assign(rig.manager, { subscribeMs: 800, mishaps: { monitor: [bleError(403)] } });
    await rig.gatt.subscribe(SOURCE, jest.fn());
    expect(await rig.leftovers()).toBe(0);
    expect(rig.onLost.mock.calls).toMatchObject([[{ kind: 'link-lost' }]]);
  });

  it('takes a failed write or read on a live link for no answer', async () => {
    const { gatt, manager, onLost } = await connected();
    manager.mishaps = { write: [bleError(401, { attErrorCode: 5 })], read: [bleError(3)] };
    expect((await faultOf(gatt.write(TARGET, packets(1, 2)))).kind).toBe('no-answer');
    expect((await faultOf(gatt.read(PLACE))).kind).toBe('no-answer');
    await gatt.write(TARGET, packets(3));
    expect(onLost).not.toHaveBeenCalled();
  });

  describe.each([true, false])('with the disconnection event first: %s', (isEventFirst) => {
    it.each([
      ['link-lost', (manager) => manager.drop()],
      ['stale-pairing', (manager) => manager.drop(bleError(201, { attErrorCode: 5 }))],
      ['bluetooth-off', (manager) => manager.switchOff()],
    ])('reports %s once, and to every call', async (kind, end) => {
      const rig = await connected();
      const { gatt, manager } = rig;
      await gatt.subscribe(SOURCE, jest.fn());
      Object.assign(manager, { isEventFirst, mishaps: { write: [() => end(manager)] } });
      const calls = [gatt.write(TARGET, packets(1)), gatt.read(PLACE)];
      const faults = await Promise.all(calls.map(faultOf));
      expect(faults).toMatchObject([{ kind }, { kind }]);
      expect(faults[0].message).not.toContain('AA:BB');
      expect(await rig.leftovers()).toBe(0);
      expect(rig.onLost.mock.calls).toMatchObject([[{ kind }]]);
    });
  });

  it('does not call its own disconnect a loss, nor end a later link with it', async () => {
    const rig = await connected();
    await rig.gatt.subscribe(SOURCE, jest.fn());
    rig.manager.mishaps.read = ['hang'];
    const reading = faultOf(rig.gatt.read(PLACE));
    await rig.timer.advance(100);
    await rig.gatt.disconnect();
    expect((await reading).kind).toBe('link-lost');
    const later = await rig.connect();
    await rig.gatt.disconnect();
    await rig.timer.advance(1000);
    await later.write(TARGET, packets(1));
    await later.disconnect();
    expect(await rig.leftovers()).toBe(0);
    expect(rig.onLost).not.toHaveBeenCalled();
  });

  it('does not wait for ever on a disconnect', async () => {
    const { gatt, manager, timer } = await connected();
    manager.mishaps.disconnect = ['hang'];
    const start = timer.now();
    await gatt.disconnect();
    expect(timer.now() - start).toBe(3000);
  });
});

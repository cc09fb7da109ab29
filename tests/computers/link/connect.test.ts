import { describe, expect, it, jest } from '@jest/globals';

import { Fault } from '@/models/fault';
import { pair } from '@/services/pairing';

import { pairedRig, perdix, rigWith } from '../../support/perdix';
import { expectInList, faultOf } from '../../support/rig';

const OTHER = { serial: 'B0000002' };
const noAnswer = () => new Fault('connect-failed', 'No answer');
const silentScan = (rig) => jest.spyOn(rig.radio, 'scan').mockReturnValue(() => {});

/** `before` may throw. Gives the attempts so far. */
function onConnect(rig, before = (_attempts) => {}) {
  const attempts = [];
  const connect = rig.radio.connect.bind(rig.radio);
  rig.radio.connect = async (bleId, options) => {
    attempts.push({ bleId, at: rig.timer.now(), ...options });
    before(attempts);
    return connect(bleId, options);
  };
  return attempts;
}

describe('link: finding a saved computer', () => {
  it('connects only once the computer is seen and the scan has stopped', async () => {
    const rig = await pairedRig(1);
    const steps = [];
    const scan = rig.radio.scan.bind(rig.radio);
    rig.radio.latencyMs = 3000;
    rig.radio.scan = (onSeen) => {
      const stop = scan((seen) => (steps.push('seen'), onSeen(seen)));
      return () => (steps.push('stopped'), stop());
    };
    onConnect(rig, () => void (steps.push('connect'), (rig.radio.latencyMs = 0)));
    expect(await rig.download()).toMatchObject({ newCount: 1 });
    expect(steps).toEqual(['seen', 'stopped', 'connect']);
  });

  it('reaches a computer that never advertises by its stored id', async () => {
    const rig = await pairedRig(1);
    silentScan(rig);
    expect(await rig.download()).toMatchObject({ newCount: 1 });
  });

  it('reaches one that the system holds, under a new id', async () => {
    const rig = await pairedRig(1);
    silentScan(rig);
    rig.presence.bleId = 'held';
    rig.radio.connectedDevices = async () => [{ bleId: 'held', cachedName: 'Perdix 2' }];
    expect(await rig.download()).toMatchObject({ newCount: 1 });
  });

  it('names the Location switch if that kept the computer from being found', async () => {
    const rig = await pairedRig();
    rig.presence.bleId = 'rotated';
    rig.radio.scan = (_onSeen, onFault) =>
      rig.timer.after(0, () => onFault(new Fault('location-off', 'No scan')));
    expect((await rig.download()).error.kind).toBe('location-off');
  });

  it('follows an id that rotates past a namesake, and stays one device', async () => {
    const rig = await pairedRig(2);
    const namesake = rig.radio.place(perdix(5, OTHER));
    rig.radio.presences.reverse();
    rig.presence.bleId = 'rotated';
    expect(await rig.download()).toMatchObject({ newCount: 2 });
    expect(await rig.store.devices.list()).toMatchObject([{ bleId: 'rotated' }]);
    expect(namesake.computer.sentDives).toEqual([]);
    const again = await pair(rig.context, { bleId: 'rotated', advertisedName: 'Perdix 2' });
    expect(again).toMatchObject({ isNew: false, device: { id: rig.device.id } });
  });

  it('reads no dive and sets no clock when another serial answers to the id', async () => {
    const rig = await pairedRig();
    const stranger = (rig.presence.computer = perdix(3, OTHER));
    expect((await rig.download()).error.kind).toBe('wrong-computer');
    expect((await faultOf(rig.link.writeClock(rig.device))).kind).toBe('wrong-computer');
    expect(stranger).toMatchObject({ sentDives: [], clockShiftMs: null });
    expect(rig.radio.openLinks).toEqual([]);
  });

  it("does not report a namesake's serial when Bluetooth is switched off next", async () => {
    const rig = await pairedRig();
    rig.radio.place(perdix(0, OTHER));
    rig.radio.presences.reverse();
    rig.presence.bleId = 'rotated';
    onConnect(rig, ({ length }) => {
      if (length === 2) throw new Fault('bluetooth-off', 'Switched off');
    });
    expect((await rig.download()).error.kind).toBe('bluetooth-off');
  });
});

describe('link: connecting', () => {
  it('tries three times, 1 s then 2.5 s apart, refreshing the services on the last', async () => {
    const rig = await rigWith(1);
    const attempts = onConnect(rig, ({ length }) => {
      if (length < 3) throw noAnswer();
    });
    expect(await rig.download()).toMatchObject({ newCount: 1 });
    expect(attempts).toMatchObject([
      { at: 0, refreshServices: false },
      { at: 1000, refreshServices: false },
      { at: 3500, refreshServices: true },
    ]);
    await rig.link.disconnect();
    expect(rig.radio.openLinks).toEqual([]);
  });

  it('gives up on an empty service list after three links, and leaves none open', async () => {
    const rig = await rigWith();
    rig.computer.services = {};
    const attempts = onConnect(rig, () => expect(rig.radio.openLinks).toEqual([]));
    expect((await faultOf(rig.pair())).kind).toBe('service-missing');
    expect([attempts.length, rig.radio.openLinks]).toEqual([3, []]);
  });

  it.each([
    ['a permission prompt', (rig) => (rig.radio.prepare = () => new Promise(() => {}))],
    ['the search', silentScan],
    ['the pause between tries', (rig) => (rig.radio.connect = () => Promise.reject(noAnswer()))],
    ['the handshake', (rig) => (rig.radio.interfere = () => 'drop')],
  ])('obeys Cancel at once during %s, with no link left open', async (_step, holdUp) => {
    const rig = await pairedRig(1);
    const cancel = new AbortController();
    holdUp(rig);
    rig.timer.after(500, () => cancel.abort());
    expect((await rig.download('full', { signal: cancel.signal })).state).toBe('cancelled');
    expect([rig.timer.now(), rig.radio.openLinks]).toEqual([500, []]);
  });

  it('does not try a stale pairing again', async () => {
    const rig = await pairedRig();
    const attempts = onConnect(rig, () => {
      throw new Fault('stale-pairing', 'Status 5');
    });
    expect([(await rig.download()).error.kind, attempts.length]).toEqual(['stale-pairing', 1]);
  });

  it('stops asking for a large MTU after two links have died of it', async () => {
    const rig = await rigWith(2);
    rig.radio.interfere = ({ bytes }) => (bytes.length > 62 - 3 ? 'lose-link' : undefined);
    const attempts = onConnect(rig);
    const states = [];
    for (let tries = 0; tries < 3; tries++) states.push((await rig.download()).state);
    expect(states).toEqual(['failed', 'failed', 'done']);
    expect(attempts.map(({ requestLargeMtu }) => requestLargeMtu)).toEqual([true, true, false]);
    await expectInList(rig);
  });

  it('keeps the large MTU for links that fall after carrying dives', async () => {
    const rig = await rigWith(8);
    for (let drops = 0; drops < 3; drops++) {
      rig.loseLinkAfterDives(2);
      await rig.download();
    }
    expect(await rig.download()).toMatchObject({ newCount: 8 });
    expect(rig.radio.openLinks[0].mtu).toBe(247);
  });

  it('downloads from a computer that has its characteristics under another service', async () => {
    const rig = await rigWith(1);
    rig.computer.services = { other: Object.assign({}, ...Object.values(rig.computer.services)) };
    expect(await rig.download()).toMatchObject({ newCount: 1 });
    await expectInList(rig);
  });

  it('passes over a decoy service, and repeats a command that came too early', async () => {
    const rig = await rigWith(1);
    const decoy = { firmware: ['write-without-response', 'notify'] };
    rig.computer.services = { decoy, ...rig.computer.services };
    rig.radio.interfere = () => (rig.timer.now() < 1500 ? 'drop' : undefined);
    const attempts = onConnect(rig);
    expect(await rig.download()).toMatchObject({ newCount: 1 });
    expect([attempts.length, rig.radio.violations]).toEqual([1, []]);
  });
});

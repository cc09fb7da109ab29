import { describe, expect, it, jest } from '@jest/globals';

import { Fault } from '@/models/fault';

import { pairedRig, perdix, rigWith } from '../../support/perdix';
import { faultOf } from '../../support/rig';

function watch(rig) {
  const watcher: any = { names: () => watcher.scan.computers.map((row) => row.advertisedName) };
  watcher.stop = rig.link.scan((scan) => (watcher.scan = scan));
  return watcher;
}

/** A scan whose advertisements the test sends by hand. */
async function scripted() {
  const rig = await rigWith();
  const stopRadio = jest.fn();
  const scan = jest.spyOn(rig.radio, 'scan').mockReturnValue(stopRadio);
  const watcher = watch(rig);
  await rig.timer.advance(10);
  await rig.timer.advance(10);
  const [onSeen, fail]: any = scan.mock.calls[0];
  const hear = (bleId, localName, cachedName = null) =>
    onSeen({ bleId, localName, cachedName, rssi: -60 });
  return { timer: rig.timer, watcher, hear, fail, stopRadio };
}

describe('link: the scan', () => {
  it('makes one named row of packets with no name, an empty one and a cached one', async () => {
    const { timer, watcher, hear } = await scripted();
    [null, '', 'Perdix 2', null].forEach((name) => hear('a', name));
    hear('a', '', 'Teric');
    hear('b', 'Peregrine', 'Teric');
    await timer.advance(1000);
    expect(watcher.names()).toEqual(['Perdix 2', 'Peregrine']);
  });

  it('trims, ignores case, takes the longest match, greys the unsupported, hides strangers', async () => {
    const { watcher, hear } = await scripted();
    const names = [' perdix 2  ', 'Peregrine TX', 'NERD', 'NERD 2', 'Ternary Buds', 'WH-1000XM4'];
    names.forEach((name) => hear(name, name));
    expect(watcher.scan.computers.map(({ label, isSupported }) => [label, isSupported])).toEqual([
      ['Shearwater Perdix 2', true],
      ['Shearwater Peregrine TX', true],
      ['Shearwater NERD', false],
      ['Shearwater NERD 2', true],
    ]);
  });

  it('keeps namesakes apart and in order, and drops a row that falls silent', async () => {
    const { timer, watcher, hear } = await scripted();
    const ids = () => watcher.scan.computers.map(({ bleId }) => bleId);
    ['a', 'b', 'c'].forEach((id) => hear(id, 'Perdix'));
    await timer.advance(6000);
    ['c', 'a'].forEach((id) => hear(id, 'Perdix'));
    expect(ids()).toEqual(['a', 'b', 'c']);
    await timer.advance(6000);
    expect(ids()).toEqual(['a', 'c']);
  });

  it('times out after 20 s without a supported computer, and stops the radio', async () => {
    const { timer, watcher, hear, stopRadio } = await scripted();
    await timer.advance(19_000);
    hear('old', 'Predator');
    expect(watcher.scan.state).toBe('scanning');
    await timer.advance(1000);
    expect([watcher.scan.state, watcher.names()]).toEqual(['timed-out', ['Predator']]);
    expect(stopRadio).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['location-off', { state: 'failed', fault: { kind: 'location-off' } }],
    ['permission-denied', { state: 'permission-denied' }],
  ] as const)('shows a scan that fails with %s', async (kind, expected) => {
    const { watcher, fail, stopRadio } = await scripted();
    fail(new Fault(kind, 'No scan'));
    expect(watcher.scan).toMatchObject(expected);
    expect(stopRadio).toHaveBeenCalledTimes(1);
  });

  it.each(['bluetooth-off', 'permission-denied'])('starts no scan while %s', async (state) => {
    const rig = await pairedRig();
    const scan = jest.spyOn(rig.radio, 'scan');
    rig.radio.setState(state);
    const watcher = watch(rig);
    await rig.timer.advance(30_000);
    expect(await rig.download()).toMatchObject({ state: 'failed', error: { kind: state } });
    expect([watcher.scan.state, scan.mock.calls]).toEqual([state, []]);
    rig.radio.setState('ready');
    await rig.timer.advance(1000);
    expect(watcher.names()).toEqual(['Perdix 2']);
  });

  it('starts no sixth scan within 30 s, and gives the late one its full 20 s', async () => {
    const rig = await rigWith();
    rig.radio.scanLimit = { starts: 5, withinMs: 31_000 };
    const starts = [];
    jest
      .spyOn(rig.radio, 'scan')
      .mockImplementation(() => (starts.push(rig.timer.now()), () => {}));
    let watcher;
    for (let retry = 0; retry < 6; retry++) {
      watcher?.stop();
      watcher = watch(rig);
      await rig.timer.advance(1000);
    }
    await rig.timer.advance(500);
    expect(watcher.scan).toMatchObject({ state: 'waiting', waitSec: 25 });
    await rig.timer.advance(43_500);
    expect(starts).toEqual([0, 1000, 2000, 3000, 4000, 31_000]);
    expect(watcher.scan.state).toBe('scanning');
  });

  it('lists a computer that the system holds, which does not advertise', async () => {
    const rig = await rigWith();
    rig.radio.connectedDevices = async () => [{ bleId: 'held', cachedName: 'Teric' }];
    const watcher = watch(rig);
    await rig.timer.advance(15_000);
    expect(watcher.names()).toEqual(['Perdix 2', 'Teric']);
  });

  it('does not keep a download waiting for a scan that is not allowed yet', async () => {
    const rig = await pairedRig(1);
    rig.radio.scanLimit = { starts: 1, withinMs: 31_000 };
    const watcher = watch(rig);
    await rig.timer.advance(1000);
    watcher.stop();
    expect(await rig.download()).toMatchObject({ newCount: 1 });
    expect(rig.timer.now()).toBeLessThan(5000);
  });

  it('gives a search that was frozen with the app its time again', async () => {
    const rig = await pairedRig(1);
    rig.presence.bleId = 'rotated';
    rig.radio.wakesComputers = rig.computer.isAwake = false;
    rig.timer.after(1000, () => rig.timer.suspend(60_000));
    rig.timer.after(64_000, () => (rig.computer.isAwake = true));
    expect(await rig.download()).toMatchObject({ newCount: 1 });
  });

  it('goes on after a connection that fails, however long that took', async () => {
    const rig = await rigWith();
    const watcher = watch(rig);
    await rig.timer.advance(1000);
    jest.spyOn(rig.radio, 'connect').mockImplementation(async () => {
      await rig.timer.advance(15_000);
      throw new Fault('connect-failed', 'No answer');
    });
    await faultOf(rig.pair());
    expect([watcher.scan.state, watcher.names()]).toEqual(['scanning', ['Perdix 2']]);
    rig.radio.place(perdix(0, { advertisedName: 'Teric' }));
    await rig.timer.advance(25_000);
    expect([watcher.scan.state, watcher.names()]).toEqual(['scanning', ['Perdix 2', 'Teric']]);
  });

  it.each(['before', 'after'])('shares the radio with a search that starts %s it', async (when) => {
    const rig = await pairedRig(1);
    let watcher = when === 'after' ? watch(rig) : null;
    rig.radio.latencyMs = 50;
    const prepare = rig.radio.prepare.bind(rig.radio);
    jest.spyOn(rig.radio, 'prepare').mockImplementationOnce(() => {
      rig.timer.after(0, () => (watcher ??= watch(rig)));
      return prepare();
    });
    expect(await rig.download()).toMatchObject({ state: 'done', newCount: 1 });
    await rig.timer.advance(15_000);
    expect(watcher.names()).toEqual(['Perdix 2']);
  });

  it.each([1, 2, 3])('leaves nothing running when report %i itself stops it', async (last) => {
    const rig = await rigWith();
    let reports = 0;
    const stop = rig.link.scan(() => ++reports === last && stop());
    await rig.timer.advance(2000);
    const chores = jest.spyOn(rig.timer, 'whenIdle');
    await rig.timer.advance(5000);
    expect([reports, chores.mock.calls]).toEqual([last, []]);
  });
});

import { describe, expect, it } from '@jest/globals';

import { Expander } from '@/computers/shearwater/expander';
import { readDeviceStatus } from '@/services/deviceStatus';
import { SimulatedShearwater } from '@/standin/shearwater/computer';
import { bytesToHex, hexToBytes, joinBytes } from '@/wire/bytes';

import { fixture } from '../../support/parserSuite';
import { perdix, SHORT } from '../../support/perdix';
import {
  asSortedHex,
  createRig,
  expectInList,
  faultOf,
  toComputer,
  toPhone,
} from '../../support/rig';
import { isClose, isDiveOpen, isRequest } from './requests';

const teric = () => new SimulatedShearwater({ modelNumber: 8, advertisedName: 'Teric' });

describe('shearwater: protocol', () => {
  it('frames a request as a real Perdix 2 was sent it', async () => {
    const rig = await createRig(perdix(1));
    const writes = [];
    rig.radio.interfere = (packet) => void (toComputer(packet) && writes.push(packet.bytes));
    await rig.download();
    expect(writes.map(bytesToHex)).toContain('0100ff010400228021c0');
  });

  it('expands the start of a real dive', () => {
    const expander = new Expander();
    expander.add(hexToBytes('887fc0319945568ffd'));
    expect(bytesToHex(expander.record)).toBe('10ff0019285547fd');
  });

  it('refuses a dive that expands without end', () => {
    const zeroRuns = hexToBytes('7fbfdfeff7fbfdfeff'.repeat(16));
    const expander = new Expander();
    expect(() => {
      for (let block = 0; block < 1000; block++) expander.add(zeroRuns);
    }).toThrow(/runs past/);
  });

  it('identifies the computer, with firmware of three digits', async () => {
    expect(await (await createRig(perdix())).pair()).toMatchObject({
      brand: 'Shearwater',
      model: 'Perdix 2',
      serial: 'A51F07C3',
      firmware: 'v102',
    });
  });

  it.each([
    ['the hardware code', [0x8060], 'Perdix 2'],
    ['the name', [0x8060, 0x8050], 'Peregrine'],
  ])('falls back on %s for the model', async (_source, refused, model) => {
    const computer = new SimulatedShearwater({ advertisedName: 'Peregrine' });
    refused.forEach((identifier) => computer.refusedIds.add(identifier));
    expect(await (await createRig(computer)).pair()).toMatchObject({ model });
  });

  it('stays the same computer when newer firmware states another model than was guessed', async () => {
    const rig = await createRig(perdix(1, { modelNumber: 6, advertisedName: 'Perdix' }));
    [0x8060, 0x8050].forEach((identifier) => rig.computer.refusedIds.add(identifier));
    await rig.download();
    rig.computer.refusedIds.clear();
    await rig.restart();
    expect(await rig.download()).toMatchObject({ state: 'done', skippedCount: 1 });
  });

  it('downloads a model that it does not know, under its advertised name', async () => {
    const options = { modelNumber: 40, advertisedName: 'Petrel 4' };
    const rig = await createRig(new SimulatedShearwater(options).logDives(1));
    expect(await rig.download()).toMatchObject({ newCount: 1 });
    expect(rig.device.model).toBe('Petrel 4');
  });

  it('notices a firmware update when there is a dive to fetch', async () => {
    const rig = await createRig(perdix(1));
    await rig.download();
    rig.computer.firmware = 'V103 Classic';
    rig.goDiving(1);
    await rig.download('smart');
    const dives = await rig.store.dives.get((await rig.store.dives.list()).map(({ id }) => id));
    expect(dives.map((dive) => dive.source.firmware)).toEqual(['v102', 'v103']);
  });

  it('refuses a log format that it does not know, and still sets the clock', async () => {
    const rig = await createRig(Object.assign(perdix(1), { offeredBase: 0xa0000000 }));
    expect(await rig.download()).toMatchObject({ error: { kind: 'unsupported-model' } });
    expect(await rig.link.writeClock(rig.device)).toBe('set');
  });

  it.each([0xc0000000, 0x90000000, 0xdd000000])(
    'downloads legacy records offered at %i',
    async (base) => {
      const computer = new SimulatedShearwater({ modelNumber: 3, advertisedName: 'Petrel' });
      computer.offeredBase = base;
      computer.dives = [fixture('shearwater', 'legacy-v8-vpm-ice').bytes];
      const rig = await createRig(computer);
      await rig.download();
      expect(await rig.storedRecords()).toEqual(asSortedHex(computer.dives));
    },
  );

  it('wraps and escapes the block number of a long dive', async () => {
    const rig = await createRig(perdix().logDives(1, { durationSec: 60 * 3600 }));
    expect(await rig.download()).toMatchObject({ newCount: 1 });
    expect(rig.link.connectionLog()).toContain('block 300');
  });

  it('reads a dive with a wrong check byte twice, and then keeps it', async () => {
    const rig = await createRig(perdix(1));
    rig.computer.dives[0][rig.computer.dives[0].length - 128 + 9] ^= 1;
    expect(await rig.download()).toMatchObject({ newCount: 1 });
    expect(rig.computer.sentDives).toHaveLength(2);
  });
});

describe('shearwater: whatever libdivecomputer accepts', () => {
  it('asks what it asks, in its order, on every connection', async () => {
    const rig = await createRig(perdix(1));
    await rig.download();
    await rig.restart();
    const requests = [];
    rig.radio.interfere = (packet) =>
      void (toComputer(packet) && requests.push(bytesToHex(packet.bytes.subarray(6, 9))));
    await rig.download('smart');
    expect(requests.slice(0, 5)).toEqual(['228010', '228011', '228060', '228021', '350034']);
  });

  it.each([
    ['count from 1', ([count, number]) => [count, number + 1]],
    ['are always the same', () => [1, 0]],
  ])('takes packets whose first two bytes %s', async (_what, prefix) => {
    const rig = await createRig(perdix(3), { mtu: 23 });
    rig.radio.interfere = (packet) =>
      toComputer(packet)
        ? undefined
        : { bytes: joinBytes([prefix(packet.bytes), packet.bytes.subarray(2)]) };
    await rig.download();
    await expectInList(rig);
  });

  it('takes every packet twice', async () => {
    const rig = await createRig(perdix(3), { mtu: 23 });
    rig.radio.interfere = (packet) => (toComputer(packet) ? undefined : 'repeat');
    await rig.download();
    await expectInList(rig);
  });

  it('waits 11 s for a block of the index', async () => {
    const rig = await createRig(perdix(1));
    rig.atPacket(3, { delayMs: 11_000 }, isRequest('36'));
    expect(await rig.download()).toMatchObject({ state: 'done', newCount: 1 });
  });

  it('steps over an empty block, but not for ever', async () => {
    const rig = await createRig(perdix(1));
    rig.computer.emptyBlocks = 2;
    await rig.download();
    await expectInList(rig);
    rig.computer.emptyBlocks = 100;
    await rig.restart();
    expect(await rig.download()).toMatchObject({ error: { kind: 'bad-reply' } });
  });

  async function changedAfterIndex(edit) {
    const rig = await createRig(perdix(2));
    rig.atPacket(0, () => void edit(rig.computer.dives), isDiveOpen);
    return rig;
  }

  it('keeps a record that does not start when its slot says', async () => {
    const rig = await changedAfterIndex((dives) => dives[0][15]++);
    expect(await rig.download()).toMatchObject({ newCount: 2, goneCount: 0 });
    await expectInList(rig);
  });

  it('does not save a dive twice because it has overwritten another', async () => {
    const rig = await changedAfterIndex((dives) => (dives[0] = dives[1]));
    expect(await rig.download()).toMatchObject({ newCount: 1, goneCount: 1 });
  });

  it('keeps a record that fails its check byte in another way each time', async () => {
    const rig = await createRig(perdix(1));
    const [dive] = rig.computer.dives;
    rig.radio.interfere = (packet) => void (isDiveOpen(packet) && dive[dive.length - 128 + 9]++);
    expect(await rig.download()).toMatchObject({ newCount: 1 });
    expect(rig.computer.sentDives).toHaveLength(3);
  });

  it('takes the second copy of a record whose first fails its check byte', async () => {
    const rig = await createRig(perdix(1));
    let opens = 0;
    rig.radio.interfere = (packet) =>
      void (isDiveOpen(packet) && opens++ < 2 && (rig.computer.dives[0][200] ^= 1));
    await rig.download();
    await expectInList(rig);
  });

  it('does not take the late refusal of a clock read for that of the next read', async () => {
    const rig = await createRig(perdix(1));
    rig.computer.refusedIds.add(0x9030);
    const device = await rig.pair();
    rig.atPacket(0, { delayMs: 2500 }, toPhone);
    expect((await readDeviceStatus(rig.context, device)).clockDriftSec).toBeNull();
    const [link] = rig.radio.openLinks;
    expect(await rig.download()).toMatchObject({ state: 'done', newCount: 1 });
    expect(rig.radio.openLinks[0]).toBe(link);
  });
});

describe('shearwater: the Close after a dive', () => {
  // The first Close of a download is the index page's.
  it('keeps the last record if the link falls on it', async () => {
    const rig = await createRig(perdix(1));
    rig.atPacket(1, 'lose-link', isClose);
    expect(await rig.download()).toMatchObject({ state: 'done', newCount: 1 });
    expect(await rig.storedRecords()).toEqual(asSortedHex(rig.computer.dives));
  });

  it('does not read an earlier record again if the link falls on it', async () => {
    const rig = await createRig(perdix(2));
    rig.atPacket(1, 'lose-link', isClose);
    expect(await rig.download()).toMatchObject({ state: 'failed', error: { kind: 'link-lost' } });
    expect(await rig.download()).toMatchObject({ state: 'done', newCount: 2 });
    expect(rig.computer.sentDives).toHaveLength(2);
  });

  it('keeps no record that fails its checks if the link falls on it', async () => {
    const rig = await createRig(perdix(1));
    rig.computer.dives[0][200] ^= 1;
    rig.atPacket(1, 'lose-link', isClose);
    expect(await rig.download()).toMatchObject({ state: 'failed', error: { kind: 'link-lost' } });
    rig.computer.dives[0][200] ^= 1;
    await rig.download();
    expect(await rig.storedRecords()).toEqual(asSortedHex(rig.computer.dives));
  });

  /** A Smart Download on it reads the first of its two index pages only. */
  async function withOneNewDive() {
    const rig = await createRig(perdix(50));
    await rig.download();
    rig.goDiving(1, SHORT);
    return rig;
  }

  it('hides no index page from the next download if it is lost', async () => {
    const rig = await withOneNewDive();
    rig.atPacket(1, 'drop', isClose);
    expect(await rig.download('smart')).toMatchObject({ newCount: 1 });
    expect(await rig.download('full')).toMatchObject({ state: 'done', skippedCount: 51 });
  });

  it('hides none either if it is never sent, as no Open was answered', async () => {
    const rig = await withOneNewDive();
    let isReplyLost = false;
    rig.radio.interfere = (packet) => {
      if (toComputer(packet)) isReplyLost = isDiveOpen(packet);
      else if (isReplyLost) return 'drop';
    };
    expect(await rig.download('smart')).toMatchObject({ state: 'done', owedCount: 1 });
    rig.radio.interfere = null;
    expect(await rig.download('full')).toMatchObject({ newCount: 1, skippedCount: 50 });
  });
});

describe('shearwater: clock', () => {
  it.each([0, 345, -210, 780])('sets a Teric in a zone of %i minutes', async (utcOffsetMin) => {
    const rig = await createRig(teric(), { utcOffsetMin });
    const device = await rig.pair();
    await rig.link.writeClock(device);
    expect(Math.abs(rig.computer.clockShiftMs - utcOffsetMin * 60_000)).toBeLessThan(2000);
    const { clockDriftSec } = await readDeviceStatus(rig.context, device);
    expect(Math.abs(clockDriftSec)).toBeLessThanOrEqual(2);
  });

  it("calls the result unknown if the link falls between the Teric's writes", async () => {
    const rig = await createRig(teric());
    const device = await rig.pair();
    rig.atPacket(1, 'lose-link', toComputer);
    expect(await faultOf(rig.link.writeClock(device))).toMatchObject({ kind: 'clock-unknown' });
  });

  it('measures the drift of a clock that ticks', async () => {
    const rig = await createRig(perdix(), { utcOffsetMin: 60 });
    rig.computer.clockShiftMs = 3_600_000 - 95_000;
    const status = await readDeviceStatus(rig.context, await rig.pair());
    expect(status).toEqual({ batteryVolts: null, clockDriftSec: -95 });
  });

  it('reports no drift when the read is refused, unanswered, early or stuck', async () => {
    const driftAfter = async (prepare) => {
      const rig = await createRig(perdix());
      const device = await rig.pair();
      prepare(rig);
      return (await readDeviceStatus(rig.context, device)).clockDriftSec;
    };
    const stick = (rig) =>
      rig.atPacket(1, () => void (rig.computer.clockShiftMs = -1000), toComputer);
    expect(await driftAfter((rig) => rig.computer.refusedIds.add(0x9030))).toBeNull();
    expect(await driftAfter((rig) => rig.atPacket(0, 'drop'))).toBeNull();
    expect(await driftAfter((rig) => (rig.computer.clockShiftMs = -1.5e12))).toBeNull();
    expect(await driftAfter(stick)).toBeNull();
  });
});

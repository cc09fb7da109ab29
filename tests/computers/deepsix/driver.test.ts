import { describe, expect, it } from '@jest/globals';

import { recognise } from '@/computers/catalog';
import { SimulatedDeepSix } from '@/standin/deepsix/computer';
import { bytesToHex } from '@/wire/bytes';

import { createRig, expectInList, faultOf, toComputer, toPhone } from '../../support/rig';

const SHORT = { durationSec: 60 };
const COUNTED = { name: 'Crest-CR4', firmware: 'C01-5C' };
const INDEXES = [
  ['counted', COUNTED],
  ['linked', {}],
] as const;
const watch = (count = 0, options = {}) => new SimulatedDeepSix(options).logDives(count, SHORT);
const isBlock = (packet) => toPhone(packet) && bytesToHex(packet.bytes).startsWith('c10301');

function recordRequests(rig) {
  const requests = [];
  rig.radio.interfere = (packet) =>
    void (toComputer(packet) && requests.push(bytesToHex(packet.bytes)));
  return requests;
}

describe('deepsix: names', () => {
  it.each([
    ['EXCURSION', 'Deep Six Excursion', true],
    ['Excursion ', 'Deep Six Excursion', true],
    ['Crest-CR4', 'Crest CR-4', true],
    ['CENTAURI', 'Genesis Centauri', true],
    ['ALPHA', 'Scorpena Alpha', true],
    ['TC1', 'Tusa TC1', false],
  ])('takes %s for a %s', (name, label, isSupported) => {
    expect(recognise(name)).toMatchObject({ label, isSupported, family: { id: 'deepsix' } });
  });

  it.each(['Crest', 'Crest-CR5L', 'ALPHA 2', 'Alphabet', 'TC10', 'EXCURSION LE'])(
    'leaves %s alone',
    (name) => expect(recognise(name)).toBeNull(),
  );
});

describe('deepsix: identity', () => {
  it('waits, prepares, and asks as other clients do', async () => {
    const rig = await createRig(watch(0, { ...COUNTED, serial: 'CBK20400042' }));
    const requests = recordRequests(rig);
    expect(await rig.pair()).toMatchObject({
      key: 'deepsix:0:CBK20400042',
      brand: 'Crest',
      model: 'CR-4',
      firmware: 'C01-5C',
    });
    expect(requests).toEqual(['b028000027', 'a00101005d', 'a00201005c', 'a00301005b']);
    expect(rig.timer.pausedMs).toBe(300);
  });

  it('still downloads a watch that answers nothing until it is asked for its hardware', async () => {
    const rig = await createRig(watch(2));
    await rig.pair();
    await rig.restart();
    let wasAsked = false;
    rig.radio.interfere = ({ bytes }) => {
      wasAsked ||= bytesToHex(bytes).startsWith('a001');
      return bytes[0] === 0xc0 && !wasAsked ? 'drop' : undefined;
    };
    expect(await rig.download()).toMatchObject({ newCount: 2, isUnfinished: false });
  });

  it('does not take another unit of the same name for this one', async () => {
    const rig = await createRig(watch(1));
    await rig.pair();
    rig.computer.serial = 'DBK21100999';
    await rig.timer.advance(10_000);
    expect(await rig.download()).toMatchObject({ error: { kind: 'wrong-computer' } });
  });

  it('counts the slots of a CR-4 whatever its firmware', async () => {
    const rig = await createRig(watch(2, { ...COUNTED, firmware: 'C01-6A' }));
    await rig.download();
    await expectInList(rig);
  });

  it('keeps old dives, once each, after the update that changes the index', async () => {
    const rig = await createRig(watch(2, { firmware: 'D01-5C' }));
    await rig.download();
    rig.computer.firmware = 'D01-6A';
    rig.goDiving(1, SHORT);
    expect(await rig.download()).toMatchObject({ newCount: 1, skippedCount: 2 });
  });
});

describe('deepsix: frames', () => {
  it.each([
    ['a header', 163, 128],
    ['a block', 185, 200],
  ])('says that the MTU is too small for %s', async (_what, mtu, blockSize) => {
    const rig = await createRig(watch(0, { ...COUNTED, blockSize }).logDives(1), { mtu });
    expect(await rig.download()).toMatchObject({ error: { kind: 'mtu-too-small' } });
  });

  it('joins frames that come in pieces', async () => {
    const rig = await createRig(watch(2, { splitsFrames: true }), { mtu: 23 });
    await rig.download();
    await expectInList(rig);
  });

  it('ignores bytes after the checksum', async () => {
    const rig = await createRig(watch(2));
    rig.radio.interfere = (packet) =>
      toPhone(packet) ? { bytes: Uint8Array.of(...packet.bytes, 0, 0) } : undefined;
    await rig.download();
    await expectInList(rig);
  });

  /** Each request is answered only after a while, so that what is stale comes first. */
  function sluggish(computer, beforeAnswer = (_host, _data) => undefined) {
    const accept = computer.accept.bind(computer);
    computer.accept = (host) => {
      const session = accept(host);
      return {
        onSubscribe: () => session.onSubscribe(),
        onWrite(uuid, data) {
          beforeAnswer(host, data);
          host.timer.after(100, () => session.onWrite(uuid, data));
        },
      };
    };
    return computer;
  }

  it('takes no late block for the next, although a block does not name its offset', async () => {
    const rig = await createRig(sluggish(watch().logDives(1)));
    await rig.pair();
    // Long enough for both repeats, so that three replies come.
    rig.atPacket(2, { delayMs: 12_000 }, isBlock);
    await rig.download();
    expect(rig.link.connectionLog()).toMatch(/> profile.*> serial.*> profile/s);
    await expectInList(rig);
  });

  it('takes no block that comes again after the next request', async () => {
    let stale = null;
    const computer = sluggish(watch().logDives(1), (host) => {
      if (stale) host.notify(stale.uuid, stale.bytes);
      stale = null;
    });
    const rig = await createRig(computer);
    rig.atPacket(2, (packet) => void (stale = packet), isBlock);
    await rig.download();
    await expectInList(rig);
  });

  it('accepts two blocks that truly are the same', async () => {
    const computer = watch(0, { ...COUNTED, blockSize: 120 }).logDives(1);
    computer.dives[0].copyWithin(156 + 120, 156, 156 + 120);
    const rig = await createRig(computer);
    await rig.download();
    await expectInList(rig);
  });
});

describe.each(INDEXES)('deepsix: the %s index', (_name, options) => {
  it('goes on past a header of the wrong size', async () => {
    const rig = await createRig(watch(3, options));
    const [oldest, damaged, newest] = rig.computer.dives;
    damaged.set([100, 1], 2);
    expect(await rig.download()).toMatchObject({ unreadableCount: 1, isUnfinished: false });
    await expectInList(rig, [oldest, newest]);
  });

  it('keeps what came when the oldest slots are silent, and says that it is not all', async () => {
    const rig = await createRig(watch(12, options));
    const { dives, silent } = rig.computer;
    [...dives.slice(0, 8), dives[10]].forEach((dive) => silent.add(dive));
    expect(await rig.download()).toMatchObject({ newCount: 3, isUnfinished: true });
    expect(rig.link.connectionLog().match(/> header/g)).toHaveLength(3 + 4 * 3);
    silent.clear();
    expect(await rig.download('smart')).toMatchObject({ newCount: 9, isUnfinished: false });
  });

  it('does not blame the slots when the whole watch falls silent', async () => {
    const rig = await createRig(watch(3, options));
    await rig.pair();
    let isSilent = false;
    rig.radio.interfere = ({ bytes }) =>
      (isSilent ||= bytesToHex(bytes).startsWith('c002')) ? 'drop' : undefined;
    expect(await rig.download()).toMatchObject({ state: 'failed', error: { kind: 'no-answer' } });
  });

  it('names a dive whose blocks are empty, and does not ask for ever', async () => {
    const rig = await createRig(watch(1, options));
    rig.radio.interfere = (packet) =>
      isBlock(packet) ? { bytes: Uint8Array.of(0xc1, 3, 1, 0, 0x3a) } : undefined;
    expect(await rig.download()).toMatchObject({ failedStartTimes: ['2025-03-14T09:30:00+02:00'] });
  });

  it('keeps the header of a dive whose size is impossible', async () => {
    const rig = await createRig(watch(1, options));
    rig.computer.dives[0].fill(0xff, 8, 12);
    expect(await rig.download()).toMatchObject({ newCount: 1 });
    expect(await rig.store.dives.list()).toMatchObject([{ durationSec: 60 }]);
  });

  it('keeps two dives that start in the same second', async () => {
    const rig = await createRig(watch(0, options).logDives(2, { ...SHORT, startSec: 1e9 }));
    expect(await rig.download()).toMatchObject({ newCount: 2 });
  });

  async function interrupted(count, done) {
    const rig = await createRig(watch(count, options));
    await rig.pair();
    rig.loseLinkAfterDives(done);
    expect(await rig.download('smart')).toMatchObject({ state: 'failed' });
    await rig.restart();
    return rig;
  }

  it('takes as few requests to find its place after 60 dives as after 10', async () => {
    const costs = [];
    for (const done of [10, 60]) {
      const rig = await interrupted(done + 3, done);
      rig.goDiving(1, SHORT);
      const requests = recordRequests(rig);
      await rig.download('smart');
      await expectInList(rig);
      costs.push(requests.length);
    }
    expect(costs[1]).toBe(costs[0]);
  });

  it.each([0, 9])('misses nothing when dive %i has left since, and two have come', async (at) => {
    const rig = await interrupted(14, 9);
    const removed = rig.computer.dives.splice(at, 1);
    rig.goDiving(2, SHORT);
    expect(await rig.download('smart')).toMatchObject({ owedCount: 0, isUnfinished: false });
    await expectInList(rig, [...rig.computer.dives, ...(at ? removed : [])]);
  });

  it.each([
    ['goes on from the block that was lost', 0, 'e8030000'],
    ['starts another dive from its first block', 1, '00000000'],
  ])('after a lost link, %s', async (_what, newDives, offset) => {
    const rig = await createRig(watch(0, options).logDives(1));
    rig.atPacket(5, 'lose-link', isBlock);
    await rig.download();
    await rig.restart();
    rig.goDiving(newDives);
    const requests = recordRequests(rig);
    await rig.download('smart');
    expect(requests.find((hex) => hex.startsWith('c00301')).slice(12, 20)).toBe(offset);
    await expectInList(rig);
  });
});

describe('deepsix: clock', () => {
  it('sends the local date, the time, and then saves', async () => {
    const rig = await createRig(watch(), { utcOffsetMin: -660 });
    const device = await rig.pair();
    const requests = recordRequests(rig);
    await rig.link.writeClock(device);
    expect(requests.map((hex) => hex.slice(0, -2))).toEqual([
      'b00100031a060e',
      'b0030003170001',
      'b027000100',
    ]);
  });

  it('sets the date again if midnight comes before the time is set', async () => {
    const rig = await createRig(watch(), { utcOffsetMin: 839 });
    const device = await rig.pair();
    await rig.timer.advance(57_000);
    const isDateEcho = (packet) => bytesToHex(packet.bytes).startsWith('b10100');
    rig.atPacket(0, { delayMs: 4000 }, isDateEcho);
    await rig.link.writeClock(device);
    expect(Math.abs(rig.computer.clockShiftMs - 839 * 60_000)).toBeLessThan(1000);
  });

  it('takes a late echo of the first try for no refusal', async () => {
    const rig = await createRig(watch());
    const device = await rig.pair();
    rig.atPacket(1, { delayMs: 7000 }, toPhone);
    expect(await rig.link.writeClock(device)).toBe('set');
  });

  it('calls the result unknown if the save is not answered', async () => {
    const rig = await createRig(watch());
    const device = await rig.pair();
    rig.radio.interfere = ({ bytes }) =>
      bytesToHex(bytes).startsWith('b127') ? 'drop' : undefined;
    expect(await faultOf(rig.link.writeClock(device))).toMatchObject({ kind: 'clock-unknown' });
  });
});

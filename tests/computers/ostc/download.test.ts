import { describe, expect, it } from '@jest/globals';

import { scriptDive } from '@/standin/diveScript';
import { withStubProfile } from '@/standin/ostc/logbook';
import { joinBytes } from '@/wire/bytes';

import { createRig } from '../../support/rig';
import { faultless, isData, isWrite, ostc, outcome, SHORT, watch } from './ostcRig';

const counterOf = (dive) => dive[80] + 256 * dive[81];
const sentCounters = (rig) => rig.computer.sentDives.map(counterOf);
const isEndOfDive = (packet) => isData(packet) && packet.bytes.at(-2) === 0xfd;

describe('ostc: the index', () => {
  it('walks a wrapped ring from the highest counter', async () => {
    const rig = await createRig(ostc());
    const numbers = [254, 255, 256, 257, 258];
    rig.computer.dives = numbers.map((number) => rig.computer.encode(scriptDive(number, SHORT)));
    await rig.download();
    expect(sentCounters(rig)).toEqual(numbers.reverse());
  });

  it('walks an OSTC 4 by slot, whatever its counters say', async () => {
    const rig = await createRig(ostc(3, { modelNumber: 67 }));
    rig.computer.dives.reverse();
    await rig.download();
    expect(sentCounters(rig)).toEqual([1, 2, 3]);
  });

  it('knows the same dives in the full headers and, after an update, in the compact index', async () => {
    const rig = await createRig(ostc(3, { firmware: '1.80' }));
    rig.computer.lackedCommands.add(0x6d);
    expect(await outcome(rig)).toEqual(faultless(rig));
    rig.computer.lackedCommands.clear();
    rig.goDiving(1, SHORT);
    expect(await rig.download()).toMatchObject({ newCount: 1, skippedCount: 3 });
  });

  it('keeps two dives that differ only in their counters', async () => {
    const alike = { ...SHORT, startSec: Date.UTC(2000, 0, 1, 0, 5) / 1000, maxDepthM: 9 };
    const rig = await createRig(ostc().logDives(2, alike));
    expect(await rig.download()).toMatchObject({ newCount: 2 });
    expect(await rig.download()).toMatchObject({ newCount: 0, skippedCount: 2 });
  });

  it.each([
    [[0xf0, 0xff, 0xff], 1],
    [[2, 0, 0], 3],
  ])('counts an entry of length %j in slot %i and never asks for it', async (length, slot) => {
    const rig = await createRig(ostc(4));
    rig.computer.dives[slot].set(length, 9);
    rig.computer.dives[slot][81] = 0x7f;
    expect(await rig.download('smart')).toMatchObject({ newCount: 3, unreadableCount: 1 });
    expect(sentCounters(rig)).toEqual([4, 3, 2, 1].filter((counter) => counter !== slot + 1));
    const isNewest = slot === 3;
    expect(await rig.download('smart')).toMatchObject({ unreadableCount: Number(isNewest) });
  });

  it('reads the index again before it believes that an entry is corrupt', async () => {
    const rig = await createRig(ostc(2));
    const spoil = ({ bytes }) => ({ bytes: bytes.map((byte, at) => (at === 3 ? 0x7f : byte)) });
    rig.atPacket(0, spoil, (packet) => isData(packet) && packet.bytes[0] === 0x6d);
    expect(await rig.download()).toMatchObject({ newCount: 2, unreadableCount: 0 });
  });

  it('gets a dive whose entry was garbled in transit with the next download', async () => {
    const rig = await createRig(ostc(2));
    const spoil = ({ bytes }) => ({ bytes: bytes.map((byte, at) => (at === 7 ? byte + 1 : byte)) });
    rig.atPacket(0, spoil, (packet) => isData(packet) && packet.bytes[0] === 0x6d);
    expect(await rig.download()).toMatchObject({ newCount: 1, owedCount: 1 });
    expect(await rig.download('smart')).toMatchObject({ newCount: 1, owedCount: 0 });
  });
});

describe('ostc: records', () => {
  it('keeps the stub of an overwritten profile, and does not double a dive that becomes one', async () => {
    const rig = await createRig(ostc(2));
    const [first, second] = rig.computer.dives;
    rig.computer.overwritten.add(first);
    expect(await outcome(rig)).toEqual(faultless(rig, [withStubProfile(first), second]));
    rig.computer.overwritten.add(second);
    expect(await outcome(rig)).toEqual(faultless(rig, [withStubProfile(first), second]));
  });

  it.each([{ firmware: '2.20' }, { modelNumber: 67 }])(
    'keeps the header of a stale profile on %j',
    async (options) => {
      const rig = await createRig(ostc(1, options));
      const [dive] = rig.computer.dives;
      rig.computer.overwritten.add(dive);
      expect(await outcome(rig)).toEqual(faultless(rig, [dive.slice(0, 256)]));
      expect(rig.computer.sentDives).toHaveLength(1);
    },
  );

  it('keeps the header alone if the two lengths differ on two readings', async () => {
    const rig = await createRig(ostc(1));
    rig.computer.dives[0][256] ^= 1;
    expect(await outcome(rig)).toEqual(faultless(rig, [rig.computer.dives[0].slice(0, 256)]));
    expect(rig.computer.sentDives).toHaveLength(2);
  });

  it('keeps an empty profile', async () => {
    const rig = await createRig(ostc(1));
    rig.computer.dives[0] = joinBytes([rig.computer.dives[0].subarray(0, 256), [0xfd, 0xfd]]);
    rig.computer.dives[0].set([5, 0, 0], 9);
    expect(await outcome(rig)).toEqual(faultless(rig));
  });

  it.each([
    ['the time', 14],
    ['the counter', 80],
    ['the closing mark', 255],
    ['the length', 256],
    ["a sample's count", 284],
    ['the end mark', -2],
  ])('reads a dive again if %s is garbled in transit', async (_what, offset) => {
    const rig = await createRig(ostc(1), { mtu: 23 });
    const [dive] = rig.computer.dives;
    const at = (offset + dive.length) % dive.length;
    await rig.pair();
    const writes = watch(rig, isWrite);
    const noteWrite = rig.radio.interfere;
    const garble = ({ bytes }) => ({ bytes: bytes.map((x, i) => (i === at % 20 ? x ^ 0x45 : x)) });
    let seen = 0;
    rig.radio.interfere = (packet) => {
      noteWrite(packet);
      const isTarget = writes.length === 3 && isData(packet) && seen++ === Math.floor(at / 20);
      return isTarget ? garble(packet) : undefined;
    };
    expect(await outcome(rig)).toEqual(faultless(rig));
    expect(rig.computer.sentDives).toHaveLength(2);
  });

  it('never accepts a short record, though it ends in the end mark and the prompt', async () => {
    const rig = await createRig(ostc(1));
    rig.radio.interfere = (packet) =>
      isEndOfDive(packet) ? { bytes: packet.bytes.subarray(3) } : undefined;
    expect(await rig.download()).toMatchObject({
      newCount: 0,
      owedCount: 1,
      failedStartTimes: ['2025-03-14T09:30:00'],
    });
  });

  it('keeps a dive whose profile is damaged in memory, after reading it twice', async () => {
    const rig = await createRig(ostc(2));
    rig.computer.dives[1][284] = 0x7f;
    expect(await rig.download()).toMatchObject({ newCount: 2, unreadableCount: 0 });
    expect(sentCounters(rig)).toEqual([2, 2, 1]);
  });

  it('gets back in step for the next dive after one that ran out of tries', async () => {
    const rig = await createRig(ostc(2));
    rig.radio.interfere = (packet) =>
      isEndOfDive(packet) && counterOf(rig.computer.sentDives.at(-1)) === 2
        ? { bytes: joinBytes([[0x66], packet.bytes]) }
        : undefined;
    await rig.download();
    expect(await outcome(rig)).toEqual(faultless(rig, rig.computer.dives.slice(0, 1)));
  });
});

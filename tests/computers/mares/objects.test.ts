import { describe, expect, it } from '@jest/globals';

import { joinBytes } from '@/wire/bytes';

import { fixture } from '../../support/parserSuite';
import { createRig, toComputer, toPhone } from '../../support/rig';
import { expectRecords, maresWith, SHORT } from './support';

const isFullSegment = (packet) => toPhone(packet) && packet.bytes.length === 244;
const timesOpened = (rig, name) => rig.link.connectionLog().split(`> open ${name}`).length - 1;

describe('mares: objects', () => {
  it('opens the object again after a lost segment, rather than repeat the command', async () => {
    const rig = await createRig(maresWith(1, 'Puck4'));
    rig.atPacket(3, 'drop', isFullSegment);
    await rig.download();
    expect(timesOpened(rig, '3000/3')).toBe(2);
    await expectRecords(rig);
  });

  it.each([
    ['command', toComputer, 1],
    ['reply', toPhone, 2],
  ])('repeats a segment for a Genius, whose %s was lost', async (_name, matches, openings) => {
    const rig = await createRig(maresWith(1, 'Genius'));
    await rig.pair();
    rig.atPacket(5, 'drop', (packet) => matches(packet) && timesOpened(rig, '3000/3') > 0);
    await rig.download();
    expect(timesOpened(rig, '3000/3')).toBe(openings);
    await expectRecords(rig);
  });

  it('does not take the answer for another object as a refusal of this one', async () => {
    const rig = await createRig(maresWith(2, 'Genius'));
    await rig.pair();
    const refusalOfAnother = Uint8Array.of(0x80, 0x07, 0x30, 2, ...new Uint8Array(12), 0xea);
    rig.atPacket(
      0,
      { bytes: refusalOfAnother },
      ({ bytes }) => bytes[0] === 0x41 && bytes[2] === 0x30,
    );
    expect(await rig.download()).toMatchObject({ newCount: 2, goneCount: 0 });
  });

  it('does not take the late refusal of a repeated segment for a dive that is gone', async () => {
    const rig = await createRig(maresWith(1, 'Genius'));
    await rig.pair();
    let replies = 0;
    rig.radio.interfere = (packet) => {
      if (!toPhone(packet) || timesOpened(rig, '3000/3') === 0) return undefined;
      if (packet.bytes[1] === 0x80 && packet.bytes.length === 18) return { delayMs: 9000 };
      return ++replies === 5 ? 'drop' : { delayMs: 10 };
    };
    expect(await rig.download()).toMatchObject({ newCount: 1, goneCount: 0 });
  });

  it('finds the dives of a computer whose count is erased', async () => {
    const rig = await createRig(maresWith(5, 'Sirius', { announcedCount: 0xffff }));
    expect(await rig.download()).toMatchObject({ newCount: 5, goneCount: 0 });
  });

  it('reads a scuba record in freedive mode as it stands', async () => {
    const rig = await createRig(maresWith(1, 'Sirius'));
    rig.computer.dives[0][0x0c] = 5;
    await rig.download();
    await expectRecords(rig);
  });

  it('fetches a profile again that fails its checksums', async () => {
    const rig = await createRig(maresWith(1, 'Sirius'));
    const flip = ({ bytes }) => ({ bytes: bytes.map((byte, at) => (at === 20 ? byte ^ 1 : byte)) });
    rig.atPacket(0, flip, isFullSegment);
    await rig.download();
    await expectRecords(rig);
  });

  it('keeps a profile that is garbled twice as unreadable, and goes on', async () => {
    const rig = await createRig(maresWith(3, 'Sirius'));
    rig.computer.dives[1][204] ^= 1;
    expect(await rig.download()).toMatchObject({ state: 'done', newCount: 2, unreadableCount: 1 });
    expect(timesOpened(rig, '3001/3')).toBe(2);
  });

  it('reads a profile of more than 65,535 bytes', async () => {
    const rig = await createRig(maresWith(0, 'Quad Ci').logDives(1, { durationSec: 9000 }));
    expect(rig.computer.dives[0].length).toBeGreaterThan(66_000);
    await rig.download();
    await expectRecords(rig);
  });

  it('refuses an object that is announced as gigabytes', async () => {
    const rig = await createRig(maresWith(1, 'Sirius'));
    await rig.pair();
    rig.radio.interfere = ({ bytes }) =>
      bytes[0] === 0x41 ? { bytes: bytes.map((byte, at) => (at === 7 ? 0x7f : byte)) } : undefined;
    expect((await rig.download()).error).toMatchObject({
      kind: 'bad-reply',
      message: expect.stringContaining('announces'),
    });
  });

  it('goes on past a freedive session, and keeps it', async () => {
    const computer = maresWith(1, 'Sirius');
    computer.dives.push(fixture('mares', 'sirius-freedive').bytes);
    const rig = await createRig(computer.logDives(1, SHORT));
    expect(await rig.download()).toMatchObject({ newCount: 3 });
    await expectRecords(rig);
  });

  it.each(['Genius', 'Sirius'])('counts what a %s refuses or garbles', async (product) => {
    const rig = await createRig(maresWith(4, product));
    const [oldest, unknownKind, refused, newest] = rig.computer.dives;
    rig.computer.refused.add(refused);
    unknownKind[0] = 9;
    expect(await rig.download()).toMatchObject({ state: 'done', goneCount: 1, unreadableCount: 1 });
    await expectRecords(rig, [oldest, newest]);
  });

  it('knows its dives again after an update has rewritten their headers', async () => {
    const rig = await createRig(maresWith(0, 'Genius'));
    const { bytes } = fixture('mares', 'genius-first-firmware');
    rig.computer.dives = [bytes];
    await rig.download();
    const rewritten = joinBytes([bytes.subarray(0, 184), new Uint8Array(16), bytes.subarray(184)]);
    rewritten.set([1, 1, 77], 2);
    rig.computer.dives = [rewritten];
    rig.computer.firmware = '01.02.00';
    rig.goDiving(1, SHORT);
    expect(await rig.download('smart')).toMatchObject({ newCount: 1 });
    expect(await rig.download('full')).toMatchObject({ newCount: 0, skippedCount: 2 });
  });

  it('keeps two dives that start in the same minute', async () => {
    const rig = await createRig(maresWith(0, 'Sirius').logDives(2, { ...SHORT, startSec: 1e9 }));
    expect(await rig.download()).toMatchObject({ newCount: 2 });
    expect(await rig.download()).toMatchObject({ newCount: 0, skippedCount: 2 });
  });

  it.each([143, 144])(
    'expects pieces when the identity only just overflows an MTU of %i',
    async (mtu) => {
      const rig = await createRig(maresWith(1, 'Sirius', { cutsSegments: true }), { mtu });
      await rig.download();
      await expectRecords(rig);
    },
  );

  it.each([false, true])('reads a Sirius at an MTU of 23 (in pieces: %s)', async (cutsSegments) => {
    for (const mishap of [undefined, 'drop', 'repeat']) {
      // The packet is one of the first header's.
      const rig = await createRig(maresWith(1, 'Sirius', { cutsSegments }), { mtu: 23 });
      await rig.pair();
      rig.atPacket(8, mishap, toPhone);
      await rig.download();
      await expectRecords(rig);
    }
  });
});

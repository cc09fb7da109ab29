import { describe, expect, it } from '@jest/globals';
import * as fc from 'fast-check';

import { SimulatedMares } from '@/standin/mares/computer';
import { REPLIES } from '@/standin/mares/session';
import { ByteReader } from '@/wire/byteReader';
import { splitBytes } from '@/wire/bytes';

import { fixture } from '../../support/parserSuite';
import { createRig, toPhone } from '../../support/rig';
import { expectRecords, maresWith, SHORT } from './support';

const SMALL_END = 0x40000;
const LARGE_END = 0x100000;
const readLengths = (rig) =>
  [...rig.link.connectionLog().matchAll(/> read (\d+)/g)].map(([, length]) => Number(length));

describe('mares: a clip that moves', () => {
  const others = [
    ['another serial', () => maresWith(3, 'Puck Pro', { serial: 7 })],
    ['another product with the same serial', () => maresWith(3, 'Smart')],
  ] as const;

  describe.each(others)('to %s', (_name, other) => {
    it.each([true, false])('is noticed before any dive (link up: %s)', async (staysUp) => {
      const rig = await createRig(maresWith(2, 'Puck Pro'));
      await rig.download();
      const first = rig.device;
      if (!staysUp) rig.radio.dropLinks();
      rig.computer.underClip = other();
      await rig.timer.advance(5000);
      expect(await rig.download()).toMatchObject({ error: { kind: 'wrong-computer' } });
      expect(rig.computer.underClip.sentDives).toEqual([]);

      expect((await rig.pair()).id).not.toBe(first.id);
      expect(await rig.download()).toMatchObject({ newCount: 3 });
      rig.computer.underClip = null;
      await rig.timer.advance(5000);
      expect((await rig.pair()).id).toBe(first.id);
    });
  });

  it('ends a download in whose course it is moved', async () => {
    const rig = await createRig(maresWith(3, 'Puck Pro'));
    await rig.pair();
    rig.atPacket(60, () => {
      rig.computer.underClip = maresWith(3, 'Puck Pro', { serial: 7 });
      return 'drop';
    });
    expect(await rig.download()).toMatchObject({ error: { kind: 'wrong-computer' } });
    await expectRecords(rig, []);
  });
});

describe('mares: the flash ring', () => {
  it('reads dives that cross the seam at any byte', async () => {
    const products = fc.constantFrom('Puck Pro', 'Smart', 'Smart Apnea');
    const property = fc.asyncProperty(products, fc.nat(1000), async (product, before) => {
      const rig = await createRig(maresWith(2, product, { firstAddress: SMALL_END - 1 - before }));
      await rig.download();
      await expectRecords(rig);
      await rig.close();
    });
    // In a length word, in a kind word, between two dives and at the pointer.
    const examples = [1, 388, 479, 959].map((before): [string, number] => ['Puck Pro', before]);
    await fc.assert(property, { seed: 3, numRuns: 25, examples });
  });

  it('ends a full ring at the dive whose head is erased, without fetching it', async () => {
    const computer = new SimulatedMares({ product: 'Puck Pro' }).logDives(8, {
      durationSec: 17_500,
    });
    const rig = await createRig(computer);
    expect(await rig.download()).toMatchObject({ newCount: 7, goneCount: 0, isUnfinished: false });
    await expectRecords(rig, computer.dives.slice(1));
  });

  it('ends there too when only erased flash has taken its place', async () => {
    const options = { product: 'Puck Pro', firstAddress: 0xa800 };
    // Eight of these stop 512 bytes short of the first, inside its sector.
    const computer = new SimulatedMares(options).logDives(8, { durationSec: 17_000 });
    const rig = await createRig(computer);
    expect(await rig.download()).toMatchObject({ newCount: 7, goneCount: 0, isUnfinished: false });
    expect(computer.sentDives).toHaveLength(7);
  });

  it.each([0, 1])('finds the pointer in slot %i, beside rubbish', async (pointerSlot) => {
    const rig = await createRig(maresWith(2, 'Quad Air', { pointerSlot, idleSlot: 0x7f7fff7f }));
    expect(await rig.download()).toMatchObject({ newCount: 2 });
  });

  it('does not call a computer with two bad pointers empty', async () => {
    const rig = await createRig(maresWith(0, 'Smart', { idleSlot: 12 }));
    expect(await rig.download()).toMatchObject({ state: 'failed', error: { kind: 'bad-reply' } });
  });

  it.each([
    ['large', { firstAddress: LARGE_END - 700 }],
    ['small', { firstAddress: SMALL_END - 700, flashSize: SMALL_END }],
    ['silent', { firstAddress: SMALL_END - 700, flashSize: SMALL_END, hidesFlashSize: true }],
    ['silent but large', { firstAddress: SMALL_END - 700, hidesFlashSize: true }],
  ])('finds the ring of a %s Quad', async (_name, options) => {
    const rig = await createRig(maresWith(3, 'Quad', options));
    await rig.download();
    await expectRecords(rig);
  });

  it('leaves the download unfinished if it guessed the wrong ring', async () => {
    const options = { firstAddress: LARGE_END - 700, hidesFlashSize: true };
    const rig = await createRig(maresWith(3, 'Quad', options));
    expect(await rig.download()).toMatchObject({ newCount: 1, isUnfinished: true });
  });

  it.each([
    ['Smart', 'smart-freedive'],
    ['Smart Air', 'smart-air-freedive'],
  ])("walks a %s's freedive sessions among its scuba dives", async (product, name) => {
    const computer = maresWith(1, product);
    computer.dives.push(fixture('mares', name).bytes);
    const rig = await createRig(computer.logDives(1, SHORT));
    await rig.download();
    await expectRecords(rig);
  });

  it('counts a dive with a wrong length word, and does not call the log finished', async () => {
    const rig = await createRig(maresWith(4, 'Puck Pro'));
    rig.computer.dives[1][0] ^= 8;
    expect(await rig.download()).toMatchObject({ newCount: 2, owedCount: 1, isUnfinished: true });
    // By the third time it is left for last, and so passed before it is read.
    for (let again = 0; again < 2; again++) {
      expect(await rig.download('smart')).toMatchObject({ owedCount: 1, isUnfinished: true });
    }
  });

  it('does not step over a length that it doubts but cannot read again', async () => {
    const rig = await createRig(maresWith(3, 'Puck Pro'));
    const newest = rig.computer.dives[2];
    // A count that reaches back past the oldest dive, into erased flash.
    newest[newest.length - 89] = 1;
    // Each reading passes the ring's start. From the second on, that read gets no reply.
    const isUnanswered = (log) => log.split(' at A000 ').length > 2 && /at A000 [^>]*$/.test(log);
    rig.radio.interfere = (packet) =>
      toPhone(packet) && isUnanswered(rig.link.connectionLog()) ? 'drop' : undefined;
    expect(await rig.download()).toMatchObject({ newCount: 0, owedCount: 1, isUnfinished: true });
  });

  it('keeps two dives that start in the same minute', async () => {
    const startSec = Date.UTC(2000, 0, 1, 0, 5) / 1000;
    const rig = await createRig(maresWith(0, 'Puck Pro').logDives(2, { ...SHORT, startSec }));
    expect(await rig.download()).toMatchObject({ newCount: 2 });
    expect(await rig.download()).toMatchObject({ newCount: 0, skippedCount: 2 });
  });

  it('reads only the newest trailer when nothing is new', async () => {
    const rig = await createRig(maresWith(3, 'Puck Pro'));
    await rig.download();
    await rig.restart();
    await rig.download('smart');
    expect(readLengths(rig)).toEqual([4, 5, 92]);
  });
});

describe('mares: replies that nothing ties to their read', () => {
  /** Its samples are all start or end bytes, so that a shifted reply looks whole. */
  function treacherous(pattern) {
    const computer = maresWith(0, 'Puck Pro').logDives(1, { durationSec: 300 });
    const [dive] = computer.dives;
    for (let at = 4; at < dive.length - 92; at++) dive[at] = pattern[at % pattern.length];
    // The clip cuts anywhere: here a reply's last byte gets a packet of its own.
    const accept = computer.accept.bind(computer);
    computer.accept = (host) =>
      accept({
        ...host,
        notify(uuid, packet) {
          const size = packet.length < 20 ? Math.max(1, packet.length - 1) : 20;
          splitBytes(packet, size).forEach((piece) => host.notify(uuid, piece));
        },
      });
    return computer;
  }

  it.each([
    ['end', [0xea, 0xea, 0xea, 0xea, 0xea, 0xea, 1]],
    ['start and end', [0xaa, 0xea, 0xea]],
  ])('are not fooled by a repeated packet among %s bytes', async (_name, pattern) => {
    for (let place = 0; place < 75; place++) {
      const rig = await createRig(treacherous(pattern));
      await rig.pair();
      // That packet lags, so that it is not yet in when the count is reached.
      let seen = 0;
      rig.radio.interfere = (packet) => {
        if (!toPhone(packet)) return undefined;
        return seen++ === place
          ? 'repeat'
          : packet.bytes.length === 1
            ? { delayMs: 30 }
            : undefined;
      };
      await rig.download();
      await expectRecords(rig);
      await rig.close();
    }
  });

  it('are not shifted by a whole reply that comes again before the next', async () => {
    for (let victim = 1; victim <= 8; victim++) {
      const computer = maresWith(0, 'Puck Pro').logDives(1, { durationSec: 600 });
      const accept = computer.accept.bind(computer);
      computer.accept = (host) => {
        let reads = 0;
        let reply = [];
        const notify = (uuid, packet) => (reply.push(packet), host.notify(uuid, packet));
        const session = accept({ ...host, notify });
        return {
          onWrite(uuid, data) {
            if (data.length === 2) {
              if (reads++ === victim) reply.forEach((packet) => host.notify(REPLIES, packet));
              reply = [];
            }
            // The true reply follows only once the phone could have taken the false one.
            host.timer.after(100, () => session.onWrite(uuid, data));
          },
        };
      };
      const rig = await createRig(computer);
      await rig.download();
      await expectRecords(rig);
    }
  });

  it('reads the serial before it repeats a read that came late', async () => {
    const rig = await createRig(maresWith(1, 'Puck Pro'));
    await rig.pair();
    rig.atPacket(8, { delayMs: 9000 }, toPhone);
    await rig.download();
    expect(rig.link.connectionLog()).toMatch(
      /read (\d+) at (\w+)[^>]*> read 4 at 0C.*read \1 at \2/s,
    );
    await expectRecords(rig);
  });

  it("drops to short reads when the clip's buffer keeps overflowing", async () => {
    const rig = await createRig(maresWith(2, 'Puck Pro'));
    let sinceWrite = 0;
    rig.radio.interfere = (packet) => {
      sinceWrite = toPhone(packet) ? sinceWrite + 1 : 0;
      return sinceWrite === 10 ? 'drop' : undefined;
    };
    await rig.download();
    await expectRecords(rig);
    expect(readLengths(rig)).toContain(128);
  });

  it.each([
    ['more than the ring holds', 0xf0],
    ['a little', 0x01],
  ])('loses no dive to a count that is garbled by %s', async (_name, mask) => {
    const rig = await createRig(maresWith(3, 'Puck Pro'));
    await rig.pair();
    const opensTrailer = (packet) =>
      packet.bytes.length === 20 && new ByteReader(packet.bytes, 'reply').u16le(2) === 48;
    const garble = ({ bytes }) => ({ bytes: bytes.map((byte, at) => (at === 3 ? mask : byte)) });
    rig.atPacket(0, garble, opensTrailer);
    if ((await rig.download()).isUnfinished) await rig.download('smart');
    await expectRecords(rig);
  });
});

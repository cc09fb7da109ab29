import { describe, expect, it } from '@jest/globals';

import { SimulatedOceanic } from '@/standin/oceanic/computer';
import { bytesToHex, hexToBytes } from '@/wire/bytes';

import { createRig, expectInList, faultOf, toPhone } from '../../support/rig';

const SHORT = { durationSec: 120 };
const make = (product, options = {}) => new SimulatedOceanic({ product, ...options });
const isRead = (frame) => /^cd40..03(b1|b4|b8|f6)/.test(frame);

/** The frames that the phone writes from now on, in hex. */
function watchWrites(rig, mishapFor = (_frame) => undefined) {
  const frames = [];
  rig.radio.interfere = (packet) => {
    if (toPhone(packet)) return undefined;
    frames.push(bytesToHex(packet.bytes));
    return mishapFor(frames.at(-1));
  };
  return frames;
}

async function expectDives(rig, counts = {}, records = rig.computer.dives) {
  expect(await rig.download()).toMatchObject({ state: 'done', ...counts });
  await expectInList(rig, records);
}

describe('oceanic: handshake', () => {
  it('unlocks with the digits of the name, identifies the computer and takes its leave', async () => {
    const rig = await createRig(make('i770R', { serial: '123456' }));
    const frames = watchWrites(rig);
    expect(await rig.pair()).toMatchObject({
      key: 'oceanic:18001:123456',
      brand: 'Aqualung',
      model: 'i770R',
      firmware: '2A',
      supportsClockSet: false,
    });
    await rig.link.disconnect();
    expect(frames).toEqual([
      'cd40000184',
      'cd40010ae5010203040506000015',
      'cd400203b80000',
      'cd4003046a05a500',
    ]);
  });

  it('copes with a real Pro Plus X: two commands unanswered, a surplus byte, Unlock refused', async () => {
    const rig = await createRig(make('Pro Plus X').logDives(2, SHORT));
    const recorded = ['cde000105a4f4345414e4f435820314320303030', 'cdc1000332c086', 'cdc00101a5'];
    let unanswered = 2;
    rig.radio.interfere = (packet) => {
      if (!toPhone(packet)) return unanswered-- > 0 ? 'drop' : undefined;
      return recorded.length > 0 ? { bytes: hexToBytes(recorded.shift()) } : undefined;
    };
    expect(await rig.pair()).toMatchObject({ model: 'Pro Plus X', firmware: '1C' });
    await expectDives(rig);
  });

  it('uses the counter again after a refusal', async () => {
    const computer = Object.assign(make('Pro Plus X'), { isStrictAboutCounter: true });
    await expectDives(await createRig(computer.logDives(2, SHORT)));
  });

  it('gives the computer 200 ms after subscribing', async () => {
    const rig = await createRig(make('i300C'));
    const sentAt = [];
    watchWrites(rig, () => void sentAt.push(rig.timer.now()));
    await rig.pair();
    expect(sentAt[0]).toBeGreaterThanOrEqual(200);
  });

  it('goes by the name under a new version text with the same size of memory', async () => {
    const computer = Object.assign(make('Geo Air'), { version: 'GEO AIR2 3A 1024' });
    await expectDives(await createRig(computer.logDives(1, SHORT)));
  });

  it('unlocks with the first six digits of a longer name', async () => {
    const computer = Object.assign(make('i300C'), { advertisedName: 'FH03120701' });
    await expectDives(await createRig(computer.logDives(1, SHORT)));
  });

  it('waits through a system pairing that takes 40 s, on one connection', async () => {
    const rig = await createRig(
      Object.assign(make('i300C'), { pairingMs: 40_000 }).logDives(1, SHORT),
    );
    await expectDives(rig);
    expect(rig.timer.now()).toBeGreaterThan(40_000);
    expect(rig.link.connectionLog().match(/connect to/g)).toHaveLength(1);
  });

  it('connects again to an i300C that stays mute, but gives up on other models', async () => {
    const mute = (product) => createRig(Object.assign(make(product), { pairingMs: Infinity }));
    expect(await (await mute('i300C')).pair()).toMatchObject({ model: 'i300C' });
    expect(await faultOf((await mute('Sage')).pair())).toMatchObject({ kind: 'no-answer' });
  });

  it.each([
    ['version text', { version: 'AQUA999C 1A 1024' }],
    ['memory size of an i200C', { version: 'AQUA200C 1A 2048' }],
    ['model number', { modelNumber: 0x4758 }],
    ['pairing of version and model', { modelNumber: 0x4651 }],
  ])('borrows no layout for an unknown %s, and still takes its leave', async (_what, changes) => {
    const rig = await createRig(Object.assign(make('i300C').logDives(1, SHORT), changes));
    const frames = watchWrites(rig);
    expect(await faultOf(rig.pair())).toMatchObject({ kind: 'unsupported-model' });
    expect(frames.at(-1)).toMatch(/6a05a500$/);
    expect(rig.radio.openLinks).toEqual([]);
  });

  it('stops at another serial behind the saved name', async () => {
    const rig = await createRig(make('Sage').logDives(1, SHORT));
    await rig.pair();
    rig.radio.dropLinks();
    rig.computer.serial = '999999';
    expect(await rig.download()).toMatchObject({ error: { kind: 'wrong-computer' } });
    expect(rig.computer.sentDives).toEqual([]);
  });
});

describe('oceanic: staying unlocked', () => {
  it.each([
    ['fast', 0],
    ['slow', 900],
  ])('unlocks a Pro Plus 4 again before it falls silent, on a %s link', async (_how, ms) => {
    const rig = await createRig(make('Pro Plus 4').logDives(14));
    rig.radio.latencyMs = ms;
    const frames = watchWrites(rig);
    await expectDives(rig);
    const reads = frames.filter(isRead).map((frame) => frame.slice(8));
    expect(reads.length).toBeGreaterThan(150);
    expect(new Set(reads).size).toBe(reads.length);
  });

  it('sends nothing to an idle Pro Plus 4, and unlocks it again for the next job', async () => {
    const rig = await createRig(make('Pro Plus 4').logDives(1, SHORT));
    await rig.pair();
    const frames = watchWrites(rig);
    await rig.timer.advance(100_000);
    expect(frames).toEqual([]);
    const before = rig.timer.now();
    await expectDives(rig);
    expect(rig.timer.now()).toBe(before);
  });

  it('unlocks a Pro Plus 4 that lapsed while the app was suspended', async () => {
    const rig = await createRig(make('Pro Plus 4').logDives(2));
    await rig.pair();
    rig.atPacket(
      5,
      () => rig.timer.suspend(60_000),
      (packet) => !toPhone(packet),
    );
    await expectDives(rig);
  });
});

describe('oceanic: hiccups', () => {
  it.each(['i770R', 'Pro Plus X'])(
    'reads on when every frame of a %s comes twice, as on iOS',
    async (product) => {
      const rig = await createRig(make(product).logDives(2, SHORT));
      rig.radio.interfere = (packet) => (toPhone(packet) ? 'repeat' : undefined);
      await expectDives(rig);
      expect(rig.timer.now()).toBeLessThan(1000);
    },
  );

  it('takes no late second refusal of Unlock for the answer to a read', async () => {
    const rig = await createRig(make('Pro Plus X').logDives(1, SHORT));
    let seen = 0;
    // The first refusal outlasts its try, and the second is still behind it when the read goes out.
    rig.radio.interfere = (packet) =>
      toPhone(packet) ? { delayMs: [0, 0, 4000, 100][seen++] ?? 0 } : undefined;
    await expectDives(rig);
    expect(rig.link.connectionLog().match(/connect to/g)).toHaveLength(1);
  });

  it.each([15, 7])('reads frames that hold only %i bytes', async (frameSize) => {
    await expectDives(
      await createRig(Object.assign(make('Sage'), { frameSize }).logDives(1, SHORT)),
    );
  });

  it('never takes the late reply to an abandoned read for the next dive', async () => {
    const rig = await createRig(make('i300C').logDives(3, SHORT));
    await rig.pair();
    rig.atPacket(12, { delayMs: 30_000 }, toPhone);
    await expectDives(rig, { newCount: 3 });
  });

  it('makes no jump in the counter after a read that never arrived', async () => {
    const rig = await createRig(make('i770R').logDives(3, SHORT));
    watchWrites(rig, (frame) => (frame.endsWith('f60001') ? 'drop' : undefined));
    const [first, , last] = rig.computer.dives;
    await expectDives(rig, { owedCount: 1, failedStartTimes: ['2025-03-14T13:37:00'] }, [
      first,
      last,
    ]);
  });

  it('leaves a gap before each command once one has failed', async () => {
    const rig = await createRig(make('i300C').logDives(1, SHORT));
    await rig.pair();
    const sentAt = [];
    watchWrites(rig, () => (sentAt.push(rig.timer.now()) === 3 ? 'drop' : undefined));
    await expectDives(rig);
    expect([sentAt[1] - sentAt[0], sentAt[6] - sentAt[5]]).toEqual([0, 1]);
  });

  it('refuses data that fails its sum', async () => {
    const rig = await createRig(make('Sage').logDives(1, SHORT));
    await rig.pair();
    rig.atPacket(
      20,
      ({ bytes }) => ({ bytes: bytes.map((byte, at) => byte ^ +(at === 9)) }),
      toPhone,
    );
    await expectDives(rig);
  });
});

describe('oceanic: rings', () => {
  it.each(['i300C', 'Pro Plus 4', 'Geo Air', 'Sage', 'Pro Plus X', 'i770R'])(
    'reads a dive across the seam of both rings on a %s',
    async (product) => {
      const computer = make(product, { firstSlot: -2, profileOffset: -512 });
      const rig = await createRig(computer.logDives(3, { durationSec: 1200 }));
      await expectDives(rig, { newCount: 3 });
      expect(computer.sentDives).toEqual([...computer.dives].reverse());
      const [{ maxDepthM, startTime }] = await rig.store.dives.list();
      expect([maxDepthM.toFixed(1), startTime]).toEqual(['24.5', '2025-03-15T09:44:00']);
    },
  );

  it('counts entries whose profiles were overwritten, and reads none of them', async () => {
    const rig = await createRig(make('Pro Plus 4').logDives(7, { durationSec: 22_000 }));
    await expectDives(rig, { newCount: 5, goneCount: 2 }, rig.computer.dives.slice(2));
    expect(await rig.download('smart')).toMatchObject({ state: 'done', goneCount: 0 });
  });

  it('counts a gap between profiles towards the ring', async () => {
    const computer = make('Pro Plus 4').logDives(2, SHORT);
    computer.profileOffset += computer.build.profiles.size - 2 * 112;
    const rig = await createRig(computer.logDives(1, SHORT));
    await expectDives(rig, { goneCount: 1 }, computer.dives.slice(1));
  });

  it('reads an index that is full', async () => {
    const rig = await createRig(make('Sage', { firstSlot: 35 }).logDives(114, { durationSec: 30 }));
    await expectDives(rig, { newCount: 112 }, rig.computer.dives.slice(2));
  });

  it('steps over blank and damaged entries, under a senseless oldest pointer', async () => {
    const computer = make('i300C', { firstSlot: 9 }).logDives(4, SHORT);
    const [first, damaged, ...rest] = computer.dives;
    damaged.set([1, 0], 5);
    computer.dives = [first, new Uint8Array(8), damaged, new Uint8Array(8).fill(0xff), ...rest];
    computer.pointers.oldest = 0xffff;
    await expectDives(await createRig(computer), { unreadableCount: 1 }, [first, ...rest]);
  });

  it.each([0xffff, 0x243])(
    'fails, and reports no empty log, at a newest pointer of %i',
    async (newest) => {
      const rig = await createRig(
        Object.assign(make('i300C').logDives(1), { pointers: { newest } }),
      );
      expect(await rig.download()).toMatchObject({ state: 'failed', error: { kind: 'bad-reply' } });
    },
  );

  it('cuts the flash padding off a profile of more than 64 KiB', async () => {
    await expectDives(await createRig(make('i770R').logDives(1, { durationSec: 62_000 })));
  });

  it('keeps two dives of the same minute apart', async () => {
    const twin = { ...SHORT, number: 1, startSec: Date.UTC(2000, 0, 1, 0, 5) / 1000 };
    const rig = await createRig(make('Geo Air').logDives(2, twin));
    await expectDives(rig, { newCount: 2 });
    await expectDives(rig, { newCount: 0, skippedCount: 2 });
  });

  it('finds its place in a long index with one read, and Full reads every entry again', async () => {
    const rig = await createRig(make('i300C').logDives(60, { durationSec: 30 }));
    const isIndexRead = (frame) => /^cd40..03b100[2-9]/.test(frame);
    await rig.pair();
    rig.loseLinkAfterDives(10);
    await rig.download();
    rig.goDiving(1, SHORT);
    const frames = watchWrites(rig);
    expect(await rig.download('smart')).toMatchObject({ newCount: 61 });
    expect(frames.splice(0).filter(isIndexRead)).toHaveLength(3);
    await expectDives(rig, { skippedCount: 61 });
    expect(frames.filter(isIndexRead)).toHaveLength(31);
  });

  it.each([3, 4, 5, 20])(
    'resumes across blank entries after %i commands, and takes no dive for overwritten',
    async (count) => {
      const computer = make('i300C').logDives(12, SHORT);
      const dives = [...computer.dives];
      computer.dives.splice(11, 0, new Uint8Array(8), new Uint8Array(8));
      const rig = await createRig(computer);
      await rig.pair();
      rig.atPacket(count, 'lose-link', (packet) => !toPhone(packet));
      await rig.download();
      await expectDives(rig, { newCount: 12, goneCount: 0 }, dives);
    },
  );

  it('reads no dive that was overwritten between two attempts', async () => {
    const long = { durationSec: 22_000 };
    const rig = await createRig(make('Pro Plus 4').logDives(5, long));
    await rig.pair();
    rig.loseLinkAfterDives(1);
    await rig.download();
    rig.goDiving(2, long);
    await expectDives(rig, { newCount: 5, goneCount: 2 }, rig.computer.dives.slice(2));
  });

  it('reads only the first block and one of the index when nothing is new', async () => {
    const rig = await createRig(make('Sage').logDives(40, SHORT));
    await rig.download();
    await rig.restart();
    const frames = watchWrites(rig);
    await rig.download('smart');
    expect(frames.filter(isRead)).toHaveLength(2);
  });
});

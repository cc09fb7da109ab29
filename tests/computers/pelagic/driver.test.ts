import { describe, expect, it } from '@jest/globals';

import { cancelled } from '@/models/fault';
import { SimulatedPelagic } from '@/standin/pelagic/computer';
import { bytesToHex, hexToBytes, littleEndian } from '@/wire/bytes';
import { crc8 } from '@/wire/checksums';
import { Ring } from '@/wire/ring';

import { asSortedHex, createRig, expectInList, faultOf, toPhone } from '../../support/rig';

const SHORT = { durationSec: 120 };
const make = (product, options = {}) => new SimulatedPelagic({ product, ...options });
const command = (code) => (packet) => packet.bytes[2] === code;

/** The diver gives these answers in turn, and then the digits on the screen. */
async function rigWithDiver(...answers) {
  const rig = await createRig(new SimulatedPelagic().logDives(1, SHORT));
  rig.prompts = [];
  rig.askPin = async (request) => {
    const shown = rig.computer.pin;
    rig.prompts.push({ ...request, shown });
    return answers.shift()?.(rig) ?? shown;
  };
  rig.storedCode = () => rig.store.devices.accessCode(rig.computer.advertisedName);
  return rig;
}

const mistype = () => '111111';

describe('pelagic: pairing', () => {
  it('opens as a real i330R did, asks for the PIN once, and keeps the access code', async () => {
    const rig = await rigWithDiver();
    const recorded = ['cdc0fa600201a1', 'cdc0faae020200'];
    const writes = [];
    rig.radio.interfere = (packet) => {
      if (!toPhone(packet)) return void writes.push(bytesToHex(packet.bytes));
      return recorded.length > 0 ? { bytes: hexToBytes(recorded.shift()) } : undefined;
    };
    expect(rig.computer.pin).toBeNull();
    expect(await rig.pair()).toMatchObject({ model: 'i330R', serial: '014736', firmware: null });
    expect(writes.slice(0, 2)).toEqual([
      `cd40faf609${'00'.repeat(9)}`,
      `cd80fa9210${'00'.repeat(16)}`,
    ]);
    await rig.restart();
    expect(await rig.download()).toMatchObject({ state: 'done', newCount: 1 });
    expect(rig.prompts).toMatchObject([
      { label: 'Aqualung i330R', lastWasWrong: false, shown: '482913' },
    ]);
    expect(rig.computer.pin).toBeNull();
  });

  it.each(['111111', '12a456', '4829130'])(
    'asks again after %s, and takes the right PIN',
    async (typed) => {
      const rig = await rigWithDiver(() => typed);
      expect(await rig.download()).toMatchObject({ state: 'done', newCount: 1 });
      expect(rig.prompts.map(({ lastWasWrong }) => lastWasWrong)).toEqual([false, true]);
      expect(rig.radio.violations).toEqual([]);
    },
  );

  it('takes the third PIN, but asks for no fourth', async () => {
    expect(await (await rigWithDiver(mistype, mistype)).pair()).toMatchObject({ model: 'i330R' });
    const rig = await rigWithDiver(mistype, mistype, mistype);
    expect(await faultOf(rig.pair())).toMatchObject({ kind: 'pin-rejected' });
    expect([rig.prompts.length, await rig.storedCode(), rig.radio.openLinks]).toEqual([
      3,
      null,
      [],
    ]);
  });

  it('pads a PIN that was typed without its leading zero', async () => {
    const rig = await rigWithDiver(() => '42917');
    rig.computer.nextPin = 42_917;
    await rig.pair();
    expect(rig.prompts).toMatchObject([{ shown: '042917' }]);
  });

  it.each([' 482 913 ', '482-913'])('takes a PIN typed as "%s"', async (typed) => {
    const rig = await rigWithDiver(() => typed);
    await rig.pair();
    expect(rig.prompts).toHaveLength(1);
  });

  it('replaces an access code that the computer has forgotten', async () => {
    const rig = await rigWithDiver();
    await rig.pair();
    await rig.restart();
    rig.computer.resetCount++;
    expect(await rig.download()).toMatchObject({ state: 'done', newCount: 1 });
    expect(rig.prompts.map(({ lastWasWrong }) => lastWasWrong)).toEqual([false, false]);
    expect(await rig.storedCode()).toEqual(rig.computer.accessCode);
  });

  it('keeps a new access code even if the computer then falls silent', async () => {
    const rig = await rigWithDiver();
    rig.radio.interfere = (packet) => (command(0x22)(packet) ? 'drop' : undefined);
    expect(await faultOf(rig.pair())).toMatchObject({ kind: 'no-answer' });
    expect(await rig.storedCode()).toEqual(rig.computer.accessCode);
  });

  it('ends on Cancel at the prompt, with no link open and nothing saved', async () => {
    const rig = await rigWithDiver(() => Promise.reject(cancelled()));
    expect(await faultOf(rig.pair())).toMatchObject({ kind: 'cancelled' });
    expect([rig.prompts.length, await rig.storedCode(), rig.radio.openLinks]).toEqual([
      1,
      null,
      [],
    ]);
  });

  it('runs no timer while the diver types', async () => {
    const rig = await rigWithDiver(({ timer, computer }) =>
      timer.advance(3_600_000).then(() => computer.pin),
    );
    await rig.pair();
    expect(rig.prompts).toHaveLength(1);
    expect(rig.timer.now()).toBe(3_600_000);
  });

  it('closes the prompt and starts over if the link falls meanwhile', async () => {
    const rig = await rigWithDiver(
      ({ radio, timer }) => new Promise(() => timer.after(5000, () => radio.dropLinks())),
    );
    await rig.pair();
    expect(rig.prompts.map(({ signal }) => signal.aborted)).toEqual([true, true]);
  });

  it.each(['drop', 'repeat', { delayMs: 9000 }, 'lose-link'])(
    'pairs despite %j at any packet',
    async (mishap) => {
      for (let place = 0; place < 13; place++) {
        const rig = await rigWithDiver();
        rig.atPacket(place, mishap, mishap === 'repeat' ? toPhone : undefined);
        await rig.pair();
        expect([place, await rig.storedCode(), rig.radio.violations]).toEqual([
          place,
          rig.computer.accessCode,
          [],
        ]);
        await rig.close();
      }
    },
  );

  it('keeps the access code and every PIN out of the connection log', async () => {
    const rig = await rigWithDiver(mistype);
    await rig.download();
    const log = rig.link.connectionLog();
    const squeezed = log.replace(/[\s,]/g, '').toLowerCase();
    const pins = [mistype(), ...rig.prompts.map(({ shown }) => shown)];
    const code = rig.computer.accessCode.subarray(0, 4);
    const secrets = [
      ...pins,
      ...pins.map((pin) => pin.replace(/./g, '0$&')),
      bytesToHex(code),
      code.join(''),
    ];
    expect(log).toContain('> PIN');
    expect(secrets.filter((secret) => squeezed.includes(secret))).toEqual([]);
  });
});

describe('pelagic: download', () => {
  /** Gives how many reads it took. */
  async function downloadAll(computer, counts = {}, records = computer.dives) {
    const rig = await createRig(computer);
    expect(await rig.download()).toMatchObject({ state: 'done', ...counts });
    await expectInList(rig, records);
    return rig.link.connectionLog().match(/> read/g).length;
  }

  it('asks again for a read with a packet that fails its CRC', async () => {
    const rig = await createRig(make('i330R').logDives(2));
    await rig.pair();
    const isProfileData = (packet) => toPhone(packet) && command(0x0d)(packet);
    rig.atPacket(
      25,
      ({ bytes }) => ({ bytes: bytes.map((byte, at) => byte ^ +(at === 40)) }),
      isProfileData,
    );
    expect(await rig.download()).toMatchObject({ state: 'done' });
    await expectInList(rig);
  });

  it('takes no serial from a block that fails its own CRC, though each packet passes', async () => {
    const rig = await createRig(make('i330R'));
    const garble = ({ bytes }) => {
      const changed = bytes.with(5 + 12, 0x99).with(3, 0);
      return { bytes: changed.with(3, crc8(0x12)(changed)) };
    };
    rig.atPacket(0, garble, (packet) => toPhone(packet) && command(0x27)(packet));
    expect(await rig.pair()).toMatchObject({ serial: '014736' });
  });

  it('refuses an MTU that cannot carry the access code', async () => {
    const rig = await createRig(make('i330R'), { mtu: 23 });
    expect(await faultOf(rig.pair())).toMatchObject({ kind: 'mtu-too-small' });
  });

  it.each([
    ['model', { modelNumber: 0x4758 }],
    ['flash map', { index: new Ring(0x102000, 0x108000) }],
  ])('stops at an unknown %s', async (_what, changes) => {
    const rig = await createRig(make('i330R').logDives(1, SHORT));
    await rig.pair();
    await rig.restart();
    Object.assign(rig.computer, changes);
    expect(await rig.download()).toMatchObject({ error: { kind: 'unsupported-model' } });
  });

  it.each(['i330R Console', 'DSX'])(
    'reads unaligned profiles across the seam on a %s',
    async (product) => {
      const computer = make(product, { firstSlot: -3, profileOffset: -5003, payloadSize: 64 });
      computer.logDives(5).profileOffset += 0x1231;
      await downloadAll(computer.logDives(6), { newCount: 11 });
    },
  );

  it('reads a full i330R index, sharing reads between neighbours', async () => {
    const computer = make('i330R').logDives(258, { durationSec: 30 });
    expect(await downloadAll(computer, { newCount: 256 }, computer.dives.slice(2))).toBe(4 + 10);
  });

  it('resumes without reading an index whose pointers have not moved, and names a dive that fails', async () => {
    const rig = await createRig(make('DSX').logDives(64, SHORT));
    await rig.pair();
    const addresses = [];
    let mishap = 'lose-link';
    rig.radio.interfere = (packet) => {
      if (toPhone(packet) || !command(0x0d)(packet)) return undefined;
      addresses.push(Buffer.from(packet.bytes).readUInt32LE(5));
      return addresses.at(-1) === rig.computer.profiles.start ? mishap : undefined;
    };
    await rig.download();
    addresses.length = 0;
    mishap = 'drop';
    expect((await rig.download('smart')).failedStartTimes[0]).toMatch(/^2025-03-14T/);
    expect(addresses.filter((address) => rig.computer.index.contains(address))).toEqual([]);
  });

  it.each([20, 256])(
    'finds a dive made between two attempts at an i330R with %i',
    async (count) => {
      const rig = await createRig(make('i330R').logDives(count, { durationSec: 900 }));
      await rig.pair();
      rig.loseLinkAfterDives(2);
      expect(await rig.download()).toMatchObject({ state: 'failed' });
      rig.goDiving(1, SHORT);
      await rig.download('smart');
      await expectInList(rig, rig.computer.dives.slice(-256));
    },
  );

  it('looks at every slot where the pointers say so, however many are blank', async () => {
    const computer = make('DSX').logDives(2, SHORT);
    computer.pointers = [computer.index.start + 0x8000, computer.index.start + 0x8000];
    await downloadAll(computer, { newCount: 2 });
  });

  it.each([
    ['outside the ring', 0x10],
    ['beyond the greatest length', 0x1f00000],
  ])('steps over an entry that ends %s', async (_where, end) => {
    const computer = make('DSX').logDives(3, SHORT);
    const [oldest, damaged, newest] = computer.dives;
    damaged.set(littleEndian(end, 4), 12);
    await downloadAll(computer, { unreadableCount: 1 }, [oldest, newest]);
  });

  it.each([9000, 14_000, 19_000, 30_000])(
    'takes no read that is %i ms late for the next',
    async (delayMs) => {
      const rig = await createRig(make('DSX').logDives(3));
      await rig.pair();
      // Spaced out, so that stale replies are still arriving when the next read is sent.
      let seen = 0;
      rig.radio.interfere = (packet) =>
        toPhone(packet) ? { delayMs: seen++ === 22 ? delayMs : 5 } : undefined;
      await rig.download();
      await rig.download('smart');
      expect(await rig.storedRecords()).toEqual(asSortedHex(rig.computer.dives));
    },
  );

  it.each([
    [[12_000, 0, 7000, 1000, 0, 1000]],
    [[0, 12_000, 0, 7000, 1000, 0, 1000]],
    [[0, 0, 12_000, 0, 7000, 1000, 0, 1000]],
    [[7000, 0, 7000, 24_000, 1000, 1000]],
  ])(
    'mixes up no reads when the link stalls again while getting back in step: %j',
    async (stallsMs) => {
      const rig = await createRig(make('DSX').logDives(3));
      await rig.pair();
      // The flash map and the index come first. Each stall outlasts one or two tries.
      const delaysMs = [0, 0, ...stallsMs];
      let isFirstOfReply = true;
      rig.radio.interfere = (packet) => {
        if (!toPhone(packet)) return undefined;
        const delayMs = isFirstOfReply ? (delaysMs.shift() ?? 0) : 0;
        isFirstOfReply = packet.bytes[1] === 0xc0;
        return { delayMs };
      };
      await rig.download();
      await rig.download('smart');
      expect(await rig.storedRecords()).toEqual(asSortedHex(rig.computer.dives));
    },
  );
});

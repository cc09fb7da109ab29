import { describe, expect, it } from '@jest/globals';

import { recognise } from '@/computers/catalog';
import { readDeviceStatus } from '@/services/deviceStatus';
import { reparseIfDue } from '@/services/reparse';
import { SimulatedHalcyon } from '@/standin/halcyon/computer';
import { bytesToHex, hexToBytes, joinBytes, littleEndian } from '@/wire/bytes';
import { crc8 } from '@/wire/checksums';

import { asSortedHex, createRig, expectInList, faultOf, NOW, toComputer } from '../../support/rig';

const SHORT = { durationSec: 60 };
const handset = (count = 0, options = {}) => new SimulatedHalcyon(options).logDives(count, SHORT);
const startingWith = (byte) => (packet) => packet.bytes[0] === byte;
const diveBlock = startingWith(0x89);

function frame(first, ...covered) {
  return { bytes: joinBytes([[first], covered, [crc8(0x07)(covered)]]) };
}

/** Notes the frames in hex, under any interference already set. */
function recordFrames(rig) {
  const frames = [];
  const { interfere } = rig.radio;
  rig.radio.interfere = (packet) => (frames.push(bytesToHex(packet.bytes)), interfere?.(packet));
  return frames;
}

const count = (frames, start) => frames.filter((hex) => hex.startsWith(start)).length;

async function expectAllDives(rig) {
  expect(await rig.download()).toMatchObject({ state: 'done' });
  await expectInList(rig);
}

describe('halcyon: names', () => {
  it.each([
    ['2408010024', 'Halcyon Symbios HUD'],
    ['2407070070', 'Halcyon Symbios Handset'],
    ['24070700701', 'Halcyon Symbios Handset'],
    ['H070041', 'Halcyon Symbios Handset'],
    ['h01', 'Halcyon Symbios HUD'],
  ])('takes %s for a %s', (name, label) => {
    expect(recognise(name)).toMatchObject({ label, isSupported: true, family: { id: 'halcyon' } });
  });

  it.each(['240707007', '2407020070', '2407070070A', 'X2407070070', 'H02', 'H7', 'H10 0701'])(
    'leaves %s alone',
    (name) => expect(recognise(name)).toBeNull(),
  );
});

describe('halcyon: connecting', () => {
  it.each([true, false])('trusts the status over the name (short: %s)', async (hasShortStatus) => {
    const rig = await createRig(handset(0, { hasShortStatus, advertisedName: 'H010041' }));
    expect(await rig.pair()).toMatchObject({
      key: 'halcyon:7:2503070318',
      model: 'Symbios Handset',
      serial: '2503070318',
      firmware: '2.36.11',
    });
  });

  it('refuses a stranger with such a name', async () => {
    const stranger = await createRig(Object.assign(handset(), { services: {} }));
    expect(await faultOf(stranger.pair())).toMatchObject({ kind: 'service-missing' });
  });

  it('downloads a model that it does not know', async () => {
    const rig = await createRig(handset(1, { modelNumber: 9, advertisedName: 'H07' }));
    await expectAllDives(rig);
    expect(rig.device).toMatchObject({ model: 'Symbios', modelNumber: 9 });
  });

  it('retries as usual before it blames the MTU', async () => {
    const rig = await createRig(handset(1), { mtu: 100 });
    rig.atPacket(0, 'drop', startingWith(0x84));
    const frames = recordFrames(rig);
    await rig.download();
    expect(count(frames, '04')).toBe(2);
  });

  it('waits for a write that hangs 40 s on the passkey', async () => {
    const rig = await createRig(handset(1));
    rig.atPacket(0, { delayMs: 40_000 });
    await expectAllDives(rig);
  });

  it.each([1500, 40_000])('keeps asking if no reply gets through for %i ms', async (ms) => {
    const rig = await createRig(handset(1));
    rig.radio.interfere = (at) => (!toComputer(at) && rig.timer.now() < ms ? 'drop' : undefined);
    await expectAllDives(rig);
  });

  it.each([
    ['hangs', (packet) => (toComputer(packet) ? { delayMs: 600_000 } : undefined)],
    ['is silent', (packet) => (toComputer(packet) ? undefined : 'drop')],
  ])('gives up after about a minute on a computer that %s', async (_what, interfere) => {
    const rig = await createRig(handset());
    rig.radio.interfere = interfere;
    expect(await faultOf(rig.pair())).toMatchObject({ kind: 'no-answer' });
    expect(rig.timer.now()).toBeGreaterThanOrEqual(60_000);
    expect(rig.timer.now()).toBeLessThan(70_000);
  });

  it.each([42, 185, 207])('adds the computer at an MTU of %i, but no dive', async (mtu) => {
    const rig = await createRig(handset(1), { mtu });
    await rig.pair();
    expect(await rig.download()).toMatchObject({ error: { kind: 'mtu-too-small' } });
  });

  it('blames an MTU of 23 for a status that is cut short', async () => {
    const rig = await createRig(handset(), { mtu: 23 });
    expect(await faultOf(rig.pair())).toMatchObject({ kind: 'mtu-too-small' });
  });

  it('reads the battery afresh, in volts, and invents no drift', async () => {
    const rig = await createRig(handset());
    const device = await rig.pair();
    rig.computer.batteryMv = 3870;
    const status = await readDeviceStatus(rig.context, device);
    expect(status).toEqual({ batteryVolts: 3.87, clockDriftSec: null });
  });
});

describe('halcyon: files', () => {
  it('asks for file 258 low byte first, and confirms the last block', async () => {
    const rig = await createRig(Object.assign(handset(1), { firstFileId: 258 }));
    const frames = recordFrames(rig);
    await rig.download();
    expect(frames).toContain('0502012d');
    expect(count(frames, '06')).toBe(count(frames, '88') + count(frames, '89'));
  });

  it('reads an index that ends on a full block', async () => {
    await expectAllDives(await createRig(handset(25)));
  });

  it("counts the index's entries from its end", async () => {
    await expectAllDives(await createRig(Object.assign(handset(2), { indexRemainder: 5 })));
  });

  it('takes a last block with no data', async () => {
    const rig = await createRig(handset(1));
    let hasHeldBack = false;
    const send = (bytes) => rig.radio.openLinks[0].notify(repliesUuid, bytes);
    const repliesUuid = '00000201-8c3b-4f2c-a59e-8c08224f3253';
    rig.radio.interfere = ({ bytes }) => {
      if (bytes[0] === 0x88 && bytes.length > 5) {
        hasHeldBack = true;
        return frame(0x88, 0x06, 1, 0, ...bytes.subarray(4, -1));
      }
      if (hasHeldBack) send(frame(0x88, 0x06, 2, 0x80).bytes);
      hasHeldBack = false;
    };
    await expectAllDives(rig);
  });

  it('steps over dives whose files are gone', async () => {
    const rig = await createRig(handset(5));
    [0, 3].forEach((at) => rig.computer.missing.add(rig.computer.dives[at]));
    expect(await rig.download()).toMatchObject({ state: 'done', newCount: 3, goneCount: 2 });
  });

  it('loses no dive to a stray "no such file"', async () => {
    const rig = await createRig(handset(2));
    rig.atPacket(0, frame(0x85, 0x15, 5), startingWith(0x85));
    await expectAllDives(rig);
  });

  it.each([6000, 13_000])(
    'loses no dive to the refusals of another, the first of them %i ms late',
    async (lateMs) => {
      const rig = await createRig(handset(3));
      const { dives, missing } = rig.computer;
      missing.add(dives[1]);
      let refusals = 0;
      // The others come too far apart for a wait for quiet to catch them.
      rig.radio.interfere = ({ bytes }) =>
        bytes[0] === 0x85 && bytes[1] === 0x15
          ? { delayMs: refusals++ === 0 ? lateMs : 1500 }
          : undefined;
      expect(await rig.download()).toMatchObject({ state: 'done', newCount: 2, goneCount: 1 });
      expect(await rig.storedRecords()).toEqual(asSortedHex(dives.toSpliced(1, 1)));
    },
  );

  it('does not take any other refusal of the index for an empty computer', async () => {
    const rig = await createRig(handset(1));
    rig.atPacket(0, frame(0x84, 0x15, 6), startingWith(0x84));
    expect(await rig.download()).toMatchObject({ state: 'failed', error: { kind: 'refused' } });
  });

  it.each([
    ['is lost', 'drop', 1],
    ['is 3 s late', { delayMs: 3000 }, 0],
    ['comes after it was asked for again', { delayMs: 6000 }, 1],
    ['comes twice', 'repeat', 0],
    ['fails its checksum', { bytes: hexToBytes('8906020000ff') }, 1],
    ['is refused', frame(0x89, 0x15, 4), 1],
  ])('stays in the file when a block %s', async (_what, mishap, requests) => {
    const rig = await createRig(handset(1));
    rig.atPacket(1, mishap, diveBlock);
    const frames = recordFrames(rig);
    await expectAllDives(rig);
    expect([count(frames, '05'), count(frames, '15')]).toEqual([1, requests]);
  });

  it('stays in the file when a confirmation is lost', async () => {
    const rig = await createRig(handset(1));
    rig.atPacket(2, 'drop', startingWith(0x06));
    const frames = recordFrames(rig);
    await expectAllDives(rig);
    expect(count(frames, '05')).toBe(1);
  });

  it.each([
    ['a block is out of turn', frame(0x89, 0x06, 3, 0, 1), diveBlock],
    ['the size is too large', frame(0x85, 0x06, ...littleEndian(9999, 4)), startingWith(0x85)],
    ['the size is too small', frame(0x85, 0x06, ...littleEndian(300, 4)), startingWith(0x85)],
    ['the size has five bytes', frame(0x85, 0x06, 1, 0, 0, 0, 0), startingWith(0x85)],
  ])('opens the file again when %s', async (_what, mishap, matches) => {
    const rig = await createRig(handset(1));
    rig.atPacket(0, mishap, matches);
    const frames = recordFrames(rig);
    await expectAllDives(rig);
    expect(count(frames, '05')).toBe(2);
  });

  it('asks for a block three more times, and for a file three times in all', async () => {
    const rig = await createRig(handset(1));
    rig.radio.interfere = (packet) => (diveBlock(packet) ? 'drop' : undefined);
    const frames = recordFrames(rig);
    expect(await rig.download()).toMatchObject({ owedCount: 1 });
    // The download gives a dive that failed a second chance.
    expect([count(frames, '05'), count(frames, '15')]).toEqual([2 * 3, 2 * 9]);
  });

  it('never starts a file of 4 GB', async () => {
    const rig = await createRig(handset(1));
    const huge = frame(0x85, 0x06, 0xff, 0xff, 0xff, 0xff);
    rig.radio.interfere = ({ bytes }) => (bytes[0] === 0x85 ? huge : undefined);
    const frames = recordFrames(rig);
    expect(await rig.download()).toMatchObject({ newCount: 0, owedCount: 1 });
    expect(frames).not.toContain('09');
  });

  it('keeps two dives with one start stamp', async () => {
    const rig = await createRig(handset().logDives(2, { ...SHORT, startSec: 1_700_000_000 }));
    await expectAllDives(rig);
    expect(await rig.download()).toMatchObject({ newCount: 0, skippedCount: 2 });
  });

  it('finds the dives behind one that starts in the same second as a saved one', async () => {
    const rig = await createRig(handset().logDives(1, { ...SHORT, startSec: 1_700_000_000 }));
    await rig.download();
    rig.computer.dives = [];
    rig.goDiving(2, SHORT);
    rig.goDiving(1, { ...SHORT, startSec: 1_700_000_000 });
    expect(await rig.download('smart')).toMatchObject({ newCount: 2 });
  });

  it.each([
    [1_700_000_000, ['2023-11-15T01:43:20+05:30']],
    [2_000_000_000, []],
  ])(
    'names a dive of %i that will not come, unless that is no past time',
    async (startSec, names) => {
      const rig = await createRig(handset().logDives(1, { ...SHORT, startSec }));
      rig.radio.interfere = (packet) => (diveBlock(packet) ? 'drop' : undefined);
      expect(await rig.download()).toMatchObject({ owedCount: 1, failedStartTimes: names });
    },
  );

  it('steps over an empty block in mid-file, but not for ever', async () => {
    const rig = await createRig(Object.assign(handset(1), { emptyBlocks: 2 }));
    await expectAllDives(rig);
    rig.computer.emptyBlocks = 100;
    expect(await rig.download()).toMatchObject({ error: { kind: 'bad-reply' } });
  });

  it('doubles no dive when the file ids shift', async () => {
    const rig = await createRig(handset(3));
    await rig.download();
    rig.computer.dives.shift();
    expect(await rig.download()).toMatchObject({ newCount: 0, skippedCount: 2 });
  });
});

describe('halcyon: time', () => {
  it('keeps the offset that a log without a zone was given, wherever it is parsed again', async () => {
    const rig = await createRig(handset(1, { logVersion: [1, 8] }), { utcOffsetMin: 480 });
    await rig.download();
    rig.timer.utcOffsetMin = () => -300;
    await reparseIfDue({ ...rig.context, parserVersion: rig.context.parserVersion + 1 }, () => {});
    const [dive] = await rig.store.dives.get((await rig.store.dives.list()).map(({ id }) => id));
    expect(dive).toMatchObject({
      startTime: '2025-03-14T15:30:00+08:00',
      parserVersion: rig.context.parserVersion + 1,
    });
  });

  it('sends the local time in plain binary', async () => {
    const rig = await createRig(handset(), { utcOffsetMin: 0 });
    const device = await rig.pair();
    rig.timer.suspend(Date.UTC(2027, 2, 14, 15, 9, 26) - NOW - rig.timer.now());
    const frames = recordFrames(rig);
    await rig.link.writeClock(device);
    expect(frames.slice(-2)).toEqual(['071b030e0f091a74', '870612']);
  });

  it('sends a fresh time on a retry', async () => {
    const rig = await createRig(handset(), { utcOffsetMin: 345 });
    const device = await rig.pair();
    rig.atPacket(0, 'drop', startingWith(0x87));
    await rig.link.writeClock(device);
    expect(Math.abs(rig.computer.clockShiftMs - 345 * 60_000)).toBeLessThanOrEqual(500);
  });

  it('calls the result unknown after silence', async () => {
    const rig = await createRig(handset());
    const device = await rig.pair();
    rig.radio.interfere = (packet) => (toComputer(packet) ? undefined : 'drop');
    expect(await faultOf(rig.link.writeClock(device))).toMatchObject({ kind: 'clock-unknown' });
  });
});

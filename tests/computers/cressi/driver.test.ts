import { describe, expect, it } from '@jest/globals';

import { recognise } from '@/computers/catalog';
import { readDeviceStatus } from '@/services/deviceStatus';
import { SimulatedCressi } from '@/standin/cressi/computer';
import { bytesToHex } from '@/wire/bytes';

import { asSortedHex, createRig, expectInList, faultOf, toComputer } from '../../support/rig';

const SHORT = { durationSec: 60 };
const BODY_AT = 26;
const donatello = (count = 0, options = {}) => new SimulatedCressi(options).logDives(count, SHORT);
const notified = ({ uuid }) => uuid.startsWith('6e400002');

function recordCommands(rig, mishapFor = (_packet) => undefined) {
  const commands = [];
  rig.radio.interfere = (packet) => {
    if (toComputer(packet)) commands.push({ hex: bytesToHex(packet.bytes), at: rig.timer.now() });
    return mishapFor(packet);
  };
  return commands;
}

describe('cressi: names', () => {
  it.each([
    ['2_466a', 'Cressi Goa', true],
    ['4_254d', 'Cressi Donatello', true],
    ['4_1E52', 'Cressi Donatello', true],
    ['6_11cd', 'Cressi Raffaello', true],
    ['a_530e', 'Cressi Nepto', true],
    ['A_1530E', 'Cressi Nepto', true],
    ['GOA_0012', 'Cressi Goa', true],
    ['cartesio_7', 'Cressi Cartesio', true],
    ['7_11cd', 'Cressi 7_11cd', false],
    ['b_0001', 'Cressi b_0001', false],
  ])('takes %s for a %s', (name, label, isSupported) => {
    expect(recognise(name)).toMatchObject({ label, isSupported, family: { id: 'cressi' } });
  });

  it.each(['10_530e', '4_', '4_254d LE', '4_25g4', '4-254d', '7_1', '2_Kitchen', 'GOAL_1', 'Goa'])(
    'leaves %s alone',
    (name) => expect(recognise(name)).toBeNull(),
  );
});

describe('cressi: identity', () => {
  it('identifies by three reads of its own service, with no command and no pause', async () => {
    const rig = await createRig(donatello(0, { modelNumber: 6, serial: 0x11cd, firmware: 309 }));
    const touched = [];
    rig.radio.interfere = ({ uuid }) => void touched.push(uuid);
    expect(await rig.pair()).toMatchObject({
      key: 'cressi:6:4557',
      model: 'Raffaello',
      serial: '4557',
      firmware: '3.09',
      supportsClockSet: false,
    });
    expect(touched).toEqual([3, 4, 5].map((n) => `6e40000${n}-b5a3-f393-e0a9-e50e24dc10b8`));
    expect(rig.timer.pausedMs).toBe(0);
  });

  it('does not settle for the Nordic UART', async () => {
    const services = Object.entries(donatello().services).filter(([id]) => !id.endsWith('10b8'));
    const rig = await createRig(
      Object.assign(donatello(), { services: Object.fromEntries(services) }),
    );
    expect(await faultOf(rig.pair())).toMatchObject({ kind: 'service-missing' });
    expect(rig.radio.violations).toEqual([]);
  });

  it('refuses values of the wrong length', async () => {
    const rig = await createRig(donatello());
    rig.radio.interfere = () => ({ bytes: new Uint8Array(6) });
    expect(await faultOf(rig.pair())).toMatchObject({ kind: 'bad-reply' });
  });

  it('goes by the model in the identity, not the one in the name', async () => {
    const named = (modelNumber) =>
      createRig(Object.assign(donatello(0, { modelNumber }), { advertisedName: 'GOA_1' }));
    expect(await (await named(9)).pair()).toMatchObject({ model: 'Neon' });
    expect(await (await named(7)).pair()).toMatchObject({ model: 'Model 7' });
  });

  it("does not pass off the interface's battery as the computer's", async () => {
    const rig = await createRig(donatello());
    const status = await readDeviceStatus(rig.context, await rig.pair());
    expect(status).toEqual({ batteryVolts: null, clockDriftSec: null });
  });

  it('doubles no dive when a firmware update changes the index', async () => {
    const rig = await createRig(donatello(2, { firmware: 102 }));
    await rig.download();
    rig.radio.dropLinks();
    Object.assign(rig.computer, { firmware: 300, dives: donatello(3).dives });
    expect(await rig.download()).toMatchObject({ newCount: 1, skippedCount: 2 });
  });
});

describe('cressi: one interface, two computers', () => {
  /** The buddy's dives have the same numbers and start times, so only the serial tells. */
  async function couple() {
    const rig = await createRig(donatello(3));
    const buddy = new SimulatedCressi({ serial: 0x0777 }).logDives(3, { durationSec: 90 });
    await rig.pair();
    const swap = () => {
      rig.computer.replacedBy = buddy;
      rig.presence.computer = buddy;
    };
    return { rig, buddy, swap };
  }

  it.each([
    ['between links', (rig) => rig.radio.dropLinks()],
    ['while the link is idle', (rig) => rig.timer.advance(10_000)],
    ['just before the index', () => undefined],
  ])('reads no dive of a computer swapped in %s', async (_when, wait) => {
    const { rig, buddy, swap } = await couple();
    swap();
    await wait(rig);
    expect(await rig.download()).toMatchObject({ error: { kind: 'wrong-computer' } });
    expect(buddy.sentDives).toEqual([]);
  });

  it('notices a swap that breaks a transfer, and resumes with the right computer', async () => {
    const { rig, buddy, swap } = await couple();
    rig.atPacket(2, () => (swap(), 'drop'), toComputer);
    expect(await rig.download()).toMatchObject({ error: { kind: 'wrong-computer' } });
    expect(buddy.sentDives).toEqual([]);
    rig.computer.replacedBy = null;
    rig.presence.computer = rig.computer;
    await rig.download('smart');
    expect(await rig.storedRecords()).toEqual(asSortedHex(rig.computer.dives));
  });

  it('adds the second computer under the same id, with a log of its own', async () => {
    const { rig, buddy, swap } = await couple();
    const first = rig.device;
    await rig.download();
    swap();
    await rig.timer.advance(10_000);
    expect(await rig.pair()).toMatchObject({ bleId: first.bleId, serial: '1911' });
    expect(await rig.download('smart')).toMatchObject({ newCount: 3 });
    expect(await rig.storedRecords()).toEqual(asSortedHex([...rig.computer.dives, ...buddy.dives]));
  });
});

describe('cressi: transfers', () => {
  it('waits 2 s before each command, and sends the dive number high byte first', async () => {
    const rig = await createRig(donatello(1).logDives(1, { ...SHORT, number: 258 }));
    await rig.pair();
    const pairedAt = rig.timer.now();
    const commands = recordCommands(rig);
    await rig.download();
    expect(commands.map(({ hex, at }) => [hex, at - pairedAt])).toEqual([
      ['0200', 2000],
      ['030102', 4000],
      ['030001', 6000],
    ]);
  });

  it('counts the pause from the end of a slow transfer', async () => {
    const rig = await createRig(donatello(1));
    const isMarker = ({ bytes }) => bytesToHex(bytes).startsWith('454f54');
    const commands = recordCommands(rig, (at) => (isMarker(at) ? { delayMs: 1500 } : undefined));
    await rig.download();
    expect(commands[1].at - commands[0].at).toBe(3500);
  });

  it('has a stand-in that objects to a shorter pause', async () => {
    const rig = await createRig(donatello());
    rig.timer.pause = (ms) => rig.timer.advance(ms - 1);
    await rig.download();
    expect(rig.radio.violations).toContain('a command came 1 ms early');
  });

  it('accepts a dive whose end marker alone is lost', async () => {
    const rig = await createRig(donatello(3));
    rig.computer.losesMarker.add(rig.computer.dives[1]);
    expect(await rig.download()).toMatchObject({ state: 'done', newCount: 3 });
    expect(rig.computer.sentDives).toHaveLength(3);
  });

  it.each([
    ['the marker fills the gap of a lost packet', 'drop', false],
    ['a repeated packet stands where the lost marker would', 'repeat', true],
  ])('asks again when %s', async (_what, mishap, losesMarker) => {
    const rig = await createRig(donatello(1, { indexSlots: 0 }));
    if (losesMarker) rig.computer.losesMarker.add(rig.computer.dives[0]);
    rig.atPacket(33 + 6, mishap, notified);
    await rig.download();
    expect(rig.computer.sentDives).toHaveLength(2);
    expect(await rig.storedRecords()).toEqual(asSortedHex(rig.computer.dives));
  });

  it.each([
    ['an end marker without its zeros', { markerPadding: 0 }, 3],
    ["filler that holds the marker's text", { filler: 'EOT xmodem\0\0\0\0\0\0' }, 3],
    ['a short last block, once it has come twice', { filler: '' }, 6],
    ['both a short block and a short marker', { filler: '', markerPadding: 0 }, 6],
  ])('accepts %s', async (_what, options, transfers) => {
    const rig = await createRig(donatello(3, options));
    await rig.download();
    expect(rig.computer.sentDives).toHaveLength(transfers);
    await expectInList(rig);
  });

  it('does not take two short transfers that lack different packets for a short block', async () => {
    const rig = await createRig(donatello(0, { indexSlots: 0 }).logDives(1, { durationSec: 300 }));
    await rig.pair();
    let seen = 0;
    rig.radio.interfere = (packet) =>
      notified(packet) && [33 + 6, 66 + 7].includes(seen++) ? 'drop' : undefined;
    await rig.download();
    await expectInList(rig);
  });

  it('touches no characteristic between the index and the dives', async () => {
    const rig = await createRig(donatello(2));
    await rig.pair();
    const order = [];
    rig.radio.interfere = (packet) => void (notified(packet) || order.push(packet.uuid[7]));
    await rig.download();
    expect(order.join('')).toBe('3111');
  });

  it('repeats an unanswered command once', async () => {
    const rig = await createRig(donatello(1));
    const commands = recordCommands(rig, (packet) => (notified(packet) ? 'drop' : undefined));
    expect(await rig.download()).toMatchObject({ error: { kind: 'no-answer' } });
    expect(commands).toHaveLength(2);
  });

  it.each([
    ['number', 0],
    ['start', 9],
  ])(
    "tries three times for a body whose %s is not the entry's, and carries on",
    async (_field, at) => {
      const rig = await createRig(donatello(3));
      rig.computer.dives[1][BODY_AT + at] ^= 1;
      const commands = recordCommands(rig);
      expect(await rig.download()).toMatchObject({
        newCount: 2,
        failedStartTimes: ['2025-03-14T13:37:00'],
      });
      const numbers = commands.slice(1).map(({ hex }) => hex.at(-1));
      expect(numbers.join('')).toBe('32221222');
    },
  );

  it('reads a dive again if its summary was damaged on the way', async () => {
    const rig = await createRig(donatello(1, { indexSlots: 0 }));
    rig.atPacket(33 + 4, ({ bytes }) => ({ bytes: bytes.map((byte) => byte ^ 1) }), notified);
    await rig.download();
    expect(await rig.storedRecords()).toEqual(asSortedHex(rig.computer.dives));
  });

  it('counts a damaged summary and an unknown mode, and saves the rest', async () => {
    const rig = await createRig(donatello(3));
    rig.computer.dives[0][BODY_AT + 66] ^= 1;
    rig.computer.dives[1][11 + 2] = 4;
    expect(await rig.download()).toMatchObject({ newCount: 1, unreadableCount: 2 });
  });

  it.each([509, 510, 511, 1022, 1023])('takes a body of %i bytes', async (size) => {
    const computer = new SimulatedCressi().logDives(1);
    computer.dives[0] = computer.dives[0].slice(0, BODY_AT + size);
    const rig = await createRig(computer);
    await rig.download();
    expect(await rig.storedRecords()).toEqual(asSortedHex(computer.dives));
  });
});

describe('cressi: index', () => {
  it('takes an index of no length as an empty computer', async () => {
    const rig = await createRig(donatello(0, { indexSlots: 0 }));
    expect(await rig.download()).toMatchObject({ state: 'done', newCount: 0 });
  });

  it('cuts the entries from the end', async () => {
    const rig = await createRig(donatello(2, { indexSlots: 0 }));
    rig.computer.dives.unshift(Uint8Array.of(0, 4, 9, 9, 9, 9));
    expect(await rig.download()).toMatchObject({ state: 'done', newCount: 2 });
  });

  it('keeps two dives of one minute, and doubles neither when the first is overwritten', async () => {
    const startSec = Date.UTC(2026, 2, 14, 9, 5) / 1000;
    const rig = await createRig(donatello().logDives(2, { ...SHORT, startSec }));
    expect(await rig.download()).toMatchObject({ newCount: 2 });
    const dives = await rig.store.dives.get((await rig.store.dives.list()).map(({ id }) => id));
    expect(dives.map(({ fingerprint }) => fingerprint).sort()).toEqual([
      'ea07030e0905',
      expect.stringMatching(/^ea07030e0905-/),
    ]);
    rig.computer.dives.shift();
    expect(await rig.download()).toMatchObject({ newCount: 0, skippedCount: 1 });
  });
});

import { describe, expect, it } from '@jest/globals';

import { recognise } from '@/computers/catalog';
import { readDeviceStatus } from '@/services/deviceStatus';
import { SimulatedCosmiq } from '@/standin/cosmiq/computer';
import { asciiBytes, hexToBytes, textOf } from '@/wire/bytes';

import { createRig, expectInList, faultOf, NOW, toComputer } from '../../support/rig';

const SHORT = { durationSec: 120 };
const CLEAN = { state: 'done', owedCount: 0, isUnfinished: false };

const rigWith = (count = 0, changes = {}, options = {}) =>
  createRig(Object.assign(new SimulatedCosmiq(), changes).logDives(count, SHORT), options);
const startingWith = (start) => (packet) => textOf(packet.bytes).startsWith(start);
const line = (text) => ({ bytes: asciiBytes(text) });

/** Notes the commands, under any interference already set. */
function recordCommands(rig) {
  const commands = [];
  const { interfere } = rig.radio;
  rig.radio.interfere = (packet) => {
    if (toComputer(packet)) commands.push(textOf(packet.bytes).trim());
    return interfere?.(packet);
  };
  return commands;
}

async function expectAllDives(rig) {
  expect(await rig.download()).toMatchObject(CLEAN);
  await expectInList(rig);
}

describe('cosmiq: names', () => {
  it.each(['COSMIQ', 'cosmiq+', 'Cosmiq 5', 'COSMIQ5', 'Deepblu', 'DEEPBLU-12'])(
    'takes %s',
    (name) => {
      expect(recognise(name)).toMatchObject({ label: 'Deepblu Cosmiq+', family: { id: 'cosmiq' } });
    },
  );

  it.each(['Cosmique', 'COSMI', 'Deep', 'DeepBlue', 'Deeper PRO+', 'My COSMIQ'])(
    'leaves %s alone',
    (name) => {
      expect(recognise(name)).toBeNull();
    },
  );
});

describe('cosmiq: lines', () => {
  it('identifies a computer by the replies of a real one', async () => {
    const rig = await rigWith(0, { address: hexToBytes('231b09d837c0') });
    rig.atPacket(0, line('$58540252\n'), startingWith('$58'));
    const commands = recordCommands(rig);
    expect(await rig.pair()).toMatchObject({ key: 'cosmiq:0:3624475427', firmware: '18' });
    expect(commands).toEqual(['#58A60200', '#5AA40200']);
  });

  it.each([
    ['in two packets', (text) => [text.slice(0, 4), text.slice(4)]],
    ['a character at a time', (text) => [...text]],
    ['without a line feed', (text) => [text.trim()]],
    ['in lower case', (text) => [text.toLowerCase()]],
    ['after noise', (text) => ['\0?', text]],
  ])('reads lines that come %s', async (_how, toPackets) => {
    await expectAllDives(await rigWith(2, { toPackets }));
    const rig = await rigWith(1, { toPackets });
    const commands = recordCommands(rig);
    await rig.download();
    expect(commands).toHaveLength(5);
  });

  it('leaves time between commands once one has gone unanswered, and not before', async () => {
    const quick = await rigWith(3);
    await expectAllDives(quick);
    expect(quick.timer.pausedMs).toBe(0);
    const slow = await rigWith(3, { restMs: 300 });
    await expectAllDives(slow);
    expect(slow.timer.now()).toBeLessThan(10_000);
  });

  it('asks again for a profile whose line has a wrong digit', async () => {
    const rig = await rigWith(1);
    const swapDigit = ({ bytes }) => ({ bytes: bytes.with(8, bytes[8] === 0x31 ? 0x32 : 0x31) });
    rig.atPacket(1, swapDigit, startingWith('$44'));
    await expectAllDives(rig);
  });

  it('is not misled by one line that is lost and another that comes twice', async () => {
    const rig = await rigWith(1);
    const mishaps = [undefined, 'repeat', undefined, 'drop'];
    rig.radio.interfere = (packet) => (startingWith('$44')(packet) ? mishaps.shift() : undefined);
    await expectAllDives(rig);
  });

  it("does not take a late header for the next dive's", async () => {
    const rig = await rigWith(3);
    rig.atPacket(1, 'lose-link', startingWith('#43'));
    await rig.download();
    // The retry passes over the newest dive, and so asks for two headers in a row.
    const delays = [9000, 1500];
    rig.radio.interfere = (packet) =>
      startingWith('$41')(packet) && delays.length > 0 ? { delayMs: delays.shift() } : undefined;
    await expectAllDives(rig);
  });

  it('takes no line of a header for one of the profile', async () => {
    const rig = await rigWith(1);
    rig.atPacket(1, line('$42B10C010000000000\n'), startingWith('$44'));
    await expectAllDives(rig);
  });

  it('refuses a header of another size', async () => {
    const rig = await rigWith(1);
    rig.radio.interfere = (packet) =>
      startingWith('$41')(packet) ? line('$419F021E\n') : undefined;
    expect(await rig.download()).toMatchObject({ error: { kind: 'bad-reply' } });
  });
});

describe('cosmiq: dives', () => {
  it('takes four commands to find that nothing is new', async () => {
    const rig = await rigWith(5);
    await rig.download();
    await rig.restart();
    const commands = recordCommands(rig);
    await rig.download('smart');
    expect(commands.map((text) => text.slice(1, 3))).toEqual(['58', '5A', '40', '41']);
  });

  it.each([0x0c, 0x16, 0x22])(
    'tells apart two dives of one minute by their field at %i',
    async (at) => {
      const rig = await rigWith(1);
      await rig.download();
      const [first] = rig.computer.dives;
      rig.computer.dives.push(first.with(at, first[at] ^ 1));
      expect(await rig.download('smart')).toMatchObject({ newCount: 1 });
    },
  );

  it.each([
    ['no profile', (dive) => dive.subarray(0, 36), 1],
    ['an erased end', (dive) => dive.fill(0xff, 48), 1],
    ['equal lines, once they have come twice', (dive) => dive.fill(0xff, 36, 48), 2],
  ])('keeps a dive with %s', async (_what, edit, transfers) => {
    const rig = await rigWith(1);
    rig.computer.dives = rig.computer.dives.map(edit);
    await expectAllDives(rig);
    expect(rig.computer.sentDives).toHaveLength(transfers);
  });

  it('names a dive that will not come, and brings the others', async () => {
    const rig = await rigWith(3);
    rig.radio.interfere = (packet) => (textOf(packet.bytes) === '#43B90202\n' ? 'drop' : undefined);
    expect(await rig.download()).toMatchObject({
      newCount: 2,
      failedStartTimes: ['2025-03-14T13:37:00'],
    });
  });
});

describe('cosmiq: clock', () => {
  it('sends the local time in decimal digits', async () => {
    const rig = await rigWith(0, {}, { utcOffsetMin: 60 });
    const device = await rig.pair();
    rig.timer.suspend(Date.UTC(2027, 10, 24, 14, 39, 26) - NOW - rig.timer.now());
    const commands = recordCommands(rig);
    await rig.link.writeClock(device);
    expect(commands.at(-1)).toMatch(/^#20..0C271124153926$/);
  });

  it('calls the result unknown after silence', async () => {
    const rig = await rigWith();
    const device = await rig.pair();
    rig.radio.interfere = (packet) => (toComputer(packet) ? undefined : 'drop');
    expect(await faultOf(rig.link.writeClock(device))).toMatchObject({ kind: 'clock-unknown' });
  });

  it('does not take a stray refusal for that of the time', async () => {
    const rig = await rigWith();
    const device = await rig.pair();
    rig.atPacket(0, line('$80\n'), startingWith('$20'));
    expect(await rig.link.writeClock(device)).toBe('set');
  });

  it('measures the drift', async () => {
    const rig = await rigWith(0, { clockShiftMs: 3_600_000 - 95_000 }, { utcOffsetMin: 60 });
    const status = await readDeviceStatus(rig.context, await rig.pair());
    expect(status).toMatchObject({ batteryVolts: null, clockDriftSec: -95 });
  });

  it.each([
    ['unanswered', 'drop'],
    ['refused', line('$80\n')],
    ['no date', line('$50A40C000000000000\n')],
  ])('reports no drift, and keeps the link, when the read is %s', async (_what, mishap) => {
    const rig = await rigWith(1);
    const device = await rig.pair();
    const [link] = rig.radio.openLinks;
    rig.atPacket(0, mishap, startingWith('$50'));
    expect((await readDeviceStatus(rig.context, device)).clockDriftSec).toBeNull();
    await expectAllDives(rig);
    expect(rig.radio.openLinks[0]).toBe(link);
  });
});

import { describe, expect, it } from '@jest/globals';

import { recognise } from '@/computers/catalog';
import { SimulatedDivesoft } from '@/standin/divesoft/computer';
import { sealed } from '@/standin/divesoft/record';
import { bytesToHex } from '@/wire/bytes';

import { createRig, expectInList, toComputer, toPhone } from '../../support/rig';

const SHORT = { durationSec: 20 };
const INDEX = 66;
const DIVE = 64;
const freedom = (count = 0, options = {}) => new SimulatedDivesoft(options).logDives(count, SHORT);

const isRequest = (type) => (packet) => toComputer(packet) && packet.bytes[3] === type;

function tapRequests(rig) {
  const requests = [];
  rig.radio.interfere = (packet) => void (toComputer(packet) && requests.push(packet.bytes));
  return requests;
}

describe('divesoft: names and models', () => {
  it.each([
    ['Freedom', 'Freedom'],
    ['FREEDOM+', 'Freedom'],
    ['Freedom 4711', 'Freedom'],
    ['Freedom#7273-00004711', 'Freedom'],
    ['liberty_815', 'Liberty'],
  ])('takes %s for a %s', (name, model) => {
    expect(recognise(name)).toMatchObject({ label: `Divesoft ${model}`, isSupported: true });
  });

  it.each(['Liberty Air 2', 'Liberty 4 NC', 'Freedom 2', 'Freedom Buds', 'My Freedom'])(
    'leaves %s',
    (name) => expect(recognise(name)).toBeNull(),
  );

  it.each([
    [19, 'Liberty', 'Freedom'],
    [10, 'Freedom', 'Liberty'],
    [23, 'Freedom', 'Freedom'],
    [23, 'Liberty', 'Liberty'],
  ])('calls model %i named %s a %s', async (modelNumber, advertisedName, model) => {
    const rig = await createRig(freedom(0, { modelNumber, advertisedName }));
    expect(await rig.pair()).toMatchObject({
      model,
      key: `divesoft:${modelNumber}:7273-00004711`,
      firmware: '1.21.0',
      supportsClockSet: false,
    });
  });

  it('tells two of one name apart by serial', async () => {
    const rig = await createRig(freedom(1));
    await rig.pair();
    rig.computer.serial = '7273-00000001';
    await rig.timer.advance(5000);
    expect(await rig.download()).toMatchObject({ error: { kind: 'wrong-computer' } });
  });
});

describe('divesoft: protocol', () => {
  it.each(['maker', 'short', 'nordic'])('downloads over the %s layout', async (layout) => {
    const rig = await createRig(freedom(2, { layout }));
    await rig.download();
    await expectInList(rig);
  });

  it('greets, identifies, reads the index to an empty page, and then the dives', async () => {
    const rig = await createRig(freedom(2));
    const requests = tapRequests(rig);
    await rig.download();
    expect(requests.map((frame) => frame[3])).toEqual([2, 4, INDEX, INDEX, DIVE, DIVE]);
    expect(bytesToHex(requests[1])).toBe('7e02c00400000042c67e');
  });

  it('reads one page when nothing is new, however long the index', async () => {
    const rig = await createRig(freedom(201));
    expect(await rig.download()).toMatchObject({ newCount: 201 });
    const requests = tapRequests(rig);
    expect(await rig.download('smart')).toMatchObject({ state: 'done', newCount: 0 });
    expect(requests.map((frame) => frame[3])).toEqual([INDEX]);
  });

  it('reads on where the computer gives shorter pages than it was asked for', async () => {
    const rig = await createRig(freedom(8));
    rig.computer.longestPage = 3;
    await rig.download();
    await expectInList(rig);
  });

  it.each([
    [3, { state: 'done', newCount: 3, isUnfinished: false }],
    [100, { state: 'failed', error: { kind: 'no-answer' } }],
  ])('takes silence behind a page of %i for the end only if it is short', async (count, ending) => {
    const rig = await createRig(freedom(count));
    let pages = 0;
    rig.radio.interfere = (packet) => (isRequest(INDEX)(packet) && pages++ ? 'drop' : undefined);
    expect(await rig.download()).toMatchObject(ending);
  });

  it.each([
    [3, false],
    [101, true],
  ])('ends an index of %i that starts over, and says so: %s', async (count, isUnfinished) => {
    const rig = await createRig(freedom(count));
    const accept = rig.computer.accept.bind(rig.computer);
    rig.computer.accept = (host) => {
      const session = accept(host);
      const page = session.page.bind(session);
      let first;
      session.page = (request) => (first ??= page(request));
      return session;
    };
    expect(await rig.download()).toMatchObject({ newCount: Math.min(count, 100), isUnfinished });
  });

  it("never takes a late reply for the next request's", async () => {
    const rig = await createRig(freedom(3));
    let seen = 0;
    rig.radio.interfere = (packet) =>
      toPhone(packet) ? { delayMs: seen++ === 5 ? 7000 : 50 } : undefined;
    expect(await rig.download()).toMatchObject({ newCount: 3, owedCount: 0 });
    await expectInList(rig);
    expect(rig.computer.sentDives).toHaveLength(4);
  });

  it('asks again when a whole frame is missing from the index', async () => {
    const rig = await createRig(freedom(12));
    const accept = rig.computer.accept.bind(rig.computer);
    let frames = 0;
    rig.computer.accept = (host) => {
      let frame = [];
      const notify = (uuid, packet) =>
        packet.forEach((byte) => {
          if (frame.push(byte) === 1 || byte !== 0x7e) return;
          if (++frames !== 4) frame.forEach((one) => host.notify(uuid, Uint8Array.of(one)));
          frame = [];
        });
      return accept({ ...host, notify });
    };
    expect(await rig.download()).toMatchObject({ newCount: 12, owedCount: 0 });
  });
});

describe('divesoft: a retry on a long index', () => {
  async function fallenAfterTenDives() {
    const rig = await createRig(freedom(130));
    rig.atPacket(10, 'lose-link', isRequest(DIVE));
    await rig.download();
    return rig;
  }

  it("fetches a page's dives before it reads the next", async () => {
    const rig = await fallenAfterTenDives();
    const requests = tapRequests(rig);
    expect(await rig.download('smart')).toMatchObject({ newCount: 130, isUnfinished: false });
    const pagesAt = requests.flatMap((frame, at) => (frame[3] === INDEX ? [at] : []));
    expect(pagesAt).toEqual([2, 2 + 1 + 90, 2 + 1 + 90 + 1]);
  });

  it('starts over if the computer loses its place in the index by sending a dive', async () => {
    const rig = await fallenAfterTenDives();
    let wasDive = false;
    rig.radio.interfere = (packet) => {
      if (!toComputer(packet)) return;
      rig.computer.longestPage = wasDive ? 0 : 100;
      wasDive = isRequest(DIVE)(packet);
    };
    expect(await rig.download('smart')).toMatchObject({ newCount: 130, isUnfinished: false });
  });
});

describe('divesoft: dives that do not come', () => {
  it('keeps refused dives owed, and gets them once the computer gives them', async () => {
    const rig = await createRig(freedom(4));
    rig.computer.dives.slice(1, 3).forEach((dive) => rig.computer.refused.add(dive));
    const session = await rig.download();
    expect(session).toMatchObject({ newCount: 2, owedCount: 2 });
    expect(session.failedStartTimes).toContain('2025-03-14T13:37:00+02:00');
    rig.computer.refused.clear();
    expect(await rig.download('smart')).toMatchObject({ newCount: 2, owedCount: 0 });
  });

  it('keeps a record that is shorter than its header says, after reading it twice', async () => {
    const rig = await createRig(freedom(1));
    rig.computer.dives[0] = rig.computer.dives[0].slice(0, -32);
    await rig.download();
    await expectInList(rig);
    expect(rig.computer.sentDives).toHaveLength(2);
  });

  it('never asks for a dive of an impossible size', async () => {
    const rig = await createRig(freedom(2));
    sealed(rig.computer.dives[1].subarray(0, 64).fill(0xff, 20, 24));
    expect(await rig.download()).toMatchObject({ newCount: 1, owedCount: 1 });
    expect(rig.computer.sentDives).toEqual([rig.computer.dives[0]]);
  });

  it("never stores one dive under another's entry", async () => {
    const rig = await createRig(freedom(2));
    rig.atPacket(0, () => void rig.computer.dives.reverse(), isRequest(DIVE));
    expect(await rig.download()).toMatchObject({ newCount: 0, owedCount: 2 });
    expect(await rig.download('smart')).toMatchObject({ newCount: 2, owedCount: 0 });
  });
});

import { describe, expect, it } from '@jest/globals';

import { readDeviceStatus } from '@/services/deviceStatus';
import { REPLIES } from '@/standin/mares/session';

import { createRig, faultOf, toPhone } from '../../support/rig';
import { expectRecords, maresWith } from './support';

describe('mares: identity', () => {
  it.each([
    ['Smart', 'Smart', 0x10, false],
    ['Smart Apnea', 'Smart Apnea', 0x010010, false],
    ['Puck Pro', 'Puck Pro', 0x18, false],
    ['Quad Air', 'Quad Air', 0x23, false],
    ['Smart Air', 'Smart Air', 0x24, false],
    ['Quad', 'Quad', 0x29, false],
    ['Genius', 'Genius', 0x1c, true],
    ['Puck Air 2', 'Puck Air 2', 0x2d, true],
    ['Sirius', 'Sirius', 0x2f, true],
    ['Quad Ci', 'Quad Ci', 0x31, true],
    ['Quad2', 'Quad 2', 0x32, true],
    ['Sirius L', 'Sirius L', 0x33, true],
    ['Puck4', 'Puck 4', 0x35, true],
    ['Puck Lite', 'Puck Lite', 0x35, true],
    ['Puck', 'Puck Pro EZ', 0x35, true],
    ['Puck Pro U', 'Puck Pro Ultra', 0x35, true],
    ['Puck 5', 'Puck 5', 0x40, true],
  ])('downloads a "%s" as the %s', async (product, model, modelNumber, supportsClockSet) => {
    const rig = await createRig(maresWith(2, product));
    expect(await rig.download()).toMatchObject({ state: 'done', newCount: 2 });
    expect(rig.device).toMatchObject({
      model,
      modelNumber,
      supportsClockSet,
      firmware: '01.08.01',
    });
    expect(rig.computer.sentDives).toEqual([...rig.computer.dives].reverse());
    await expectRecords(rig);
  });

  it.each([
    ['Puck Pro', 'mares:24:1605'],
    ['Sirius', 'mares:47:4180003307001605'],
  ])('keys a %s by its model and whole serial', async (product, key) => {
    expect(await (await createRig(maresWith(0, product))).pair()).toMatchObject({ key });
  });

  it.each([
    ['GN1902-A2 ', 'GN1902-A2001605'],
    ['GN19\0\0\0\0\0\0', 'GN19001605'],
    ['1902\0\0\0\0\0\0', '1902'],
  ])('accepts the board number %j', async (boardNumber, serial) => {
    const rig = await createRig(maresWith(1, 'Genius', { boardNumber }));
    expect(await rig.download()).toMatchObject({ newCount: 1 });
    expect(rig.device.key).toBe(`mares:28:${serial}`);
  });

  it('does not take a garbled digit for a letter', async () => {
    const rig = await createRig(maresWith(0, 'Sirius'));
    const garble = ({ bytes }) => ({ bytes: bytes.map((byte, at) => (at === 5 ? 0x47 : byte)) });
    rig.atPacket(0, garble, ({ bytes }) => bytes.length === 19);
    expect(await faultOf(rig.pair())).toMatchObject({ kind: 'bad-reply' });
  });

  it.each([
    ['Genius', ['identity', 'open 2000/2', 'open 2000/4', 'segment']],
    ['Quad', ['identity', 'flash size', 'read 5 at 0B']],
  ])('greets a %s in the order that other clients do', async (product, commands) => {
    const rig = await createRig(maresWith(0, product));
    await rig.pair();
    const sent = rig.link.connectionLog().matchAll(/> (.*) \(/g);
    expect([...sent].map(([, label]) => label)).toEqual(commands);
  });

  it("takes the protocol from the computer's answer, not from the advertised name", async () => {
    const rig = await createRig(maresWith(1, 'Genius', { advertisedName: 'Sirius' }));
    expect(await rig.download()).toMatchObject({ newCount: 1 });
    expect(rig.device.model).toBe('Genius');
  });

  it.each([
    ['Matrix', 'Mares bluelink pro'],
    ['Smart Pro', 'Mares bluelink pro'],
    ['puck pro', 'Mares bluelink pro'],
    ['Puck 2', 'Puck 2'],
  ])('sends a "%s" nothing after the identity', async (product, advertisedName) => {
    const rig = await createRig(maresWith(0, product, { advertisedName }));
    expect(await faultOf(rig.pair())).toMatchObject({ kind: 'unsupported-model' });
    expect(rig.link.connectionLog().match(/> /g)).toHaveLength(1);
  });

  it('asks again when the first command is swallowed', async () => {
    const rig = await createRig(maresWith(0, 'Puck Pro'));
    rig.atPacket(0, 'drop');
    expect(await rig.pair()).toMatchObject({ serial: '1605' });
  });

  it('reports no answer when the computer under the clip has left PC mode', async () => {
    const rig = await createRig(maresWith(0, 'Puck Pro'));
    rig.radio.interfere = () => 'drop';
    expect(await faultOf(rig.pair())).toMatchObject({ kind: 'no-answer' });
  });
});

describe.each(['Puck Pro', 'Quad', 'Genius'])('mares: stray bytes from a %s', (product) => {
  it.each([[[0]], [[0x0d, 0x0a]], [[0xea]], [[0, 0xea, 7]]])(
    'are skipped: %j',
    async (strayBytes) => {
      const rig = await createRig(maresWith(3, product, { strayBytes }));
      expect(await rig.download()).toMatchObject({ newCount: 3, owedCount: 0 });
      await expectRecords(rig);
    },
  );

  it('are skipped when they differ each time, and come late', async () => {
    const computer = maresWith(2, product);
    const accept = computer.accept.bind(computer);
    let noise = 0;
    computer.accept = (host) => {
      const session = accept(host);
      return {
        onWrite(uuid, data) {
          if (data.length === 2) host.notify(REPLIES, Uint8Array.of(noise++ % 100));
          session.onWrite(uuid, data);
        },
      };
    };
    const rig = await createRig(computer);
    await rig.download();
    await expectRecords(rig);
  });
});

describe('mares: arguments', () => {
  it.each([
    ['Puck Pro', /> read 4 at 0C \(2 \+ 8 bytes\)/],
    ['Genius', /> open 2000\/4 \(2 \+ 16 bytes\)/],
    ['Puck4', /> open 2000\/4 \(2 bytes\)\n.*< 1 bytes\n.*> arguments \(16 bytes\)/],
  ])('are timed as a %s needs them', async (product, exchange) => {
    const rig = await createRig(maresWith(0, product));
    await rig.pair();
    expect(rig.link.connectionLog()).toMatch(exchange);
  });
});

describe.each(['Genius', 'Sirius'])('mares: clock of a %s', (product) => {
  it('takes a fresh time for the second try', async () => {
    const rig = await createRig(maresWith(0, product), { utcOffsetMin: 345 });
    const device = await rig.pair();
    rig.atPacket(0, 'drop');
    expect(await rig.link.writeClock(device)).toBe('set');
    expect(Math.abs(rig.computer.clockShiftMs - 345 * 60_000)).toBeLessThan(1000);
  });

  it('takes silence from a computer that still answers as the refusal, and keeps the link', async () => {
    const rig = await createRig(maresWith(1, product));
    const device = await rig.pair();
    const [link] = rig.radio.openLinks;
    rig.computer.refusesClock = true;
    expect(await faultOf(rig.link.writeClock(device))).toMatchObject({ kind: 'clock-refused' });
    expect(rig.link.connectionLog().match(/> set clock/g)).toHaveLength(5);
    expect(await rig.download()).toMatchObject({ newCount: 1 });
    expect(rig.radio.openLinks[0]).toBe(link);
  });

  it.each([1, 2, 3, 4])('sets it although %i confirmations are lost', async (count) => {
    const rig = await createRig(maresWith(0, product));
    const device = await rig.pair();
    let lost = 0;
    rig.radio.interfere = ({ bytes }) =>
      bytes.length === 1 && bytes[0] === 0xea && lost++ < count ? 'drop' : undefined;
    expect(await rig.link.writeClock(device)).toBe('set');
  });

  it('does not speak of a refusal when every reply is lost', async () => {
    const rig = await createRig(maresWith(0, product));
    const device = await rig.pair();
    rig.radio.interfere = (packet) =>
      (toPhone(packet) && packet.bytes[0] !== 0xaa) || packet.bytes.length > 16
        ? 'drop'
        : undefined;
    expect(await faultOf(rig.link.writeClock(device))).toMatchObject({ kind: 'clock-unknown' });
    expect(rig.computer.clockShiftMs).not.toBeNull();
  });

  it('calls the result unknown if the link falls', async () => {
    const rig = await createRig(maresWith(0, product));
    const device = await rig.pair();
    rig.atPacket(1, 'lose-link', toPhone);
    expect(await faultOf(rig.link.writeClock(device))).toMatchObject({ kind: 'clock-unknown' });
  });

  it('reports neither drift nor battery', async () => {
    const rig = await createRig(maresWith(0, product));
    const status = await readDeviceStatus(rig.context, await rig.pair());
    expect(status).toEqual({ batteryVolts: null, clockDriftSec: null });
  });
});

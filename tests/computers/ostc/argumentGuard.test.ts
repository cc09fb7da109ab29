import { describe, expect, it } from '@jest/globals';

import { scriptDive } from '@/standin/diveScript';

import { createRig, faultOf } from '../../support/rig';
import { faultless, isEchoOf, isWrite, ostc, outcome, SHORT, watch } from './ostcRig';

async function pairedWithDiveIn(slot) {
  const computer = ostc();
  computer.dives = [computer.encode(scriptDive(slot + 1, SHORT))];
  const rig = await createRig(computer);
  await rig.pair();
  return rig;
}

const count = (writes, byte) => writes.filter((write) => write === byte.toString(16)).length;

describe('ostc: late arguments', () => {
  it.each([98, 99, 119, 120])(
    'shows as a violation for slot %i if held up in the air',
    async (slot) => {
      const rig = await pairedWithDiveIn(slot);
      rig.atPacket(0, { delayMs: 401 }, (packet) => isWrite(packet) && packet.bytes[0] === slot);
      await rig.download();
      expect(rig.radio.violations).toEqual([`a late argument is the command ${slot.toString(16)}`]);
    },
  );

  describe.each([98, 99, 119, 120])('slot %i', (slot) => {
    it.each([301, 399, 401, 3000, 9000])('is held back after an echo of %i ms', async (delayMs) => {
      const rig = await pairedWithDiveIn(slot);
      rig.atPacket(0, { delayMs }, isEchoOf('66'));
      const writes = watch(rig, isWrite);
      expect(await outcome(rig)).toEqual(faultless(rig));
      expect([count(writes, 0x66), count(writes, slot)]).toEqual([2, 1]);
    });
  });

  it.each([
    [120, 350],
    [120, 60_000],
    [20, 500],
  ])('holds back slot %i after the app was suspended for %i ms', async (slot, ms) => {
    const rig = await pairedWithDiveIn(slot);
    rig.atPacket(0, () => rig.timer.suspend(ms), isEchoOf('66'));
    const writes = watch(rig, isWrite);
    expect(await outcome(rig)).toEqual(faultless(rig));
    expect([count(writes, 0x66), count(writes, slot)]).toEqual([2, 1]);
  });

  it('holds back any slot when the prompt has come with the echo', async () => {
    const rig = await pairedWithDiveIn(20);
    rig.atPacket(0, { bytes: Uint8Array.of(0x66, 0x4d) }, isEchoOf('66'));
    const writes = watch(rig, isWrite);
    expect(await outcome(rig)).toEqual(faultless(rig));
    expect(writes).toEqual(['6d', '66', 'bb', '66', '14']);
  });

  it('sends a harmless slot on a link that is only slow, and a harmful one never', async () => {
    const rig = await pairedWithDiveIn(120);
    const harmless = rig.computer.encode(scriptDive(122, SHORT));
    rig.computer.dives.push(harmless);
    rig.radio.interfere = (packet) => (isEchoOf('66')(packet) ? { delayMs: 350 } : undefined);
    expect(await rig.download()).toMatchObject({ state: 'failed' });
    expect(await outcome(rig)).toEqual(faultless(rig, [harmless]));
  });

  it('sends neither the argument nor a goodbye after a Cancel at the echo', async () => {
    const rig = await pairedWithDiveIn(120);
    const cancel = new AbortController();
    rig.atPacket(0, () => cancel.abort(), isEchoOf('66'));
    const writes = watch(rig, isWrite);
    const session = await rig.download('full', { signal: cancel.signal });
    await rig.timer.advance(10_000);
    expect(session.state).toBe('cancelled');
    expect(writes).toEqual(['6d', '66']);
    expect(await outcome(rig)).toEqual(faultless(rig));
  });
});

describe.each([0, 67])('ostc: clock of model %i', (modelNumber) => {
  const isTime = (packet) => isWrite(packet) && packet.bytes.length === 6;
  const pairedRig = async () => {
    const rig = await createRig(ostc(0, { modelNumber }), { utcOffsetMin: 345 });
    await rig.pair();
    return rig;
  };

  it.each([
    ['the time is lost', isTime, () => 'drop'],
    ['the time is late', isTime, () => ({ delayMs: 3000 })],
    ['the echo is late', isEchoOf('62'), () => ({ delayMs: 3000 })],
    ['the app is suspended', isEchoOf('62'), (rig) => rig.timer.suspend(500)],
  ])('lands within 2 s when %s', async (_what, matches, mishap) => {
    const rig = await pairedRig();
    rig.atPacket(0, () => mishap(rig), matches);
    expect(await rig.link.writeClock(rig.device)).toBe('set');
    expect(Math.abs(rig.computer.clockShiftMs - 345 * 60_000)).toBeLessThanOrEqual(2000);
    expect(rig.radio.violations).toEqual([]);
  });

  it('does not take the prompt after a missed deadline for success', async () => {
    const rig = await pairedRig();
    rig.radio.interfere = (packet) => (isTime(packet) ? 'drop' : undefined);
    expect(await faultOf(rig.link.writeClock(rig.device))).toMatchObject({ kind: 'clock-unknown' });
  });
});

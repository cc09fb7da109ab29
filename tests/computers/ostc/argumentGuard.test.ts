import { describe, expect, it } from '@jest/globals';

import { scriptDive } from '@/standin/diveScript';

import { createRig, faultOf } from '../../support/rig';
import { faultless, isEchoOf, isWrite, ostc, outcome, SHORT, watch } from './ostcRig';

const SLOTS_AROUND_HARMFUL = [97, 98, 99, 100, 119, 120, 121, 170];

const pairedWithDiveIn = (slot) => pairedWithDivesIn([slot]);

async function pairedWithDivesIn(slots) {
  const computer = ostc();
  computer.dives = slots.map((slot) => computer.encode(scriptDive(slot + 1, SHORT)));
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

  it('leaves the harmful slots owed on a link that is only slow, and reads all the others', async () => {
    const rig = await pairedWithDivesIn(SLOTS_AROUND_HARMFUL);
    rig.radio.latencyMs = 320;
    expect(await rig.download()).toMatchObject({ state: 'done', newCount: 4, owedCount: 4 });
    rig.radio.latencyMs = 60;
    expect(await rig.download('smart')).toMatchObject({ newCount: 4, owedCount: 0 });
    expect(await outcome(rig)).toEqual(faultless(rig));
  });

  it.each([320, 700])('reads every slot of an OSTC 4 with an echo of %i ms', async (latencyMs) => {
    const rig = await createRig(ostc(160, { modelNumber: 67 }));
    rig.radio.latencyMs = latencyMs;
    expect(await outcome(rig)).toEqual(faultless(rig));
  });

  it('holds back the slot that would open the service mode of an OSTC 4', async () => {
    const rig = await createRig(ostc(256 - 0xaa, { modelNumber: 67 }));
    await rig.pair();
    rig.atPacket(255 - 0xaa, { delayMs: 1100 }, isEchoOf('66'));
    const writes = watch(rig, isWrite);
    expect(await outcome(rig)).toEqual(faultless(rig));
    expect(writes.slice(-4)).toEqual(['66', 'bb', '66', 'aa']);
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

  it.each([210, 350])('is set at the first try at %i ms a write', async (latencyMs) => {
    const rig = await pairedRig();
    rig.radio.latencyMs = latencyMs;
    const writes = watch(rig, isTime);
    expect(await rig.link.writeClock(rig.device)).toBe('set');
    expect(writes).toHaveLength(1);
    expect(Math.abs(rig.computer.clockShiftMs - 345 * 60_000)).toBeLessThanOrEqual(2000);
  });

  it('does not take the prompt for success when a held-up echo made the time late', async () => {
    const rig = await pairedRig();
    const deadlineMs = modelNumber ? 2000 : 400;
    rig.radio.latencyMs = 150;
    rig.atPacket(0, { delayMs: deadlineMs - 100 }, isEchoOf('62'));
    expect(await rig.link.writeClock(rig.device)).toBe('set');
    expect(rig.computer.clockShiftMs).not.toBeNull();
  });

  it('does not take the prompt after a missed deadline for success', async () => {
    const rig = await pairedRig();
    rig.radio.interfere = (packet) => (isTime(packet) ? 'drop' : undefined);
    expect(await faultOf(rig.link.writeClock(rig.device))).toMatchObject({ kind: 'clock-unknown' });
  });
});

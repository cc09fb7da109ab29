import { describe, expect, it } from '@jest/globals';

import { createRig } from '../../support/rig';
import { faultless, isData, isGrant, isWrite, ostc, outcome, watch } from './ostcRig';

describe.each(['telit', 'ublox'])('ostc: credits on %s', (radioModule) => {
  const rigWith = (durationSec) =>
    createRig(ostc(0, { radioModule }).logDives(1, { durationSec }), { mtu: 23 });

  it('carries 5,000 packets back to back, never granting 255', async () => {
    const rig = await rigWith(11 * 3600);
    const packets = watch(rig, isData);
    const grants = watch(rig, isGrant);
    expect(await outcome(rig)).toEqual(faultless(rig));
    expect(packets.length).toBeGreaterThan(5000);
    expect(grants[0]).toBe('fe');
    expect(grants).not.toContain('ff');
    expect(rig.timer.now()).toBeLessThan(1000);
  });

  it.each([0, 1, 3])('repeats credit write %i if it fails, and no command', async (place) => {
    const rig = await rigWith(3600);
    rig.atPacket(place, 'drop', isGrant);
    const writes = watch(rig, isWrite);
    expect(await outcome(rig)).toEqual(faultless(rig));
    expect(writes).toEqual(['bb', '60', '69', '6d', '66', '00']);
  });

  it('grants nothing more while a grant is unconfirmed', async () => {
    const rig = await rigWith(3600);
    rig.atPacket(2, { delayMs: 3000 }, isGrant);
    expect(await outcome(rig)).toEqual(faultless(rig));
    expect(rig.computer.sentDives).toHaveLength(1);
  });

  it('owes the dive while no top-up gets through, and gets it on Retry', async () => {
    const rig = await rigWith(3600);
    await rig.pair();
    rig.radio.interfere = (packet) => (isGrant(packet) ? 'drop' : undefined);
    expect(await rig.download()).toMatchObject({ newCount: 0, owedCount: 1 });
    rig.radio.interfere = null;
    expect(await outcome(rig)).toEqual(faultless(rig));
  });
});

describe('ostc: credits', () => {
  it('tops up when a whole balance arrives in the tick of the echo', async () => {
    const rig = await createRig(ostc(1, { radioModule: 'telit' }));
    rig.computer.lackedCommands.add(0x6d);
    const connect = rig.radio.connect.bind(rig.radio);
    rig.radio.connect = async (...request) => {
      const link = await connect(...request);
      link.notify = (uuid, bytes) => link.listeners.get(uuid)(bytes);
      return link;
    };
    expect(await outcome(rig)).toEqual(faultless(rig));
    expect(rig.timer.now()).toBeLessThan(1000);
  });

  it('never lets a slow grant come between a command and its argument', async () => {
    const rig = await createRig(ostc(0, { radioModule: 'telit' }));
    // Over dives of many lengths, the balance runs low on one echo or another.
    for (let dive = 0; dive < 120; dive++) rig.computer.logDives(1, { durationSec: 60 + 8 * dive });
    rig.radio.interfere = (packet) => (isGrant(packet) ? { delayMs: 900 } : undefined);
    const writes = watch(rig, isWrite);
    expect(await outcome(rig)).toEqual(faultless(rig));
    expect(writes).toHaveLength(4 + 2 * 120);
  });

  it('never subscribes to them on a u-blox module that has none', async () => {
    const rig = await createRig(ostc(0, { radioModule: 'ublox without credits' }));
    expect(await rig.pair()).toMatchObject({ serial: '15342' });
    expect(rig.radio.violations).toEqual([]);
  });

  it.each(['ublox', 'telit'])(
    'sends no command to a %s module that took no grant',
    async (radioModule) => {
      const rig = await createRig(ostc(0, { radioModule }));
      rig.radio.interfere = (packet) => (isGrant(packet) ? 'drop' : undefined);
      const writes = watch(rig, isWrite);
      await expect(rig.pair()).rejects.toMatchObject({ kind: 'no-answer' });
      expect(writes).toEqual([]);
    },
  );
});

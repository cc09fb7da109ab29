import { describe, expect, it } from '@jest/globals';
import * as fc from 'fast-check';

import { dateOf } from '@/models/wallClock';
import { scriptDive } from '@/standin/diveScript';
import { STAND_INS } from '@/standin/registry';

import { playLives } from './lives';
import { asSortedHex, createRig, expectInList, toPhone } from './rig';

const SHORT = { durationSec: 120 };

// The link layer never doubles a write, so only what the computer sends is repeated.
const MISHAPS = [
  ['dropped', 'drop', undefined],
  ['repeated', 'repeat', toPhone],
  ['3 s late', { delayMs: 3000 }, undefined],
  ['9 s late', { delayMs: 9000 }, undefined],
  ['the last before the link falls', 'lose-link', undefined],
] as const;

/** What every family must do, on its real driver over each of its stand-ins in the registry. */
export function describeFamily(id) {
  STAND_INS[id].forEach(describeSpecimen);
}

function describeSpecimen(specimen) {
  const { title, create, mtus = [23, 185, 517], sweepDives = 2, sweepStep = 1 } = specimen;
  const mtu = mtus.at(-1);
  const rigWith = (count, options = {}) =>
    createRig(create().logDives(count, SHORT), { mtu, ...options });

  describe(`${title}: downloads`, () => {
    it.each(mtus)('gives the same records at an MTU of %i', async (granted) => {
      const rig = await createRig(create().logDives(4), { mtu: granted });
      const fractions = [];
      const onChange = ({ state, progressPct }) =>
        state === 'reading' && fractions.push(progressPct);
      expect(await rig.download('full', { onChange })).toMatchObject({
        state: 'done',
        newCount: 4,
      });
      expect(await rig.storedRecords()).toEqual(asSortedHex(rig.computer.dives));
      expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
      expect(rig.radio.violations).toEqual([]);
    });

    it('reads the dive that was scripted', async () => {
      const rig = await createRig(create().logDives(2), { mtu });
      await rig.download();
      const [newest] = await rig.store.dives.list();
      const script = scriptDive(2);
      expect(dateOf(newest.startTime)).toBe('2025-03-14');
      expect(newest.maxDepthM).toBeCloseTo(script.maxDepthM, 0);
      expect(Math.abs(newest.durationSec - script.durationSec)).toBeLessThanOrEqual(30);
    });

    it('succeeds on an empty computer', async () => {
      const rig = await rigWith(0);
      expect(await rig.download()).toMatchObject({ state: 'done', newCount: 0, goneCount: 0 });
    });

    it('fetches only new dives with Smart, and reads all again with Full on the same link', async () => {
      const rig = await rigWith(5);
      await rig.download('full');
      rig.goDiving(2, SHORT);
      expect(await rig.download('smart')).toMatchObject({ newCount: 2, skippedCount: 0 });
      expect(await rig.download('smart')).toMatchObject({ state: 'done', newCount: 0 });
      const [link] = rig.radio.openLinks;
      await rig.timer.advance(100_000);
      expect(await rig.download('full')).toMatchObject({ newCount: 0, skippedCount: 7 });
      expect(rig.radio.openLinks[0]).toBe(link);
      await expectInList(rig);
    });

    it('resumes after a lost link with less traffic than starting over', async () => {
      const rig = await createRig(create().logDives(8), { mtu });
      const whole = await countPackets(await createRig(create().logDives(8), { mtu }));
      await rig.pair();
      rig.atPacket(Math.floor(whole * 0.8), 'lose-link');
      expect(await rig.download()).toMatchObject({ state: 'failed', error: { kind: 'link-lost' } });
      expect(await rig.store.dives.list()).toEqual([]);
      await rig.restart();
      expect(await countPackets(rig)).toBeLessThan(whole * (specimen.hasNoIndex ? 1.1 : 0.7));
      expect(await rig.storedRecords()).toEqual(asSortedHex(rig.computer.dives));
    });

    it('loses and doubles no dive in any life, with faults in a row', () =>
      playLives(create, { mtu }));

    it('stops on Cancel, leaves no link open, and finishes later', async () => {
      const rig = await rigWith(3);
      const half = (await countPackets(await rigWith(3))) >> 1;
      const cancel = new AbortController();
      await rig.pair();
      rig.atPacket(half, () => cancel.abort());
      expect(await rig.download('full', { signal: cancel.signal })).toMatchObject({
        state: 'cancelled',
      });
      expect(rig.radio.openLinks).toEqual([]);
      expect(await rig.download('smart')).toMatchObject({ state: 'done', newCount: 3 });
      expect(rig.radio.violations).toEqual([]);
    });

    it('sets the clock to the local time and reports a refusal, or has no such command', async () => {
      const rig = await rigWith(0, { utcOffsetMin: -210 });
      const device = await rig.pair();
      rig.computer.refusesClock = true;
      const refusal = specimen.neverConfirmsClock ? 'unconfirmed' : 'clock-refused';
      expect(await rig.link.writeClock(device).catch(({ kind }) => kind)).toBe(
        device.supportsClockSet ? refusal : 'clock-unsupported',
      );
      expect(rig.computer.clockShiftMs).toBeNull();
      if (!device.supportsClockSet) return;
      rig.computer.refusesClock = false;
      await rig.link.writeClock(device);
      expect(Math.abs(rig.computer.clockShiftMs + 210 * 60_000)).toBeLessThanOrEqual(2000);
    });
  });

  describe(`${title}: fault sweep`, () => {
    /** Either the very same dives, or a clean failure that one Retry completes. */
    async function expectSameDivesOrCleanFailure(rig, place) {
      const session = await rig.download('full');
      const expected = asSortedHex(rig.computer.dives);
      if (session.state !== 'done') {
        expect({ place, kind: session.error.kind }).not.toEqual({ place, kind: 'unexpected' });
        expect({ place, dives: await rig.storedRecords() }).toEqual({ place, dives: [] });
        expect(rig.radio.openLinks.length).toBe(0);
        rig.radio.interfere = null;
        await rig.download('smart');
      }
      expect({ place, dives: await rig.storedRecords() }).toEqual({ place, dives: expected });
      expect({ place, broken: rig.radio.violations }).toEqual({ place, broken: [] });
      await rig.close();
    }

    /** Paired but disconnected, so that the sweep covers the handshake too. */
    async function pairedRig() {
      const rig = await rigWith(sweepDives);
      await rig.pair();
      await rig.restart();
      return rig;
    }

    it.each(MISHAPS)('survives each packet being %s', async (_name, mishap, matches) => {
      const total = await countPackets(await pairedRig(), matches);
      expect(total).toBeGreaterThan(3);
      for (let place = 0; place < total; place += sweepStep) {
        const rig = await pairedRig();
        rig.atPacket(place, mishap, matches);
        await expectSameDivesOrCleanFailure(rig, place);
      }
    });

    it('ends in the same dives or a typed error when packets are cut, flipped or random', async () => {
      const total = await countPackets(await pairedRig(), toPhone);
      const garblings = fc.record({
        place: fc.nat(total - 1),
        kind: fc.constantFrom('cut', 'flip', 'random', 'random from here on'),
        at: fc.nat(),
        noise: fc.uint8Array({ minLength: 1, maxLength: 20 }),
      });
      const property = fc.asyncProperty(garblings, async ({ place, kind, at, noise }) => {
        const rig = await pairedRig();
        let seen = 0;
        rig.radio.interfere = (packet) => {
          if (!toPhone(packet) || seen++ < place) return undefined;
          if (kind === 'random from here on') return { bytes: noise };
          if (seen > place + 1) return undefined;
          const position = at % packet.bytes.length;
          if (kind === 'cut') return { bytes: packet.bytes.subarray(0, position) };
          if (kind === 'random') return { bytes: noise };
          return {
            bytes: packet.bytes.map((byte, i) => (i === position ? byte ^ noise[0] : byte)),
          };
        };
        const session = await rig.download('full');
        expect(['done', 'failed']).toContain(session.state);
        expect(session.error?.kind === 'unexpected' ? session.error : null).toBeNull();
        if (!specimen.hasNoChecksum) await expectNoRecordChanged(rig);
        await rig.close();
      });
      await fc.assert(property, { seed: 7, numRuns: 60 });
    });

    if (specimen.hasNoChecksum) return;
    it('lets no flipped bit in the middle of any packet into a record', async () => {
      const total = await countPackets(await pairedRig(), toPhone);
      for (let place = 0; place < total; place += sweepStep) {
        const rig = await pairedRig();
        const flip = ({ bytes }) => ({
          bytes: bytes.map((byte, at) => (at === bytes.length >> 1 ? byte ^ 4 : byte)),
        });
        rig.atPacket(place, flip, toPhone);
        await rig.download('full');
        await expectNoRecordChanged(rig, place);
        await rig.close();
      }
    });
  });
}

/** After one more download on a good link, the very same records are in the list, each once. */
async function expectNoRecordChanged(rig, place = undefined) {
  rig.radio.interfere = null;
  await rig.restart();
  await rig.download('smart');
  const dives = await rig.storedRecords();
  expect({ place, dives }).toEqual({ place, dives: asSortedHex(rig.computer.dives) });
}

async function countPackets(rig, matches = (_packet) => true) {
  if (!rig.device) await rig.pair();
  let count = 0;
  rig.radio.interfere = (packet) => void (count += Number(matches(packet)));
  expect(await rig.download('full')).toMatchObject({ state: 'done' });
  return count;
}

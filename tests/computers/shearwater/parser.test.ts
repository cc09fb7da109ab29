import { describe, expect, it } from '@jest/globals';

import { scriptDive } from '@/standin/diveScript';
import { SimulatedShearwater } from '@/standin/shearwater/computer';

import { decodeDive, describeParser, fixture } from '../../support/parserSuite';

describeParser('shearwater', { beyondFixtures: ['samples.ppo2Bar'] });

const read = (name) => decodeDive('shearwater', fixture('shearwater', name));
const FIRST_SAMPLE = 6 * 32;

/** A scripted 42 m deco dive, after `edit` has had its bytes. */
function scripted(edit = (bytes) => bytes) {
  const bytes = new SimulatedShearwater().encode(scriptDive(4));
  return decodeDive('shearwater', { bytes: edit(bytes) ?? bytes, modelNumber: 11 });
}

describe('shearwater: fields', () => {
  it('reads the number, the water and the deco settings', () => {
    expect(scripted()).toMatchObject({
      number: 4,
      salinity: 'salt',
      decoModel: 'Bühlmann ZHL-16C',
      gfLow: 40,
      gfHigh: 85,
    });
    expect(read('legacy-v8-vpm-ice')).toMatchObject({ gfLow: null, gfHigh: null });
    expect(read('legacy-v8-vpm-ice').decoModel).toMatch(/^VPM-B \+\d$/);
  });

  it('leaves the end-of-dive delay out of the dive time, and keeps its samples', () => {
    const dive = scripted();
    expect(dive.durationSec).toBe(52 * 60);
    expect(dive.samples.at(-1).tSec).toBe(53 * 60);
  });

  it('gives ppO2 on open circuit, and a ceiling no deeper than the first stop', () => {
    const deep = scripted().samples.filter((sample) => sample.stopKind === 'deco');
    expect(deep.length).toBeGreaterThan(10);
    expect(deep.every((s) => s.ppo2Bar > 0.2 && s.ceilingM <= s.stopDepthM)).toBe(true);
    expect(deep.some((sample) => sample.ceilingM < sample.stopDepthM)).toBe(true);
  });

  it('holds a ceiling that is deeper than the first stop to that stop', () => {
    const dive = scripted((bytes) => {
      bytes[FIRST_SAMPLE + 4] = 6;
      bytes[FIRST_SAMPLE + 24] = 9;
    });
    expect(dive.samples[0]).toMatchObject({ stopDepthM: 6, ceilingM: 6 });
  });

  it('takes the first stop for the ceiling under DCIEM', () => {
    const stops = read('petrel3-dciem').samples.filter((sample) => sample.stopKind);
    expect(stops.length).toBeGreaterThan(0);
    expect(stops.map((s) => s.ceilingM)).toEqual(stops.map((s) => s.stopDepthM));
  });

  it('reads the byte 99 as one degree below zero', () => {
    expect(scripted((bytes) => void (bytes[FIRST_SAMPLE + 14] = 0x99)).samples[0].tempC).toBe(-1);
  });

  it('marks a bailout, and reports setpoints only on the loop', () => {
    const { samples } = read('legacy-v6-ccr-bailout');
    const bailout = samples.findIndex((sample) => sample.modeChange === 'oc');
    expect(bailout).toBeGreaterThan(0);
    expect(samples[bailout - 1].setpointBar).toBeGreaterThan(0);
    expect(samples[bailout].setpointBar).toBeNull();
  });

  it('reads the cells', () => {
    const { bytes, modelNumber, expected } = fixture('shearwater', 'petrel3-six-tanks');
    expect(decodeDive('shearwater', { bytes, modelNumber }).samples[5].cellsBar).toEqual(
      expected.samples[5].cells.map(({ bar }) => expect.closeTo(bar, 3)),
    );
  });

  it.each(['petrel3-six-tanks', 'petrel3-ccr-named-tanks', 'perdix2-sidemount-four-tanks'])(
    'knows what each tank of %s is for',
    (name) => {
      const roles = fixture('shearwater', name).expected.tanks.map((tank) => tank.usage ?? null);
      expect(read(name).tanks.map((tank) => tank.role)).toEqual(roles);
    },
  );

  it("hangs the diver's tag on the sample before it, and skips other events", () => {
    const withEvent = (kind) =>
      scripted((bytes) => void bytes.set([0x30, kind], FIRST_SAMPLE + 64)).samples[1].events;
    expect(withEvent(38)).toEqual(['bookmark']);
    expect(withEvent(11)).toEqual([]);
  });

  it('keeps a dive of an unknown mode and deco model', () => {
    const dive = scripted((bytes) => {
      bytes[4 * 32 + 1] = 99;
      bytes[2 * 32 + 18] = 99;
    });
    expect(dive).toMatchObject({ mode: 'unknown', decoModel: null, gfLow: null });
  });

  it('ends a tank at its last reading under water, not after the valve is shut', () => {
    const { tanks, samples } = read('valve-shut-after-surfacing');
    expect(tanks[0].endBar).toBeCloseTo(146.72, 1);
    expect(samples.at(-1).tankPressures[0].bar).toBeLessThan(2);
  });
});

describe('shearwater: damaged records', () => {
  const legacy = fixture('shearwater', 'legacy-v7-two-tanks-imperial');
  const editedLegacy = (edit) => {
    const bytes = legacy.bytes.slice();
    return decodeDive('shearwater', { ...legacy, bytes: edit(bytes) ?? bytes });
  };

  it('tells a dive without closing rows by its samples', () => {
    const dive = scripted((bytes) => bytes.subarray(0, FIRST_SAMPLE + 30 * 32 + 9));
    expect(dive.samples).toHaveLength(30);
    expect(dive).toMatchObject({ rawDurationSec: 300, maxDepthM: 42.3 });
  });

  it('believes a legacy closing block by either mark, and not without one', () => {
    const { rawDurationSec, maxDepthM, samples } = read('legacy-v7-two-tanks-imperial');
    const [closing, final] = [legacy.bytes.length - 256, legacy.bytes.length - 128];
    for (const mark of [closing, final]) {
      expect(editedLegacy((bytes) => void (bytes[mark] = 0))).toMatchObject({ rawDurationSec });
    }
    const unmarked = editedLegacy((bytes) => void bytes.fill(1, closing));
    expect(unmarked).toMatchObject({ rawDurationSec: samples.at(-1).tSec, maxDepthM });
  });

  it("takes a legacy record's greatest depth from the header if that is deeper, and from no garbled sample", () => {
    const dive = editedLegacy((bytes) => {
      bytes.set([0, 200], bytes.length - 256 + 4);
      bytes.set([0xff, 0xf0], 128 + 5 * 32);
    });
    expect(dive.maxDepthM).toBeCloseTo(60.96);
  });

  it('gives no sample a time when the interval is zero', () => {
    expect(read('odd/interval-zero').samples).toEqual([]);
  });

  it('names the cause when nothing of the dive is left', () => {
    expect(() => scripted((bytes) => bytes.subarray(0, 100))).toThrow(/lacks row 13/);
    expect(() => scripted((bytes) => bytes.subarray(0, FIRST_SAMPLE))).toThrow(
      /before its profile/,
    );
    expect(() => editedLegacy((bytes) => bytes.subarray(0, 352))).toThrow(/too short/);
  });
});

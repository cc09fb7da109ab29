import { describe, expect, it } from '@jest/globals';

import { DEMO_FAMILIES, demoDive } from '@/standin/demoDives';
import { playDive } from '@/standin/diveScript';
import { SimulatedShearwater } from '@/standin/shearwater/computer';

import { decodeDive } from '../support/parserSuite';

const firstDives = (family, length) => Array.from({ length }, (_, at) => demoDive(family, at + 1));
const onPerdix = (number) =>
  decodeDive('shearwater', {
    bytes: new SimulatedShearwater().encode(demoDive('shearwater', number)),
    modelNumber: 11,
  });

describe("the demo's dives", () => {
  it.each(DEMO_FAMILIES)('keep every stop, safe oxygen and a reserve of gas: %s', (family) => {
    for (const script of firstDives(family, 40)) {
      const moments = playDive(script, 10);
      const { tankBar, secondTankBar } = moments.at(-1);
      expect(moments.filter((at) => at.depthM < at.stopDepthM || at.ppo2Bar > 1.6)).toEqual([]);
      expect(Math.min(tankBar, secondTankBar ?? tankBar)).toBeGreaterThan(50);
      expect(Math.max(...moments.map((at) => at.depthM))).toBe(script.maxDepthM);
    }
  });

  it('differ from one computer to the next', () => {
    const dives = DEMO_FAMILIES.flatMap((family) => firstDives(family, 5));
    expect(new Set(dives.map((dive) => dive.startSec)).size).toBe(dives.length);
    expect(new Set(dives.map((dive) => dive.maxDepthM)).size).toBe(dives.length);
  });

  it('include a deco dive that switches gas at 21 m', () => {
    const { gases, tanks, samples } = onPerdix(4);
    expect(gases.map((gas) => gas.o2Pct)).toEqual([21, 50]);
    expect(tanks).toHaveLength(2);
    expect(samples.find((sample) => sample.gasIndex === 1).depthM).toBeCloseTo(21.5, -0.1);
    expect(Math.max(...samples.map((sample) => sample.stopDepthM))).toBe(9);
  });

  it('include a rebreather dive', () => {
    const { mode, gases, tanks, samples } = onPerdix(3);
    expect(mode).toBe('ccr');
    expect(gases).toMatchObject([{ o2Pct: 21, isDiluent: true }]);
    expect(tanks.map((tank) => tank.role)).toEqual(['diluent', 'oxygen']);
    expect(new Set(samples.map((sample) => sample.setpointBar))).toEqual(new Set([0.7, 1.3]));
  });
});

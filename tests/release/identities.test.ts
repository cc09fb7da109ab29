import { describe, expect, it } from '@jest/globals';

import { entryKey } from '@/models/fingerprint';
import { SimulatedCressi } from '@/standin/cressi/computer';
import { SimulatedDiveSystem } from '@/standin/divesystem/computer';
import { SimulatedHalcyon } from '@/standin/halcyon/computer';
import { SimulatedMares } from '@/standin/mares/computer';
import { SimulatedOceanic } from '@/standin/oceanic/computer';
import { SimulatedOstc } from '@/standin/ostc/computer';
import { SimulatedPelagic } from '@/standin/pelagic/computer';
import { SimulatedSeac } from '@/standin/seac/computer';
import { SimulatedShearwater } from '@/standin/shearwater/computer';

import { createRig } from '../support/rig';

// As 1.0.0 stored them. If one changes, the next download doubles every dive of that family.
const RELEASED = [
  ['cressi:4:12743', 'e907030e091e/1.0', new SimulatedCressi()],
  ['divesystem:147:061208', '78585a20/12:1820', new SimulatedDiveSystem()],
  ['halcyon:7:2503070318', 'f874e507/', new SimulatedHalcyon()],
  ['mares:47:4180003307001605', 'c973937e/60:182', new SimulatedMares()],
  ['mares:24:1605', '09001e000e0002007d00/576:182', new SimulatedMares({ product: 'Puck Pro' })],
  ['oceanic:18001:031207', '3009010000000000030e19000c000000/', new SimulatedOceanic()],
  ['ostc:classic:15342', '19030e091e/1c07020000:1', new SimulatedOstc()],
  [
    'pelagic:18244:014736',
    '010000091e0e031900a0100000a11000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000/',
    new SimulatedPelagic(),
  ],
  ['seac:16:004127', '01000000/071e000e0319:120:1820', new SimulatedSeac()],
  ['shearwater:11:A51F07C3', '67d3f718/67d3f7900000007800b6', new SimulatedShearwater()],
] as const;

describe('what a computer and its dives are known by', () => {
  it.each(RELEASED)('stays %s and %s', async (key, entry, computer) => {
    const rig = await createRig(computer.logDives(1, { durationSec: 120 }));
    await rig.download();
    const { saved } = await rig.store.downloads.history(rig.device.key);
    expect([rig.device.key, ...saved.map(entryKey)]).toEqual([key, entry]);
  });
});

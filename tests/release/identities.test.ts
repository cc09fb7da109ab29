import { describe, expect, it } from '@jest/globals';

import { entryKey } from '@/models/fingerprint';
import { STAND_INS } from '@/standin/registry';

import { createRig } from '../support/rig';

// As first released. If one changes, the next download doubles every dive of that model.
const RELEASED = {
  'Cressi Donatello': ['cressi:4:12743', 'e907030e091e/1.0'],
  'Ratio iX3M 2': ['divesystem:147:061208', '78585a20/12:1820'],
  'Halcyon Symbios': ['halcyon:7:2503070318', 'f874e507/'],
  'Mares Sirius': ['mares:47:4180003307001605', 'c973937e/60:182'],
  'Mares Puck Pro on the clip': ['mares:24:1605', '09001e000e0002007d00/576:182'],
  'Aqualung i770R': ['oceanic:18001:031207', '3009010000000000030e19000c000000/'],
  'OSTC Plus behind u-blox': ['ostc:classic:15342', '19030e091e/1c07020000:1'],
  'Aqualung i330R': [
    'pelagic:18244:014736',
    `${'010000091e0e031900a0100000a110'.padEnd(128, '0')}/`,
  ],
  'Seac Tablet': ['seac:16:004127', '01000000/071e000e0319:120:1820'],
  'Shearwater Perdix 2': ['shearwater:11:A51F07C3', '67d3f718/67d3f7900000007800b6'],
  'Deepblu Cosmiq+': ['cosmiq:0:2615230588', 'e9070e031e09/0300180be0b7'],
  'Deep Six Excursion': ['deepsix:0:DBK21100123', '19030e091e00/120:2851'],
  'Divesoft Freedom': ['divesoft:19:7273-00004711', 'ccee93f78825fbcfd8090b0eb9d1153ba327c0aa/'],
  'McLean Extreme': ['mclean:0:1291150207', '98b3662f/795259980:2851'],
  'Oceans S1': ['oceans:0:0', '0000000067d3f718/1820:120'],
  'Scubapro G2': ['scubapro:50:61204417', 'f02ecd5e/318:1866:2'],
  'Suunto D5': ['suunto:eon:241710004812', '18f7d367/'],
};

const specimens = Object.values(STAND_INS).flatMap((family) =>
  family.filter(({ title }, at) => at === 0 || title in RELEASED),
);

describe('what a computer and its dives are known by', () => {
  it('is pinned for stand-ins that exist', () => {
    expect(specimens.map(({ title }) => title).sort()).toEqual(Object.keys(RELEASED).sort());
  });

  it.each(specimens)('stays the same for the $title', async ({ title, create }) => {
    const rig = await createRig(create().logDives(1, { durationSec: 120 }));
    await rig.download();
    const { saved } = await rig.store.downloads.history(rig.device.key);
    expect([rig.device.key, ...saved.map(entryKey)]).toEqual(RELEASED[title]);
  });
});

import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, it } from '@jest/globals';

import { FAMILIES, recognise } from '@/computers/catalog';
import { en } from '@/locales/en';
import { STAND_INS } from '@/standin/registry';

const IDS = FAMILIES.map(({ id }) => id);

const ADVERTISED = {
  cosmiq: ['COSMIQ'],
  cressi: ['1_9de0', '4_1e52', 'a_530e'],
  deepsix: ['EXCURSION', 'Crest-CR4', 'CENTAURI', 'ALPHA'],
  divesoft: ['Freedom', 'Freedom 4711', 'Liberty'],
  divesystem: ['DS107344', 'IX5M070012', 'RATIO-055577'],
  halcyon: ['2408010024', 'H070041'],
  mares: ['Mares bluelink pro', 'Mares Genius', 'Puck', 'Puck Pro U', 'Quad2', 'Sirius L'],
  mclean: ['McLean Extreme'],
  oceanic: ['ER004578', 'FH035013', 'FQ042192', 'GB040781', 'GK078090'],
  oceans: ['S1'],
  ostc: ['OSTC nano', 'OSTC+ 15342', 'OSTC3#04117', 'OSTC4-02291', 'OSTCs 12677'],
  pelagic: ['GA025337', 'GD054892', 'GM079839'],
  scubapro: ['A1', 'A2', 'G2', 'G2 TEK', 'HUD', 'Aladin Sport', 'Galileo 3', 'Luna 2.0 AI'],
  seac: ['Tablet004127'],
  shearwater: ['Perdix', 'Perdix 3', 'Peregrine', 'Petrel 3', 'Teric', 'Tern'],
  suunto: ['EON Core 2147300518', 'EON Steel', 'Suunto D5 201310007745'],
};

const STRANGERS = [
  'A10',
  'A12 Pro',
  'Galaxy A1',
  'G20',
  'G2 Headset',
  'LG G3',
  'S10',
  'S19 1DFC LE',
  'Galaxy S1',
  'HUDWAY',
  'Alpha 7',
  'ALPHA 200i',
  'Liberty 4 NC',
  'Soundcore Liberty',
  'Jaybird Freedom',
  'JBL Extreme',
  'Galaxy Tab S9',
  'S17',
  'Galaxy S10',
  'A1 Speaker',
  'G2 Mouse',
  'HUDSON',
  'Alphabet',
  'TC10',
  'Eon Bike',
  'WH-1000XM4',
  'LE-Bose QC35',
  '[TV] Samsung',
  '',
];

const claimants = (name) => FAMILIES.filter((family) => family.recognise(name)?.isSupported);

describe.each(IDS)('the family %s', (id) => {
  it('has its names to itself', () => {
    const ofStandIns = STAND_INS[id].map(({ create }) => create().advertisedName.trim());
    for (const name of [...ADVERTISED[id], ...ofStandIns]) {
      expect([name, ...claimants(name).map((family) => family.id)]).toEqual([name, id]);
      expect(recognise(name)).toMatchObject({ family: { id }, isSupported: true });
    }
  });

  it('has a stand-in under the shared suites, and help for waking it', () => {
    expect(STAND_INS[id]).not.toEqual([]);
    expect(existsSync(join(__dirname, id, 'shared.test.ts'))).toBe(true);
    expect(en.wake[id]).toEqual(expect.any(String));
  });
});

it.each(STRANGERS)('takes "%s" for no dive computer', (name) => {
  expect(recognise(name)).toBeNull();
});

it('lists the same models in the docs', () => {
  const page = readFileSync(join(__dirname, '../../docs/computers.md'), 'utf8');
  const rows = page
    .split('## Models')[1]
    .split('\n## ')[0]
    .match(/^\| `.*/gm);
  const documented = rows.flatMap((row) => {
    const [, family, brand, models, setsClock, needs] = row.split('|').map((cell) => cell.trim());
    return models.split(', ').map((model) => [family, brand, model, setsClock, needs].join());
  });
  const listed = FAMILIES.flatMap(({ id, products }) =>
    products.map(({ brand, model, supportsClockSet, needs = '' }) =>
      [`\`${id}\``, brand, model, supportsClockSet ? 'Yes' : 'No', needs].join(),
    ),
  );
  expect(documented.sort()).toEqual(listed.sort());
});

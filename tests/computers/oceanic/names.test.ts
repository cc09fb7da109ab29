import { describe, expect, it } from '@jest/globals';

import { recognise } from '@/computers/catalog';
import { oceanic } from '@/computers/oceanic';
import { pelagic } from '@/computers/pelagic';

describe('names of two letters and a serial', () => {
  it.each([
    ['FH025918', 'oceanic', 'Aqualung i300C', true],
    ['fq001124', 'oceanic', 'Aqualung i770R', true],
    ['FI046908', 'oceanic', 'Aqualung i200C', true],
    ['GI029026', 'oceanic', 'Aqualung i200C', true],
    ['ER004578', 'oceanic', 'Oceanic Pro Plus X', true],
    ['FU012270', 'oceanic', 'Sherwood Wisdom 4', true],
    ['EW001234', 'oceanic', 'Oceanic VTX', false],
    ['EL001234', 'oceanic', 'Aeris A300CS', false],
    ['GZ001234', 'oceanic', 'Oceanic or Aqualung', false],
    ['GD014736', 'pelagic', 'Aqualung i330R', true],
    ['gm079839', 'pelagic', 'Aqualung i330R Console', true],
    ['GA025337', 'pelagic', 'Apeks DSX', true],
  ])('%s goes to %s', (name, id, label, isSupported) => {
    expect(recognise(name)).toMatchObject({ family: { id }, label, isSupported });
  });

  it.each(['DS012345', 'FH02591', 'FH025918A', 'FH02591A', 'FH 025918', 'GD', 'Galaxy Buds', ''])(
    '"%s" is a stranger',
    (name) => expect([oceanic.recognise(name), pelagic.recognise(name)]).toEqual([null, null]),
  );

  it('lists each product once', () => {
    expect([oceanic.products.length, pelagic.products.length]).toEqual([14, 3]);
  });
});

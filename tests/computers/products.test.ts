import { describe, expect, it } from '@jest/globals';
import * as fc from 'fast-check';

import { productsByBrand } from '@/computers/products';

const listings = (search) => productsByBrand(search).flatMap(({ products }) => products);
const found = (search) => listings(search).map(({ brand, model }) => `${brand} ${model}`);

describe('the search of Supported Devices', () => {
  it.each([
    ['HW OSTC 4', 'Heinrichs Weikamp OSTC 4'],
    ['hw ostc4', 'Heinrichs Weikamp OSTC 4'],
    ['OSTC+', 'Heinrichs Weikamp OSTC Plus'],
    ['Puck Pro Plus', 'Mares Puck Pro +'],
    ['puckpro+', 'Mares Puck Pro +'],
    ['Perdix II', 'Shearwater Perdix 2'],
    ['Aqua Lung i-770 R', 'Aqualung i770R'],
    ['Téric™ dive computer', 'Shearwater Teric'],
    ['Sheerwater Terik', 'Shearwater Teric'],
    ['pedrix 3', 'Shearwater Perdix 3'],
    ['donatelo', 'Cressi Donatello'],
    ['puk 4', 'Mares Puck 4'],
  ])('finds "%s"', (search, model) => {
    expect(found(search)).toEqual([model]);
  });

  it.each([
    ['HW', 'Heinrichs Weikamp'],
    ['Shearwater Research', 'Shearwater'],
    ['Mares, Quad', 'Mares Quad'],
  ])('takes "%s" for "%s"', (search, plain) => {
    expect(found(search).length).toBeGreaterThan(2);
    expect(found(search)).toEqual(found(plain));
  });

  it('finds by "bluelink" the models that need that clip', () => {
    expect(found('bluelink')).toContain('Mares Puck Pro');
    expect(listings('BlueLink Pro')).toEqual(listings('').filter(({ needs }) => needs === 'clip'));
  });

  it('lists a known computer that cannot be read as that, after the others of its brand', () => {
    expect(listings('frog')).toMatchObject([{ model: 'Frog', isReadable: false }]);
    expect(listings('HW').at(-1).isReadable).toBe(false);
  });

  it('finds every model by its own name, also with a letter of it left out', () => {
    for (const name of found('')) {
      expect(found(name)).toContain(name);
      expect(found(name.replace(/(?<=[a-z]{3})[a-z](?=[a-z])/i, ''))).toContain(name);
    }
  });

  it.each(['Perdix 7', 'i780R', 'дайвинг', 'zzzz', 'a'.repeat(10_000)])(
    'offers no other model for a name that it lacks (%#)',
    (search) => expect(found(search)).toEqual([]),
  );

  it('takes any text', () => {
    const all = found('');
    const property = fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (search) =>
      found(search).every((name) => all.includes(name)),
    );
    fc.assert(property, { seed: 3, numRuns: 200 });
  });
});

import { describe, expect, it } from '@jest/globals';

import { recognise } from '@/computers/catalog';
import { mares } from '@/computers/mares';

describe('mares: names', () => {
  it.each([
    ['Mares bluelink pro', 'Mares BlueLink Pro'],
    ['MARES BLUELINK PRO', 'Mares BlueLink Pro'],
    ['Mares Genius  ', 'Mares Genius'],
    ['Sirius', 'Mares Sirius'],
    ['Sirius L', 'Mares Sirius L'],
    ['Quad Ci', 'Mares Quad Ci'],
    ['Quad2', 'Mares Quad 2'],
    ['Puck Air 2', 'Mares Puck Air 2'],
    ['Puck4', 'Mares Puck 4'],
    ['Puck Lite', 'Mares Puck Lite'],
    ['Puck', 'Mares Puck Pro EZ'],
    ['Puck Pro U', 'Mares Puck Pro Ultra'],
    ['Puck Pro Ultra', 'Mares Puck Pro Ultra'],
  ])('lists "%s" as %s', (name, label) => {
    expect(recognise(name)).toMatchObject({ family: mares, label, isSupported: true });
  });

  it.each(['Mares Horizon', 'Mares'])('greys out "%s"', (name) => {
    expect(recognise(name)).toMatchObject({ family: mares, isSupported: false });
  });

  it.each([
    'Puck.js 1a2b',
    'Pucks',
    'SiriusXM',
    'Quad',
    'Quadcopter',
    'Smart',
    'Genius',
    'Perdix 2',
  ])('leaves "%s" alone', (name) => expect(mares.recognise(name)).toBeNull());

  it('settles for the smallest MTU only where packets are small anyway', () => {
    const names = ['Mares bluelink pro', 'Mares Genius', 'Sirius', 'Puck4'];
    expect(names.map(mares.worksAtSmallestMtu)).toEqual([true, true, false, false]);
  });
});

import { describe, expect, it } from '@jest/globals';

import { AIR, exported, samples } from './exporting';

function loopDive(role) {
  return exported({
    mode: 'ccr',
    gases: [AIR],
    tanks: [{ index: 0, role }],
    samples: samples({ gasIndex: 0, tankPressures: [{ tankIndex: 0, bar: 180 }] }),
  });
}

const mixesByTank = (uddf) => uddf.all('tankdata').map((tank) => tank.values('link', 'ref'));

describe('a tank that names no gas, on a dive with one gas', () => {
  it('is not linked to that gas if it holds oxygen, and keeps its readings', async () => {
    const uddf = await loopDive('oxygen');
    expect(mixesByTank(uddf)).toEqual([[], ['mix-210-0']]);
    expect(uddf.one('tankpressure')).toMatchObject({
      attributes: { ref: 'tank-1' },
      text: '18000000',
    });
  });

  it('is linked to it if it holds diluent', async () => {
    const uddf = await loopDive('diluent');
    expect(mixesByTank(uddf)).toEqual([['mix-210-0']]);
    expect(uddf.values('tankpressure', 'ref')).toEqual(['mix-210-0']);
  });
});

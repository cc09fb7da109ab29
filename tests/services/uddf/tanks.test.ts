import { describe, expect, it } from '@jest/globals';

import { UNKNOWN_GAS } from '@/models/sample';

import { AIR, EAN50, samples, TRIMIX } from '../../support/samples';
import { column, exported, type Draft } from './exporting';

function reading(barByTank: Record<number, number>) {
  return {
    tankPressures: Object.entries(barByTank).map(([index, bar]) => ({
      tankIndex: Number(index),
      bar,
    })),
  };
}

function tanksOn(...gasIndexes: number[]) {
  return gasIndexes.map((gasIndex, index) => ({ index, gasIndex }));
}

async function tankData(draft: Draft) {
  return (await exported(draft))
    .all('tankdata')
    .map(({ children }) =>
      children.map(({ attributes, text }) => attributes.ref ?? text).join(' '),
    );
}

describe('tanks', () => {
  it('have their volume in cubic metres and their summary pressures in pascal', async () => {
    const tanks = [{ index: 0, gasIndex: 0, volumeL: 11.1, startBar: 207.5, endBar: 50 }];
    expect(await tankData({ gases: [AIR], tanks, samples: samples(reading({ 0: 200 })) })).toEqual([
      'mix-210-0 0.0111 20750000 5000000',
    ]);
  });

  it('include each gas breathed and each tank, but no gas that is only configured', async () => {
    const draft = {
      gases: [AIR, TRIMIX, EAN50],
      tanks: tanksOn(2),
      samples: samples({ gasIndex: 1 }),
    };
    expect(await tankData(draft)).toEqual(['mix-210-350 0', 'mix-500-0 0']);
    expect((await exported(draft)).values('mix', 'id')).toEqual(['mix-210-350', 'mix-500-0']);
  });

  it('come in order of first reading, before those with none', async () => {
    const draft = {
      gases: [AIR, TRIMIX, EAN50],
      tanks: tanksOn(0, 1, 2),
      samples: samples({ gasIndex: 0, ...reading({ 2: 200 }) }, reading({ 1: 180, 2: 190 })),
    };
    expect(await tankData(draft)).toEqual([
      'mix-500-0 20000000 19000000',
      'mix-210-350 18000000 18000000',
      'mix-210-0 0',
    ]);
  });

  it('let the starting gas lead on a tie, and repeat its pressure while it is silent', async () => {
    const draft = {
      gases: [EAN50, AIR],
      tanks: tanksOn(0, 1),
      samples: samples(
        { gasIndex: 1, ...reading({ 0: 1, 1: 9 }) },
        reading({ 1: 8 }),
        {},
        reading({ 0: 2 }),
      ),
    };
    expect(await column('tankpressure', draft)).toEqual([
      'mix-210-0 900000, mix-500-0 100000',
      'mix-210-0 800000',
      '',
      'mix-210-0 800000, mix-500-0 200000',
    ]);
  });

  it("take the dive's only gas, each further one under a mix of its own", async () => {
    const draft = {
      gases: [AIR],
      samples: samples({ gasIndex: 0, ...reading({ 0: 1, 1: 2, 5: 3 }) }),
    };
    expect(await column('tankpressure', draft)).toEqual([
      'mix-210-0 100000, mix-210-0-2 200000, mix-210-0-3 300000',
    ]);
    expect(await tankData(draft)).toHaveLength(3);
  });

  it('follow a sidemount switch between two gas slots of one mix', async () => {
    const draft = { gases: [AIR, AIR], samples: samples({ gasIndex: 1 }, { gasIndex: 0 }) };
    expect(await column('switchmix', { ...draft, tanks: tanksOn(0, 1) })).toEqual([
      'mix-210-0',
      'mix-210-0-2',
    ]);
    expect(await tankData(draft)).toEqual(['mix-210-0 0']);
  });

  it('say so where the gas breathed is unknown, and name the next one again', async () => {
    const draft = {
      gases: [AIR],
      samples: samples({}, { gasIndex: 0 }, { gasIndex: UNKNOWN_GAS }, { gasIndex: 0 }),
    };
    expect(await column('switchmix', draft)).toEqual(['', 'mix-210-0', '', 'mix-210-0']);
    expect(await column('setmarker', draft)).toEqual(['', '', 'Unknown gas', '']);
  });

  it('are one with the gas that drains them, beside a deco gas without a transmitter', async () => {
    const draft = {
      gases: [AIR, EAN50],
      samples: samples({ gasIndex: 0, ...reading({ 0: 200 }) }, reading({ 0: 90 }), {
        gasIndex: 1,
      }),
    };
    expect(await tankData(draft)).toEqual(['mix-210-0 20000000 9000000', 'mix-500-0 0']);
  });

  it('point at equipment where their gas is unknown', async () => {
    const draft = {
      gases: [AIR, EAN50],
      samples: samples({ gasIndex: 0, ...reading({ 3: 2 }) }, { gasIndex: 1 }),
    };
    expect(await tankData(draft)).toEqual(['200000 200000', 'mix-210-0 0', 'mix-500-0 0']);
    expect(await column('tankpressure', draft)).toEqual(['tank-1 200000', '']);
    expect((await exported(draft, draft)).values('equipment/tank', 'id')).toEqual(['tank-1']);
  });

  it("name each dive's own mix when dives have the same pressures", async () => {
    const file = await exported(
      ...[AIR, EAN50].map((gas) => ({ gases: [gas], samples: samples(reading({ 0: 200 })) })),
    );
    expect(file.values('tankpressure', 'ref')).toEqual(['mix-210-0', 'mix-500-0']);
  });
});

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
  it('holds oxygen if that is its role, though the dive lists none', async () => {
    const uddf = await loopDive('oxygen');
    expect(mixesByTank(uddf)).toEqual([['mix-1000-0'], ['mix-210-0']]);
    expect(uddf.one('tankpressure')).toMatchObject({
      attributes: { ref: 'mix-1000-0' },
      text: '18000000',
    });
  });

  it('is linked to it if it holds diluent', async () => {
    const uddf = await loopDive('diluent');
    expect(mixesByTank(uddf)).toEqual([['mix-210-0']]);
    expect(uddf.values('tankpressure', 'ref')).toEqual(['mix-210-0']);
  });
});

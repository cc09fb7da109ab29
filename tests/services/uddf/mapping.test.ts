import { describe, expect, it } from '@jest/globals';

import { AIR, EAN50, samples, TRIMIX } from '../../support/samples';
import { column, exported } from './exporting';

describe('the computers', () => {
  it('gives name, brand, model with its brand, serial and firmware', async () => {
    const computer = (await exported({})).one('divecomputer');
    expect(computer.texts('name')).toEqual(['Main', 'Shearwater']);
    expect(computer.one('manufacturer/name').text).toBe('Shearwater');
    expect(computer.one('model').text).toBe('Shearwater Perdix 2');
    expect(computer.one('serialnumber').text).toBe('A1');
    expect(computer.one('notes/para').text).toBe('Firmware: 98');
  });

  it("takes the newest dive's firmware, and leaves out an unknown one", async () => {
    expect(
      (await exported({}, { source: { firmware: '99' } })).texts('divecomputer/notes/para'),
    ).toEqual(['Firmware: 99']);
    expect((await exported({ source: { firmware: null } })).all('divecomputer/notes')).toEqual([]);
  });

  it('links each dive to its own computer, though two share a brand and a fingerprint', async () => {
    const file = await exported(
      { fingerprint: 'aa' },
      { fingerprint: 'aa', source: { key: 'other' } },
    );
    expect(file.all('divecomputer')).toHaveLength(2);
    expect(file.values('equipmentused/link', 'ref')).toEqual(file.values('divecomputer', 'id'));
  });
});

describe('a dive', () => {
  it('keeps its id from one export to the next', async () => {
    const alone = await exported({ fingerprint: 'aa' });
    const renamed = await exported(
      {},
      { fingerprint: 'aa', source: { name: 'New', firmware: '99' } },
    );
    expect(renamed.values('dive', 'id')[1]).toBe(alone.one('dive').attributes.id);
  });

  it('has a repetition group of its own, in the order given', async () => {
    const file = await exported({ number: 1 }, { number: 2 }, { number: 3 });
    expect(file.all('repetitiongroup').map((group) => group.texts('divenumber'))).toEqual([
      ['1'],
      ['2'],
      ['3'],
    ]);
  });

  it('has a number only from 1 up', async () => {
    const file = await exported({ number: 0 }, { number: -1 }, {}, { number: 41 });
    expect(file.texts('divenumber')).toEqual(['41']);
    expect(file.texts('internaldivenumber')).toEqual(['41']);
  });

  it.each(['2025-03-14T23:59:07', '2025-03-14T00:00:00+05:45', '2025-03-14T09:30:00+00:00'])(
    'starts at the wall time %s, never turned into UTC',
    async (startTime) => {
      expect((await exported({ startTime })).texts('informationbeforedive/datetime')).toEqual([
        startTime,
      ]);
    },
  );

  it('gives its summary in pascal, metres, kelvin and seconds', async () => {
    const file = await exported({
      surfacePressureBar: 1.013254,
      maxDepthM: 30.4567,
      avgDepthM: 12.344,
      minTempC: -1.567,
    });
    expect(file.one('surfacepressure').text).toBe('101325');
    expect(file.one('greatestdepth').text).toBe('30.46');
    expect(file.one('averagedepth').text).toBe('12.34');
    expect(file.one('lowesttemperature').text).toBe('271.58');
    expect(file.one('diveduration').text).toBe('600');
  });

  it('keeps the surface samples after its duration', async () => {
    const file = await exported({ samples: samples({}, { depthM: 0 }, { depthM: 0 }) });
    expect(file.one('diveduration').text).toBe('10');
    expect(file.texts('divetime')).toEqual(['0', '10', '20']);
  });

  it('leaves out empty containers and unknown values', async () => {
    const file = await exported({ samples: [], surfacePressureBar: NaN });
    expect(file.children.map(({ name }) => name)).toEqual(['generator', 'diver', 'profiledata']);
    expect(file.one('equipment').children.map(({ name }) => name)).toEqual(['divecomputer']);
    expect(
      file
        .one('dive')
        .descendants()
        .map(({ name }) => name)
        .join(' '),
    ).toBe(
      'informationbeforedive datetime equipmentused link informationafterdive greatestdepth notes para diveduration',
    );
  });

  it('gives density and deco settings as a linked profile, with no top-level model or site', async () => {
    const file = await exported(
      {},
      { densityKgM3: 1025, decoModel: 'Bühlmann ZHL-16C', gfLow: 40, gfHigh: 85 },
      { gfHigh: 90 },
    );
    expect(file.values('calculateprofile/profile/link', 'ref')).toEqual(
      file.values('dive', 'id').slice(1),
    );
    expect(file.texts('profile/density')).toEqual(['1025']);
    expect(file.texts('decomodel')).toEqual(['Bühlmann ZHL-16C GF 40/85', 'GF high 90']);
    expect(file.all('divesite')).toEqual([]);
  });

  it('notes what UDDF has no field for, in one paragraph', async () => {
    const file = await exported(
      {
        decoModel: 'VPM-B +2',
        salinity: 'salt',
        densityKgM3: 1025,
        samples: samples({
          tempC: 22,
          ttsSec: 830,
          stopKind: 'deco',
          stopDepthM: 6,
          ceilingM: 4.2,
        }),
      },
      { mode: 'gauge' },
    );
    expect(file.texts('informationafterdive/notes/para')).toEqual([
      'Computer: Shearwater Perdix 2 (Main), serial A1. Mode: open circuit. Deco model: VPM-B +2. ' +
        'Water: salt, 1025 kg/m³. Highest temperature: 22 °C. Longest time to surface: 14 min. Deepest ceiling: 4.2 m.',
      'Computer: Shearwater Perdix 2 (Main), serial A1. Mode: gauge.',
    ]);
  });
});

describe('the gases', () => {
  it('are fractions that add up to 1, shared between dives', async () => {
    const gases = [AIR, TRIMIX, AIR, { o2Pct: 32.54, hePct: 0 }, { o2Pct: 49.95, hePct: 50.05 }];
    const file = await exported(...gases.map((gas) => ({ gases: [gas] })));
    expect(
      file.all('mix').map((mix) => [mix.attributes.id, ...mix.children.map(({ text }) => text)]),
    ).toEqual([
      ['mix-210-0', 'Air', '0.21', '0.79', '0'],
      ['mix-210-350', 'TMx 21/35', '0.21', '0.44', '0.35'],
      ['mix-325-0', 'EAN32.5', '0.325', '0.675', '0'],
      ['mix-500-500', 'TMx 50/50', '0.5', '0', '0.5'],
    ]);
  });

  it('are named in the first waypoint and at each switch to another mix', async () => {
    const switches = samples({ gasIndex: 1 }, {}, { gasIndex: 2 }, { gasIndex: 0 });
    expect(await column('switchmix', { gases: [EAN50, AIR, AIR], samples: switches })).toEqual([
      'mix-210-0',
      '',
      '',
      'mix-500-0',
    ]);
  });

  it('are implied where the dive has only one, or its tank says which', async () => {
    expect(await column('switchmix', { gases: [EAN50] })).toEqual(['mix-500-0']);
    expect(
      await column('switchmix', { gases: [EAN50], samples: samples({}, { gasIndex: 0 }) }),
    ).toEqual(['mix-500-0', '']);
    expect(
      await column('switchmix', { gases: [AIR, EAN50], tanks: [{ index: 0, gasIndex: 1 }] }),
    ).toEqual(['mix-500-0']);
  });

  it('are not guessed among several, nor dated back from a later switch', async () => {
    expect((await exported({ gases: [AIR, EAN50] })).all('mix')).toEqual([]);
    expect(
      await column('switchmix', { gases: [AIR, EAN50], samples: samples({}, { gasIndex: 1 }) }),
    ).toEqual(['', 'mix-500-0']);
  });
});

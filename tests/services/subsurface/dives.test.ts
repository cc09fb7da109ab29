import { describe, expect, it } from '@jest/globals';

import { UNKNOWN_GAS } from '@/models/sample';

import { AIR, EAN50, samples, TRIMIX } from '../../support/samples';
import { attributes, events, exported } from './exporting';

const DILUENT = { ...TRIMIX, isDiluent: true };
const reading = (tankIndex, bar) => ({ tankPressures: [{ tankIndex, bar }] });

async function extras(draft) {
  const found = await attributes('extradata', draft);
  return Object.fromEntries(found.map(({ key, value }) => [key, value]));
}

describe("Subsurface's log", () => {
  it('names each computer that has a serial, and credits each dive to its own', async () => {
    const name = 'Jo & "Sam" <1>\t\u0001🐙';
    const ratio = { key: 'divesystem:1:', brand: 'Ratio (DiveSystem)', model: 'iX3M', serial: '' };
    const log = await exported({ source: { name } }, { source: ratio }, { source: { name } });
    expect(log.attributes).toEqual({ program: 'subsurface', version: '3' });
    expect(log.children.map((child) => child.name)).toEqual(['settings', 'dives']);
    expect(log.one('divecomputerid').attributes).toEqual({
      model: 'Shearwater Perdix 2',
      serial: 'a1',
      nickname: 'Jo & "Sam" <1>\t🐙',
    });
    expect(log.values('divecomputer', 'model')).toEqual([
      'Shearwater Perdix 2',
      'Ratio iX3M',
      'Shearwater Perdix 2',
    ]);
  });

  it.each([
    ['shearwater', '0A1B2C3D', '0a1b2c3d'],
    ['oceanic', '1234', '001234'],
    ['mares', '1234567890040118', '40118'],
    ['seac', '000120', '120'],
    ['seac', '000000', '0'],
  ])("gives a %s's serial %s as its own downloads do", async (family, serial, text) => {
    expect((await extras({ source: { key: `${family}:1:${serial}`, serial } })).Serial).toBe(text);
  });

  it.each(['68931cfe', '68931cfe-0123456789abcdef'])(
    'derives the dive id of %s',
    async (fingerprint) => {
      expect(await attributes('divecomputer', { fingerprint })).toMatchObject([
        { diveid: 'f5f85b89' },
      ]);
    },
  );

  it("has the dive's figures, with the clock's own digits", async () => {
    const log = await exported({
      number: 7,
      startTime: '2025-03-14T23:30:05-03:30',
      rawDurationSec: 4505,
      maxDepthM: 30.1234,
      avgDepthM: 12,
      minTempC: 0,
      surfaceTempC: -9,
      surfacePressureBar: 1.013,
      salinity: 'salt',
    });
    expect(log.one('dive').attributes).toEqual({
      number: '7',
      date: '2025-03-14',
      time: '23:30:05',
      duration: '75:05 min',
    });
    const figures = log.one('divecomputer').children.slice(0, 4);
    expect(figures.map(({ name, attributes }) => [name, attributes])).toEqual([
      ['depth', { max: '30.123 m', mean: '12 m' }],
      ['temperature', { water: '0 C', air: '-9 C' }],
      ['surface', { pressure: '1.013 bar' }],
      ['water', { salinity: '1030 g/l' }],
    ]);
    expect(await attributes('water', { salinity: 'salt', densityKgM3: 1020 })).toEqual([
      { salinity: '1020 g/l' },
    ]);
  });

  it('keeps as extra data what has no other home', async () => {
    const draft = {
      startTime: '2025-03-14T09:30:00-03:30',
      isStartTimeGuessed: true,
      mode: 'gauge',
    };
    expect(await extras({ ...draft, decoModel: 'VPM-B', gfHigh: 90, maxTempC: 26.3 })).toEqual({
      Serial: 'a1',
      'FW Version': '98',
      'Time offset from UTC [s]': '-12600',
      'Start time': "guessed, because the computer's date was impossible",
      'Dive mode': 'gauge',
      'Deco model': 'VPM-B GF high 90',
      'Highest temperature': '26.3 C',
    });
  });

  it('leaves out what is unknown, but gives an empty dive a second so that it merges', async () => {
    const source = { serial: '', firmware: null };
    const log = await exported({ number: 0, rawDurationSec: 0, samples: [], source });
    expect(log.one('dive').attributes).toEqual({
      date: '2025-03-14',
      time: '09:30:00',
      duration: '0:01 min',
    });
    expect(
      log
        .one('dive')
        .descendants()
        .map(({ name }) => name),
    ).toEqual(['divecomputer', 'depth']);
  });

  it.each([
    ['oc', null, undefined],
    ['gauge', null, undefined],
    ['freedive', null, 'Freedive'],
    ['scr', null, 'PSCR'],
    ['oc', 'ccr', 'CCR'],
  ])('types a dive in mode %s, changing to %s, as %s', async (mode, modeChange, dctype) => {
    const [computer] = await attributes('divecomputer', { mode, samples: samples({ modeChange }) });
    expect(computer.dctype).toBe(dctype);
  });

  it('has the events in order, among the switches', async () => {
    const flagged = samples(
      { events: ['bookmark', 'po2'] },
      { gasIndex: 1, events: ['slow-down'] },
    );
    expect(await events({ gases: [AIR, EAN50], samples: flagged })).toEqual([
      '0:00 min 8 bookmark',
      '0:00 min pO₂',
      '0:10 min gaschange 0',
      '0:10 min slow down',
    ]);
  });
});

describe("Subsurface's cylinders", () => {
  it('are the tanks, those with readings first, then the other gases breathed', async () => {
    const draft = {
      gases: [TRIMIX, EAN50, AIR],
      tanks: [{ index: 4, gasIndex: 1, volumeL: 7, workingBar: 232, endBar: 0 }],
      samples: samples({ gasIndex: 0, ...reading(4, 200) }, { gasIndex: 1 }),
    };
    expect(await attributes('cylinder', draft)).toEqual([
      { size: '7 l', workpressure: '232 bar', o2: '50%', start: '200 bar' },
      { o2: '21%', he: '35%' },
    ]);
    expect(await events(draft)).toEqual(['0:00 min gaschange 1', '0:10 min gaschange 0']);
  });

  it('start on a sole gas, and list all of several if none is named', async () => {
    expect(await events({ gases: [EAN50] })).toEqual(['0:00 min gaschange 0']);
    expect(await events({ gases: [EAN50], mode: 'freedive' })).toEqual([]);
    expect(await events({ gases: [EAN50, AIR] })).toEqual([]);
    expect(await attributes('cylinder', { gases: [EAN50, AIR] })).toHaveLength(2);
  });

  it('switch only to the last gas of one second', async () => {
    const quick = samples(...[0, 1, 0, 1].map((gasIndex, at) => ({ gasIndex, tSec: at * 0.75 })));
    expect(await events({ gases: [AIR, EAN50], samples: quick })).toEqual([
      '0:00 min gaschange 1',
      '0:01 min gaschange 0',
      '0:02 min gaschange 1',
    ]);
  });

  it('have one of unknown gas for a mix that was impossible', async () => {
    const draft = { gases: [AIR], samples: samples({}, { gasIndex: UNKNOWN_GAS }) };
    expect(await attributes('cylinder', draft)).toEqual([{ description: 'unknown gas' }]);
    expect(await events(draft)).toEqual(['0:10 min gaschange 0']);
  });

  it('show a bailout on the diluent as a switch to a second cylinder of it', async () => {
    const draft = {
      mode: 'ccr',
      gases: [DILUENT],
      tanks: [{ index: 0, role: 'oxygen' }],
      samples: samples(reading(0, 190), { modeChange: 'oc' }, { modeChange: 'ccr' }),
    };
    expect(await attributes('cylinder', draft)).toEqual([
      { o2: '100%', start: '190 bar', end: '190 bar', use: 'oxygen' },
      { o2: '21%', he: '35%', use: 'diluent' },
      { o2: '21%', he: '35%' },
    ]);
    expect(await events(draft)).toEqual([
      '0:00 min gaschange 1',
      '0:10 min gaschange 2',
      '0:20 min gaschange 1',
    ]);
  });

  it('tell a bailout tank from the diluent of the same mix', async () => {
    const draft = {
      mode: 'ccr',
      gases: [DILUENT, TRIMIX],
      tanks: [{ index: 0, gasIndex: 1, volumeL: 11 }],
      samples: samples({ gasIndex: 0 }, { gasIndex: 1, modeChange: 'oc' }),
    };
    expect(await attributes('cylinder', draft)).toEqual([
      { size: '11 l', o2: '21%', he: '35%' },
      { o2: '21%', he: '35%', use: 'diluent' },
    ]);
  });

  it('do not start a loop on its oxygen, and mark a diluent that was never breathed', async () => {
    const tanks = [{ index: 0, gasIndex: 1, role: 'oxygen' }];
    const draft = { mode: 'ccr', gases: [DILUENT, { o2Pct: 100, hePct: 0 }], tanks };
    expect(await events(draft)).toEqual([]);
    expect(await attributes('cylinder', draft)).toEqual([
      { o2: '21%', he: '35%', use: 'diluent' },
      { o2: '100%', use: 'oxygen' },
    ]);
  });

  it('do not take a tank of unknown gas for the unknown gas that was breathed', async () => {
    const draft = { samples: samples({ gasIndex: UNKNOWN_GAS, ...reading(0, 200) }) };
    expect(await events(draft)).toEqual(['0:00 min gaschange 1']);
  });

  it('put no semi-closed bailout on the second of the return', async () => {
    const changes = samples(
      { gasIndex: 0, modeChange: 'oc' },
      { tSec: 1, gasIndex: 1, modeChange: 'scr' },
    );
    expect(await events({ mode: 'scr', gases: [AIR, EAN50], samples: changes })).toEqual([
      '0:00 min gaschange 0',
      '0:01 min gaschange 1',
    ]);
  });

  it('always include a diluent on a closed loop, and never on another dive', async () => {
    expect(await attributes('cylinder', { mode: 'ccr' })).toEqual([
      { description: 'unknown gas', use: 'diluent' },
    ]);
    const [cylinder] = await attributes('cylinder', { mode: 'scr', gases: [DILUENT] });
    expect(cylinder.use).toBeUndefined();
  });

  it('put a semi-closed bailout a second after its switch, which would undo it', async () => {
    const changes = samples(
      { gasIndex: 0 },
      { modeChange: 'oc' },
      { gasIndex: 1 },
      { modeChange: 'scr' },
      { gasIndex: 0, modeChange: 'oc' },
      { gasIndex: 1, modeChange: 'scr' },
    );
    expect(await events({ mode: 'scr', gases: [AIR, EAN50], samples: changes })).toEqual([
      '0:00 min gaschange 0',
      '0:10 min modechange OC',
      '0:20 min gaschange 1',
      '0:21 min modechange OC',
      '0:30 min modechange PSCR',
      '0:40 min gaschange 0',
      '0:41 min modechange OC',
      '0:50 min gaschange 1',
    ]);
  });
});

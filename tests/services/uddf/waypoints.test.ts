import { describe, expect, it } from '@jest/globals';

import { AIR, EAN50, samples } from '../../support/samples';
import { column, exported } from './exporting';

const DECO = { stopKind: 'deco', stopDepthM: 6, stopTimeSec: 120 } as const;
const CLEARED = 'safety 0 0';

describe('a waypoint', () => {
  it('has its time and depth, fractions and depths above the surface included', async () => {
    const draft = { samples: samples({ tSec: 0.25, depthM: -0.12 }, { tSec: 1, depthM: -1e-7 }) };
    expect(await column('divetime', draft)).toEqual(['0.25', '1']);
    expect(await column('depth', draft)).toEqual(['-0.12', '0']);
  });

  it('has kelvin, CNS in percent and ppO2 in pascal, only where recorded', async () => {
    const reading = { tempC: 0, cnsPct: 13, ppo2Bar: 1.05 };
    const draft = { samples: samples(reading, {}, reading) };
    expect(await column('temperature', draft)).toEqual(['273.15', '', '273.15']);
    expect(await column('cns', draft)).toEqual(['13', '', '13']);
    expect(await column('calculatedpo2', draft)).toEqual(['105000', '', '105000']);
  });

  it.each([
    ['oc', 'opencircuit'],
    ['ccr', 'closedcircuit'],
    ['scr', 'semiclosedcircuit'],
    ['freedive', 'apnoe'],
    ['gauge', ''],
    ['unknown', ''],
  ] as const)('starts a dive in mode %s as "%s"', async (mode, type) => {
    expect(await column('divemode', { mode, samples: samples({}, {}) })).toEqual([type, '']);
  });

  it('has alarms where UDDF has the word, and one marker for the rest', async () => {
    const events = [
      'ascent',
      'bookmark',
      'ceiling',
      'po2',
      'transmitter',
      'deep-stop',
      'gas-time-low',
      'constructor',
    ];
    const draft = { samples: samples({ events }, {}) };
    expect(await column('alarm', draft)).toEqual(['ascent, deco, link, rbt', '']);
    expect(await column('setmarker', draft)).toEqual([
      'Bookmark; ppO2; Deep stop; Constructor',
      '',
    ]);
  });
});

describe('a rebreather dive', () => {
  const bailout = samples(
    { setpointBar: 0.7 },
    { setpointBar: 1.3 },
    {},
    { modeChange: 'oc', setpointBar: 1.3 },
    { setpointBar: 0 },
    { modeChange: 'ccr' },
  );

  it('has the setpoint in pascal all along the loop, and 0 once on bailout', async () => {
    const loop = 'computer 130000';
    expect(await column('setpo2', { mode: 'ccr', samples: bailout })).toEqual([
      'computer 70000',
      loop,
      loop,
      'computer 0',
      '',
      loop,
    ]);
  });

  it('names each change of mode', async () => {
    expect(await column('divemode', { mode: 'ccr', samples: bailout })).toEqual([
      'closedcircuit',
      '',
      '',
      'opencircuit',
      '',
      'closedcircuit',
    ]);
  });

  it('can start off the loop', async () => {
    const draft = { mode: 'ccr' as const, samples: samples({ modeChange: 'oc', setpointBar: 1 }) };
    expect(await column('divemode', draft)).toEqual(['opencircuit']);
    expect(await column('setpo2', draft)).toEqual(['']);
  });

  it("points its cells at the file's one rebreather", async () => {
    const three = { samples: samples({ cellsBar: [0.69, null, 0.71] }) };
    const file = await exported(three, { samples: samples({ cellsBar: [1] }) });
    expect(file.one('rebreather').values('o2sensor', 'id')).toEqual(['cell-1', 'cell-2', 'cell-3']);
    expect(await column('measuredpo2', three)).toEqual(['cell-1 69000, cell-3 71000']);
  });
});

describe('stops and limits', () => {
  it('gives a stop wherever it applies, and clears it once', async () => {
    const stops = samples(
      DECO,
      DECO,
      { ...DECO, stopKind: 'deep' },
      { stopKind: 'safety', stopDepthM: 5 },
      {},
      {},
    );
    expect(await column('decostop', { samples: stops })).toEqual([
      'mandatory 6 120',
      'mandatory 6 120',
      'safety 6 120',
      'safety 5 0',
      CLEARED,
      '',
    ]);
  });

  it('gives a ceiling as a stop of no duration, unless there is a stop', async () => {
    const ceilings = samples(
      { ceilingM: 0 },
      { ceilingM: 2.4 },
      { ...DECO, ceilingM: 4 },
      { ceilingM: 0 },
    );
    expect(await column('decostop', { samples: ceilings })).toEqual([
      '',
      'mandatory 2.4 0',
      'mandatory 6 120',
      CLEARED,
    ]);
  });

  it('holds a stop between the reports of a computer that logs deco only now and then', async () => {
    const draft = { samples: samples({ ndlSec: 60 }, {}, DECO, {}, DECO, {}, { ndlSec: 600 }, {}) };
    expect(await column('decostop', draft)).toEqual([
      '',
      '',
      ...Array(4).fill('mandatory 6 120'),
      CLEARED,
      '',
    ]);
    expect(await column('nodecotime', draft)).toEqual(['60', '', '0.1', '0', '0', '0', '600', '']);
  });

  it('marks where a stop of no known depth begins, rather than invent a depth', async () => {
    const kinds = [null, 'deco', 'deco', 'safety', null];
    const draft = { samples: samples(...kinds.map((stopKind) => ({ stopKind }))) };
    expect(await column('decostop', draft)).toEqual(['', '', '', '', '']);
    expect(await column('setmarker', draft)).toEqual(['', 'Deco stop', '', 'Safety stop', '']);
  });

  it('starts each run of zero limits with 0.1', async () => {
    const limits = samples(...[60, 0, null, 0, 120, 0].map((ndlSec) => ({ ndlSec })));
    expect(await column('nodecotime', { samples: limits })).toEqual([
      '60',
      '0.1',
      '',
      '0',
      '120',
      '0.1',
    ]);
  });

  it('has no limit left under a mandatory stop, but keeps it under a safety stop', async () => {
    const limits = samples({ ...DECO, ndlSec: 60 }, { ...DECO, stopKind: 'safety', ndlSec: 60 });
    expect(await column('nodecotime', { samples: limits })).toEqual(['0.1', '60']);
    expect(await column('nodecotime', { samples: samples({}, DECO, DECO) })).toEqual([
      '',
      '0.1',
      '0',
    ]);
  });

  it('leaves out limits that are not real', async () => {
    const limits = samples({ ndlSec: 0 }, { ndlSec: 65535 }, { ndlSec: 600 });
    expect(await column('nodecotime', { samples: limits })).toEqual(['', '', '600']);
    expect(await column('nodecotime', { mode: 'gauge', samples: limits })).toEqual(['', '', '']);
  });
});

describe('a time that repeats', () => {
  const draft = {
    gases: [AIR, EAN50],
    samples: samples(
      { gasIndex: 0 },
      {
        tSec: 10,
        depthM: 11,
        tempC: 20,
        gasIndex: 1,
        modeChange: 'scr',
        events: ['ascent', 'bookmark'],
      },
      { tSec: 10, tankPressures: [{ tankIndex: 0, bar: 200 }] },
      { tSec: 10, depthM: 12, events: ['ascent', 'battery'] },
      { tSec: 20, gasIndex: 0 },
    ),
  };

  it('is written once, from its last sample', async () => {
    expect(await column('divetime', draft)).toEqual(['0', '10', '20']);
    expect(await column('depth', draft)).toEqual(['10', '12', '10']);
    expect(await column('temperature', draft)).toEqual(['', '', '']);
  });

  it('keeps the switches, mode changes, events and tank readings of the others', async () => {
    expect(await column('switchmix', draft)).toEqual(['mix-210-0', 'mix-500-0', 'mix-210-0']);
    expect(await column('divemode', draft)).toEqual(['opencircuit', 'semiclosedcircuit', '']);
    expect(await column('alarm', draft)).toEqual(['', 'ascent', '']);
    expect(await column('setmarker', draft)).toEqual(['', 'Bookmark; Battery', '']);
    expect(await column('tankpressure', draft)).toEqual(['', 'tank-1 20000000', '']);
  });
});

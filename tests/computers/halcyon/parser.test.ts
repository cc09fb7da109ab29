import { describe, expect, it } from '@jest/globals';

import { scriptDive } from '@/standin/diveScript';
import { SimulatedHalcyon } from '@/standin/halcyon/computer';
import { joinBytes, littleEndian } from '@/wire/bytes';

import { decodeDive, describeParser, fixture } from '../../support/parserSuite';

describeParser('halcyon');

const u16 = (value) => littleEndian(value, 2);
const item = (type, size, ...fields) =>
  [type, size, ...fields, ...new Array(size).fill(0)].slice(0, size);

/** It starts at 2021-01-02 00:00 UTC. */
function header({ intervalSec = 4, mode = 0, zone = -3 } = {}) {
  const bytes = Uint8Array.from(item(0x01, 64));
  bytes.set([intervalSec, 0, 0, mode, zone, 0, 0, 0, ...u16(300)], 10);
  bytes.set(littleEndian(86_400, 4), 24);
  return bytes;
}

const footer = (stamp) => item(0x0c, 16, 0, 0, 0, 0, 0, 0, ...littleEndian(stamp, 4));
const depth = (cm = 1000) => item(0x03, 4, ...u16(cm));
const deco = (ndlMin, ceilingM, ttsSec) =>
  item(0x0a, 16, ndlMin, ceilingM, 7, 0, 0, 0, ...u16(ttsSec));
const gasRow = (id, o2Pct, isOn = 0) => item(0x11, 8, id, o2Pct, 0, isOn);
const gasPod = (id, bar, serial = 1) =>
  item(0x06, 12, id, 0, 0, 0, ...u16(bar * 10), ...u16(serial));
const lonePod = (slot, hundredths) => item(0x12, 8, slot, 0, 0, 0, ...u16(hundredths));

const readRaw = (...items) => decodeDive('halcyon', { bytes: joinBytes(items), modelNumber: 7 });
const read = (...items) => readRaw(header(), ...items);
const column = (dive, name) => dive.samples.map((sample) => sample[name]);

describe('halcyon: time', () => {
  it.each([
    [1, 8, -3, '2021-01-02T05:30:00+05:30'],
    [1, 9, -3, '2021-01-01T21:00:00-03:00'],
    [1, 12, 0, '2021-01-02T00:00:00+00:00'],
    [2, 0, 13, '2021-01-02T13:00:00+13:00'],
    [2, 0, 99, '2021-01-02T05:30:00+05:30'],
  ])('starts a log %i.%i with zone %i at %s', (major, minor, zone, startTime) => {
    expect(readRaw(item(0x0f, 4, major, minor), header({ zone })).startTime).toBe(startTime);
  });

  it('ignores the zone of a log without a version', () => {
    expect(read().startTime).toBe('2021-01-02T05:30:00+05:30');
  });

  it('gives 78:24 for 88:24 with a time-out of 10 minutes, and keeps every sample', () => {
    const depths = Array.from({ length: 1326 }, (_, at) => depth(at < 1175 ? 1500 : 3));
    const dive = read(...depths, footer(86_400 + 88 * 60 + 24));
    expect(dive).toMatchObject({ rawDurationSec: 88 * 60 + 24, durationSec: 78 * 60 + 24 });
    expect(dive.samples).toHaveLength(1326);
  });

  it('times a dive by its samples if it ends before it starts', () => {
    expect(read(depth(), depth(), footer(0)).rawDurationSec).toBe(8);
  });
});

describe('halcyon: items', () => {
  it('reads a scripted dive', () => {
    const dive = readRaw(new SimulatedHalcyon({ timeOutMin: 10 }).encode(scriptDive(2)));
    expect(dive).toMatchObject({
      number: 2,
      startTime: '2025-03-14T13:37:00+02:00',
      rawDurationSec: 51 * 60,
      durationSec: 41 * 60,
      decoModel: 'Bühlmann',
      gases: [{ o2Pct: 32, firstUsedSec: 5 }],
      tanks: [{ gasIndex: 0, firstReadingSec: 5 }],
    });
  });

  it('gives null for what is not recorded', () => {
    expect(read(depth())).toMatchObject({
      number: 300,
      surfacePressureBar: null,
      minTempC: null,
      decoModel: null,
      gfLow: null,
      samples: [{ gasIndex: null, ndlSec: null, ppo2Bar: null }],
    });
  });

  it('reads each mode, and lets an unknown one through', () => {
    const modes = [0, 1, 2, 3, 4, 5].map((mode) => readRaw(header({ mode })).mode);
    expect(modes).toEqual(['oc', 'ccr', 'ccr', 'oc', 'gauge', 'unknown']);
  });

  it('reads water below zero, also from before the first depth', () => {
    expect(column(read(item(0x04, 4, ...u16(-5)), depth(), depth()), 'tempC')).toEqual([
      -0.5,
      null,
    ]);
  });

  it('gives a limit or a ceiling, by the last status in the sample', () => {
    const dive = read(
      depth(),
      deco(0, 3, 60),
      deco(9, 0, 0),
      depth(),
      deco(9, 0, 0),
      deco(0, 6, 400),
    );
    expect(dive.samples).toMatchObject([
      { ndlSec: 540, ceilingM: null, stopKind: null, stopDepthM: null, ttsSec: null, cnsPct: 7 },
      {
        ndlSec: null,
        ceilingM: 6,
        stopKind: 'deco',
        stopDepthM: 6,
        stopTimeSec: null,
        ttsSec: 400,
      },
    ]);
  });

  it('votes among the cells that are alive', () => {
    const dive = read(depth(), item(0x09, 8, 130, 90, 120), depth(), item(0x0d, 12, 100, 0, 120));
    expect(column(dive, 'ppo2Bar')).toEqual([1.2, 1.1]);
    expect(dive.samples[1].cellsBar).toEqual([1, null, 1.2]);
  });

  it('keeps the first gradient factors', () => {
    const dive = read(item(0x0b, 4, 30, 70), item(0x0b, 4, 90, 90));
    expect(dive).toMatchObject({ gfLow: 30, gfHigh: 70 });
  });

  it('reads a longer item, skips any size of an unused one, and ignores a last odd byte', () => {
    const dive = read(item(0x03, 6, ...u16(250)), item(0x15, 2), item(0x7f, 9), depth(), [3]);
    expect(column(dive, 'depthM')).toEqual([2.5, 10]);
  });

  it('keeps the depth and duration of a dive whose interval is zero', () => {
    const dive = readRaw(header({ intervalSec: 0 }), depth(1250), depth(), footer(86_400 + 600));
    expect(dive).toMatchObject({ maxDepthM: 12.5, durationSec: 600, samples: [] });
  });

  it('keeps a dive with more tanks than anyone carries', () => {
    const pods = Array.from({ length: 40 }, (_, slot) => lonePod(slot, 100));
    expect(read(depth(), ...pods).tanks).toHaveLength(32);
  });

  it.each([
    [/no header/, [depth()]],
    [/cannot have 0 bytes/, [header(), [0x7f, 0]]],
    [/cannot have 3 bytes/, [header(), item(0x03, 3), depth()]],
    [/cannot have 16 bytes/, [header(), footer(0).slice(0, 12)]],
    [/neither a sample interval nor an end/, [header({ intervalSec: 0 }), depth()]],
  ])('refuses a record, naming the cause %s', (cause, items) => {
    expect(() => readRaw(...items)).toThrow(cause);
  });
});

describe('halcyon: bailout', () => {
  const [open, closed] = [item(0x05, 4, 0), item(0x05, 4, 1)];
  /** One sample for each list of flags. */
  const marksOf = (mode, ...samples) =>
    column(
      readRaw(header({ mode }), ...samples.flatMap((flags) => [depth(), ...flags])),
      'modeChange',
    );

  it.each([1, 2])('marks leaving and rejoining the loop in mode %i', (mode) => {
    const marks = marksOf(mode, [closed], [closed], [open], [], [open], [closed]);
    expect(marks).toEqual([null, null, 'oc', null, null, 'ccr']);
  });

  it('goes by the last flag in a sample', () => {
    const marks = marksOf(1, [closed], [open, closed], [closed, open]);
    expect(marks).toEqual([null, null, 'oc']);
  });

  it.each([
    ['is on open circuit', 0, [closed]],
    ['opens with the other flag', 1, [open]],
    ['opens with no flag', 1, []],
  ])('marks nothing in a dive that %s', (_what, mode, first) => {
    expect(marksOf(mode, first, [closed], [open])).toEqual([null, null, null]);
  });

  it('marks the bailout together with its gas', () => {
    const { samples } = decodeDive('halcyon', fixture('halcyon', 'every-kind-of-tank'));
    const marked = samples.filter(({ modeChange }) => modeChange);
    expect(marked).toMatchObject([{ modeChange: 'oc', gasIndex: 1 }]);
  });
});

describe('halcyon: gases and tanks', () => {
  it('adds a gas, and switches to it, when an id comes back with another mix', () => {
    const table = [gasRow(0, 21), gasRow(1, 0)];
    const dive = read(...table, depth(), depth(), gasRow(0, 50), depth(), gasPod(0, 200));
    expect(dive.gases).toMatchObject([{ o2Pct: 21 }, { o2Pct: 50 }]);
    expect(column(dive, 'gasIndex')).toEqual([null, 1, null]);
  });

  it('lists no gas that is switched off, until a pod names it', () => {
    const table = [gasRow(0, 28), gasRow(1, 21, 1), gasRow(4, 50), gasRow(5, 18)];
    const mixes = (dive) => dive.gases.map(({ o2Pct }) => o2Pct);
    expect(mixes(read(...table, depth()))).toEqual([21, 18]);
    const dive = read(...table, depth(), depth(), gasPod(4, 200));
    expect(mixes(dive)).toEqual([21, 18, 50]);
    expect(column(dive, 'gasIndex')).toEqual([null, 2]);
    expect(dive.tanks).toMatchObject([{ gasIndex: 2 }]);
  });

  it('does not switch back to the gas of a pod that merely goes on reporting', () => {
    const byMix = item(0x02, 4, 50);
    const dive = read(
      gasRow(0, 21),
      depth(),
      gasPod(0, 200),
      depth(),
      byMix,
      depth(),
      gasPod(0, 199),
    );
    expect(column(dive, 'gasIndex')).toEqual([0, 1, null]);
  });

  it('lists every gas of a record that flags none', () => {
    expect(read(gasRow(0, 28), gasRow(1, 21), depth()).gases).toHaveLength(2);
  });

  it('keeps the pressure of a pod whose gas is not in the table', () => {
    const dive = read(gasRow(0, 21), gasRow(1, 50), depth(), gasPod(4, 200));
    expect(dive.samples).toMatchObject([{ gasIndex: null, tankPressures: [{ bar: 200 }] }]);
    expect(dive.tanks).toMatchObject([{ gasIndex: null, startBar: 200 }]);
  });

  it('takes a pressure of 0 for no reading, and the last reading of each tank in a sample', () => {
    const readings = [lonePod(0, 20_000), lonePod(1, 18_055), lonePod(0, 19_900)];
    const dive = read(depth(), lonePod(3, 0), depth(), ...readings, depth(), lonePod(0, 0));
    expect(dive.samples.map(({ tankPressures }) => tankPressures.map(({ bar }) => bar))).toEqual([
      [],
      [199, 180.55],
      [],
    ]);
    expect(dive.tanks).toMatchObject([{ startBar: 200, endBar: 199 }, { startBar: 180.55 }]);
  });

  it("keeps the three kinds of tank apart, and marks the rebreather's as oxygen", () => {
    const rebreather = item(0x0d, 12, 0, 0, 0, 0, 0, 0, ...u16(1500), ...u16(1));
    const { tanks } = read(depth(), gasPod(0, 200, 1), lonePod(1, 19_000), rebreather);
    expect(tanks.map(({ role }) => role)).toEqual([null, null, 'oxygen']);
  });
});

import { describe, expect, it } from '@jest/globals';

import { scriptDive } from '@/standin/diveScript';
import { word } from '@/standin/fields';
import { SimulatedSuunto } from '@/standin/suunto/computer';
import { float, LogFile, text } from '@/standin/suunto/record';
import { joinBytes, littleEndian } from '@/wire/bytes';

import { decodeDive, describeParser, fixture } from '../../support/parserSuite';

describeParser('suunto', {
  beyondFixtures: ['tanks.workingBar', 'tanks.startBar', 'tanks.endBar'],
});

const SAMPLE = 'Samples.Sample';
const long = (value) => littleEndian(value, 4);
const decode = (bytes) => decodeDive('suunto', { bytes, modelNumber: 2 });

// Each of these writes a part of a file.
const put = (path, format, value) => (file) => file.put(path, format, value);
const after = (ms) => put('Samples+Sample.Time', 'duint16', word(ms));
const depth = (cm = 1000) => put(`${SAMPLE}.Depth`, 'uint16', word(cm));
const sample = (cm = 1000) => [after(10_000), depth(cm)];
const event = (kind, name, isActive = 1) => [
  put(`${SAMPLE}.Events+${kind}.Type`, `enum:0=Other,7=${name}`, [7]),
  put(`${SAMPLE}.Events.${kind}.Active`, 'bool', [isActive]),
];
const switchTo = (number) => put(`${SAMPLE}.Events.GasSwitch.GasNumber`, 'uint16', word(number));
const pressure = (gasNumber, hundredths) => [
  put(`${SAMPLE}.Cylinders+Cylinder.GasNumber`, 'uint8', [gasNumber]),
  put(`${SAMPLE}.Cylinders.Cylinder.Pressure`, 'uint16', word(hundredths)),
];
const gas = (o2Pct, tank = {}) => [
  put('Header.Diving.Gases+Gas.State', 'enum:0=Off,1=Primary', [1]),
  put('Header.Diving.Gases.Gas.Oxygen', 'uint8', [o2Pct]),
  ...Object.entries(tank).map(([name, value]) =>
    put(`Header.Diving.Gases.Gas.${name}`, 'float32', float(value as number)),
  ),
];
const mode = (name) => put('Header.Diving.DiveMode', 'utf8', text(name));
const summary = [
  put('Header.Duration', 'uint32', long(600)),
  put('Header.Depth.Max', 'float32', float(12.5)),
];

function write(...parts) {
  const file = new LogFile();
  parts.flat().forEach((part) => part(file));
  return file.toRecord(1_700_000_000);
}

const read = (...parts) => decode(write(...parts));
const column = (dive, name) => dive.samples.map((each) => each[name]);

describe('suunto: items', () => {
  it('reads a scripted dive with its tanks', () => {
    const script = scriptDive(4, { decoO2Pct: 50, tank: { volumeL: 12, workingBar: 232 } });
    const dive = decode(new SimulatedSuunto().encode(script));
    expect(dive).toMatchObject({
      durationSec: 52 * 60,
      decoModel: 'Suunto Fused2 RGBM',
      gases: [{ o2Pct: 21 }, { o2Pct: 50, firstUsedSec: expect.any(Number) }],
      tanks: [
        { gasIndex: 0, volumeL: 12, workingBar: 232 },
        { gasIndex: 1, volumeL: null, workingBar: null },
      ],
    });
  });

  it('goes by the latest declaration of a number', () => {
    const redeclare = (file) =>
      file.item(0, joinBytes([word(2), text(`<PTH>sml.DeviceLog.${SAMPLE}.Heading\n<FRM>uint16`)]));
    expect(column(read(sample(500), redeclare, sample(900)), 'depthM')).toEqual([5]);
  });

  it("takes the file's own word for no reading", () => {
    const limit = (seconds) => put(`${SAMPLE}.NoDecTime`, 'int16,nillable=9999', word(seconds));
    expect(column(read(sample(), limit(9999), sample(), limit(0)), 'ndlSec')).toEqual([null, 0]);
  });

  it('knows the usual marks for no reading, where a file declares none', () => {
    const names = { Temperature: -3000, NoDecTime: -1, Ceiling: 0xffff, TimeToSurface: 0xffff };
    const marks = Object.entries(names).map(([name, value]) =>
      put(`${SAMPLE}.${name}`, value < 0 ? 'int16' : 'uint16', word(value)),
    );
    expect(read(sample(), marks, pressure(1, 0xffff)).samples).toMatchObject([
      { tempC: null, ndlSec: null, stopKind: null, ttsSec: null, tankPressures: [] },
    ]);
  });

  it.each([
    ['steps over an unknown member by its size', 'int32', [1, 2, 3, 4, ...word(250)], 25],
    ['stops at a member of an unknown format', 'matrix', [...word(250), ...word(250)], null],
    ['stops at a member that runs past the item', 'int32', [1, 2, 3, 4, 250], null],
  ])('%s', (_what, format, rest, tempC) => {
    const group = (file) => {
      const members = [
        file.field(`${SAMPLE}.Depth`, 'uint16'),
        file.field(`${SAMPLE}.Novelty`, format),
        file.field(`${SAMPLE}.Temperature`, 'int16'),
      ];
      file.item(file.group(members), [...word(700), ...rest]);
    };
    expect(read(after(1000), group, sample()).samples[0]).toMatchObject({ depthM: 7, tempC });
  });

  it('leaves out a value that its item is too short for', () => {
    const dive = read(sample(), put(`${SAMPLE}.Temperature`, 'int16', [250]), sample());
    expect(column(dive, 'tempC')).toEqual([null, null]);
  });

  it('keeps the last reading of each tank in a moment', () => {
    const [{ tankPressures }] = read(
      sample(),
      pressure(1, 9000),
      pressure(2, 8000),
      pressure(1, 7000),
    ).samples;
    expect(tankPressures).toEqual([
      { tankIndex: 1, bar: 80 },
      { tankIndex: 0, bar: 70 },
    ]);
  });

  it('ends at padding', () => {
    const padding = (file) => file.item(0, []);
    expect(read(summary, sample(), padding, sample())).toMatchObject({ rawDurationSec: 10 });
  });

  it("keeps what there is of a file that is cut, with the header's duration", () => {
    const dive = decode(write(summary, sample(), sample(), sample()).subarray(0, -1));
    expect(dive).toMatchObject({ rawDurationSec: 600, maxDepthM: 12.5 });
    expect(dive.samples).toHaveLength(2);
  });

  it('keeps a dive that has only its header', () => {
    expect(read(summary)).toMatchObject({ durationSec: 600, maxDepthM: 12.5, samples: [] });
  });

  it('names the cause when there is no dive', () => {
    expect(() => read(after(1000), gas(21))).toThrow(/no depth/);
    expect(() => decode(write(sample()).with(4, 0x58))).toThrow(/no dive log/);
  });
});

describe('suunto: header', () => {
  it('takes the greater of the stored depth and the deepest sample', () => {
    expect([read(summary, sample(1200)), read(summary, sample(1300))]).toMatchObject([
      { maxDepthM: 12.5 },
      { maxDepthM: 13 },
    ]);
  });

  it.each([
    ['CCR Trimix', 'ccr'],
    ['Gauge', 'gauge'],
    ['Free', 'freedive'],
    ['Trimix', 'oc'],
    ['', 'unknown'],
  ])('takes the mode "%s" for %s', (name, expected) => {
    expect(read(sample(), mode(name)).mode).toBe(expected);
  });

  it.each([
    ['Suunto Fused RGBM', -2, 'Suunto Fused RGBM -2'],
    ['Suunto Fused2 RGBM', 1, 'Suunto Fused2 RGBM +1'],
    ['Bühlmann 16 GF', 1, 'Bühlmann 16 GF'],
  ])('names %s with a conservatism of %i', (name, steps, decoModel) => {
    const algorithm = put('Header.Diving.Algorithm', 'utf8', text(name));
    const conservatism = put('Header.Diving.Conservatism', 'int8', [steps]);
    expect(read(sample(), algorithm, conservatism)).toMatchObject({ decoModel, gfLow: null });
  });

  it.each([
    [{ StartPressure: 205, EndPressure: 35.5 }, 205, 35.5],
    [{ StartPressure: 0, EndPressure: 450 }, 200, 40],
  ])("prefers the header's pressures %j if they can be bar", (stored, startBar, endBar) => {
    const readings = [
      [1000, 20_000],
      [500, 4000],
      [0, 2500],
    ].flatMap(([cm, hundredths]) => [...sample(cm), ...pressure(1, hundredths)]);
    expect(read(readings, gas(21, stored)).tanks).toMatchObject([{ startBar, endBar }]);
  });

  it('knows what each gas and tank of a rebreather is for', () => {
    const { gases, tanks } = decodeDive('suunto', fixture('suunto', 'rebreather'));
    expect(gases.map(({ isDiluent }) => isDiluent)).toEqual([true, false, false]);
    expect(tanks.map(({ role }) => role)).toEqual(['diluent', 'oxygen', null]);
  });

  it('keeps the right gas in use when an earlier one is impossible', () => {
    const dive = read(gas(255), gas(32), switchTo(2), sample());
    expect(dive).toMatchObject({ gases: [{ o2Pct: 32 }], samples: [{ gasIndex: 0 }] });
  });
});

describe('suunto: events', () => {
  it.each([
    ['Alarm', 'Ascent Speed', ['ascent']],
    ['Alarm', 'CEILING BROKEN', ['ceiling']],
    ['Warning', 'PO2 Low', ['po2']],
    ['Warning', 'Deep Stop Penalty', ['deep-stop-missed']],
    ['Notify', 'Safety Stop Broken', ['safety-stop-missed']],
    ['Warning', 'Max.Depth', ['depth-alarm']],
    ['Notify', 'Dive Time', ['time-alarm']],
    ['Notify', 'Ascent Speed', []],
    ['State', 'Dive Active', []],
  ])('gives the %s "%s" as %j, and nothing at its end', (kind, name, events) => {
    const dive = read(sample(), event(kind, name), sample(), event(kind, name, 0));
    expect(column(dive, 'events')).toEqual([events, []]);
  });

  it('moves what happens without a depth to the next sample, or else the last', () => {
    const bookmark = put(`${SAMPLE}.Events+Bookmark.Name`, 'uint16', word(1));
    const between = [after(500), bookmark, switchTo(2), ...pressure(1, 9000)];
    const dive = read(
      sample(),
      between,
      sample(),
      after(900),
      event('Alarm', 'PO2 High'),
      gas(21),
      gas(50),
    );
    expect(dive.samples).toMatchObject([
      { tSec: 10, events: [], gasIndex: null },
      { tSec: 20.5, events: ['bookmark', 'po2'], gasIndex: 1, tankPressures: [] },
    ]);
    expect(dive.rawDurationSec).toBe(21);
  });

  it('ignores a switch to a gas that the header lacks, and a pressure of gas 0', () => {
    const dive = read(gas(21), switchTo(1), sample(), sample(), switchTo(5), pressure(0, 9000));
    expect(dive.samples).toMatchObject([{ gasIndex: 0 }, { gasIndex: null, tankPressures: [] }]);
  });

  it('gives a custom setpoint whether its value comes before or after the switch', () => {
    const custom = put(`${SAMPLE}.Events.SetPoint.Type`, 'enum:0=Low,2=Custom', [2]);
    const value = (pa) => put(`${SAMPLE}.Events.SetPoint.PO2`, 'uint32', long(pa));
    const dive = read(sample(), value(110_000), sample(), custom, sample(), custom, value(140_000));
    expect(column(dive, 'setpointBar')).toEqual([null, 1.1, 1.4]);
  });

  it.each([
    ['a bailout and the return', 'CCR', [1, 0, 1], 1000, [null, 'oc', 'ccr']],
    ['nothing at the surface', 'CCR', [1, 0], 20, [null, null]],
    ['nothing before the loop has been seen', 'CCR', [0, 0], 1000, [null, null]],
    ['nothing on open circuit', 'Air', [1, 0], 1000, [null, null]],
  ])('marks %s', (_what, name, states, cm, marks) => {
    const moments = states.flatMap((isOn) => [
      ...sample(cm),
      ...event('State', 'Closed Circuit Mode', isOn),
    ]);
    expect(column(read(moments, mode(name)), 'modeChange')).toEqual(marks);
  });
});

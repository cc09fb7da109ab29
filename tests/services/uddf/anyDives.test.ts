import { describe, expect, it } from '@jest/globals';
import * as fc from 'fast-check';
import { possibleDive } from '@/models/possibleDive';
import { newSample, UNKNOWN_GAS } from '@/models/sample';
import { wallClock } from '@/models/wallClock';
import { writeSubsurface } from '@/services/subsurface/writeSubsurface';
import { readUddf, schemaErrors, type UddfNode } from '../../support/uddf';
import { textOf, type Draft } from './exporting';

const SEED = 323;
const KEPT = ['&', '<', '>', '"', "'", ']]>', '&amp;', '🐙', 'ü', 'a', ' ', '\t', '\n', '\r', '$&'];
// The dash keeps two lone surrogates from meeting as a pair.
const REMOVED = ['\u0000', '\u0008', '\u001b', '\ud83d-', '\udc19', '\ufffe', '\uffff'];

const text = fc.string({ unit: fc.constantFrom(...KEPT, ...REMOVED) });
const maybe = <Value>(value: fc.Arbitrary<Value>) => fc.option(value, { freq: 3 });
const between = (min: number, max: number) =>
  fc.integer({ min: min * 1000, max: max * 1000 }).map((n) => n / 1000);
const wild = fc.oneof(between(0, 300), fc.double(), fc.constantFrom(0, NaN, Infinity, 1e21, 1e-7));
const mode = fc.constantFrom('oc', 'ccr', 'scr', 'gauge', 'freedive', 'unknown');
const slot = fc.nat(2);
const percent = fc.oneof(fc.constantFrom(0, 21), between(0, 50));

const sample = fc.record({
  stepSec: fc.constantFrom(0, 0.25, 10),
  depthM: between(-2, 200),
  tempC: maybe(between(-3, 40)),
  ndlSec: maybe(wild),
  ceilingM: maybe(wild),
  stopKind: maybe(fc.constantFrom('deco', 'safety', 'deep')),
  stopDepthM: maybe(wild),
  stopTimeSec: maybe(wild),
  ttsSec: maybe(wild),
  ppo2Bar: maybe(between(0, 3)),
  setpointBar: maybe(wild),
  cnsPct: maybe(wild),
  gasIndex: maybe(fc.oneof(slot, fc.constant(UNKNOWN_GAS))),
  modeChange: maybe(mode),
  cellsBar: fc.array(maybe(wild), { maxLength: 3 }),
  tankPressures: fc.array(fc.record({ tankIndex: slot, bar: between(0, 300) }), { maxLength: 2 }),
  events: fc.array(fc.oneof(fc.constantFrom('ascent', 'ceiling', 'po2'), text), { maxLength: 2 }),
});

const tank = fc.record({
  index: slot,
  gasIndex: maybe(slot),
  volumeL: maybe(wild),
  startBar: maybe(wild),
  endBar: maybe(wild),
});

const dive = fc
  .record({
    source: fc.record({
      key: fc.constantFrom('a', '<b>'),
      name: text,
      serial: text,
      firmware: maybe(text),
    }),
    startTime: fc
      .tuple(fc.nat(), maybe(fc.integer({ min: -840, max: 840 })))
      .map(([sec, offset]) => wallClock(sec, offset)),
    mode,
    number: maybe(fc.oneof(fc.integer(), wild)),
    avgDepthM: maybe(wild),
    minTempC: maybe(wild),
    surfacePressureBar: maybe(wild),
    densityKgM3: maybe(wild),
    decoModel: maybe(text),
    gfLow: maybe(wild),
    gfHigh: maybe(wild),
    gases: fc.array(fc.record({ o2Pct: percent, hePct: percent }), { maxLength: 3 }),
    tanks: fc.array(tank, { maxLength: 3 }),
    samples: fc.array(sample, { maxLength: 8 }),
  })
  .map((draft) => {
    let tSec = 0;
    const samples = draft.samples.map(({ stepSec, gasIndex, ...values }) => ({
      ...newSample((tSec += stepSec), 0),
      ...values,
      gasIndex: gasIndex !== null && gasIndex < draft.gases.length ? gasIndex : null,
    }));
    const tanks = draft.tanks.filter(({ gasIndex }) => (gasIndex ?? -1) < draft.gases.length);
    return { ...draft, tanks, samples } satisfies Draft;
  });

const log = fc.array(dive, { minLength: 1, maxLength: 4 });

function expectNumber(parent: UddfNode, name: string, wanted: number | null, within: number) {
  const found = parent.texts(name);
  expect(found).toHaveLength(wanted === null ? 0 : 1);
  if (wanted !== null) expect(Math.abs(Number(found[0]) - wanted)).toBeLessThanOrEqual(within);
}

describe('any dives', () => {
  it('give a well-formed file whose ids are unique, refs resolve and values read back', async () => {
    const property = fc.asyncProperty(log, async (drafts) => {
      const written = await textOf(drafts);
      expect(written).not.toMatch(/NaN|Infinity|undefined|null|[>"]-?[\d.]+e[+-]/);
      const file = readUddf(written);
      const names = new Map(drafts.map(({ source }) => [source.key, source.name]));
      const allowed = (name: string) =>
        [...name].filter((char) => !REMOVED.some((bad) => bad[0] === char)).join('');
      expect(file.texts('divecomputer/name')).toEqual([...names.values()].map(allowed));
      expect(file.texts('informationbeforedive/datetime')).toEqual(
        drafts.map((draft) => draft.startTime),
      );

      file.all('dive').forEach((node, at) => {
        const kept = [...new Map(drafts[at].samples.map((one) => [one.tSec, one])).values()];
        const waypoints = node.all('waypoint');
        expect(waypoints).toHaveLength(kept.length);
        kept.forEach(({ tSec, depthM, tempC, ppo2Bar }, position) => {
          const waypoint = waypoints[position];
          expectNumber(waypoint, 'divetime', tSec, 0);
          expectNumber(waypoint, 'depth', depthM, 0);
          expectNumber(waypoint, 'temperature', tempC === null ? null : tempC + 273.15, 0.0051);
          expectNumber(waypoint, 'calculatedpo2', ppo2Bar === null ? null : ppo2Bar * 1e5, 0.5);
        });
      });
    });
    await fc.assert(property, { seed: SEED, numRuns: 150 });
  });

  it('have their readings first appear in the order of their tanks, and switch only to those', async () => {
    const property = fc.asyncProperty(dive, async (draft) => {
      const file = readUddf(await textOf([draft]));
      const links = file.all('tankdata').map((data) => data.values('link', 'ref')[0]);
      const appearing = [...new Set(file.values('tankpressure', 'ref'))];
      expect(appearing.map((ref) => (ref.startsWith('tank-') ? undefined : ref))).toEqual(
        links.slice(0, appearing.length),
      );
      for (const waypoint of file.all('waypoint')) {
        const [first = appearing[0]] = waypoint.values('tankpressure', 'ref');
        expect(first).toBe(appearing[0]);
      }
      expect(links).toEqual(expect.arrayContaining(file.values('switchmix', 'ref')));
    });
    await fc.assert(property, { seed: SEED, numRuns: 200 });
  });

  it('give Subsurface every sample, and switches and readings only for cylinders that it has', async () => {
    const property = fc.asyncProperty(dive, async (draft) => {
      const possible = possibleDive(structuredClone({ rawDurationSec: 600, ...draft }));
      const written = await textOf([possible], writeSubsurface);
      expect(written).not.toMatch(/NaN|Infinity|undefined|null|"-?[\d.]+e[+-]/);
      const file = readUddf(written);
      const uses = file.values('cylinder', 'use');
      const named = [...written.matchAll(/ (?:cylinder="|pressure)(-?\d)/g)].map(([, at]) => at);
      expect(named.filter((at) => !(at in uses))).toEqual([]);
      expect(uses.includes('diluent')).toBe(written.includes('dctype="CCR"'));
      expect(file.values('sample', 'depth')).toEqual(
        draft.samples.map(({ depthM }) => `${Math.max(0, depthM)} m`),
      );
    });
    await fc.assert(property, { seed: SEED, numRuns: 300 });
  });

  (process.env.UDDF_SCHEMA ? it : it.skip)('are valid by the schema', async () => {
    const logs = fc.sample(log, { seed: SEED, numRuns: 150 });
    const texts = await Promise.all(logs.map((drafts) => textOf(drafts)));
    expect(await schemaErrors(texts)).toEqual([]);
    expect(await schemaErrors([texts[0].replace('converter', 'other')])).toHaveLength(1);
  });
});

import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, it } from '@jest/globals';
import * as fc from 'fast-check';

import { familyById } from '@/computers/catalog';
import { Fault } from '@/models/fault';
import { packProfile, toProfile } from '@/models/profile';
import { decode } from '@/services/decode';

import { VirtualTimer } from '../../tools/node/virtualTimer';
import { impossibleValues, inventedFields } from './parserChecks';

const FIXTURES = join(__dirname, '..', 'fixtures');
// The fixtures of logs in bare UTC assume a phone at +05:30.
const PHONE_OFFSET_MIN = 330;
const PHONE = new VirtualTimer({ utcOffsetMin: PHONE_OFFSET_MIN });
// The fixtures name these in their own way; each family's tests check them directly.
const NOT_COMPARED = ['usage', 'cells', 'events', 'water', 'decoModel'];

/** `<name>.bin` is a synthetic record, and `<name>.json` its model number and what it means. */
export function fixture(family, name) {
  const path = join(FIXTURES, family, name);
  const { model, dive } = JSON.parse(readFileSync(`${path}.json`, 'utf8'));
  return { bytes: new Uint8Array(readFileSync(`${path}.bin`)), modelNumber: model, expected: dive };
}

/** The dive with its samples, as the app would store it. */
export function decodeDive(family, { bytes, modelNumber }) {
  const { summary, samples } = decode({ bytes, computer: { family, modelNumber } }, PHONE);
  return { ...summary, samples };
}

function like(expected) {
  if (typeof expected === 'number') return expect.closeTo(expected, 1.7);
  if (Array.isArray(expected)) return expected.map(like);
  if (typeof expected !== 'object') return expected;
  const fields = Object.entries(expected).filter(([name]) => !NOT_COMPARED.includes(name));
  return Object.fromEntries(fields.map(([name, value]) => [name, like(value)]));
}

function namesIn(family, folder = '') {
  const path = join(FIXTURES, family, folder);
  return (existsSync(path) ? readdirSync(path) : [])
    .filter((file) => file.endsWith('.bin'))
    .map((file) => join(folder, file.slice(0, -4)));
}

/**
 * Holds a family's parser against all of its fixtures, and fuzzes it with them. Those in `odd/` have
 * one impossible field, and list only what must still be read. `beyondFixtures` names the fields,
 * such as `gfLow` or `samples.ttsSec`, that the records hold and the fixtures leave out: the family
 * tests those itself.
 */
export function describeParser(family, { beyondFixtures = [] as string[] } = {}) {
  const names = namesIn(family);

  describe(`${family}: records`, () => {
    it.each(names)('reads %s, and nothing that it lacks', (name) => {
      const record = fixture(family, name);
      const { bytes, modelNumber, expected } = record;
      expect(decodeDive(family, record)).toMatchObject({
        ...like(expected),
        isStartTimeGuessed: false,
        hasUnknownGas: false,
      });
      const context = { modelNumber, assumeOffsetMin: () => PHONE_OFFSET_MIN };
      const invented = inventedFields(familyById(family).parse(bytes, context), expected);
      expect(invented.filter((field) => !beyondFixtures.includes(field))).toEqual([]);
    });

    for (const name of namesIn(family, 'odd')) {
      it(`keeps the dive of ${name}, without its impossible field`, () => {
        const record = fixture(family, name);
        const dive = decodeDive(family, record);
        expect(dive).toMatchObject(like(record.expected));
        expect(dive.isStartTimeGuessed).toBe(!record.expected.startTime);
        expect(impossibleValues(dive)).toEqual([]);
      });
    }

    it('gives a possible dive or a typed error for cut, flipped and random bytes', () => {
      const records = names.map((name) => fixture(family, name));
      const damage = fc.record({
        record: fc.constantFrom(...records),
        keep: fc.option(fc.nat(), { freq: 2 }),
        flips: fc.array(fc.tuple(fc.oneof(fc.nat(300), fc.nat()), fc.nat(255)), { maxLength: 12 }),
        noise: fc.oneof(
          { weight: 5, arbitrary: fc.constant(null) },
          { weight: 1, arbitrary: fc.uint8Array({ maxLength: 2000, size: 'max' }) },
        ),
      });
      const property = fc.property(damage, ({ record, keep, flips, noise }) => {
        const { length } = record.bytes;
        const bytes = noise ?? record.bytes.slice(0, keep === null ? length : keep % length);
        for (const [at, mask] of flips) bytes[at % bytes.length] ^= mask;
        let dive;
        try {
          dive = decodeDive(family, { ...record, bytes });
        } catch (error) {
          if (!(error instanceof Fault)) throw error;
          return expect(error.kind).toBe('bad-record');
        }
        expect(impossibleValues(dive)).toEqual([]);
        expect(packProfile(toProfile(dive.samples)).length).toBeLessThan(200 * length + 10_000);
      });
      fc.assert(property, { seed: 11, numRuns: 600 });
    });
  });
}

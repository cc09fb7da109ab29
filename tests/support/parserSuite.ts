import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, it } from '@jest/globals';
import * as fc from 'fast-check';

import { Fault } from '@/models/fault';
import { packProfile, toProfile } from '@/models/profile';
import { decode } from '@/services/decode';

import { VirtualTimer } from '../../tools/node/virtualTimer';

const FIXTURES = join(__dirname, '..', 'fixtures');
// The fixtures of logs in bare UTC assume a phone at +05:30.
const PHONE = new VirtualTimer({ utcOffsetMin: 330 });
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

/** Holds a family's parser against all of its fixtures, and fuzzes it with them. */
export function describeParser(family) {
  const names = readdirSync(join(FIXTURES, family))
    .filter((file) => file.endsWith('.bin'))
    .map((file) => file.slice(0, -4));

  describe(`${family}: records`, () => {
    it.each(names)('reads %s', (name) => {
      const record = fixture(family, name);
      expect(decodeDive(family, record)).toMatchObject(like(record.expected));
    });

    it('gives a dive or a typed error for cut, flipped and random bytes', () => {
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
        const numbers = [];
        JSON.stringify(
          dive,
          (_key, value) => (typeof value === 'number' && numbers.push(value), value),
        );
        expect(numbers.every(Number.isFinite)).toBe(true);
        expect(packProfile(toProfile(dive.samples)).length).toBeLessThan(200 * length + 10_000);
      });
      fc.assert(property, { seed: 11, numRuns: 600 });
    });
  });
}

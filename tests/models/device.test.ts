import { describe, expect, it } from '@jest/globals';
import * as fc from 'fast-check';

import { cleanDeviceName, freeName, nameProblem } from '@/models/device';

describe("a device's name", () => {
  it.each([
    '',
    '  ',
    '\0',
    '\u200b',
    '\u200d\ufe0f',
    '\u3164',
    '\u2800',
    '\u202e',
    '\u0301',
    '\u00ad',
  ])('cannot be invisible, as %j is', (name) => expect(nameProblem(name, [])).toBe('empty'));

  it.each(['Main', 'main', ' MAIN ', 'Ma\u200bin', 'Ｍａｉｎ'])('%j is taken by "Main"', (name) => {
    expect(nameProblem(name, ['Backup', 'Main'])).toBe('taken');
  });

  it.each([
    ['  My\n\tPerdix ', 'My Perdix'],
    ['\u202eMain', 'Main'],
    ['👩‍🔬', '👩‍🔬'],
    ['מחשב', 'מחשב'],
    ['🐟'.repeat(40), '🐟'.repeat(40)],
  ])('%j is kept as %j', (typed, kept) => expect(cleanDeviceName(typed, [])).toBe(kept));

  it('has at most 40 characters', () => {
    expect(() => cleanDeviceName('x'.repeat(41), [])).toThrow('long');
  });

  it('gets a number where it is taken', () => {
    expect(freeName('Perdix 2', ['perdix 2', 'Perdix 2 (2)'])).toBe('Perdix 2 (3)');
  });

  it('can be made free any number of times', () => {
    const check = (wanted) => {
      const taken = [];
      while (taken.length < 12) taken.push(cleanDeviceName(freeName(wanted, taken), taken));
      expect(new Set(taken).size).toBe(12);
    };
    const names = fc.string({ unit: 'binary', maxLength: 60 });
    fc.assert(fc.property(names, check), { seed: 1, numRuns: 50 });
  });
});

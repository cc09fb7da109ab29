import { describe, expect, it } from '@jest/globals';
import * as fc from 'fast-check';

import { freeName } from '@/models/outbox';
import { FILE_NAMINGS } from '@/models/settings';
import { nameExport } from '@/services/export/fileName';

const TRIP = {
  count: 14,
  first: { startTime: '2024-12-28T09:30:45' },
  last: { startTime: '2025-01-03T23:10:00-10:00' },
  computerName: 'Main',
};
const named = (naming, changes = {}) =>
  nameExport({ ...TRIP, ...changes }, naming, '2025-03-20T08:00:00+05:30', 'uddf');
const suffixFor = (computerName) =>
  named('date-and-computer', { computerName }).slice('dives-2025-03-20'.length, -'.uddf'.length);

describe("an export's name", () => {
  it.each([
    ['date', 'dives-2025-03-20.uddf'],
    ['date-and-computer', 'dives-2025-03-20-Main.uddf'],
    ['range', 'dives-2024-12-28-to-2025-01-03.uddf'],
    ['range-and-computer', 'dives-2024-12-28-to-2025-01-03-Main.uddf'],
  ])('under the setting %s is %s', (naming, name) => {
    expect(named(naming)).toBe(name);
  });

  it('gives a range of one day once', () => {
    const last = { startTime: '2024-12-28T15:00:00' };
    expect(named('range', { last })).toBe('dives-2024-12-28.uddf');
  });

  it.each(FILE_NAMINGS)('gives the start of a single dive under the setting %s', (naming) => {
    expect(named(naming, { count: 1, computerName: null })).toBe('dive-2024-12-28-0930.uddf');
  });

  it.each([
    ['Teric ❤️', '-Teric'],
    ['🧜‍♀️ Åsa 🏳️‍🌈', '-Åsa'],
    ['Ratio 2️⃣', '-Ratio-2'],
    ['🏴󠁧󠁢󠁳󠁣󠁴󠁿Perdix', '-Perdix'],
    ['\u3164\u200b\u202e', ''],
    ['गोता ดำน้ำ', '-गोता-ดำน้ำ'],
  ])('keeps only the visible words of %s', (computerName, suffix) => {
    expect(suffixFor(computerName)).toBe(suffix);
  });

  it('is safe in every file system, whatever the computer is called', () => {
    const anyText = fc.string({ unit: fc.oneof(fc.string({ unit: 'binary' }), fc.constant('𠮷')) });
    fc.assert(
      fc.property(anyText, (computerName) => {
        const name = named('range-and-computer', { computerName });
        expect(name).toMatch(/^[\p{L}\p{M}\p{N}-]+\.uddf$/u);
        expect(name).not.toMatch(/\p{Default_Ignorable_Code_Point}|-\p{M}/u);
        expect(Buffer.byteLength(name)).toBeLessThan(240);
      }),
      { seed: 1 },
    );
  });
});

describe('a free name in a folder', () => {
  it.each([
    [[], 'Åsa.uddf'],
    [['Åsa.ssrf'], 'Åsa.uddf'],
    [['åsa.UDDF'], 'Åsa (2).uddf'],
    [['Åsa.uddf'.normalize('NFD'), 'Åsa (2).uddf', 'Åsa (4).uddf'], 'Åsa (3).uddf'],
  ])('beside %j is %s', (taken, name) => {
    expect(freeName('Åsa.uddf', taken)).toBe(name);
  });
});

import { describe, expect, it } from '@jest/globals';

import { asListenable, asWritable, pickLayout, placed, propertiesOf } from '@/wire/layout';

const id = (n) => `0000000${n}-0000-1000-8000-00805f9b34fb`;
const [OURS, OTHER, A, B, C, D] = [1, 2, 3, 4, 5, 6].map(id);
const first = { service: OURS, commands: { service: OURS, uuid: A }, replies: B };
const second = { service: OURS, commands: { service: OURS, uuid: C }, replies: D };
const holding = (...uuids) => Object.fromEntries(uuids.map((uuid) => [uuid, ['write']]));

describe('picking a layout', () => {
  it.each([
    ['tells two apart that share a service', { [OURS]: holding(C, D) }, second],
    ['takes one under another service', { [OTHER]: holding(C, D) }, second],
    ['prefers the pinned service', { [OTHER]: holding(A, B), [OURS]: holding(C, D) }, second],
    ['settles for part of one under its own service', { [OURS]: holding(A) }, first],
  ])('%s', (_what, table, expected) => {
    expect(pickLayout(table, [first, second])).toBe(expected);
  });

  it('does not take a stranger that has only part of one', () => {
    expect(() => pickLayout({ [OTHER]: holding(A, D) }, [first, second])).toThrow('missing');
  });
});

describe('using a pinned characteristic', () => {
  const pinned = { service: OURS, uuid: A };

  it('looks under another service only if its own lacks it', () => {
    expect(placed({ [OTHER]: holding(A), [OURS]: holding(A) }, pinned).service).toBe(OURS);
    expect(placed({ [OTHER]: holding(A), [OURS]: holding(B) }, pinned).service).toBe(OTHER);
    expect(propertiesOf({ [OTHER]: holding(A) }, pinned)).toEqual(['write']);
    expect(propertiesOf({ [OURS]: holding(B) }, pinned)).toEqual([]);
  });

  it.each([
    [['write', 'write-without-response', 'notify', 'indicate'], false, 'indicate'],
    [['write', 'notify'], true, 'notify'],
    [[], false, 'indicate'],
  ])('keeps the pinned kinds unless %j rules them out', (properties, withResponse, mode) => {
    const table = { [OURS]: { [A]: properties } };
    expect(asWritable(table, { ...pinned, withResponse: false }).withResponse).toBe(withResponse);
    expect(asListenable(table, { ...pinned, mode: 'indicate' }).mode).toBe(mode);
  });
});

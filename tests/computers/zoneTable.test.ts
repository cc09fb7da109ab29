import { describe, expect, it } from '@jest/globals';

import { nearestZone, offsetOfZone } from '@/computers/zoneTable';

describe('the zone table', () => {
  it.each([
    [0, -720],
    [15, 0],
    [24, 345],
    [41, 840],
    [42, null],
    [8.5, null],
  ])('gives row %d the offset %s', (row, offsetMin) => {
    expect(offsetOfZone(row)).toBe(offsetMin);
  });

  it('finds each row by its offset, and the nearest for any other', () => {
    for (let row = 0; row < 42; row++) expect(nearestZone(offsetOfZone(row)).row).toBe(row);
    expect(nearestZone(-150)).toEqual({ row: 12, offsetMin: -180 });
    expect(nearestZone(900)).toEqual({ row: 41, offsetMin: 840 });
  });
});

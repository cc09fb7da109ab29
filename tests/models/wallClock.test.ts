import { describe, expect, it } from '@jest/globals';

import { dateOf, secondsOf, timeOf, wallClock, wallClockAtOffset } from '@/models/wallClock';

const LATE = { year: 2024, month: 2, day: 29, hour: 23, minute: 59 };

describe('wall clock', () => {
  it.each([
    [null, ''],
    [0, '+00:00'],
    [345, '+05:45'],
    [-210, '-03:30'],
    [840, '+14:00'],
  ])('attaches an offset of %j without moving the time', (offsetMin, suffix) => {
    const time = wallClock(secondsOf(LATE), offsetMin);
    expect([time, dateOf(time), timeOf(time)]).toEqual([
      `2024-02-29T23:59:00${suffix}`,
      '2024-02-29',
      '23:59',
    ]);
  });

  it('moves a UTC time to its zone, across midnight', () => {
    expect(wallClockAtOffset(secondsOf(LATE), 345)).toBe('2024-03-01T05:44:00+05:45');
  });

  it.each([
    { year: 2025 },
    { month: 0 },
    { month: 13 },
    { hour: 24 },
    { second: 60 },
    { day: NaN },
  ])('refuses a date with %j', (change) =>
    expect(() => secondsOf({ ...LATE, ...change })).toThrow(/no real date/),
  );

  it('refuses a time or zone that no file could hold', () => {
    [-1, NaN, 3e11].forEach((sec) => expect(() => wallClock(sec)).toThrow(/no real date/));
    [841, 0.5].forEach((offset) => expect(() => wallClock(0, offset)).toThrow(/time zone/));
  });
});

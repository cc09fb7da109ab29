import { Fault } from '@/models/fault';

import type { KnownDive } from './header';

export interface StartingPoint {
  stamp: number;
  /** Of the stream for that stamp. */
  size: number;
  /** The known dives that are on the computer and not in that stream, oldest first. */
  leftOut: KnownDive[];
}

/**
 * The latest stamp whose stream leaves out only known dives. A stamp alone would hide any dive made
 * while the clock was behind, so the bytes left out must add up to the known dives' lengths. The
 * last size that it asks for is the chosen stamp's, as sending requires.
 */
export async function findStartingPoint(
  known: readonly KnownDive[],
  total: number,
  sizeAfter: (stamp: number) => Promise<number>,
): Promise<StartingPoint> {
  const stamps = total === 0 ? [] : stampsToTry(known);
  for (const stamp of stamps) {
    const size = await sizeAfter(stamp);
    const leftOut = accountFor(total - size, known, stamp);
    if (leftOut) return { stamp, size, leftOut };
  }
  if (stamps.length > 0 && (await sizeAfter(0)) !== total) {
    throw new Fault('bad-reply', 'The size of all dives does not stay the same');
  }
  return { stamp: 0, size: total, leftOut: [] };
}

/** The highest may be of a dive dated ahead, and a clock that was reset leaves many such. */
function stampsToTry(known: readonly KnownDive[]): number[] {
  const stamps = known.map(({ stamp }) => stamp);
  const highest = [...new Set(stamps)].sort((a, b) => b - a).slice(0, 2);
  return [...new Set([...highest, ...stamps.slice(-1)])];
}

/**
 * Nobody knows whether the computer starts at its first later dive or picks out each later one, so
 * either will do.
 */
function accountFor(size: number, known: readonly KnownDive[], stamp: number): KnownDive[] | null {
  const firstLater = known.findIndex((dive) => dive.stamp > stamp);
  const beforeIt = firstLater < 0 ? known : known.slice(0, firstLater);
  const notLater = known.filter((dive) => dive.stamp <= stamp);
  return newestMakingUp(size, beforeIt) ?? newestMakingUp(size, notLater);
}

/** Any number of the oldest may have been overwritten. */
function newestMakingUp(size: number, dives: readonly KnownDive[]): KnownDive[] | null {
  let first = dives.length;
  let sum = 0;
  while (sum < size && first > 0) sum += dives[--first].length;
  return sum === size ? dives.slice(first) : null;
}

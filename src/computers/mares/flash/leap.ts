import { Fault } from '@/models/fault';
import { entryKey, type DiveEntry } from '@/models/fingerprint';

import type { DiveVisitor, ListedDive } from '../../diveVisitor';
import { countInPlace } from '../../walkByPosition';

/** Shows those of the recalled dives that are still in their places, and gives their number. */
export async function leapOver(
  visitor: DiveVisitor,
  passable: DiveEntry[],
  look: (at: number) => Promise<ListedDive | null>,
): Promise<number> {
  const find = async (at: number): Promise<ListedDive | null> => {
    const dive = await look(at);
    return dive && entryKey(dive) === entryKey(passable[at]) ? dive : null;
  };
  const count = await countInPlace(passable.length, async (nth) => !!(await find(nth - 1)));
  passable.slice(0, count).forEach(({ fingerprint, tiebreaker }, at) =>
    visitor.show({
      fingerprint,
      tiebreaker,
      async read(report) {
        const dive = await find(at);
        if (!dive) throw new Fault('bad-reply', 'A dive is not where it was listed');
        return dive.read(report);
      },
    }),
  );
  return count;
}

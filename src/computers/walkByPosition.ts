import { Fault } from '@/models/fault';
import { entryKey } from '@/models/fingerprint';

import type { DiveVisitor, ListedDive, MissReason, RecalledDive } from './diveVisitor';

/** `unused` is a place that holds no dive and stands for none. */
export type Place = ListedDive | MissReason | 'unused';

/** A log whose entries each cost a request. Position 0 is the newest. */
export interface NumberedLog {
  count: number;
  /** It must bear any order of positions. */
  entryAt: (position: number) => Promise<Place>;
}

/** Fetches each dive as it is met, and leaps over those that earlier attempts have dealt with. */
export async function walkByPosition(source: NumberedLog, visitor: DiveVisitor): Promise<void> {
  const log = keepingLastEntry(source);
  visitor.expect(log.count);
  for (let position = 0; position < log.count && visitor.wantsOlder(); position++) {
    const place = await log.entryAt(position);
    if (place === 'unused') continue;
    if (typeof place === 'string') visitor.miss(place);
    else if (visitor.show(place)) await visitor.fetchShown();
    else if (visitor.wantsOlder()) {
      const next = position + 1;
      const recalled = visitor.recallOlder(place).slice(0, log.count - next);
      position += await leapOver(visitor, recalled, (at) => log.entryAt(next + at));
    }
  }
}

/** The entry on which a leap lands is the next that the walk needs. */
function keepingLastEntry({ count, entryAt }: NumberedLog): NumberedLog {
  let last: { position: number; place: Place } | undefined;
  return {
    count,
    async entryAt(position) {
      if (last?.position !== position) last = { position, place: await entryAt(position) };
      return last.place;
    },
  };
}

/**
 * How many of the recalled dives are still where they were. No dive is ever recorded between two
 * older ones, so one that is in its place vouches for all before it. Mostly it takes one check.
 */
export async function countInPlace(
  recalledCount: number,
  isInPlace: (count: number) => Promise<boolean>,
): Promise<number> {
  let confirmed = 0;
  let doubted = recalledCount + 1;
  for (let count = recalledCount; count > confirmed; count = (confirmed + doubted) >> 1) {
    if (await isInPlace(count)) confirmed = count;
    else doubted = count;
  }
  return confirmed;
}

/**
 * Shows those of the recalled dives that are still in their places, up to the first that is due,
 * and gives their number. `look` reads the entry where the recalled dive of that index should be.
 */
export async function leapOver(
  visitor: DiveVisitor,
  recalled: RecalledDive[],
  look: (at: number) => Promise<Place | null>,
): Promise<number> {
  const find = async (at: number): Promise<ListedDive | null> => {
    const place = await look(at);
    return place && typeof place !== 'string' && entryKey(place) === entryKey(recalled[at])
      ? place
      : null;
  };
  // It aims at the first dive that is due, whose entry is needed anyway, and lands just before.
  const reach = recalled.findIndex(({ isDue }) => isDue) + 1 || recalled.length;
  const inPlace = await countInPlace(reach, async (count) => (await find(count - 1)) !== null);
  const passed = recalled.slice(0, inPlace).filter(({ isDue }) => !isDue);
  passed.forEach(({ fingerprint, tiebreaker }, at) =>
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
  return passed.length;
}

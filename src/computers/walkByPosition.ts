import { Fault } from '@/models/fault';
import { entryKey, type DiveEntry } from '@/models/fingerprint';

import type { DiveVisitor, ListedDive, MissReason } from './diveVisitor';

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
    else if (visitor.wantsOlder()) position += await leap(log, visitor, place, position);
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

/** The dives directly behind this one that need no transfer now. */
export function passableAfter(visitor: DiveVisitor, entry: DiveEntry): DiveEntry[] {
  const recalled = visitor.recallOlder(entry);
  const firstDue = recalled.findIndex(({ isDue }) => isDue);
  return firstDue < 0 ? recalled : recalled.slice(0, firstDue);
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

/** Gives how many positions it passed over. */
async function leap(
  log: NumberedLog,
  visitor: DiveVisitor,
  from: DiveEntry,
  position: number,
): Promise<number> {
  const recalled = visitor.recallOlder(from).slice(0, log.count - position - 1);
  // It aims at the first dive that is due, or else at the last one known, and lands just before.
  const reach = recalled.findIndex(({ isDue }) => isDue) + 1 || recalled.length;
  const find = async (step: number): Promise<ListedDive | null> => {
    const place = await log.entryAt(position + step);
    const isSame = typeof place !== 'string' && entryKey(place) === entryKey(recalled[step - 1]);
    return isSame ? place : null;
  };
  const inPlace = await countInPlace(reach, async (step) => (await find(step)) !== null);
  const count = inPlace === reach ? Math.max(0, reach - 1) : inPlace;
  recalled.slice(0, count).forEach(({ fingerprint, tiebreaker }, at) =>
    visitor.show({
      fingerprint,
      tiebreaker,
      async read(report) {
        const dive = await find(at + 1);
        if (!dive) throw new Fault('bad-reply', 'A dive is not where it was listed');
        return dive.read(report);
      },
    }),
  );
  return count;
}

import { isFault } from '@/models/fault';
import { entryKey } from '@/models/fingerprint';

import type { DiveVisitor } from '../diveVisitor';
import type { DiveIndex } from './diveIndex';
import { AT_END, changeNote, readNote, UNSEEN, UNTOUCHED } from './indexNote';

/**
 * Reads a connection's first page, and gives whether it is proven to hold the newest dive. The index
 * may still stand where the last connection left it, and no page says which it is. But it only moves
 * on to older slots, so it has been rewound if it again shows the slot that that one began with.
 */
export async function beginsAtNewest(index: DiveIndex, visitor: DiveVisitor): Promise<boolean> {
  const last = readNote(visitor).beganWith;
  // First, as the link can fall between the request and the first slot.
  await changeNote(visitor, { beganWith: UNSEEN });
  const whenEmpty = last === UNTOUCHED ? UNTOUCHED : AT_END;
  try {
    await index.readOn((slot) =>
      changeNote(visitor, { beganWith: slot ? entryKey(slot) : whenEmpty }),
    );
  } catch (error) {
    if (isFault(error, 'refused') && index.isUnmoved)
      await changeNote(visitor, { beganWith: last });
    throw error;
  }
  if (last === UNTOUCHED) return true;
  if (last === AT_END) return index.pages[0].length > 0;
  while (!index.pages[index.pages.length - 1].some((slot) => entryKey(slot) === last)) {
    if (index.isComplete) return false;
    await index.readOn();
  }
  return true;
}

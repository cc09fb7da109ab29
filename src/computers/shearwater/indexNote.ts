import { bytesToHex, hexToBytes, joinBytes } from '@/wire/bytes';

import type { DiveVisitor } from '../diveVisitor';
import { readSlots, type Slot } from './slots';

/** Nothing that we asked can have moved the index. */
export const UNTOUCHED = 'untouched';
/** A page was asked for, and none of it came. */
export const UNSEEN = 'unseen';
/** The page had no slot, so the index stood at its end. */
export const AT_END = 'end';

export interface KeptListing {
  slots: Slot[];
  /** Whether they run to the end of the index. */
  isWhole: boolean;
}

export const NO_LISTING: KeptListing = { slots: [], isWhole: false };

/** What one connection leaves for the next. */
interface IndexNote extends KeptListing {
  /** The key of the first slot that the latest connection was sent, or one of the words above. */
  beganWith: string;
}

const FORM = /^(\S+) (whole|part) ((?:[0-9a-f]{2})*)$/;

export function readNote(visitor: DiveVisitor): IndexNote {
  const text = visitor.note();
  const [, beganWith = text === null ? UNTOUCHED : UNSEEN, extent, slots = ''] =
    FORM.exec(text ?? '') ?? [];
  return { beganWith, slots: readSlots(hexToBytes(slots)), isWhole: extent === 'whole' };
}

export function changeNote(visitor: DiveVisitor, changes: Partial<IndexNote>): Promise<void> {
  const { beganWith, slots, isWhole } = { ...readNote(visitor), ...changes };
  const listing = bytesToHex(joinBytes(slots.map(({ bytes }) => bytes)));
  const text = `${beganWith} ${isWhole ? 'whole' : 'part'} ${listing}`;
  return text === visitor.note() ? Promise.resolve() : visitor.keepNote(text);
}

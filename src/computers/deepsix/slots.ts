import { entryKey, type DiveEntry } from '@/models/fingerprint';
import { littleEndian } from '@/wire/bytes';

import type { Bookmark } from './bookmark';
import type { Channel } from './channel';

/** Where the watch keeps each dive. Position 0 is the newest. */
export interface Slots {
  count: number;
  at(position: number): Promise<number>;
  /** Told which dive each position turned out to hold. */
  noteDive?(position: number, dive: DiveEntry): Promise<void>;
}

export async function countedSlots(channel: Channel): Promise<Slots> {
  const count = await channel.askNumber('highest slot', [0, 0]);
  return { count, at: async (position) => count - position };
}

/**
 * Each slot names only the next older one, so the chain is kept for the next attempt. That takes it
 * over on meeting the dive that was then the newest, if just as many dives still lie behind it.
 */
export async function linkedSlots(channel: Channel, bookmark: Bookmark): Promise<Slots> {
  const count = await channel.askNumber('dive count');
  const slots = [await channel.askNumber('newest slot')];
  const earlier = bookmark.marks.chain;
  let key = '';
  const keep = (): Promise<void> => bookmark.keep({ chain: { count, key, slots } });

  return {
    count,

    async at(position) {
      while (slots.length <= position) {
        slots.push(await channel.askNumber('older slot', littleEndian(slots[slots.length - 1], 4)));
        await keep();
      }
      return slots[position];
    },

    async noteDive(position, dive) {
      if (position === 0) key = entryKey(dive);
      if (earlier?.key !== entryKey(dive) || earlier.count !== count - position) return;
      slots.push(...earlier.slots.slice(slots.length - position));
      await keep();
    },
  };
}

import type { ByteReader } from '@/wire/byteReader';
import { bytesToHex, littleEndian } from '@/wire/bytes';
import { nullOn, REPLY_FAULTS } from '@/wire/retry';

import type { DiveVisitor, ListedDive } from '../diveVisitor';
import { walkByPosition, type Place } from '../walkByPosition';
import { Bookmark } from './bookmark';
import type { Channel } from './channel';
import { FIELD, fieldsOf, isWholeHeader, START_SIZE, startOf } from './header';
import { hasLinkedIndex } from './models';
import { countedSlots, linkedSlots } from './slots';
import { readRecord } from './transfer';

// Nobody knows what a full memory does with its oldest slots.
const MOST_SILENT_SLOTS = 3;

/** There is no list: each dive's header costs a request. */
export async function walkSlots(
  channel: Channel,
  firmware: string,
  visitor: DiveVisitor,
): Promise<void> {
  const bookmark = new Bookmark(visitor);
  const slots = await (hasLinkedIndex(firmware)
    ? linkedSlots(channel, bookmark)
    : countedSlots(channel));
  let silentInARow = 0;

  async function entryAt(position: number): Promise<Place> {
    if (silentInARow >= MOST_SILENT_SLOTS) return 'unused';
    const slot = littleEndian(await slots.at(position), 2);
    const header = await nullOn(
      REPLY_FAULTS,
      channel.ask('header', () => slot),
    );
    if (!header) {
      // If this goes unanswered too, the fault is the link's and not the slot's.
      await channel.ask('serial');
      silentInARow++;
      visitor.leaveUnfinished();
      return 'unused';
    }
    silentInARow = 0;
    if (!isWholeHeader(header)) return 'dive-damaged';
    const dive = listed(header, (report) =>
      readRecord({ channel, bookmark, slot, header }, report),
    );
    await slots.noteDive?.(position, dive);
    return dive;
  }

  await walkByPosition({ count: slots.count, entryAt }, visitor);
}

function listed(header: ByteReader, read: ListedDive['read']): ListedDive {
  const { duration, maxPressure } = fieldsOf(header);
  return {
    fingerprint: bytesToHex(header.slice(FIELD.start, START_SIZE)),
    tiebreaker: `${header.u32le(duration)}:${header.u16le(maxPressure)}`,
    startTime: () => startOf(header).startTime,
    read,
  };
}

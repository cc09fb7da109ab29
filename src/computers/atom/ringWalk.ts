import { bytesToHex, hexToBytes } from '@/wire/bytes';

import type { DiveVisitor } from '../diveVisitor';
import { countInPlace } from '../walkByPosition';
import { createLister, type Logbook } from './logbook';

/**
 * Shows the index, which gives the size of the download, and then has the profiles read. Until that
 * is done, the note holds the pointers and the newest entry.
 */
export async function walkLogbook(logbook: Logbook, visitor: DiveVisitor): Promise<void> {
  const { slots, indexMemory, rings } = logbook;
  const entryAt = (age: number): Promise<Uint8Array> =>
    indexMemory.read(slots[age], rings.entrySize);
  const pointers = bytesToHex(logbook.pointers);
  const [notedPointers, notedNewest] = visitor.note()?.split('/') ?? [];
  // Every dive moves the pointers of an index that is not yet full.
  const isUnchanged =
    notedPointers === pointers && slots.length * rings.entrySize < rings.index.size;
  // A Full Download that starts afresh reads every entry again.
  const mayRecall = notedPointers !== undefined || visitor.known().length > 0;
  const newest = isUnchanged ? hexToBytes(notedNewest) : await entryAt(0);
  await visitor.keepNote(`${pointers}/${bytesToHex(newest)}`);

  const show = createLister(logbook, visitor);
  for (let age = 0; age < slots.length && visitor.wantsOlder(); age++) {
    const dive = show(age === 0 ? newest : await entryAt(age));
    if (!dive || !mayRecall || !visitor.wantsOlder()) continue;
    // A fingerprint is its whole entry, so those that are recalled need not be read.
    const recalled = visitor.recallOlder(dive).slice(0, slots.length - age - 1);
    const count = await countInPlace(
      recalled.length,
      async (step) =>
        isUnchanged || bytesToHex(await entryAt(age + step)) === recalled[step - 1].fingerprint,
    );
    for (const { fingerprint } of recalled.slice(0, count)) show(hexToBytes(fingerprint));
    age += count;
  }
  // No more are to be shown.
  visitor.expect(0);
  await visitor.fetchShown();
  await visitor.keepNote(null);
}

import { familyById } from '@/computers/catalog';
import type { Device } from '@/models/device';
import type { DownloadCounts, DownloadMode } from '@/models/download';
import { Fault, isFault } from '@/models/fault';
import { entryKey, type DiveEntry } from '@/models/fingerprint';

import type { Context } from '../context';
import { Reading, type ReadingParts } from './reading';

export interface ReadingJob extends Pick<ReadingParts, 'onProgress'> {
  device: Device;
  mode: DownloadMode;
  signal: AbortSignal | undefined;
}

/** What a walk that came to its end has found, besides the records that it staged. */
export interface Findings {
  counts: Pick<DownloadCounts, 'goneCount' | 'unreadableCount' | 'deletedCount'>;
  /** The keys of the entries that it saw. */
  newestFirst: string[];
  departed: DiveEntry[];
  isIndexUnseen: boolean;
}

/** Walks the computer's dives and stages each record as it arrives. The list is not touched. */
export async function readDives(context: Context, job: ReadingJob): Promise<Findings> {
  const { link, store } = context;
  const { device, mode, signal, onProgress } = job;
  const reading = new Reading(context, {
    computerKey: device.key,
    traits: familyById(device.family),
    mode,
    history: await store.downloads.history(device.key),
    onProgress,
  });
  const { ledger, survey, transfers } = reading;
  try {
    await store.devices.refresh(await link.readMemory(device, reading, signal));
  } catch (error) {
    // A dive that fells the link each time must not keep the others out of the list.
    const canEnd = transfers.areOnlyFailuresLeft && ledger.staged.size > 0;
    if (!(canEnd && isFault(error, 'link-lost'))) throw error;
  }
  const newestFirst = survey.newestFirst();
  // The next attempt fares better with a computer that is woken afresh.
  if (survey.isIndexUnseen || newestFirst.some((key) => ledger.isWanted(key))) {
    await link.disconnect();
  }

  const refused = newestFirst
    .flatMap((key) => ledger.entry(key) ?? [])
    .filter(({ isGone, isSettled }) => isGone && !isSettled);
  const refusedCount = refused.length + survey.missed['dive-gone'];
  if (refusedCount > 1 && !newestFirst.some((key) => ledger.hasArrived(key))) {
    refused.forEach((entry) => ledger.update(entry, { isGone: 0 }));
    await reading.keepIndex();
    throw new Fault('all-dives-refused', `The computer refuses all ${refusedCount} dives`);
  }

  const departed = survey.departed();
  const lost = departed.filter((entry) => ledger.isOwed(entryKey(entry)));
  const leftOut = [...ledger.saved].filter(
    ([key, { state }]) => mode === 'smart' && state === 'deleted' && survey.isOnComputer(key),
  );
  const counts = {
    goneCount: refusedCount + lost.length,
    unreadableCount: survey.missed['dive-damaged'],
    deletedCount: leftOut.length,
  };
  return { counts, newestFirst, departed, isIndexUnseen: survey.isIndexUnseen };
}

import type { DiveVisitor } from '@/computers/family';
import type { Device } from '@/models/device';
import { NO_COUNTS, type DownloadCounts, type DownloadMode } from '@/models/download';
import { Fault, isFault } from '@/models/fault';
import type { DiveEntry } from '@/models/fingerprint';
import { REPLY_FAULTS_OR_REFUSAL } from '@/wire/retry';

import type { Context } from '../context';
import { WalkPlan } from './walkPlan';

// More failures than this in a row are the link's, not the dives'.
const MOST_FAILURES_IN_A_ROW = 2;

export interface Reading {
  plan: WalkPlan;
  counts: DownloadCounts;
  isUnfinished: boolean;
}

export interface ReadingJob {
  device: Device;
  mode: DownloadMode;
  signal: AbortSignal | undefined;
  onProgress(fraction: number, counts: DownloadCounts): void;
}

/** Walks the computer's dives and stages each record as it arrives. The list is not touched. */
export async function readDives({ link, store }: Context, job: ReadingJob): Promise<Reading> {
  const { device, mode, signal } = job;
  const history = await store.downloads.history(device.key);
  const plan = new WalkPlan(mode, history);
  const counts = { ...NO_COUNTS };
  let fraction = 0;
  let isUnfinished = false;
  let failuresInARow = 0;
  let failureToRetry: unknown = null;

  const report = (): void => job.onProgress(fraction, counts);

  function countFetched(entry: DiveEntry): void {
    const outlook = plan.outlook(entry);
    if (outlook === 'new') counts.newCount++;
    if (outlook === 'skipped') counts.skippedCount++;
  }

  function miss(reason: 'dive-gone' | 'dive-damaged'): void {
    counts[reason === 'dive-gone' ? 'goneCount' : 'unreadableCount']++;
  }

  /** Throws unless the walk can go on to the other dives. */
  async function onFailedTransfer(entry: DiveEntry, error: unknown): Promise<void> {
    if (isFault(error, 'dive-gone')) return miss('dive-gone');
    if (isFault(error, 'dive-damaged')) return miss('dive-damaged');
    if (!isFault(error, ...REPLY_FAULTS_OR_REFUSAL, 'link-lost')) throw error;
    await store.downloads.noteFailedTransfer(device.key, entry);
    if (isFault(error, 'link-lost')) throw error;
    if (plan.noteFailed(entry)) return;
    failureToRetry ??= error;
    if (++failuresInARow >= MOST_FAILURES_IN_A_ROW) throw error;
  }

  const visitor: DiveVisitor = {
    decide: (entry) => plan.decide(entry),
    async take(entry, transfer) {
      const record = await transfer().catch((error: unknown) => onFailedTransfer(entry, error));
      if (record) {
        await store.downloads.stage(device.key, entry, record);
        plan.noteFetched(entry);
        countFetched(entry);
        failuresInARow = 0;
      }
      report();
    },
    miss,
    leaveUnfinished: () => void (isUnfinished = true),
    progress(done) {
      if (done > fraction) fraction = Math.min(1, done);
      report();
    },
  };

  history.staged.forEach(countFetched);
  report();
  await store.devices.refresh(await link.readMemory(device, visitor, signal));
  // A second walk on this link would be shown the same short list, and would have to trust it.
  if (plan.isListSuspect) await link.disconnect();
  // Finishing now would put the stopping point past a dive that has had only one chance.
  if (failureToRetry) {
    await link.disconnect();
    throw failureToRetry;
  }
  if (counts.goneCount > 1 && !plan.hasAnyDive) {
    throw new Fault('all-dives-refused', `The computer refuses all ${counts.goneCount} dives`);
  }
  return { plan, counts, isUnfinished: isUnfinished || plan.isListSuspect };
}

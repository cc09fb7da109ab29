import { familyById } from '@/computers/catalog';
import type { Device } from '@/models/device';
import type { Backlog, DownloadMode, DownloadSession } from '@/models/download';
import { Fault, stopIfCancelled } from '@/models/fault';
import { distinctFingerprint, entryKey } from '@/models/fingerprint';

import { timestamp, type Context } from '../context';
import { parseForStore } from '../decode';
import { createPacer } from '../pacer';
import { backlogOf } from './backlog';
import { Ledger } from './ledger';
import type { Findings } from './readDives';

export interface SavingJob {
  device: Device;
  mode: DownloadMode;
  /** Null saves what has been read so far, and leaves the download unfinished. */
  findings: Findings | null;
  signal: AbortSignal | undefined;
  onProgress(fraction: number): void;
  onCommit(): void;
}

export type Saved = Pick<DownloadSession, 'newDiveIds' | 'skippedCount' | 'unreadableCount'>;

/** Moves the staged records into the list, oldest first and one at a time, in one transaction. */
export function saveDives(context: Context, job: SavingJob): Promise<Saved & Backlog> {
  const { device, mode, findings } = job;
  return context.store.downloads.save(device, timestamp(context.timer), async (save) => {
    const history = await save.history();
    const ledger = new Ledger(mode, history);
    const fingerprints = new Map([...ledger.saved].map(([key, entry]) => [key, entry.savedAs]));
    const taken = new Set(fingerprints.values());
    const saved: Saved = { newDiveIds: [], skippedCount: 0, unreadableCount: 0 };
    const staged = history.staged.filter(
      (entry) => findings || ledger.tally(entryKey(entry)) === 'new',
    );
    if (familyById(device.family).order !== 'oldest-first-stream') staged.reverse();
    const pace = createPacer();

    for (const [done, entry] of staged.entries()) {
      stopIfCancelled(job.signal);
      job.onProgress(done / staged.length);
      const key = entryKey(entry);
      const tally = ledger.tally(key);
      if (tally === 'skipped') saved.skippedCount++;
      if (tally === 'new') {
        const fingerprint =
          fingerprints.get(key) ??
          (taken.has(entry.fingerprint) ? distinctFingerprint(entry) : entry.fingerprint);
        fingerprints.set(key, fingerprint);
        taken.add(fingerprint);
        const parsed = parseForStore(
          { bytes: await save.record(entry), computer: device },
          context,
        );
        if (parsed instanceof Fault) {
          await save.keepUnreadable(entry, fingerprint, parsed.message);
          saved.unreadableCount++;
        } else {
          const id = await save.addDive(entry, fingerprint, parsed);
          if (id) saved.newDiveIds.push(id);
          else saved.skippedCount++;
        }
      }
      await save.unstage(entry);
      await pace();
    }

    job.onCommit();
    if (findings) {
      const { newestFirst, departed, isIndexUnseen } = findings;
      const newest = newestFirst.find((key) => fingerprints.has(key));
      const lastFingerprint = (!isIndexUnseen && newest && fingerprints.get(newest)) || null;
      await save.end({ lastFingerprint, departed, isSettled: !isIndexUnseen });
    }
    // Within the transaction, so that no download ends well without saying what it lacks.
    return { ...saved, ...backlogOf(mode, await save.history()) };
  });
}

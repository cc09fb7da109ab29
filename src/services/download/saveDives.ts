import type { Device } from '@/models/device';
import type { DownloadCounts, DownloadMode } from '@/models/download';
import { Fault, stopIfCancelled } from '@/models/fault';
import { distinctFingerprint, entryKey } from '@/models/fingerprint';

import { timestamp, type Context } from '../context';
import { parseForStore } from '../decode';
import { createPacer } from '../pacer';
import type { Reading } from './readDives';
import { byEntryKey, outlook } from './walkPlan';

export interface SavingJob {
  device: Device;
  mode: DownloadMode;
  reading: Reading;
  signal: AbortSignal | undefined;
  onProgress(fraction: number): void;
  onCommit(): void;
}

export type Saved = DownloadCounts & { deletedCount: number };

/** Moves the staged records into the list, one at a time, in one transaction. */
export function saveDives(context: Context, job: SavingJob): Promise<Saved> {
  const { device, mode, reading } = job;
  return context.store.downloads.save(device, timestamp(context.timer), async (save) => {
    const history = await save.history();
    const saved = byEntryKey(history.saved);
    const fingerprints = new Map([...saved].map(([key, entry]) => [key, entry.savedAs]));
    const taken = new Set(fingerprints.values());
    const counts = { ...reading.counts, newCount: 0, skippedCount: 0 };
    const pace = createPacer();

    for (const [done, entry] of history.staged.entries()) {
      stopIfCancelled(job.signal);
      job.onProgress(done / history.staged.length);
      const key = entryKey(entry);
      const expected = outlook(mode, saved.get(key));
      if (expected === 'skipped') counts.skippedCount++;
      if (expected === 'new') {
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
          counts.unreadableCount++;
        } else {
          counts[(await save.addDive(entry, fingerprint, parsed)) ? 'newCount' : 'skippedCount']++;
        }
      }
      await save.unstage(entry);
      await pace();
    }

    job.onCommit();
    const newest = reading.plan.shown.map(entryKey).find((key) => fingerprints.has(key));
    const setAside = reading.plan.divesSetAside();
    await save.end({
      lastFingerprint: (!reading.isUnfinished && newest && fingerprints.get(newest)) || null,
      setAside,
      hasUnreadDives: reading.isUnfinished,
    });
    const deleted =
      mode === 'smart' ? history.saved.filter(({ state }) => state === 'deleted') : [];
    return { ...counts, setAsideCount: setAside.length, deletedCount: deleted.length };
  });
}

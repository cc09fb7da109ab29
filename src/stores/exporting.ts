import { outbox, pickFolder } from '@/lib/outbox';
import { toStorageFault } from '@/models/fault';
import type { Outbox } from '@/models/outbox';
import { exportDives, type ExportResult } from '@/services/export/exportDives';
import type { ExportFormat } from '@/services/export/formats';
import { app } from '@/setup';

import { runAlone, showProgress } from './diveJob';

export type Destination = 'share' | 'folder';

async function handOver({ file, writtenIds }: ExportResult): Promise<void> {
  await file.share();
  await app().store.list.markExported(writtenIds);
}

function write(
  diveIds: readonly string[],
  format: ExportFormat,
  folder: Outbox | null,
): Promise<ExportResult | null> {
  const stop = new AbortController();
  const request = { diveIds, format, signal: stop.signal, onProgress: showProgress };
  return runAlone({ kind: 'export', count: diveIds.length, cancel: () => stop.abort() }, () =>
    app().keepAwake(async () => {
      const result = await exportDives({ ...app(), outbox: folder ?? outbox }, request);
      if (folder) await handOver(result);
      return result;
    }),
  );
}

/** Writes one file and hands it over. Gives null if another export or a delete was in the way. */
export async function sendDives(
  diveIds: readonly string[],
  format: ExportFormat,
  destination: Destination,
): Promise<ExportResult | null> {
  try {
    if (destination === 'folder') return await write(diveIds, format, await pickFolder());
    const result = await write(diveIds, format, null);
    // After the job, since the share sheet stays for as long as the diver likes.
    if (result) await handOver(result);
    return result;
  } catch (error) {
    throw toStorageFault(error, 'export-failed');
  }
}

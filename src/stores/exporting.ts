import { create } from 'zustand';

import { exportDives } from '@/services/export/exportDives';
import type { ExportFormat } from '@/services/export/formats';
import { app } from '@/setup';

const MOST_DIVES_WITHOUT_PROGRESS = 200;

interface Exporting {
  isBusy: boolean;
  progress: { percent: number; total: number } | null;
}

export const useExporting = create<Exporting>(() => ({ isBusy: false, progress: null }));

let running: AbortController | null = null;

function showProgress(written: number, total: number): void {
  const percent = Math.floor((100 * written) / total);
  if (
    total > MOST_DIVES_WITHOUT_PROGRESS &&
    percent !== useExporting.getState().progress?.percent
  ) {
    useExporting.setState({ progress: { percent, total } });
  }
}

/** Writes the file and opens the share sheet. A second tap meanwhile does nothing. */
export async function shareDives(diveIds: readonly string[], format: ExportFormat): Promise<void> {
  if (running) return;
  const { signal } = (running = new AbortController());
  useExporting.setState({ isBusy: true });
  showProgress(0, diveIds.length);
  const request = { diveIds, format, signal, onProgress: showProgress };
  const { file } = await app()
    .keepAwake(() => exportDives(app(), request))
    .finally(() => {
      running = null;
      useExporting.setState({ isBusy: false, progress: null });
    });
  await file.share();
}

export function cancelExport(): void {
  running?.abort();
}

import { create } from 'zustand';

import { isRunning, type DownloadMode, type DownloadSession } from '@/models/download';
import { newSession } from '@/services/download/downloader';
import { app } from '@/setup';

import { refreshLibrary } from './library';

export const useDownload = create<{ session: DownloadSession | null }>(() => ({ session: null }));

let running: AbortController | null = null;

export function isDownloading(): boolean {
  return running !== null;
}

/** A second tap does nothing. The download belongs to no screen, so leaving one never ends it. */
export async function startDownload(deviceId: string, mode: DownloadMode): Promise<void> {
  if (running) return;
  running = new AbortController();
  useDownload.setState({ session: newSession(deviceId, mode) });
  const ended = await app().downloader.download({
    deviceId,
    mode,
    signal: running.signal,
    onChange: (session) => isRunning(session) && useDownload.setState({ session }),
  });
  try {
    // The result waits for the list, so that "View dives" finds them there.
    await refreshLibrary();
  } finally {
    running = null;
    useDownload.setState({ session: ended });
  }
}

export function cancelDownload(): void {
  running?.abort();
}

export function dismissDownload(): void {
  if (!running) useDownload.setState({ session: null });
}

import { create } from 'zustand';

import {
  isRunning,
  type Backlog,
  type DownloadMode,
  type DownloadSession,
} from '@/models/download';
import { readBacklog } from '@/services/download/backlog';
import { newSession, type DownloadRequest } from '@/services/download/downloader';
import { app } from '@/setup';

import { refreshLibrary } from './library';

export const useDownload = create<{ session: DownloadSession | null }>(() => ({ session: null }));

let running: AbortController | null = null;

export function isDownloading(): boolean {
  return running !== null;
}

export function startDownload(deviceId: string, mode: DownloadMode): Promise<void> {
  return run(newSession(deviceId, mode), (request) => app().downloader.download(request));
}

export function saveWhatWasRead(deviceId: string, mode: DownloadMode): Promise<void> {
  const session: DownloadSession = { ...newSession(deviceId, mode), state: 'parsing' };
  return run(session, (request) => app().downloader.saveWhatWasRead(request));
}

/** A second tap does nothing. The job belongs to no screen, so leaving one never ends it. */
async function run(
  first: DownloadSession,
  job: (request: DownloadRequest) => Promise<DownloadSession>,
): Promise<void> {
  if (running) return;
  running = new AbortController();
  useDownload.setState({ session: first });
  const ended = await job({
    deviceId: first.deviceId,
    mode: first.mode,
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

export function loadBacklog(computerKey: string): Promise<Backlog> {
  return readBacklog(app().store, computerKey);
}

export function cancelDownload(): void {
  running?.abort();
}

export function dismissDownload(): void {
  if (!running) useDownload.setState({ session: null });
}

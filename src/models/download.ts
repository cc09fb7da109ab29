import type { Fault } from './fault';

export type DownloadMode = 'full' | 'smart';

export type DownloadState =
  'connecting' | 'reading' | 'parsing' | 'saving' | 'done' | 'failed' | 'cancelled';

/** Every dive that a download meets is in one of these. */
export interface DownloadCounts {
  newCount: number;
  /** Read again, but in the list already. */
  skippedCount: number;
  /** Damaged on the computer, or read but not understood. */
  unreadableCount: number;
  /** Listed by the computer, which no longer holds them. */
  goneCount: number;
  /** Failed to transfer on two attempts. Full Download asks for them again. */
  setAsideCount: number;
}

export const NO_COUNTS: DownloadCounts = {
  newCount: 0,
  skippedCount: 0,
  unreadableCount: 0,
  goneCount: 0,
  setAsideCount: 0,
};

export interface DownloadSession extends DownloadCounts {
  deviceId: string;
  mode: DownloadMode;
  state: DownloadState;
  /** Of the current stage. */
  progressPct: number;
  /** Dives that the diver deleted, and that this Smart Download therefore left out. */
  deletedCount: number;
  /** Older dives may be unread, so the next Smart Download will not stop early. */
  isUnfinished: boolean;
  error: Fault | null;
}

export function isRunning({ state }: DownloadSession): boolean {
  return state !== 'done' && state !== 'failed' && state !== 'cancelled';
}

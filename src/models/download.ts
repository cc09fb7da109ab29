import type { Fault } from './fault';
import type { WallClock } from './wallClock';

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
  /** Overwritten or erased on the computer before they could be read. */
  goneCount: number;
  /** Listed by the computer and not yet here. Every download asks for them. */
  owedCount: number;
  /** Deleted by the diver, left out by Smart Download, and known to be on the computer still. */
  deletedCount: number;
}

export interface ReadingProgress {
  /** Earlier attempts at this download included. */
  readCount: number;
  /** Null while it is not known how many dives there are to read. */
  totalCount: number | null;
  secondsLeft: number | null;
}

export interface DownloadSession extends DownloadCounts, ReadingProgress {
  deviceId: string;
  mode: DownloadMode;
  state: DownloadState;
  /** Of the current stage. */
  progressPct: number;
  newDiveIds: string[];
  /** Of the dives whose transfers failed, where the computer's index has them. Oldest first. */
  failedStartTimes: WallClock[];
  /** After a failure or Cancel: new dives that have been read, and wait outside the list. */
  unsavedCount: number;
  /** Part of the computer's index is unseen, so it may hold more dives. */
  isUnfinished: boolean;
  error: Fault | null;
}

/** What is left to do for one computer. */
export type Backlog = Pick<
  DownloadSession,
  'owedCount' | 'failedStartTimes' | 'unsavedCount' | 'isUnfinished'
>;

export function leavesDivesBehind({ owedCount, isUnfinished }: Backlog): boolean {
  return owedCount > 0 || isUnfinished;
}

export function isRunning({ state }: DownloadSession): boolean {
  return state !== 'done' && state !== 'failed' && state !== 'cancelled';
}

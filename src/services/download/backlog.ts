import type { Backlog, DownloadMode } from '@/models/download';

import type { DiveStore } from '../store/diveStore';
import type { DownloadHistory } from '../store/downloadHistory';
import { Ledger } from './ledger';

/** What a download of that kind has still to fetch or to save, as far as is known. */
export function backlogOf(mode: DownloadMode, history: DownloadHistory): Backlog {
  return new Ledger(mode, history).backlog(history.isIndexUnseen);
}

export async function readBacklog(
  store: DiveStore,
  computerKey: string,
  mode: DownloadMode = 'smart',
): Promise<Backlog> {
  return backlogOf(mode, await store.downloads.history(computerKey));
}

import type { Backlog, DownloadMode } from '@/models/download';

import type { DiveStore } from '../store/diveStore';
import { Ledger } from './ledger';

/** What a download of that kind has still to fetch or to save, as far as is known. */
export async function readBacklog(
  store: DiveStore,
  computerKey: string,
  mode: DownloadMode = 'smart',
): Promise<Backlog> {
  const history = await store.downloads.history(computerKey);
  return new Ledger(mode, history).backlog(history.isIndexUnseen);
}

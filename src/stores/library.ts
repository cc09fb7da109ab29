import { create } from 'zustand';

import type { Device } from '@/models/device';
import type { Dive, DiveListItem } from '@/models/dive';
import type { Profile } from '@/models/profile';
import { readDive } from '@/services/storedDives';
import type { ExportCounts } from '@/services/store/diveList';
import { app } from '@/setup';

/** Every dive, those of a device (null for the removed ones), or those of a download. */
export type DiveFilter = 'all' | { deviceId: string | null } | { downloadedAt: string };

interface Library {
  devices: Device[];
  dives: DiveListItem[];
  /** Of the latest download that has dives in the list. */
  lastDownloadedAt: string;
  filter: DiveFilter;
  /** The dives that pass the filter: all that the diver can see or act on. */
  shown: DiveListItem[];
}

export const useLibrary = create<Library>(() => ({
  devices: [],
  dives: [],
  lastDownloadedAt: '',
  filter: 'all',
  shown: [],
}));

function show(devices: Device[], dives: DiveListItem[], wanted: DiveFilter): void {
  const lastDownloadedAt = dives.reduce(
    (last, { downloadedAt }) => (downloadedAt > last ? downloadedAt : last),
    '',
  );
  const matching = dives.filter((dive) => {
    if (wanted === 'all') return true;
    if ('deviceId' in wanted) return dive.deviceId === wanted.deviceId;
    return dive.downloadedAt === wanted.downloadedAt && dive.downloadedAt === lastDownloadedAt;
  });
  // A filter whose chip has gone, or that has nothing left to show, would be a dead end.
  const filter = matching.length > 0 ? wanted : 'all';
  const shown = filter === 'all' ? dives : matching;
  useLibrary.setState({ devices, dives, lastDownloadedAt, filter, shown });
}

export function filterDives(filter: DiveFilter): void {
  const { devices, dives } = useLibrary.getState();
  show(devices, dives, filter);
}

export async function refreshLibrary(): Promise<void> {
  const { store } = app();
  const [devices, dives] = await Promise.all([store.devices.list(), store.dives.list()]);
  show(devices, dives, useLibrary.getState().filter);
}

export function loadDive(id: string): Promise<{ dive: Dive; profile: Profile }> {
  return readDive(app(), id);
}

export function countExports(ids: readonly string[]): Promise<ExportCounts> {
  return app().store.list.exportCounts(ids);
}

export async function deleteDives(ids: readonly string[]): Promise<void> {
  await app().store.dives.delete(ids);
  await refreshLibrary();
}

export async function renameDevice(id: string, name: string): Promise<void> {
  await app().store.devices.rename(id, name);
  await refreshLibrary();
}

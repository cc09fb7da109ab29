import { create } from 'zustand';

import type { Device } from '@/models/device';
import type { Dive, DiveListItem } from '@/models/dive';
import type { Profile } from '@/models/profile';
import { readDive } from '@/services/storedDives';
import { app } from '@/setup';

import { keepOnlyTicked } from './selection';

/** A device's id, every dive, or the dives of removed devices. */
export type DiveFilter = { deviceId: string | null } | 'all';

interface Library {
  devices: Device[];
  dives: DiveListItem[];
  filter: DiveFilter;
  /** The dives that pass the filter: all that the diver can see or act on. */
  shown: DiveListItem[];
}

export const useLibrary = create<Library>(() => ({
  devices: [],
  dives: [],
  filter: 'all',
  shown: [],
}));

function show(devices: Device[], dives: DiveListItem[], wanted: DiveFilter): void {
  const matching = wanted === 'all' ? dives : dives.filter((d) => d.deviceId === wanted.deviceId);
  // A filter whose chip has gone, or that has nothing left to show, would be a dead end.
  const filter = matching.length > 0 ? wanted : 'all';
  const shown = filter === 'all' ? dives : matching;
  keepOnlyTicked(shown);
  useLibrary.setState({ devices, dives, filter, shown });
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

export async function deleteDives(ids: readonly string[]): Promise<void> {
  await app().store.dives.delete(ids);
  await refreshLibrary();
}

export async function renameDevice(id: string, name: string): Promise<void> {
  await app().store.devices.rename(id, name);
  await refreshLibrary();
}

export async function removeDevice(id: string): Promise<void> {
  await app().store.devices.remove(id);
  await refreshLibrary();
}

import { create } from 'zustand';

import { DEFAULT_SETTINGS, type Settings } from '@/models/settings';
import { app } from '@/setup';

export const useSettings = create<Settings>(() => DEFAULT_SETTINGS);

export async function loadSettings(): Promise<void> {
  useSettings.setState(await app().store.settings.get());
}

export async function changeSetting<Name extends keyof Settings>(
  name: Name,
  value: Settings[Name],
): Promise<void> {
  await app().store.settings.set(name, value);
  useSettings.setState({ [name]: value });
}

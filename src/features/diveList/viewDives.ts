import { router } from 'expo-router';
import { create } from 'zustand';

import { filterDives } from '@/stores/library';

/** A list cannot scroll while another screen hides it, so it is told to when it next shows. */
export const useScrollRequest = create<{ isTopWanted: boolean }>(() => ({ isTopWanted: false }));

/** Goes to the top of the list, with that device's chip chosen. */
export function viewDives(deviceId: string): void {
  filterDives({ deviceId });
  useScrollRequest.setState({ isTopWanted: true });
  router.dismissTo('/');
}

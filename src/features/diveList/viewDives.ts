import { router } from 'expo-router';
import { create } from 'zustand';

import { filterDives } from '@/stores/library';

/** A list cannot scroll while another screen hides it, so each visit starts a new one. */
export const useListVisit = create<{ visit: number }>(() => ({ visit: 0 }));

/** Goes to the top of the list, with that device's chip chosen. */
export function viewDives(deviceId: string): void {
  filterDives({ deviceId });
  useListVisit.setState(({ visit }) => ({ visit: visit + 1 }));
  router.dismissTo('/');
}

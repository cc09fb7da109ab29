import { create } from 'zustand';

import type { Overlay } from './traces';

/** Those switched on. They stay so from dive to dive, also past one that lacks them. */
export const useOverlays = create<{ chosen: Overlay[] }>(() => ({ chosen: ['deco'] }));

export function toggleOverlay(overlay: Overlay): void {
  useOverlays.setState(({ chosen }) => ({
    chosen: chosen.includes(overlay) ? chosen.filter((on) => on !== overlay) : [...chosen, overlay],
  }));
}

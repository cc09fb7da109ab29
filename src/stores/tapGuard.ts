import { create } from 'zustand';

/** Counts the times that the screen has changed as a whole. */
export const useScene = create<{ scene: number }>(() => ({ scene: 0 }));

/** Nothing in the app takes a tap for a moment. For whatever changes what is under the finger. */
export function guardTaps(): void {
  useScene.setState(({ scene }) => ({ scene: scene + 1 }));
}

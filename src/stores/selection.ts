import { create } from 'zustand';

import { useLibrary } from './library';

interface Selection {
  isActive: boolean;
  /** In the order ticked. A filter may hide some of them. */
  ticked: ReadonlySet<string>;
  /** The ticked dives that are shown: all that is counted, exported or deleted. */
  chosen: readonly string[];
}

const INACTIVE: Selection = { isActive: false, ticked: new Set(), chosen: [] };

export const useSelection = create<Selection>(() => INACTIVE);

function shownIds(): string[] {
  return useLibrary.getState().shown.map(({ id }) => id);
}

/** Opens select mode if need be, with exactly these dives ticked. */
export function select(ids: Iterable<string>): void {
  const ticked = new Set(ids);
  const chosen = shownIds().filter((id) => ticked.has(id));
  useSelection.setState({ isActive: true, ticked, chosen });
}

export function leaveSelectMode(): void {
  useSelection.setState(INACTIVE);
}

function tickedBesides(ids: readonly string[]): string[] {
  const these = new Set(ids);
  return [...useSelection.getState().ticked].filter((id) => !these.has(id));
}

/** Ticks them all, or unticks them if all are ticked. */
export function toggleTicks(ids: readonly string[]): void {
  const { ticked } = useSelection.getState();
  const others = tickedBesides(ids);
  select(ids.every((id) => ticked.has(id)) ? others : [...others, ...ids]);
}

export function toggleAllShown(): void {
  toggleTicks(shownIds());
}

/** Ticks this dive, and those shown between it and the one ticked last. */
export function tickUpTo(id: string): void {
  const shown = shownIds();
  const chosen = new Set(useSelection.getState().chosen);
  const others = tickedBesides([id]);
  const start = others.findLast((other) => chosen.has(other)) ?? id;
  const [top, bottom] = [start, id].map((end) => shown.indexOf(end)).sort((a, b) => a - b);
  select([...others, ...shown.slice(top, bottom + 1).filter((each) => each !== id), id]);
}

useLibrary.subscribe(({ dives }) => {
  const { isActive, ticked } = useSelection.getState();
  if (!isActive) return;
  if (dives.length === 0) return leaveSelectMode();
  const stored = new Set(dives.map(({ id }) => id));
  select([...ticked].filter((id) => stored.has(id)));
});

import { create } from 'zustand';

interface Selection {
  isActive: boolean;
  ticked: ReadonlySet<string>;
}

export const useSelection = create<Selection>(() => ({ isActive: false, ticked: new Set() }));

/** Opens select mode if need be, with exactly these dives ticked. */
export function select(ids: readonly string[]): void {
  useSelection.setState({ isActive: true, ticked: new Set(ids) });
}

export function leaveSelectMode(): void {
  useSelection.setState({ isActive: false, ticked: new Set() });
}

export function toggleTick(id: string): void {
  const ticked = new Set(useSelection.getState().ticked);
  if (!ticked.delete(id)) ticked.add(id);
  useSelection.setState({ ticked });
}

/** Nothing that is not shown stays ticked. */
export function keepOnlyTicked(shown: readonly { id: string }[]): void {
  const { isActive, ticked } = useSelection.getState();
  if (shown.length === 0) leaveSelectMode();
  else if (isActive) select(shown.map(({ id }) => id).filter((id) => ticked.has(id)));
}

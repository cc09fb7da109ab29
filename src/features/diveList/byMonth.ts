import type { DiveListItem } from '@/models/dive';
import { dateOf } from '@/models/wallClock';

export interface Month {
  /** Such as `2025-03`. */
  id: string;
  diveIds: string[];
}

/** Puts each month before its dives, which must be in order of time. */
export function byMonth(dives: readonly DiveListItem[]): (Month | DiveListItem)[] {
  const lines: (Month | DiveListItem)[] = [];
  let month: Month | undefined;
  for (const dive of dives) {
    const id = dateOf(dive.startTime).slice(0, 'YYYY-MM'.length);
    if (month?.id !== id) lines.push((month = { id, diveIds: [] }));
    month.diveIds.push(dive.id);
    lines.push(dive);
  }
  return lines;
}

import type { Dive } from '@/models/dive';
import { dateOf, timeOf, type WallClock } from '@/models/wallClock';

export interface ExportContents {
  count: number;
  first: Pick<Dive, 'startTime'>;
  /** Null if the name is not wanted, or the dives come from several computers. */
  computerName: string | null;
}

/** `dive-2025-03-14-0930.uddf` by the dive's start, or `dives-2025-03-20.uddf` by today. */
export function exportFileName(contents: ExportContents, today: WallClock): string {
  const { startTime } = contents.first;
  const stem =
    contents.count === 1
      ? `dive-${dateOf(startTime)}-${timeOf(startTime).replace(':', '')}`
      : `dives-${dateOf(today)}`;
  // Only letters and digits, so that no name can act as a path or upset a file system.
  const words = contents.computerName?.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return `${[stem, ...words].join('-')}.uddf`;
}

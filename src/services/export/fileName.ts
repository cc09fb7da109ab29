import type { Dive } from '@/models/dive';
import type { FileNaming } from '@/models/settings';
import { dateOf, timeOf, type WallClock } from '@/models/wallClock';

export interface ExportContents {
  count: number;
  first: Pick<Dive, 'startTime'>;
  last: Pick<Dive, 'startTime'>;
  /** Null if the dives come from several computers. */
  computerName: string | null;
}

// Letters and digits, with the marks that belong to a letter. Nothing else is safe in every file
// system, and the selectors and joiners that an emoji leaves behind cannot be seen.
const WORD = /(?:\p{L}[\p{Mn}\p{Mc}]*|\p{N})+/gu;
// The selectors, the fillers and the other letters and marks that Unicode draws as nothing.
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
// File systems allow 255 bytes, and a character takes up to four.
const LONGEST_COMPUTER_NAME = 40;

/**
 * One dive is named by its start: `dive-2025-03-14-0930.uddf`. Several are named by today,
 * `dives-2025-03-20.uddf`, or by their range, `dives-2025-03-14-to-2025-03-16.uddf`.
 */
export function nameExport(
  { count, first, last, computerName }: ExportContents,
  naming: FileNaming,
  today: WallClock,
  extension: string,
): string {
  const days = naming.startsWith('range') ? [first.startTime, last.startTime] : [today];
  const stem =
    count === 1
      ? `dive-${dateOf(first.startTime)}-${timeOf(first.startTime).replace(':', '')}`
      : `dives-${[...new Set(days.map(dateOf))].join('-to-')}`;
  const name = (naming.endsWith('computer') && computerName) || '';
  const visible = [...name.replace(INVISIBLE, '')].slice(0, LONGEST_COMPUTER_NAME).join('');
  return `${[stem, ...(visible.match(WORD) ?? [])].join('-')}.${extension}`;
}

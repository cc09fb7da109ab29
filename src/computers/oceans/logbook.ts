import { diveStart } from '@/models/diveStart';
import { Fault } from '@/models/fault';

import type { DiveVisitor, ReportProgress } from '../diveVisitor';
import type { Channel } from './channel';
import { isOpening, linesOf, readClosing, readOpening, type Opening } from './lines';

const FINGERPRINT_DIGITS = 16;
const LINE_ENDS = [0x0a, 0x0d];
// A sample of some 15 characters every 10 s. It serves only the progress bar.
const BYTES_PER_SECOND = 1.5;

interface Listing extends Opening {
  closing: string[];
}

/** A garbled one has no listing, and borrows the number before it so as to keep its place. */
interface Row {
  number: number;
  listing: Listing | null;
}

/** The list always comes whole, and its numbers give the order whatever the clock has done. */
export async function walkList(channel: Channel, visitor: DiveVisitor): Promise<void> {
  const rows = readList(await channel.fetch('dllist', []));
  for (const { listing } of rows.reverse().sort((a, b) => b.number - a.number)) {
    if (!listing) {
      visitor.miss('dive-damaged');
      continue;
    }
    const size = 1 + (parseInt(listing.closing[1], 10) || 0) * BYTES_PER_SECOND;
    visitor.show({
      fingerprint: listing.startSec.toString(16).padStart(FINGERPRINT_DIGITS, '0'),
      tiebreaker: listing.closing.join(':'),
      startTime: () => diveStart(listing.startSec).startTime,
      size,
      read: (report: ReportProgress) =>
        readRecord(channel, listing, (count) => report(Math.min(1, count / size))),
    });
  }
}

/** A dive with no closing line is left out: the computer has not finished it. */
function readList(bytes: Uint8Array): Row[] {
  const rows: Row[] = [];
  let openingLine: string | null = null;
  for (const line of linesOf(bytes)) {
    if (isOpening(line)) openingLine = line;
    const closing = readClosing(line);
    if (!closing || openingLine === null) continue;
    const opening = readOpening(openingLine);
    const number = opening?.number ?? rows.at(-1)?.number ?? 0;
    rows.push({ number, listing: opening && { ...opening, closing } });
    openingLine = null;
  }
  return rows;
}

/** The text with one line end after its last line, whether or not its last block was filled up. */
async function readRecord(
  channel: Channel,
  { number, startSec }: Listing,
  onBytes: (count: number) => void,
): Promise<Uint8Array> {
  const text = await channel.fetch('dlget', [number, number + 1], onBytes);
  const opening = readOpening(linesOf(text).find(isOpening));
  if (opening?.startSec !== startSec) {
    throw new Fault('bad-reply', `Dive ${number} is not the one that was listed`);
  }
  let { length } = text;
  while (LINE_ENDS.includes(text[length - 1]) && LINE_ENDS.includes(text[length - 2])) length--;
  return text.slice(0, length);
}

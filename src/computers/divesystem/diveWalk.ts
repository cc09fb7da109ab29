import { Fault } from '@/models/fault';
import type { DiveEntry } from '@/models/fingerprint';
import type { ByteReader } from '@/wire/byteReader';
import { bytesToHex, joinBytes } from '@/wire/bytes';

import type { DiveVisitor, ReportProgress } from '../diveVisitor';
import type { ParseContext } from '../family';
import { walkByPosition, type Place } from '../walkByPosition';
import type { Channel } from './channel';
import { isApos3, LONG_RECORD_SIZE, SHORT_RECORD_SIZE, SUMMARY, SUMMARY_SIZE } from './layout';
import { readStart } from './parser';

/** What one reply holds. */
interface Batch {
  recordSize: number;
  perReply: number;
}

const APOS3_BATCH: Batch = { recordSize: SHORT_RECORD_SIZE, perReply: 1 };
const APOS4_BATCH: Batch = { recordSize: LONG_RECORD_SIZE, perReply: 3 };

/** The computer's present firmware fixes the size of the records, whichever one recorded them. */
export async function walkDives(
  channel: Channel,
  firmwareNumber: number,
  visitor: DiveVisitor,
  phoneOffsetMin: ParseContext['assumeOffsetMin'],
): Promise<void> {
  const numbers = await channel.diveNumbers();
  if (!numbers) return;
  const { oldest, newest } = numbers;
  if (oldest > newest) {
    throw new Fault('bad-reply', `The computer lists dives ${oldest} to ${newest}`);
  }
  const batch = isApos3(firmwareNumber) ? APOS3_BATCH : APOS4_BATCH;
  // Records are read from the dive whose summary was asked for last.
  let chosen: number | null = null;
  const choose = async (number: number): Promise<ByteReader | null> => {
    chosen = null;
    const summary = await channel.summary(number);
    chosen = number;
    return summary;
  };
  const entryAt = async (position: number): Promise<Place> => {
    const number = newest - position;
    const summary = await choose(number);
    if (!summary) return 'dive-damaged';
    return {
      ...toEntry(summary),
      startTime: () => readStart(summary, phoneOffsetMin).startTime,
      async read(report) {
        if (chosen !== number && !(await choose(number))) {
          throw new Fault('dive-damaged', 'The computer cannot read the dive');
        }
        // Another reading of the dive begins with its summary again, as the first did.
        chosen = null;
        return readDive(channel, summary, batch, report);
      },
    };
  };
  await walkByPosition({ count: newest - oldest + 1, entryAt }, visitor);
}

function toEntry(summary: ByteReader): DiveEntry {
  return {
    fingerprint: bytesToHex(summary.slice(SUMMARY.start, 4)),
    tiebreaker: `${summary.u16le(SUMMARY.recordCount)}:${summary.u16le(SUMMARY.maxDepth)}`,
  };
}

async function readDive(
  channel: Channel,
  summary: ByteReader,
  { recordSize, perReply }: Batch,
  report: ReportProgress,
): Promise<Uint8Array> {
  const total = summary.u16le(SUMMARY.recordCount);
  const parts = [summary.bytes];
  for (let done = 0; done < total; done += perReply) {
    report(done / total);
    parts.push(await channel.records(done + 1, perReply * recordSize));
  }
  // The last reply runs on past the dive's end.
  return joinBytes(parts).slice(0, SUMMARY_SIZE + total * recordSize);
}

import { Fault } from '@/models/fault';
import { ByteReader } from '@/wire/byteReader';
import { bytesToHex, isFilledWith, joinBytes, sameBytes } from '@/wire/bytes';

import type { DiveVisitor, ListedDive, ReportProgress } from '../diveVisitor';
import { walkByPosition } from '../walkByPosition';
import type { Channel, Command } from './channel';
import { ERASED, HEADER } from './layout';
import { readStart } from './parser';

const COUNT: Command = { code: 0x40, label: 'count' };
const START_LENGTH = 6;
// The start has no seconds, so two freedives can share it.
const TIEBREAKER_FIELDS = [HEADER.duration, HEADER.greatestMbar, HEADER.profileChecksum];

/** Its reply gives a size, and that many bytes follow in lines under the next command number. */
interface Part extends Command {
  sizeOf(reply: ByteReader): number;
}

const PROFILE_PART: Part = { code: 0x43, label: 'profile', sizeOf: (reply) => reply.u16be(0) };
const HEADER_PART: Part = {
  code: 0x41,
  label: 'header',
  sizeOf(reply) {
    if (reply.u8(0) === HEADER.size) return HEADER.size;
    throw new Fault('bad-reply', `A header has ${reply.u8(0)} bytes`);
  },
};

export async function walkDives(channel: Channel, visitor: DiveVisitor): Promise<void> {
  const count = await readCount(channel);
  await walkByPosition({ count, entryAt: (position) => readEntry(channel, position + 1) }, visitor);
}

function readCount(channel: Channel): Promise<number> {
  return channel.query(COUNT, (reply) => reply.u8(0));
}

/** The computer numbers its dives from 1, the newest. */
async function readEntry(channel: Channel, number: number): Promise<ListedDive> {
  const header = new ByteReader(await readPart(channel, HEADER_PART, number), 'reply');
  return {
    fingerprint: bytesToHex(header.slice(HEADER.year, START_LENGTH)),
    tiebreaker: bytesToHex(joinBytes(TIEBREAKER_FIELDS.map((at) => header.slice(at, 2)))),
    startTime: () => readStart(header).startTime,
    read: async (report) =>
      joinBytes([header.bytes, await readPart(channel, PROFILE_PART, number, report)]),
  };
}

function readPart(
  channel: Channel,
  part: Part,
  number: number,
  report?: ReportProgress,
): Promise<Uint8Array> {
  let doubted: Uint8Array = new Uint8Array();
  const attempt = async (): Promise<Uint8Array> => {
    const size = part.sizeOf(await channel.ask(part, [number]));
    const lines = await readLines(channel, part.code + 1, size, report);
    const bytes = joinBytes(lines);
    if (!hasTwins(lines) || sameBytes(bytes, doubted)) return bytes;
    doubted = bytes;
    throw new Fault('bad-reply', 'A line may have come twice');
  };
  // No reply names its dive, so a late one for another could pass for this one's.
  return channel.persist(part, attempt, { barrier: () => readCount(channel) });
}

async function readLines(
  channel: Channel,
  code: number,
  size: number,
  report?: ReportProgress,
): Promise<Uint8Array[]> {
  const lines: Uint8Array[] = [];
  for (let length = 0; length < size;) {
    const { command, data } = await channel.nextLine();
    length += data.length;
    // An empty line is let through, but not without end.
    if (command !== code || length > size || lines.push(data) > size) {
      throw new Fault('bad-reply', `A line does not fit at byte ${length} of ${size}`);
    }
    report?.(length / size);
  }
  return lines;
}

/**
 * Lines have no numbers, so one that is delivered twice shifts all the rest, and shows only as two
 * that are equal. In an erased end they all are, and a shift changes nothing.
 */
function hasTwins(lines: Uint8Array[]): boolean {
  const lastWritten = lines.findLastIndex((line) => !isFilledWith(line, ERASED));
  return lines.some((line, at) => at > 0 && at <= lastWritten && sameBytes(line, lines[at - 1]));
}

import { Fault, isFault } from '@/models/fault';
import type { ByteReader } from '@/wire/byteReader';
import { bytesToHex, littleEndian, sameBytes } from '@/wire/bytes';
import { MAX_TRANSFER_BYTES } from '@/wire/packetQueue';
import { nullOn, REPLY_FAULTS_OR_REFUSAL } from '@/wire/retry';

import type { DiveVisitor, ListedDive, ReportProgress } from '../diveVisitor';
import type { Channel, Reply } from './channel';
import { LONG_HEADER, recordSize, SHORT_HEADER, type HeaderLayout } from './header';

const READ_INDEX = 66;
const READ_DIVE = 64;
const DIVE_DATA = 65;
/** By the type of the reply, since one model can have either. */
const HEADER_OF_PAGE: Record<number, HeaderLayout> = { 67: SHORT_HEADER, 71: LONG_HEADER };

const BEFORE_NEWEST = 0xffffffff;
const OLDER = 1;
// No other count has been tried on a real computer.
const PAGE_SIZE = 100;
const ENTRY = { handle: 0, fingerprint: 4, fingerprintSize: 20, header: 24 } as const;

interface Entry {
  /** Good for this connection only. */
  handle: number;
  fingerprint: string;
  header: ByteReader;
  layout: HeaderLayout;
}

/**
 * Reads on to an empty page, in case the computer gives fewer entries than were asked for. Other
 * clients read the whole index before any dive. Only a retry breaks off to fetch, since it knows
 * what the next page must begin with: if that fails to come, it starts over and does as they do.
 */
export async function walkDives(
  channel: Channel,
  visitor: DiveVisitor,
  mayBreakOff = true,
): Promise<void> {
  const handles = new Set<number>();
  let page = await readPage(channel, BEFORE_NEWEST);
  let isRetry = false;
  while (page.length > 0) {
    const dives = page.map((entry) => toListedDive(channel, entry));
    const areDue = dives.map((dive) => visitor.show(dive));
    page.forEach(({ handle }) => handles.add(handle));
    if (!visitor.wantsOlder()) return;

    isRetry ||= areDue.includes(false);
    const older = mayBreakOff && isRetry ? visitor.recallOlder(dives[dives.length - 1]) : [];
    if (older.length > 0) {
      visitor.expect(handles.size + older.length);
      await visitor.fetchShown();
    }

    // Those clients end at a short page, so whatever goes wrong behind one counts as the end.
    const isFull = page.length >= PAGE_SIZE;
    const next = readPage(channel, page[page.length - 1].handle);
    const mayFail = !isFull || older.length > 0;
    page = (mayFail ? await nullOn(REPLY_FAULTS_OR_REFUSAL, next) : await next) ?? [];
    if (older.length > 0 && page[0]?.fingerprint !== older[0].fingerprint) {
      return walkDives(channel, visitor, false);
    }
    const isRepeat = page.length > 0 && page.every(({ handle }) => handles.has(handle));
    if (isRepeat) return isFull ? visitor.leaveUnfinished() : undefined;
  }
}

function readPage(channel: Channel, afterHandle: number): Promise<Entry[]> {
  const body = [...littleEndian(afterHandle, 4), OLDER, PAGE_SIZE];
  const replyTypes = Object.keys(HEADER_OF_PAGE).map(Number);
  return channel.ask({ label: 'index', type: READ_INDEX, body, replyTypes }, entriesOf);
}

function entriesOf({ type, body }: Reply): Entry[] {
  const layout = HEADER_OF_PAGE[type];
  const size = ENTRY.header + layout.size;
  return Array.from({ length: Math.floor(body.length / size) }, (_, at) => {
    const entry = body.part(at * size, size);
    return {
      handle: entry.u32le(ENTRY.handle),
      fingerprint: bytesToHex(entry.slice(ENTRY.fingerprint, ENTRY.fingerprintSize)),
      header: entry.part(ENTRY.header),
      layout,
    };
  });
}

function toListedDive(channel: Channel, entry: Entry): ListedDive {
  const { fingerprint, header, layout } = entry;
  const size = recordSize(header, layout);
  return {
    fingerprint,
    // The fingerprint is a hash, so no two dives share it.
    tiebreaker: '',
    size: Math.min(size, MAX_TRANSFER_BYTES),
    startTime: () => layout.start(header).startTime,
    read: (report) => readDive(channel, entry, size, report),
  };
}

/** A record of another size is read again: the same bytes twice are what the computer holds. */
async function readDive(
  channel: Channel,
  { handle, header }: Entry,
  size: number,
  report: ReportProgress,
): Promise<Uint8Array> {
  if (size > MAX_TRANSFER_BYTES) throw new Fault('dive-damaged', `A dive lists ${size} bytes`);
  const request = {
    label: 'dive',
    type: READ_DIVE,
    body: [handle, 0, size].flatMap((value) => littleEndian(value, 4)),
    replyTypes: [DIVE_DATA],
    onProgress: (received: number) => report(Math.min(1, received / size)),
  };
  let doubted: Uint8Array | null = null;
  try {
    return await channel.ask(request, ({ body: { bytes } }) => {
      if (!sameBytes(bytes.subarray(0, header.length), header.bytes)) {
        throw new Fault('dive-damaged', 'The dive is not the one listed');
      }
      if (bytes.length === size || (doubted && sameBytes(doubted, bytes))) return bytes;
      doubted = bytes;
      throw new Fault('bad-reply', `The dive has ${bytes.length} of ${size} bytes`);
    });
  } catch (error) {
    // What a refusal means is unknown, and the dive is still listed: so it stays owed.
    throw isFault(error, 'refused') ? new Fault('dive-damaged', 'The dive is refused') : error;
  }
}

import { Fault } from '@/models/fault';
import { ByteReader } from '@/wire/byteReader';
import { bytesToHex, isFilledWith } from '@/wire/bytes';
import { nullOn } from '@/wire/retry';

import type { DiveVisitor, ListedDive } from '../diveVisitor';
import { walkByPosition, type Place } from '../walkByPosition';
import { LARGEST_READ, type Channel } from './channel';
import { Memory, RING } from './memory';
import {
  HEADER,
  HEADER_SIZE,
  isHeaderOf,
  isIntact,
  readStart,
  recordSize,
  ROW,
  START_SIZE,
} from './rows';

// Several times what the ring can hold, as the list may go on naming overwritten dives.
const MOST_LISTED_DIVES = 65_535;
// After this many dives read in a row, the walk is likely to go a long way.
const LONG_RUN = 3;
const ERASED = 0xff;

export async function walkDives(channel: Channel, visitor: DiveVisitor): Promise<void> {
  const { oldest, newest } = await channel.diveNumbers();
  if (oldest > newest || newest - oldest >= MOST_LISTED_DIVES) {
    throw new Fault('bad-reply', `The computer lists dives ${oldest} to ${newest}`);
  }
  // There is no dive 0.
  const count = newest - Math.max(1, oldest) + 1;
  const log = new RingLog(channel, newest, count);
  await walkByPosition({ count, entryAt: (position) => log.entryAt(position) }, visitor);
}

/**
 * The dives in the ring. The counter can restart, so a number alone decides nothing: a dive is known
 * by its header. Newer dives overwrite it from its start, so a sound header also proves it whole.
 */
class RingLog {
  private readonly count: number;
  private readonly channel: Channel;
  private readonly newest: number;
  private readonly memory: Memory;
  /** By position, where each dive that has been met begins. */
  private readonly starts: (number | undefined)[] = [];
  private firstOverwritten = Infinity;
  private lastRead = { position: NaN, runLength: 0 };

  constructor(channel: Channel, newest: number, count: number) {
    this.channel = channel;
    this.newest = newest;
    this.count = count;
    this.memory = new Memory(channel);
  }

  async entryAt(position: number): Promise<Place> {
    if (position >= this.firstOverwritten) return 'dive-gone';
    const number = this.newest - position;
    const address = await nullOn(['dive-gone'], this.channel.diveAddress(number));
    if (address === null) return 'dive-gone';
    if (!RING.contains(address)) return 'dive-damaged';
    const end = this.starts[position - 1];
    const room = end === undefined ? RING.size : RING.distance(address, end);
    if (room === 0) {
      // No dive fills the ring, so this one was never written, and older ones may well be there.
      this.starts[position] = address;
      return 'dive-gone';
    }
    if (position === this.lastRead.position + 1) await this.readAhead(position, address, room);

    const header = new ByteReader(await this.memory.read(address, HEADER_SIZE), 'reply');
    if (this.isOfNewerDive(header, number)) {
      // Unless the next newer dive is known, this too may be one that was never written.
      if (end !== undefined) this.firstOverwritten = position;
      return 'dive-gone';
    }
    this.starts[position] = address;
    if (isFilledWith(header.bytes, ERASED)) return 'dive-gone';
    if (!isHeaderOf(header, number) || recordSize(header) > room) return 'dive-damaged';
    return this.listed(position, address, header);
  }

  private listed(position: number, address: number, header: ByteReader): ListedDive {
    const start = bytesToHex(header.slice(HEADER.start, START_SIZE));
    return {
      fingerprint: bytesToHex(header.slice(ROW.number, 4)),
      tiebreaker: `${start}:${header.u32le(HEADER.duration)}:${header.u16le(HEADER.maxDepth)}`,
      startTime: () => readStart(header).startTime,
      read: (report) => {
        const before = position === this.lastRead.position + 1 ? this.lastRead.runLength : 0;
        this.lastRead = { position, runLength: before + 1 };
        return this.memory.read(address, recordSize(header), report);
      },
    };
  }

  private isOfNewerDive(row: ByteReader, number: number): boolean {
    const owner = row.u32le(ROW.number);
    return owner > number && owner <= this.newest && isIntact(row, 0);
  }

  /**
   * A command costs ten times what its bytes do. So the header of a dive that is probably wanted
   * comes with the part that full reads would leave over, and on a long run that read is filled up
   * with the end of the next older dive.
   */
  private async readAhead(position: number, address: number, room: number): Promise<void> {
    const unreadSize = this.memory.unreadSize(address, room);
    if (unreadSize === 0) return;
    const ownSize = Math.max(HEADER_SIZE, unreadSize % LARGEST_READ || LARGEST_READ);
    const goesOn = this.lastRead.runLength >= LONG_RUN && position + 1 < this.count;
    const olderSize = goesOn ? Math.min(LARGEST_READ - ownSize, address - RING.start) : 0;
    await this.memory.read(address - olderSize, olderSize + ownSize);
  }
}

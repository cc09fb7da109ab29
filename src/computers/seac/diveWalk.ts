import { Fault } from '@/models/fault';
import type { DiveEntry } from '@/models/fingerprint';
import { ByteReader } from '@/wire/byteReader';
import { bytesToHex } from '@/wire/bytes';
import { nullOn } from '@/wire/retry';

import type { DiveVisitor } from '../diveVisitor';
import { LARGEST_READ, type Channel } from './channel';
import { Memory, RING } from './memory';
import { HEADER, HEADER_SIZE, isHeaderOf, isIntact, recordSize, ROW } from './rows';

// Several times what the ring can hold, as the list may go on naming overwritten dives.
const MOST_LISTED_DIVES = 65_535;
// After this many wanted dives in a row, the walk is likely to go a long way.
const LONG_RUN = 3;

type Step = 'go-on' | 'stop' | 'overwritten';

export async function walkDives(channel: Channel, visitor: DiveVisitor): Promise<void> {
  const { oldest, newest } = await channel.diveNumbers();
  if (oldest > newest || newest - oldest >= MOST_LISTED_DIVES) {
    throw new Fault('bad-reply', `The computer lists dives ${oldest} to ${newest}`);
  }
  if (newest > 0) await new DiveWalk(channel, visitor, oldest, newest).run();
}

/**
 * One walk back round the ring. The dive counter can restart, so a number alone decides nothing:
 * each dive's header is read before the visitor is asked.
 */
class DiveWalk {
  private readonly channel: Channel;
  private readonly visitor: DiveVisitor;
  private readonly oldest: number;
  private readonly newest: number;
  private readonly memory: Memory;
  /** Where the dive visited last begins, and so where the next older one must end. */
  private boundary: number | null = null;
  /** The part of the ring that newer dives leave over. */
  private spareSize = RING.size;
  private wantedInARow = 0;

  constructor(channel: Channel, visitor: DiveVisitor, oldest: number, newest: number) {
    this.channel = channel;
    this.visitor = visitor;
    this.oldest = oldest;
    this.newest = newest;
    this.memory = new Memory(channel);
  }

  async run(): Promise<void> {
    this.visitor.expect(this.newest - this.oldest + 1);
    let step: Step = 'go-on';
    for (let number = this.newest; number >= this.oldest && step !== 'stop'; number--) {
      if (step === 'go-on') step = await this.visit(number);
      if (step === 'overwritten') this.visitor.miss('dive-gone');
    }
  }

  private async visit(number: number): Promise<Step> {
    const address = await nullOn(['dive-gone'], this.channel.diveAddress(number));
    if (address === null) return this.miss('dive-gone');
    if (!RING.contains(address)) return this.miss('dive-damaged');
    // No dive fills the ring, so this one was never written, and older ones may well be there.
    if (address === this.boundary) return this.miss('dive-gone');

    const room = this.boundary === null ? null : RING.distance(address, this.boundary);
    if (room !== null && room > this.spareSize) return 'overwritten';
    if (room !== null && this.wantedInARow > 0) await this.readAhead(number, address, room);
    const header = new ByteReader(await this.memory.read(address, HEADER_SIZE), 'reply');
    if (this.isOfNewerDive(header, number)) return 'overwritten';

    const size = recordSize(header);
    const isSound = isHeaderOf(header, number) && size <= (room ?? RING.size);
    this.boundary = address;
    this.spareSize -= room ?? (isSound ? size : 0);
    if (!isSound) return this.miss('dive-damaged');

    const isDue = this.visitor.show({
      ...toEntry(header),
      read: (report) => this.memory.read(address, size, report),
    });
    this.wantedInARow = isDue ? this.wantedInARow + 1 : 0;
    await this.visitor.fetchShown();
    return this.visitor.wantsOlder() ? 'go-on' : 'stop';
  }

  /**
   * A command costs ten times what its bytes do. So the header of a dive that is probably wanted
   * comes with the part that full reads would leave over, and on a long run that read is filled up
   * with the end of the next older dive.
   */
  private async readAhead(number: number, address: number, room: number): Promise<void> {
    const unreadSize = this.memory.unreadSize(address, room);
    if (unreadSize === 0) return;
    const ownSize = Math.max(HEADER_SIZE, unreadSize % LARGEST_READ || LARGEST_READ);
    const goesOn = this.wantedInARow >= LONG_RUN && number > this.oldest;
    const olderSize = goesOn ? Math.min(LARGEST_READ - ownSize, address - RING.start) : 0;
    await this.memory.read(address - olderSize, olderSize + ownSize);
  }

  private isOfNewerDive(row: ByteReader, number: number): boolean {
    const owner = row.u32le(ROW.number);
    return owner > number && owner <= this.newest && isIntact(row, 0);
  }

  private miss(reason: 'dive-gone' | 'dive-damaged'): Step {
    this.visitor.miss(reason);
    return 'go-on';
  }
}

function toEntry(header: ByteReader): DiveEntry {
  const start = bytesToHex(header.slice(HEADER.hour, HEADER.year + 1 - HEADER.hour));
  return {
    fingerprint: bytesToHex(header.slice(ROW.number, 4)),
    tiebreaker: `${start}:${header.u32le(HEADER.duration)}:${header.u16le(HEADER.maxDepth)}`,
  };
}

import { Fault, isFault } from '@/models/fault';
import { ByteReader } from '@/wire/byteReader';
import { sameBytes } from '@/wire/bytes';
import { REPLY_FAULTS, retry } from '@/wire/retry';

import type { DiveVisitor } from '../diveVisitor';
import type { Channel } from './channel';
import { fromEntry, toEntry } from './header';
import { isOneRecord, RecordCutter, salvage } from './recordCutter';
import { findStartingPoint, type StartingPoint } from './startingPoint';

const FRUITLESS_TRIES = 3;
// The note of a computer that told one size and not a second.
const TELLS_ONE_SIZE = 'tells-one-size';

/** There is no index: the computer streams every dive after a stamp, oldest first. */
export async function walkStream(channel: Channel, visitor: DiveVisitor): Promise<void> {
  const walk = new StreamWalk(channel, visitor);
  let isDone = false;
  while (!isDone) isDone = await retry({ tries: FRUITLESS_TRIES }, () => walk.advance());
}

class StreamWalk {
  private readonly channel: Channel;
  private readonly visitor: DiveVisitor;
  private gainedCount = 0;
  /** The size of the first stream, which the progress is a share of. */
  private wholeSize: number | null = null;
  private hasBrokenOff = false;
  /** The end of the last stream, if it came whole and yet made no records. */
  private flawed: Uint8Array | null = null;

  constructor(channel: Channel, visitor: DiveVisitor) {
    this.channel = channel;
    this.visitor = visitor;
  }

  /** One stream. Gives false if it brought a dive before it failed, so that the next starts later. */
  async advance(): Promise<boolean> {
    const gainedBefore = this.gainedCount;
    const start = await this.findStart();
    for (const { fingerprint, tiebreaker } of start.leftOut) {
      const read = (): Promise<never> => Promise.reject(new Fault('dive-gone', 'It was not sent'));
      this.visitor.show({ fingerprint, tiebreaker, read });
    }
    try {
      if (start.size > 0) await this.readStream(start);
      return true;
    } catch (error) {
      this.hasBrokenOff = true;
      if (this.gainedCount > gainedBefore && isFault(error, ...REPLY_FAULTS)) return false;
      throw error;
    }
  }

  private async findStart(): Promise<StartingPoint> {
    const { channel, visitor } = this;
    const total = await channel.sizeAfter(0).catch((error: unknown) => {
      if (!this.hasBrokenOff || !isFault(error, 'no-answer')) throw error;
      throw new Fault('link-lost', 'The computer has stalled, and needs a new connection');
    });
    // No known client asks for two sizes running. Where that fails, the next try asks for all dives.
    if (visitor.note() === TELLS_ONE_SIZE) {
      await visitor.keepNote(null);
      return { stamp: 0, size: total, leftOut: [] };
    }
    try {
      const known = visitor.known().map(fromEntry);
      return await findStartingPoint(known, total, (stamp) => channel.sizeAfter(stamp));
    } catch (error) {
      if (isFault(error, ...REPLY_FAULTS)) await visitor.keepNote(TELLS_ONE_SIZE);
      throw error;
    }
  }

  private async readStream({ stamp, size }: StartingPoint): Promise<void> {
    const wholeSize = (this.wholeSize ??= size);
    const cutter = new RecordCutter();
    let leftSize = size;
    await this.channel.stream(stamp, size, async (bytes) => {
      this.visitor.progress(1 - (leftSize -= bytes.length) / wholeSize);
      for (const record of cutter.add(bytes)) await this.keep(record);
    });
    const rest = cutter.rest();
    if (isOneRecord(rest)) return this.keep(rest);
    // Only a flaw in the computer's memory comes the same way twice.
    const isInMemory = this.flawed !== null && sameBytes(rest, this.flawed);
    this.flawed = rest;
    if (!isInMemory) throw new Fault('bad-reply', 'A dive does not end where it should');
    for (const record of salvage(rest)) {
      if (record) await this.keep(record);
      else this.visitor.miss('dive-damaged');
    }
  }

  private async keep(record: Uint8Array): Promise<void> {
    const entry = toEntry(new ByteReader(record, 'record'));
    if (!this.visitor.show({ ...entry, read: async () => record })) return;
    await this.visitor.fetchShown();
    this.gainedCount++;
  }
}

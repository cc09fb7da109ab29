import { Fault } from '@/models/fault';
import { entryKey, type DiveEntry } from '@/models/fingerprint';
import type { Ring } from '@/wire/ring';

import type { DiveVisitor } from '../../diveVisitor';
import { leapOver } from '../../walkByPosition';
import type { Channel } from '../channel';
import { QUAD } from '../models';
import { Cursor } from './cursor';
import { FlashDive, recordLengthOf } from './dive';
import { FLASH_MODELS, LARGE_QUAD_RING } from './layout';
import { FlashReader } from './reader';

const POINTER_SLOTS = [0x2001, 0x3001];
const NO_POINTER = 0xffffffff;

/** The dives of a computer on the clip: records that touch each other in a ring of flash. */
export class FlashLogbook {
  private readonly flash: FlashReader;
  private readonly modelNumber: number;
  private readonly possibleRings: Ring[];

  private constructor(flash: FlashReader, modelNumber: number, possibleRings: Ring[]) {
    this.flash = flash;
    this.modelNumber = modelNumber;
    this.possibleRings = possibleRings;
  }

  static async open(channel: Channel, modelNumber: number): Promise<FlashLogbook> {
    const flash = new FlashReader(channel);
    return new FlashLogbook(flash, modelNumber, await findPossibleRings(flash, modelNumber));
  }

  async readSerial(): Promise<string> {
    return String(await this.flash.readSerial());
  }

  async walk(visitor: DiveVisitor): Promise<void> {
    const known = new Set(visitor.known().map(entryKey));
    for (let cursor = await this.findNewest(); cursor && visitor.wantsOlder();) {
      const dive = await FlashDive.before(cursor, this.modelNumber);
      if (!dive) return;
      const isDue = visitor.show(dive);
      if (isDue) await visitor.fetchShown();
      if (!known.has(entryKey(dive)) && (await dive.isLengthInDoubt())) {
        return visitor.leaveUnfinished();
      }
      cursor = cursor.back(recordLengthOf(dive));
      if (!isDue && visitor.wantsOlder()) cursor = await this.leap(visitor, dive, cursor, known);
      visitor.progress(1 - cursor.remaining / cursor.ring.size);
    }
  }

  /** Passes over the dives behind this one that earlier attempts have dealt with. */
  private async leap(
    visitor: DiveVisitor,
    from: DiveEntry,
    start: Cursor,
    known: Set<string>,
  ): Promise<Cursor> {
    const recalled = visitor.recallOlder(from);
    // Only a dive that has arrived has proved its length.
    const firstUnproved = recalled.findIndex((entry) => entry.isDue || !known.has(entryKey(entry)));
    const passable = firstUnproved < 0 ? recalled : recalled.slice(0, firstUnproved);
    const ends = [start];
    passable.forEach((entry, at) => ends.push(ends[at].back(recordLengthOf(entry))));
    const count = await leapOver(visitor, passable, (at) =>
      FlashDive.before(ends[at], this.modelNumber),
    );
    return ends[count];
  }

  /** Null if the computer is empty. */
  private async findNewest(): Promise<Cursor | null> {
    const pointers: number[] = [];
    for (const ring of this.possibleRings) {
      for (const [slot, address] of POINTER_SLOTS.entries()) {
        pointers[slot] ??= await this.flash.readU32(address);
        if (ring.contains(pointers[slot])) return new Cursor(this.flash, ring, pointers[slot]);
      }
    }
    if (pointers[1] === NO_POINTER) return null;
    throw new Fault('bad-reply', "The computer's write pointer lies outside its memory");
  }
}

/** A Quad has one of two sizes. If it does not say which, only its pointer can prove the larger. */
async function findPossibleRings(flash: FlashReader, modelNumber: number): Promise<Ring[]> {
  const { ring } = FLASH_MODELS[modelNumber];
  if (modelNumber !== QUAD) return [ring];
  const size = await flash.readSize();
  if (size === null) return [ring, LARGE_QUAD_RING];
  return [size > ring.end ? LARGE_QUAD_RING : ring];
}

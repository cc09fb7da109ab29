import { diveStart } from '@/models/diveStart';
import { Fault } from '@/models/fault';
import type { DiveEntry } from '@/models/fingerprint';
import { ByteReader } from '@/wire/byteReader';
import { bytesToHex, joinBytes, sameBytes } from '@/wire/bytes';

import type { DiveVisitor } from '../../diveVisitor';
import { countInPlace, walkByPosition, type Place } from '../../walkByPosition';
import { isProfileSound } from './blocks';
import {
  COMMON,
  isSession,
  isWholeHeader,
  modeOf,
  SCUBA,
  scubaFields,
  SESSION,
  startOf,
} from './header';
import type { ObjectName, ObjectReader } from './reader';

const MODEL_NUMBER = { index: 0x2000, part: 2 };
const SERIAL = { index: 0x2000, part: 4 };
const DIVE_COUNT = { index: 0x2008, part: 1 };
const NEWEST_DIVE = 0x3000;
const MOST_DIVES = 0x10000 - NEWEST_DIVE;
const SERIAL_SIZE = 16;
const FREEDIVE_MODE = 5;
const PART = { scubaHeader: 2, profile: 3, anyHeader: 4, dips: 5 };

/** The dives of a computer with a radio of its own: a header and a profile each. */
export class ObjectLogbook {
  private readonly objects: ObjectReader;
  private readonly hasFreediveSessions: boolean;

  constructor(objects: ObjectReader, hasFreediveSessions: boolean) {
    this.objects = objects;
    this.hasFreediveSessions = hasFreediveSessions;
  }

  /** Null if refused. */
  async readModelNumber(): Promise<number | null> {
    return (await this.objects.read(MODEL_NUMBER))?.u32le(0) ?? null;
  }

  /** Only its last six characters are known to be digits. Any other is believed at second sight. */
  async readSerial(): Promise<string> {
    const field = await this.require(SERIAL, 'serial');
    const digits = field.ascii(0, SERIAL_SIZE);
    if (/^\d+$/.test(digits)) return digits;
    if (!sameBytes(field.bytes, (await this.require(SERIAL, 'serial')).bytes)) {
      throw new Fault('bad-reply', 'The serial reads differently each time');
    }
    return String.fromCharCode(...field.slice(0, SERIAL_SIZE)).replace(/[^!-~]/g, '') || '0';
  }

  async walk(visitor: DiveVisitor): Promise<void> {
    const count = await this.countDives();
    const entryAt = (position: number): Promise<Place> => this.entryAt(NEWEST_DIVE + position);
    await walkByPosition({ count, entryAt }, visitor);
  }

  /** A count that cannot be true gives way to the first place that the computer refuses. */
  private async countDives(): Promise<number> {
    const announced = (await this.require(DIVE_COUNT, 'number of dives')).u16le(0);
    if (announced <= MOST_DIVES) return announced;
    return countInPlace(
      MOST_DIVES,
      async (count) => !!(await this.readHeader(NEWEST_DIVE + count - 1)),
    );
  }

  private async entryAt(index: number): Promise<Place> {
    const header = await this.readHeader(index);
    if (!header) return 'dive-gone';
    if (!isWholeHeader(header)) return 'dive-damaged';
    return {
      ...entryOf(header),
      startTime: () => diveStart(startOf(header)).startTime,
      read: (report) => this.readRecord(index, header, report),
    };
  }

  private async require(name: ObjectName, what: string): Promise<ByteReader> {
    const value = await this.objects.read(name);
    if (!value) throw new Fault('refused', `The computer does not give its ${what}`);
    return value;
  }

  /** A freedive session first shows a scuba header that only its mode gives away. */
  private async readHeader(index: number): Promise<ByteReader | null> {
    const header = await this.objects.read({ index, part: PART.scubaHeader });
    const isScubaKind = !!header && isWholeHeader(header) && !isSession(header);
    if (!this.hasFreediveSessions || (isScubaKind && modeOf(header) !== FREEDIVE_MODE))
      return header;
    const other = await this.objects.read({ index, part: PART.anyHeader });
    return other && (!isScubaKind || isSession(other)) ? other : header;
  }

  /** A profile that fails its checksums twice is kept as it is, for the parser to judge. */
  private async readRecord(
    index: number,
    header: ByteReader,
    report: (fraction: number) => void,
  ): Promise<Uint8Array> {
    const part = isSession(header) ? PART.dips : PART.profile;
    const read = async (): Promise<ByteReader> => {
      const body = await this.objects.read({ index, part }, report);
      if (!body) throw new Fault('dive-gone', 'The computer refuses the profile');
      return new ByteReader(joinBytes([header.bytes, body.bytes]), 'record');
    };
    const record = await read();
    return isProfileSound(record) ? record.bytes : (await read()).bytes;
  }
}

/** A firmware update recomposes old headers, so the tiebreaker is only what the dive itself measured. */
function entryOf(header: ByteReader): DiveEntry {
  const measured = isSession(header)
    ? [SESSION.wetSeconds, SESSION.maxDepth].map((at) => header.u16le(at))
    : [SCUBA.sampleCount, SCUBA.maxDepth].map((at) => scubaFields(header).u16le(at));
  return {
    fingerprint: bytesToHex(header.slice(COMMON.startTime, 4)),
    tiebreaker: measured.join(':'),
  };
}

import { diveStart } from '@/models/diveStart';
import type { DiveEntry } from '@/models/fingerprint';
import { ByteReader } from '@/wire/byteReader';
import { bigEndian, bytesToHex, joinBytes, sameBytes, splitBytes } from '@/wire/bytes';

import type { Driver, DriverContext } from '../family';
import { Channel } from './channel';
import {
  ENTRY,
  formatOf,
  indexLayoutOf,
  NAMEPLATE,
  readStart,
  START_SIZE,
  type IndexLayout,
} from './formats';
import { toIdentity } from './identify';
import { failsChecksum } from './summary';

const INDEX_COMMAND = [0x02, 0x00];
const DIVE_COMMAND = 0x03;

interface Listing extends DiveEntry {
  number: number;
  entry: ByteReader;
}

export async function openDriver({ wire }: DriverContext): Promise<Driver> {
  const channel = await Channel.open(wire);
  const identity = toIdentity(channel.nameplate);
  const format = formatOf(channel.nameplate.u16le(NAMEPLATE.firmware));
  const layout = indexLayoutOf(format);

  /** The body cannot be read alone, so the record puts the nameplate and the entry before it. */
  async function readDive(dive: Listing, report: (fraction: number) => void): Promise<Uint8Array> {
    const { number, entry } = dive;
    const request = {
      label: `dive ${number}`,
      command: [DIVE_COMMAND, ...bigEndian(number, 2)],
      accepts: (payload: Uint8Array) => isBodyOf(entry, payload, layout),
      report,
    };
    let body = await channel.fetch(request);
    // Only a second reading can tell damage on the way from damage in the computer.
    if (failsChecksum(body, format, entry.u8(ENTRY.mode))) body = await channel.fetch(request);
    return joinBytes([[NAMEPLATE.size, entry.length], channel.nameplate.bytes, entry.bytes, body]);
  }

  return {
    identity: () => identity,

    isSameComputer: () => channel.holdsSameComputer(),

    async walk(visitor) {
      // The index does not say whose it is, and the link may have been open for a while.
      await channel.requireSameComputer();
      const index = await channel.fetch({ label: 'index', command: INDEX_COMMAND });
      for (const dive of listDives(index, layout)) {
        visitor.show({
          fingerprint: dive.fingerprint,
          tiebreaker: dive.tiebreaker,
          startTime: () => diveStart(readStart(dive.entry.part(layout.startInEntry))).startTime,
          read: (report) => readDive(dive, report),
        });
      }
    },
  };
}

/** Newest first. The index is filled from its end, and an unused entry has the number 0. */
function listDives(index: Uint8Array, { entrySize, startInEntry }: IndexLayout): Listing[] {
  const dives: Listing[] = [];
  for (const bytes of splitBytes(index.subarray(index.length % entrySize), entrySize).reverse()) {
    const entry = new ByteReader(bytes, 'reply');
    const number = entry.u16le(ENTRY.number);
    if (number === 0) break;
    const fingerprint = bytesToHex(entry.slice(startInEntry, START_SIZE));
    // Every format has these two. The body's size shrinks when its profile is overwritten.
    dives.push({ fingerprint, tiebreaker: `${number}.${entry.u8(ENTRY.mode)}`, number, entry });
  }
  return dives;
}

function isBodyOf(entry: ByteReader, body: Uint8Array, layout: IndexLayout): boolean {
  const repeats = (inEntry: number, inBody: number, size: number): boolean =>
    sameBytes(entry.slice(inEntry, size), body.subarray(inBody, inBody + size));
  return (
    repeats(ENTRY.number, ENTRY.number, 2) &&
    repeats(layout.startInEntry, layout.startInBody, START_SIZE)
  );
}

import { Fault } from '@/models/fault';
import type { DiveEntry } from '@/models/fingerprint';
import { wallClockAtOffset, type WallClock } from '@/models/wallClock';
import { ByteReader } from '@/wire/byteReader';
import { bytesToHex, splitBytes } from '@/wire/bytes';
import type { Timer } from '@/wire/timer';

import type { DiveVisitor } from '../diveVisitor';
import type { Channel } from './channel';
import { readDiveFile, readIndexFile } from './files';
import { START_OF_2021_SEC } from './items';

const ENTRY = { fileId: 16, fingerprint: 20, size: 32 };

interface Listing extends DiveEntry {
  fileId: number;
  stamp: number;
}

/** A dive's size is known only once its file is opened, so each has an equal share of the progress. */
export async function walkDives(channel: Channel, visitor: DiveVisitor): Promise<void> {
  for (const { fileId, stamp, ...entry } of listDives(await readIndexFile(channel))) {
    visitor.show({
      ...entry,
      startTime: () => startOf(stamp, channel.wire.timer),
      read: (report) => readDiveFile(channel, fileId, report),
    });
  }
}

/** The fingerprint is only thought to be the start stamp. The index has no zone, so it gets the phone's. */
function startOf(stamp: number, timer: Timer): WallClock {
  const utcSec = START_OF_2021_SEC + stamp;
  if (utcSec * 1000 > timer.timeOfDay()) throw new Fault('bad-record', 'The entry holds no start');
  return wallClockAtOffset(utcSec, timer.utcOffsetMin(utcSec * 1000));
}

/** Newest first. The index runs from the oldest, with any remainder at its front. */
function listDives(index: Uint8Array): Listing[] {
  const seen = new Set<string>();
  return splitBytes(index.subarray(index.length % ENTRY.size), ENTRY.size)
    .map((bytes) => {
      const entry = new ByteReader(bytes, 'reply');
      const fileId = entry.u16le(ENTRY.fileId);
      const fingerprint = bytesToHex(entry.slice(ENTRY.fingerprint, 4));
      // Nobody knows whether a dive keeps its file id, so the id only ever breaks a tie.
      const tiebreaker = seen.has(fingerprint) ? `file ${fileId}` : '';
      seen.add(fingerprint);
      return { fingerprint, tiebreaker, fileId, stamp: entry.u32le(ENTRY.fingerprint) };
    })
    .reverse();
}

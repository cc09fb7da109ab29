import type { DiveEntry } from '@/models/fingerprint';
import { ByteReader } from '@/wire/byteReader';
import { bytesToHex, splitBytes } from '@/wire/bytes';

import type { DiveVisitor } from '../diveVisitor';
import type { Channel } from './channel';
import { readDiveFile, readIndexFile } from './files';

const ENTRY = { fileId: 16, fingerprint: 20, size: 32 };

interface Listing extends DiveEntry {
  fileId: number;
}

/** A dive's size is known only once its file is opened, so each has an equal share of the progress. */
export async function walkDives(channel: Channel, visitor: DiveVisitor): Promise<void> {
  for (const dive of listDives(await readIndexFile(channel))) {
    visitor.show({ ...dive, read: (report) => readDiveFile(channel, dive.fileId, report) });
  }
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
      return { fingerprint, tiebreaker, fileId };
    })
    .reverse();
}

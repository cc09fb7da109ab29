import { wallClock } from '@/models/wallClock';
import type { ByteReader } from '@/wire/byteReader';
import { bytesToHex, joinBytes, littleEndian, textOf } from '@/wire/bytes';

import type { DiveVisitor } from '../diveVisitor';
import type { FileServer } from './fileServer';

const FOLDER = '0:/dives';
const DIVE_NAME = /^([0-9a-f]{1,8})\.log$/i;
const LIST_REPLY = { entryCount: 0, entries: 8 };
const ENTRY = { type: 0, nameLength: 4, name: 8 };
const FILE = 1;

interface Entry {
  isFile: boolean;
  name: string;
}

/** A file's name is the dive's start, and the only order that there is. */
export async function walkDives(files: FileServer, visitor: DiveVisitor): Promise<void> {
  const dives: { name: string; startSec: number }[] = [];
  for (const reply of await files.list(FOLDER)) {
    const entries = readEntries(reply);
    if (entries.length < reply.u32le(LIST_REPLY.entryCount)) visitor.leaveUnfinished();
    for (const { isFile, name } of entries) {
      const digits = DIVE_NAME.exec(name)?.[1];
      if (isFile && digits) dives.push({ name, startSec: parseInt(digits, 16) });
    }
  }
  for (const { name, startSec } of dives.sort((a, b) => b.startSec - a.startSec)) {
    const start = Uint8Array.from(littleEndian(startSec, 4));
    visitor.show({
      fingerprint: bytesToHex(start),
      tiebreaker: '',
      startTime: () => wallClock(startSec),
      read: async (report) => joinBytes([start, await files.read(`${FOLDER}/${name}`, report)]),
    });
  }
}

/** As many as are whole, whatever number the reply claims. */
function readEntries(reply: ByteReader): Entry[] {
  const entries: Entry[] = [];
  for (let at = LIST_REPLY.entries; at + ENTRY.name < reply.length;) {
    const length = reply.u32le(at + ENTRY.nameLength);
    const end = at + ENTRY.name + length;
    if (reply.bytes[end] !== 0) break;
    const name = textOf(reply.slice(at + ENTRY.name, length));
    entries.push({ isFile: reply.u32le(at + ENTRY.type) === FILE, name });
    at = end + 1;
  }
  return entries;
}

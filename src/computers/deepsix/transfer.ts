import { Fault, isFault } from '@/models/fault';
import type { ByteReader } from '@/wire/byteReader';
import { bytesToHex, hexToBytes, littleEndian } from '@/wire/bytes';
import { MAX_TRANSFER_BYTES } from '@/wire/packetQueue';

import type { ReportProgress } from '../diveVisitor';
import type { Bookmark } from './bookmark';
import type { Channel } from './channel';
import { FIELD } from './header';

interface Source {
  channel: Channel;
  bookmark: Bookmark;
  slot: number[];
  header: ByteReader;
}

/** The header and then the profile. After a lost link it goes on from the last block that came. */
export async function readRecord(
  { channel, bookmark, slot, header }: Source,
  report: ReportProgress,
): Promise<Uint8Array> {
  const size = header.u32le(FIELD.profileSize);
  // The header alone still says when, how deep and how long.
  if (size > MAX_TRANSFER_BYTES) return header.bytes;
  const { begun } = bookmark.marks;
  const isBegun = begun?.startsWith(bytesToHex(header.bytes));
  const start = begun && isBegun ? hexToBytes(begun) : header.bytes;
  const record = new Uint8Array(header.length + size);
  record.set(start);

  let filled = start.length;
  try {
    while (filled < record.length) {
      const argument = [...slot, ...littleEndian(filled - header.length, 4)];
      const block = await channel.ask('profile', () => argument);
      if (block.length === 0) throw new Fault('bad-reply', 'A block of the profile is empty');
      // The last one is padded.
      record.set(block.bytes.subarray(0, record.length - filled), filled);
      filled += block.length;
      report(Math.min(1, filled / record.length));
    }
  } catch (error) {
    if (isFault(error, 'link-lost'))
      await bookmark.keep({ begun: bytesToHex(record.subarray(0, filled)) });
    throw error;
  }
  if (isBegun) await bookmark.keep({ begun: undefined });
  return record;
}

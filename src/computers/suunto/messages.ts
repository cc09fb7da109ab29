import { Fault } from '@/models/fault';
import { ByteReader } from '@/wire/byteReader';
import { joinBytes, littleEndian } from '@/wire/bytes';
import { crc32 } from '@/wire/checksums';

const HEAD = { command: 0, kind: 2, session: 4, count: 6, dataSize: 8, size: 12 };
const CHECKSUM_SIZE = 4;

export const LONGEST_MESSAGE = HEAD.size + 2048 + CHECKSUM_SIZE;

export interface Head {
  command: number;
  kind: number;
  session: number;
  count: number;
}

export interface Message extends Head {
  data: ByteReader;
}

export function writeMessage(
  { command, kind, session, count }: Head,
  argument: ArrayLike<number>,
): Uint8Array {
  const words = [command, kind, session, count].flatMap((word) => littleEndian(word, 2));
  const message = joinBytes([words, littleEndian(argument.length, 4), argument]);
  return joinBytes([message, littleEndian(crc32(message), CHECKSUM_SIZE)]);
}

export function readMessage(bytes: Uint8Array): Message {
  const frame = new ByteReader(bytes, 'reply');
  const end = HEAD.size + frame.u32le(HEAD.dataSize);
  if (end + CHECKSUM_SIZE !== frame.length)
    throw new Fault('bad-reply', 'A reply has the wrong size');
  if (crc32(frame.slice(0, end)) !== frame.u32le(end)) {
    throw new Fault('bad-reply', 'A reply fails its checksum');
  }
  return {
    command: frame.u16le(HEAD.command),
    kind: frame.u16le(HEAD.kind),
    session: frame.u16le(HEAD.session),
    count: frame.u16le(HEAD.count),
    data: frame.part(HEAD.size, end - HEAD.size),
  };
}

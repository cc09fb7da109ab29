import { Fault } from '@/models/fault';
import { ByteReader } from '@/wire/byteReader';
import { asciiBytes, joinBytes, sameBytes } from '@/wire/bytes';
import type { PacketQueue } from '@/wire/packetQueue';
import { nullOn } from '@/wire/retry';

export const SILENCE_MS = 5000;

const LENGTH_SIZE = 2;
const BLOCK_SIZE = 512;
const END_MARKER = asciiBytes('EOT xmodem\0\0\0\0\0\0');

/**
 * Takes a length, the payload, filler up to a whole block, and the end marker. There is no
 * checksum, so the count must be exact. It is a `no-answer` only if nothing at all comes.
 */
export async function receiveTransfer(
  replies: PacketQueue,
  report?: (fraction: number) => void,
): Promise<Uint8Array> {
  const head = new ByteReader(await replies.bytes(LENGTH_SIZE, SILENCE_MS), 'reply');
  const length = head.u16le(0);
  const blocksSize = Math.ceil((LENGTH_SIZE + length) / BLOCK_SIZE) * BLOCK_SIZE - LENGTH_SIZE;
  const blocks = await nullOn(
    ['no-answer'],
    replies.bytes(blocksSize, SILENCE_MS, (received) => report?.(received / blocksSize)),
  );
  if (!blocks) throw new Fault('bad-reply', 'The transfer stops short');
  const ending = await receiveEnding(replies);
  // Real interfaces lose the marker alone. But after any other lost packet it fills the gap.
  const isWhole = ending.length === 0 ? !holdsMarker(blocks) : sameBytes(ending, END_MARKER);
  if (!isWhole) throw new Fault('bad-reply', 'The end marker is out of place');
  return blocks.subarray(0, length);
}

async function receiveEnding(replies: PacketQueue): Promise<Uint8Array> {
  let ending: Uint8Array = new Uint8Array();
  while (ending.length < END_MARKER.length) {
    const packet = await nullOn(['no-answer'], replies.next(SILENCE_MS));
    if (!packet) break;
    ending = joinBytes([ending, packet]);
  }
  return ending;
}

function holdsMarker(bytes: Uint8Array): boolean {
  return bytes.some(
    (byte, at) =>
      byte === END_MARKER[0] && sameBytes(bytes.subarray(at, at + END_MARKER.length), END_MARKER),
  );
}

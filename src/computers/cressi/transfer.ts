import { Fault } from '@/models/fault';
import { ByteReader } from '@/wire/byteReader';
import { asciiBytes, joinBytes, sameBytes } from '@/wire/bytes';
import type { PacketQueue } from '@/wire/packetQueue';
import { nullOn } from '@/wire/retry';

export const SILENCE_MS = 5000;

const LENGTH_SIZE = 2;
const BLOCK_SIZE = 512;
/** Up to six zeros follow it. */
const END_MARKER = asciiBytes('EOT xmodem');
// Filler can be anything, the marker's text too, so an early marker counts only if it comes last.
const AFTER_EARLY_MARKER_MS = 1000;

export interface Transfer {
  payload: Uint8Array;
  /** The marker came early: the filler was cut, or has moved up in place of a lost packet. */
  isShort: boolean;
}

/**
 * Takes a length, the payload, filler up to a whole block, and the end marker. There is no
 * checksum, so only the count protects it. It is a `no-answer` only if nothing at all comes.
 */
export async function receiveTransfer(
  replies: PacketQueue,
  report?: (fraction: number) => void,
): Promise<Transfer> {
  const length = new ByteReader(await replies.bytes(LENGTH_SIZE, SILENCE_MS), 'reply').u16le(0);
  const payload = await nullOn(
    ['no-answer'],
    replies.bytes(length, SILENCE_MS, (received) => report?.(received / length)),
  );
  if (!payload) throw new Fault('bad-reply', 'The transfer stops short');

  const fillerSize = (BLOCK_SIZE - ((LENGTH_SIZE + length) % BLOCK_SIZE)) % BLOCK_SIZE;
  const tail = await receiveTail(replies, fillerSize + END_MARKER.length);
  const markerAt = lastMarkerIn(tail);
  // Real interfaces lose the marker alone. But after any other lost packet it fills the gap.
  const lacksOnlyMarker =
    tail.length === fillerSize && lastMarkerIn(joinBytes([payload, tail])) < 0;
  if (markerAt === fillerSize || lacksOnlyMarker) return { payload, isShort: false };
  if (markerAt >= 0 && markerAt < fillerSize) return { payload, isShort: true };
  throw new Fault('bad-reply', 'The end marker is out of place');
}

/** Whole packets, until there are that many bytes or no more come. */
async function receiveTail(replies: PacketQueue, size: number): Promise<Uint8Array> {
  let tail: Uint8Array = new Uint8Array();
  for (let patienceMs = SILENCE_MS; tail.length < size;) {
    const packet = await nullOn(['no-answer'], replies.next(patienceMs));
    if (!packet) break;
    tail = joinBytes([tail, packet]);
    patienceMs = lastMarkerIn(packet) < 0 ? SILENCE_MS : AFTER_EARLY_MARKER_MS;
  }
  return tail;
}

function lastMarkerIn(bytes: Uint8Array): number {
  for (let at = bytes.length - END_MARKER.length; at >= 0; at--) {
    if (bytes[at] !== END_MARKER[0]) continue;
    if (sameBytes(bytes.subarray(at, at + END_MARKER.length), END_MARKER)) return at;
  }
  return -1;
}

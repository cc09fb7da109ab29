import { Fault } from '@/models/fault';
import { joinBytes } from '@/wire/bytes';
import { crc16Ccitt, withCrc16Ccitt } from '@/wire/checksums';
import type { PacketQueue } from '@/wire/packetQueue';

export const REPLY_TIMEOUT_MS = 3000;
const START = 0x55;
const ACCEPTED = 0x06;
const REFUSED = 0x15;
const REFUSAL_BODY_SIZE = 3;
// Room for a late reply to every try of the command before.
const MOST_STALE_BYTES = 2500;

export interface Reply {
  /** Null if the command was accepted. */
  refusal: number | null;
  data: Uint8Array;
}

export function toFrame(body: number[]): Uint8Array {
  return withCrc16Ccitt([START, body.length, ...body]);
}

/** Skips all that does not begin like a reply to this command, late replies to others included. */
export async function readReply(
  input: PacketQueue,
  code: number,
  dataSize: number,
): Promise<Reply> {
  let opening = await input.bytes(3, REPLY_TIMEOUT_MS);
  for (let stale = 0; !opensReply(opening, code, dataSize); stale++) {
    if (stale === MOST_STALE_BYTES) {
      throw new Fault('bad-reply', 'Nothing that the computer sends fits the command');
    }
    opening = joinBytes([opening.subarray(1), await input.bytes(1, REPLY_TIMEOUT_MS)]);
  }
  const rest = await input.bytes(opening[1] + 1, REPLY_TIMEOUT_MS);
  if (crc16Ccitt(joinBytes([opening, rest])) !== 0) {
    throw new Fault('bad-reply', 'The checksum is wrong');
  }
  const data = rest.subarray(0, -3);
  const result = rest[data.length];
  if (result === ACCEPTED && data.length === dataSize) return { refusal: null, data };
  if (result === REFUSED && data.length === 1) return { refusal: data[0], data };
  throw new Fault('bad-reply', 'The reply is neither an acceptance nor a refusal');
}

function opensReply([start, bodySize, echo]: Uint8Array, code: number, dataSize: number): boolean {
  const isExpectedSize = bodySize === dataSize + 2 || bodySize === REFUSAL_BODY_SIZE;
  return start === START && isExpectedSize && echo === code;
}

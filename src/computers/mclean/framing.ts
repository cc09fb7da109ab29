import { Fault } from '@/models/fault';
import { ByteReader } from '@/wire/byteReader';
import { bigEndian, joinBytes, littleEndian, sameBytes } from '@/wire/bytes';
import type { PacketQueue } from '@/wire/packetQueue';

export const START = 0x7e;
/** What follows the start byte. */
const OPENING = { zero: 0, dataSize: 1, command: 5, size: 6 } as const;
const CLOSING_SIZE = 4;
const MOST_STRAY_BYTES = 4096;

// The computer may take 8 s to begin a frame.
const FRAME_TIMEOUT_MS = 15_000;
const PACKET_TIMEOUT_MS = 5000;

export interface Frame {
  command: number;
  data: Uint8Array;
}

export function toFrame({ command, data }: Frame): Uint8Array {
  const checked = joinBytes([[0, ...littleEndian(data.length, 4), command], data]);
  return joinBytes([[START], checked, closingOf(checked)]);
}

/** Skips whatever comes before the start byte. */
export async function readFrame(input: PacketQueue): Promise<Frame> {
  for (let stray = 0; (await input.bytes(1, FRAME_TIMEOUT_MS))[0] !== START; stray++) {
    if (stray === MOST_STRAY_BYTES) throw new Fault('bad-reply', 'No frame begins');
  }
  const opening = new ByteReader(await input.bytes(OPENING.size, PACKET_TIMEOUT_MS), 'reply');
  if (opening.u8(OPENING.zero) !== 0) throw new Fault('bad-reply', 'A frame is malformed');
  const data = await input.bytes(opening.u32le(OPENING.dataSize), PACKET_TIMEOUT_MS);
  const closing = await input.bytes(CLOSING_SIZE, PACKET_TIMEOUT_MS);
  if (!sameBytes(closing, closingOf(joinBytes([opening.bytes, data])))) {
    throw new Fault('bad-reply', 'A frame fails its checksum');
  }
  return { command: opening.u8(OPENING.command), data };
}

/** The checksum looks like CRC-16/XMODEM, but it shifts once a byte rather than eight times. */
function closingOf(checked: Uint8Array): number[] {
  let sum = 0;
  for (const byte of checked) {
    sum ^= byte << 8;
    sum = ((sum << 1) ^ (sum & 0x8000 ? 0x1021 : 0)) & 0xffff;
  }
  return [...bigEndian(sum, 2), 0, 0];
}

import { Fault, isFault } from '@/models/fault';
import { bigEndian, joinBytes, sameBytes } from '@/wire/bytes';
import { crc16Ccitt, withCrc16Ccitt } from '@/wire/checksums';
import type { WriteTarget } from '@/wire/gatt';
import type { Wire } from '@/wire/wire';

export const DATA: WriteTarget = {
  service: '84968ffe-d26d-478a-b953-5010bcf58bca',
  uuid: '43c620c2-1b09-4951-bc1e-9c75298cddeb',
  withResponse: true,
};

const START = 0x55;
const ACCEPTED = 0x09;
const REFUSED = 0x30;
/** The start byte, the length and the command. */
const OPENING_SIZE = 5;
const CHECKSUM_SIZE = 2;
/** Of a reply: the result and the checksum. */
const CLOSING_SIZE = 1 + CHECKSUM_SIZE;

const REPLY_TIMEOUT_MS = 8000;
const POLL_MS = 100;
// Just short of the 30 s after which Bluetooth itself gives a link up.
const LONGEST_READ_MS = 25_000;
// Room for a full reply to every try of the command before.
const MOST_STALE_PIECES = 100;

type Reply = { isAccepted: true; data: Uint8Array } | { isAccepted: false; reason: number };

/** Every argument is a 32-bit number. */
export function toFrame(command: number, values: number[]): Uint8Array {
  const argument = values.flatMap((value) => bigEndian(value, 4));
  const opening = openingOf(command, OPENING_SIZE + argument.length + CHECKSUM_SIZE);
  return withCrc16Ccitt([...opening, ...argument]);
}

/** The length leaves out the start byte. */
function openingOf(command: number, frameSize: number): number[] {
  return [START, ...bigEndian(frameSize - 1, 2), ...bigEndian(command, 2)];
}

/** The computer never notifies: each read takes the next piece of what it has queued. */
export async function readReply(wire: Wire, command: number, dataSize: number): Promise<Reply> {
  const { pieces, frameSize } = await findFrame(wire, command, dataSize);
  for (let received = pieces[0].length; received < frameSize;) {
    const piece = await nextPiece(wire);
    pieces.push(piece);
    received += piece.length;
  }
  const frame = joinBytes(pieces).subarray(0, frameSize);
  if (crc16Ccitt(frame) !== 0) throw new Fault('bad-reply', 'The checksum is wrong');
  const data = frame.subarray(OPENING_SIZE, -CLOSING_SIZE);
  const result = frame[frameSize - CLOSING_SIZE];
  if (result === ACCEPTED && data.length === dataSize) return { isAccepted: true, data };
  if (result === REFUSED && data.length === 1) return { isAccepted: false, reason: data[0] };
  throw new Fault('bad-reply', 'The reply is neither an acceptance nor a refusal');
}

/**
 * What is left of earlier replies can be cleared only by reading it, and dive rows are full of
 * start bytes. So a frame begins only where the length and the command fit too.
 */
async function findFrame(
  wire: Wire,
  command: number,
  dataSize: number,
): Promise<{ pieces: Uint8Array[]; frameSize: number }> {
  // A refusal's data is its one-byte reason.
  const shapes = [dataSize, 1].map((size) => {
    const frameSize = OPENING_SIZE + size + CLOSING_SIZE;
    return { frameSize, opening: openingOf(command, frameSize) };
  });
  let bytes: Uint8Array = new Uint8Array();
  for (let stale = 0; stale < MOST_STALE_PIECES; stale++) {
    bytes = joinBytes([bytes.subarray(1 - OPENING_SIZE), await nextPiece(wire)]);
    for (let at = bytes.indexOf(START); at >= 0; at = bytes.indexOf(START, at + 1)) {
      const found = bytes.subarray(at, at + OPENING_SIZE);
      const shape = shapes.find(({ opening }) => sameBytes(opening, found));
      if (shape) return { pieces: [bytes.subarray(at)], frameSize: shape.frameSize };
    }
  }
  throw new Fault('bad-reply', 'Nothing that the computer sends fits the command');
}

/** An empty value means "not yet". Polls are counted, since the clock runs on while the app is frozen. */
async function nextPiece(wire: Wire): Promise<Uint8Array> {
  for (let polls = 0; polls <= REPLY_TIMEOUT_MS / POLL_MS; polls++) {
    if (polls > 0) await wire.rest(POLL_MS);
    const piece = await readOnce(wire);
    if (piece.length > 0) return piece;
  }
  throw new Fault('no-answer', `Nothing came for ${REPLY_TIMEOUT_MS} ms`);
}

/** A read cannot be taken back and blocks all others, so it is waited for or the link is given up. */
async function readOnce(wire: Wire): Promise<Uint8Array> {
  let isPending = true;
  try {
    return await wire.within(LONGEST_READ_MS, () =>
      wire.read(DATA).finally(() => (isPending = false)),
    );
  } catch (error) {
    if (!isPending || !isFault(error, 'no-answer')) throw error;
    throw new Fault('link-lost', `A read is still pending after ${LONGEST_READ_MS} ms`);
  }
}

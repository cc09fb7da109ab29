import { Fault } from '@/models/fault';
import { ByteReader } from '@/wire/byteReader';
import { hex } from '@/wire/bytes';
import { crc8 } from '@/wire/checksums';

export interface Command {
  code: number;
  label: string;
}

export type Reply = { body: ByteReader } | { refusal: number };

// Second in a reply, these accept or refuse. Sent alone, they confirm a block or ask for it again.
export const YES = 0x06;
export const NO = 0x15;

const REPLY_FLAG = 0x80;
const LONGEST_FRAME = 259;
const checksum = crc8(0x07);

export function commandFrame({ code }: Command, argument: number[]): Uint8Array {
  return Uint8Array.from(argument.length > 0 ? [code, ...argument, checksum(argument)] : [code]);
}

/** A frame is one whole packet. Its checksum leaves out the first byte, which echoes the command. */
export function readReply({ code, label }: Command, frame: Uint8Array): Reply {
  const { length } = frame;
  const bad = (why: string): Fault => new Fault('bad-reply', `The reply to "${label}" ${why}`);
  if (length < 3 || length > LONGEST_FRAME) throw bad(`has ${length} bytes`);
  if (checksum(frame.subarray(1, -1)) !== frame[length - 1]) throw bad('fails its checksum');
  if (frame[0] !== (code | REPLY_FLAG)) throw bad(`starts with ${hex(frame[0])}`);
  if (frame[1] === YES) return { body: new ByteReader(frame.subarray(2, -1), 'reply') };
  if (frame[1] === NO && length === 4) return { refusal: frame[2] };
  throw bad('neither accepts nor refuses');
}

export function acceptedBody({ label }: Command, reply: Reply): ByteReader {
  if ('body' in reply) return reply.body;
  throw new Fault('refused', `The computer refuses "${label}", reason ${reply.refusal}`);
}

import { Fault } from '@/models/fault';
import { bigEndian, sameBytes, splitBytes } from '@/wire/bytes';
import type { PacketSource, WriteTarget } from '@/wire/gatt';
import type { PacketQueue } from '@/wire/packetQueue';

const END = 0xc0;
const ESCAPE = 0xdb;
const ESCAPED_END = 0xdc;
const ESCAPED_ESCAPE = 0xdd;
const LONGEST_FRAME = 4096 + 5;
const PACKET_SIZE = 20;
const TO_COMPUTER = [0xff, 0x01];
const FROM_COMPUTER = [0x01, 0xff];

export interface Framing {
  service: string;
  commands: WriteTarget;
  replies: PacketSource;
  /** The Perdix 3's: a longer header, and no count and number in front of each packet. */
  isWide: boolean;
}

function framing(service: string, commands: string, replies: string, isWide: boolean): Framing {
  return {
    service,
    commands: { service, uuid: commands, withResponse: false },
    replies: { service, uuid: replies, mode: 'notify' },
    isWide,
  };
}

export const FRAMINGS = [
  framing(
    'fe25c237-0ece-443c-b0aa-e02033e7029d',
    '27b7570b-359e-45a3-91bb-cf7e70049bd2',
    '27b7570b-359e-45a3-91bb-cf7e70049bd2',
    false,
  ),
  framing(
    '1aa44039-1667-4b29-87cc-dfecaaf31d97',
    'e8460acd-e525-477d-bc50-c743e08d23f4',
    'cd5683d6-eb69-4012-9e5b-9083e419cef2',
    true,
  ),
];

function header({ isWide }: Framing, route: number[], bodyLength: number): number[] {
  return [...route, ...(isWide ? bigEndian(bodyLength, 3) : [bodyLength + 1, 0])];
}

export function toPackets(framing: Framing, body: number[]): Uint8Array[] {
  const escaped = [...header(framing, TO_COMPUTER, body.length), ...body].flatMap((byte) => {
    if (byte === END) return [ESCAPE, ESCAPED_END];
    return byte === ESCAPE ? [ESCAPE, ESCAPED_ESCAPE] : [byte];
  });
  const frame = Uint8Array.of(...escaped, END);
  if (framing.isWide) return splitBytes(frame, PACKET_SIZE);
  return splitBytes(frame, PACKET_SIZE - 2).map((part, number, parts) =>
    Uint8Array.of(parts.length, number, ...part),
  );
}

/** Gathers one frame and gives its body. With no checksum, numbers and length are all the proof. */
export async function readBody(
  framing: Framing,
  input: PacketQueue,
  timeoutMs: number,
): Promise<Uint8Array> {
  const frame: number[] = [];
  let isEscaped = false;
  let previous: Uint8Array | null = null;
  let dueNumber = 0;
  for (let packets = 0; packets < LONGEST_FRAME && frame.length <= LONGEST_FRAME; packets++) {
    const packet = await input.next(timeoutMs);
    if (!framing.isWide) {
      if (previous && sameBytes(packet, previous)) continue;
      if (packet[1] !== dueNumber++) throw new Fault('bad-reply', 'A packet is missing');
      previous = packet;
    }
    for (let at = framing.isWide ? 0 : 2; at < packet.length; at++) {
      const byte = packet[at];
      if (isEscaped) {
        if (byte === END || byte === ESCAPE) throw new Fault('bad-reply', 'A broken escape');
        frame.push(byte === ESCAPED_END ? END : byte === ESCAPED_ESCAPE ? ESCAPE : byte);
        isEscaped = false;
      } else if (byte === ESCAPE) isEscaped = true;
      else if (byte !== END) frame.push(byte);
      else if (frame.length > 0) return bodyOf(framing, frame);
    }
    if (frame.length === 0 && packet[packet.length - 1] === END) dueNumber = 0;
  }
  throw new Fault('bad-reply', 'A frame has no end');
}

function bodyOf(framing: Framing, frame: number[]): Uint8Array {
  const headerLength = framing.isWide ? 5 : 4;
  const body = new Uint8Array(frame).subarray(headerLength);
  const due = header(framing, FROM_COMPUTER, body.length);
  if (body.length > 0 && sameBytes(frame.slice(0, headerLength), due)) return body;
  throw new Fault('bad-reply', 'A frame has the wrong header or length');
}

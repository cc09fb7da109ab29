import { Fault } from '@/models/fault';
import { bigEndian, joinBytes, sameBytes, splitBytes } from '@/wire/bytes';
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

/**
 * Gathers one frame and gives its body. With no checksum, its length is all the proof: what the two
 * bytes in front of each packet count from is not known for every firmware.
 */
export async function readBody(
  framing: Framing,
  input: PacketQueue,
  timeoutMs: number,
): Promise<Uint8Array> {
  const packets: Uint8Array[] = [];
  let hasBegun = false;
  for (let length = 0; length < 2 * LONGEST_FRAME;) {
    const packet = await input.next(timeoutMs);
    packets.push(packet);
    length += packet.length;
    for (const byte of payloadOf(framing, packet)) {
      if (byte !== END) hasBegun = true;
      else if (hasBegun) return bodyOf(framing, packets);
    }
  }
  throw new Fault('bad-reply', 'A frame has no end');
}

function payloadOf({ isWide }: Framing, packet: Uint8Array): Uint8Array {
  return isWide ? packet : packet.subarray(2);
}

function bodyOf(framing: Framing, packets: Uint8Array[]): Uint8Array {
  const isNoRepeat = (packet: Uint8Array, at: number): boolean =>
    at === 0 || !sameBytes(packet, packets[at - 1]);
  // Android can deliver each notification twice. Only numbered packets show that.
  const body =
    fittingBody(framing, packets) ??
    (framing.isWide ? null : fittingBody(framing, packets.filter(isNoRepeat)));
  if (!body) throw new Fault('bad-reply', 'A frame has the wrong header or length');
  return body;
}

function fittingBody(framing: Framing, packets: Uint8Array[]): Uint8Array | null {
  const frame = unescaped(joinBytes(packets.map((packet) => payloadOf(framing, packet))));
  const body = frame.subarray(framing.isWide ? 5 : 4);
  const due = header(framing, FROM_COMPUTER, body.length);
  return body.length > 0 && sameBytes(frame.subarray(0, due.length), due) ? body : null;
}

/** Gives the first frame that is not empty. */
function unescaped(escaped: Uint8Array): Uint8Array {
  const frame: number[] = [];
  for (let at = 0; at < escaped.length; at++) {
    let byte = escaped[at];
    if (byte === END && frame.length > 0) break;
    if (byte === END) continue;
    if (byte === ESCAPE) {
      byte = escaped[++at];
      if (byte === END || byte === ESCAPE) return new Uint8Array();
      byte = byte === ESCAPED_END ? END : byte === ESCAPED_ESCAPE ? ESCAPE : byte;
    }
    frame.push(byte);
  }
  return Uint8Array.from(frame);
}

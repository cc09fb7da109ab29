import { Fault } from '@/models/fault';
import type { CalendarTime } from '@/models/wallClock';
import type { ByteReader } from '@/wire/byteReader';
import { bits } from '@/wire/bytes';

const KIND = { scuba: 1, session: 4 };

/** A profile too begins with kind and version. */
export const COMMON = { kind: 0, majorVersion: 3, number: 0x04, startTime: 0x08, settings: 0x0c };
export const VERSION_SIZE = 4;

export const GRADIENT_FACTORS = 0x14;

/** Read through `scubaFields`. */
export const SCUBA = {
  sampleCount: 0x20,
  maxDepth: 0x22,
  averageDepth: 0x24,
  maxTemperature: 0x26,
  minTemperature: 0x28,
  isMetric: 0x34,
  surfacePressure: 0x3e,
  gasSlots: [0x54, 0x68, 0x7c, 0x90, 0xa4],
};

export const SESSION = {
  wetSeconds: 0x16,
  minTemperature: 0x20,
  maxDepth: 0x24,
  surfacePressure: 0x2c,
};

const SIZE = { session: 64, scuba: 184, sinceVersion1: 16, whenWide: 8 };
const IS_WIDE = 0x10;

/** A freedive session, as opposed to a scuba dive. */
export function isSession(header: ByteReader): boolean {
  return header.u16le(COMMON.kind) === KIND.session;
}

export function modeOf(header: ByteReader): number {
  return bits(header.u32le(COMMON.settings), 0, 4);
}

export function startOf(header: ByteReader): CalendarTime {
  const packed = header.u32le(COMMON.startTime);
  return {
    hour: bits(packed, 0, 5),
    minute: bits(packed, 5, 6),
    day: bits(packed, 11, 5),
    month: bits(packed, 16, 4),
    year: bits(packed, 20, 12),
  };
}

function widening(header: ByteReader): number {
  return header.u8(IS_WIDE) === 1 ? SIZE.whenWide : 0;
}

/** A wide header has eight more bytes before these fields. */
export function scubaFields(header: ByteReader): ByteReader {
  return header.part(widening(header));
}

/** By its kind and version. Later firmware may send more. */
export function headerSize(record: ByteReader): number {
  const kind = record.u16le(COMMON.kind);
  if (kind === KIND.session) return SIZE.session;
  if (kind !== KIND.scuba) throw new Fault('bad-record', `The header's kind ${kind} is unknown`);
  return SIZE.scuba + widening(record) + (record.u8(COMMON.majorVersion) ? SIZE.sinceVersion1 : 0);
}

/** Whether it is of a known kind, and long enough for every field that is read. */
export function isWholeHeader(header: ByteReader): boolean {
  if (header.length < SIZE.session) return false;
  const kind = header.u16le(COMMON.kind);
  return kind === KIND.scuba ? header.length >= SIZE.scuba : kind === KIND.session;
}

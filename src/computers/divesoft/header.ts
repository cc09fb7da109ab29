import type { RecordedDive } from '@/models/dive';
import { diveStart, type DiveStart } from '@/models/diveStart';
import { Fault } from '@/models/fault';
import type { DiveMode } from '@/models/sample';
import type { ByteReader } from '@/wire/byteReader';
import { bits, signedBits } from '@/wire/bytes';
import { crc16Modbus } from '@/wire/checksums';

export const ROW_SIZE = 16;

/** The computer counts its seconds from the start of 2000. */
const EPOCH_SEC = 946_684_800;
const COMMON = { signature: 0, signatureSize: 4, checksum: 4, number: 6, start: 8 } as const;
const SHORT = { timing: 12, extent: 16, maxDepth: 20, surfacePressure: 24, diluent: 26 } as const;
const LONG = {
  duration: 12,
  mode: 18,
  rowCount: 20,
  minTemperature: 24,
  maxDepth: 28,
  surfacePressure: 32,
  avgDepth: 38,
  zone: 40,
} as const;

const MODES: Partial<Record<number, DiveMode>> = {
  1: 'oc',
  2: 'ccr',
  3: 'ccr',
  4: 'freedive',
  5: 'gauge',
  6: 'scr',
  7: 'scr',
  8: 'ccr',
};

type Summary = Omit<RecordedDive, keyof DiveStart | 'samples'>;

export interface HeaderLayout {
  signature: string;
  size: number;
  /** Where the first diluent's mix is, if the header has it. */
  diluentAt?: number;
  rowCount(header: ByteReader): number;
  start(header: ByteReader): DiveStart;
  summary(header: ByteReader): Summary;
}

export const SHORT_HEADER: HeaderLayout = {
  signature: 'DivE',
  size: 32,
  diluentAt: SHORT.diluent,
  rowCount: (header) => bits(header.u32le(SHORT.extent), 0, 18),
  start: (header) => diveStart(EPOCH_SEC + header.u32le(COMMON.start)),
  summary: (header) => ({
    number: header.u16le(COMMON.number),
    mode: modeOf(bits(header.u32le(SHORT.timing), 27, 3)),
    rawDurationSec: bits(header.u32le(SHORT.timing), 0, 17),
    minTempC: signedBits(header.u32le(SHORT.extent), 18, 10) / 10,
    maxDepthM: header.u16le(SHORT.maxDepth) / 100,
    surfacePressureBar: header.u16le(SHORT.surfacePressure) / 10_000,
  }),
};

export const LONG_HEADER: HeaderLayout = {
  signature: 'DiVE',
  size: 64,
  rowCount: (header) => header.u32le(LONG.rowCount),
  start: (header) =>
    diveStart(EPOCH_SEC + header.u32le(COMMON.start), {
      offsetMin: header.s16le(LONG.zone),
      isUtc: true,
    }),
  summary: (header) => ({
    number: header.u16le(COMMON.number),
    mode: modeOf(header.u8(LONG.mode)),
    rawDurationSec: header.u32le(LONG.duration),
    minTempC: header.s16le(LONG.minTemperature) / 10,
    maxDepthM: header.u16le(LONG.maxDepth) / 100,
    avgDepthM: header.u16le(LONG.avgDepth) / 100 || null,
    surfacePressureBar: header.u16le(LONG.surfacePressure) / 10_000,
  }),
};

export function modeOf(code: number): DiveMode {
  return MODES[code] ?? 'unknown';
}

export function recordSize(header: ByteReader, layout: HeaderLayout): number {
  return layout.size + ROW_SIZE * layout.rowCount(header);
}

/** A header that fails its checksum could be wrong in any field, and plausibly so. */
export function checkedLayoutOf(record: ByteReader): HeaderLayout {
  const signature = record.ascii(COMMON.signature, COMMON.signatureSize);
  const layout = [SHORT_HEADER, LONG_HEADER].find((known) => known.signature === signature);
  if (!layout) throw new Fault('bad-record', "The record's signature is unknown");
  const checked = record.slice(COMMON.number, layout.size - COMMON.number);
  if (crc16Modbus(checked) !== record.u16le(COMMON.checksum)) {
    throw new Fault('bad-record', "The record's header fails its checksum");
  }
  return layout;
}

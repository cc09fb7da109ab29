import { diveStart, type DiveStart } from '@/models/diveStart';
import type { ByteReader } from '@/wire/byteReader';

/** The computer counts its seconds from the start of 2000, in local time. */
export const EPOCH_SEC = 946_684_800;

export const KNOWN_FORMAT = 0;
export const HEADER_SIZE = 94;
export const SAMPLE_SIZE = 4;

/** The computer's settings, with which each dive's header also begins. */
export const SETTINGS = {
  format: 0x00,
  gasSlots: 0x01,
  setpointSlots: 0x13,
  diveCount: 0x19,
  surfacePressure: 0x1e,
  gfLow: 0x21,
  gfHigh: 0x22,
  water: 0x23,
  mode: 0x2c,
} as const;

export const HEADER = {
  ...SETTINGS,
  logStart: 0x2d,
  logEnd: 0x39,
  minTemperature: 0x3d,
  maxTemperature: 0x3e,
  maxPressure: 0x43,
  avgPressure: 0x45,
  sampleCount: 0x5c,
} as const;

export function recordSize(header: ByteReader): number {
  return HEADER_SIZE + SAMPLE_SIZE * header.u16le(HEADER.sampleCount);
}

export function readStart(header: ByteReader): DiveStart {
  return diveStart(EPOCH_SEC + header.u32le(HEADER.logStart));
}

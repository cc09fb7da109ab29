import type { ByteReader } from '@/wire/byteReader';

import type { FirmwareLine } from './models';

interface Firmware {
  line: FirmwareLine;
  major: number;
  minor: number;
  patch: number;
  isBeta: boolean;
}

/** The identity and each dive's header code it alike, in two bytes. */
export function readFirmware(bytes: ByteReader, at: number, line: FirmwareLine): Firmware {
  if (line === 'classic') {
    return { line, major: bytes.u8(at), minor: bytes.u8(at + 1), patch: 0, isBeta: false };
  }
  const bits = bytes.u16le(at);
  return {
    line,
    major: bits >> 11,
    minor: (bits >> 6) & 0x1f,
    patch: (bits >> 1) & 0x1f,
    isBeta: (bits & 1) === 1,
  };
}

export function firmwareText({ line, major, minor, patch, isBeta }: Firmware): string {
  if (line === 'classic') return `${major}.${String(minor).padStart(2, '0')}`;
  return `${major}.${minor}.${patch}${isBeta ? ' beta' : ''}`;
}

export interface Quirks {
  /** The series of oxygen cells may be listed and yet never written. */
  mayOmitCells: boolean;
  tankUnitsPerBar: number;
  hasWrongDeco: boolean;
}

export function quirksOf({ line, major, minor, patch }: Firmware): Quirks {
  const isClassic = (release: number, first: number, last: number): boolean =>
    line === 'classic' && major === release && minor >= first && minor <= last;
  return {
    mayOmitCells: isClassic(3, 3, 8) || isClassic(10, 57, 63),
    tankUnitsPerBar: isClassic(10, 40, 50) ? 10 : 1,
    hasWrongDeco: line === '4-5' && (major < 1 || (major === 1 && minor === 0 && patch < 8)),
  };
}

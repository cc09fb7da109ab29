import { diveStart, type DiveStart } from '@/models/diveStart';
import type { ByteReader } from '@/wire/byteReader';

export const FIELD = { headerSize: 2, format: 3, mode: 4, profileSize: 8, start: 12, zone: 18 };
export const START_SIZE = 6;

// prettier-ignore
export const OLD = { size: 156, number: 0, duration: 20, interval: 24, maxPressure: 28, minTemp: 32, firmware: 48, surfacePressure: 56 };

/** Since the Excursion's firmware 6. Its size is the least: a header gives its own. */
// prettier-ignore
export const NEW = { size: 129, interval: 5, water: 7, duration: 19, maxPressure: 29, minTemp: 31, averagePressure: 33, surfaceTemp: 43, surfacePressure: 45, gfLow: 127, gfHigh: 128 };

const FIRMWARE_SIZE = 6;
const FIRST_VERSION_WITH_ZONE = '5B';

export function isOld(header: ByteReader): boolean {
  return header.u8(FIELD.format) === 0;
}

export function fieldsOf(header: ByteReader): typeof OLD | typeof NEW {
  return isOld(header) ? OLD : NEW;
}

export function headerSize(header: ByteReader): number {
  return isOld(header) ? OLD.size : header.u8(FIELD.headerSize);
}

export function isWholeHeader(header: ByteReader): boolean {
  return header.length >= NEW.size && header.length === headerSize(header);
}

/** Of an old header: the firmware that wrote the dive, such as `D01-4C`. */
export function firmwareOf(header: ByteReader): string {
  return header.ascii(OLD.firmware, FIRMWARE_SIZE);
}

export function startOf(header: ByteReader): DiveStart {
  const [year, month, day, hour, minute, second] = header.slice(FIELD.start, START_SIZE);
  const time = { year: 2000 + year, month, day, hour, minute, second };
  return diveStart(time, { offsetMin: offsetMinOf(header) });
}

function offsetMinOf(header: ByteReader): number | null {
  if (!isOld(header)) return header.s8(FIELD.zone) * 15;
  const hoursPlus12 = header.u8(FIELD.zone);
  // Nobody dives at -12:00, so a zero was never set.
  const hasZone = firmwareOf(header).slice(4) >= FIRST_VERSION_WITH_ZONE && hoursPlus12 !== 0;
  return hasZone ? (hoursPlus12 - 12) * 60 : null;
}

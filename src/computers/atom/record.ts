import type { RecordedGas } from '@/models/dive';
import { Fault } from '@/models/fault';
import { celsiusFromFahrenheit } from '@/models/units';
import type { ByteReader } from '@/wire/byteReader';

export const AIR_O2_PCT = 21;
const NO_TRANSMITTER = 10_000;

export function splitRecord(
  record: ByteReader,
  headSize: number,
  footSize: number,
): { body: ByteReader; foot: ByteReader } {
  const bodySize = record.length - headSize - footSize;
  if (bodySize < 0) {
    throw new Fault('bad-record', `The record is cut short: it has only ${record.length} bytes`);
  }
  return { body: record.part(headSize, bodySize), foot: record.part(headSize + bodySize) };
}

export function hasTransmitter(record: ByteReader, pressureMarkAt: number | undefined): boolean {
  return pressureMarkAt !== undefined && record.u16le(pressureMarkAt) !== NO_TRANSMITTER;
}

/** No water is at 0 °F, so that is a field that was never written. */
export function storedTempC(fahrenheit: number): number | null {
  return fahrenheit === 0 ? null : celsiusFromFahrenheit(fahrenheit);
}

/** Every slot, used or not. */
export function listGasSlots(slots: RecordedGas[]): RecordedGas[] {
  return slots.map((slot) => ({ ...slot, o2Pct: slot.o2Pct || AIR_O2_PCT }));
}

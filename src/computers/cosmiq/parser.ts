import { BOUNDS, ifWithin } from '@/models/bounds';
import type { RecordedDive } from '@/models/dive';
import { diveStart, type DiveStart } from '@/models/diveStart';
import { newSample, type DiveMode, type Sample } from '@/models/sample';
import { ByteReader } from '@/wire/byteReader';

import { HEADER, SAMPLE } from './layout';

const MODES: Partial<Record<number, DiveMode>> = { 2: 'oc', 3: 'gauge', 4: 'freedive' };
const SURFACE_MBAR_BITS = 0x1fff;
const SEA_LEVEL_BAR = 1.013;
// For sea water. What the record's own water setting means is not settled.
const METRES_PER_MBAR = 100 / (1025 * 9.80665);
const ERASED_SAMPLE = 0xffffffff;

export function parse(bytes: Uint8Array): RecordedDive {
  const record = new ByteReader(bytes, 'record');
  const header = record.part(0, HEADER.size);
  const mode = MODES[header.u8(HEADER.mode)] ?? 'unknown';
  const isInMinutes = mode !== 'freedive';
  const surfaceMbar = header.u16le(HEADER.surfaceMbar) & SURFACE_MBAR_BITS;
  const surfacePressureBar = ifWithin(surfaceMbar / 1000, BOUNDS.surfacePressureBar);
  // Every depth rests on it, so an impossible one must not shift them all.
  const zeroMbar = (surfacePressureBar ?? SEA_LEVEL_BAR) * 1000;
  return {
    ...readStart(header),
    mode,
    rawDurationSec: header.u16le(HEADER.duration) * (isInMinutes ? 60 : 1),
    durationIsWholeMinutes: isInMinutes,
    maxDepthM: (header.u16le(HEADER.greatestMbar) - zeroMbar) * METRES_PER_MBAR,
    minTempC: header.s16le(HEADER.coldestTenthsC) / 10,
    surfacePressureBar,
    gases: mode === 'oc' ? [{ o2Pct: header.u8(HEADER.o2Pct), hePct: 0 }] : [],
    samples: readSamples(record, zeroMbar),
  };
}

/** The wall clock, to the minute. */
export function readStart(header: ByteReader): DiveStart {
  return diveStart({
    year: header.u16le(HEADER.year),
    month: header.u8(HEADER.month),
    day: header.u8(HEADER.day),
    hour: header.u8(HEADER.hour),
    minute: header.u8(HEADER.minute),
  });
}

/** The end of a profile, or all of it, can be erased while the header is sound. */
function readSamples(record: ByteReader, zeroMbar: number): Sample[] {
  const intervalSec = record.u8(HEADER.intervalSec);
  if (intervalSec === 0) return [];
  const samples: Sample[] = [];
  for (let at = HEADER.size; at + SAMPLE.size <= record.length; at += SAMPLE.size) {
    if (record.u32le(at) === ERASED_SAMPLE) continue;
    const depthM = (record.u16le(at + SAMPLE.mbar) - zeroMbar) * METRES_PER_MBAR;
    const sample = newSample((samples.length + 1) * intervalSec, depthM);
    sample.tempC = record.s16le(at + SAMPLE.tenthsC) / 10;
    samples.push(sample);
  }
  return samples;
}

import { BOUNDS, isWithin } from '@/models/bounds';
import type { RecordedDive } from '@/models/dive';
import { Fault } from '@/models/fault';
import { GasTracker } from '@/models/gasTracker';
import { newSample, type DiveMode, type Sample } from '@/models/sample';
import { ByteReader } from '@/wire/byteReader';
import { bits } from '@/wire/bytes';

import { HEADER, HEADER_SIZE, KNOWN_FORMAT, readStart, recordSize, SAMPLE_SIZE } from './layout';

/** The first two are recreational and technical. */
const MODES: readonly DiveMode[] = ['oc', 'oc', 'ccr', 'gauge'];
// Recreational mode uses a preset, whose values are unknown.
const MODES_WITH_OWN_FACTORS = [1, 2];
const DENSITIES_KG_M3: readonly number[] = [1000, 1020, 1030];
const GRAVITY = 9.80665;

const INTERVAL_SEC = 10;
const SAMPLE = { depth: 0, temperature: 2, flags: 3 } as const;
const ON_THE_LOOP = 0x80;
const SETPOINT_SLOTS = 3;

export function parse(bytes: Uint8Array): RecordedDive {
  const record = new ByteReader(bytes, 'record');
  const format = record.u8(HEADER.format);
  if (format !== KNOWN_FORMAT) {
    throw new Fault('bad-record', `The record format ${format} is unknown`);
  }
  const size = recordSize(record);
  if (record.length !== size) {
    throw new Fault('bad-record', `The record has ${record.length} of ${size} bytes`);
  }
  const modeCode = record.u8(HEADER.mode);
  const mode = MODES[modeCode] ?? 'unknown';
  return {
    ...readStart(record),
    mode,
    rawDurationSec: record.u32le(HEADER.logEnd) - record.u32le(HEADER.logStart),
    minTempC: record.s8(HEADER.minTemperature),
    maxTempC: record.s8(HEADER.maxTemperature),
    surfacePressureBar: record.u16le(HEADER.surfacePressure) / 1000,
    ...readDepths(record),
    ...(MODES_WITH_OWN_FACTORS.includes(modeCode) && {
      gfLow: record.u8(HEADER.gfLow),
      gfHigh: record.u8(HEADER.gfHigh),
    }),
    ...readProfile(record, mode),
  };
}

/** The header has pressures, so its depths are unknown where the water or the air's pressure is. */
function readDepths(
  header: ByteReader,
): Pick<RecordedDive, 'salinity' | 'densityKgM3' | 'maxDepthM' | 'avgDepthM'> {
  const water = header.u8(HEADER.water);
  const densityKgM3: number | undefined = DENSITIES_KG_M3[water];
  if (!densityKgM3) return {};
  const known = { salinity: water === 0 ? 'fresh' : 'salt', densityKgM3 } as const;
  const surfaceMbar = header.u16le(HEADER.surfacePressure);
  if (!isWithin(surfaceMbar / 1000, BOUNDS.surfacePressureBar)) return known;
  const depthAt = (at: number): number =>
    ((header.u16le(at) - surfaceMbar) * 100) / (densityKgM3 * GRAVITY);
  return {
    ...known,
    maxDepthM: depthAt(HEADER.maxPressure),
    avgDepthM: depthAt(HEADER.avgPressure),
  };
}

/** The gases are the slots that the samples use, in order of first use. */
function readProfile(record: ByteReader, mode: DiveMode): Pick<RecordedDive, 'gases' | 'samples'> {
  const tracker = new GasTracker([], mode);
  const { gases } = tracker;
  const usedSlots: number[] = [];
  const samples: Sample[] = [];
  for (let at = HEADER_SIZE; at < record.length; at += SAMPLE_SIZE) {
    const tSec = (samples.length + 1) * INTERVAL_SEC;
    const sample = newSample(tSec, record.u16le(at + SAMPLE.depth) / 10);
    sample.tempC = record.s8(at + SAMPLE.temperature);
    const flags = record.u8(at + SAMPLE.flags);
    const slot = bits(flags, 2, 3);
    if (!usedSlots.includes(slot)) {
      usedSlots.push(slot);
      const mixAt = HEADER.gasSlots + 2 * slot;
      gases.push({ o2Pct: record.u8(mixAt), hePct: record.u8(mixAt + 1) });
    }
    const gasIndex = usedSlots.indexOf(slot);
    tracker.switchTo(sample, gasIndex);
    if (flags & ON_THE_LOOP) {
      gases[gasIndex].isDiluent = true;
      sample.setpointBar = readSetpoint(record, bits(flags, 5, 2));
    }
    if (mode === 'ccr') tracker.switchMode(sample, flags & ON_THE_LOOP ? 'ccr' : 'oc');
    samples.push(sample);
  }
  return { gases, samples };
}

function readSetpoint(header: ByteReader, slot: number): number | null {
  return slot < SETPOINT_SLOTS ? header.u8(HEADER.setpointSlots + slot) / 100 : null;
}

import type { RecordedDive } from '@/models/dive';
import { Fault } from '@/models/fault';
import { GasTracker } from '@/models/gasTracker';
import { newSample, type DiveMode, type Sample } from '@/models/sample';
import { ByteReader } from '@/wire/byteReader';

import {
  HEADER,
  HEADER_SIZE,
  isHeaderOf,
  isRowOf,
  readStart,
  recordSize,
  ROW,
  ROW_SIZE,
  ROW_TYPE,
  SAMPLE,
} from './rows';

const MODES: Partial<Record<number, DiveMode>> = { 1: 'oc', 2: 'gauge', 3: 'freedive' };

export function parse(record: Uint8Array): RecordedDive {
  const bytes = new ByteReader(record, 'record');
  const number = bytes.u32le(ROW.number);
  if (!isHeaderOf(bytes, number)) throw new Fault('bad-record', 'The header is damaged');
  return {
    number,
    ...readStart(bytes),
    mode: MODES[bytes.u8(HEADER.mode)] ?? 'unknown',
    rawDurationSec: bytes.u32le(HEADER.duration),
    maxDepthM: bytes.u16le(HEADER.maxDepth) / 100,
    avgDepthM: bytes.u16le(HEADER.avgDepth) / 100 || null,
    minTempC: bytes.s16le(HEADER.minTemp) / 100,
    maxTempC: bytes.s16le(HEADER.maxTemp) / 100,
    decoModel: 'Bühlmann',
    ...readProfile(bytes.part(0, recordSize(bytes)), number),
  };
}

/** A damaged row costs only its own sample. The last one may repeat the time before it. */
function readProfile(
  rows: ByteReader,
  number: number,
): Pick<RecordedDive, 'samples' | 'gases' | 'gfLow' | 'gfHigh'> {
  const samples: Sample[] = [];
  const breathed = new GasTracker();
  let gfLow = 0;
  let gfHigh = 0;
  for (let at = HEADER_SIZE; at < rows.length; at += ROW_SIZE) {
    if (!isRowOf(rows, at, ROW_TYPE.sample, number)) continue;
    const sample = readSample(rows, at);
    breathed.switchToMix(sample, { o2Pct: rows.u8(at + SAMPLE.oxygen), hePct: 0 });
    if (gfLow === 0 && gfHigh === 0) {
      gfLow = rows.u8(at + SAMPLE.gfLow);
      gfHigh = rows.u8(at + SAMPLE.gfHigh);
    }
    samples.push(sample);
  }
  return { samples, gases: breathed.gases, gfLow: gfLow || null, gfHigh: gfHigh || null };
}

function readSample(rows: ByteReader, at: number): Sample {
  const sample = newSample(rows.u32le(at + SAMPLE.time), rows.u16le(at + SAMPLE.depth) / 100);
  sample.tempC = rows.s16le(at + SAMPLE.temp) / 100;
  sample.cnsPct = rows.u16le(at + SAMPLE.cns);
  const stopDepthM = rows.u16le(at + SAMPLE.stopDepth) / 100;
  const countdownSec = rows.u16le(at + SAMPLE.countdown);
  if (stopDepthM > 0) {
    sample.stopKind = 'deco';
    sample.stopDepthM = sample.ceilingM = stopDepthM;
    sample.stopTimeSec = rows.u16le(at + SAMPLE.stopTime);
    sample.ttsSec = countdownSec || null;
  } else {
    sample.ndlSec = countdownSec;
  }
  const bar = rows.u16le(at + SAMPLE.pressure);
  if (bar > 0) sample.tankPressures = [{ tankIndex: 0, bar }];
  return sample;
}

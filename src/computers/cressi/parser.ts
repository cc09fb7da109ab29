import type { RecordedDive, RecordedGas } from '@/models/dive';
import { diveStart } from '@/models/diveStart';
import { Fault } from '@/models/fault';
import { ByteReader } from '@/wire/byteReader';

import { ENTRY, formatOf, indexLayoutOf, NAMEPLATE, readStart, type Format } from './formats';
import { readSamples } from './samples';
import { findSummary, FREEDIVE_SESSION, type Summary } from './summary';

const SECONDS_BY_RATE: Partial<Record<number, number>> = { 1: 0.5, 2: 1, 3: 2, 4: 5 };
const SESSION_INTERVAL_SEC = 2;
const USUAL_INTERVAL_SEC = 5;

export function parse(record: Uint8Array): RecordedDive {
  const { format, modeCode, body } = unwrap(new ByteReader(record, 'record'));
  const summary = findSummary(body.bytes, format, modeCode);
  const { meanDepth, airPressure, rate } = summary;
  const gases = listGases(body, summary);
  const intervalSec =
    SECONDS_BY_RATE[rate === undefined ? 0 : body.u8(rate)] ??
    (modeCode === FREEDIVE_SESSION ? SESSION_INTERVAL_SEC : USUAL_INTERVAL_SEC);
  const wordBytes = Math.min(2 * body.u16le(summary.wordCount), body.length - summary.size);
  return {
    number: body.u16le(ENTRY.number),
    ...diveStart(readStart(body.part(indexLayoutOf(format).startInBody))),
    mode: summary.mode,
    rawDurationSec: body.u16le(summary.duration),
    maxDepthM: body.u16le(summary.maxDepth) / 10,
    avgDepthM: meanDepth === undefined ? null : body.u16le(meanDepth) / 10,
    minTempC: body.s16le(summary.minTemp) / 10,
    surfacePressureBar: airPressure === undefined ? null : body.u16le(airPressure) / 1000 || null,
    gases,
    samples: readSamples(body.part(summary.size, wordBytes), summary.format, intervalSec, gases),
  };
}

/** A record is two sizes, then the computer's nameplate, the dive's index entry and its body. */
function unwrap(record: ByteReader): { format: Format; modeCode: number; body: ByteReader } {
  const nameplate = record.part(2, record.u8(0));
  const entry = record.part(2 + nameplate.length, record.u8(1));
  const format = formatOf(nameplate.u16le(NAMEPLATE.firmware));
  if (entry.length !== indexLayoutOf(format).entrySize) {
    throw new Fault('bad-record', `Format ${format} has no index entry of ${entry.length} bytes`);
  }
  const body = record.part(2 + nameplate.length + entry.length);
  return { format, modeCode: entry.u8(ENTRY.mode), body };
}

/** A slot with no oxygen is switched off, and so are those after it. */
function listGases(body: ByteReader, { oxygen = [] }: Summary): RecordedGas[] {
  const slots = oxygen.map((at) => ({ o2Pct: body.u8(at), hePct: 0 }));
  const firstOff = slots.findIndex(({ o2Pct }) => o2Pct === 0);
  return firstOff < 0 ? slots : slots.slice(0, firstOff);
}

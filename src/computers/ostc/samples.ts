import { Fault } from '@/models/fault';
import { newSample, type DiveMode, type Sample } from '@/models/sample';
import type { ByteReader } from '@/wire/byteReader';

import { readEvents, setpointOf } from './events';
import type { Quirks } from './firmware';
import type { GasLog } from './gases';
import {
  BARE_RECORD_SIZE,
  END_MARK_SIZE,
  hasEndMark,
  HEADER,
  HEADER_SIZE,
  PROFILE,
  recordSize,
  STUB_RECORD_SIZE,
} from './layout';
import { SeriesReader } from './series';

const SAMPLE = { depth: 0, flags: 2, body: 3 } as const;
const BODY_SIZE = 0x7f;
const HAS_EVENTS = 0x80;

/** A dive whose profile was overwritten still has its header. One that lost bytes is refused. */
export function hasProfile(record: ByteReader): boolean {
  const { length } = record;
  if (length === HEADER_SIZE) return false;
  if (!hasEndMark(record)) throw new Fault('bad-record', 'The profile has no end mark');
  if (length === BARE_RECORD_SIZE || length === STUB_RECORD_SIZE) return false;
  const missing = recordSize(record.u24le(HEADER.length)) - length;
  if (missing > 0) throw new Fault('bad-record', `The profile lacks ${missing} bytes`);
  return true;
}

/** Throws a `bad-record` if the profile does not hold together. */
export function readSamples(
  record: ByteReader,
  mode: DiveMode,
  quirks: Quirks,
  gases: GasLog,
): Sample[] {
  const intervalSec = record.u8(PROFILE.interval);
  if (intervalSec === 0) throw new Fault('bad-record', 'The sample interval is zero');
  const series = new SeriesReader(record, quirks, gases);
  const samples: Sample[] = [];
  const { bytes } = record;
  const endMarkAt = record.length - END_MARK_SIZE;
  let at = series.listEnd;
  for (let number = 1; at < endMarkAt; number++) {
    const sample = newSample(number * intervalSec, record.u16le(at + SAMPLE.depth) / 100);
    const flags = bytes[at + SAMPLE.flags];
    at += SAMPLE.body;
    const end = at + (flags & BODY_SIZE);
    if (end > endMarkAt) throw new Fault('bad-record', `Sample ${number} runs into the end mark`);
    if (number === 1) {
      gases.start(sample);
      sample.cnsPct = record.u16le(HEADER.startCns);
      if (mode === 'ccr') sample.setpointBar = setpointOf(record.u8(HEADER.firstSetpoint));
    }
    if (flags & HAS_EVENTS) {
      const events = readEvents(record.part(at, end - at), sample, gases);
      at += events.at;
      // The series come last, so they can still be found from the end.
      if (events.hasUnknownData) at = Math.max(at, end - series.sizeIn(number));
    }
    if (series.read(sample, number, at, end) > end) {
      throw new Fault('bad-record', `Sample ${number} is too short for its data`);
    }
    samples.push(sample);
    at = end;
  }
  if (at > endMarkAt) throw new Fault('bad-record', 'The list of series runs into the end mark');
  return samples;
}

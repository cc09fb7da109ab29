import type { RecordedDive, RecordedGas, Salinity } from '@/models/dive';
import { diveStart, type DiveStart } from '@/models/diveStart';
import { METRES_PER_FOOT } from '@/models/units';
import { ByteReader } from '@/wire/byteReader';

import { reachesDepth, readFreedive } from '../atom/freedive';
import { requireModel } from '../atom/models';
import { hasTransmitter, listGasSlots, splitRecord, storedTempC } from '../atom/record';
import { readSampleStream } from '../atom/sampleStream';
import type { ParseContext } from '../family';
import { FEET_PER_DEPTH_STEP, type RecordLayout } from './layouts';
import { MODELS } from './models';

const FOOT_SIZE = 16;
const FOOT_MAX_DEPTH_AT = 4;
const HOUR_AND_MODE_AT = 1;
const INTERVALS_SEC = [2, 15, 30, 60];
const FREEDIVE_MODE = 2;
// The first that is set gives one, two or three gases.
const GAS_COUNT_FLAGS = [0x04, 0x08, 0x10];

export function parse(bytes: Uint8Array, { modelNumber }: ParseContext): RecordedDive {
  const { layout } = requireModel(MODELS, modelNumber, 'bad-record');
  const record = new ByteReader(bytes, 'record');
  const { body, foot } = splitRecord(record, layout.headSize, FOOT_SIZE);
  const maxDepthM =
    (foot.u16le(FOOT_MAX_DEPTH_AT) & 0x0fff) * FEET_PER_DEPTH_STEP * METRES_PER_FOOT;
  const summary = {
    ...readStart(record, layout),
    maxDepthM: maxDepthM || null,
    minTempC: layout.minTempAt === undefined ? null : storedTempC(foot.u8(layout.minTempAt)),
    salinity: readWater(record, layout),
  };

  // These bits are the mode on cabled models. Here that is a guess, so the depths must bear it out.
  if (layout.mayHoldMode && ((record.u8(HOUR_AND_MODE_AT) >> 5) & 0x03) === FREEDIVE_MODE) {
    const profile = readFreedive(body, FEET_PER_DEPTH_STEP);
    if (reachesDepth(profile, maxDepthM)) return { ...summary, ...profile, mode: 'freedive' };
  }

  const gases = readGases(record, layout);
  const profile = readSampleStream(body, {
    format: layout.format,
    intervalSec: INTERVALS_SEC[record.u8(layout.rateAt) & 0x03],
    gases,
    hasTransmitter: hasTransmitter(record, layout.pressureMarkAt),
    startTempF: record.u8(layout.headSize - 1),
  });
  return { ...summary, ...profile, mode: 'oc', gases };
}

/** The index entry is enough. */
export function readStart(record: ByteReader, layout: RecordLayout): DiveStart {
  const date = layout.readDate(record);
  const isAfternoon = record.u8(HOUR_AND_MODE_AT) >= 0x80;
  const hour = (record.bcd(HOUR_AND_MODE_AT, 0x1f) % 12) + (isAfternoon ? 12 : 0);
  return diveStart({ ...date, year: 2000 + date.year, hour });
}

function readWater(record: ByteReader, { waterAt }: RecordLayout): Salinity | null {
  if (waterAt === undefined) return null;
  return record.u8(waterAt) & 0x80 ? 'fresh' : 'salt';
}

function readGases(record: ByteReader, { oxygenAt, gasCountAt }: RecordLayout): RecordedGas[] {
  const flags = gasCountAt === undefined ? 0 : record.u8(gasCountAt);
  const count = GAS_COUNT_FLAGS.findIndex((flag) => flags & flag) + 1 || oxygenAt.length;
  return listGasSlots(oxygenAt.slice(0, count).map((at) => ({ o2Pct: record.u8(at), hePct: 0 })));
}

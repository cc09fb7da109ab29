import type { RecordedDive, RecordedGas, Salinity } from '@/models/dive';
import { diveStart, type DiveStart } from '@/models/diveStart';
import type { DiveMode } from '@/models/sample';
import { METRES_PER_FOOT } from '@/models/units';
import { ByteReader } from '@/wire/byteReader';

import { reachesDepth, readFreedive } from '../atom/freedive';
import { requireModel } from '../atom/models';
import { AIR_O2_PCT, hasTransmitter, listGasSlots, splitRecord, storedTempC } from '../atom/record';
import { readSampleStream, type RecordedProfile } from '../atom/sampleStream';
import type { ParseContext } from '../family';
import {
  FAHRENHEIT_PER_STEP,
  FEET_PER_DEPTH_STEP,
  type ModeLayout,
  type RecordLayout,
} from './layouts';
import { MODELS } from './models';

const START_TIME_AT = 3;
const FOOT = { maxDepth: 10, avgDepth: 12 };
const ERASED = 0xffff;
const METRES_PER_DEPTH_STEP = FEET_PER_DEPTH_STEP * METRES_PER_FOOT;

export function parse(bytes: Uint8Array, { modelNumber }: ParseContext): RecordedDive {
  const { layout } = requireModel(MODELS, modelNumber, 'bad-record');
  const record = new ByteReader(bytes, 'record');
  const { body, foot } = splitRecord(record, layout.headSize, layout.footSize);
  const modeLayout = layout.modes.at(record.u8(layout.modeAt)) ?? layout.unknownMode;
  const { mode } = modeLayout;
  const gases = readGases(record, layout, modeLayout);
  const maxDepthM = foot.u16le(FOOT.maxDepth) * METRES_PER_DEPTH_STEP;
  const readStream = (): RecordedProfile =>
    readSampleStream(body, {
      format: layout.format,
      intervalSec: record.u8(layout.intervalAt),
      gases,
      hasTransmitter: hasTransmitter(record, layout.pressureMarkAt),
    });
  const profile =
    mode === 'freedive' ? readEitherFreedive(body, readStream, maxDepthM) : readStream();
  return {
    ...readStart(record),
    mode,
    salinity: readWater(record, layout),
    maxDepthM: maxDepthM || null,
    avgDepthM: foot.u16le(FOOT.avgDepth) * METRES_PER_DEPTH_STEP || null,
    gases,
    ...readDecoModel(record, layout, mode),
    ...profile,
    ...readSummary(foot, layout, profile),
  };
}

/** No real freedive has been seen. It is taken for depths alone, unless only the usual samples fit. */
function readEitherFreedive(
  body: ByteReader,
  readStream: () => RecordedProfile,
  maxDepthM: number,
): RecordedProfile {
  const depthsOnly = readFreedive(body, FEET_PER_DEPTH_STEP);
  if (reachesDepth(depthsOnly, maxDepthM)) return depthsOnly;
  const usual = readStream();
  return reachesDepth(usual, maxDepthM) ? usual : depthsOnly;
}

/** The index entry is enough. */
export function readStart(record: ByteReader): DiveStart {
  const [hour, minute, day, month, year] = record.slice(START_TIME_AT, 5);
  return diveStart({ year: 2000 + year, month, day, hour, minute });
}

function readWater(record: ByteReader, { waterAt }: RecordLayout): Salinity | null {
  if (waterAt === undefined) return null;
  return record.u8(waterAt) & 0x01 ? 'fresh' : 'salt';
}

function readDecoModel(
  record: ByteReader,
  { gradientFactorsAt }: RecordLayout,
  mode: DiveMode,
): Pick<RecordedDive, 'decoModel' | 'gfLow' | 'gfHigh'> {
  if (gradientFactorsAt === undefined || mode === 'gauge') return {};
  const [gfLow, gfHigh] = record.slice(gradientFactorsAt, 2);
  return { decoModel: 'Bühlmann', gfLow: gfLow || null, gfHigh: gfHigh || null };
}

function readSummary(
  foot: ByteReader,
  { summary }: RecordLayout,
  sampled: RecordedProfile,
): Partial<RecordedDive> {
  if (!summary) return {};
  const durationSec = foot.u16le(summary.durationAt);
  return {
    rawDurationSec:
      durationSec === 0 || durationSec === ERASED ? sampled.rawDurationSec : durationSec,
    minTempC: storedTempC(foot.u16le(summary.minTempAt) * FAHRENHEIT_PER_STEP),
    maxTempC: storedTempC(foot.u16le(summary.maxTempAt) * FAHRENHEIT_PER_STEP),
  };
}

function readGases(
  record: ByteReader,
  { airAlias }: RecordLayout,
  { mode, gases }: ModeLayout,
): RecordedGas[] {
  if (!gases) return [];
  const { count, oxygenAt, heliumAt } = gases;
  return listGasSlots(
    Array.from(record.slice(oxygenAt, count), (oxygen, slot) => ({
      o2Pct: oxygen === airAlias ? AIR_O2_PCT : oxygen,
      hePct: heliumAt === undefined ? 0 : record.u8(heliumAt + slot),
      isDiluent: mode === 'ccr',
    })),
  );
}

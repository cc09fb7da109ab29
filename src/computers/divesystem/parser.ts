import { deepestM } from '@/models/deepest';
import type { RecordedDive } from '@/models/dive';
import { diveStart, type DiveStart } from '@/models/diveStart';
import { ByteReader } from '@/wire/byteReader';

import type { ParseContext } from '../family';
import { offsetOfZone } from '../zoneTable';
import {
  EPOCH_SEC,
  isApos3,
  LONG_RECORD_SIZE,
  RECORD,
  SHORT_RECORD_SIZE,
  SUMMARY,
  SUMMARY_SIZE,
} from './layout';
import { SampleLog } from './samples';

const BUHLMANN = 'Bühlmann';
const VPM = 'VPM';
/** By algorithm code. Which Bühlmann variant a code means is disputed, so none is named. */
const NEWER_ALGORITHMS = [BUHLMANN, BUHLMANN, BUHLMANN, VPM];
const OLDER_ALGORITHMS = [BUHLMANN, VPM, BUHLMANN];
const NEWER_MODELS = { first: 0x60, last: 0xfff };
const TRAILER_MARK = 0x33cccc33;

export function parse(dive: Uint8Array, context: ParseContext): RecordedDive {
  const bytes = new ByteReader(dive, 'record');
  const summary = bytes.part(0, SUMMARY_SIZE);
  const isFromApos3 = isApos3(summary.u32le(SUMMARY.firmware));
  // A computer that was updated after the dive sends its old records at the new size.
  const longSize = SUMMARY_SIZE + LONG_RECORD_SIZE * summary.u16le(SUMMARY.recordCount);
  const recordSize =
    isFromApos3 && bytes.length !== longSize ? SHORT_RECORD_SIZE : LONG_RECORD_SIZE;
  const { samples, gases, mode, firstRecord } = new SampleLog(bytes, recordSize, isFromApos3);
  // Samples are 10 s apart and can miss the deepest point.
  const maxDepthM = Math.max(
    deepestM(samples),
    isFromApos3 ? 0 : summary.u16le(SUMMARY.maxDepth) / 100,
  );
  return {
    number: firstRecord && readDiveNumber(firstRecord),
    ...readStart(summary, context.assumeOffsetMin),
    mode,
    // Of the last two, in case the last one's time is garbled.
    rawDurationSec: Math.max(0, ...samples.slice(-2).map(({ tSec }) => tSec)),
    maxDepthM,
    avgDepthM: isFromApos3 ? null : summary.u16le(SUMMARY.avgDepth) / 100 || null,
    surfacePressureBar: summary.u16le(SUMMARY.airPressure) / 10_000 || null,
    salinity: summary.u8(SUMMARY.water) === 0 ? 'salt' : 'fresh',
    ...(firstRecord && readDecoSettings(firstRecord, context.modelNumber)),
    gases,
    samples,
  };
}

export function readStart(
  summary: ByteReader,
  assumeOffsetMin: ParseContext['assumeOffsetMin'],
): DiveStart {
  const isFromApos3 = isApos3(summary.u32le(SUMMARY.firmware));
  const utcSec = EPOCH_SEC + summary.u32le(SUMMARY.start);
  const recordedOffsetMin = isFromApos3 ? null : offsetOfZone(summary.u8(SUMMARY.doubledZone) / 2);
  const offsetMin = recordedOffsetMin ?? assumeOffsetMin(utcSec);
  return diveStart(utcSec, { offsetMin, isUtc: true });
}

/** The trailer is known from one firmware only, so its mark must vouch for the number. */
function readDiveNumber(record: ByteReader): number | null {
  const hasTrailer =
    record.length === LONG_RECORD_SIZE && record.u32le(RECORD.trailerMark) === TRAILER_MARK;
  return hasTrailer ? record.u16le(RECORD.diveNumber) : null;
}

function readDecoSettings(
  record: ByteReader,
  modelNumber: number,
): Pick<RecordedDive, 'decoModel' | 'gfLow' | 'gfHigh'> {
  const isNewer = modelNumber >= NEWER_MODELS.first && modelNumber <= NEWER_MODELS.last;
  const decoModel = (isNewer ? NEWER_ALGORITHMS : OLDER_ALGORITHMS)[record.u8(RECORD.algorithm)];
  if (decoModel !== BUHLMANN) return { decoModel };
  return {
    decoModel,
    gfLow: record.u8(RECORD.gfLow) || null,
    gfHigh: record.u8(RECORD.gfHigh) || null,
  };
}

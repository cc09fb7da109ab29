import type { RecordedDive, RecordedGas } from '@/models/dive';
import { Fault } from '@/models/fault';
import { METRES_PER_FOOT } from '@/models/units';
import { secondsOf, wallClock, type WallClock } from '@/models/wallClock';
import { ByteReader } from '@/wire/byteReader';

import { reachesDepth, readFreedive } from '../atom/freedive';
import { requireModel } from '../atom/models';
import { AIR_O2_PCT, hasTransmitter, listGasSlots, splitRecord } from '../atom/record';
import { readSampleStream, type RecordedProfile } from '../atom/sampleStream';
import type { ParseContext } from '../family';
import { FEET_PER_DEPTH_STEP, type ModeLayout, type RecordLayout } from './layouts';
import { MODELS } from './models';

const START_TIME_AT = 3;
const FOOT = { maxDepth: 10, avgDepth: 12 };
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
      gasCount: gases.length,
      hasTransmitter: hasTransmitter(record, layout.pressureMarkAt),
    });
  return {
    startTime: readStartTime(record),
    mode,
    salinity: record.u8(layout.waterAt) & 0x01 ? 'fresh' : 'salt',
    maxDepthM: maxDepthM || null,
    avgDepthM: foot.u16le(FOOT.avgDepth) * METRES_PER_DEPTH_STEP || null,
    gases,
    ...(mode === 'freedive' ? readEitherFreedive(body, readStream, maxDepthM) : readStream()),
  };
}

/** No real freedive has been seen, so the greatest depth picks between the two likely layouts. */
function readEitherFreedive(
  body: ByteReader,
  readStream: () => RecordedProfile,
  maxDepthM: number,
): RecordedProfile {
  const depthsOnly = readFreedive(body, FEET_PER_DEPTH_STEP);
  if (reachesDepth(depthsOnly, maxDepthM)) return depthsOnly;
  const usual = readStream();
  if (reachesDepth(usual, maxDepthM)) return usual;
  throw new Fault('bad-record', 'The freedive is in an unknown layout');
}

function readStartTime(record: ByteReader): WallClock {
  const [hour, minute, day, month, year] = record.slice(START_TIME_AT, 5);
  return wallClock(secondsOf({ year: 2000 + year, month, day, hour, minute }));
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

import type { RecordedDive } from '@/models/dive';
import { diveStart, type DiveStart } from '@/models/diveStart';
import { Fault, isFault } from '@/models/fault';
import type { DiveMode } from '@/models/sample';
import { ByteReader } from '@/wire/byteReader';
import { hex } from '@/wire/bytes';

import type { ParseContext } from '../family';
import { quirksOf, readFirmware } from './firmware';
import { GasLog } from './gases';
import { HEADER, HEADER_SIZE, stampOf } from './layout';
import { lineOf } from './models';
import { hasProfile, readSamples } from './samples';

const FORMAT = { stampedAtEnd: 0x23, stampedAtStart: 0x24 } as const;
const MODES: readonly DiveMode[] = ['oc', 'ccr', 'gauge', 'freedive', 'scr'];
const DECO_MODEL = { buhlmann: 0, buhlmannWithGf: 1, vpm: 2 } as const;
const BUHLMANN = 'Bühlmann ZH-L16';
const HIGHEST_SALINITY = 4;

type Profile = Pick<RecordedDive, 'gases' | 'tanks' | 'samples'>;

export function parse(
  bytes: Uint8Array,
  { modelNumber }: Pick<ParseContext, 'modelNumber'>,
): RecordedDive {
  const record = new ByteReader(bytes, 'record');
  const header = record.part(0, HEADER_SIZE);
  return {
    number: header.u16le(HEADER.counter),
    ...readStart(header),
    mode: modeOf(header),
    rawDurationSec: header.u16le(HEADER.diveMinutes) * 60 + header.u8(HEADER.diveSeconds),
    maxDepthM: header.u16le(HEADER.maxDepth) / 100,
    avgDepthM: header.u16le(HEADER.avgDepth) / 100 || null,
    minTempC: header.s16le(HEADER.minTemperature) / 10,
    surfacePressureBar: header.u16le(HEADER.surfacePressure) / 1000 || null,
    ...readWater(header),
    ...readDecoSettings(header),
    ...readProfileIfSound(record, modelNumber),
  };
}

/** Throws a `bad-record` if the profile does not hold together. */
export function readProfile(record: ByteReader, modelNumber: number): Profile {
  const line = lineOf(modelNumber);
  const mode = modeOf(record);
  const gases = new GasLog(record, mode, line);
  const quirks = quirksOf(readFirmware(record, HEADER.firmware, line));
  const samples = hasProfile(record) ? readSamples(record, mode, quirks, gases) : [];
  return { ...gases.finish(), samples };
}

/** One wrong count garbles the samples long before it shows, so none of a broken profile is kept. */
function readProfileIfSound(record: ByteReader, modelNumber: number): Profile {
  if (!hasProfile(record)) return readProfile(record, modelNumber);
  try {
    return readProfile(record, modelNumber);
  } catch (error) {
    if (!isFault(error, 'bad-record')) throw error;
    return readProfile(record.part(0, HEADER_SIZE), modelNumber);
  }
}

function modeOf(header: ByteReader): DiveMode {
  return MODES[header.u8(HEADER.mode)] ?? 'unknown';
}

function readStart(header: ByteReader): DiveStart {
  const format = header.u8(HEADER.format);
  if (format !== FORMAT.stampedAtStart && format !== FORMAT.stampedAtEnd) {
    throw new Fault('bad-record', `The record format ${hex(format)} is unknown`);
  }
  const wholeMinutesSec = Math.floor(header.u16le(HEADER.totalSeconds) / 60) * 60;
  const shiftSec = format === FORMAT.stampedAtEnd ? -wholeMinutesSec : 0;
  return diveStart(stampOf(header.slice(HEADER.time)), { shiftSec });
}

function readWater(header: ByteReader): Pick<RecordedDive, 'salinity' | 'densityKgM3'> {
  const percent = header.u8(HEADER.salinity);
  if (percent > HIGHEST_SALINITY) return {};
  return { salinity: percent === 0 ? 'fresh' : 'salt', densityKgM3: 1000 + 10 * percent };
}

function readDecoSettings(
  header: ByteReader,
): Pick<RecordedDive, 'decoModel' | 'gfLow' | 'gfHigh'> {
  switch (header.u8(HEADER.decoModel)) {
    case DECO_MODEL.buhlmann:
      return { decoModel: BUHLMANN, gfLow: 100, gfHigh: 100 };
    case DECO_MODEL.buhlmannWithGf:
      return {
        decoModel: BUHLMANN,
        gfLow: header.u8(HEADER.gfLow),
        gfHigh: header.u8(HEADER.gfHigh),
      };
    case DECO_MODEL.vpm:
      return { decoModel: `VPM +${header.u8(HEADER.vpmConservatism)}` };
    default:
      return {};
  }
}

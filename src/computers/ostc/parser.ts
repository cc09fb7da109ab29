import type { RecordedDive } from '@/models/dive';
import { Fault } from '@/models/fault';
import type { DiveMode } from '@/models/sample';
import { secondsOf, wallClock, type WallClock } from '@/models/wallClock';
import { ByteReader } from '@/wire/byteReader';
import { hex } from '@/wire/bytes';

import type { ParseContext } from '../family';
import { quirksOf, readFirmware } from './firmware';
import { GasLog } from './gases';
import { HEADER, HEADER_SIZE } from './layout';
import { lineOf } from './models';
import { readSamples } from './samples';

const FORMAT = { stampedAtEnd: 0x23, stampedAtStart: 0x24 } as const;
const MODES: readonly DiveMode[] = ['oc', 'ccr', 'gauge', 'freedive', 'scr'];
const DECO_MODEL = { buhlmann: 0, buhlmannWithGf: 1, vpm: 2 } as const;
const BUHLMANN = 'Bühlmann ZH-L16';
const HIGHEST_SALINITY = 4;

export function parse(
  bytes: Uint8Array,
  { modelNumber }: Pick<ParseContext, 'modelNumber'>,
): RecordedDive {
  const record = new ByteReader(bytes, 'record');
  const header = record.part(0, HEADER_SIZE);
  const startTime = readStartTime(header);
  const line = lineOf(modelNumber);
  const mode = MODES[header.u8(HEADER.mode)] ?? 'unknown';
  const gases = new GasLog(header, mode, line);
  const quirks = quirksOf(readFirmware(header, HEADER.firmware, line));
  const samples = readSamples(record, mode, quirks, gases);
  return {
    number: header.u16le(HEADER.counter),
    startTime,
    mode,
    rawDurationSec: header.u16le(HEADER.diveMinutes) * 60 + header.u8(HEADER.diveSeconds),
    maxDepthM: header.u16le(HEADER.maxDepth) / 100,
    avgDepthM: header.u16le(HEADER.avgDepth) / 100 || null,
    minTempC: header.s16le(HEADER.minTemperature) / 10,
    surfacePressureBar: header.u16le(HEADER.surfacePressure) / 1000 || null,
    ...readWater(header),
    ...readDecoSettings(header),
    ...gases.finish(),
    samples,
  };
}

function readStartTime(header: ByteReader): WallClock {
  const format = header.u8(HEADER.format);
  if (format !== FORMAT.stampedAtStart && format !== FORMAT.stampedAtEnd) {
    throw new Fault('bad-record', `The record format ${hex(format)} is unknown`);
  }
  const [year, month, day, hour, minute] = header.slice(HEADER.time, 5);
  const stampSec = secondsOf({ year: 2000 + year, month, day, hour, minute });
  if (format === FORMAT.stampedAtStart) return wallClock(stampSec);
  return wallClock(stampSec - Math.floor(header.u16le(HEADER.totalSeconds) / 60) * 60);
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

import type { RecordedDive, RecordedGas, Salinity } from '@/models/dive';
import { diveStart } from '@/models/diveStart';
import { Fault } from '@/models/fault';
import { addEvent, newSample } from '@/models/sample';
import type { ByteReader } from '@/wire/byteReader';
import { signedBits } from '@/wire/bytes';

import { DipLog } from '../dips';
import { PUCK_PRO } from '../models';
import { averageDepthM, readTanks, ScubaLog, USUAL_TIME_OUT_SEC } from '../scuba';
import {
  depthsPerSecond,
  LENGTH_SIZE,
  MODE,
  PRESSURE,
  readTrailer,
  startOf,
  type FreediveLayout,
  type Trailer,
} from './layout';

const FIELD = { gases: 0x10, averageDepth: 0x26, tankPressures: 0x5c, tankSizes: 0x68 };
const SETTING = { freshWater: 0x10, metric: 0x100, apneaDensity: 0x3f };
const SAMPLE = { depth: 0, temperatureAndGas: 2, alarms: 6 };
const DIP = { maxDepth: 0, wetSeconds: 2, restSeconds: 4 };
const SLOTS = [0, 1, 2];
const INTERVALS_SEC = [1, 5, 10, 20];
const GAS_IS_OFF = 0x80;
const FAST_ASCENT = 0x08;
const FRESH_WATER_KG_M3 = 1000;

type Body = Omit<RecordedDive, 'startTime'>;

export function parseFlashRecord(record: ByteReader, modelNumber: number): RecordedDive {
  const trailer = readTrailer(record, modelNumber);
  if (trailer?.recordLength !== record.length || record.u32le(0) !== record.length) {
    throw new Fault('bad-record', "The record's length disagrees with its trailer");
  }
  const { layout, fields } = trailer;
  const rows = record.part(LENGTH_SIZE, record.length - LENGTH_SIZE - layout.trailerSize);
  const temperatures = [0, 2].map((at) => fields.s16le(layout.temperatures + at) / 10);
  const isSession = layout.kind === 'free' || layout.kind === 'apnea';
  const surfaceMbar = fields.u16le(layout.surfacePressure) / (isSession ? 1 : 8);
  return {
    ...diveStart(startOf(trailer)),
    maxDepthM: fields.u16le(layout.maxDepth) / 10,
    minTempC: Math.min(...temperatures),
    maxTempC: Math.max(...temperatures),
    surfacePressureBar: surfaceMbar / 1000 || null,
    ...readWater(trailer),
    ...(isSession
      ? readSession(rows, { ...trailer, layout })
      : trailer.mode === MODE.freedive
        ? readDips(rows, trailer)
        : readScuba(rows, trailer, modelNumber === PUCK_PRO)),
  };
}

function readWater({ layout, fields }: Trailer): { salinity: Salinity; densityKgM3?: number } {
  const settings = fields.u16le(layout.settings);
  if (layout.kind !== 'apnea')
    return { salinity: settings & SETTING.freshWater ? 'fresh' : 'salt' };
  const excess = settings & SETTING.apneaDensity;
  return { salinity: excess ? 'salt' : 'fresh', densityKgM3: FRESH_WATER_KG_M3 + excess };
}

function readGases({ mode, fields }: Trailer): RecordedGas[] {
  if (mode === MODE.gauge) return [];
  // In air mode the first slot still holds the last nitrox mix.
  if (mode === MODE.air) return [{ o2Pct: 21, hePct: 0 }];
  const gases: RecordedGas[] = [];
  for (const slot of SLOTS) {
    const at = FIELD.gases + 4 * slot;
    if (fields.u8(at + 1) & GAS_IS_OFF) break;
    gases.push({ o2Pct: fields.u8(at), hePct: 0 });
  }
  return gases;
}

/** Where a sample begins, among the tank readings that some models put between them. */
function rowOf({ layout }: Trailer, index: number): number {
  const readings = layout.kind === 'withTanks' ? Math.floor(index / PRESSURE.everySamples) : 0;
  return index * layout.sampleSize + readings * PRESSURE.size;
}

function readScuba(rows: ByteReader, trailer: Trailer, hasAscentAlarm: boolean): Body {
  const { layout, fields, count } = trailer;
  const settings = fields.u16le(layout.settings);
  const intervalSec = INTERVALS_SEC[(settings >> 10) & 3];
  const gases = readGases(trailer);
  const tankSlots = (layout.kind === 'withTanks' ? SLOTS : []).map((slot) => ({
    pressuresAt: FIELD.tankPressures + 4 * slot,
    sizeAt: FIELD.tankSizes + 8 * slot,
  }));
  const tanks = readTanks(fields, tankSlots, (settings & SETTING.metric) !== 0);

  const log = new ScubaLog(gases, tanks.length);
  for (let number = 1; number <= count; number++) {
    const at = rowOf(trailer, number - 1);
    const sample = newSample(number * intervalSec, rows.u16le(at + SAMPLE.depth) / 10);
    const packed = rows.u16le(at + SAMPLE.temperatureAndGas);
    sample.tempC = signedBits(packed, 0, 12) / 10;
    if (hasAscentAlarm && rows.u8(at + SAMPLE.alarms) & FAST_ASCENT) addEvent(sample, 'ascent');
    log.add(sample, packed >> 12);
    if (layout.kind === 'withTanks' && number % PRESSURE.everySamples === 0) {
      log.addPressure(rows.u16le(at + layout.sampleSize));
    }
  }
  return {
    mode: trailer.mode === MODE.gauge ? 'gauge' : 'oc',
    rawDurationSec: Math.max(0, count * intervalSec - USUAL_TIME_OUT_SEC),
    avgDepthM: averageDepthM(fields.u16le(FIELD.averageDepth), fields.u16le(layout.maxDepth) / 10),
    gases,
    tanks,
    samples: log.samples,
  };
}

function readSession(rows: ByteReader, trailer: Trailer<FreediveLayout>): Body {
  const { layout, fields } = trailer;
  return layout.kind === 'apnea'
    ? { ...readProfiledDips(rows, trailer), rawDurationSec: fields.u32le(layout.wetSeconds) }
    : { ...readDips(rows, trailer), rawDurationSec: fields.u16le(layout.wetSeconds) };
}

/** Dips of which only the greatest depth is kept. */
function readDips(rows: ByteReader, trailer: Trailer): Body {
  const log = new DipLog();
  let rawDurationSec = 0;
  for (let dip = 0; dip < trailer.count; dip++) {
    const at = rowOf(trailer, dip);
    const wetSeconds = rows.u16le(at + DIP.wetSeconds);
    log.addOutline(rows.u16le(at + DIP.restSeconds), wetSeconds, rows.u16le(at + DIP.maxDepth));
    rawDurationSec += wetSeconds;
  }
  return { mode: 'freedive', rawDurationSec, samples: log.samples };
}

function readProfiledDips(rows: ByteReader, trailer: Trailer): Pick<Body, 'mode' | 'samples'> {
  const rate = depthsPerSecond(trailer.fields);
  const log = new DipLog();
  for (let dip = 0, at = 0; dip < trailer.count; dip++) {
    const restSec = rows.u16le(at + DIP.restSeconds);
    const size = 2 * rate * rows.u16le(at + DIP.wetSeconds);
    const depths = rows.part(at + trailer.layout.sampleSize, size);
    const depthsDm = Array.from({ length: size / 2 }, (_, place) => depths.u16le(2 * place));
    log.addProfile(restSec, 1 / rate, depthsDm);
    at += trailer.layout.sampleSize + size;
  }
  return { mode: 'freedive', samples: log.samples };
}

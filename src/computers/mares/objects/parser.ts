import type { RecordedDive, RecordedGas } from '@/models/dive';
import { diveStart } from '@/models/diveStart';
import type { DiveMode } from '@/models/sample';
import type { ByteReader } from '@/wire/byteReader';
import { bits } from '@/wire/bytes';

import { DipLog } from '../dips';
import { averageDepthM, readTanks, ScubaLog, USUAL_TIME_OUT_SEC } from '../scuba';
import { findProfile, forEachSessionBlock, TAG } from './blocks';
import {
  COMMON,
  GRADIENT_FACTORS,
  isSession,
  modeOf,
  SCUBA,
  scubaFields,
  SESSION,
  startOf,
} from './header';
import { INTERVAL_SEC, readSamples } from './samples';

const MODES: DiveMode[] = ['oc', 'oc', 'oc', 'oc', 'gauge', 'freedive', 'scr', 'oc'];
const EN_13319_KG_M3 = 1019.716;
const WATERS: Pick<RecordedDive, 'salinity' | 'densityKgM3'>[] = [
  { salinity: 'fresh' },
  { salinity: 'salt' },
  { salinity: 'salt', densityKgM3: EN_13319_KG_M3 },
  {},
];
const DIP = { maxDepth: 2, restSeconds: 4, wetSeconds: 6, minTemperature: 8 };
// The number is confirmed on the Sirius only, so it has to be believable.
const HIGHEST_NUMBER = 0xffff;

type Body = Omit<RecordedDive, 'startTime'>;

export function parseObjectRecord(record: ByteReader): RecordedDive {
  const profile = findProfile(record);
  const header = record.part(0, record.length - profile.length);
  const number = header.u32le(COMMON.number);
  const read = isSession(header) ? readSession : readScuba;
  return {
    ...diveStart(startOf(header)),
    number: number > 0 && number <= HIGHEST_NUMBER ? number : null,
    ...WATERS[bits(header.u32le(COMMON.settings), 5, 2)],
    ...read(header, profile),
  };
}

function readScuba(header: ByteReader, profile: ByteReader): Body {
  const fields = scubaFields(header);
  const settings = header.u32le(COMMON.settings);
  const mode = MODES[modeOf(header)] ?? 'unknown';
  const gases = readGases(fields);
  const tankSlots = SCUBA.gasSlots.map((at) => ({ pressuresAt: at + 4, sizeAt: at + 8 }));
  const tanks = readTanks(fields, tankSlots, fields.u8(SCUBA.isMetric) !== 0);
  const log = new ScubaLog(gases, tanks.length);
  readSamples(profile, log);

  // An older dive gets a newer header after an update; only its profile tells that it had no setting.
  const hasTimeOut = profile.u16le(COMMON.kind) === 0 && profile.u8(COMMON.majorVersion) >= 1;
  const timeOutSec = hasTimeOut ? bits(settings, 13, 6) * 60 : USUAL_TIME_OUT_SEC;
  const maxDepthM = fields.u16le(SCUBA.maxDepth) / 10;
  return {
    mode,
    rawDurationSec: Math.max(0, fields.u16le(SCUBA.sampleCount) * INTERVAL_SEC - timeOutSec),
    maxDepthM,
    avgDepthM: averageDepthM(fields.u16le(SCUBA.averageDepth), maxDepthM),
    minTempC: fields.s16le(SCUBA.minTemperature) / 10,
    maxTempC: fields.s16le(SCUBA.maxTemperature) / 10,
    surfacePressureBar: fields.u16le(SCUBA.surfacePressure) / 1000 || null,
    ...(mode === 'gauge' || mode === 'freedive' ? {} : readDecoSettings(header)),
    gases,
    tanks,
    samples: log.samples,
  };
}

/** The slots before the first that is off. One that the diver ignored keeps its place. */
function readGases(fields: ByteReader): RecordedGas[] {
  const gases: RecordedGas[] = [];
  for (const at of SCUBA.gasSlots) {
    const slot = fields.u32le(at);
    if (bits(slot, 21, 2) === 0) break;
    gases.push({ o2Pct: bits(slot, 0, 7), hePct: bits(slot, 14, 7) });
  }
  return gases;
}

function readDecoSettings(header: ByteReader): Pick<Body, 'decoModel' | 'gfLow' | 'gfHigh'> {
  const packed = header.u32le(GRADIENT_FACTORS);
  const [gfLow, gfHigh] = [bits(packed, 0, 7), bits(packed, 7, 7)];
  const areBelievable = [gfLow, gfHigh].every((factor) => factor >= 10 && factor <= 100);
  return { decoModel: 'Bühlmann ZHL-16C', ...(areBelievable ? { gfLow, gfHigh } : {}) };
}

function readSession(header: ByteReader, dips: ByteReader): Body {
  const log = new DipLog();
  forEachSessionBlock(dips, (tag, at) => {
    if (tag !== TAG.dip) return;
    const field = (offset: number): number => dips.u16le(at + offset);
    const bottom = log.addOutline(
      field(DIP.restSeconds),
      field(DIP.wetSeconds),
      field(DIP.maxDepth),
    );
    bottom.tempC = dips.s16le(at + DIP.minTemperature) / 10;
  });
  return {
    mode: 'freedive',
    rawDurationSec: header.u16le(SESSION.wetSeconds),
    maxDepthM: header.u16le(SESSION.maxDepth) / 10,
    minTempC: header.s16le(SESSION.minTemperature) / 10,
    surfacePressureBar: header.u16le(SESSION.surfacePressure) / 1000 || null,
    samples: log.samples,
  };
}

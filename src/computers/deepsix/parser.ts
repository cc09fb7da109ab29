import { BOUNDS, ifWithin } from '@/models/bounds';
import type { RecordedDive } from '@/models/dive';
import { Fault } from '@/models/fault';
import type { DiveMode } from '@/models/sample';
import { ByteReader } from '@/wire/byteReader';

import {
  FIELD,
  fieldsOf,
  firmwareOf,
  headerSize,
  isOld,
  isWholeHeader,
  NEW,
  OLD,
  startOf,
} from './header';
import { readNewProfile } from './newProfile';
import { readOldProfile } from './oldProfile';

const MODES: readonly DiveMode[] = ['oc', 'gauge', 'freedive', 'ccr'];
const FRESH_WATER_KG_M3 = 1000;
// For a record that gives no density or no surface pressure, or an impossible one.
const USUAL = { densityKgM3: 1024, surfaceBar: 1.013 };
const GRAVITY = 9.80665;

export function parse(bytes: Uint8Array): RecordedDive {
  const record = new ByteReader(bytes, 'record');
  const header = record.part(0, headerSize(record));
  if (!isWholeHeader(header)) throw new Fault('bad-record', 'The header is too short');
  const profile = record.part(header.length);
  const at = fieldsOf(header);

  const surfaceBar = ifWithin(header.u16le(at.surfacePressure) / 1000, BOUNDS.surfacePressureBar);
  const densityKgM3 = isOld(header)
    ? null
    : ifWithin(FRESH_WATER_KG_M3 + 10 * header.u8(NEW.water), BOUNDS.densityKgM3);
  const surfaceMbar = Math.round((surfaceBar ?? USUAL.surfaceBar) * 1000);
  const metresPerMbar = 100 / ((densityKgM3 ?? USUAL.densityKgM3) * GRAVITY);
  const depthOf = (mbar: number): number => (mbar - surfaceMbar) * metresPerMbar;

  const common = {
    ...startOf(header),
    mode: MODES[header.u8(FIELD.mode)] ?? 'unknown',
    rawDurationSec: header.u32le(at.duration),
    maxDepthM: depthOf(header.u16le(at.maxPressure)),
    minTempC: header.s16le(at.minTemp) / 10,
    surfacePressureBar: surfaceBar,
    decoModel: 'Bühlmann',
  };
  if (isOld(header)) {
    const samples = readOldProfile(
      profile,
      header.u32le(OLD.interval),
      depthOf,
      firmwareOf(header),
    );
    return { ...common, number: header.u32le(OLD.number), samples };
  }
  return {
    ...common,
    avgDepthM: depthOf(header.u16le(NEW.averagePressure)),
    surfaceTempC: header.s16le(NEW.surfaceTemp) / 10,
    salinity: densityKgM3 === null ? null : densityKgM3 === FRESH_WATER_KG_M3 ? 'fresh' : 'salt',
    densityKgM3,
    gfLow: header.u8(NEW.gfLow),
    gfHigh: header.u8(NEW.gfHigh),
    ...readNewProfile(profile, header.u8(NEW.interval), depthOf),
  };
}

import type { RecordedDive } from '@/models/dive';
import { Fault } from '@/models/fault';
import type { DiveMode } from '@/models/sample';
import { ByteReader } from '@/wire/byteReader';

import { readSupply } from './gases';
import { HEADER, HEADER_SIZE, readStart } from './header';
import { isOneRecord } from './recordCutter';
import { readSamples } from './samples';

const SETTING = { freedive: 1 << 7, gauge: 1 << 12, saltWater: 1 << 20 };
const DENSITY_KG_M3 = { salt: 1025, fresh: 1000 };
const INTERVAL_SEC = { freedive: 1, scuba: 4 };

export function parse(bytes: Uint8Array): RecordedDive {
  if (!isOneRecord(bytes)) throw new Fault('bad-record', 'The record is cut short, or has no mark');
  const record = new ByteReader(bytes, 'record');
  const settings = record.u32le(HEADER.settings);
  const mode = modeOf(settings);
  const isFreedive = mode === 'freedive';
  const salinity = settings & SETTING.saltWater ? 'salt' : 'fresh';
  const densityKgM3 = DENSITY_KG_M3[salinity];
  // The computer takes gravity as 10, and so must we to match its screen.
  const metresPerMbar = 10 / densityKgM3;
  const maxMbar = record.u16le(HEADER.maxDepth);
  const avgMbar = record.u16le(HEADER.avgDepth);
  const body = record.part(HEADER_SIZE);
  const supply = readSupply(body);
  const intervalSec = isFreedive ? INTERVAL_SEC.freedive : INTERVAL_SEC.scuba;
  return {
    ...readStart(record),
    mode,
    rawDurationSec: record.u16le(HEADER.minutes) * 60,
    durationIsWholeMinutes: true,
    maxDepthM: maxMbar * metresPerMbar || null,
    avgDepthM: isFreedive || avgMbar > maxMbar ? null : avgMbar * metresPerMbar || null,
    minTempC: record.s16le(HEADER.minTemp) / 10,
    maxTempC: record.s16le(HEADER.maxTemp) / 10,
    surfaceTempC: record.s16le(HEADER.surfaceTemp) / 10,
    salinity,
    densityKgM3,
    gases: supply.gases,
    tanks: supply.tanks,
    samples: readSamples(body, supply, { intervalSec, metresPerMbar }),
  };
}

/** A freedive sets the gauge bit too. Rebreather and sidemount dives have no known flag. */
function modeOf(settings: number): DiveMode {
  if (settings & SETTING.freedive) return 'freedive';
  return settings & SETTING.gauge ? 'gauge' : 'oc';
}

import type { DiveMode, Sample } from './sample';
import type { WallClock } from './wallClock';

export type Salinity = 'fresh' | 'salt' | 'custom';

export type TankRole = 'oxygen' | 'diluent' | 'sidemount';

export interface RecordedGas {
  o2Pct: number;
  hePct: number;
  isDiluent?: boolean;
}

export interface RecordedTank {
  /** What `TankReading.tankIndex` refers to. It need not be the position in the list. */
  index: number;
  gasIndex?: number | null;
  role?: TankRole | null;
  /** The water that it would hold. */
  volumeL?: number | null;
  workingBar?: number | null;
  startBar?: number | null;
  /** Only where the record stores one. Otherwise it is the last reading under water. */
  endBar?: number | null;
}

/**
 * What a parser finds in a record. It leaves out, or gives null for, what the record lacks;
 * `possibleDive` drops what cannot be true, and `completeDive` derives the rest.
 * A tank that has readings need not be listed.
 */
export interface RecordedDive {
  startTime: WallClock;
  isStartTimeGuessed?: boolean;
  mode: DiveMode;
  rawDurationSec: number;
  /** True where the record rounds its duration to minutes, so that it must not cap the dive time. */
  durationIsWholeMinutes?: boolean;
  /** Left out, it is the deepest sample. */
  maxDepthM?: number | null;
  number?: number | null;
  avgDepthM?: number | null;
  minTempC?: number | null;
  maxTempC?: number | null;
  surfaceTempC?: number | null;
  surfacePressureBar?: number | null;
  salinity?: Salinity | null;
  densityKgM3?: number | null;
  /** Without the gradient factors, such as "Bühlmann ZHL-16C" or "VPM-B +2". */
  decoModel?: string | null;
  gfLow?: number | null;
  gfHigh?: number | null;
  gases?: RecordedGas[];
  tanks?: RecordedTank[];
  samples: Sample[];
}

export interface GasMix {
  index: number;
  o2Pct: number;
  hePct: number;
  isDiluent: boolean;
  /** When the samples first name this gas; null if they never do. */
  firstUsedSec: number | null;
}

export interface Tank {
  index: number;
  gasIndex: number | null;
  role: TankRole | null;
  volumeL: number | null;
  workingBar: number | null;
  startBar: number | null;
  endBar: number | null;
  /** Null for a tank that is known only from the record's summary. */
  firstReadingSec: number | null;
}

/** All that parsing says of a dive, but for its samples. */
export interface DiveSummary {
  number: number | null;
  startTime: WallClock;
  /** The record's date was impossible, and `startTime` is the nearest real one. */
  isStartTimeGuessed: boolean;
  durationSec: number;
  rawDurationSec: number;
  maxDepthM: number;
  avgDepthM: number | null;
  minTempC: number | null;
  maxTempC: number | null;
  surfaceTempC: number | null;
  surfacePressureBar: number | null;
  salinity: Salinity | null;
  densityKgM3: number | null;
  mode: DiveMode;
  decoModel: string | null;
  gfLow: number | null;
  gfHigh: number | null;
  gases: GasMix[];
  /** Part of the dive was on a gas whose recorded mix is impossible, and which `gases` lacks. */
  hasUnknownGas: boolean;
  tanks: Tank[];
  cellCount: number;
}

/** The computer that recorded a dive. It outlives the saved device. */
export interface DiveSource {
  key: string;
  /** The name that the diver last gave it. */
  name: string;
  brand: string;
  model: string;
  serial: string;
  firmware: string | null;
}

/** A stored dive. Its samples and its raw record are kept apart and read only when needed. */
export interface Dive extends DiveSummary {
  id: string;
  /** Null once the device has been removed. */
  deviceId: string | null;
  fingerprint: string;
  source: DiveSource;
  parserVersion: number;
  downloadedAt: string;
}

/** What a row of the list shows. */
export interface DiveListItem {
  id: string;
  deviceId: string | null;
  deviceName: string;
  number: number | null;
  downloadedAt: string;
  startTime: WallClock;
  durationSec: number;
  maxDepthM: number;
}

export function gasName({ o2Pct, hePct }: RecordedGas): string {
  if (hePct > 0) return `TMx ${o2Pct}/${hePct}`;
  if (o2Pct === 21) return 'Air';
  return o2Pct === 100 ? 'Oxygen' : `EAN${o2Pct}`;
}

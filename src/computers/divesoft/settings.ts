import type { RecordedDive, RecordedTank } from '@/models/dive';
import type { ByteReader } from '@/wire/byteReader';

import { readMix, type GasRole, type RoledGas } from './gases';
import { KIND, type Row } from './rows';

const SUBKIND = { calibration: 2, deco: 4, cylinder: 7, diluents: 9 } as const;
const DECO = { flags: 4, gfLow: 6, gfHigh: 7 } as const;
const DECO_FLAG = { saltWater: 0x02, vpm: 0x20 } as const;
const CYLINDER = { mix: 4, volume: 6, workingPressure: 8, transmitter: 10, gasId: 11 } as const;
const DILUENTS = { first: 4, count: 4, size: 3, flags: 2 } as const;
const CALIBRATION = { first: 4, count: 4 } as const;

const FIRST_LOOP_ID = 10;
const ROLE_OF_ID: Partial<Record<number, GasRole>> = { 10: 'oxygen', 11: 'diluent' };
// Early firmware used other units, which show as values above these.
const MOST_DECILITRES = 990;
const MOST_WORKING_BAR = 400;

type DecoSettings = Pick<
  RecordedDive,
  'salinity' | 'densityKgM3' | 'decoModel' | 'gfLow' | 'gfHigh'
>;

export interface Cylinder {
  gas: RoledGas;
  tank: RecordedTank;
  transmitter: number;
}

export interface Settings {
  deco: DecoSettings;
  cylinders: Cylinder[];
  diluents: RoledGas[];
  /** By oxygen cell, in pascals a millivolt. */
  calibration: number[];
}

export function readSettings(record: ByteReader, rows: readonly Row[]): Settings {
  const settings = rows.filter(({ kind }) => kind === KIND.setting);
  const places = (wanted: number): number[] =>
    settings.filter(({ subkind }) => subkind === wanted).map(({ at }) => at);
  const decoAt = places(SUBKIND.deco).at(-1);
  const calibrationAt = places(SUBKIND.calibration).at(-1);
  return {
    deco: decoAt === undefined ? {} : readDeco(record.part(decoAt)),
    cylinders: readCylinders(places(SUBKIND.cylinder).map((at) => record.part(at))),
    diluents: places(SUBKIND.diluents).flatMap((at) => readDiluents(record.part(at))),
    calibration: Array.from({ length: CALIBRATION.count }, (_, cell) =>
      calibrationAt === undefined ? 0 : record.u16le(calibrationAt + CALIBRATION.first + 2 * cell),
    ),
  };
}

/** The row holds a second pair of gradient factors, which apply only on bailout. */
function readDeco(row: ByteReader): DecoSettings {
  const flags = row.u8(DECO.flags);
  const water: DecoSettings =
    flags & DECO_FLAG.saltWater
      ? { salinity: 'salt', densityKgM3: 1028 }
      : { salinity: 'fresh', densityKgM3: 1000 };
  if (flags & DECO_FLAG.vpm) return { ...water, decoModel: 'VPM' };
  return {
    ...water,
    decoModel: 'Bühlmann',
    gfLow: row.u8(DECO.gfLow),
    gfHigh: row.u8(DECO.gfHigh),
  };
}

function readCylinders(rows: ByteReader[]): Cylinder[] {
  let previousId = -1;
  return rows.map((row, index) => {
    let id = row.u8(CYLINDER.gasId);
    // Early firmware numbered the loop's two cylinders from 0 again.
    if (id < FIRST_LOOP_ID && id <= previousId) id += FIRST_LOOP_ID;
    previousId = id;
    const role = ROLE_OF_ID[id] ?? null;
    return {
      gas: readMix(row, CYLINDER.mix, role),
      tank: { index, gasIndex: index, role, ...readSize(row) },
      transmitter: row.u8(CYLINDER.transmitter),
    };
  });
}

function readSize(row: ByteReader): Pick<RecordedTank, 'volumeL' | 'workingBar'> {
  const decilitres = row.u16le(CYLINDER.volume);
  const workingBar = row.u16le(CYLINDER.workingPressure);
  if (decilitres === 0 || decilitres > MOST_DECILITRES || workingBar > MOST_WORKING_BAR) return {};
  return { volumeL: decilitres / 10, workingBar: workingBar || null };
}

function readDiluents(row: ByteReader): RoledGas[] {
  return Array.from({ length: DILUENTS.count }, (_, slot) => DILUENTS.first + slot * DILUENTS.size)
    .filter((at) => row.u8(at + DILUENTS.flags) & 1)
    .map((at) => readMix(row, at, 'diluent'));
}

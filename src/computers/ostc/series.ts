import { votedPpo2, type Sample } from '@/models/sample';
import type { ByteReader } from '@/wire/byteReader';

import type { Quirks } from './firmware';
import type { GasLog } from './gases';
import { PROFILE } from './layout';

const TEMPERATURE = 0;
const DECO = 1;
const CELLS = 3;
const CNS = 5;
const TANK = 6;
/** Stepped over: a kind that we have no use for, or one with values of a size that we do not know. */
const UNREAD = -1;

const SIZES: Partial<Record<number, number[]>> = {
  [TEMPERATURE]: [2],
  [DECO]: [2],
  [CELLS]: [3, 9],
  [CNS]: [1, 2],
  [TANK]: [2],
};
const ENTRY = { kind: 0, valueSize: 1, period: 2, size: 3 } as const;

interface Series {
  kind: number;
  size: number;
  /** In samples. */
  period: number;
}

/** The values that a profile records every so many samples, as its own list describes them. */
export class SeriesReader {
  /** Where the list ends and the samples start. */
  readonly listEnd: number;
  private readonly record: ByteReader;
  private readonly quirks: Quirks;
  private readonly gases: GasLog;
  private readonly recorded: Series[] = [];

  constructor(record: ByteReader, quirks: Quirks, gases: GasLog) {
    this.record = record;
    this.quirks = quirks;
    this.gases = gases;
    this.listEnd = PROFILE.series + record.u8(PROFILE.seriesCount) * ENTRY.size;
    for (let at: number = PROFILE.series; at < this.listEnd; at += ENTRY.size) {
      const kind = record.u8(at + ENTRY.kind);
      const size = record.u8(at + ENTRY.valueSize);
      const period = record.u8(at + ENTRY.period);
      if (period === 0 || size === 0) continue;
      this.recorded.push({ kind: SIZES[kind]?.includes(size) ? kind : UNREAD, size, period });
    }
  }

  /** The bytes that the series take in that sample. Samples count from 1. */
  sizeIn(number: number): number {
    return this.recorded.reduce((sum, { size, period }) => sum + (number % period ? 0 : size), 0);
  }

  /** Gives where the values end, which is past `end` if the sample has no room for them. */
  read(sample: Sample, number: number, start: number, end: number): number {
    const { recorded } = this;
    let at = start;
    for (let position = 0; position < recorded.length; position++) {
      const series = recorded[position];
      if (number % series.period !== 0) continue;
      if (at + series.size <= end) {
        this.readValue(sample, series, at);
      } else if (series.kind === CELLS && this.quirks.mayOmitCells) {
        recorded.splice(position--, 1);
        continue;
      }
      at += series.size;
    }
    return at;
  }

  private readValue(sample: Sample, { kind, size }: Series, at: number): void {
    const { record, quirks } = this;
    if (kind === CELLS) {
      this.readCells(sample, at, size / 3);
    } else if (kind === TEMPERATURE) {
      sample.tempC = record.s16le(at) / 10;
    } else if (kind === DECO && !quirks.hasWrongDeco) {
      readDeco(sample, record.u8(at), record.u8(at + 1) * 60);
    } else if (kind === CNS) {
      sample.cnsPct = size === 1 ? record.u8(at) : record.u16le(at);
    } else if (kind === TANK) {
      const pressure = record.u16le(at);
      if (pressure > 0) this.gases.addPressure(sample, pressure / quirks.tankUnitsPerBar);
    }
  }

  private readCells(sample: Sample, at: number, stride: number): void {
    const { bytes } = this.record;
    const first = bytes[at];
    const second = bytes[at + stride];
    const third = bytes[at + 2 * stride];
    if (first + second + third === 0) return;
    sample.cellsBar = [first / 100 || null, second / 100 || null, third / 100 || null];
    sample.ppo2Bar = votedPpo2(sample.cellsBar);
  }
}

function readDeco(sample: Sample, firstStopM: number, seconds: number): void {
  if (firstStopM === 0) {
    sample.ndlSec = seconds;
    return;
  }
  sample.stopKind = 'deco';
  // The first stop is the only ceiling that an OSTC records.
  sample.stopDepthM = sample.ceilingM = firstStopM;
  sample.stopTimeSec = seconds;
}

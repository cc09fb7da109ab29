import { addEvent, newSample, type DiveMode, type Sample } from '@/models/sample';
import { celsiusFromFahrenheit, METRES_PER_FOOT } from '@/models/units';
import { isFilledWith } from '@/wire/bytes';

import type { Supply } from './gases';
import { DECO_MODEL, DEFAULT_INTERVAL_MS, ROW, ROW_SIZE, type Layout } from './layout';
import { TankLog } from './tanks';

const SCUBA = {
  depth: 1,
  firstStop: 3,
  timeToSurface: 5,
  ppo2: 7,
  oxygen: 8,
  helium: 9,
  minutes: 10,
  status: 12,
  temperature: 14,
  setpoint: 19,
  cns: 23,
  ceiling: 24,
};
const CELL_MILLIVOLTS = [13, 15, 16];
const STATUS = { cellsUnread: 0x02, semiClosed: 0x08, openCircuit: 0x10 };
const FREEDIVE = { size: 8, pressure: 1, temperature: 3 };
const FACTORY_CELL_FACTOR = 2100;
const BOOKMARK = 38;
const GRAVITY = 9.80665;

/** Turns the rows of the profile into samples, and notes what the header needs from them. */
export class SampleLog {
  readonly samples: Sample[] = [];
  readonly supplies: Supply[] = [];
  readonly tanks: TankLog;
  readonly metresPerUnit: number;
  readonly intervalMs: number;
  /** For logs too old to state their mode. */
  impliedMode: DiveMode = 'oc';
  private readonly layout: Layout;
  /** The layout lists whole rows only, and without a JIT a call for each byte is too slow. */
  private readonly bytes: Uint8Array;
  private readonly isImperial: boolean;
  private readonly hasCeiling: boolean;
  private readonly cellFactors: (number | null)[];
  private lastSupply = -1;

  constructor(layout: Layout, version: number) {
    this.layout = layout;
    this.bytes = layout.bytes.bytes;
    this.tanks = new TankLog(layout, version);
    this.isImperial = layout.u8('units') === 1;
    this.metresPerUnit = this.isImperial ? METRES_PER_FOOT : 1;
    const hasInterval = version >= 9 && layout.has('interval');
    this.intervalMs = hasInterval ? layout.u16('interval') : DEFAULT_INTERVAL_MS;
    this.hasCeiling = !layout.isLegacy && layout.u8('decoModel') !== DECO_MODEL.dciem;
    this.cellFactors = readCellFactors(layout);
    this.readRows();
  }

  private readRows(): void {
    const { layout, samples } = this;
    let isFirstBookmarked = false;
    for (const row of layout.profileRows) {
      const type = layout.typeOf(row);
      const last: Sample | undefined = samples[samples.length - 1];
      if (type === ROW.scuba || type === ROW.avelo) this.readScuba(row, type === ROW.avelo);
      else if (type === ROW.freedive) this.readFreedive(row);
      else if (type === ROW.pressures && last) this.tanks.readExtraRow(last, row);
      else if (type === ROW.event && layout.bytes.u8(row + 1) === BOOKMARK) {
        if (last) addEvent(last, 'bookmark');
        else isFirstBookmarked = true;
      }
    }
    if (isFirstBookmarked && samples.length > 0) addEvent(samples[0], 'bookmark');
  }

  private nextSample(depthM: number): Sample {
    const sample = newSample(((this.samples.length + 1) * this.intervalMs) / 1000, depthM);
    this.samples.push(sample);
    return sample;
  }

  private readScuba(row: number, isAvelo: boolean): void {
    const { bytes } = this;
    const tenths = (bytes[row + SCUBA.depth] << 8) | bytes[row + SCUBA.depth + 1];
    const sample = this.nextSample((tenths / 10) * this.metresPerUnit);
    const stored = (bytes[row + SCUBA.temperature] << 24) >> 24;
    // The firmware stores temperatures below zero 102 too low.
    const degrees = stored < 0 ? Math.min(0, stored + 102) : stored;
    sample.tempC = this.isImperial ? celsiusFromFahrenheit(degrees) : degrees;
    sample.ppo2Bar = bytes[row + SCUBA.ppo2] / 100 || null;
    sample.cnsPct = bytes[row + SCUBA.cns];
    this.readDeco(sample, row);
    // In Avelo mode the status, cell, setpoint and second tank's bytes hold other things.
    const status = isAvelo ? STATUS.openCircuit : bytes[row + SCUBA.status];
    this.readCircuit(sample, row, status);
    this.tanks.readSampleRow(sample, row, !isAvelo);
  }

  private readDeco(sample: Sample, row: number): void {
    const { bytes } = this;
    const firstStop = (bytes[row + SCUBA.firstStop] << 8) | bytes[row + SCUBA.firstStop + 1];
    const seconds = bytes[row + SCUBA.minutes] * 60;
    const minutesUp =
      (bytes[row + SCUBA.timeToSurface] << 8) | bytes[row + SCUBA.timeToSurface + 1];
    sample.ttsSec = minutesUp * 60 || null;
    if (firstStop === 0) {
      sample.ndlSec = seconds;
      return;
    }
    sample.stopKind = 'deco';
    sample.stopDepthM = firstStop * this.metresPerUnit;
    sample.stopTimeSec = seconds;
    const ceiling = this.hasCeiling ? bytes[row + SCUBA.ceiling] : firstStop;
    sample.ceilingM = Math.min(ceiling, firstStop) * this.metresPerUnit || null;
  }

  private readCircuit(sample: Sample, row: number, status: number): void {
    const { bytes } = this;
    const isLoop = !(status & STATUS.openCircuit);
    const circuit = !isLoop ? 'oc' : status & STATUS.semiClosed ? 'scr' : 'ccr';
    const o2Pct = bytes[row + SCUBA.oxygen];
    const hePct = bytes[row + SCUBA.helium];
    const supply = (o2Pct << 16) | (hePct << 8) | status;
    if (supply !== this.lastSupply) {
      const gas = o2Pct + hePct > 0 ? { o2Pct, hePct, isDiluent: isLoop } : null;
      this.supplies.push({ sample, circuit, gas });
      this.lastSupply = supply;
    }

    if (!isLoop) return;
    this.impliedMode = circuit;
    sample.setpointBar = bytes[row + SCUBA.setpoint] / 100;
    if (status & STATUS.cellsUnread || this.cellFactors.length === 0) return;
    sample.cellsBar = this.cellFactors.map((factor, cell) =>
      factor === null ? null : (bytes[row + CELL_MILLIVOLTS[cell]] * factor) / 100_000,
    );
  }

  private readFreedive(row: number): void {
    const { layout } = this;
    const surfaceMbar = layout.u16('surfacePressure');
    const metresPerMbar = 100 / (layout.u16('density') * GRAVITY);
    this.impliedMode = 'freedive';
    for (let at = row; at < row + ROW_SIZE; at += FREEDIVE.size) {
      if (isFilledWith(layout.bytes.slice(at, FREEDIVE.size), 0)) return;
      const mbar = layout.bytes.u16be(at + FREEDIVE.pressure);
      const sample = this.nextSample((mbar - surfaceMbar) * metresPerMbar);
      sample.tempC = layout.bytes.s16be(at + FREEDIVE.temperature) / 10;
    }
  }
}

/** None if every calibrated cell still has the factory's factor, as on most wired rebreathers. */
function readCellFactors(layout: Layout): (number | null)[] {
  const factors = CELL_MILLIVOLTS.map((_, cell) =>
    layout.u8('calibratedCells') & (1 << cell) ? layout.u16('cellFactors', 2 * cell) : null,
  );
  const areReal = factors.some((factor) => factor !== null && factor !== FACTORY_CELL_FACTOR);
  return areReal ? factors : [];
}

import type { DiveEvent } from '@/models/diveEvent';
import { addEvent, isLoop, votedPpo2, type Sample } from '@/models/sample';
import type { ByteReader } from '@/wire/byteReader';

import { isMeasured, readMix, type GasList, type GasRole } from './gases';
import { modeOf } from './header';
import { EVENT_KINDS, KIND, type Row } from './rows';
import type { Settings } from './settings';
import { Timeline } from './timeline';

const DEPTH = { depth: 4, ppo2: 6, limits: 8, ceiling: 12, setpoint: 15 } as const;
// The others hold something else behind the ppO2, such as a Liberty's compass angles.
const FULL_DEPTH = { subkind: 0, otherSubkind: 1023 } as const;
const TEN_BITS = 0x3ff;

const READING = { cells: 0, cellVoltages: 3, tankPressures: 7 } as const;
const VALUES = 4;
const CELL_COUNT = 4;
const CELL_STATES = 12;
const UNCALIBRATED = 4;
const NOT_FITTED = 8;
const TRANSMITTER_COUNT = 12;
const BAR_A_STEP = 2;

const EVENT = { code: 4, value: 6, mode: 8 } as const;
const CODE = { setpoint: 1, autoSetpoint: 2, gas: 5, diluent: 23, mode: 24, cns: 30 } as const;
const ALARMS: Partial<Record<number, DiveEvent>> = {
  7: 'ascent',
  8: 'ceiling',
  9: 'po2',
  10: 'po2',
  20: 'ceiling',
  26: 'bookmark',
};

/** Gathers rows into samples. Within a second, a later value replaces an earlier one. */
export class SampleLog {
  private readonly timeline = new Timeline();
  private readonly withCells: Sample[] = [];
  private readonly record: ByteReader;
  private readonly gases: GasList;
  private readonly calibration: readonly number[];
  /** Those that a tank has, each with the first such tank. */
  private readonly transmitters: readonly { transmitter: number; tankIndex: number }[];

  constructor(record: ByteReader, { calibration, cylinders }: Settings, gases: GasList) {
    this.record = record;
    this.gases = gases;
    this.calibration = calibration;
    this.transmitters = Array.from({ length: TRANSMITTER_COUNT }, (_, transmitter) => ({
      transmitter,
      tankIndex: cylinders.findIndex((cylinder) => cylinder.transmitter === transmitter),
    })).filter(({ tankIndex }) => tankIndex >= 0);
  }

  add(row: Row): void {
    if (row.kind === KIND.depth) {
      if (!row.isOutOfTurn) this.addDepth(row);
    } else if (row.kind === KIND.reading) {
      if (row.subkind === READING.tankPressures) this.addPressures(row);
      else if (row.subkind === READING.cells) this.addCells(row, this.cellPressure);
      else if (row.subkind === READING.cellVoltages) this.addCells(row, this.cellVoltageInBar);
    } else if (EVENT_KINDS.includes(row.kind)) {
      this.addEvent(row);
    }
  }

  addSwitch(tSec: number, mixAt: number, role: GasRole): void {
    const gas = readMix(this.record, mixAt, role);
    if (isMeasured(gas)) this.gases.switchTo(this.timeline.at(tSec), gas);
  }

  /** The cells vote only where no depth row has given the computer's own ppO2. */
  finish(): Sample[] {
    for (const sample of this.withCells) sample.ppo2Bar ??= votedPpo2(sample.cellsBar);
    return this.timeline.finish();
  }

  /** Nearly every row is one, and without a JIT each call counts: so it reads the bytes itself. */
  private addDepth({ at, subkind, tSec }: Row): void {
    const { bytes } = this.record;
    const sample = this.timeline.at(tSec);
    sample.depthM = (bytes[at + DEPTH.depth] | (bytes[at + DEPTH.depth + 1] << 8)) / 100;
    const ppo2 = bytes[at + DEPTH.ppo2] | (bytes[at + DEPTH.ppo2 + 1] << 8);
    if (ppo2 > 0) sample.ppo2Bar = ppo2 / 10_000;
    if (subkind !== FULL_DEPTH.subkind && subkind !== FULL_DEPTH.otherSubkind) return;

    // Ten bits each: the no-deco limit, the time to surface and the signed temperature.
    const limits = this.record.u32le(at + DEPTH.limits);
    const ttsMinutes = (limits >> 10) & TEN_BITS;
    if (ttsMinutes > 0) sample.ttsSec = ttsMinutes * 60;
    sample.tempC = ((limits << 2) >> 22) / 10;
    const setpoint = bytes[at + DEPTH.setpoint];
    if (setpoint > 0) sample.setpointBar = setpoint / 100;
    // There is a ceiling, but no stop of its own and no time at one.
    const ceiling = bytes[at + DEPTH.ceiling] | (bytes[at + DEPTH.ceiling + 1] << 8);
    sample.ndlSec = ceiling > 0 ? null : (limits & TEN_BITS) * 60;
    sample.stopKind = ceiling > 0 ? 'deco' : null;
    sample.stopDepthM = sample.ceilingM = ceiling > 0 ? ceiling / 100 : null;
  }

  private addPressures({ at, tSec }: Row): void {
    for (const { tankIndex, transmitter } of this.transmitters) {
      const steps = this.record.u8(at + VALUES + transmitter);
      if (steps === 0 || steps === 0xff) continue;
      const sample = this.timeline.at(tSec);
      const others = sample.tankPressures.filter((reading) => reading.tankIndex !== tankIndex);
      sample.tankPressures = [...others, { tankIndex, bar: BAR_A_STEP * steps }];
    }
  }

  private addCells({ at, tSec }: Row, barOf: (at: number, cell: number) => number | null): void {
    const cellsBar = Array.from({ length: CELL_COUNT }, (_, cell) => barOf.call(this, at, cell));
    if (cellsBar.every((bar) => bar === null)) return;
    const sample = this.timeline.at(tSec);
    const merged = cellsBar.map((bar, cell) => bar ?? sample.cellsBar[cell] ?? null);
    while (merged[merged.length - 1] === null) merged.pop();
    sample.cellsBar = merged;
    this.withCells.push(sample);
  }

  private cellPressure(at: number, cell: number): number | null {
    const value = this.record.u16le(at + VALUES + 2 * cell);
    return value === 0 || value === 0xffff ? null : value / 10_000;
  }

  private cellVoltageInBar(at: number, cell: number): number | null {
    const state = this.record.u8(at + CELL_STATES + cell);
    const pascalsPerMv = this.calibration[cell];
    if (pascalsPerMv === 0 || state === UNCALIBRATED || state === NOT_FITTED) return null;
    return (this.record.u16le(at + VALUES + 2 * cell) * pascalsPerMv) / 10_000_000;
  }

  private addEvent({ at, tSec }: Row): void {
    const { record, timeline } = this;
    const code = record.u16le(at + EVENT.code);
    const valueAt = at + EVENT.value;
    const alarm = ALARMS[code];
    if (alarm) {
      addEvent(timeline.at(tSec), alarm);
    } else if (code === CODE.setpoint || code === CODE.autoSetpoint) {
      timeline.at(tSec).setpointBar = record.u8(valueAt) / 100 || null;
    } else if (code === CODE.cns) {
      timeline.at(tSec).cnsPct = record.u16le(valueAt);
    } else if (code === CODE.gas || code === CODE.diluent) {
      this.addSwitch(tSec, valueAt, code === CODE.diluent ? 'diluent' : null);
    } else if (code === CODE.mode) {
      const mode = modeOf(record.u8(at + EVENT.mode));
      this.addSwitch(tSec, valueAt, isLoop(mode) ? 'diluent' : null);
      if (mode !== 'unknown') this.gases.tracker.switchMode(timeline.at(tSec), mode);
    }
  }
}

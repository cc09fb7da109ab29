import { newSample, votedPpo2, type DiveMode, type Sample } from '@/models/sample';
import type { ByteReader } from '@/wire/byteReader';

import type { GasList } from './gases';
import {
  CELL_BOARD,
  CIRCUIT,
  DECO,
  DEPTH,
  GAS_POD,
  GAS_ROW,
  LONE_POD,
  MIX_SWITCH,
  REBREATHER,
  TEMPERATURE,
} from './items';
import { TankList } from './tanks';

/** Gathers items into samples. Items carry no time: each depth after the first opens a sample. */
export class SampleLog {
  readonly gasList: GasList;
  readonly tankList = new TankList();
  private readonly record: ByteReader;
  private readonly samples: Sample[] = [];
  private readonly circuits = new Map<Sample, DiveMode>();
  private sample = newSample(0, 0);

  constructor(record: ByteReader, gasList: GasList) {
    this.record = record;
    this.gasList = gasList;
  }

  add(type: number, at: number): void {
    const { record, sample, gasList, tankList } = this;
    switch (type) {
      case DEPTH.type:
        if (this.samples.length > 0) this.sample = newSample(0, 0);
        this.sample.depthM = record.u16le(at + DEPTH.cm) / 100;
        this.samples.push(this.sample);
        return;
      case TEMPERATURE.type:
        sample.tempC = record.s16le(at + TEMPERATURE.tenthsC) / 10;
        return;
      case DECO.type:
        return this.addDeco(at);
      case GAS_POD.type: {
        const gasId = record.u8(at + GAS_POD.gasId);
        const serial = record.u16le(at + GAS_POD.serial);
        const bar = record.u16le(at + GAS_POD.tenthsBar) / 10;
        return tankList.addReading(sample, type, serial, bar, gasList.podReport(sample, gasId));
      }
      case LONE_POD.type: {
        const bar = record.u16le(at + LONE_POD.hundredthsBar) / 100;
        return tankList.addReading(sample, type, record.u8(at + LONE_POD.slot), bar, null);
      }
      case CIRCUIT.type:
        this.circuits.set(sample, record.u8(at + CIRCUIT.isClosed) ? 'ccr' : 'oc');
        return;
      case CELL_BOARD.type:
        return this.addCells(at + CELL_BOARD.cells);
      case REBREATHER.type: {
        const bar = record.u16le(at + REBREATHER.oxygenTenthsBar) / 10;
        this.addCells(at + REBREATHER.cells);
        return tankList.addReading(sample, type, record.u16le(at + REBREATHER.serial), bar, null);
      }
      case GAS_ROW.type: {
        const o2Pct = record.u8(at + GAS_ROW.o2Pct);
        const hePct = record.u8(at + GAS_ROW.hePct);
        const isOn = record.u8(at + GAS_ROW.isOn) !== 0;
        return gasList.tableRow(sample, record.u8(at + GAS_ROW.gasId), { o2Pct, hePct }, isOn);
      }
      case MIX_SWITCH.type: {
        const o2Pct = record.u8(at + MIX_SWITCH.o2Pct);
        return gasList.switchByMix(sample, { o2Pct, hePct: record.u8(at + MIX_SWITCH.hePct) });
      }
    }
  }

  /** The first sample is one interval into the dive. */
  timedSamples(intervalSec: number): Sample[] {
    const { samples } = this;
    for (let at = 0; at < samples.length; at++) samples[at].tSec = (at + 1) * intervalSec;
    return samples;
  }

  /**
   * For a rebreather dive. No real record has confirmed which way round the flag is, so it is
   * believed only where the first sample has it and agrees that the diver is on the loop.
   */
  markBailouts(): void {
    if (this.circuits.get(this.samples[0]) !== 'ccr') return;
    for (const [sample, circuit] of this.circuits) this.gasList.tracker.switchMode(sample, circuit);
  }

  /** The ceiling is all that the record says of stops, so it stands for the first of them. */
  private addDeco(at: number): void {
    const { record, sample } = this;
    const ceilingM = record.u8(at + DECO.ceilingM) || null;
    sample.ndlSec = ceilingM === null ? record.u8(at + DECO.ndlMin) * 60 : null;
    sample.ceilingM = sample.stopDepthM = ceilingM;
    sample.stopKind = ceilingM === null ? null : 'deco';
    sample.cnsPct = record.u8(at + DECO.cnsPct);
    sample.ttsSec = record.u16le(at + DECO.ttsSec) || null;
  }

  private addCells(at: number): void {
    const { record, sample } = this;
    sample.cellsBar = [
      record.u8(at) / 100 || null,
      record.u8(at + 1) / 100 || null,
      record.u8(at + 2) / 100 || null,
    ];
    sample.ppo2Bar = votedPpo2(sample.cellsBar);
  }
}

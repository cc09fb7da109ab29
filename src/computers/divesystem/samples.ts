import type { RecordedGas } from '@/models/dive';
import { GasTracker } from '@/models/gasTracker';
import { addEvent, isLoop, newSample, type DiveMode, type Sample } from '@/models/sample';
import type { ByteReader } from '@/wire/byteReader';

import { LONG_RECORD_SIZE, RECORD, SUMMARY_SIZE } from './layout';

const MODES: readonly DiveMode[] = ['oc', 'scr', 'ccr', 'gauge', 'freedive'];
const NO_LIMIT_MARKS = [0x7fff, 0xffff];

// Any other kind is a profile record: since firmware 5.2.11 the word can hold transmitter data.
const POSITION_KIND = 1;
// The top bit says that the word holds such data; the other is the ninth bit of the pressure.
const KIND_ADDS_256_BAR = 0x8020;
const TRANSMITTER = { absent: 0x80, contactLost: 0x40, isPressureHalved: 0x20, id: 0x0f };

/** The samples of a dive, with the gases and tanks that only they name. */
export class SampleLog {
  readonly samples: Sample[] = [];
  readonly gases: RecordedGas[];
  mode: DiveMode = 'unknown';
  /** The profile record that speaks for the dive's settings. */
  firstRecord: ByteReader | null = null;
  private readonly bytes: ByteReader;
  private readonly isFromApos3: boolean;
  private readonly diluents = new Set<number>();
  private readonly transmitterIds: number[] = [];
  private tracker = new GasTracker();

  constructor(bytes: ByteReader, recordSize: number, isFromApos3: boolean) {
    this.bytes = bytes;
    this.isFromApos3 = isFromApos3;
    let previousSec = -1;
    for (let at = SUMMARY_SIZE; at + recordSize <= bytes.length; at += recordSize) {
      const tSec = bytes.u32le(at + RECORD.time);
      if (bytes.u16le(at + RECORD.kind) === POSITION_KIND || tSec === previousSec) continue;
      previousSec = tSec;
      const sample = newSample(tSec, bytes.u16le(at + RECORD.depth) / 10);
      sample.tempC = bytes.s16le(at + RECORD.temp) / 10;
      sample.cnsPct = bytes.u16le(at + RECORD.cns);
      this.readBreathing(sample, at);
      this.readDeco(sample, at);
      if (recordSize === LONG_RECORD_SIZE) this.readTank(sample, at);
      this.firstRecord ??= bytes.part(at, recordSize);
      this.samples.push(sample);
    }
    // A mix that was breathed both on and off the loop is one gas.
    this.gases = this.tracker.gases.map((mix, at) => ({
      ...mix,
      isDiluent: this.diluents.has(at),
    }));
  }

  private readBreathing(sample: Sample, at: number): void {
    const { bytes } = this;
    const mode = MODES[bytes.u8(at + RECORD.mode)] ?? 'unknown';
    if (this.samples.length === 0) this.tracker = new GasTracker([], (this.mode = mode));
    // Only leaving or joining the loop counts as a change.
    this.tracker.switchMode(sample, isLoop(mode) || isLoop(this.mode) ? mode : this.mode);
    const mix = { o2Pct: bytes.u8(at + RECORD.oxygen), hePct: bytes.u8(at + RECORD.helium) };
    const gasIndex = this.tracker.switchToMix(sample, mix);

    // Off the loop this field holds the diver's ppO2 limit.
    if (!isLoop(mode)) return;
    sample.setpointBar = bytes.u16le(at + RECORD.setpoint) / 1000;
    this.diluents.add(gasIndex);
  }

  private readDeco(sample: Sample, at: number): void {
    const { bytes, isFromApos3 } = this;
    const stopDepthM = bytes.u16le(at + RECORD.stopDepth) / 10;
    const countdownSec = bytes.u16le(at + (isFromApos3 ? RECORD.apos3Countdown : RECORD.countdown));
    if (stopDepthM === 0) {
      sample.ndlSec = countdownSec;
      return;
    }
    sample.stopKind = 'deco';
    sample.stopDepthM = sample.ceilingM = stopDepthM;
    sample.stopTimeSec = isFromApos3 ? 0 : bytes.u16le(at + RECORD.stopTime);
    if (countdownSec > 0 && !NO_LIMIT_MARKS.includes(countdownSec)) sample.ttsSec = countdownSec;
  }

  /** A record has room for one reading, from whichever transmitter is active. */
  private readTank(sample: Sample, at: number): void {
    const { bytes, transmitterIds } = this;
    const status = bytes.u8(at + RECORD.transmitter);
    if (status & TRANSMITTER.absent) return;
    if (status & TRANSMITTER.contactLost) return addEvent(sample, 'transmitter');
    const kind = bytes.u16le(at + RECORD.kind);
    let bar = bytes.u8(at + RECORD.pressure);
    if (status & TRANSMITTER.isPressureHalved) bar *= 2;
    else if ((kind & KIND_ADDS_256_BAR) === KIND_ADDS_256_BAR) bar += 256;
    if (bar === 0) return;
    const id = status & TRANSMITTER.id;
    if (!transmitterIds.includes(id)) transmitterIds.push(id);
    sample.tankPressures = [{ tankIndex: transmitterIds.indexOf(id), bar }];
  }
}

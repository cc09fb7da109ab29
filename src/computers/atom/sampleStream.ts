import type { RecordedDive, RecordedGas } from '@/models/dive';
import { GasTracker } from '@/models/gasTracker';
import { addEvent, newSample, type Sample } from '@/models/sample';
import { BAR_PER_PSI, celsiusFromFahrenheit, METRES_PER_FOOT } from '@/models/units';
import type { ByteReader } from '@/wire/byteReader';
import { bytesToHex, isFilledWith } from '@/wire/bytes';

import type { SampleFormat } from './sampleFormat';

const TANK_CHANGE = 0xaa;
const SURFACE_SPELL = 0xbb;
const SURFACE_SPELL_SIZE = 16;
// Eleven hours at the fastest rate. Sixteen bytes can claim thousands of samples, so past this
// the time goes on without them.
const MOST_SURFACE_SAMPLES = 20_000;

interface StreamSettings {
  format: SampleFormat;
  intervalSec: number;
  gases: RecordedGas[];
  hasTransmitter: boolean;
  /** What temperature steps start from. */
  startTempF?: number;
}

export type RecordedProfile = Pick<RecordedDive, 'samples' | 'rawDurationSec' | 'tanks'>;

/** Reads all that lies between a record's head and its foot. */
export function readSampleStream(body: ByteReader, settings: StreamSettings): RecordedProfile {
  // No sample can be placed in time.
  if (settings.intervalSec === 0) return { samples: [], rawDurationSec: NaN };
  const stream = new SampleStream(body, settings);
  const { bytes } = body;
  const { size } = settings.format;
  for (let at = 0; at + size <= bytes.length;) {
    const first = bytes[at];
    if (first === SURFACE_SPELL) {
      if (at + SURFACE_SPELL_SIZE > bytes.length) break;
      stream.addSurfaceSpell(at);
      at += SURFACE_SPELL_SIZE;
      continue;
    }
    const mayBeFiller = (first === 0 || first === 0xff) && bytes[at + 2] === first;
    if (first === TANK_CHANGE) stream.changeTank(at);
    else if (!mayBeFiller || !isFilledWith(bytes.subarray(at, at + size), first)) stream.add(at);
    at += size;
  }
  return stream.profile();
}

class SampleStream {
  private readonly body: ByteReader;
  private readonly settings: StreamSettings;
  private readonly samples: Sample[] = [];
  private readonly tanksRead: boolean[] = [];
  private readonly breathed: GasTracker;
  private tSec = 0;
  private surfaceSec = 0;
  private surfaceSampleCount = 0;
  private tankNumber = 1;
  private tempF: number;

  constructor(body: ByteReader, settings: StreamSettings) {
    this.body = body;
    this.settings = settings;
    this.breathed = new GasTracker(settings.gases);
    this.tempF = settings.startTempF ?? 0;
  }

  changeTank(at: number): void {
    this.tankNumber = this.body.u8(at + 1) & 0x03;
  }

  addSurfaceSpell(at: number): void {
    const { intervalSec } = this.settings;
    // Digits that are not decimal give no time at all.
    if (/\D/.test(bytesToHex(this.body.slice(at + 1, 2)))) return;
    const seconds = this.body.bcd(at + 1) * 60 + this.body.bcd(at + 2);
    const count = Math.floor(seconds / intervalSec);
    this.surfaceSec += seconds;
    const keptCount = Math.min(count, MOST_SURFACE_SAMPLES - this.surfaceSampleCount);
    this.surfaceSampleCount += keptCount;
    for (let step = 1; step <= keptCount; step++) {
      this.samples.push(newSample(this.tSec + step * intervalSec, 0));
    }
    this.tSec += count * intervalSec;
  }

  add(at: number): void {
    const { bytes } = this.body;
    const { format, intervalSec, hasTransmitter } = this.settings;
    const tSec = format.stampSec
      ? format.stampSec(bytes, at) + this.surfaceSec
      : this.tSec + intervalSec;
    // Time stamps are known to repeat, and to run backwards.
    if (tSec <= this.tSec) return;
    this.tSec = tSec;
    const sample = newSample(tSec, format.depthFt(bytes, at) * METRES_PER_FOOT);
    this.samples.push(sample);

    this.tempF = format.tempF(bytes, at) + (format.isTempAStep ? this.tempF : 0);
    sample.tempC = celsiusFromFahrenheit(this.tempF);

    const stopDepthFt = format.stopDepthFt(bytes, at);
    if (stopDepthFt === 0) {
      sample.ndlSec = format.ndlMin(bytes, at) * 60;
    } else {
      sample.stopKind = 'deco';
      sample.ceilingM = sample.stopDepthM = stopDepthFt * METRES_PER_FOOT;
      sample.stopTimeSec = format.stopMin(bytes, at) * 60;
    }
    if (format.ppo2Bar) sample.ppo2Bar = format.ppo2Bar(bytes, at) || null;
    if (format.cnsPct) sample.cnsPct = format.cnsPct(bytes, at);
    if (format.ttsMin) sample.ttsSec = format.ttsMin(bytes, at) * 60 || null;
    if (format.bookmark?.(bytes, at)) addEvent(sample, 'bookmark');

    if (format.tankNumber) this.tankNumber = format.tankNumber(bytes, at);
    const tankIndex = this.tankNumber - 1;
    if (tankIndex !== this.breathed.gasIndex) this.switchGas(sample, tankIndex);
    // A reading of 0 is taken for a lost signal.
    const psi = hasTransmitter && tankIndex >= 0 ? format.pressurePsi?.(bytes, at) : 0;
    if (psi) {
      sample.tankPressures = [{ tankIndex, bar: psi * BAR_PER_PSI }];
      this.tanksRead[tankIndex] = true;
    }
  }

  profile(): RecordedProfile {
    const tanks = this.tanksRead.flatMap((_, index) => ({ index, gasIndex: index }));
    return { samples: this.samples, rawDurationSec: this.tSec, tanks };
  }

  /** These computers tie transmitter n to gas n. A number without a gas leaves the gas as it was. */
  private switchGas(sample: Sample, tankIndex: number): void {
    this.breathed.switchTo(sample, tankIndex);
    if (this.breathed.gasIndex === null) this.breathed.switchTo(sample, 0);
  }
}

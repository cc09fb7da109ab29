import { newSample, type Sample } from '@/models/sample';

import type { Listeners } from './declarations';

const NO_READING = 0xffff;
const NO_TEMPERATURE = -3000;

/** Gathers the readings into moments. Only a moment with a depth becomes a sample. */
export class Moments {
  /** Of the latest moment. */
  timeMs = 0;
  private readonly samples: Sample[] = [];
  private readonly marks: { position: number; apply: (sample: Sample) => void }[] = [];
  private moment = newSample(0, NaN);
  private tankIndex = -1;

  constructor({ numbers }: Listeners) {
    const on = (name: string, keep: (value: number) => void): void =>
      void numbers.set(`Samples.Sample.${name}`, keep);
    on('Time', (elapsedMs) => this.startMoment(elapsedMs));
    on('Depth', (cm) => {
      if (cm !== NO_READING) this.moment.depthM = cm / 100;
    });
    on('Temperature', (tenths) => {
      if (tenths > NO_TEMPERATURE) this.moment.tempC = tenths / 10;
    });
    on('NoDecTime', (seconds) => {
      if (seconds >= 0) this.moment.ndlSec = seconds;
    });
    on('TimeToSurface', (seconds) => {
      if (seconds !== NO_READING) this.moment.ttsSec = seconds || null;
    });
    on('Ceiling', (cm) => {
      if (cm === 0 || cm === NO_READING) return;
      this.moment.stopKind = 'deco';
      this.moment.ceilingM = this.moment.stopDepthM = cm / 100;
    });
    on('Cylinders.Cylinder.GasNumber', (number) => (this.tankIndex = number - 1));
    on('Cylinders.Cylinder.Pressure', (hundredths) => this.addPressure(hundredths));
  }

  /** For what happens at this moment. It reaches the next sample, once the whole file is read. */
  mark(apply: (sample: Sample) => void): void {
    this.marks.push({ position: this.samples.length, apply });
  }

  finish(): Sample[] {
    const { samples } = this;
    this.startMoment(0);
    if (samples.length === 0) return samples;
    for (const { position, apply } of this.marks)
      apply(samples[Math.min(position, samples.length - 1)]);
    return samples;
  }

  private startMoment(elapsedMs: number): void {
    if (!Number.isNaN(this.moment.depthM)) this.samples.push(this.moment);
    this.timeMs += elapsedMs;
    this.moment = newSample(this.timeMs / 1000, NaN);
  }

  private addPressure(hundredths: number): void {
    const { moment, tankIndex } = this;
    if (tankIndex < 0 || hundredths === NO_READING) return;
    const reading = { tankIndex, bar: hundredths / 100 };
    const earlier = moment.tankPressures;
    moment.tankPressures =
      earlier.length === 0
        ? [reading]
        : [...earlier.filter((other) => other.tankIndex !== tankIndex), reading];
  }
}

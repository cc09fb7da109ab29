import type { RecordedGas, RecordedTank } from '@/models/dive';
import { GasTracker } from '@/models/gasTracker';
import type { Sample } from '@/models/sample';
import { BAR_PER_PSI, LITRES_PER_CUBIC_FOOT } from '@/models/units';
import type { ByteReader } from '@/wire/byteReader';

/** How long a computer records at the surface before it ends the dive, unless that can be set. */
export const USUAL_TIME_OUT_SEC = 180;

const NO_TRANSMITTER = 36_000;
const PSI_PER_ATMOSPHERE = 14.6959;

interface TankSlot {
  /** Start, then end. */
  pressuresAt: number;
  /** Size, then rated pressure. */
  sizeAt: number;
}

/** The slots before the first unused one. Each belongs to the gas in the same slot. */
export function readTanks(
  fields: ByteReader,
  slots: TankSlot[],
  isMetric: boolean,
): RecordedTank[] {
  const tanks: RecordedTank[] = [];
  for (const { pressuresAt, sizeAt } of slots) {
    const start = fields.u16le(pressuresAt);
    const storedEnd = fields.u16le(pressuresAt + 2);
    const end = storedEnd === NO_TRANSMITTER ? 0 : storedEnd;
    if (start === 0 && end === 0) break;
    const [size, rated] = [fields.u16le(sizeAt), fields.u16le(sizeAt + 2)];
    tanks.push({
      index: tanks.length,
      gasIndex: tanks.length,
      volumeL: (isMetric ? size : waterLitres(size, rated)) || null,
      workingBar: (isMetric ? rated : rated * BAR_PER_PSI) || null,
      startBar: start / 100 || null,
      endBar: end / 100 || null,
    });
  }
  return tanks;
}

function waterLitres(cubicFeetOfGas: number, ratedPsi: number): number {
  return ratedPsi && (cubicFeetOfGas * LITRES_PER_CUBIC_FOOT * PSI_PER_ATMOSPHERE) / ratedPsi;
}

/** The stored average is confirmed on two models only, so it has to be believable. */
export function averageDepthM(storedDm: number, maxDepthM: number): number | null {
  return storedDm > 0 && storedDm / 10 <= maxDepthM ? storedDm / 10 : null;
}

/** Collects samples, each of which names a gas slot, and the tank readings between them. */
export class ScubaLog {
  readonly samples: Sample[] = [];
  private readonly gas: GasTracker;
  private readonly tankCount: number;
  private slot = Infinity;

  constructor(gases: readonly RecordedGas[], tankCount: number) {
    this.gas = new GasTracker(gases);
    this.tankCount = tankCount;
  }

  add(sample: Sample, slot: number): void {
    this.slot = slot;
    this.gas.switchTo(sample, slot);
    this.samples.push(sample);
  }

  /** A sample that cannot be read has no gas, and so takes no tank reading. */
  skip(): void {
    this.slot = Infinity;
  }

  /** For the last sample. A value is stored even where that sample's gas has no transmitter. */
  addPressure(centibar: number): void {
    if (centibar === 0 || this.slot >= this.tankCount) return;
    const sample = this.samples[this.samples.length - 1];
    sample.tankPressures = [{ tankIndex: this.slot, bar: centibar / 100 }];
  }
}

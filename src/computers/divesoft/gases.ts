import type { RecordedGas } from '@/models/dive';
import { GasTracker, isSameGas } from '@/models/gasTracker';
import type { DiveMode, Sample } from '@/models/sample';
import type { ByteReader } from '@/wire/byteReader';

/** Null is open circuit. */
export type GasRole = 'oxygen' | 'diluent' | null;

export interface RoledGas extends RecordedGas {
  /** A rebreather's own supply, which is never the gas of a switch to pure oxygen. */
  isLoopOxygen: boolean;
}

const BEING_MEASURED = 0xff;

/** Oxygen, then helium. */
export function readMix(bytes: ByteReader, at: number, role: GasRole): RoledGas {
  return {
    o2Pct: bytes.u8(at),
    hePct: bytes.u8(at + 1),
    isDiluent: role === 'diluent',
    isLoopOxygen: role === 'oxygen',
  };
}

/** The gases in the computer's order: one a cylinder, the diluents, then those of the switches. */
export class GasList {
  readonly tracker: GasTracker;
  private readonly loopOxygen: Set<RecordedGas>;

  constructor(ofCylinders: RoledGas[], diluents: RoledGas[], diveMode: DiveMode) {
    this.tracker = new GasTracker(ofCylinders, diveMode);
    this.loopOxygen = new Set(ofCylinders.filter(({ isLoopOxygen }) => isLoopOxygen));
    for (const diluent of diluents) if (isMeasured(diluent)) this.tracker.indexOf(diluent);
  }

  switchTo(sample: Sample, gas: RecordedGas): void {
    const { gases } = this.tracker;
    const index = gases.findIndex((known) => isSameGas(known, gas) && !this.loopOxygen.has(known));
    this.tracker.switchTo(sample, index < 0 ? gases.push(gas) - 1 : index);
  }
}

export function isMeasured({ o2Pct, hePct }: RecordedGas): boolean {
  return o2Pct !== BEING_MEASURED && hePct !== BEING_MEASURED;
}

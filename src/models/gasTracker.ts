import type { RecordedGas } from './dive';
import type { DiveMode, Sample } from './sample';
import { isSameMix } from './tankGas';

/**
 * Follows what the diver breathes, and marks a sample only where that changes. Tell it in the
 * samples' order: on every sample, or only at the record's own switches.
 */
export class GasTracker {
  /** The gases given, then those that only a switch names. */
  readonly gases: RecordedGas[];
  /** Null until a gas has been named. */
  gasIndex: number | null = null;
  private mode: DiveMode;

  /** `diveMode` matters only to `switchMode`. */
  constructor(listed: readonly RecordedGas[] = [], diveMode: DiveMode = 'oc') {
    this.gases = [...listed];
    this.mode = diveMode;
  }

  /** An index that the list lacks leaves the gas as it was. */
  switchTo(sample: Sample, index: number): void {
    if (index === this.gasIndex || index < 0 || index >= this.gases.length) return;
    sample.gasIndex = this.gasIndex = index;
  }

  /** Stays on the gas in use if it has this mix and role, and gives the index of the gas. */
  switchToMix(sample: Sample, gas: RecordedGas): number {
    const { gasIndex } = this;
    if (gasIndex !== null && isSameGas(this.gases[gasIndex], gas)) return gasIndex;
    const index = this.indexOf(gas);
    this.switchTo(sample, index);
    return index;
  }

  /** The first gas of this mix and role, which is added if there is none. */
  indexOf(gas: RecordedGas): number {
    const index = this.gases.findIndex((listed) => isSameGas(listed, gas));
    return index < 0 ? this.gases.push(gas) - 1 : index;
  }

  switchMode(sample: Sample, mode: DiveMode): void {
    if (mode !== this.mode) sample.modeChange = this.mode = mode;
  }
}

export function isSameGas(a: RecordedGas, b: RecordedGas): boolean {
  return isSameMix(a, b) && !a.isDiluent === !b.isDiluent;
}

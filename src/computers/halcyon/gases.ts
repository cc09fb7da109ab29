import type { RecordedGas } from '@/models/dive';
import { GasTracker, isSameGas } from '@/models/gasTracker';
import type { DiveMode, Sample } from '@/models/sample';

// The rows after these are probably diluents, and their flag is not known to mean the same.
const OPEN_CIRCUIT_ROWS = 5;

/** The gases in the order that items add them, and the switches between them. */
export class GasList {
  readonly tracker: GasTracker;
  private readonly hasFlags: boolean;
  private readonly byId = new Map<number, number>();
  private readonly byMix = new Map<number, number>();
  private readonly switchedOff = new Map<number, RecordedGas>();
  private lastPodGasId: number | null = null;

  /** In a record that flags no row as on, the firmware writes no flags, and every row counts. */
  constructor(mode: DiveMode, hasFlags: boolean) {
    this.tracker = new GasTracker([], mode);
    this.hasFlags = hasFlags;
  }

  /** A row lists a gas the first time that its id comes, and is a switch after that. */
  tableRow(sample: Sample, id: number, gas: RecordedGas, isOn: boolean): void {
    if (gas.o2Pct === 0 && gas.hePct === 0) return;
    if (this.hasFlags && !isOn && id < OPEN_CIRCUIT_ROWS) return void this.switchedOff.set(id, gas);
    const known = this.byId.get(id);
    if (known === undefined) return void this.add(this.byId, id, gas);
    const isUnchanged = isSameGas(this.tracker.gases[known], gas);
    this.tracker.switchTo(sample, isUnchanged ? known : this.add(this.byId, id, gas));
  }

  /** These gases are never merged with the table's. */
  switchByMix(sample: Sample, gas: RecordedGas): void {
    const mix = (gas.o2Pct << 8) | gas.hePct;
    this.tracker.switchTo(sample, this.byMix.get(mix) ?? this.add(this.byMix, mix, gas));
  }

  /** A pod that is tied to a gas reports while that gas is breathed. Gives the pod's gas. */
  podReport(sample: Sample, id: number): number | null {
    const off = this.switchedOff.get(id);
    const index = this.byId.get(id) ?? (off ? this.add(this.byId, id, off) : null);
    if (this.byId.size === 0 || id === this.lastPodGasId) return index;
    this.lastPodGasId = id;
    if (index !== null) this.tracker.switchTo(sample, index);
    return index;
  }

  private add(places: Map<number, number>, key: number, gas: RecordedGas): number {
    const index = this.tracker.gases.push(gas) - 1;
    places.set(key, index);
    return index;
  }
}

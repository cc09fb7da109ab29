import { digest } from '@/models/digest';
import type { Dive, DiveSource } from '@/models/dive';

import { planCylinders, type Mix } from './cylinders';

/** What the dives of a file share. It grows with the computers and the gases, not with the dives. */
export class Inventory {
  /** By source key, with the details of each computer's newest dive. */
  readonly computers = new Map<string, { idKey: string; source: DiveSource }>();
  readonly mixes = new Map<string, Mix>();
  gaslessTankCount = 0;
  cellCount = 0;

  /** Dives are added oldest first. */
  add(dive: Dive): void {
    const { source } = dive;
    this.computers.set(source.key, { idKey: this.computerKey(source), source });
    const { cylinders, gaslessCount } = planCylinders(dive);
    for (const { mix } of cylinders) if (mix) this.mixes.set(mix.id, mix);
    this.gaslessTankCount = Math.max(this.gaslessTankCount, gaslessCount);
    this.cellCount = Math.max(this.cellCount, dive.cellCount);
  }

  computerKey({ key }: DiveSource): string {
    return this.computers.get(key)?.idKey ?? digest(key);
  }
}

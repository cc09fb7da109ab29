import type { RecordedTank } from '@/models/dive';
import type { Sample, TankReading } from '@/models/sample';

import { REBREATHER } from './items';

// Far more than a diver carries, so any more are garbled. Each tank costs a column as long as the dive.
const MOST_TANKS = 32;

/** The tanks in the order of their first readings. */
export class TankList {
  readonly tanks: RecordedTank[] = [];
  private readonly indexes = new Map<number, number>();

  /** Equal ids in items of different types are different tanks. */
  addReading(sample: Sample, type: number, id: number, bar: number, gas: number | null): void {
    if (bar === 0) return;
    const key = (type << 16) | id;
    let tankIndex = this.indexes.get(key);
    if (tankIndex === undefined) {
      tankIndex = this.tanks.length;
      if (tankIndex === MOST_TANKS) return;
      const role = type === REBREATHER.type ? 'oxygen' : null;
      this.tanks.push({ index: tankIndex, gasIndex: gas, role, startBar: bar });
      this.indexes.set(key, tankIndex);
    }
    const reading = { tankIndex, bar };
    const earlier = sample.tankPressures;
    sample.tankPressures = earlier.length === 0 ? [reading] : withReading(earlier, reading);
  }
}

function withReading(readings: readonly TankReading[], reading: TankReading): TankReading[] {
  const merged = readings.slice();
  let at = 0;
  while (at < merged.length && merged[at].tankIndex !== reading.tankIndex) at++;
  merged[at] = reading;
  return merged;
}

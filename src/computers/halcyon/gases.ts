import type { RecordedGas } from '@/models/dive';

/** The gases in the order that items add them. Each method gives the gas switched to, if any. */
export class GasList {
  readonly gases: RecordedGas[] = [];
  private readonly byId = new Map<number, number>();
  private readonly byMix = new Map<number, number>();
  private lastPodGasId: number | null = null;

  /** A row lists a gas the first time that its id comes, and is a switch after that. */
  tableRow(id: number, o2Pct: number, hePct: number): number | null {
    if (o2Pct === 0 && hePct === 0) return null;
    const known = this.tableGas(id);
    const gas = known === null ? null : this.gases[known];
    if (gas?.o2Pct === o2Pct && gas.hePct === hePct) return known;
    const added = this.add(this.byId, id, { o2Pct, hePct });
    return known === null ? null : added;
  }

  /** These gases are never merged with the table's. */
  switchByMix(o2Pct: number, hePct: number): number {
    const mix = (o2Pct << 8) | hePct;
    return this.byMix.get(mix) ?? this.add(this.byMix, mix, { o2Pct, hePct });
  }

  /** A pod that is tied to a gas reports while that gas is breathed. */
  podReport(id: number): number | null {
    if (this.byId.size === 0 || id === this.lastPodGasId) return null;
    this.lastPodGasId = id;
    return this.tableGas(id);
  }

  tableGas(id: number): number | null {
    return this.byId.get(id) ?? null;
  }

  private add(places: Map<number, number>, key: number, gas: RecordedGas): number {
    places.set(key, this.gases.length);
    return this.gases.push(gas) - 1;
  }
}

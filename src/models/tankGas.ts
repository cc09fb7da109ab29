import type { GasMix, RecordedGas, Tank } from './dive';

const OXYGEN: RecordedGas = Object.freeze({ o2Pct: 100, hePct: 0 });

/** What a tank holds, if that is known. Few rebreathers list their oxygen among the gases. */
export function tankGas({ gasIndex, role }: Tank, gases: readonly GasMix[]): RecordedGas | null {
  if (gasIndex !== null) return gases[gasIndex];
  return role === 'oxygen' ? OXYGEN : null;
}

export function isSameMix(a: RecordedGas, b: RecordedGas): boolean {
  return a.o2Pct === b.o2Pct && a.hePct === b.hePct;
}

import type { RecordedGas } from '@/models/dive';
import { GasTracker, isSameGas } from '@/models/gasTracker';
import { isLoop, type DiveMode, type Sample } from '@/models/sample';

import type { Layout } from './layout';

const SLOTS = 10;
const FIRST_DILUENT_SLOT = 5;

/** What the diver breathes from this sample on. */
export interface Supply {
  sample: Sample;
  circuit: DiveMode;
  /** Null where the sample names none. */
  gas: RecordedGas | null;
}

/** Lists the gases that were switched on or breathed, and marks the switches and bailouts. */
export function trackGases(layout: Layout, supplies: Supply[], mode: DiveMode): RecordedGas[] {
  const tracker = new GasTracker(slotsInUse(layout, supplies, mode), mode);
  for (const { sample, circuit, gas } of supplies) {
    // A gas that was edited under water is in no slot, and is added here.
    if (gas) tracker.switchToMix(sample, gas);
    if (mode === 'oc' || isLoop(mode)) tracker.switchMode(sample, circuit);
  }
  return tracker.gases;
}

function slotsInUse(layout: Layout, supplies: Supply[], mode: DiveMode): RecordedGas[] {
  const slots: RecordedGas[] = Array.from({ length: SLOTS }, (_, slot) => ({
    o2Pct: layout.u8('oxygen', slot),
    hePct: slot < 2 ? layout.u8('firstHelium', slot) : layout.u8('moreHelium', slot - 2),
    isDiluent: slot >= FIRST_DILUENT_SLOT,
  }));
  const on = layout.has('gasesOn') ? layout.u16('gasesOn') : 0xffff;
  const used = new Set(
    supplies.map(({ gas }) => gas && slots.findIndex((slot) => isSameGas(slot, gas))),
  );
  return slots.filter(
    (gas, slot) =>
      (on & (1 << slot) || used.has(slot)) &&
      gas.o2Pct + gas.hePct > 0 &&
      (isLoop(mode) || !gas.isDiluent),
  );
}

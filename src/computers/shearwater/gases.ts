import type { RecordedGas } from '@/models/dive';
import type { Sample } from '@/models/sample';

import type { Layout } from './layout';

const SLOTS = 10;
const FIRST_DILUENT_SLOT = 5;

export interface GasSwitch {
  sample: Sample;
  gas: Required<RecordedGas>;
}

function isSameGas(a: RecordedGas, b: RecordedGas): boolean {
  return a.o2Pct === b.o2Pct && a.hePct === b.hePct && a.isDiluent === b.isDiluent;
}

/** Lists the gases that were switched on or breathed, and gives each switch its place in the list. */
export function listGases(layout: Layout, switches: GasSwitch[], isLoop: boolean): RecordedGas[] {
  const slots: RecordedGas[] = Array.from({ length: SLOTS }, (_, slot) => ({
    o2Pct: layout.u8('oxygen', slot),
    hePct: slot < 2 ? layout.u8('firstHelium', slot) : layout.u8('moreHelium', slot - 2),
    isDiluent: slot >= FIRST_DILUENT_SLOT,
  }));
  const on = layout.has('gasesOn') ? layout.u16('gasesOn') : 0xffff;
  const used = new Set(switches.map(({ gas }) => slots.findIndex((slot) => isSameGas(slot, gas))));
  const gases = slots.filter(
    (gas, slot) =>
      (on & (1 << slot) || used.has(slot)) &&
      gas.o2Pct + gas.hePct > 0 &&
      (isLoop || !gas.isDiluent),
  );
  for (const { sample, gas } of switches) {
    const index = gases.findIndex((listed) => isSameGas(listed, gas));
    // A gas that was edited under water is in no slot.
    sample.gasIndex = index < 0 ? gases.push(gas) - 1 : index;
  }
  return gases;
}

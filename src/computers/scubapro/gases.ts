import type { RecordedGas, RecordedTank } from '@/models/dive';
import type { ByteReader } from '@/wire/byteReader';

import { forEachItem, ITEM } from './items';

const FIRST_KIND = 0x20;
const SLOT_COUNT = 10;
const SHORTEST_BLOCK = 16;
const BLOCK = { size: 1, kind: 2, oxygen: 3, helium: 5, startPressure: 7, endPressure: 9 };
const STEPS_PER_BAR = 128;
const NO_PRESSURE = 0xffff;

/** Samples name one of ten slots, and the lists hold only those that are in use. */
export interface Supply {
  gases: RecordedGas[];
  tanks: RecordedTank[];
  gasOfSlot: Map<number, number>;
  tankOfSlot: Map<number, number>;
}

/** The blocks stand behind the samples. A second one for a slot changes nothing that is known. */
export function readSupply(body: ByteReader): Supply {
  const supply: Supply = { gases: [], tanks: [], gasOfSlot: new Map(), tankOfSlot: new Map() };
  forEachItem(body.bytes, (first, at) => {
    if (first !== ITEM.block || body.u8(at + BLOCK.size) < SHORTEST_BLOCK) return;
    const slot = body.u8(at + BLOCK.kind) - FIRST_KIND;
    if (slot >= 0 && slot < SLOT_COUNT) addSlot(supply, slot, body.part(at));
  });
  return supply;
}

function addSlot(
  { gases, tanks, gasOfSlot, tankOfSlot }: Supply,
  slot: number,
  block: ByteReader,
): void {
  const gas = { o2Pct: block.u16le(BLOCK.oxygen), hePct: block.u16le(BLOCK.helium) };
  if (gas.o2Pct + gas.hePct > 0 && !gasOfSlot.has(slot)) gasOfSlot.set(slot, gases.push(gas) - 1);

  const start = block.u16le(BLOCK.startPressure);
  const end = block.u16le(BLOCK.endPressure);
  if (start + end === 0 || start === NO_PRESSURE || end === NO_PRESSURE || tankOfSlot.has(slot))
    return;
  tankOfSlot.set(slot, tanks.length);
  tanks.push({
    index: tanks.length,
    gasIndex: gasOfSlot.get(slot) ?? null,
    startBar: start / STEPS_PER_BAR || null,
    endBar: end / STEPS_PER_BAR || null,
  });
}

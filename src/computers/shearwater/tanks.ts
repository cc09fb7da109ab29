import type { RecordedTank, TankRole } from '@/models/dive';
import type { Sample, TankReading } from '@/models/sample';
import { BAR_PER_PSI } from '@/models/units';

import type { Field, Layout } from './layout';

const BAR_PER_COUNT = 2 * BAR_PER_PSI;
const FIRST_NO_READING = 0xfff0;
const WIRED_SENSORS = 4;
const DILUENT_SLOT = 4;
const OXYGEN_SLOT = 5;
const NAMES: Field[] = ['tankName1', 'tankName2', 'tankName3', 'tankName4'];
const SAMPLE_WORD = { t1: 28, t2: 20 };
const EXTRA_WORD = { t3: 1, t4: 3, diluent: 5, oxygen: 7 };

/** Gathers pressures by slot, then numbers the slots that had any. */
export class TankLog {
  private readonly layout: Layout;
  private readonly version: number;
  private readonly firstSlot: number;
  private readonly readingsBySlot: Record<number, TankReading[]> = {};

  constructor(layout: Layout, version: number) {
    this.layout = layout;
    this.version = version;
    const isWired = layout.has('pressureMode') && layout.u8('pressureMode') === WIRED_SENSORS;
    this.firstSlot = isWired ? DILUENT_SLOT : 0;
  }

  readSampleRow(sample: Sample, row: number, hasSecondWord: boolean): void {
    if (this.version < 7) return;
    this.readWord(sample, this.firstSlot, row + SAMPLE_WORD.t1);
    if (hasSecondWord) this.readWord(sample, this.firstSlot + 1, row + SAMPLE_WORD.t2);
  }

  readExtraRow(sample: Sample, row: number): void {
    if (this.version < 13) return;
    this.readWord(sample, 2, row + EXTRA_WORD.t3);
    this.readWord(sample, 3, row + EXTRA_WORD.t4);
    if (this.version < 14) return;
    this.add(sample, DILUENT_SLOT, this.layout.bytes.u16be(row + EXTRA_WORD.diluent));
    this.add(sample, OXYGEN_SLOT, this.layout.bytes.u16be(row + EXTRA_WORD.oxygen));
  }

  listTanks(isLoop: boolean): RecordedTank[] {
    const slots = Object.keys(this.readingsBySlot).map(Number);
    slots.forEach((slot, index) => {
      if (index === slot) return;
      for (const reading of this.readingsBySlot[slot]) reading.tankIndex = index;
    });
    const goesByName = isLoop && slots.every((slot) => slot < DILUENT_SLOT);
    return slots.map((slot, index) => ({ index, role: this.roleOf(slot, goesByName) }));
  }

  private roleOf(slot: number, goesByName: boolean): TankRole | null {
    const { layout } = this;
    if (slot >= DILUENT_SLOT) return slot === OXYGEN_SLOT ? 'oxygen' : 'diluent';
    if (goesByName && this.version >= 13 && layout.has(NAMES[slot])) {
      const initial = String.fromCharCode(layout.u8(NAMES[slot]));
      if (initial === 'O') return 'oxygen';
      if (initial === 'D') return 'diluent';
    }
    const pooled = layout.has('gasTimeTanks') ? layout.u8('gasTimeTanks') & 0x0f : 0;
    const hasPartner = (pooled & ~(1 << slot)) !== 0;
    return pooled & (1 << slot) && hasPartner ? 'sidemount' : null;
  }

  /** The top four bits are the transmitter's battery. */
  private readWord(sample: Sample, slot: number, at: number): void {
    const { bytes } = this.layout.bytes;
    const word = (bytes[at] << 8) | bytes[at + 1];
    if (word < FIRST_NO_READING) this.add(sample, slot, word & 0x0fff);
  }

  private add(sample: Sample, slot: number, count: number): void {
    if (count === 0) return;
    const reading = { tankIndex: slot, bar: count * BAR_PER_COUNT };
    (this.readingsBySlot[slot] ??= []).push(reading);
    const earlier = sample.tankPressures;
    sample.tankPressures = earlier.length === 0 ? [reading] : [...earlier, reading];
  }
}

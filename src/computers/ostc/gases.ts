import type { RecordedDive, RecordedGas } from '@/models/dive';
import { GasTracker } from '@/models/gasTracker';
import { isLoop, type DiveMode, type Sample } from '@/models/sample';
import type { ByteReader } from '@/wire/byteReader';

import { HEADER } from './layout';
import type { FirmwareLine } from './models';

const SLOT_COUNT = 5;
const SLOT = { oxygen: 0, helium: 1, role: 3, size: 4 } as const;
const ROLE = { disabled: 0, starting: 1 } as const;

/** Follows what the diver breathes. Which slots are listed is known only once all switches are. */
export class GasLog {
  private readonly mode: DiveMode;
  private readonly isLoop: boolean;
  private readonly highestSlotNumber: number;
  private readonly slots: RecordedGas[] = [];
  /** The enabled slots, and those switched to. */
  private readonly listedSlots = new Set<RecordedGas>();
  /** Given by oxygen and helium, in order of first use. They are never merged with a slot. */
  private readonly mixes = new Map<string, RecordedGas>();
  private readonly switches: { sample: Sample; gas: RecordedGas }[] = [];
  private readonly slotsWithReadings = new Set<number>();
  private readonly startingSlot: number;
  private tankSlot: number;

  constructor(record: ByteReader, mode: DiveMode, line: FirmwareLine) {
    this.mode = mode;
    this.isLoop = isLoop(mode);
    // An OSTC 4 or 5 also numbers its diluents from 6.
    this.highestSlotNumber = this.isLoop && line === '4-5' ? 2 * SLOT_COUNT : SLOT_COUNT;
    const roles: number[] = [];
    for (let slot = 0; slot < SLOT_COUNT; slot++) {
      const at = HEADER.gasSlots + slot * SLOT.size;
      const [o2Pct, hePct] = [record.u8(at + SLOT.oxygen), record.u8(at + SLOT.helium)];
      this.slots.push({ o2Pct, hePct, isDiluent: this.isLoop });
      roles.push(record.u8(at + SLOT.role));
      if (roles[slot] !== ROLE.disabled) this.listedSlots.add(this.slots[slot]);
    }
    this.startingSlot = roles.indexOf(ROLE.starting);
    this.tankSlot = Math.max(0, this.startingSlot);
  }

  start(sample: Sample): void {
    this.switchToSlot(sample, this.startingSlot + 1);
  }

  /** Slots count from 1. Real computers log switches to slots that do not exist. */
  switchToSlot(sample: Sample, number: number): void {
    if (number < 1 || number > this.highestSlotNumber) return;
    this.tankSlot = (number - 1) % SLOT_COUNT;
    const gas = this.slots[this.tankSlot];
    this.listedSlots.add(gas);
    this.noteSwitch(sample, gas);
  }

  switchToMix(sample: Sample, o2Pct: number, hePct: number, isBailout: boolean): void {
    const isDiluent = this.isLoop && !isBailout;
    const key = `${o2Pct}/${hePct}/${isDiluent}`;
    const gas = this.mixes.get(key) ?? { o2Pct, hePct, isDiluent };
    this.mixes.set(key, gas);
    this.noteSwitch(sample, gas);
  }

  /** A reading belongs to the slot last switched to, whatever mix has been breathed since. */
  addPressure(sample: Sample, bar: number): void {
    this.slotsWithReadings.add(this.tankSlot);
    sample.tankPressures = [{ tankIndex: this.tankSlot, bar }];
  }

  /** Lists the gases and tanks, and marks the switches and bailouts on their samples. */
  finish(): Pick<RecordedDive, 'gases' | 'tanks'> {
    const gases = [
      ...this.slots.filter((gas) => this.listedSlots.has(gas)),
      ...this.mixes.values(),
    ];
    const indexes = new Map(gases.map((gas, index) => [gas, index]));
    const tracker = new GasTracker(gases, this.mode);
    for (const { sample, gas } of this.switches) {
      tracker.switchTo(sample, indexes.get(gas) ?? -1);
      // No event marks the return to the loop, but only there is a diluent breathed.
      tracker.switchMode(sample, this.isLoop && !gas.isDiluent ? 'oc' : this.mode);
    }
    const tanks = [...this.slotsWithReadings].map((index) => ({
      index,
      gasIndex: indexes.get(this.slots[index]),
      role: this.isLoop ? ('diluent' as const) : null,
    }));
    return { gases, tanks };
  }

  /** Of several switches in one sample, the last wins. */
  private noteSwitch(sample: Sample, gas: RecordedGas): void {
    if (this.switches[this.switches.length - 1]?.sample === sample) this.switches.pop();
    this.switches.push({ sample, gas });
  }
}

import { BOUNDS } from '@/models/bounds';
import { GasTracker } from '@/models/gasTracker';
import { addEvent, newSample, type Sample } from '@/models/sample';
import type { ByteReader } from '@/wire/byteReader';
import { bits, signedBits } from '@/wire/bytes';

import type { Supply } from './gases';
import { forEachItem, ITEM } from './items';

/** The upper half of a one-byte item. With its top bit clear, it is a change of depth. */
const SHORT = { pressure: 0xa, temp: 0xb, repeat: 0xc, flags: 0xe };
const BOOKMARK = 0x08;
const MBAR_PER_DEPTH_STEP = 2;
const DEGREES_PER_STEP = 0.4;
const STEPS_PER_BAR = 4;

interface Scale {
  intervalSec: number;
  metresPerMbar: number;
}

export function readSamples(body: ByteReader, supply: Supply, scale: Scale): Sample[] {
  const recorder = new Recorder(supply, scale);
  forEachItem(body.bytes, (first, at) => {
    if (first < ITEM.slotFlags) recorder.applyShort(first);
    else recorder.applyLong(first, body, at + 1);
  });
  return recorder.samples;
}

/** Items change a running state, and a sample is a copy of it. All is kept in the record's steps. */
class Recorder {
  readonly samples: Sample[] = [];
  private readonly supply: Supply;
  private readonly scale: Scale;
  private readonly breathed: GasTracker;
  private tSec = 0;
  /** The first reading, which is taken for the surface. */
  private surface: number | null = null;
  private depth = 0;
  private temp: number | null = null;
  private pressure = 0;
  private tankIndex: number | undefined;
  private gasIndex = 0;
  private flaggedSlot = 0;
  private isBookmarked = false;

  constructor(supply: Supply, scale: Scale) {
    this.supply = supply;
    this.scale = scale;
    this.breathed = new GasTracker(supply.gases);
    this.useSlot(0);
  }

  applyShort(item: number): void {
    const kind = item >> 4;
    if (item < 0x80) {
      this.depth += signedBits(item, 0, 7);
      this.record();
    } else if (kind === SHORT.repeat) {
      for (let left = bits(item, 0, 4); left > 0; left--) this.record();
    } else if (kind === SHORT.pressure) {
      this.pressure += signedBits(item, 0, 4);
    } else if (kind === SHORT.temp && this.temp !== null) {
      this.temp += signedBits(item, 0, 4);
    } else if (kind === SHORT.flags) {
      this.isBookmarked = (item & BOOKMARK) !== 0;
    }
  }

  /** Unlike the header's, these values have their high byte first. */
  applyLong(first: number, body: ByteReader, at: number): void {
    if (first === ITEM.depth) {
      this.depth = body.u16be(at);
      this.surface ??= this.depth;
      this.record();
    } else if (first === ITEM.temp) {
      this.temp = body.s16be(at);
    } else if (first >= ITEM.firstPressure && first <= ITEM.lastPressure) {
      const slot = bits(body.u8(at), 4, 4);
      this.pressure = bits(body.u16be(at), 0, 12);
      this.tankIndex = this.supply.tankOfSlot.get(slot);
      this.useSlot(slot);
    } else if (first === ITEM.highSlotFlags) {
      this.useSlot(bits(body.u8(at), 4, 4));
    } else if (first === ITEM.slotFlags) {
      // These flags say 0 for any higher slot, and are repeated, so only a change is a switch.
      const slot = bits(body.u8(at), 5, 2);
      if (slot !== this.flaggedSlot) this.useSlot(slot);
      this.flaggedSlot = slot;
    }
  }

  private useSlot(slot: number): void {
    this.gasIndex = this.supply.gasOfSlot.get(slot) ?? this.gasIndex;
  }

  private record(): void {
    const { tSec, surface, temp, tankIndex, pressure } = this;
    this.tSec += this.scale.intervalSec;
    // One byte makes up to fifteen samples, so the time bounds the memory too.
    if (surface === null || tSec > BOUNDS.timeSec[1]) return;
    const mbar = (this.depth - surface) * MBAR_PER_DEPTH_STEP;
    const sample = newSample(tSec, mbar * this.scale.metresPerMbar);
    if (temp !== null) sample.tempC = temp * DEGREES_PER_STEP;
    if (tankIndex !== undefined && pressure > 0) {
      sample.tankPressures = [{ tankIndex, bar: pressure / STEPS_PER_BAR }];
    }
    if (this.isBookmarked) addEvent(sample, 'bookmark');
    this.breathed.switchTo(sample, this.gasIndex);
    this.samples.push(sample);
  }
}

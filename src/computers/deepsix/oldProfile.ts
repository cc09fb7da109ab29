import { newSample, type Sample } from '@/models/sample';
import type { ByteReader } from '@/wire/byteReader';

const SAMPLE = 2;
const CNS = 5;
/** By type. The others are alarms and deco notices, whose values nobody can read. */
const ITEM_SIZES: Partial<Record<number, number>> = { 1: 8, [SAMPLE]: 6, 3: 6, 4: 8, [CNS]: 6 };
const ITEM = { pressure: 2, value: 4 };
// This firmware puts other things where the temperature is, and then a high one is longer.
const EARLY = { firmware: 'D01-4C', lowestTemp: 10, highestTemp: 1300, longSample: 8 };

/** It ends at an item that is cut off or unknown, since nothing says where the next begins. */
export function readOldProfile(
  items: ByteReader,
  intervalSec: number,
  depthOf: (mbar: number) => number,
  firmware: string,
): Sample[] {
  const isEarly = firmware === EARLY.firmware;
  const samples: Sample[] = [];
  for (let at = 0; intervalSec > 0 && at < items.length;) {
    const type = items.u8(at);
    let size = isEarly && type > SAMPLE ? undefined : ITEM_SIZES[type];
    if (!size || at + size > items.length) break;
    const value = items.u16le(at + ITEM.value);
    if (type === SAMPLE) {
      const tSec = (samples.length + 1) * intervalSec;
      const sample = newSample(tSec, depthOf(items.u16le(at + ITEM.pressure)));
      if (isEarly && value > EARLY.highestTemp) size = EARLY.longSample;
      else if (!isEarly || value >= EARLY.lowestTemp)
        sample.tempC = items.s16le(at + ITEM.value) / 10;
      samples.push(sample);
    } else if (type === CNS && samples.length > 0) {
      samples[samples.length - 1].cnsPct = value;
    }
    at += size;
  }
  return samples;
}

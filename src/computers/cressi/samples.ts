import type { RecordedGas } from '@/models/dive';
import { GasTracker } from '@/models/gasTracker';
import { newSample, type Sample } from '@/models/sample';
import type { ByteReader } from '@/wire/byteReader';

import { FIRST_COMPACT_FORMAT, type Format } from './formats';

// The low two bits of a word say what its other fourteen hold.
const DEPTH_WITH_GAS = 0;
const SURFACE_TIME = 2;
const TEMPERATURE = 3;
const DEPTH_BITS = 11;
const DEPTH_MASK = (1 << DEPTH_BITS) - 1;
const FIRST_FORMAT_WITH_THREE_GASES = 3;

export function readSamples(
  words: ByteReader,
  format: Format,
  intervalSec: number,
  gases: readonly RecordedGas[],
): Sample[] {
  const slotMask = format < FIRST_FORMAT_WITH_THREE_GASES ? 0b01 : 0b11;
  const freeDepthMask = format < FIRST_COMPACT_FORMAT ? DEPTH_MASK : 0xfff;
  const samples: Sample[] = [];
  const gas = new GasTracker(gases);
  let tSec = 0;
  let waitingTempC: number | null = null;
  let slot = 0;
  for (let at = 0; at + 2 <= words.length; at += 2) {
    const word = words.u16le(at);
    const kind = word & 0b11;
    const value = word >> 2;
    let depthM = 0;
    if (kind === TEMPERATURE) {
      waitingTempC = (words.s16le(at) >> 2) / 10;
      continue;
    }
    if (kind === SURFACE_TIME) {
      if (value === 0) continue;
      // Without this one, a long rest would be drawn as a slow ascent.
      if (value > intervalSec) samples.push(newSample(tSec + intervalSec, 0));
      tSec += value;
    } else {
      tSec += intervalSec;
      depthM = (value & (kind === DEPTH_WITH_GAS ? DEPTH_MASK : freeDepthMask)) / 10;
      const namedSlot = (value >> DEPTH_BITS) & slotMask;
      if (kind === DEPTH_WITH_GAS && namedSlot < gases.length) slot = namedSlot;
    }
    const sample = newSample(tSec, depthM);
    sample.tempC = waitingTempC;
    waitingTempC = null;
    gas.switchTo(sample, slot);
    samples.push(sample);
  }
  return samples;
}

import type { DiveEvent } from '@/models/diveEvent';
import { addEvent, newSample, type Sample } from '@/models/sample';
import type { ByteReader } from '@/wire/byteReader';

import type { ScubaLog } from '../scuba';
import { forEachScubaBlock, TAG } from './blocks';

export const INTERVAL_SEC = 5;

const NARROW = { depth: 0x00, temperature: 0x04, alarms: 0x0c, state: 0x14, deco: 0x0a };
const WIDE = { depth: 0x02, temperature: 0x06, alarms: 0x14, state: 0x18, deco: 0x1c };
const TANK = { pressure: 0, minutesLeft: 2 };
const STATE = { bookmark: 0x3c, narrowStop: 1 << 18, wideStop: 1 << 10 };
// In place of the minutes of gas left. The pressure beside it is an old one.
const TRANSMITTER_LOST = 254;

/** By alarm bit. Gas changes are left out, as the samples show those. */
const ALARMS: readonly (readonly [number, DiveEvent])[] = [
  [1, 'slow-down'],
  [2, 'ascent'],
  [3, 'ascent'],
  [4, 'po2'],
  [5, 'oxygen-exposure-high'],
  [6, 'oxygen-exposure-extreme'],
  [7, 'ceiling'],
  [8, 'ceiling'],
  [9, 'battery-low'],
  [10, 'battery-very-low'],
  [11, 'transmitter-battery-low'],
  [12, 'tank-low'],
  [13, 'tank-reserve'],
  [14, 'transmitter'],
  [15, 'depth-alarm'],
  [16, 'runaway-deco'],
  [17, 'half-tank'],
  [18, 'no-deco-time-low'],
  [19, 'entering-deco'],
  [20, 'other-tank-low'],
  [21, 'half-time'],
  [22, 'time-alarm'],
];
// Ascents and missed stops are marked for as long as they last, the rest only as they begin.
const LASTING_ALARMS = (1 << 2) | (1 << 3) | (1 << 7) | (1 << 8);

export function readSamples(profile: ByteReader, log: ScubaLog): void {
  let lastAlarms = 0;
  let tSec = 0;
  forEachScubaBlock(profile, (tag, at, isSound) => {
    if (tag === TAG.tank && isSound && profile.u8(at + TANK.minutesLeft) !== TRANSMITTER_LOST) {
      log.addPressure(profile.u16le(at + TANK.pressure));
    }
    if (tag !== TAG.sample && tag !== TAG.wideSample) return;
    tSec += INTERVAL_SEC;
    if (!isSound) return log.skip();
    const field = tag === TAG.sample ? NARROW : WIDE;
    const sample = newSample(tSec, profile.u16le(at + field.depth) / 10);
    sample.tempC = profile.s16le(at + field.temperature) / 10;

    const state = profile.u32le(at + field.state);
    if (field === NARROW) readNarrowDeco(sample, state, profile.u16le(at + field.deco));
    else readWideDeco(sample, state, profile.u32le(at + field.deco));

    const alarms = profile.u32le(at + field.alarms);
    const marked = alarms & (LASTING_ALARMS | ~lastAlarms);
    lastAlarms = alarms;
    if (state & STATE.bookmark) addEvent(sample, 'bookmark');
    if (marked) addAlarms(sample, marked);
    log.add(sample, (state >>> 6) & 0xf);
  });
}

function addAlarms(sample: Sample, bits: number): void {
  for (const [bit, event] of ALARMS) if (bits & (1 << bit)) addEvent(sample, event);
}

function readNarrowDeco(sample: Sample, state: number, minutes: number): void {
  if (state & STATE.narrowStop) setStop(sample, (state >>> 19) & 0x7f, minutes);
  else sample.ndlSec = minutes * 60;
}

function readWideDeco(sample: Sample, state: number, deco: number): void {
  if (state & STATE.wideStop) {
    setStop(sample, (deco >>> 3) & 0x7f, (deco >>> 10) & 0xff);
    sample.ttsSec = deco >>> 18 || null;
  } else {
    sample.ndlSec = (deco & 0xff) * 60;
  }
}

function setStop(sample: Sample, depthM: number, minutes: number): void {
  sample.stopKind = 'deco';
  sample.stopDepthM = depthM;
  sample.stopTimeSec = minutes * 60;
}

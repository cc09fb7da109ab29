import type { DiveEvent } from '@/models/diveEvent';
import { addEvent, type Sample } from '@/models/sample';
import type { ByteReader } from '@/wire/byteReader';

import type { GasLog } from './gases';

const ANOTHER_FOLLOWS = 0x80;
const FIRST = { alarm: 0x0f, typedMix: 0x10, slot: 0x20, setpoint: 0x40 } as const;
const SECOND = { bailout: 0x01, compass: 0x02, position: 0x04, scrubber: 0x08, unknown: 0x70 };
const SIZE = { mix: 2, compass: 2, position: 8, scrubber: 2 } as const;
const ON_SENSORS = 255;

const ALARMS: Partial<Record<number, DiveEvent>> = {
  1: 'ascent',
  2: 'ceiling',
  3: 'deep-stop-missed',
  4: 'po2',
  5: 'po2',
  6: 'bookmark',
  7: 'battery-low',
};

interface EventsEnd {
  /** Just past the data that we know of. */
  at: number;
  /** An event that we do not know has data of unknown size after that. */
  hasUnknownData: boolean;
}

export function setpointOf(centibar: number): number | null {
  return centibar === 0 || centibar === ON_SENSORS ? null : centibar / 100;
}

/** `body` is one sample's bytes after its count, so that data which overruns it is refused. */
export function readEvents(body: ByteReader, sample: Sample, gases: GasLog): EventsEnd {
  let at = 0;
  const first = body.u8(at++);
  const second = first & ANOTHER_FOLLOWS ? body.u8(at++) : 0;
  let hasUnknownData = (second & SECOND.unknown) !== 0;
  for (let flags = second; flags & ANOTHER_FOLLOWS;) {
    flags = body.u8(at++);
    if (flags & ~ANOTHER_FOLLOWS) hasUnknownData = true;
  }

  const alarm = ALARMS[first & FIRST.alarm];
  if (alarm) addEvent(sample, alarm);
  if (first & FIRST.typedMix) {
    gases.switchToMix(sample, body.u8(at), body.u8(at + 1), false);
    at += SIZE.mix;
  }
  if (first & FIRST.slot) gases.switchToSlot(sample, body.u8(at++));
  if (first & FIRST.setpoint) sample.setpointBar = setpointOf(body.u8(at++));
  if (second & SECOND.bailout) {
    gases.switchToMix(sample, body.u8(at), body.u8(at + 1), true);
    at += SIZE.mix;
  }
  if (second & SECOND.compass) at += SIZE.compass;
  if (second & SECOND.position) at += SIZE.position;
  if (second & SECOND.scrubber) at += SIZE.scrubber;
  return { at, hasUnknownData };
}

import type { RecordedDive } from '@/models/dive';
import { deepestM } from '@/models/deepest';
import { diveStart } from '@/models/diveStart';
import { Fault } from '@/models/fault';
import type { DiveMode } from '@/models/sample';
import { isRealOffset } from '@/models/wallClock';
import { ByteReader } from '@/wire/byteReader';
import { hex } from '@/wire/bytes';

import type { ParseContext } from '../family';
import { GasList } from './gases';
import {
  FOOTER,
  GAS_ROW,
  GRADIENT_FACTORS,
  HEADER,
  LEAST_SIZES,
  LOG_VERSION,
  START_OF_2021_SEC,
} from './items';
import { SampleLog } from './samples';

const FIRST_VERSION_WITH_ZONE = (1 << 8) | 9;
const MODES: Partial<Record<number, DiveMode>> = {
  0: 'oc',
  1: 'ccr',
  2: 'ccr', // With a fixed setpoint
  3: 'oc', // Sidemount
  4: 'gauge',
};

export function parse(bytes: Uint8Array, { assumeOffsetMin }: ParseContext): RecordedDive {
  const record = new ByteReader(bytes, 'record');
  const { items, firstAt, hasGasFlags } = findItems(record);
  const first = (item: { type: number; size: number }): ByteReader | null =>
    firstAt[item.type] < 0 ? null : record.part(firstAt[item.type], item.size);

  const header = first(HEADER);
  if (!header) throw new Fault('bad-record', 'The record has no header');
  const mode = MODES[header.u8(HEADER.mode)] ?? 'unknown';
  const gasList = new GasList(mode, hasGasFlags);
  const log = new SampleLog(record, gasList);
  for (let item = 0; item < items.length; item++) log.add(bytes[items[item]], items[item]);
  const intervalSec = header.u8(HEADER.intervalSec);
  const samples = log.timedSamples(intervalSec);
  if (mode === 'ccr') log.markBailouts();
  const startStamp = header.u32le(HEADER.startStamp);
  const endStamp = first(FOOTER)?.u32le(FOOTER.endStamp) ?? -1;
  const isTimed = intervalSec > 0 || samples.length === 0;
  if (!isTimed && endStamp < startStamp) {
    throw new Fault('bad-record', 'The record gives neither a sample interval nor an end');
  }
  const utcSec = START_OF_2021_SEC + startStamp;
  const offsetMin = recordedOffsetMin(header, first(LOG_VERSION)) ?? assumeOffsetMin(utcSec);
  const factors = first(GRADIENT_FACTORS);
  return {
    number: header.u16le(HEADER.number),
    ...diveStart(utcSec, { offsetMin, isUtc: true }),
    mode,
    // Either figure includes the surface time-out, whose length the record does not give.
    rawDurationSec: endStamp >= startStamp ? endStamp - startStamp : samples.length * intervalSec,
    maxDepthM: isTimed ? null : deepestM(samples),
    surfacePressureBar: header.u16le(HEADER.surfaceMbar) / 1000 || null,
    decoModel: factors && 'Bühlmann',
    gfLow: factors?.u8(GRADIENT_FACTORS.low),
    gfHigh: factors?.u8(GRADIENT_FACTORS.high),
    gases: gasList.tracker.gases,
    tanks: log.tankList.tanks,
    samples: isTimed ? samples : [],
  };
}

interface Contents {
  /** Where each item of a type that is read starts. */
  items: number[];
  /** By type, where the first such item is; -1 for none. */
  firstAt: Int32Array;
  hasGasFlags: boolean;
}

function findItems({ bytes, length }: ByteReader): Contents {
  const items: number[] = [];
  const firstAt = new Int32Array(LEAST_SIZES.length).fill(-1);
  let hasGasFlags = false;
  for (let at = 0; at + 2 <= length; at += bytes[at + 1]) {
    const type = bytes[at];
    const size = bytes[at + 1];
    const leastSize = LEAST_SIZES[type];
    if (size < 2 || size < leastSize || at + size > length) {
      throw new Fault('bad-record', `Item ${hex(type)} at byte ${at} cannot have ${size} bytes`);
    }
    if (leastSize === 0) continue;
    if (firstAt[type] < 0) firstAt[type] = at;
    if (type === GAS_ROW.type && bytes[at + GAS_ROW.isOn] !== 0) hasGasFlags = true;
    items.push(at);
  }
  return { items, firstAt, hasGasFlags };
}

function recordedOffsetMin(header: ByteReader, version: ByteReader | null): number | null {
  if (!version) return null;
  const number = (version.u8(LOG_VERSION.major) << 8) | version.u8(LOG_VERSION.minor);
  const offsetMin = header.s8(HEADER.zoneHours) * 60;
  return number >= FIRST_VERSION_WITH_ZONE && isRealOffset(offsetMin) ? offsetMin : null;
}

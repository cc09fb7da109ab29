import { BOUNDS, ifWithin } from '@/models/bounds';
import { deepestM } from '@/models/deepest';
import type { RecordedDive } from '@/models/dive';
import { diveStart } from '@/models/diveStart';
import { Fault } from '@/models/fault';
import { ByteReader } from '@/wire/byteReader';

import { listenForGases, listenForSetpoints } from './breathing';
import type { Listeners } from './declarations';
import { listenForEvents } from './events';
import { Header } from './header';
import { readItems } from './items';
import { Moments } from './moments';

const RECORD = { start: 0, mark: 4, items: 12 };
const MARK = 'SBEM';

/** A record is the dive's start, on the computer's wall clock, and then its file. */
export function parse(bytes: Uint8Array): RecordedDive {
  const record = new ByteReader(bytes, 'record');
  if (record.ascii(RECORD.mark, MARK.length) !== MARK) {
    throw new Fault('bad-record', 'The file is no dive log');
  }
  const listeners: Listeners = { numbers: new Map(), texts: new Map() };
  const header = new Header(listeners);
  const moments = new Moments(listeners);
  listenForEvents(listeners, moments);
  listenForGases(listeners, header, moments);
  listenForSetpoints(listeners, header, moments);
  const isWhole = readItems(record, RECORD.items, listeners);

  const samples = moments.finish();
  const storedDepthM = ifWithin(header.maxDepthM, BOUNDS.diveDepthM);
  if (samples.length === 0 && (storedDepthM === null || header.durationSec === null)) {
    throw new Fault('bad-record', 'The file holds no depth');
  }
  const sampledSec = Math.floor(moments.timeMs / 1000);
  return {
    ...diveStart(record.u32le(RECORD.start)),
    mode: header.mode,
    rawDurationSec: isWhole && samples.length > 0 ? sampledSec : (header.durationSec ?? sampledSec),
    maxDepthM: storedDepthM === null ? null : Math.max(storedDepthM, deepestM(samples)),
    avgDepthM: header.avgDepthM,
    surfacePressureBar: header.surfacePressureBar,
    decoModel: header.decoModel,
    gases: header.gases,
    tanks: header.tanks,
    samples,
  };
}

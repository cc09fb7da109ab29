import { BOUNDS, isWithin } from '@/models/bounds';
import type { RecordedDive } from '@/models/dive';
import type { DiveEvent } from '@/models/diveEvent';
import { readsCleanly } from '@/models/fault';
import { GasTracker } from '@/models/gasTracker';
import { addEvent, newSample, type Sample } from '@/models/sample';
import type { ByteReader } from '@/wire/byteReader';
import { splitBytes } from '@/wire/bytes';

const SAMPLE = { pressure: 0, eventsSize: 2, size: 3 };
const MASK_SIZE = 2;
const STOP = { deco: 0x02, safety: 0x04 };
/** By bit. */
const ALARMS: readonly DiveEvent[] = [
  'ascent',
  'ceiling',
  'po2',
  'depth-alarm',
  'time-alarm',
  'oxygen-exposure-high',
];

type Read = (sample: Sample, at: number) => void;
/** By kind. One that the record's table lacks here, or gives another size, is skipped. */
type Readers = Partial<Record<number, { size: number; read: Read }>>;

interface Field {
  kind: number;
  size: number;
  /** Of a channel: every how many samples it comes. */
  period: number;
  read: Read | undefined;
}

/** It ends at a sample that is cut off or overruns itself, since what follows cannot be placed. */
export function readNewProfile(
  bytes: ByteReader,
  intervalSec: number,
  depthOf: (mbar: number) => number,
): Pick<RecordedDive, 'samples' | 'gases'> {
  const profile = new Profile(bytes, intervalSec, depthOf);
  if (intervalSec > 0) readsCleanly(() => profile.read());
  return { samples: profile.samples, gases: profile.gas.gases };
}

/** Two tables say which channels and events the samples after them have. */
class Profile {
  readonly samples: Sample[] = [];
  readonly gas = new GasTracker();
  private readonly bytes: ByteReader;
  private readonly intervalSec: number;
  private readonly depthOf: (mbar: number) => number;
  private readonly gasIndexes = new Map<number, number>();
  private at = 0;
  private tSec = 0;
  private counter = 0;

  constructor(bytes: ByteReader, intervalSec: number, depthOf: (mbar: number) => number) {
    this.bytes = bytes;
    this.intervalSec = intervalSec;
    this.depthOf = depthOf;
  }

  read(): void {
    const { bytes } = this;
    const channels = this.readTable(3, {
      0: { size: 2, read: (sample, at) => (sample.tempC = bytes.s16le(at) / 10) },
      1: { size: 7, read: (sample, at) => this.readDeco(sample, at) },
      2: { size: 2, read: (sample, at) => (sample.cnsPct = bytes.u16le(at) / 100) },
    }).filter(({ period }) => period > 0);
    const events = this.readTable(2, {
      7: { size: 3, read: (sample, at) => this.readGasSwitch(sample, at) },
      8: { size: 1, read: (sample, at) => addAlarms(sample, bytes.u8(at)) },
      9: { size: 2, read: (sample, at) => (sample.setpointBar = bytes.u8(at) / 10) },
      10: { size: 6, read: (_sample, at) => this.readMissedSamples(at) },
    });

    for (let { at } = this; at + SAMPLE.size <= bytes.length;) {
      this.counter++;
      const depthM = this.depthOf(bytes.u16le(at + SAMPLE.pressure));
      const sample = newSample((this.tSec += this.intervalSec), depthM);
      const eventsSize = bytes.u8(at + SAMPLE.eventsSize);
      at += SAMPLE.size;
      if (eventsSize > 0 && !this.readEvents(sample, at, eventsSize, events)) return;
      at += eventsSize;
      for (let place = 0; place < channels.length; place++) {
        const { period, size, read } = channels[place];
        if (this.counter % period !== 0) continue;
        read?.(sample, at);
        at += size;
      }
      this.samples.push(sample);
    }
  }

  private readTable(rowSize: number, readers: Readers): Field[] {
    const rows = this.bytes.slice(this.at + 1, this.bytes.u8(this.at) * rowSize);
    this.at += 1 + rows.length;
    return splitBytes(rows, rowSize).map(([kind, size, period = 0]) => {
      const reader = readers[kind];
      return { kind, size, period, read: reader?.size === size ? reader.read : undefined };
    });
  }

  /** Gives false if they overrun their block. */
  private readEvents(sample: Sample, start: number, blockSize: number, table: Field[]): boolean {
    const mask = this.bytes.u16le(start);
    let used = MASK_SIZE;
    for (const { kind, size, read } of table) {
      if (kind >= 8 * MASK_SIZE || !(mask & (1 << kind))) continue;
      if (used + size > blockSize) return false;
      read?.(sample, start + used);
      used += size;
    }
    return used <= blockSize;
  }

  private readDeco(sample: Sample, at: number): void {
    const { bytes } = this;
    const flags = bytes.u8(at);
    const seconds = bytes.u16le(at + 1);
    if (!(flags & (STOP.deco | STOP.safety))) {
      sample.ndlSec = seconds;
      return;
    }
    sample.stopKind = flags & STOP.deco ? 'deco' : 'safety';
    sample.stopDepthM = this.depthOf(bytes.u16le(at + 3));
    sample.stopTimeSec = bytes.u16le(at + 5);
    if (flags & STOP.deco) sample.ttsSec = seconds || null;
  }

  /** A gas is its slot and its mix together, so one mix can be listed twice. */
  private readGasSwitch(sample: Sample, at: number): void {
    const { bytes, gas, gasIndexes } = this;
    const slotAndMix = bytes.u24le(at);
    const index =
      gasIndexes.get(slotAndMix) ??
      gas.gases.push({ o2Pct: bytes.u8(at + 1), hePct: bytes.u8(at + 2) }) - 1;
    gasIndexes.set(slotAndMix, index);
    gas.switchTo(sample, index);
  }

  /** The sample that reports them keeps its own time. */
  private readMissedSamples(at: number): void {
    const count = this.bytes.u16le(at);
    const nowSec = this.bytes.u32le(at + 2);
    const isPossible = isWithin(nowSec, [this.tSec, BOUNDS.timeSec[1]]);
    this.tSec = isPossible ? nowSec : this.tSec + count * this.intervalSec;
    this.counter += count;
  }
}

function addAlarms(sample: Sample, alarms: number): void {
  ALARMS.forEach((event, bit) => {
    if (alarms & (1 << bit)) addEvent(sample, event);
  });
}

import type { CalendarTime } from '@/models/wallClock';
import type { ByteReader } from '@/wire/byteReader';
import { Ring } from '@/wire/ring';

import { PUCK_PRO, QUAD, QUAD_AIR, SMART, SMART_AIR, SMART_APNEA } from '../models';

/** A record is its own length in four bytes, the samples, and a trailer. */
export const LENGTH_SIZE = 4;
export const START_TIME_SIZE = 10;
export const PRESSURE = { everySamples: 4, size: 8 };
export const MODE = { air: 0, gauge: 1, nitrox: 2, freedive: 3 };
const ERASED = 0xffff;

/** Offsets count from the trailer's first field. */
interface CommonLayout {
  trailerSize: number;
  sampleSize: number;
  startTime: number;
  maxDepth: number;
  settings: number;
  surfacePressure: number;
  /** The lowest and the highest, in an order that differs between models. */
  temperatures: number;
}

interface ScubaLayout extends CommonLayout {
  kind: 'plain' | 'withTanks';
}

export interface FreediveLayout extends CommonLayout {
  /** `free` keeps only the greatest depth of each dip, `apnea` its profile. */
  kind: 'free' | 'apnea';
  wetSeconds: number;
}

type Layout = ScubaLayout | FreediveLayout;

// prettier-ignore
const LAYOUTS = {
  plain: { kind: 'plain', trailerSize: 92, sampleSize: 8, startTime: 0x02, maxDepth: 0x00, settings: 0x0c, surfacePressure: 0x22, temperatures: 0x42 },
  withTanks: { kind: 'withTanks', trailerSize: 132, sampleSize: 12, startTime: 0x02, maxDepth: 0x00, settings: 0x0c, surfacePressure: 0x22, temperatures: 0x42 },
  free: { kind: 'free', trailerSize: 46, sampleSize: 6, startTime: 0x20, maxDepth: 0x1a, settings: 0x08, surfacePressure: 0x18, temperatures: 0x1c, wetSeconds: 0x0c },
  freeAir: { kind: 'free', trailerSize: 48, sampleSize: 6, startTime: 0x22, maxDepth: 0x1c, settings: 0x08, surfacePressure: 0x1a, temperatures: 0x1e, wetSeconds: 0x0e },
  apnea: { kind: 'apnea', trailerSize: 80, sampleSize: 14, startTime: 0x40, maxDepth: 0x3a, settings: 0x1c, surfacePressure: 0x38, temperatures: 0x3c, wetSeconds: 0x24 },
} satisfies Record<string, Layout>;

/** Where a trailer has the two words that give the record's mode and length. */
interface Words {
  /** This and `count` are distances back from the end of the record. */
  mode: number;
  count: number;
  /** How many bytes of the trailer come before its fields. */
  lead: number;
}

interface FlashModel {
  ring: Ring;
  words: Words;
  /** It has the model's longest trailer. */
  usual: Layout;
  freedive?: Layout;
}

const SMALL_RING = new Ring(0xa000, 0x40000);
const AIR_RING = new Ring(0xe000, 0x100000);
export const LARGE_QUAD_RING = new Ring(0xa000, 0x100000);

const { plain, withTanks, free, freeAir, apnea } = LAYOUTS;
const WORDS_AT_END: Words = { mode: 2, count: 4, lead: 0 };
const wordsAtStart = ({ trailerSize }: Layout): Words => ({
  mode: trailerSize,
  count: trailerSize - 2,
  lead: 4,
});

export const FLASH_MODELS: Record<number, FlashModel> = {
  [PUCK_PRO]: { ring: SMALL_RING, words: wordsAtStart(plain), usual: plain },
  [QUAD]: { ring: SMALL_RING, words: wordsAtStart(plain), usual: plain },
  [QUAD_AIR]: { ring: AIR_RING, words: wordsAtStart(withTanks), usual: withTanks },
  [SMART]: { ring: SMALL_RING, words: WORDS_AT_END, usual: plain, freedive: free },
  [SMART_AIR]: { ring: AIR_RING, words: WORDS_AT_END, usual: withTanks, freedive: freeAir },
  [SMART_APNEA]: { ring: SMALL_RING, words: { mode: 4, count: 6, lead: 0 }, usual: apnea },
};

export interface Trailer<Kind extends Layout = Layout> {
  layout: Kind;
  mode: number;
  /** Of samples, or of dips. */
  count: number;
  fields: ByteReader;
  /** What the whole record's length must be. */
  recordLength: number;
}

/** `tail` ends where a record ends. Gives null for erased flash, or if no whole trailer is in it. */
export function readTrailer(tail: ByteReader, modelNumber: number): Trailer | null {
  const { words, usual, freedive = usual } = FLASH_MODELS[modelNumber];
  if (tail.length < Math.max(words.mode, words.count)) return null;
  const modeWord = tail.u16le(tail.length - words.mode);
  const count = tail.u16le(tail.length - words.count);
  const mode = modeWord & 3;
  const layout = mode === MODE.freedive ? freedive : usual;
  if (modeWord === ERASED || count === ERASED || tail.length < layout.trailerSize) return null;

  const fields = tail.part(tail.length - layout.trailerSize + words.lead);
  let recordLength = LENGTH_SIZE + count * layout.sampleSize + layout.trailerSize;
  if (layout.kind === 'withTanks') {
    recordLength += Math.floor(count / PRESSURE.everySamples) * PRESSURE.size;
  } else if (layout.kind === 'apnea') {
    recordLength += 2 * depthsPerSecond(fields) * fields.u32le(layout.wetSeconds);
  }
  return { layout, mode, count, fields, recordLength };
}

export function longestTrailer(modelNumber: number): number {
  return FLASH_MODELS[modelNumber].usual.trailerSize;
}

export function startOf({ layout, fields }: Trailer): CalendarTime {
  const time = fields.part(layout.startTime, START_TIME_SIZE);
  const [hour, minute, day, month, year] = [0, 2, 4, 6, 8].map((at) => time.u16le(at));
  return { year: year + 1900, month: month + 1, day, hour, minute };
}

/** Of a Smart Apnea. */
export function depthsPerSecond(fields: ByteReader): number {
  return 1 << ((fields.u16le(apnea.settings) >> 9) & 3);
}

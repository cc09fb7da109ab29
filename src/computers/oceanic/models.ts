import { Fault } from '@/models/fault';

import { matchName, type AtomModel } from '../atom/models';
import type { NameMatch } from '../family';
import { LAYOUTS, type RecordLayout } from './layouts';
import { MEMORIES, type Memory } from './memories';

export const FAMILY = 'oceanic';

export interface Quirks {
  /** It may put spare bytes between a reply's data and its sum. */
  padsReplies?: boolean;
  /** It falls silent some 30 s after being unlocked. */
  locksAgain?: boolean;
  /** A connection can stay mute for good, and yet the next one work. */
  mayConnectMute?: boolean;
}

export interface Model extends AtomModel, Quirks {
  version: RegExp;
  memory: Memory;
  layout: RecordLayout;
}

// prettier-ignore
export const MODELS: readonly Model[] = [
  { number: 0x4649, brand: 'Aqualung', product: 'i200C', version: /^AQUA200C.{4}512K/s, memory: MEMORIES.m64, layout: LAYOUTS.i300c },
  { number: 0x4749, brand: 'Aqualung', product: 'i200C', version: /^AQUA200C.{4}1024/s, memory: MEMORIES.m128, layout: LAYOUTS.i200cSecond },
  { number: 0x4648, brand: 'Aqualung', product: 'i300C', version: /^AQUA300C/, memory: MEMORIES.m64, layout: LAYOUTS.i300c, mayConnectMute: true },
  { number: 0x4743, brand: 'Aqualung', product: 'i470TC', version: /^AQUA470C/, memory: MEMORIES.m128, layout: LAYOUTS.i470tc },
  { number: 0x4652, brand: 'Aqualung', product: 'i550C', version: /^AQUA550C/, memory: MEMORIES.m128, layout: LAYOUTS.i550c },
  { number: 0x455a, brand: 'Aqualung', product: 'i750TC', version: /^AQUAI750/, memory: MEMORIES.m256, layout: LAYOUTS.i750tc },
  { number: 0x4651, brand: 'Aqualung', product: 'i770R', version: /^AQUA770R/, memory: MEMORIES.flash6, layout: LAYOUTS.i770r, padsReplies: true },
  { number: 0x4653, brand: 'Oceanic', product: 'Geo 4.0', version: /^OCEGEO40/, memory: MEMORIES.m64, layout: LAYOUTS.i300c },
  { number: 0x474b, brand: 'Oceanic', product: 'Geo Air', version: /^GEOAIR {2}/, memory: MEMORIES.m128, layout: LAYOUTS.geoAir },
  { number: 0x4656, brand: 'Oceanic', product: 'Pro Plus 4', version: /^PROPLUS4/, memory: MEMORIES.m64p, layout: LAYOUTS.proPlus4, locksAgain: true },
  { number: 0x4552, brand: 'Oceanic', product: 'Pro Plus X', version: /^OCEANOCX/, memory: MEMORIES.flash4, layout: LAYOUTS.proPlusX, padsReplies: true },
  { number: 0x4654, brand: 'Oceanic', product: 'Veo 4.0', version: /^VEOSMART/, memory: MEMORIES.m64, layout: LAYOUTS.i300c },
  { number: 0x4742, brand: 'Sherwood', product: 'Beacon', version: /^SWBEACON/, memory: MEMORIES.m256, layout: LAYOUTS.sage },
  { number: 0x4647, brand: 'Sherwood', product: 'Sage', version: /^SWDRAGON/, memory: MEMORIES.m256, layout: LAYOUTS.sage },
  { number: 0x4655, brand: 'Sherwood', product: 'Wisdom 4', version: /^WISDOM04/, memory: MEMORIES.m128, layout: LAYOUTS.wisdom4 },
];

export const WITHOUT_KNOWN_DOWNLOAD: readonly AtomModel[] = [
  { number: 0x4557, brand: 'Oceanic', product: 'VTX' },
  { number: 0x454c, brand: 'Aeris', product: 'A300CS' },
];

/** Under a version text that is new, the name's letters decide if the memory's size bears them out. */
export function announcedModel(version: string, namedNumber: number): Model {
  const model =
    MODELS.find((known) => known.version.test(version)) ??
    MODELS.find(
      ({ number, memory }) => number === namedNumber && memory.sizeText === version.slice(-4),
    );
  if (model) return model;
  throw new Fault('unsupported-model', `The version ${JSON.stringify(version)} is unknown`);
}

export function recognise(name: string): NameMatch | null {
  const known = matchName(MODELS, name) ?? matchName(WITHOUT_KNOWN_DOWNLOAD, name, false);
  if (known) return known;
  // All of this maker's model numbers so far begin with one of three letters. The match is short,
  // so that `pelagic` wins the names that it knows.
  if (!/^[EFG][A-Z]\d{6}$/i.test(name)) return null;
  return { label: 'Oceanic or Aqualung', isSupported: false, matchedLength: 1 };
}

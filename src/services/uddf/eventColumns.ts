import type { DiveEvent } from '@/models/diveEvent';
import type { Profile } from '@/models/profile';
import { UNKNOWN_GAS } from '@/models/sample';
import type { Series } from '@/models/series';

import { blankColumn, type Column } from '../formats/columns';
import type { Stop } from '../formats/stops';
import { element } from './elements';

const ALARM_BY_EVENT = new Map<string, string>([
  ['ascent', 'ascent'],
  ['ceiling', 'deco'],
  ['gas-time-low', 'rbt'],
  ['transmitter', 'link'],
] satisfies [DiveEvent, string][]);

/** An event is an alarm where UDDF has a word for it, and otherwise the text of a marker. */
export function eventColumns(
  profile: Profile,
  stops: Series<Stop> | undefined,
): Record<'alarms' | 'markers', Column | null> {
  const { tSec } = profile;
  let alarms: Column | null = null;
  let markers: Column | null = null;
  for (const [position, words] of Object.entries(wordsOf(profile, stops))) {
    const at = Number(position);
    for (const alarm of new Set(words.map((word) => ALARM_BY_EVENT.get(word)))) {
      if (alarm) (alarms ??= blankColumn(tSec.length))[at] += element('alarm', alarm);
    }
    const others = [...new Set(words)].filter((word) => !ALARM_BY_EVENT.has(word));
    if (others.length === 0) continue;
    const text = others.map(markerText).join('; ');
    (markers ??= blankColumn(tSec.length))[at] = element('setmarker', text);
  }
  return { alarms, markers };
}

/** The events, and what else UDDF can say only in words. */
function wordsOf(
  { events, gasSwitches }: Profile,
  stops: Series<Stop> = [],
): Record<number, readonly string[]> {
  const words: Record<number, readonly string[]> = { ...events };
  const add = (at: number, word: string): unknown => (words[at] = [...(words[at] ?? []), word]);
  for (const [at, gas] of Object.entries(gasSwitches)) {
    if (gas === UNKNOWN_GAS) add(Number(at), 'unknown-gas');
  }
  for (let at = 0; at < stops.length; at++) {
    const stop = stops[at];
    if (stop?.depthM !== 0 || stop.mandatory === stops[at - 1]?.mandatory) continue;
    add(at, stop.mandatory ? 'deco-stop' : 'safety-stop');
  }
  return words;
}

function markerText(word: string): string {
  if (word === 'po2') return 'ppO2';
  return word.replace(/-/g, ' ').replace(/^[a-z]/, (initial) => initial.toUpperCase());
}

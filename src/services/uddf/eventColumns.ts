import type { Profile } from '@/models/profile';

import { blankColumn, type Column } from './columns';
import { element } from './xml';

const UDDF_ALARMS = [
  'ascent',
  'breath',
  'deco',
  'error',
  'link',
  'microbubbles',
  'rbt',
  'skincooling',
  'surface',
];

const ALARM_BY_EVENT = new Map<string, string>([
  ...UDDF_ALARMS.map((alarm) => [alarm, alarm] as const),
  ['ceiling', 'deco'],
  ['transmitter', 'link'],
]);

/** An event is an alarm where UDDF has a word for it, and otherwise the text of a marker. */
export function eventColumns({
  tSec,
  events,
}: Profile): Record<'alarms' | 'markers', Column | null> {
  let alarms: Column | null = null;
  let markers: Column | null = null;
  for (const [position, words] of Object.entries(events)) {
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

function markerText(word: string): string {
  if (word === 'po2') return 'ppO2';
  return word.replace(/-/g, ' ').replace(/^[a-z]/, (initial) => initial.toUpperCase());
}

import type { DiveEvent } from '@/models/diveEvent';
import type { Profile } from '@/models/profile';

import { emptyElement, type Attributes } from '../formats/xml';
import type { Breathing, DiveType } from './breathing';
import { timeText } from './quantities';

type TimedEvent = [sec: number, attributes: Attributes];

const SPECIAL_EVENTS: Partial<Record<DiveEvent, Attributes>> = {
  bookmark: { type: '8', name: 'bookmark' },
  po2: { name: 'pO₂' },
};

/** `positions` has the cylinder of each breathing. */
export function eventLines(
  { tSec, events }: Profile,
  type: DiveType,
  breathing: Breathing[],
  positions: number[],
): string[] {
  const timed = switchEvents(type, breathing, positions);
  for (const [at, words] of Object.entries(events)) {
    for (const word of words) {
      const attributes = SPECIAL_EVENTS[word] ?? { name: word.replace(/-/g, ' ') };
      timed.push([Math.floor(tSec[Number(at)]), attributes]);
    }
  }
  return timed
    .sort(([a], [b]) => a - b)
    .map(([sec, attributes]) => emptyElement('event', { time: timeText(sec), ...attributes }));
}

function switchEvents(type: DiveType, breathing: Breathing[], positions: number[]): TimedEvent[] {
  const timed: TimedEvent[] = [];
  let isShownOnLoop = true;
  breathing.forEach(({ sec, isOnLoop }, at) => {
    const isSwitch = positions[at] !== positions[at - 1];
    if (isSwitch) timed.push([sec, { name: 'gaschange', cylinder: `${positions[at]}` }]);
    if (type !== 'PSCR') return;
    // Subsurface takes any switch for a return to the loop, so a bailout must come after it.
    isShownOnLoop ||= isSwitch;
    const changeSec = isSwitch ? sec + 1 : sec;
    if (isOnLoop === isShownOnLoop || changeSec === breathing[at + 1]?.sec) return;
    timed.push([changeSec, { name: 'modechange', divemode: isOnLoop ? 'PSCR' : 'OC' }]);
    isShownOnLoop = isOnLoop;
  });
  return timed;
}

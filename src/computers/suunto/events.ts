import type { DiveEvent } from '@/models/diveEvent';
import { addEvent } from '@/models/sample';

import type { Listeners } from './declarations';
import type { Moments } from './moments';

type Names = [text: string, event: DiveEvent][];

const BROKEN_STOPS: Names = [
  ['mandatory safety stop broken', 'safety-stop-missed'],
  ['safety stop broken', 'safety-stop-missed'],
  ['deep stop broken', 'deep-stop-missed'],
];
const DANGERS: Names = [
  ['ceiling broken', 'ceiling'],
  ['po2 high', 'po2'],
  ['po2 low', 'po2'],
  ['violated deep stop', 'deep-stop-missed'],
  ['deep stop penalty', 'deep-stop-missed'],
  ...BROKEN_STOPS,
];
const EVENTS_BY_KIND: Record<string, Names> = {
  Alarm: [['ascent speed', 'ascent'], ...DANGERS],
  Warning: [
    ['mandatory safety stop', 'safety-stop-mandatory'],
    ['max.depth', 'depth-alarm'],
    ['air time', 'gas-time-low'],
    ...DANGERS,
  ],
  Notify: [
    ['safety stop', 'safety-stop'],
    ['deep stop', 'deep-stop'],
    ['dive time', 'time-alarm'],
    ['tissue level', 'tissue-level'],
    ...BROKEN_STOPS,
  ],
};

export const EVENTS = 'Samples.Sample.Events';

/** A type says what the next flag of its kind is about. Only a beginning is an event. */
export function listenForEvents({ numbers, texts }: Listeners, moments: Moments): void {
  const flag = (event: DiveEvent): void => moments.mark((sample) => addEvent(sample, event));
  numbers.set(`${EVENTS}.Bookmark.Name`, () => flag('bookmark'));
  for (const [kind, names] of Object.entries(EVENTS_BY_KIND)) {
    let event: DiveEvent | undefined;
    texts.set(`${EVENTS}.${kind}.Type`, (type) => {
      event = names.find(([text]) => text === type)?.[1];
    });
    numbers.set(`${EVENTS}.${kind}.Active`, (isActive) => {
      if (isActive && event) flag(event);
    });
  }
}

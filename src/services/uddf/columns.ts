import type { Series } from '@/models/series';

import { decimal, type Unit } from './quantities';

/** One kind of element: its text in each waypoint, or '' where that waypoint has none. */
export type Column = string[];

export function blankColumn(length: number): Column {
  return new Array<string>(length).fill('');
}

// Of each kind of element. A log's readings mostly fit, and a miss costs only time.
const REMEMBERED_TEXTS = 8192;

/**
 * Writes series of numbers. Turning numbers into text is most of an export's work, and sensors
 * give the same readings again and again, so the texts are remembered from dive to dive.
 */
export class NumberColumns {
  private readonly remembered = new Map<string, { open: string; texts: Map<number, string> }>();

  /** `slot` tells apart the series that share an element's name, such as a dive's tanks. */
  of(
    name: string,
    unit: Unit,
    series: Series | undefined,
    attribute = '',
    slot = 0,
  ): Column | null {
    if (!series) return null;
    const open = attribute ? `<${name} ${attribute}>` : `<${name}>`;
    const close = `</${name}>`;
    const texts = this.textsOf(`${name}${slot}`, open);
    const { length } = series;
    const column = blankColumn(length);
    let previous: number | null = null;
    let text: string | undefined = '';
    for (let at = 0; at < length; at++) {
      const value = series[at];
      if (value === null) continue;
      if (value !== previous) {
        previous = value;
        text = texts.get(value);
        if (text === undefined) {
          const number = decimal(value, unit);
          text = number === null ? '' : open + number + close;
          texts.set(value, text);
        }
      }
      column[at] = text;
    }
    if (texts.size > REMEMBERED_TEXTS) texts.clear();
    return column;
  }

  private textsOf(key: string, open: string): Map<number, string> {
    let entry = this.remembered.get(key);
    if (entry?.open !== open) this.remembered.set(key, (entry = { open, texts: new Map() }));
    return entry.texts;
  }
}

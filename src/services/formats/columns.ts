import type { Series } from '@/models/series';

/** One kind of value: its text in each sample, or '' where that sample has none. */
export type Column = string[];

export function blankColumn(length: number): Column {
  return new Array<string>(length).fill('');
}

/** How a column writes its numbers. */
export interface Spelling {
  open: string;
  /** Null for a value that is not to be written. */
  digits(value: number): string | null;
  close: string;
  /** For a reader that keeps a value until it is given another. */
  onlyChanges?: boolean;
}

// Of each kind of value. A log's readings mostly fit, and a miss costs only time.
const REMEMBERED_TEXTS = 8192;

/**
 * Writes series of numbers. Turning numbers into text is most of an export's work, and sensors
 * give the same readings again and again, so the texts are remembered from dive to dive.
 */
export class NumberColumns {
  private readonly remembered = new Map<string, { open: string; texts: Map<number, string> }>();

  /** `kind` names the place in a sample, such as its second tank's pressure. */
  of(kind: string, series: Series | undefined, spelling: Spelling): Column | null {
    if (!series) return null;
    const { open, digits, close, onlyChanges } = spelling;
    const texts = this.textsOf(kind, open);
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
          const number = digits(value);
          text = number === null ? '' : open + number + close;
          texts.set(value, text);
        }
      } else if (onlyChanges) continue;
      column[at] = text;
    }
    if (texts.size > REMEMBERED_TEXTS) texts.clear();
    return column;
  }

  private textsOf(kind: string, open: string): Map<number, string> {
    let entry = this.remembered.get(kind);
    if (entry?.open !== open) this.remembered.set(kind, (entry = { open, texts: new Map() }));
    return entry.texts;
  }
}

/** The samples' rows, each between `open` and `close`. Null stands for a column that a dive lacks. */
export function rowsText(all: (Column | null)[], open: string, close: string): string {
  const columns = all.filter((column) => column !== null);
  const { length } = columns[0];
  if (length === 0) return '';
  // One array and one join, with a column's parts a row's width apart.
  const width = columns.length + 1;
  const parts = new Array<string>(length * width + 1).fill(close + open);
  columns.forEach((column, place) => {
    for (let at = 0, to = place + 1; at < length; at++, to += width) parts[to] = column[at];
  });
  parts[0] = open;
  parts[length * width] = close;
  return parts.join('');
}

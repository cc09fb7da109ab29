/** The first byte of an item that has bytes after it, or says more than a small change. */
export const ITEM = {
  slotFlags: 0xf0,
  depth: 0xf1,
  temp: 0xf3,
  firstPressure: 0xf4,
  lastPressure: 0xf6,
  highSlotFlags: 0xf9,
  block: 0xfb,
};

/** With the first byte, from `F0` to `FA`. */
const SIZES = [2, 3, 2, 3, 3, 3, 3, 2, 3, 2, 9];

/** Visits each item after the header. A damaged one ends the list, as the next cannot be found. */
export function forEachItem(body: Uint8Array, visit: (first: number, at: number) => void): void {
  for (let at = 0; at < body.length;) {
    const first = body[at];
    const size = first < ITEM.slotFlags ? 1 : longItemSize(first, body[at + 1]);
    if (size === 0 || at + size > body.length) return;
    visit(first, at);
    at += size;
  }
}

function longItemSize(first: number, second: number | undefined): number {
  if (first === ITEM.block) return second ? 1 + second : 0;
  return SIZES[first - ITEM.slotFlags] ?? 0;
}

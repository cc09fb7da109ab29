import type { DiveEntry } from '@/models/fingerprint';

import type { DiveVisitor } from './family';

export interface Choice<Entry> {
  wanted: Entry[];
  /** True if the visitor said stop, so that no more of the index is needed. */
  isStopped: boolean;
}

/** Shows the visitor an index, or one page of it, newest first. */
export function choose<Entry extends DiveEntry>(
  visitor: DiveVisitor,
  entries: Iterable<Entry>,
): Choice<Entry> {
  const wanted: Entry[] = [];
  for (const entry of entries) {
    const verdict = visitor.decide(entry);
    if (verdict === 'stop') return { wanted, isStopped: true };
    if (verdict === 'fetch') wanted.push(entry);
  }
  return { wanted, isStopped: false };
}

/**
 * Fetches dives that were chosen beforehand. Each has a share of the progress by its weight, and
 * its transfer reports how far through that share it is, from 0 to 1.
 */
export async function takeAll<Entry extends DiveEntry>(
  visitor: DiveVisitor,
  wanted: readonly Entry[],
  weigh: (entry: Entry) => number,
  transfer: (entry: Entry, report: (fraction: number) => void) => Promise<Uint8Array>,
): Promise<void> {
  const share = (entry: Entry): number => Math.max(1, weigh(entry));
  const total = wanted.reduce((sum, entry) => sum + share(entry), 0);
  let done = 0;
  for (const entry of wanted) {
    const report = (fraction: number): void =>
      visitor.progress((done + Math.min(1, fraction) * share(entry)) / total);
    await visitor.take(entry, () => transfer(entry, report));
    report(1);
    done += share(entry);
  }
}

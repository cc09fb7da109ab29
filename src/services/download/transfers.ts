import type { ListedDive, ReportProgress } from '@/computers/diveVisitor';
import { isFault, readsCleanly } from '@/models/fault';
import { entryKey, type DiveEntry } from '@/models/fingerprint';
import type { WallClock } from '@/models/wallClock';
import { REPLY_FAULTS_OR_REFUSAL } from '@/wire/retry';

import type { Ledger } from './ledger';

// One failure is most likely the link's: the dive was merely the one under way.
const FAILURES_TO_GO_LAST = 2;
// So many dives that fail one after the other are the link's fault too.
const MOST_FAILURES_IN_A_ROW = 2;

export interface TransferHooks {
  /** Runs ahead of each transfer. */
  onStart(dive: ListedDive): Promise<ReportProgress>;
  stage(entry: DiveEntry, record: Uint8Array): Promise<void>;
  /** This download is done with the dive, whether or not it came. */
  onEnd(dive: ListedDive, hasArrived: boolean): void;
}

/** Fetches the wanted dives. One that keeps failing goes last, where it holds up no other. */
export class Transfers {
  private readonly ledger: Ledger;
  private readonly hooks: TransferHooks;
  private readonly due: ListedDive[] = [];
  private readonly last: ListedDive[] = [];
  private failuresInARow = 0;
  private hasLastBegun = false;

  constructor(ledger: Ledger, hooks: TransferHooks) {
    this.ledger = ledger;
    this.hooks = hooks;
  }

  isDue(entry: DiveEntry): boolean {
    return this.ledger.isWanted(entryKey(entry)) && !this.keepsFailing(entry);
  }

  add(dive: ListedDive): void {
    (this.isDue(dive) ? this.due : this.last).push(dive);
  }

  async fetchDue(): Promise<void> {
    for (const dive of this.due.splice(0)) {
      const failure = await this.fetch(dive);
      if (!failure) continue;
      if (++this.failuresInARow >= MOST_FAILURES_IN_A_ROW) throw failure;
      this.last.push(dive);
    }
  }

  /** The worst goes at the very end, so dives that each fell the link take turns. */
  async fetchLast(): Promise<void> {
    this.hasLastBegun = true;
    this.last.sort((a, b) => this.failuresOf(a) - this.failuresOf(b));
    for (const dive of this.last) if (await this.fetch(dive)) this.hooks.onEnd(dive, false);
  }

  /** True if all that is missing has had its second chance, so that a download may end without it. */
  get areOnlyFailuresLeft(): boolean {
    return this.hasLastBegun && !this.last.some((dive) => this.isDue(dive));
  }

  /** Gives the fault of a transfer that is worth another try on this link. */
  private async fetch(dive: ListedDive): Promise<unknown> {
    const report = await this.hooks.onStart(dive);
    let record: Uint8Array;
    try {
      record = await dive.read(report);
    } catch (error) {
      return this.onFailure(dive, error);
    }
    await this.hooks.stage(dive, record);
    this.ledger.staged.set(entryKey(dive), dive);
    this.ledger.update(dive, { failures: 0, isGone: 0, startTime: null });
    this.failuresInARow = 0;
    this.hooks.onEnd(dive, true);
    return null;
  }

  private onFailure(dive: ListedDive, error: unknown): unknown {
    if (isFault(error, 'dive-gone')) {
      this.ledger.update(dive, { isGone: 1, isSettled: 0 });
    } else {
      if (!isFault(error, ...REPLY_FAULTS_OR_REFUSAL, 'dive-damaged', 'link-lost')) throw error;
      const startTime = startTimeOf(dive);
      const failures = this.failuresOf(dive) + 1;
      this.ledger.update(dive, { failures, ...(startTime && { startTime }) });
      if (isFault(error, 'link-lost')) throw error;
      if (!isFault(error, 'dive-damaged')) return error;
    }
    this.hooks.onEnd(dive, false);
    return null;
  }

  private keepsFailing(entry: DiveEntry): boolean {
    return this.failuresOf(entry) >= FAILURES_TO_GO_LAST;
  }

  private failuresOf(entry: DiveEntry): number {
    return this.ledger.entry(entryKey(entry))?.failures ?? 0;
  }
}

function startTimeOf(dive: ListedDive): WallClock | undefined {
  let startTime: WallClock | undefined;
  readsCleanly(() => (startTime = dive.startTime?.()));
  return startTime;
}

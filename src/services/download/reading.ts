import type { DiveVisitor, ListedDive, MemoryReading } from '@/computers/diveVisitor';
import type { DownloadCounts, DownloadMode, ReadingProgress } from '@/models/download';
import { entryKey } from '@/models/fingerprint';

import type { Context } from '../context';
import type { DownloadHistory } from '../store/downloadHistory';
import type { DownloadTables } from '../store/downloadTables';
import { Ledger } from './ledger';
import { Meter } from './meter';
import { Survey, type WalkTraits } from './survey';
import { Transfers } from './transfers';

export type ReadingReport = ReadingProgress & Pick<DownloadCounts, 'newCount' | 'skippedCount'>;

export interface ReadingParts {
  computerKey: string;
  traits: WalkTraits;
  mode: DownloadMode;
  history: DownloadHistory;
  onProgress(fraction: number, report: ReadingReport): void;
}

/** One attempt at a computer's dives. It stages each record, and keeps what it learns of the index. */
export class Reading implements MemoryReading {
  readonly ledger: Ledger;
  readonly survey: Survey;
  readonly transfers: Transfers;
  hasCarriedDive = false;
  private readonly parts: ReadingParts;
  private readonly tables: DownloadTables;
  private readonly meter: Meter;
  private readonly staged: { new: number; skipped: number; 'left-out': number };

  constructor({ store, timer }: Pick<Context, 'store' | 'timer'>, parts: ReadingParts) {
    this.parts = parts;
    this.tables = store.downloads;
    this.meter = new Meter(timer);
    const ledger = (this.ledger = new Ledger(parts.mode, parts.history));
    this.survey = new Survey(ledger, parts.traits);
    this.staged = {
      new: ledger.stagedCount('new'),
      skipped: ledger.stagedCount('skipped'),
      'left-out': 0,
    };
    this.transfers = new Transfers(ledger, {
      onStart: async (dive) => {
        await this.keepIndex();
        const report = (fraction: number): void => {
          this.meter.setPart(dive, fraction);
          this.report();
        };
        report(0);
        return report;
      },
      stage: (entry, record) => this.tables.stage(parts.computerKey, entry, record),
      onEnd: (dive, hasArrived) => {
        if (hasArrived) this.staged[ledger.tally(entryKey(dive))]++;
        this.hasCarriedDive ||= hasArrived;
        this.meter.setPart(dive, 1);
        this.meter.end(dive);
        this.report();
      },
    });
  }

  get fraction(): number {
    return this.meter.fraction;
  }

  async run(walk: (visitor: DiveVisitor) => Promise<void>): Promise<void> {
    const { computerKey } = this.parts;
    this.report();
    // First, so that it holds even if the app is killed.
    await this.tables.markIndexUnseen(computerKey, true);
    try {
      await walk(this.visitor());
      this.survey.end();
      this.meter.setUnshown(0, true);
      await this.transfers.fetchDue();
      await this.transfers.fetchLast();
    } finally {
      await this.keepIndex();
      await this.tables.markIndexUnseen(computerKey, this.survey.isIndexUnseen);
    }
  }

  async keepIndex(): Promise<void> {
    const changes = this.ledger.takeChanges();
    if (changes.length > 0) await this.tables.keepIndexEntries(this.parts.computerKey, changes);
  }

  private visitor(): DiveVisitor {
    const { ledger, survey, transfers, meter } = this;
    const { goesToTheEnd } = survey;
    let { driverNote } = this.parts.history;
    let listedCount: number | null = null;
    return {
      show: (dive) => this.show(dive),
      miss: (reason) => survey.miss(reason),
      wantsOlder: () => survey.wantsOlder(),
      fetchShown() {
        if (listedCount !== null) meter.setUnshown(listedCount - survey.placeCount, goesToTheEnd);
        return transfers.fetchDue();
      },
      expect: (count) => void (listedCount = count),
      progress: (fraction) => {
        meter.setDriversFraction(fraction);
        this.report();
      },
      leaveUnfinished: () => survey.doubt(),
      recallOlder: (entry) =>
        survey.runAfter(entry).map(({ fingerprint, tiebreaker }) => ({
          fingerprint,
          tiebreaker,
          isDue: transfers.isDue({ fingerprint, tiebreaker }),
        })),
      known: () => [
        ...new Map([...(ledger.mode === 'smart' ? ledger.saved : []), ...ledger.staged]).values(),
      ],
      note: () => driverNote,
      keepNote: async (note) => {
        await this.keepIndex();
        await this.tables.keepDriverNote(this.parts.computerKey, note);
        driverNote = note;
      },
    };
  }

  private show(dive: ListedDive): boolean {
    const { ledger, meter, transfers } = this;
    const key = entryKey(dive);
    if (!this.survey.see(dive)) return false;
    if (ledger.isWanted(key)) {
      meter.add(dive);
      transfers.add(dive);
    } else if (ledger.staged.has(key) && ledger.tally(key) !== 'left-out') {
      meter.addAsRead(dive);
    }
    return transfers.isDue(dive);
  }

  private report(): void {
    const { meter, staged, parts } = this;
    parts.onProgress(meter.fraction, {
      ...meter.progress(parts.traits.order === 'oldest-first-stream'),
      newCount: staged.new,
      skippedCount: staged.skipped,
    });
  }
}

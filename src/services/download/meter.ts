import type { ListedDive } from '@/computers/diveVisitor';
import type { ReadingProgress } from '@/models/download';
import type { Timer } from '@/wire/timer';

// An estimate from less than this jumps about.
const SHORTEST_BASIS_MS = 3000;

function weigh({ size = 1 }: ListedDive): number {
  return Math.max(1, size);
}

/** How far the reading has got, and how long the rest will take at this attempt's pace. */
export class Meter {
  /** From 0 to 1, and never backwards. */
  fraction = 0;
  private readonly timer: Timer;
  private readonly all = { count: 0, weight: 0 };
  private readonly done = { count: 0, weight: 0 };
  private partWeight = 0;
  private unshown: { count: number; areAllWanted: boolean } | null = null;
  private driversFraction: number | null = null;
  private paceFrom: { at: number; fraction: number } | null = null;

  constructor(timer: Timer) {
    this.timer = timer;
  }

  add(dive: ListedDive): void {
    this.all.count++;
    this.all.weight += weigh(dive);
  }

  /** A dive that an earlier attempt read says nothing of this one's pace. */
  addAsRead(dive: ListedDive): void {
    this.add(dive);
    this.end(dive);
    this.paceFrom = null;
  }

  /** How many places of the index are still to be shown, and whether the walk will go that far. */
  setUnshown(count: number, areAllWanted: boolean): void {
    this.unshown = { count: Math.max(0, count), areAllWanted: areAllWanted || count <= 0 };
  }

  setDriversFraction(fraction: number): void {
    this.driversFraction = fraction;
    this.advance();
  }

  setPart(dive: ListedDive, fraction: number): void {
    this.partWeight = weigh(dive) * Math.min(1, fraction);
    this.advance();
  }

  end(dive: ListedDive): void {
    this.done.count++;
    this.done.weight += weigh(dive);
    this.partWeight = 0;
  }

  /** `isDriversFractionTrue`: it is a share of the bytes to come, and not of the whole memory. */
  progress(isDriversFractionTrue: boolean): ReadingProgress {
    const { unshown, paceFrom, fraction } = this;
    const totalCount = unshown?.areAllWanted ? this.all.count + unshown.count : null;
    const elapsedMs = paceFrom ? this.timer.now() - paceFrom.at : 0;
    const gained = paceFrom ? fraction - paceFrom.fraction : 0;
    const canEstimate =
      (totalCount !== null || isDriversFractionTrue) &&
      elapsedMs >= SHORTEST_BASIS_MS &&
      gained > 0;
    const secondsLeft = canEstimate
      ? Math.ceil((elapsedMs * (1 - fraction)) / gained / 1000)
      : null;
    return { readCount: this.done.count, totalCount, secondsLeft };
  }

  private advance(): void {
    const { all, done, unshown } = this;
    const counted =
      unshown && (done.weight + this.partWeight) / (all.weight * (1 + unshown.count / all.count));
    this.fraction = Math.min(1, Math.max(this.fraction, counted || this.driversFraction || 0));
    this.paceFrom ??= { at: this.timer.now(), fraction: this.fraction };
  }
}

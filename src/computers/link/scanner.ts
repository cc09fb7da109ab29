import type { Fault } from '@/models/fault';
import type { Radio } from '@/wire/gatt';
import type { Cancel, Timer } from '@/wire/timer';

export interface Sighting {
  bleId: string;
  /** Null until some packet has carried a name. */
  name: string | null;
  rssi: number | null;
  /** All that its packets have named. */
  services: readonly string[];
}

export interface ScanHandlers {
  /** It starts again after a pause. */
  onStart(): void;
  /** The scan will start that much later, to keep within the system's limit. */
  onWait(ms: number): void;
  onPause?(): void;
  onSighting(sighting: Sighting): void;
  /** It ends the scan. */
  onFault(fault: Fault): void;
}

/** Shares one scan between all who want it, and pieces each device's name together. */
export class Scanner {
  private readonly radio: Radio;
  private readonly timer: Timer;
  /** With whether each has been told of the start. */
  private readonly watchers = new Map<ScanHandlers, boolean>();
  private starts: number[] = [];
  private isPaused = false;
  private stopWaiting: Cancel | undefined;
  private stopRadio: Cancel | null = null;

  constructor(radio: Radio, timer: Timer) {
    this.radio = radio;
    this.timer = timer;
  }

  /** No handler is called before this returns. */
  start(handlers: ScanHandlers): Cancel {
    this.watchers.set(handlers, false);
    this.plan();
    return () => void (this.watchers.delete(handlers) && this.plan());
  }

  /** Android connects badly while it scans. */
  async pauseDuring<Result>(work: () => Promise<Result>): Promise<Result> {
    this.isPaused = true;
    this.plan();
    this.watchers.forEach((_isTold, watcher) => {
      this.watchers.set(watcher, false);
      watcher.onPause?.();
    });
    try {
      return await work();
    } finally {
      this.isPaused = false;
      this.plan();
    }
  }

  private plan(): void {
    this.stopWaiting?.();
    if (this.isPaused || this.watchers.size === 0) return this.endScan();
    this.startIn(0);
  }

  private startIn(ms: number): void {
    this.stopWaiting = this.timer.after(ms, () => {
      const waitMs = this.stopRadio ? 0 : this.msUntilAllowed();
      if (waitMs > 0) {
        this.startIn(waitMs);
        return this.watchers.forEach((_isTold, watcher) => watcher.onWait(waitMs));
      }
      this.stopRadio ??= this.beginScan();
      this.watchers.forEach((isTold, watcher) => {
        this.watchers.set(watcher, true);
        if (!isTold) watcher.onStart();
      });
    });
  }

  private beginScan(): Cancel {
    this.starts = [...this.recentStarts(), this.timer.now()];
    const heard = new Map<string, Sighting>();
    return this.radio.scan(
      ({ bleId, localName, cachedName, rssi, services = [] }) => {
        const before = heard.get(bleId);
        const sighting = {
          bleId,
          name: localName?.trim() || before?.name || cachedName?.trim() || null,
          rssi,
          services: [...new Set([...(before?.services ?? []), ...services])],
        };
        heard.set(bleId, sighting);
        this.watchers.forEach((isTold, watcher) => isTold && watcher.onSighting(sighting));
      },
      (fault) => {
        const watchers = [...this.watchers.keys()];
        this.watchers.clear();
        this.plan();
        watchers.forEach((watcher) => watcher.onFault(fault));
      },
    );
  }

  private endScan(): void {
    this.stopRadio?.();
    this.stopRadio = null;
  }

  private recentStarts(): number[] {
    const since = this.timer.now() - (this.radio.scanLimit?.withinMs ?? 0);
    return this.starts.filter((at) => at > since);
  }

  private msUntilAllowed(): number {
    const limit = this.radio.scanLimit;
    const starts = this.recentStarts();
    if (!limit || starts.length < limit.starts) return 0;
    return starts[0] + limit.withinMs - this.timer.now();
  }
}

import type { Fault } from '@/models/fault';
import type { Radio } from '@/wire/gatt';
import type { Cancel, Timer } from '@/wire/timer';

// Android ignores an app that starts more scans than this.
const MOST_STARTS = 5;
const STARTS_WINDOW_MS = 31_000;

export interface Sighting {
  bleId: string;
  /** Null until some packet has carried a name. */
  name: string | null;
  rssi: number | null;
}

export interface ScanHandlers {
  /** The scan can start late, to keep within Android's limit. It starts again after a pause. */
  onStart(): void;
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
    this.stopWaiting = this.timer.after(this.stopRadio ? 0 : this.msUntilAllowed(), () => {
      this.stopRadio ??= this.beginScan();
      this.watchers.forEach((isTold, watcher) => {
        this.watchers.set(watcher, true);
        if (!isTold) watcher.onStart();
      });
    });
  }

  private beginScan(): Cancel {
    this.starts = [...this.starts, this.timer.now()].slice(-MOST_STARTS);
    const names = new Map<string, string>();
    return this.radio.scan(
      ({ bleId, localName, cachedName, rssi }) => {
        const name = localName?.trim() || names.get(bleId) || cachedName?.trim() || null;
        if (name) names.set(bleId, name);
        this.watchers.forEach(
          (isTold, watcher) => isTold && watcher.onSighting({ bleId, name, rssi }),
        );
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

  private msUntilAllowed(): number {
    if (this.starts.length < MOST_STARTS) return 0;
    return Math.max(0, this.starts[0] + STARTS_WINDOW_MS - this.timer.now());
  }
}

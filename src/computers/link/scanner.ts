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
  /** The scan can start late, to keep within Android's limit. */
  onStart(): void;
  onSighting(sighting: Sighting): void;
  onFault(fault: Fault): void;
}

/** Runs one scan at a time, and pieces each device's name together from its packets. */
export class Scanner {
  private readonly radio: Radio;
  private readonly timer: Timer;
  private starts: number[] = [];
  private stopCurrent: Cancel | null = null;

  constructor(radio: Radio, timer: Timer) {
    this.radio = radio;
    this.timer = timer;
  }

  start({ onStart, onSighting, onFault }: ScanHandlers): Cancel {
    this.stop();
    const names = new Map<string, string>();
    let stopStep: Cancel = this.timer.after(this.msUntilAllowed(), () => {
      this.starts = [...this.starts, this.timer.now()].slice(-MOST_STARTS);
      onStart();
      stopStep = this.radio.scan(({ bleId, localName, cachedName, rssi }) => {
        const name = localName?.trim() || names.get(bleId) || cachedName?.trim() || null;
        if (name) names.set(bleId, name);
        onSighting({ bleId, name, rssi });
      }, onFault);
    });
    const stop = (): void => stopStep();
    this.stopCurrent = stop;
    return () => {
      if (this.stopCurrent === stop) this.stop();
    };
  }

  stop(): void {
    this.stopCurrent?.();
    this.stopCurrent = null;
  }

  private msUntilAllowed(): number {
    if (this.starts.length < MOST_STARTS) return 0;
    return Math.max(0, this.starts[0] + STARTS_WINDOW_MS - this.timer.now());
  }
}

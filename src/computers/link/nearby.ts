import type { Address } from '@/models/device';
import { toFault, type Fault } from '@/models/fault';
import type { Radio, RadioState } from '@/wire/gatt';
import type { Cancel, Timer } from '@/wire/timer';

import { recognise } from '../catalog';
import type { NearbyComputer, Scan } from '../diveComputerLink';
import type { Scanner, Sighting } from './scanner';

const SCAN_TIMEOUT_MS = 20_000;
const SILENT_ROW_MS = 10_000;
const REFRESH_MS = 1000;

export interface NearbyParts {
  radio: Radio;
  scanner: Scanner;
  timer: Timer;
  /** A computer that we are connected to does not advertise. */
  connected(): Address | null;
}

/** Keeps the list of the Scan screen. It starts by itself once Bluetooth is switched on. */
export function watchNearby(parts: NearbyParts, listener: (scan: Scan) => void): Cancel {
  const { radio, scanner, timer } = parts;
  const rows = new Map<string, { computer: NearbyComputer; seenAt: number }>();
  let state: Scan['state'] | 'stopped' | null = null;
  let stopScan: Cancel | undefined;
  let stopRefresh: Cancel | undefined;
  let lastFindAt = 0;

  function enter(next: NonNullable<typeof state>, fault: Fault | null = null): void {
    if (state === 'stopped') return;
    if (next !== 'scanning') {
      stopScan?.();
      stopRefresh?.();
      if (next !== 'timed-out') rows.clear();
    }
    state = next;
    const computers = [...rows.values()].map((row) => row.computer);
    if (next !== 'stopped') listener({ state: next, computers, fault });
  }

  function onSighting({ bleId, name, rssi }: Sighting): void {
    const match = name ? recognise(name) : null;
    if (!name || !match) return;
    const { label, isSupported } = match;
    const isNews = rows.get(bleId)?.computer.advertisedName !== name;
    const computer = { bleId, advertisedName: name, label, isSupported, rssi };
    rows.set(bleId, { computer, seenAt: timer.now() });
    if (isSupported) lastFindAt = timer.now();
    if (isNews) enter('scanning');
  }

  function refresh(): void {
    stopRefresh = timer.whenIdle(REFRESH_MS, refresh);
    const held = parts.connected();
    if (held) onSighting({ bleId: held.bleId, name: held.advertisedName, rssi: null });
    rows.forEach(({ seenAt }, bleId) => timer.now() - seenAt > SILENT_ROW_MS && rows.delete(bleId));
    enter(timer.now() - lastFindAt >= SCAN_TIMEOUT_MS ? 'timed-out' : 'scanning');
  }

  function onRadioState(radioState: RadioState): void {
    if (radioState !== 'ready') return enter(radioState);
    if (state === 'scanning' || state === 'stopped') return;
    stopScan = scanner.start({
      onStart() {
        lastFindAt = timer.now();
        rows.forEach((row) => (row.seenAt = lastFindAt));
        refresh();
      },
      // Nothing can be heard while a connection is being made, so the list stands still.
      onPause: () => stopRefresh?.(),
      onSighting,
      onFault: (fault) =>
        fault.kind === 'bluetooth-off' || fault.kind === 'permission-denied'
          ? enter(fault.kind)
          : enter('failed', fault),
    });
    enter('scanning');
  }

  // Asking again on each change keeps a refused permission from passing for a ready radio.
  const check = (): void =>
    void radio.prepare().then(onRadioState, (error) => enter('failed', toFault(error)));
  const stopWatching = radio.onStateChange(check);
  check();
  return () => {
    stopWatching();
    enter('stopped');
  };
}

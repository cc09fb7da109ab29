import { toFault, type Fault } from '@/models/fault';
import type { Advertisement, PermissionOptions, Radio, RadioState } from '@/wire/gatt';
import type { Cancel, Timer } from '@/wire/timer';

import { FAMILIES } from '../catalog';
import type { ReachedComputer, Scan } from '../diveComputerLink';
import { NearbyList } from './nearbyList';
import type { Scanner } from './scanner';

const SCAN_TIMEOUT_MS = 20_000;
const REFRESH_MS = 1000;
const SERVICES = [...new Set(FAMILIES.flatMap(({ services }) => services))];

export interface NearbyParts extends PermissionOptions {
  radio: Radio;
  scanner: Scanner;
  timer: Timer;
  /** A computer that we are connected to does not advertise. */
  connected(): ReachedComputer | null;
}

/** Keeps the list of the Scan screen. It starts by itself once Bluetooth is switched on. */
export function watchNearby(parts: NearbyParts, listener: (scan: Scan) => void): Cancel {
  const { radio, scanner, timer } = parts;
  const list = new NearbyList(timer);
  let state: Scan['state'] | 'stopped' | null = null;
  let stopScan: Cancel | undefined;
  let stopRefresh: Cancel | undefined;
  let startsAt = 0;
  let heldBySystem: Advertisement[] = [];

  const isUnderWay = (): boolean => state === 'scanning' || state === 'waiting';

  function enter(next: NonNullable<typeof state>, fault: Fault | null = null): void {
    if (state === 'stopped') return;
    state = next;
    if (!isUnderWay()) {
      stopScan?.();
      stopRefresh?.();
      if (next !== 'timed-out') list.clear();
    }
    const waitSec = next === 'waiting' ? Math.ceil((startsAt - timer.now()) / 1000) : 0;
    if (next !== 'stopped') listener({ state: next, ...list.rows(), waitSec, fault });
  }

  function everySecond(chore: () => void): void {
    stopRefresh?.();
    stopRefresh = timer.whenIdle(REFRESH_MS, () => everySecond(chore));
    chore();
  }

  function refresh(): void {
    const held = parts.connected();
    if (held) list.hold(held);
    for (const { bleId, cachedName: name } of heldBySystem) {
      if (bleId !== held?.bleId) list.hear({ bleId, name, rssi: null, services: [] });
    }
    list.dropSilent();
    enter(timer.now() - list.lastFindAt >= SCAN_TIMEOUT_MS ? 'timed-out' : 'scanning');
  }

  function onRadioState(radioState: RadioState): void {
    if (radioState !== 'ready') return enter(radioState);
    if (isUnderWay() || state === 'stopped') return;
    stopScan = scanner.start({
      onStart() {
        list.renew();
        // An iPhone keeps a watch that shows its notifications connected, and so silent.
        void radio.connectedDevices(SERVICES).then((devices) => (heldBySystem = devices));
        everySecond(refresh);
      },
      onWait(ms) {
        startsAt = timer.now() + ms;
        everySecond(() => enter('waiting'));
      },
      // Nothing can be heard while a connection is being made, so the list stands still.
      onPause: () => stopRefresh?.(),
      onSighting: (sighting) => list.hear(sighting) && enter('scanning'),
      onFault: (fault) =>
        fault.kind === 'bluetooth-off' || fault.kind === 'permission-denied'
          ? enter(fault.kind)
          : enter('failed', fault),
    });
    enter('scanning');
  }

  const check = (onlyChecks?: boolean): void =>
    void radio
      .prepare({ onlyChecks })
      .then(onRadioState, (error) => enter('failed', toFault(error)));
  // Checking on each change keeps a refused permission from passing for a ready radio.
  const stopWatching = radio.onStateChange(() => check(true));
  check(parts.onlyChecks);
  return () => {
    stopWatching();
    enter('stopped');
  };
}

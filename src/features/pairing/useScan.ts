import { useEffect, useRef, useState, useSyncExternalStore } from 'react';

import type { Scan } from '@/computers/diveComputerLink';
import { isAway, onAwayChange } from '@/lib/appState';
import { app } from '@/setup';

const STARTING: Scan = { state: 'scanning', computers: [], others: [], waitSec: 0, fault: null };

/** Scans while the caller is mounted, not paused and in view. */
export function useScan(isPaused: boolean): Scan & { restart(): void } {
  const [scan, setScan] = useState(STARTING);
  const [taps, setTaps] = useState(0);
  const isIdle = useSyncExternalStore(onAwayChange, isAway) || isPaused;
  const askedAtTap = useRef(-1);

  useEffect(() => {
    if (isIdle) return;
    // Each tap asks for permission once. Coming back, as from the system settings, only checks.
    const onlyChecks = askedAtTap.current === taps;
    askedAtTap.current = taps;
    return app().link.scan(setScan, { onlyChecks });
  }, [isIdle, taps]);

  return { ...scan, restart: () => setTaps((count) => count + 1) };
}

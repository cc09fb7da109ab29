import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { Scan } from '@/computers/diveComputerLink';
import { app } from '@/setup';

const STARTING: Scan = { state: 'scanning', computers: [], fault: null };

/** Scans while the caller is mounted and not paused. */
export function useScan(isPaused: boolean): Scan & { restart(): void } {
  const [scan, setScan] = useState(STARTING);
  const [round, setRound] = useState(0);
  useEffect(() => (isPaused ? undefined : app().link.scan(setScan)), [isPaused, round]);

  // Back from the system settings, the permission may have been given.
  const isDenied = scan.state === 'permission-denied';
  useEffect(() => {
    if (!isDenied) return;
    const watch = AppState.addEventListener('change', (state) => {
      if (state === 'active') setRound((last) => last + 1);
    });
    return () => watch.remove();
  }, [isDenied]);

  return { ...scan, restart: () => setRound((last) => last + 1) };
}

import { useCallback, useLayoutEffect, useRef } from 'react';

/** Longer than the gap in a double tap, and shorter than it takes to read and aim. */
export const GUARD_MS = 400;

/**
 * Gives a test of whether a touch that began at that `performance.now()` came too soon after the
 * caller mounted or its scene changed. It runs no timer, which Android would stop.
 */
export function useTapGuard(scene: unknown): (touchedAt: number) => boolean {
  const changedAt = useRef(0);
  useLayoutEffect(() => {
    changedAt.current = performance.now();
  }, [scene]);
  return useCallback((touchedAt) => touchedAt < changedAt.current + GUARD_MS, []);
}

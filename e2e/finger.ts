import { setTimeout as pause } from 'node:timers/promises';

import { guardPassed } from './diver';

/** Between the lifting of a finger and its next touch, in ms. */
export const GAPS = [50, 150, 300];

/** Where to touch it, once it has come to rest and takes taps. */
export async function spotOf(target, across = 0.5) {
  // First too, since a click that has to wait scrolls the page about.
  await guardPassed(target.page());
  await target.click({ trial: true });
  await guardPassed(target.page());
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width * across, y: y + height / 2 };
}

/**
 * Touches the spots in turn, whatever has come under them. Each touch is stamped with the time that
 * it is due, as a phone stamps it, so that a slow machine does not widen the gaps.
 */
export async function tapInTurn(page, spots, gapMs) {
  const devTools = await page.context().newCDPSession(page);
  const startMs = Date.now();
  const touches = [];
  for (const [turn, spot] of spots.entries()) {
    const dueMs = startMs + turn * gapMs;
    await pause(Math.max(0, dueMs - Date.now()));
    const send = (type, touchPoints) =>
      devTools.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: dueMs / 1000 });
    touches.push(send('touchStart', [spot]), send('touchEnd', []));
  }
  await Promise.all(touches);
  await guardPassed(page);
}

export async function doubleTap(target, gapMs, across) {
  const spot = await spotOf(target, across);
  await tapInTurn(target.page(), [spot, spot], gapMs);
}

/** Holds a finger down until `hasActed` settles, and lifts it that long after. */
export async function hold(target, hasActed, liftMs) {
  const page = target.page();
  const spot = await spotOf(target);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [spot] });
  await hasActed();
  await pause(liftMs);
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await guardPassed(page);
}

import { execSync } from 'node:child_process';

/** The system's own, so that Playwright need not download one. */
export function chromiumPath(): string {
  const path = process.env.CHROMIUM ?? execSync('command -v chromium || true').toString().trim();
  if (!path) throw new Error('Put chromium on PATH, or its path in CHROMIUM');
  return path;
}

/** An init script that skips the stand-in's 4 ms a packet, for downloads of hundreds of dives. */
export const SKIP_LATENCY = `{ const wait = setTimeout;
  setTimeout = (action, ms, ...rest) => ms === 4 ? queueMicrotask(action) : wait(action, ms, ...rest) }`;

import type { DiveComputerLink } from '@/computers/diveComputerLink';
import type { Timer } from '@/wire/timer';

import type { DiveStore } from './store/diveStore';

/** What the services are handed, by `setup.ts` in the app and by `probe` and the tests in Node. */
export interface Context {
  link: DiveComputerLink;
  store: DiveStore;
  timer: Timer;
  parserVersion: number;
  /** Keeps the screen on until the work ends, however it ends. */
  keepAwake<Result>(work: () => Promise<Result>): Promise<Result>;
}

export function timestamp(timer: Timer): string {
  return new Date(timer.timeOfDay()).toISOString();
}

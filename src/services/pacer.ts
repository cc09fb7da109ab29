import { whileTimersRun } from '@/wire/stoppedTimers';
import { systemTimer } from '@/wire/timer';

const SLICE_MS = 30;

/** Await the result between the steps of a long job: it lets the screen draw now and then. */
export function createPacer(): () => Promise<void> {
  let sliceStartedAt = Date.now();
  return async () => {
    if (Date.now() - sliceStartedAt < SLICE_MS) return;
    await whileTimersRun(() => systemTimer.pause(0));
    sliceStartedAt = Date.now();
  };
}

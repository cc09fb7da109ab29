import { cancelled, stopIfCancelled } from '@/models/fault';

/** A job that is cancelled before its turn rejects at once, and never runs. */
export type SerialQueue = <Result>(
  job: () => Promise<Result>,
  signal?: AbortSignal,
) => Promise<Result>;

/** Runs jobs one after another, in the order given, whether or not the earlier ones succeed. */
export function createSerialQueue(): SerialQueue {
  let last: Promise<unknown> = Promise.resolve();
  return (job, signal) => {
    const earlier = last;
    const result = (signal ? unlessCancelled(earlier, signal) : earlier).then(job);
    // A job that has left the queue must not let the next one overtake those before it.
    last = result.catch(() => earlier);
    return result;
  };
}

function unlessCancelled(turn: Promise<unknown>, signal: AbortSignal): Promise<unknown> {
  return new Promise((resolve, reject) => {
    stopIfCancelled(signal);
    const leave = (): void => reject(cancelled());
    signal.addEventListener('abort', leave);
    void turn.then(resolve).finally(() => signal.removeEventListener('abort', leave));
  });
}

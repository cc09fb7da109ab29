import type { Cancel, Timer } from '@/wire/timer';

import type { Connection } from './connection';

const IDLE_CLOSE_MS = 120_000;

interface Owner {
  timer: Timer;
  /** Runs a chore between jobs. If it fails, the link is closed. */
  betweenJobs(chore: () => Promise<void>): void;
  close(): void;
}

/** Keeps an idle link alive, and closes it after a while. Call the result when a job begins. */
export function startIdleChores(connection: Connection, owner: Owner): Cancel {
  const { timer } = owner;
  const { keepAlive } = connection.driver;
  let isStopped = false;
  let stopKeepAlive: Cancel | undefined;

  function planKeepAlive(): void {
    if (!keepAlive || isStopped) return;
    const send = (): Promise<boolean> => keepAlive.send().then(() => true);
    stopKeepAlive = timer.whenIdle(keepAlive.everyMs, () =>
      owner.betweenJobs(async () => {
        if (!isStopped && (await connection.attempt(send))) planKeepAlive();
      }),
    );
  }

  const stopClose = timer.whenIdle(IDLE_CLOSE_MS, owner.close);
  planKeepAlive();
  return () => {
    isStopped = true;
    stopClose();
    stopKeepAlive?.();
  };
}

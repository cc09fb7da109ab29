import { cancelled, Fault, stopIfCancelled } from '@/models/fault';

import { timeOut, type Cancel, type Timer } from './timer';

/** Every wait on one link goes through here, so that a lost link or Cancel ends it at once. */
export class Waits {
  private readonly timer: Timer;
  private readonly pending = new Set<(fault: Fault) => void>();
  private loss: Fault | null = null;
  private isCancelled = false;

  constructor(timer: Timer) {
    this.timer = timer;
  }

  get isLost(): boolean {
    return this.loss !== null;
  }

  lose(fault: Fault): void {
    this.loss ??= fault;
    this.pending.forEach((abort) => abort(fault));
  }

  cancel(): void {
    this.isCancelled = true;
    this.pending.forEach((abort) => abort(cancelled()));
  }

  /** Lets the goodbye through after a Cancel. */
  resume(): void {
    this.isCancelled = false;
  }

  stopIfCancelled(): void {
    if (this.isCancelled) throw cancelled();
  }

  /** Starts the work, unless the link is done for. With a null time-out no timer runs. */
  within<Result>(timeoutMs: number | null, start: () => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.stopIfCancelled();
      if (this.loss) throw this.loss;
      let stopTimer: Cancel | undefined;
      const finish = (): void => {
        stopTimer?.();
        this.pending.delete(abort);
      };
      const abort = (error: unknown): void => {
        finish();
        reject(error);
      };
      // Before the work starts, since its very first step can lose the link.
      this.pending.add(abort);
      if (timeoutMs !== null) {
        stopTimer = timeOut(this.timer, timeoutMs, () =>
          abort(new Fault('no-answer', `Nothing came for ${timeoutMs} ms`)),
        );
      }
      try {
        start().then((result) => {
          finish();
          resolve(result);
        }, abort);
      } catch (error) {
        abort(error);
      }
    });
  }
}

/** Runs a job whose waits end as soon as the signal aborts. */
export async function cancellable<Result>(
  waits: Waits,
  signal: AbortSignal | undefined,
  job: () => Promise<Result>,
): Promise<Result> {
  stopIfCancelled(signal);
  const cancel = (): void => waits.cancel();
  signal?.addEventListener('abort', cancel);
  try {
    const result = await job();
    stopIfCancelled(signal);
    return result;
  } finally {
    signal?.removeEventListener('abort', cancel);
  }
}

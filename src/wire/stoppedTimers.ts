let areStopped = false;
const waiting = new Set<() => void>();

/** Android stops every timer while the phone is locked or in another app. Promises go on. */
export function noteTimersStopped(stopped: boolean): void {
  areStopped = stopped;
  if (stopped) waiting.forEach((resume) => resume());
}

/** For a pause that no protocol demands: it is left out, or cut short, while timers are stopped. */
export function whileTimersRun(pause: () => Promise<void>): Promise<void> {
  if (areStopped) return Promise.resolve();
  return new Promise((resolve) => {
    const resume = (): void => {
      waiting.delete(resume);
      resolve();
    };
    waiting.add(resume);
    void pause().then(resume);
  });
}

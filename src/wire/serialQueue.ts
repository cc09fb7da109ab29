export type SerialQueue = <Result>(job: () => Promise<Result>) => Promise<Result>;

/** Runs jobs one after another, in the order given, whether or not the earlier ones succeed. */
export function createSerialQueue(): SerialQueue {
  let last: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = result.catch(() => undefined);
    return result;
  };
}

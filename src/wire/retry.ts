import { isFault, type FaultKind } from '@/models/fault';

/** A lost, late or garbled packet: asking again can cure it. */
export const REPLY_FAULTS: readonly FaultKind[] = ['no-answer', 'bad-reply'];

/** Those and a refusal: all that can go wrong with one request on a link that still stands. */
export const REPLY_FAULTS_OR_REFUSAL: readonly FaultKind[] = [...REPLY_FAULTS, 'refused'];

/** Those and a lost link: all that leaves a request without an answer. */
export const REPLY_FAULTS_OR_LINK_LOSS: readonly FaultKind[] = [...REPLY_FAULTS, 'link-lost'];

export interface RetryPlan {
  /** In all, the first included. */
  tries: number;
  /** The faults worth another try; `REPLY_FAULTS` if left out. */
  on?: readonly FaultKind[];
  /** Runs between tries, typically to wait for quiet and drop stale input. */
  recover?: (failedTries: number) => Promise<unknown>;
}

/** `attempt` is told how many tries have failed before it. */
export async function retry<Result>(
  { tries, on = REPLY_FAULTS, recover }: RetryPlan,
  attempt: (failedTries: number) => Promise<Result>,
): Promise<Result> {
  for (let failedTries = 0; ; failedTries++) {
    try {
      return await attempt(failedTries);
    } catch (error) {
      if (failedTries + 1 >= tries || !isFault(error, ...on)) throw error;
    }
    await recover?.(failedTries + 1);
  }
}

/** Gives null in place of the listed faults, for what is worth trying but not worth failing for. */
export async function nullOn<Result>(
  kinds: readonly FaultKind[],
  attempt: Promise<Result>,
): Promise<Result | null> {
  try {
    return await attempt;
  } catch (error) {
    if (isFault(error, ...kinds)) return null;
    throw error;
  }
}

import { isFault, type FaultKind } from '@/models/fault';

import { retry, type RetryPlan } from './retry';

/** The computer's own "no": the reply did come, so nothing is left on its way. */
const ANSWERS: readonly FaultKind[] = ['refused', 'battery-low', 'dive-gone', 'dive-damaged'];

export interface LockstepPlan extends RetryPlan {
  /** Runs before a try that follows a failed one, typically to wait for quiet. */
  settle?: () => Promise<unknown>;
}

export interface Turn extends Partial<RetryPlan> {
  /** Shared by requests whose replies look alike, and by no others: typically the command's code. */
  kind?: number;
  /**
   * A harmless request of another kind, made first if a late reply could pass for this one's.
   * Replies keep their order, so none is left once it is answered.
   */
  barrier?: () => Promise<unknown>;
}

/** Keeps each reply with its own request when replies are late or lost. It knows no framing. */
export class Lockstep {
  private readonly plan: LockstepPlan;
  private isSettled = true;
  private readonly kindsStillToCome = new Set<number>();

  constructor(plan: LockstepPlan) {
    this.plan = plan;
  }

  /** False from a failed or cancelled try until the link has settled again. */
  get isInStep(): boolean {
    return this.isSettled;
  }

  /** Has the next try settle first, as after stray bytes or a reply that proves wrong later. */
  doubt(): void {
    this.isSettled = false;
  }

  /** Even after a success: the reply that was taken may have been an earlier try's. */
  mayStillAnswer(kind: number): boolean {
    return this.kindsStillToCome.has(kind);
  }

  /** Tries until it holds. `attempt` is told how many tries have failed before it. */
  async run<Result>(
    attempt: (failedTries: number) => Promise<Result>,
    { kind, barrier, ...overrides }: Turn = {},
  ): Promise<Result> {
    if (barrier && kind !== undefined && this.mayStillAnswer(kind)) await barrier();
    const { tries = this.plan.tries, on = this.plan.on, recover = this.plan.recover } = overrides;
    let isReplyMissing = false;
    const noteAnswer = (): void => {
      if (kind === undefined) return;
      this.kindsStillToCome.clear();
      if (isReplyMissing) this.kindsStillToCome.add(kind);
    };
    return retry({ tries, on, recover }, async (failedTries) => {
      try {
        const result = await this.once(() => attempt(failedTries));
        noteAnswer();
        return result;
      } catch (error) {
        if (isFault(error, ...ANSWERS)) {
          noteAnswer();
        } else if (kind !== undefined) {
          isReplyMissing = true;
          this.kindsStillToCome.add(kind);
        }
        throw error;
      }
    });
  }

  /** One try, for a caller that has tries of its own or wants none. */
  async once<Result>(attempt: () => Promise<Result>): Promise<Result> {
    await this.settle();
    try {
      return await attempt();
    } catch (error) {
      if (!isFault(error, ...ANSWERS)) this.doubt();
      throw error;
    }
  }

  /** Settles now if need be, so that the next try starts at once. */
  async settle(): Promise<void> {
    if (this.isSettled) return;
    // Beforehand, so that settling can make requests of its own.
    this.isSettled = true;
    try {
      await this.plan.settle?.();
    } catch (error) {
      this.doubt();
      throw error;
    }
  }
}

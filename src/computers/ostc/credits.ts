import { toFault } from '@/models/fault';
import type { WriteTarget } from '@/wire/gatt';
import { retry, REPLY_FAULTS_OR_REFUSAL } from '@/wire/retry';
import type { Wire } from '@/wire/wire';

// A grant of 255 would tell a u-blox module to hang up.
const FULL_BALANCE = 254;
// Early enough that the stream runs on while a grant waits for its confirmation.
const LOW_BALANCE = 64;
const TRIES = 3;
const RETRY_PAUSE_MS = 100;

/** How a GATT operation fails on a link that is still up. */
const GATT_FAILURES = [...REPLY_FAULTS_OR_REFUSAL, 'unexpected'] as const;

/** The radio module sends one packet for each credit, and without any it falls silent. */
export class Credits {
  private readonly wire: Wire;
  private readonly target: WriteTarget;
  /** Confirmed grants less packets received: never less than the module holds between grants. */
  private balance = 0;
  private granting: Promise<void> | null = null;
  private isHeld = false;

  constructor(wire: Wire, target: WriteTarget) {
    this.wire = wire;
    this.target = target;
  }

  /** Call it as each data packet arrives: one answer can take thousands of credits. */
  spend(): void {
    this.balance--;
    this.topUpIfLow();
  }

  /** Resolves once the module has plenty and no grant is in flight. */
  async topUp(): Promise<void> {
    while (this.granting || this.balance <= LOW_BALANCE) {
      await (this.granting ??= this.grant().finally(() => (this.granting = null)));
    }
  }

  /** Starts no grant during a short job, whose writes would have to queue behind it. */
  async holdDuring<Result>(job: () => Promise<Result>): Promise<Result> {
    this.isHeld = true;
    try {
      return await job();
    } finally {
      this.isHeld = false;
      this.topUpIfLow();
    }
  }

  private topUpIfLow(): void {
    if (this.balance > LOW_BALANCE || this.granting || this.isHeld) return;
    // Nothing awaits this. The reader meets the same Cancel or lost link, or silence.
    this.topUp().catch((error: unknown) =>
      this.wire.note(`credits not granted: ${toFault(error).message}`),
    );
  }

  private async grant(): Promise<void> {
    // Packets that came in the same tick are counted first, so that one grant covers them all.
    await Promise.resolve();
    const recover = (): Promise<void> => this.wire.pause(RETRY_PAUSE_MS);
    await retry({ tries: TRIES, on: GATT_FAILURES, recover }, async () => {
      const count = FULL_BALANCE - Math.max(0, this.balance);
      await this.wire.send(this.target, `${count} credits`, Uint8Array.of(count));
      this.balance += count;
    });
  }
}

import { Fault, isFault } from '@/models/fault';
import { bytesToHex, sameBytes } from '@/wire/bytes';
import {
  REPLY_FAULTS,
  nullOn,
  retry,
  REPLY_FAULTS_OR_REFUSAL,
  REPLY_FAULTS_OR_LINK_LOSS,
} from '@/wire/retry';

import type { ReportProgress } from '../diveVisitor';
import { COMPRESSED, type Channel } from './channel';
import { Expander } from './expander';
import { checkByteHolds, expectedLength, startTimeBytes } from './rawRecord';
import type { Slot } from './slots';

const TRIES = 3;
const WHOLE_DIVE = 0xffffff;

/** Fetches whole records. A dive is retried, never a block: asking twice for one is untried. */
export class DiveReader {
  private readonly channel: Channel;
  private readonly baseAddress: number;
  private wasLastDiveGone = false;

  constructor(channel: Channel, baseAddress: number) {
    this.channel = channel;
    this.baseAddress = baseAddress;
  }

  /**
   * No other client checks a record, so a check that keeps failing costs tries but not the dive.
   * `isAnotherDive` is asked about a record that does not start when its slot says.
   */
  async read(
    slot: Slot,
    isAnotherDive: (fingerprint: string) => boolean,
    report: ReportProgress,
  ): Promise<Uint8Array> {
    const doubted: Uint8Array[] = [];
    return retry(
      { tries: TRIES, on: REPLY_FAULTS_OR_REFUSAL, recover: () => this.reset() },
      async () => {
        const record = await this.transfer(slot, report);
        const fingerprint = bytesToHex(startTimeBytes(record));
        const isAsListed = fingerprint === slot.fingerprint;
        if (isAsListed && checkByteHolds(record)) return record;
        const cameBefore = doubted.some((earlier) => sameBytes(earlier, record));
        if (!cameBefore && doubted.push(record) < TRIES) {
          throw new Fault('bad-reply', 'The record fails its checks');
        }
        if (isAsListed || !isAnotherDive(fingerprint)) return record;
        throw new Fault('dive-gone', 'Another dive has taken its place');
      },
    );
  }

  private async transfer(slot: Slot, report: ReportProgress): Promise<Uint8Array> {
    await this.open(slot);
    const expander = new Expander();
    for (let number = 1; !expander.isComplete; number++) {
      expander.add(await this.channel.block(number));
      const { record } = expander;
      report(record.length / expectedLength(record, slot.durationSec));
    }
    // The record is whole by now. Whatever goes wrong here, the next Open meets it.
    await nullOn(REPLY_FAULTS_OR_LINK_LOSS, this.channel.closeTransfer());
    return expander.record;
  }

  /** A refusal means an overwritten dive, unless it is only that a transfer was left open. */
  private async open(slot: Slot): Promise<void> {
    const tries = this.wasLastDiveGone ? 1 : 2;
    this.wasLastDiveGone = false;
    try {
      await retry({ tries, on: ['refused'], recover: () => this.reset() }, () =>
        this.channel.openTransfer(COMPRESSED, this.baseAddress + slot.address, WHOLE_DIVE),
      );
    } catch (error) {
      if (!isFault(error, 'refused')) throw error;
      if (this.channel.mayHoldTransfer) throw new Fault('bad-reply', 'A transfer will not close');
      this.wasLastDiveGone = true;
      throw new Fault('dive-gone', 'The computer no longer holds this dive');
    }
  }

  private async reset(): Promise<void> {
    await nullOn(REPLY_FAULTS, this.channel.closeTransfer());
  }
}

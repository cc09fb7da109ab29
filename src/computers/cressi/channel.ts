import { Fault, isFault } from '@/models/fault';
import type { ByteReader } from '@/wire/byteReader';
import { sameBytes } from '@/wire/bytes';
import { Lockstep } from '@/wire/lockstep';
import type { PacketQueue } from '@/wire/packetQueue';
import type { Wire } from '@/wire/wire';

import { COMMANDS, REPLIES } from './gatt';
import { readNameplate, readSerialAndModel } from './identify';
import { receiveTransfer, SILENCE_MS, type Transfer } from './transfer';

// Most transfers fail without a pause, and no shorter one is known to work.
const PAUSE_MS = 2000;
const TRIES = 3;
const MOST_UNANSWERED = 2;

interface Request {
  label: string;
  command: number[];
  /** Whether a whole payload is the one that was asked for. */
  accepts?(payload: Uint8Array): boolean;
  report?(fraction: number): void;
}

/** The Bluetooth interface, and through it whichever computer the diver has laid on it. */
export class Channel {
  /** Of the computer that lay there when the link was made. */
  readonly nameplate: ByteReader;
  private readonly wire: Wire;
  private readonly replies: PacketQueue;
  private readonly lockstep = new Lockstep({ tries: TRIES, settle: () => this.settle() });
  private idleSince: number;

  private constructor(wire: Wire, replies: PacketQueue, nameplate: ByteReader) {
    this.wire = wire;
    this.replies = replies;
    this.nameplate = nameplate;
    this.idleSince = wire.timer.now();
  }

  static async open(wire: Wire): Promise<Channel> {
    const replies = await wire.listen(wire.pickService({ ...REPLIES, COMMANDS }));
    return new Channel(wire, replies, await readNameplate(wire));
  }

  async holdsSameComputer(): Promise<boolean> {
    const value = await readSerialAndModel(this.wire);
    this.idleSince = this.wire.timer.now();
    return sameBytes(value, this.nameplate.slice(0, value.length));
  }

  async requireSameComputer(): Promise<void> {
    if (await this.holdsSameComputer()) return;
    throw new Fault('wrong-computer', 'Another computer now lies on the interface');
  }

  fetch(request: Request): Promise<Uint8Array> {
    let unanswered = 0;
    let lastShort: Uint8Array | null = null;
    const recover = async (): Promise<void> => {
      if (unanswered < MOST_UNANSWERED) return;
      throw new Fault('no-answer', 'The computer has left PC mode, or is off the interface');
    };
    // A short transfer looks just like one that lost a packet, until the same bytes come again.
    const attempt = async (): Promise<Uint8Array> => {
      const { payload, isShort } = await this.transfer(request);
      const before = lastShort;
      if (!isShort || (before && sameBytes(payload, before))) return payload;
      lastShort = payload;
      if (before) throw new Fault('bad-reply', 'A short transfer reads differently each time');
      return attempt();
    };
    const countingSilence = (): Promise<Uint8Array> =>
      attempt().catch((error: unknown) => {
        if (isFault(error, 'no-answer')) unanswered++;
        throw error;
      });
    return this.lockstep.run(countingSilence, { recover });
  }

  private async transfer({ label, command, accepts, report }: Request): Promise<Transfer> {
    await this.rest();
    await this.wire.send(COMMANDS, label, Uint8Array.from(command));
    const transfer = await receiveTransfer(this.replies, report);
    this.idleSince = this.wire.timer.now();
    if (accepts?.(transfer.payload) === false)
      throw new Fault('bad-reply', `The reply is not ${label}`);
    return transfer;
  }

  private async settle(): Promise<void> {
    await this.replies.waitForQuiet(SILENCE_MS);
    // Lifting one computer off for another shows first as a failed transfer.
    await this.requireSameComputer();
  }

  /** The pause runs from the last traffic, so the time spent on storing a dive counts. */
  private async rest(): Promise<void> {
    const restedMs = Math.max(0, this.wire.timer.now() - this.idleSince);
    if (restedMs < PAUSE_MS) await this.wire.pause(PAUSE_MS - restedMs);
    if (this.replies.waitingBytes > 0) await this.replies.waitForQuiet(PAUSE_MS);
  }
}

import { Fault, isFault } from '@/models/fault';
import { ByteReader } from '@/wire/byteReader';
import { hex, littleEndian, sameBytes } from '@/wire/bytes';
import { Lockstep, type Turn } from '@/wire/lockstep';
import type { PacketQueue } from '@/wire/packetQueue';
import { REPLY_FAULTS_OR_REFUSAL } from '@/wire/retry';
import { COMMANDS, REPLIES } from '@/wire/transparentSerial';
import type { Wire } from '@/wire/wire';

import { readReply, toFrame, type Reply } from './framing';
import { SUMMARY_SIZE } from './layout';

const IDENTIFY = 0x11;
const SET_CLOCK = 0x13;
const NUMBERS = 0x78;
const SUMMARY = 0x79;
const RECORDS = 0x7a;

const NO_DIVES = 0x58;
const UNREADABLE = 0x5f;
// Busy, and a refusal that gives no reason.
const PASSING_REASONS = [0x60, 0x00];

const TRIES = 10;
const OPENING_PAUSE_MS = 300;
const PAUSE_MS = 100;

interface Request {
  label: string;
  code: number;
  /** Called afresh for each try. */
  argument(): number[];
  dataSize: number;
}

/** Commands and their replies, one at a time. An unforeseen refusal throws `refused`. */
export class Channel {
  private readonly wire: Wire;
  private readonly input: PacketQueue;
  private readonly lockstep: Lockstep;
  /** The last records, and how many more replies with them may come, as they were asked for again. */
  private copies: { data: Uint8Array; count: number } | null = null;

  private constructor(wire: Wire, input: PacketQueue) {
    this.wire = wire;
    this.input = input;
    const recover = (): Promise<void> => wire.pause(PAUSE_MS);
    this.lockstep = new Lockstep({ tries: TRIES, on: REPLY_FAULTS_OR_REFUSAL, recover });
  }

  static async open(wire: Wire): Promise<Channel> {
    const input = await wire.listen(wire.pickService(REPLIES));
    await wire.pause(OPENING_PAUSE_MS);
    return new Channel(wire, input);
  }

  async identify(tries = TRIES): Promise<ByteReader> {
    const request = { label: 'identify', code: IDENTIFY, argument: () => [0xed], dataSize: 26 };
    return dataOf(request, await this.exchange(request, { tries }));
  }

  /** Null for an empty computer. */
  async diveNumbers(): Promise<{ oldest: number; newest: number } | null> {
    const request = { label: 'dive numbers', code: NUMBERS, argument: () => [0x8d], dataSize: 4 };
    const reply = await this.exchange(request);
    if (reply.refusal === NO_DIVES) return null;
    const data = dataOf(request, reply);
    return { oldest: data.u16le(0), newest: data.u16le(2) };
  }

  /** Null for a damaged dive. It also chooses the dive that `records` reads from. */
  async summary(number: number): Promise<ByteReader | null> {
    const argument = (): number[] => littleEndian(number, 2);
    const request = { label: 'summary', code: SUMMARY, argument, dataSize: SUMMARY_SIZE };
    const reply = await this.exchange(request, { barrier: () => this.identify() });
    return reply.refusal === UNREADABLE ? null : dataOf(request, reply);
  }

  /** Positions count from 1. */
  async records(position: number, dataSize: number): Promise<Uint8Array> {
    const argument = (): number[] => littleEndian(position, 2);
    const request = { label: `records ${position}`, code: RECORDS, argument, dataSize };
    // A barrier might deselect the dive, so `receive` tells a late reply by its bytes.
    return dataOf(request, await this.exchange(request)).bytes;
  }

  /** Gives the reason of a refusal, or null once the clock is set. */
  async setClock(argument: () => number[]): Promise<number | null> {
    const request = { label: 'set clock', code: SET_CLOCK, argument, dataSize: 0 };
    return (await this.exchange(request, { barrier: () => this.identify() })).refusal;
  }

  /** A reply names its command but not the argument, and one refusal looks like another. */
  private async exchange(request: Request, turn: Turn = {}): Promise<Reply> {
    const { label, code, argument } = request;
    const attempt = async (failedTries: number): Promise<Reply> => {
      this.input.discard();
      await this.wire.send(COMMANDS, label, toFrame([code, ...argument()]));
      const reply = await this.receive(request);
      if (reply.refusal !== null && PASSING_REASONS.includes(reply.refusal)) {
        throw new Fault('refused', 'The computer is busy');
      }
      this.copies = code === RECORDS ? { data: reply.data, count: failedTries } : null;
      return reply;
    };
    try {
      return await this.lockstep.run(attempt, { ...turn, kind: code });
    } catch (error) {
      throw isFault(error, 'refused') ? new Fault('no-answer', 'The computer stays busy') : error;
    }
  }

  private async receive({ code, dataSize }: Request): Promise<Reply> {
    const { copies } = this;
    for (;;) {
      const reply = await readReply(this.input, code, dataSize);
      if (!copies?.count || !sameBytes(reply.data, copies.data)) return reply;
      copies.count--;
    }
  }
}

function dataOf({ label }: Request, { refusal, data }: Reply): ByteReader {
  if (refusal === null) return new ByteReader(data, 'reply');
  throw new Fault('refused', `The computer refuses "${label}", reason ${hex(refusal)}`);
}

import { Fault, isFault } from '@/models/fault';
import { ByteReader } from '@/wire/byteReader';
import { bigEndian, hex, sameBytes } from '@/wire/bytes';
import { Lockstep } from '@/wire/lockstep';
import type { PacketQueue } from '@/wire/packetQueue';
import { nullOn, REPLY_FAULTS, REPLY_FAULTS_OR_REFUSAL } from '@/wire/retry';
import type { Wire } from '@/wire/wire';

import { FRAMINGS, readBody, toPackets, type Framing } from './framing';

export const REPLY_TIMEOUT_MS = 5000;
// No part of a transfer can be asked for twice, so it gets as long as any other app allows.
const TRANSFER_TIMEOUT_MS = 12_000;
const QUIET_MS = 300;
const TRIES = 3;
const MOST_EMPTY_BLOCKS = 16;
const MOST_STALE_REPLIES = 16;

const READ = 0x22;
const WRITE = 0x2e;
const OPEN = 0x35;
const BLOCK = 0x36;
const CLOSE = 0x37;
const ACCEPTED = 0x40;
const REFUSED = 0x7f;
const FOUR_BYTE_ADDRESS_THREE_BYTE_SIZE = 0x34;
const LEAVE_BLUETOOTH_MODE = [WRITE, 0x90, 0x20, 0x00];

export const PLAIN = 0x00;
export const COMPRESSED = 0x10;

/** Requests and their replies, one at a time. A refusal throws `refused`. */
export class Channel {
  readonly wire: Wire;
  readonly framing: Framing;
  readonly lockstep: Lockstep;
  /** While the computer holds a transfer, it refuses to open another. */
  mayHoldTransfer = false;
  private readonly input: PacketQueue;
  private emptyBlocks = 0;

  private constructor(wire: Wire, framing: Framing, input: PacketQueue) {
    this.wire = wire;
    this.framing = framing;
    this.input = input;
    this.lockstep = new Lockstep({ tries: TRIES, settle: () => input.waitForQuiet(QUIET_MS) });
  }

  static async open(wire: Wire): Promise<Channel> {
    const framing = wire.pickService(...FRAMINGS);
    return new Channel(wire, framing, await wire.listen(framing.replies));
  }

  read(
    identifier: number,
    { tries = TRIES, timeoutMs = REPLY_TIMEOUT_MS } = {},
  ): Promise<ByteReader> {
    const request = [READ, ...bigEndian(identifier, 2)];
    // A refusal does not name its identifier, so it may be the late one of an earlier read.
    const on = this.lockstep.mayStillAnswer(READ) ? REPLY_FAULTS_OR_REFUSAL : REPLY_FAULTS;
    const attempt = (): Promise<ByteReader> =>
      this.ask(`read ${hex(identifier)}`, request, 2, timeoutMs);
    return this.lockstep.run(attempt, { kind: READ, tries, on });
  }

  async write(identifier: number, value: number): Promise<void> {
    const request = [WRITE, ...bigEndian(identifier, 2), ...bigEndian(value, 4)];
    await this.ask(`write ${hex(identifier)}`, request, 2, REPLY_TIMEOUT_MS);
  }

  async openTransfer(method: number, address: number, size: number): Promise<void> {
    const place = [...bigEndian(address, 4), ...bigEndian(size, 3)];
    const request = [OPEN, method, FOUR_BYTE_ADDRESS_THREE_BYTE_SIZE, ...place];
    try {
      await this.ask(`open ${hex(address)}`, request, 0);
      this.mayHoldTransfer = true;
    } catch (error) {
      // It may be only the reply that was lost.
      if (!isFault(error, 'refused')) this.mayHoldTransfer = true;
      throw error;
    }
  }

  /** Blocks count from 1 in each transfer. */
  async block(number: number): Promise<Uint8Array> {
    const request = [BLOCK, number & 0xff, ...(this.framing.isWide ? [0] : [])];
    const { bytes } = await this.ask(`block ${number}`, request, 1);
    this.emptyBlocks = bytes.length === 0 ? this.emptyBlocks + 1 : 0;
    if (this.emptyBlocks > MOST_EMPTY_BLOCKS) throw new Fault('bad-reply', 'The blocks stay empty');
    return bytes;
  }

  /** Only an answer, even a refusal, proves that no transfer is open. */
  async closeTransfer(timeoutMs = TRANSFER_TIMEOUT_MS): Promise<void> {
    this.mayHoldTransfer = true;
    await nullOn(['refused'], this.ask('close', [CLOSE], 0, timeoutMs));
    this.mayHoldTransfer = false;
  }

  /** It gets no reply. */
  leaveBluetoothMode(): Promise<void> {
    return this.send('goodbye', LEAVE_BLUETOOTH_MODE);
  }

  private send(label: string, request: number[]): Promise<void> {
    this.input.discard();
    return this.wire.send(this.framing.commands, label, ...toPackets(this.framing, request));
  }

  private ask(
    label: string,
    request: number[],
    echoLength: number,
    timeoutMs = TRANSFER_TIMEOUT_MS,
  ): Promise<ByteReader> {
    return this.lockstep.once(async () => {
      await this.send(label, request);
      return this.receive(label, request, echoLength, timeoutMs);
    });
  }

  /** Gives what follows the echo. A reply with another echo is a late one, and is dropped. */
  private async receive(
    label: string,
    request: number[],
    echoLength: number,
    timeoutMs: number,
  ): Promise<ByteReader> {
    const echo = [request[0] + ACCEPTED, ...request.slice(1, 1 + echoLength)];
    for (let stale = 0; stale < MOST_STALE_REPLIES; stale++) {
      const body = await readBody(this.framing, this.input, timeoutMs);
      if (sameBytes(body.subarray(0, echo.length), echo)) {
        return new ByteReader(body.subarray(echo.length), 'reply');
      }
      if (body[0] === REFUSED && body[1] === request[0]) {
        throw new Fault('refused', `The computer refuses "${label}", reason ${hex(body[2] ?? 0)}`);
      }
    }
    throw new Fault('bad-reply', `No reply fits "${label}"`);
  }
}

import { Fault } from '@/models/fault';
import type { ByteReader } from '@/wire/byteReader';
import { hex, splitBytes } from '@/wire/bytes';
import type { PacketSource, WriteTarget } from '@/wire/gatt';
import { HdlcReader, toHdlc } from '@/wire/hdlc';
import { nullOn } from '@/wire/retry';
import type { Wire } from '@/wire/wire';

import { LONGEST_MESSAGE, readMessage, writeMessage, type Head, type Message } from './messages';

export const SERVICE = '98ae7120-e62e-11e3-badd-0002a5d5c51b';

const COMMANDS: WriteTarget = {
  service: SERVICE,
  uuid: 'c6339440-e62e-11e3-a5b3-0002a5d5c51b',
  withResponse: false,
};
const REPLIES: PacketSource = {
  service: SERVICE,
  uuid: 'd0fd6b80-e62e-11e3-a2e9-0002a5d5c51b',
  mode: 'notify',
};

const REPLY_TIMEOUT_MS = 5000;
const QUIET_MS = 1000;
const MOST_STALE_REPLIES = 16;
// Larger writes are untried, whatever the MTU.
const PACKET_SIZE = 20;

const KIND = { greeting: 0x01, request: 0x05, done: 0x0a };
const GREETING: Head = { command: 0x0000, kind: KIND.greeting, session: 0, count: 0 };
const GREETING_ARGUMENT = [0x02, 0x00, 0x2a, 0x00];

export interface Command {
  code: number;
  label: string;
}

/** Numbered requests within a session, one try each. A refusal throws `refused`. */
export class Channel {
  readonly wire: Wire;
  private readonly input: HdlcReader;
  private session = 0;
  private count = 0;
  private unansweredGreetings = 0;

  private constructor(wire: Wire, input: HdlcReader) {
    this.wire = wire;
    this.input = input;
  }

  static async open(wire: Wire): Promise<Channel> {
    wire.pickService({ service: SERVICE, commands: COMMANDS, replies: REPLIES });
    return new Channel(wire, new HdlcReader(await wire.listen(REPLIES), LONGEST_MESSAGE));
  }

  /** Starts a new session, and gives what the computer says of itself. */
  async greet(timeoutMs = REPLY_TIMEOUT_MS): Promise<ByteReader> {
    this.unansweredGreetings++;
    await this.send('greeting', GREETING, GREETING_ARGUMENT);
    let reply = await this.receive(GREETING.count, timeoutMs);
    // That may be the late reply to an earlier greeting, and only the last one's session holds.
    while (--this.unansweredGreetings > 0) {
      reply = (await nullOn(['no-answer'], this.receive(GREETING.count, QUIET_MS))) ?? reply;
    }
    this.session = reply.session;
    this.count = 0;
    return reply.data;
  }

  async ask({ code, label }: Command, argument: ArrayLike<number> = []): Promise<ByteReader> {
    const { session } = this;
    const count = (this.count = (this.count + 1) & 0xffff);
    await this.send(label, { command: code, kind: KIND.request, session, count }, argument);
    const reply = await this.receive(count, REPLY_TIMEOUT_MS);
    if (reply.command === code && reply.kind === KIND.done && reply.session === session) {
      return reply.data;
    }
    throw new Fault('refused', `The computer refuses "${label}", with kind ${hex(reply.kind)}`);
  }

  waitForQuiet(): Promise<void> {
    return this.input.waitForQuiet(QUIET_MS);
  }

  private send(label: string, head: Head, argument: ArrayLike<number>): Promise<void> {
    const frame = toHdlc(writeMessage(head, argument));
    return this.wire.send(COMMANDS, label, ...splitBytes(frame, PACKET_SIZE));
  }

  /** A reply with another count is a late one, and is dropped. */
  private async receive(count: number, timeoutMs: number): Promise<Message> {
    for (let stale = 0; stale < MOST_STALE_REPLIES; stale++) {
      const reply = readMessage(await this.input.next(timeoutMs));
      if (reply.count === count) return reply;
    }
    throw new Fault('bad-reply', `No reply has the count ${count}`);
  }
}

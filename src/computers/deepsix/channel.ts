import { Fault, isFault } from '@/models/fault';
import { ByteReader } from '@/wire/byteReader';
import { bigEndian, joinBytes, sameBytes } from '@/wire/bytes';
import { byteSum } from '@/wire/checksums';
import type { PacketSource, WriteTarget } from '@/wire/gatt';
import { Lockstep } from '@/wire/lockstep';
import type { PacketQueue } from '@/wire/packetQueue';
import { REPLY_FAULTS } from '@/wire/retry';
import type { Wire } from '@/wire/wire';

export const SERVICE = 'f000ffe0-ab12-45ec-84c8-46483f4626e9';
// Its two neighbours have no known purpose, and reading them has broken other clients.
const DATA: WriteTarget & PacketSource = {
  service: SERVICE,
  uuid: 'f000ffe1-ab12-45ec-84c8-46483f4626e9',
  withResponse: false,
  mode: 'notify',
};

/** A frame's first three bytes: group, command, and 1 to read or 0 to write. */
const COMMANDS = {
  prepare: 0xb02800,
  hardware: 0xa00101,
  firmware: 0xa00201,
  serial: 0xa00301,
  'highest slot': 0xa00401,
  'dive count': 0xc00501,
  'newest slot': 0xc00601,
  'older slot': 0xc00801,
  header: 0xc00201,
  profile: 0xc00301,
  'set date': 0xb00100,
  'set time': 0xb00300,
  save: 0xb02700,
};
const REPLY_GROUP = 0x010000;
const SIZE_AT = 3;
const BODY_AT = 4;

const TRIES = 3;
const REPLY_TIMEOUT_MS = 5000;
const QUIET_MS = 500;
// The first reply can be lost without it.
const AFTER_SUBSCRIBING_MS = 300;
const MOST_STALE_REPLIES = 16;

export type Command = keyof typeof COMMANDS;

/** One request and one reply at a time. A reply names its command, but not its argument. */
export class Channel {
  private readonly wire: Wire;
  private readonly replies: PacketQueue;
  private readonly lockstep = new Lockstep({
    tries: TRIES,
    settle: () => this.replies.waitForQuiet(QUIET_MS),
  });
  private last: { request: Uint8Array; reply: Uint8Array } | null = null;
  private endsAtMtu = false;

  private constructor(wire: Wire, replies: PacketQueue) {
    this.wire = wire;
    this.replies = replies;
  }

  static async open(wire: Wire): Promise<Channel> {
    const channel = new Channel(wire, await wire.listen(wire.pickService(DATA)));
    await wire.pause(AFTER_SUBSCRIBING_MS);
    return channel;
  }

  /** The hardware's version is of no use, but no watch is known to do without the request. */
  async greet(): Promise<void> {
    await this.ask('prepare');
    await this.ask('hardware');
  }

  /** Gives the reply's body. `argument` is called just before each try. */
  async ask(command: Command, argument: () => number[] = () => []): Promise<ByteReader> {
    const barrier = (): Promise<unknown> => this.ask(command === 'serial' ? 'firmware' : 'serial');
    try {
      return await this.lockstep.run(
        (failedTries) => this.exchange(command, argument(), failedTries > 0),
        { kind: COMMANDS[command], barrier },
      );
    } catch (error) {
      if (!this.endsAtMtu || !isFault(error, ...REPLY_FAULTS)) throw error;
      throw new Fault('mtu-too-small', `An MTU of ${this.wire.mtu} cuts the watch's replies short`);
    }
  }

  async askText(command: Command): Promise<string> {
    return (await this.ask(command)).ascii(0).trim();
  }

  /** However few bytes it comes in. */
  async askNumber(command: Command, argument: number[] = []): Promise<number> {
    const { bytes } = await this.ask(command, () => argument);
    return bytes.subarray(0, 4).reduceRight((number, byte) => number * 256 + byte, 0);
  }

  private async exchange(
    command: Command,
    argument: number[],
    isRetry: boolean,
  ): Promise<ByteReader> {
    const start = [...bigEndian(COMMANDS[command], 3), argument.length, ...argument];
    const request = Uint8Array.of(...start, checksumOf(start));
    // A spoilt reply is this request's own, so none is still on its way.
    const reply =
      (await this.sendOnce(command, request)) ?? (await this.sendOnce(command, request));
    if (!reply) throw new Fault('bad-reply', 'The reply fails its checksum');
    const { last } = this;
    if (!isRetry && last && sameBytes(reply, last.reply) && !sameBytes(request, last.request)) {
      throw new Fault('bad-reply', 'The reply may be the last one again');
    }
    this.last = { request, reply };
    return new ByteReader(reply.subarray(BODY_AT), 'reply');
  }

  /** Gives the reply without its checksum, or null if that is wrong. */
  private async sendOnce(command: Command, request: Uint8Array): Promise<Uint8Array | null> {
    this.replies.discard();
    await this.wire.send(DATA, command, request);
    for (let stale = 0; stale <= MOST_STALE_REPLIES; stale++) {
      const frame = await this.nextFrame();
      const reply = frame.subarray(0, -1);
      const isSound = frame[reply.length] === checksumOf(reply);
      const isAnswer = new ByteReader(reply, 'reply').u24be(0) === COMMANDS[command] + REPLY_GROUP;
      if (isAnswer) return isSound ? reply : null;
      if (!isSound) break;
    }
    throw new Fault('bad-reply', 'The reply is garbled, or answers another command');
  }

  /** Frames have only been seen whole, but one in pieces is joined. */
  private async nextFrame(): Promise<Uint8Array> {
    let bytes: Uint8Array = new Uint8Array();
    do {
      this.endsAtMtu = bytes.length === this.wire.mtu - 3;
      bytes = joinBytes([bytes, await this.replies.next(REPLY_TIMEOUT_MS)]);
    } while (bytes.length <= BODY_AT + (bytes[SIZE_AT] ?? 0));
    this.endsAtMtu = false;
    return bytes.subarray(0, BODY_AT + bytes[SIZE_AT] + 1);
  }
}

function checksumOf(bytes: ArrayLike<number>): number {
  return ~byteSum(bytes) & 0xff;
}

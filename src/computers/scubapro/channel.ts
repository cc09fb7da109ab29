import { Fault } from '@/models/fault';
import { ByteReader } from '@/wire/byteReader';
import { joinBytes, littleEndian } from '@/wire/bytes';
import type { PacketSource, WriteTarget } from '@/wire/gatt';
import { Lockstep } from '@/wire/lockstep';
import type { PacketQueue } from '@/wire/packetQueue';
import { nullOn } from '@/wire/retry';
import type { Wire } from '@/wire/wire';

export const SERVICE = 'fdcdeaaa-295d-470e-bf15-04217b7aa0a0';
// An Aladin on iOS fails writes without response.
const COMMANDS: WriteTarget = {
  service: SERVICE,
  uuid: 'a188b7dd-debb-449a-852d-c243d46b4b1a',
  withResponse: true,
};
const REPLIES: PacketSource = {
  service: SERVICE,
  uuid: 'aa0c68f0-ea9c-493d-8112-62879e72af68',
  mode: 'notify',
};

/** Each is answered with one number. */
interface Command {
  code: number;
  label: string;
  replySize: 1 | 4;
}

export const MODEL: Command = { code: 0x10, label: 'model', replySize: 1 };
export const HARDWARE: Command = { code: 0x11, label: 'hardware', replySize: 1 };
export const FIRMWARE: Command = { code: 0x13, label: 'firmware', replySize: 1 };
export const SERIAL: Command = { code: 0x14, label: 'serial', replySize: 4 };
export const CLOCK: Command = { code: 0x1a, label: 'clock', replySize: 4 };
const SIZE: Command = { code: 0xc6, label: 'size of dives', replySize: 4 };
const SEND: Command = { code: 0xc4, label: 'send dives', replySize: 4 };

// Its meaning is unknown, and no client varies it.
const AFTER_STAMP = [0x10, 0x27, 0, 0];
const TRIES = 3;
const REPLY_TIMEOUT_MS = 5000;
// The computer first looks through its whole log.
const SEARCH_TIMEOUT_MS = 20_000;
const STREAM_TIMEOUT_MS = 12_000;
const QUIET_MS = 1000;
const STRAGGLER_MS = 300;
const MOST_EMPTY_PACKETS = 1000;

/** Nothing in a reply names its command or checks it, so only its length tells one from another. */
export class Channel {
  private readonly wire: Wire;
  private readonly input: PacketQueue;
  private readonly lockstep: Lockstep;

  private constructor(wire: Wire, input: PacketQueue) {
    this.wire = wire;
    this.input = input;
    this.lockstep = new Lockstep({ tries: TRIES, settle: () => input.waitForQuiet(QUIET_MS) });
  }

  static async open(wire: Wire): Promise<Channel> {
    return new Channel(wire, await wire.listen(wire.pickService(REPLIES)));
  }

  ask(command: Command, stamp?: number): Promise<number> {
    const other = command.replySize === 1 ? SERIAL : MODEL;
    const barrier = (): Promise<number> =>
      this.lockstep.run(() => this.tryToAsk(other), { kind: other.replySize });
    return this.lockstep.run(() => this.tryToAsk(command, stamp), {
      kind: command.replySize,
      barrier,
    });
  }

  /** How many bytes the stream of the dives after that stamp has. */
  sizeAfter(stamp: number): Promise<number> {
    return this.ask(SIZE, stamp);
  }

  /**
   * One try, which must directly follow `sizeAfter` with the same stamp. It returns only if exactly
   * that many bytes came. Nothing can pause the stream or cut it short.
   */
  stream(stamp: number, size: number, take: (bytes: Uint8Array) => Promise<void>): Promise<void> {
    const attempt = async (): Promise<void> => {
      const { value, rest } = await this.exchange(SEND, stamp);
      if (value !== size + SEND.replySize) {
        throw new Fault('bad-reply', `The computer announces ${size} bytes, and then ${value}`);
      }
      let received = 0;
      let longest = 0;
      let bytes = rest;
      while ((received += bytes.length) < size) {
        longest = Math.max(longest, bytes.length);
        await take(bytes);
        bytes = await this.nextData(STREAM_TIMEOUT_MS);
      }
      // A doubled packet can make up the count before the true end, which alone may be short.
      const isSurplus = received > size || (bytes.length >= longest && (await this.hasStraggler()));
      if (isSurplus) throw new Fault('bad-reply', 'The dives run past their announced size');
      await take(bytes);
    };
    return this.lockstep.run(attempt, { kind: SEND.replySize, tries: 1 });
  }

  private async tryToAsk(command: Command, stamp?: number): Promise<number> {
    const { value, rest } = await this.exchange(command, stamp);
    if (rest.length === 0) return value;
    throw new Fault('bad-reply', `The reply to "${command.label}" is too long`);
  }

  private async exchange(
    { code, label, replySize }: Command,
    stamp: number | undefined,
  ): Promise<{ value: number; rest: Uint8Array }> {
    const argument = stamp === undefined ? [] : [...littleEndian(stamp, 4), ...AFTER_STAMP];
    this.input.discard();
    const packet = Uint8Array.of(1 + argument.length, code, ...argument);
    // Dives can arrive ahead of the write's confirmation. The queue tells of a loss once it is empty.
    await nullOn(['link-lost'], this.wire.send(COMMANDS, label, packet));
    const timeoutMs = stamp === undefined ? REPLY_TIMEOUT_MS : SEARCH_TIMEOUT_MS;
    let bytes: Uint8Array = new Uint8Array();
    while (bytes.length < replySize) bytes = joinBytes([bytes, await this.nextData(timeoutMs)]);
    const reply = new ByteReader(bytes, 'reply');
    return { value: replySize === 1 ? reply.u8(0) : reply.u32le(0), rest: reply.slice(replySize) };
  }

  /** A packet's first byte is a length or a counter, as the firmware pleases, so it is of no use. */
  private async nextData(timeoutMs: number): Promise<Uint8Array> {
    for (let empty = 0; empty < MOST_EMPTY_PACKETS; empty++) {
      const packet = await this.input.next(timeoutMs);
      if (packet.length > 1) return packet.subarray(1);
    }
    throw new Fault('bad-reply', 'The packets hold no data');
  }

  private async hasStraggler(): Promise<boolean> {
    return (await nullOn(['no-answer'], this.nextData(STRAGGLER_MS))) !== null;
  }
}

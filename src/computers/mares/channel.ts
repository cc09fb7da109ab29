import { Fault } from '@/models/fault';
import { ByteReader } from '@/wire/byteReader';
import { joinBytes, sameBytes } from '@/wire/bytes';
import type { PacketSource, WriteTarget } from '@/wire/gatt';
import { Lockstep } from '@/wire/lockstep';
import type { PacketQueue } from '@/wire/packetQueue';
import { nullOn } from '@/wire/retry';
import type { Wire } from '@/wire/wire';

import { END, START, Strays, unasked } from './strays';

export const SERVICE = '544e326b-5b72-c6b0-1c46-41c1bc448118';
const COMMANDS: WriteTarget = {
  service: SERVICE,
  uuid: '99a91ebd-b21f-1689-bb43-681f1f55e966',
  withResponse: false,
};
const REPLIES: PacketSource = {
  service: SERVICE,
  uuid: '1d1aae28-d2a8-91a1-1242-9d2973fbe571',
  mode: 'notify',
};

export const TRIES = 5;
const REPLY_TIMEOUT_MS = 5000;
const QUIET_MS = 1000;
// Two usual connection intervals: the rest of an overlong reply is in by then.
const AFTERMATH_MS = 60;
const BETWEEN_PIECES_MS = 250;
const MOST_STRAY_BYTES = 1024;

interface Request {
  code: number;
  label: string;
  /** Called just before they are written. */
  args?: () => ArrayLike<number>;
  /** The reply before counts only if this one starts cleanly, so bytes between them are judged. */
  confirmsPreviousReply?: boolean;
}

/** Commands and their replies, which have neither length, checksum nor sequence number. */
export class Channel {
  /** Set once the model is known. */
  hasLargePackets = false;
  /** Whether the last reply to `ask` took more than one packet. */
  wasReplyCut = false;
  readonly lockstep: Lockstep;
  private readonly wire: Wire;
  private readonly replies: PacketQueue;
  private readonly strays = new Strays();

  private constructor(wire: Wire, replies: PacketQueue) {
    this.wire = wire;
    this.replies = replies;
    this.lockstep = new Lockstep({ tries: TRIES, settle: () => replies.waitForQuiet(QUIET_MS) });
  }

  static async open(wire: Wire): Promise<Channel> {
    wire.pickService({ ...REPLIES, COMMANDS });
    return new Channel(wire, await wire.listen(REPLIES));
  }

  /** Gives the body of a reply whose size is known, however it is cut into packets. */
  async ask(request: Request, size: number): Promise<ByteReader> {
    const begun = (await this.send(request)) ?? (await this.findStart(request));
    const rest = await this.replies.bytes(Math.max(0, size + 2 - begun.length), REPLY_TIMEOUT_MS);
    this.wasReplyCut = rest.length > 0;
    const reply = joinBytes([begun, rest]);
    if (this.hasLargePackets) return bodyOf(reply, size);
    const body = bodyOf(reply.subarray(0, size + 2), size);
    this.strays.requireHarmless(joinBytes([reply.subarray(size + 2), await this.takeWaiting()]));
    return body;
  }

  /** Gives the body of a large-packet reply, which is as long as its notification. */
  async askForPacket(request: Request, mostSize: number, canBeCut: boolean): Promise<ByteReader> {
    await this.send(request);
    const first = await this.replies.next(REPLY_TIMEOUT_MS);
    let reply = first;
    while (canBeCut && reply.length < mostSize + 2) {
      const piece =
        reply[reply.length - 1] === END
          ? await nullOn(['no-answer'], this.replies.next(BETWEEN_PIECES_MS))
          : await this.replies.next(REPLY_TIMEOUT_MS);
      if (!piece) break;
      if (sameBytes(piece, first)) throw unasked();
      reply = joinBytes([reply, piece]);
    }
    return bodyOf(reply, mostSize);
  }

  /** A reply with a repeated packet can show the end byte at the right place, and then go on. */
  async requireSilence(): Promise<void> {
    for (let skipped = 0; skipped <= MOST_STRAY_BYTES;) {
      const packet = await nullOn(['no-answer'], this.replies.next(AFTERMATH_MS));
      if (!packet) return;
      this.strays.requireHarmless(packet);
      skipped += packet.length;
    }
    throw unasked();
  }

  private takeWaiting(): Promise<Uint8Array> {
    return this.replies.bytes(this.replies.waitingBytes, REPLY_TIMEOUT_MS);
  }

  /** Gives the start of the reply, if the arguments had to wait for it. */
  private async send(request: Request): Promise<Uint8Array | null> {
    const { code, label, args, confirmsPreviousReply } = request;
    if (this.replies.waitingBytes > 0) {
      if (confirmsPreviousReply) this.strays.requireHarmless(await this.takeWaiting());
      else await this.replies.waitForQuiet(QUIET_MS);
    }

    const command = Uint8Array.of(code, code ^ 0xa5);
    if (args && !this.hasLargePackets) {
      // These computers give up on arguments that are even slightly late.
      await this.wire.send(COMMANDS, label, command, Uint8Array.from(args()));
      return null;
    }
    await this.wire.send(COMMANDS, label, command);
    if (!args) return null;
    // These drop arguments that come before they have acknowledged the command.
    const start = await this.skipTo((packet) => (sameBytes(packet, [START]) ? 0 : -1));
    await this.wire.send(COMMANDS, 'arguments', Uint8Array.from(args()));
    return start;
  }

  private findStart({ confirmsPreviousReply }: Request): Promise<Uint8Array> {
    return this.skipTo((packet) => {
      const at = packet.indexOf(START);
      if (confirmsPreviousReply)
        this.strays.requireHarmless(at < 0 ? packet : packet.subarray(0, at));
      return at;
    });
  }

  private async skipTo(startIn: (packet: Uint8Array) => number): Promise<Uint8Array> {
    for (let skipped = 0; skipped <= MOST_STRAY_BYTES;) {
      const packet = await this.replies.next(REPLY_TIMEOUT_MS);
      const at = startIn(packet);
      if (at >= 0) return packet.subarray(at);
      skipped += packet.length;
    }
    throw unasked();
  }
}

function bodyOf(reply: Uint8Array, mostSize: number): ByteReader {
  if (reply.length > mostSize + 2) throw unasked();
  if (reply[0] !== START || reply[reply.length - 1] !== END) {
    throw new Fault('bad-reply', 'The reply does not start and end as it should');
  }
  return new ByteReader(reply.subarray(1, -1), 'reply');
}

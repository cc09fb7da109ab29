import { Fault } from '@/models/fault';
import { joinBytes } from '@/wire/bytes';
import { crc8 } from '@/wire/checksums';
import type { PacketSource, WriteTarget } from '@/wire/gatt';
import { Lockstep, type Turn } from '@/wire/lockstep';
import type { PacketQueue } from '@/wire/packetQueue';
import type { Wire } from '@/wire/wire';

export const SERVICE = 'ca7b0001-f785-4c38-b599-c7c5fbadb034';
const COMMANDS: WriteTarget = {
  service: SERVICE,
  uuid: 'ca7b0003-f785-4c38-b599-c7c5fbadb034',
  withResponse: false,
};
const REPLIES: PacketSource = {
  service: SERVICE,
  uuid: 'ca7b0002-f785-4c38-b599-c7c5fbadb034',
  mode: 'notify',
};

export const KIND = { read: 0x00, request: 0x40, data: 0x80 };
export const OUTCOME = { goOn: 1, finished: 2, rejected: 13 };

const START = 0xcd;
const CLOSING = 0xc0;
const CRC_AT = 3;
const HEADER_SIZE = 5;
const ARGUMENTS_SIZE = 9;
// A packet is never split, and the one with the access code has 21 bytes.
const SMALLEST_MTU = 24;
const TRIES = 4;
const REPLY_TIMEOUT_MS = 5000;
const QUIET_MS = 300;
const MOST_PACKETS_A_REPLY = 8192;

const packetCrc = crc8(0x12);

export interface Command {
  label: string;
  kind: number;
  code: number;
  payload: ArrayLike<number>;
}

export interface Reply {
  outcome: number;
  data: Uint8Array;
}

/** A command with the usual nine bytes of arguments. */
export function request(label: string, code: number, leading: number[] = []): Command {
  const payload = new Uint8Array(ARGUMENTS_SIZE);
  payload.set(leading);
  return { label, kind: KIND.request, code, payload };
}

/** Commands and their replies, one at a time. */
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
    const source = wire.pickService(REPLIES);
    if (wire.mtu < SMALLEST_MTU) {
      throw new Fault('mtu-too-small', `An MTU of ${wire.mtu} cannot carry the access code`);
    }
    return new Channel(wire, await wire.listen(source));
  }

  withRetries<Result>(attempt: () => Promise<Result>, turn?: Turn): Promise<Result> {
    return this.lockstep.run(attempt, turn);
  }

  /** Packets have no numbers, so only the total length shows one that was lost or repeated. */
  async expect(command: Command, outcome: number, size = 0): Promise<Uint8Array> {
    const reply = await this.ask(command);
    if (reply.outcome !== outcome) throw unwantedOutcome(command, reply);
    if (reply.data.length !== size) {
      throw new Fault('bad-reply', `"${command.label}" gave ${reply.data.length} of ${size} bytes`);
    }
    return reply.data;
  }

  /** Packets that echo another command are late ones, and are dropped. */
  async ask({ label, kind, code, payload }: Command): Promise<Reply> {
    const sent = joinBytes([[START, kind, code, 0, payload.length], payload]);
    sent[CRC_AT] = packetCrc(sent);
    this.input.discard();
    await this.wire.send(COMMANDS, label, sent);
    const parts: Uint8Array[] = [];
    for (let seen = 0; seen < MOST_PACKETS_A_REPLY; seen++) {
      const packet = checked(await this.input.next(REPLY_TIMEOUT_MS));
      if (packet[2] !== code) continue;
      const body = packet.subarray(HEADER_SIZE);
      if ((packet[1] & CLOSING) === CLOSING)
        return { outcome: body[0] ?? 0, data: joinBytes(parts) };
      parts.push(body);
    }
    throw new Fault('bad-reply', `The reply to "${label}" does not end`);
  }
}

/** A good outcome in the wrong place answers an earlier step, so asking again can cure it. */
export function unwantedOutcome({ label }: Command, { outcome }: Reply): Fault {
  const isOutOfStep = outcome === OUTCOME.goOn || outcome === OUTCOME.finished;
  return new Fault(isOutOfStep ? 'bad-reply' : 'refused', `"${label}" has outcome ${outcome}`);
}

function checked(received: Uint8Array): Uint8Array {
  const size = HEADER_SIZE + received[HEADER_SIZE - 1];
  if (received[0] === START && received.length >= size) {
    const packet = received.slice(0, size);
    packet[CRC_AT] = 0;
    if (packetCrc(packet) === received[CRC_AT]) return packet;
  }
  throw new Fault('bad-reply', 'A packet fails its checks');
}

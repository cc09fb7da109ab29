import { Fault, isFault } from '@/models/fault';
import { ByteReader } from '@/wire/byteReader';
import { hex } from '@/wire/bytes';
import { REPLY_FAULTS, retry, REPLY_FAULTS_OR_REFUSAL } from '@/wire/retry';
import type { Wire } from '@/wire/wire';

import { DATA, readReply, toFrame } from './framing';

interface Command {
  code: number;
  label: string;
}

const HARDWARE: Command = { code: 0x1833, label: 'hardware block' };
const SOFTWARE: Command = { code: 0x1834, label: 'software block' };
const NUMBERS: Command = { code: 0x1850, label: 'dive numbers' };
const ADDRESS: Command = { code: 0x1851, label: 'dive address' };
const MEMORY: Command = { code: 0x1852, label: 'read memory' };

export const LARGEST_READ = 2048;
const BLOCK_SIZE = 256;
const WAKE_UP = 0x61;
const BAD_DATA = 0x04;
const BATTERY_LOW = 0x05;
const TRIES = 5;
const PAUSE_MS = 100;

/** Commands and their replies, one at a time. Each takes the computer over two seconds. */
export class Channel {
  private readonly wire: Wire;
  /** The last command, if a try of it went wrong so that a reply to it may still be queued. */
  private unsettled: Command | null = null;

  private constructor(wire: Wire) {
    this.wire = wire;
  }

  static async open(wire: Wire): Promise<Channel> {
    wire.pickService(DATA);
    await retry({ tries: TRIES }, async () => {
      await wire.pause(PAUSE_MS);
      await wire.send(DATA, 'wake up', Uint8Array.of(WAKE_UP));
    });
    return new Channel(wire);
  }

  hardwareBlock(): Promise<ByteReader> {
    return this.ask(HARDWARE, [], BLOCK_SIZE);
  }

  softwareBlock(): Promise<ByteReader> {
    return this.ask(SOFTWARE, [], BLOCK_SIZE);
  }

  async diveNumbers(): Promise<{ oldest: number; newest: number }> {
    const data = await this.ask(NUMBERS, [], 8);
    return { oldest: data.u32be(0), newest: data.u32be(4) };
  }

  /** Throws `dive-gone` if the computer does not know the number. */
  async diveAddress(number: number): Promise<number> {
    return (await this.ask(ADDRESS, [number], 4)).u32be(0);
  }

  async readMemory(address: number, size: number): Promise<Uint8Array> {
    return (await this.ask(MEMORY, [address, size], size)).bytes;
  }

  private async ask(command: Command, values: number[], dataSize: number): Promise<ByteReader> {
    // A reply names its command but not the arguments. Replies keep their order, so once another
    // command is answered, no stale one is left to pass for this one's.
    if (command === this.unsettled && values.length > 0) await this.diveNumbers();
    this.unsettled = null;
    const recover = (): Promise<void> => this.wire.pause(PAUSE_MS);
    return retry(
      { tries: TRIES, on: [...REPLY_FAULTS_OR_REFUSAL, 'dive-gone'], recover },
      async () => {
        try {
          await this.wire.send(DATA, command.label, toFrame(command.code, values));
          const reply = await readReply(this.wire, command.code, dataSize);
          if (!reply.isAccepted) throw refusal(command, reply.reason);
          return new ByteReader(reply.data, 'reply');
        } catch (error) {
          if (isFault(error, ...REPLY_FAULTS)) this.unsettled = command;
          throw error;
        }
      },
    );
  }
}

function refusal(command: Command, reason: number): Fault {
  const message = `The computer refuses "${command.label}", reason ${hex(reason)}`;
  if (reason === BATTERY_LOW) return new Fault('battery-low', message);
  return new Fault(command === ADDRESS && reason === BAD_DATA ? 'dive-gone' : 'refused', message);
}

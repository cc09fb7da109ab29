import { Fault, type FaultKind } from '@/models/fault';
import { ByteReader } from '@/wire/byteReader';
import { hex } from '@/wire/bytes';
import { Lockstep } from '@/wire/lockstep';
import { nullOn, REPLY_FAULTS_OR_REFUSAL } from '@/wire/retry';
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
// No refusal is known to be final, whatever reason it gives.
const WORTH_A_RETRY: FaultKind[] = [...REPLY_FAULTS_OR_REFUSAL, 'dive-gone', 'battery-low'];

/** Commands and their replies, one at a time. Each takes the computer over two seconds. */
export class Channel {
  private readonly wire: Wire;
  private readonly lockstep: Lockstep;

  private constructor(wire: Wire) {
    this.wire = wire;
    const recover = (): Promise<void> => wire.pause(PAUSE_MS);
    this.lockstep = new Lockstep({ tries: TRIES, on: WORTH_A_RETRY, recover });
  }

  static async open(wire: Wire): Promise<Channel> {
    wire.pickService(DATA);
    await wire.pause(PAUSE_MS);
    // A write that fails may have woken it all the same. If not, the first try of a command does.
    await nullOn(REPLY_FAULTS_OR_REFUSAL, wire.send(DATA, 'wake up', Uint8Array.of(WAKE_UP)));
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

  private ask(command: Command, values: number[], dataSize: number): Promise<ByteReader> {
    const { code, label } = command;
    // A reply names its command, but not the arguments.
    const barrier = values.length > 0 ? () => this.diveNumbers() : undefined;
    return this.lockstep.run(
      async () => {
        await this.wire.send(DATA, label, toFrame(code, values));
        const reply = await readReply(this.wire, code, dataSize);
        if (!reply.isAccepted) throw refusal(command, reply.reason);
        return new ByteReader(reply.data, 'reply');
      },
      { kind: code, barrier },
    );
  }
}

function refusal(command: Command, reason: number): Fault {
  const message = `The computer refuses "${command.label}", reason ${hex(reason)}`;
  if (reason === BATTERY_LOW) return new Fault('battery-low', message);
  return new Fault(command === ADDRESS && reason === BAD_DATA ? 'dive-gone' : 'refused', message);
}

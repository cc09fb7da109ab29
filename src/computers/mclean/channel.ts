import { Fault } from '@/models/fault';
import { ByteReader } from '@/wire/byteReader';
import { joinBytes, littleEndian, sameBytes } from '@/wire/bytes';
import { Lockstep } from '@/wire/lockstep';
import type { PacketQueue } from '@/wire/packetQueue';
import { nullOn, REPLY_FAULTS } from '@/wire/retry';
import { COMMANDS, REPLIES } from '@/wire/transparentSerial';
import type { Wire } from '@/wire/wire';

import type { ReportProgress } from '../diveVisitor';
import { readFrame, START, toFrame } from './framing';
import { HEADER_SIZE, recordSize } from './layout';

const CODES = {
  firmware: 0xad,
  serial: 0x91,
  settings: 0xa0,
  dive: 0xa3,
  'set clock': 0xac,
  'switch off': 0xaa,
} as const;

type Command = keyof typeof CODES;

const TRIES = 3;
const OPENING_PAUSE_MS = 100;
// No client has tried a shorter one.
const PAUSE_MS = 300;
const QUIET_MS = 1000;
// More than the longest dive has, should a late reply with one come first.
const MOST_STALE_FRAMES = 4096;

/**
 * Commands and their replies, one at a time. Asking about a dive sends all of it, so its samples
 * are either taken or let run out before the next command.
 */
export class Channel {
  private readonly wire: Wire;
  private readonly input: PacketQueue;
  private readonly lockstep: Lockstep;
  /** The header of the dive whose samples are on their way. */
  private arriving: ByteReader | null = null;
  private isRested = false;

  private constructor(wire: Wire, input: PacketQueue) {
    this.wire = wire;
    this.input = input;
    this.lockstep = new Lockstep({ tries: TRIES, settle: () => input.waitForQuiet(QUIET_MS) });
  }

  static async open(wire: Wire): Promise<Channel> {
    const input = await wire.listen(wire.pickService(REPLIES));
    await wire.pause(OPENING_PAUSE_MS);
    return new Channel(wire, input);
  }

  async read(command: 'firmware' | 'serial' | 'settings'): Promise<ByteReader> {
    await this.letSamplesPass();
    return this.lockstep.run(() => this.ask(command), { kind: CODES[command] });
  }

  /** Position 0 is the oldest dive. */
  async header(position: number): Promise<ByteReader> {
    await this.letSamplesPass();
    return this.persistWithDive(() => this.askForDive(position));
  }

  /** The whole record of the dive whose header this is. */
  async record(position: number, header: ByteReader, report: ReportProgress): Promise<Uint8Array> {
    if (this.arriving === header) {
      const samples = this.lockstep.once(() => this.receiveSamples(header, report));
      const record = await nullOn(REPLY_FAULTS, samples);
      if (record) return record;
    }
    await this.letSamplesPass();
    return this.persistWithDive(async () => {
      if (!sameBytes((await this.askForDive(position)).bytes, header.bytes)) {
        this.arriving = null;
        throw new Fault('bad-reply', 'The dive is not the one listed');
      }
      return this.receiveSamples(header, report);
    });
  }

  /** It gets no reply. `seconds` is called just before the write. */
  async setClock(seconds: () => number): Promise<void> {
    await this.letSamplesPass();
    await this.lockstep.run(() => this.send('set clock', () => littleEndian(seconds(), 4)));
  }

  /** Not after a fault or a Cancel, since Retry needs the computer still there. */
  async switchOffIfDone(): Promise<void> {
    if (this.lockstep.isInStep) await this.letSamplesPass();
    if (this.lockstep.isInStep) await this.send('switch off');
  }

  /** No reply names its dive. */
  private persistWithDive<Result>(attempt: () => Promise<Result>): Promise<Result> {
    return this.lockstep.run(attempt, { kind: CODES.dive, barrier: () => this.read('firmware') });
  }

  private async askForDive(position: number): Promise<ByteReader> {
    const header = await this.ask('dive', littleEndian(position, 2));
    if (header.length !== HEADER_SIZE) throw new Fault('bad-reply', 'The reply is no header');
    return (this.arriving = header);
  }

  private async letSamplesPass(): Promise<void> {
    const header = this.arriving;
    if (!header) return;
    await nullOn(
      REPLY_FAULTS,
      this.lockstep.once(() => this.receiveSamples(header)),
    );
  }

  private async receiveSamples(header: ByteReader, report?: ReportProgress): Promise<Uint8Array> {
    this.arriving = null;
    const size = recordSize(header);
    const parts = [header.bytes];
    for (let received = header.length; received < size;) {
      const data = await this.receive('dive');
      received += data.length;
      if (received > size || parts.push(data) > size) {
        throw new Fault('bad-reply', 'The samples do not fit their header');
      }
      report?.(received / size);
    }
    // Frames have no numbers, so only one too many shows that another came twice.
    await this.rest();
    if (this.input.holds(START)) throw new Fault('bad-reply', 'More samples came than are listed');
    return joinBytes(parts);
  }

  private async ask(command: Command, argument: number[] = []): Promise<ByteReader> {
    await this.send(command, () => argument);
    return new ByteReader(await this.receive(command), 'reply');
  }

  private async rest(): Promise<void> {
    if (!this.isRested) await this.wire.pause(PAUSE_MS);
    this.isRested = true;
  }

  private async send(command: Command, argument: () => number[] = () => []): Promise<void> {
    await this.rest();
    this.isRested = false;
    this.input.discard();
    const frame = toFrame({ command: CODES[command], data: Uint8Array.from(argument()) });
    await this.wire.send(COMMANDS, command, frame);
  }

  /** A frame of another command is a late one, and is dropped. */
  private async receive(command: Command): Promise<Uint8Array> {
    for (let stale = 0; stale < MOST_STALE_FRAMES; stale++) {
      const frame = await readFrame(this.input);
      if (frame.command === CODES[command]) return frame.data;
    }
    throw new Fault('bad-reply', `No reply fits "${command}"`);
  }
}

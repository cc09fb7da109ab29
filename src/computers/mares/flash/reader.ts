import { Fault, isFault } from '@/models/fault';
import { ByteReader } from '@/wire/byteReader';
import { hex, littleEndian } from '@/wire/bytes';
import { Lockstep } from '@/wire/lockstep';
import { REPLY_FAULTS, nullOn } from '@/wire/retry';

import { TRIES, type Channel } from '../channel';

export const LONGEST_READ = 256;
const READ_FLASH = 0xe7;
const FLASH_SIZE = { code: 0xb3, label: 'flash size' };
const SERIAL_ADDRESS = 0x0c;
// Shorter reads do not overflow the clip's buffer, but take half as long again.
const CAUTIOUS = { read: 128, afterLosses: 3, untilGoodReads: 100 };

/**
 * Reads flash through the clip, where nothing ties a reply to its request. Three things stand in
 * for that: no read is as long as the one before, a block counts only once silence or a clean
 * reply has followed it, and after any fault the serial must come back before anything else.
 */
export class FlashReader {
  private readonly channel: Channel;
  private readonly lockstep = new Lockstep({ tries: TRIES, settle: () => this.hearSerialAgain() });
  private serial: number | null = null;
  private lastLength = 0;
  private lossCount = 0;
  private goodReadsInARow = 0;

  constructor(channel: Channel) {
    this.channel = channel;
  }

  /** The first one read is the one that later proves the link to be in step. */
  async readSerial(): Promise<number> {
    const serial = await this.lockstep.run(() => this.attempt(() => this.askSerial()));
    this.serial ??= serial;
    return serial;
  }

  /** Null for an early Quad, which does not know the command. */
  async readSize(): Promise<number | null> {
    const ask = async (): Promise<number> => {
      this.lastLength = 4;
      const reply = await this.channel.ask(FLASH_SIZE, this.lastLength);
      await this.channel.requireSilence();
      return reply.u32le(0);
    };
    return nullOn(REPLY_FAULTS, this.channel.lockstep.run(ask));
  }

  async readU32(address: number): Promise<number> {
    return new ByteReader(await this.read(address, 4), 'reply').u32le(0);
  }

  async read(
    address: number,
    length: number,
    onProgress?: (received: number) => void,
  ): Promise<Uint8Array> {
    const bytes = new Uint8Array(length);
    let trusted = 0;
    let received = 0;
    const readNext = async (isRetry: boolean): Promise<void> => {
      const block = await this.askBlock(address + received, length - received, received > trusted);
      const endsInSilence = isRetry || received + block.length === length;
      if (endsInSilence) await this.channel.requireSilence();
      bytes.set(block, received);
      trusted = endsInSilence ? received + block.length : received;
      received += block.length;
      onProgress?.(received);
    };
    while (received < length) {
      await this.lockstep.run((failedTries) =>
        this.attempt(() => readNext(failedTries > 0)).catch((error: unknown) => {
          // Too many bytes cast doubt on the block before; too few clear it.
          if (isFault(error, 'bad-reply')) received = trusted;
          else trusted = received;
          throw error;
        }),
      );
    }
    return bytes;
  }

  private async attempt<Result>(exchanges: () => Promise<Result>): Promise<Result> {
    try {
      const result = await this.channel.lockstep.once(exchanges);
      if (++this.goodReadsInARow >= CAUTIOUS.untilGoodReads) this.lossCount = 0;
      return result;
    } catch (error) {
      this.goodReadsInARow = 0;
      this.lossCount++;
      throw error;
    }
  }

  private async hearSerialAgain(): Promise<void> {
    const isHeard = async (): Promise<boolean> =>
      (await this.attempt(() => this.askSerial())) === this.serial;
    if (this.serial === null || (await isHeard()) || (await isHeard())) return;
    throw new Fault('wrong-computer', 'The clip now sits on another computer');
  }

  private async askSerial(): Promise<number> {
    const block = await this.askBlock(SERIAL_ADDRESS, 4, false);
    await this.channel.requireSilence();
    return new ByteReader(block, 'reply').u32le(0);
  }

  /** Gives as many of the wanted bytes as one read holds. */
  private async askBlock(
    address: number,
    wanted: number,
    confirmsPreviousReply: boolean,
  ): Promise<Uint8Array> {
    const longest = this.lossCount >= CAUTIOUS.afterLosses ? CAUTIOUS.read : LONGEST_READ;
    const size = Math.min(wanted, this.lastLength === longest ? longest - 1 : longest);
    // Where it would match the last read, a short one starts a byte early.
    const lead = size === this.lastLength ? 1 : 0;
    const length = (this.lastLength = lead + size);
    const reply = await this.channel.ask(
      {
        code: READ_FLASH,
        label: `read ${length} at ${hex(address - lead)}`,
        args: () => [...littleEndian(address - lead, 4), ...littleEndian(length, 4)],
        confirmsPreviousReply,
      },
      length,
    );
    return reply.slice(lead);
  }
}

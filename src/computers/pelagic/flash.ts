import { Fault } from '@/models/fault';
import { ByteReader } from '@/wire/byteReader';
import { hex, littleEndian } from '@/wire/bytes';
import { crc16Ccitt } from '@/wire/checksums';

import { KIND, OUTCOME, request, type Channel, type Command } from './channel';

/** The only length that real computers are known to serve. */
export const READ_SIZE = 4096;
export const READ_ALIGNMENT = 16;

const READ = 0x0d;
const CALIBRATION = request('calibration', 0x27, [0, 0, 0, 0, 0, 0x01]);
const FLASH_MAP = request('flash map', 0x2f);
const SEALED_SIZE = 256;
const SEAL_AT = 254;

/** What an unlocked computer lets us read. */
export class Flash {
  private readonly channel: Channel;
  private mayOweRead = false;
  private lastAnswered: Command | null = null;

  constructor(channel: Channel) {
    this.channel = channel;
  }

  calibration(): Promise<ByteReader> {
    return this.channel.withRetries(() => this.sealedBlock(CALIBRATION));
  }

  map(): Promise<ByteReader> {
    return this.channel.withRetries(() => this.sealedBlock(FLASH_MAP));
  }

  read(address: number): Promise<Uint8Array> {
    const place = [...littleEndian(address, 4), ...littleEndian(READ_SIZE, 4)];
    const command = { ...request(`read at ${hex(address)}`, READ, place), kind: KIND.read };
    return this.channel.withRetries(async () => {
      if (this.mayOweRead) await this.getBackInStep();
      this.mayOweRead = true;
      const data = await this.channel.expect(command, OUTCOME.finished, READ_SIZE);
      this.mayOweRead = false;
      return data;
    });
  }

  /**
   * A reply does not say which address it is for, and silence does not prove that none is on its
   * way. Replies keep their order, so the answer to a different command does. But not to the one
   * last answered: if that took two tries, a second answer may be coming, ahead of the read's.
   */
  private async getBackInStep(): Promise<void> {
    await this.sealedBlock(this.lastAnswered === CALIBRATION ? FLASH_MAP : CALIBRATION);
    await this.channel.waitForQuiet();
  }

  /** A block that ends in a CRC of its own. */
  private async sealedBlock(command: Command): Promise<ByteReader> {
    const data = await this.channel.expect(command, OUTCOME.finished, SEALED_SIZE);
    this.lastAnswered = command;
    const block = new ByteReader(data, 'reply');
    if (crc16Ccitt(block.slice(0, SEAL_AT)) === block.u16be(SEAL_AT)) return block;
    throw new Fault('bad-reply', `The ${command.label} fails its CRC`);
  }
}

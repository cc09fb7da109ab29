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

/** What an unlocked computer lets us read. */
export class Flash {
  private readonly channel: Channel;
  private lastAnswered: Command | null = null;

  constructor(channel: Channel) {
    this.channel = channel;
  }

  calibration(): Promise<ByteReader> {
    return this.sealedBlock(CALIBRATION);
  }

  map(): Promise<ByteReader> {
    return this.sealedBlock(FLASH_MAP);
  }

  read(address: number): Promise<Uint8Array> {
    const place = [...littleEndian(address, 4), ...littleEndian(READ_SIZE, 4)];
    const command = { ...request(`read at ${hex(address)}`, READ, place), kind: KIND.read };
    // A reply does not say which address it is for. The command last answered is no barrier: if it
    // took two tries, a second answer may be coming, ahead of the late read's.
    const barrier = (): Promise<ByteReader> =>
      this.sealedBlock(this.lastAnswered === CALIBRATION ? FLASH_MAP : CALIBRATION);
    const attempt = (): Promise<Uint8Array> =>
      this.channel.expect(command, OUTCOME.finished, READ_SIZE);
    return this.channel.withRetries(attempt, { kind: READ, barrier });
  }

  /** A block that ends in a CRC of its own. */
  private sealedBlock(command: Command): Promise<ByteReader> {
    const attempt = async (): Promise<ByteReader> => {
      const data = await this.channel.expect(command, OUTCOME.finished, SEALED_SIZE);
      this.lastAnswered = command;
      if (crc16Ccitt(data) === 0) return new ByteReader(data, 'reply');
      throw new Fault('bad-reply', `The ${command.label} fails its CRC`);
    };
    return this.channel.withRetries(attempt, { kind: command.code });
  }
}

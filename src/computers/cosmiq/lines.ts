import { Fault } from '@/models/fault';
import { asciiBytes, bytesToHex, hexToBytes } from '@/wire/bytes';
import { byteSum } from '@/wire/checksums';
import type { PacketQueue } from '@/wire/packetQueue';

export const REFUSAL = 0x80;

const REPLY_START = '$';
const MOST_STRAY_PACKETS = 64;

export interface Line {
  command: number;
  data: Uint8Array;
}

/** The length counts the data's characters, and the checksum brings the sum of the bytes to zero. */
export function writeLine(command: number, data: number[]): Uint8Array {
  const length = 2 * data.length;
  const checksum = -byteSum([command, length, ...data]) & 0xff;
  const digits = bytesToHex(Uint8Array.of(command, checksum, length, ...data));
  return asciiBytes(`#${digits.toUpperCase()}\n`);
}

/** A line can come in two packets, and its line feed may never come. So its length ends it. */
export class LineReader {
  private readonly input: PacketQueue;
  private text = '';

  constructor(input: PacketQueue) {
    this.input = input;
  }

  async next(timeoutMs: number): Promise<Line> {
    for (let strays = 0; !this.text.includes(REPLY_START); strays++) {
      if (strays > MOST_STRAY_PACKETS) throw new Fault('bad-reply', 'No line begins');
      this.text = String.fromCharCode(...(await this.input.next(timeoutMs)));
    }
    this.text = this.text.slice(this.text.indexOf(REPLY_START) + 1);
    const [command] = await this.take(2, timeoutMs);
    // What follows a refusal is unknown.
    if (command === REFUSAL) return { command, data: new Uint8Array() };
    const [checksum, length] = await this.take(4, timeoutMs);
    const data = await this.take(length, timeoutMs);
    if ((command + checksum + length + byteSum(data)) & 0xff) {
      throw new Fault('bad-reply', 'A line fails its checksum');
    }
    return { command, data };
  }

  discard(): void {
    this.text = '';
    this.input.discard();
  }

  private async take(characters: number, timeoutMs: number): Promise<Uint8Array> {
    while (this.text.length < characters) {
      this.text += String.fromCharCode(...(await this.input.next(timeoutMs)));
    }
    const digits = this.text.slice(0, characters);
    if (!/^([0-9a-f]{2})*$/i.test(digits)) throw new Fault('bad-reply', 'A line is not in hex');
    this.text = this.text.slice(characters);
    return hexToBytes(digits);
  }
}

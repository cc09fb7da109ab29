import { Fault } from '@/models/fault';
import { bytesToHex } from '@/wire/bytes';

export const START = 0xaa;
export const END = 0xea;

/**
 * Judges the bytes that come between two replies. They can be mere noise. They can also be the rest
 * of a reply that a repeated packet made too long, and that rest has the true end byte in it.
 */
export class Strays {
  private readonly seen = new Set<string>();

  /** Throws if they cast doubt on the reply before. What comes the same again is a habit. */
  requireHarmless(bytes: Uint8Array): void {
    if (!bytes.includes(END) && !bytes.includes(START)) return;
    const suspect = bytesToHex(bytes);
    if (this.seen.has(suspect)) return;
    this.seen.add(suspect);
    throw unasked();
  }
}

export function unasked(): Fault {
  return new Fault('bad-reply', 'The computer sent bytes that were not asked for');
}

import { Ring } from '@/wire/ring';

import { LARGEST_READ, type Channel } from './channel';

export const RING = new Ring(0x0a0000, 0x400000);

/** The dive memory as one walk sees it, which spares asking for the same bytes twice. */
export class Memory {
  private readonly channel: Channel;
  private readonly bytes = new Uint8Array(RING.size);
  private readonly isHeld = new Uint8Array(RING.size);

  constructor(channel: Channel) {
    this.channel = channel;
  }

  /** How much of this stretch is left once the bytes already read are taken off its end. */
  unreadSize(address: number, size: number): number {
    let left = size;
    while (left > 0 && this.isHeld[(address - RING.start + left - 1) % RING.size]) left--;
    return left;
  }

  read(address: number, size: number, report?: (fraction: number) => void): Promise<Uint8Array> {
    return RING.read(address, size, async (from, length) => {
      const start = from - RING.start;
      const end = start + this.unreadSize(from, length);
      for (let at = this.isHeld.indexOf(0, start); at >= 0 && at < end; at += LARGEST_READ) {
        report?.(RING.distance(address, RING.start + at) / size);
        const bytes = await this.channel.readMemory(
          RING.start + at,
          Math.min(LARGEST_READ, end - at),
        );
        this.bytes.set(bytes, at);
        this.isHeld.fill(1, at, at + bytes.length);
      }
      return this.bytes.subarray(start, start + length);
    });
  }
}

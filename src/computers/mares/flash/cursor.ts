import { ByteReader } from '@/wire/byteReader';
import { joinBytes } from '@/wire/bytes';
import type { Ring } from '@/wire/ring';

import type { FlashReader } from './reader';

/** A place in the ring, reached backwards from the write pointer and at most once around. */
export class Cursor {
  readonly ring: Ring;
  /** How many bytes lie behind it before the write pointer comes again. */
  readonly remaining: number;
  private readonly flash: FlashReader;
  private readonly pointer: number;
  /** The bytes just before it that are already read. */
  private held: Uint8Array = new Uint8Array();

  constructor(flash: FlashReader, ring: Ring, pointer: number, remaining = ring.size) {
    this.flash = flash;
    this.ring = ring;
    this.pointer = pointer;
    this.remaining = remaining;
  }

  get heldCount(): number {
    return this.held.length;
  }

  /** The bytes just before it; fewer if the ring has no more. */
  async peek(count: number, onProgress?: (received: number) => void): Promise<ByteReader> {
    const wanted = Math.min(count, this.remaining);
    if (wanted > this.held.length) {
      const from = this.addressBack(wanted);
      const older = await this.ring.read(from, wanted - this.held.length, (address, length) =>
        this.flash.read(address, length, (received) =>
          onProgress?.(this.ring.distance(from, address) + received),
        ),
      );
      this.held = joinBytes([older, this.held]);
    }
    return new ByteReader(this.held.subarray(this.held.length - wanted), 'reply');
  }

  /** The word that begins that far back, without reading what lies between. */
  async wordBack(distance: number): Promise<number> {
    const word = await this.ring.read(this.addressBack(distance), 4, (address, length) =>
      this.flash.read(address, length),
    );
    return new ByteReader(word, 'reply').u32le(0);
  }

  /** The place that many bytes further back. It inherits what is already read there. */
  back(count: number): Cursor {
    const older = new Cursor(
      this.flash,
      this.ring,
      this.pointer,
      Math.max(0, this.remaining - count),
    );
    older.held = this.held.slice(0, Math.max(0, this.held.length - count));
    return older;
  }

  forget(): void {
    this.held = new Uint8Array();
  }

  private addressBack(distance: number): number {
    return this.ring.move(this.pointer, this.remaining - distance);
  }
}

import { joinBytes } from './bytes';

export type ReadMemory = (address: number, length: number) => Promise<Uint8Array>;

/** A stretch of memory whose end joins its start. */
export class Ring {
  readonly start: number;
  /** Excluded. */
  readonly end: number;
  readonly size: number;

  constructor(start: number, end: number) {
    this.start = start;
    this.end = end;
    this.size = end - start;
  }

  contains(address: number): boolean {
    return address >= this.start && address < this.end;
  }

  /** For pointers, which may rest just past the last byte. */
  containsOrEndsAt(address: number): boolean {
    return address >= this.start && address <= this.end;
  }

  /** Forward, or back for a negative count. */
  move(address: number, count: number): number {
    return this.start + this.distance(this.start, address + count);
  }

  /** Going forward; 0 if the two coincide. */
  distance(from: number, to: number): number {
    return (((to - from) % this.size) + this.size) % this.size;
  }

  /** The one or two unbroken stretches that hold these bytes, in order. */
  stretches(address: number, length: number): { address: number; length: number }[] {
    const from = this.move(address, 0);
    const beforeSeam = Math.min(length, this.end - from);
    return [
      { address: from, length: beforeSeam },
      { address: this.start, length: length - beforeSeam },
    ].filter((stretch) => stretch.length > 0);
  }

  /** Reads across the seam. No single call of `readMemory` straddles it. */
  async read(address: number, length: number, readMemory: ReadMemory): Promise<Uint8Array> {
    const parts: Uint8Array[] = [];
    for (const stretch of this.stretches(address, length)) {
      parts.push(await readMemory(stretch.address, stretch.length));
    }
    return joinBytes(parts);
  }
}

import { Fault } from '@/models/fault';
import { MAX_TRANSFER_BYTES } from '@/wire/packetQueue';

import { ROW_SIZE } from './layout';

const LITERAL = 0x100;

/**
 * Restores a record block by block. A 9-bit symbol is a byte, a run of zeros or the end mark, and
 * the bytes that it gives are differences (XOR) from the row before.
 */
export class Expander {
  isComplete = false;
  // A row of zeros in front stands in for the row before the first.
  private buffer = new Uint8Array(32 * 1024);
  private end = ROW_SIZE;
  /** Up to here each row has been begun as a copy of the one before, so a run is only skipped. */
  private copiedTo = ROW_SIZE;

  /** A view of what has been restored so far. */
  get record(): Uint8Array {
    return this.buffer.subarray(ROW_SIZE, this.end);
  }

  add(block: Uint8Array): void {
    if (block.length % 9 !== 0) throw new Fault('bad-reply', 'A block ends inside a symbol');
    let { buffer, end, copiedTo } = this;
    for (let bit = 0, bits = block.length * 8; bit < bits; bit += 9) {
      const at = bit >> 3;
      const symbol = (((block[at] << 8) | block[at + 1]) >> (7 - (bit & 7))) & 0x1ff;
      if (symbol === 0) {
        this.isComplete = true;
        break;
      }
      end += symbol & LITERAL ? 1 : symbol;
      for (; copiedTo < end; copiedTo += ROW_SIZE) {
        if (copiedTo === buffer.length) buffer = this.grow();
        buffer.copyWithin(copiedTo, copiedTo - ROW_SIZE, copiedTo);
      }
      if (symbol & LITERAL) buffer[end - 1] ^= symbol;
    }
    this.end = end;
    this.copiedTo = copiedTo;
  }

  private grow(): Uint8Array<ArrayBuffer> {
    if (this.buffer.length >= MAX_TRANSFER_BYTES) {
      throw new Fault('bad-reply', `A dive runs past ${MAX_TRANSFER_BYTES} bytes`);
    }
    const larger = new Uint8Array(this.buffer.length * 2);
    larger.set(this.buffer);
    return (this.buffer = larger);
  }
}

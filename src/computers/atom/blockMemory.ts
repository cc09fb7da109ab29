interface BlockSource {
  /** Where the block that is to hold this byte begins. */
  blockFor(address: number): number;
  fetch(blockAddress: number): Promise<Uint8Array>;
}

interface Block {
  address: number;
  bytes: Uint8Array;
  unusedCount: number;
}

export function alignDown(address: number, size: number): number {
  return address - (address % size);
}

/**
 * Reads any stretch of a memory that gives only whole blocks. Neighbouring dives share blocks, so
 * each is kept until all of its bytes have been asked for.
 */
export class BlockMemory {
  private readonly source: BlockSource;
  private kept: Block[] = [];

  constructor(source: BlockSource) {
    this.source = source;
  }

  /** Goes from the end down, so that what a block has to spare belongs to the next older dive. */
  async read(
    address: number,
    length: number,
    onBytes?: (count: number) => void,
  ): Promise<Uint8Array> {
    const bytes = new Uint8Array(length);
    for (let end = address + length; end > address;) {
      const block = await this.blockWith(end - 1);
      const start = Math.max(address, block.address);
      bytes.set(block.bytes.subarray(start - block.address, end - block.address), start - address);
      block.unusedCount -= end - start;
      if (block.unusedCount <= 0) this.kept = this.kept.filter((other) => other !== block);
      onBytes?.(end - start);
      end = start;
    }
    return bytes;
  }

  private async blockWith(byteAddress: number): Promise<Block> {
    const held = this.kept.findLast(
      ({ address, bytes }) => byteAddress >= address && byteAddress < address + bytes.length,
    );
    if (held) return held;
    const address = this.source.blockFor(byteAddress);
    const bytes = await this.source.fetch(address);
    const block = { address, bytes, unusedCount: bytes.length };
    this.kept.push(block);
    return block;
  }
}

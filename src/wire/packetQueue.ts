import { Fault } from '@/models/fault';

import { nullOn } from './retry';
import type { Waits } from './waits';

/** No record, index or reply is longer. A longer length is refused before anything is allocated. */
export const MAX_TRANSFER_BYTES = 4 * 1024 * 1024;

/**
 * What a subscription has delivered, with packet boundaries kept. Time-outs measure silence, and
 * packets that came before the link fell can still be taken.
 */
export class PacketQueue {
  private readonly waits: Waits;
  private packets: Uint8Array[] = [];
  private head = 0;
  private byteCount = 0;
  private onArrival: (() => void) | null = null;

  constructor(waits: Waits) {
    this.waits = waits;
  }

  get waitingBytes(): number {
    return this.byteCount;
  }

  /** Whether that byte is among those waiting. */
  holds(byte: number): boolean {
    return this.packets.slice(this.head).some((packet) => packet.includes(byte));
  }

  push(packet: Uint8Array): void {
    if (packet.length === 0) return;
    if (this.byteCount + packet.length > MAX_TRANSFER_BYTES) {
      this.waits.lose(new Fault('link-lost', 'The computer sends without end'));
      return;
    }
    this.packets.push(packet);
    this.byteCount += packet.length;
    this.onArrival?.();
  }

  /** The next packet, or what `bytes` left of it. Silence is a `no-answer`. */
  async next(timeoutMs: number): Promise<Uint8Array> {
    this.waits.stopIfCancelled();
    while (this.byteCount === 0) await this.arrival(timeoutMs);
    return this.take(Infinity);
  }

  /** Reads the packets as one stream. `onProgress` is told how many bytes are in. */
  async bytes(
    count: number,
    timeoutMs: number,
    onProgress?: (received: number) => void,
  ): Promise<Uint8Array> {
    if (!(count >= 0 && count <= MAX_TRANSFER_BYTES)) {
      throw new Fault('bad-reply', `The computer announces ${count} bytes`);
    }
    this.waits.stopIfCancelled();
    const bytes = new Uint8Array(count);
    for (let received = 0; received < count;) {
      while (this.byteCount === 0) await this.arrival(timeoutMs);
      const part = this.take(count - received);
      bytes.set(part, received);
      received += part.length;
      onProgress?.(received);
    }
    return bytes;
  }

  discard(): void {
    this.packets = [];
    this.head = 0;
    this.byteCount = 0;
  }

  /** Discards input until none has come for that long, so a late reply answers no new command. */
  async waitForQuiet(quietMs: number): Promise<void> {
    for (let dropped = 0; dropped <= MAX_TRANSFER_BYTES;) {
      const packet = await nullOn(['no-answer'], this.next(quietMs));
      if (!packet) return;
      dropped += packet.length;
    }
    throw new Fault('link-lost', 'The computer sends without end');
  }

  private arrival(timeoutMs: number): Promise<void> {
    return this.waits.within(timeoutMs, () => new Promise((wake) => (this.onArrival = wake)));
  }

  private take(most: number): Uint8Array {
    let packet = this.packets[this.head];
    if (packet.length > most) {
      this.packets[this.head] = packet.subarray(most);
      packet = packet.subarray(0, most);
    } else {
      this.head++;
    }
    this.byteCount -= packet.length;
    if (this.byteCount === 0) this.discard();
    return packet;
  }
}

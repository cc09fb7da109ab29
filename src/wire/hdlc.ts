import { Fault } from '@/models/fault';

import { MAX_TRANSFER_BYTES, type PacketQueue } from './packetQueue';

const FLAG = 0x7e;
const ESCAPE = 0x7d;
const ESCAPED_BIT = 0x20;

/** Puts a frame between flags, and escapes it. Its checksum is the caller's business. */
export function toHdlc(frame: Uint8Array): Uint8Array {
  const escaped = Array.from(frame).flatMap((byte) =>
    byte === FLAG || byte === ESCAPE ? [ESCAPE, byte ^ ESCAPED_BIT] : [byte],
  );
  return Uint8Array.from([FLAG, ...escaped, FLAG]);
}

/** Reads frames from packets whose boundaries mean nothing. */
export class HdlcReader {
  private readonly input: PacketQueue;
  private readonly frame: Uint8Array;
  /** What followed the last frame in its packet. */
  private rest: Uint8Array = new Uint8Array();

  constructor(input: PacketQueue, longestFrame: number) {
    this.input = input;
    this.frame = new Uint8Array(longestFrame);
  }

  /** Skips empty frames, and bytes outside any. The time-out measures silence. */
  async next(timeoutMs: number): Promise<Uint8Array> {
    const { frame } = this;
    let length = 0;
    let isOpen = false;
    let escapedBit = 0;
    for (let seen = 0; seen <= MAX_TRANSFER_BYTES;) {
      const packet = this.rest.length > 0 ? this.rest : await this.input.next(timeoutMs);
      this.rest = packet.subarray(0, 0);
      for (let at = 0; at < packet.length; at++) {
        const byte = packet[at];
        if (byte === FLAG) {
          if (length > 0) {
            this.rest = packet.subarray(at + 1);
            return frame.slice(0, length);
          }
          isOpen = true;
          escapedBit = 0;
        } else if (!isOpen) {
          continue;
        } else if (byte === ESCAPE) {
          escapedBit = ESCAPED_BIT;
        } else {
          if (length === frame.length) throw new Fault('bad-reply', 'A frame is too long');
          frame[length++] = byte ^ escapedBit;
          escapedBit = 0;
        }
      }
      seen += packet.length;
    }
    throw new Fault('link-lost', 'The computer sends without end');
  }

  waitForQuiet(quietMs: number): Promise<void> {
    this.rest = new Uint8Array();
    return this.input.waitForQuiet(quietMs);
  }
}

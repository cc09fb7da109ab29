import { Fault } from '@/models/fault';

import { fromBcd } from './bytes';

type Subject = 'record' | 'reply';

/** Bounds-checked reads at offsets. Running off the end is a `bad-record` or a `bad-reply`. */
export class ByteReader {
  readonly bytes: Uint8Array;
  readonly length: number;
  private readonly subject: Subject;

  constructor(bytes: Uint8Array, subject: Subject) {
    this.bytes = bytes;
    this.length = bytes.length;
    this.subject = subject;
  }

  u8(at: number): number {
    const value: number | undefined = this.bytes[at];
    return value ?? this.cutShort(at + 1);
  }

  s8(at: number): number {
    return (this.u8(at) << 24) >> 24;
  }

  u16le(at: number): number {
    if (!(at >= 0 && at + 2 <= this.length)) this.cutShort(at + 2);
    return this.bytes[at] | (this.bytes[at + 1] << 8);
  }

  u16be(at: number): number {
    if (!(at >= 0 && at + 2 <= this.length)) this.cutShort(at + 2);
    return (this.bytes[at] << 8) | this.bytes[at + 1];
  }

  s16le(at: number): number {
    return (this.u16le(at) << 16) >> 16;
  }

  s16be(at: number): number {
    return (this.u16be(at) << 16) >> 16;
  }

  u24le(at: number): number {
    return this.u16le(at) | (this.u8(at + 2) << 16);
  }

  u24be(at: number): number {
    return (this.u16be(at) << 8) | this.u8(at + 2);
  }

  u32le(at: number): number {
    const { bytes } = this;
    if (!(at >= 0 && at + 4 <= this.length)) this.cutShort(at + 4);
    return (bytes[at] | (bytes[at + 1] << 8) | (bytes[at + 2] << 16) | (bytes[at + 3] << 24)) >>> 0;
  }

  u32be(at: number): number {
    return this.u16be(at) * 0x10000 + this.u16be(at + 2);
  }

  s32be(at: number): number {
    return this.u32be(at) | 0;
  }

  s32le(at: number): number {
    return this.u32le(at) | 0;
  }

  f32le(at: number): number {
    const { buffer, byteOffset } = this.slice(at, 4);
    return new DataView(buffer).getFloat32(byteOffset, true);
  }

  bcd(at: number, mask = 0xff): number {
    return fromBcd(this.u8(at) & mask);
  }

  /** A view, not a copy. */
  slice(at: number, length = this.length - at): Uint8Array {
    if (!(at >= 0 && length >= 0 && at + length <= this.length)) this.cutShort(at + length);
    return this.bytes.subarray(at, at + length);
  }

  part(at: number, length?: number): ByteReader {
    return new ByteReader(this.slice(at, length), this.subject);
  }

  /** Up to the first zero byte. */
  ascii(at: number, length?: number): string {
    return String.fromCharCode(...this.slice(at, length)).split('\0')[0];
  }

  private cutShort(needed: number): never {
    throw new Fault(
      this.subject === 'record' ? 'bad-record' : 'bad-reply',
      `The ${this.subject} is cut short: a field ends at byte ${needed} of ${this.length}`,
    );
  }
}

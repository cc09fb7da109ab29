export { bytesToHex, hexToBytes } from '@noble/hashes/utils';

/** Takes a list rather than arguments, which a long dive's packets would overflow. */
export function joinBytes(parts: readonly ArrayLike<number>[]): Uint8Array {
  const joined = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let at = 0;
  for (const part of parts) {
    joined.set(part, at);
    at += part.length;
  }
  return joined;
}

export function splitBytes(bytes: Uint8Array, size: number): Uint8Array[] {
  return Array.from({ length: Math.ceil(bytes.length / size) }, (_, part) =>
    bytes.subarray(part * size, (part + 1) * size),
  );
}

export function sameBytes(a: ArrayLike<number>, b: ArrayLike<number>): boolean {
  if (a.length !== b.length) return false;
  for (let at = 0; at < a.length; at++) if (a[at] !== b[at]) return false;
  return true;
}

export function isFilledWith(bytes: Uint8Array, value: number): boolean {
  for (let at = 0; at < bytes.length; at++) if (bytes[at] !== value) return false;
  return true;
}

/** Up to four bytes, lowest first. A negative value comes out as two's complement. */
export function littleEndian(value: number, size: number): number[] {
  return Array.from({ length: size }, (_, at) => (value >>> (8 * at)) & 0xff);
}

export function bigEndian(value: number, size: number): number[] {
  return littleEndian(value, size).reverse();
}

/** Two decimal digits in a byte. */
export function fromBcd(byte: number): number {
  return (byte >> 4) * 10 + (byte & 0x0f);
}

export function toBcd(value: number): number {
  return (Math.floor(value / 10) << 4) | (value % 10);
}

/** `width` bits of a value, from bit `from` upwards. */
export function bits(value: number, from: number, width: number): number {
  return (value << (32 - from - width)) >>> (32 - width);
}

/** The same, read as two's complement. */
export function signedBits(value: number, from: number, width: number): number {
  return (value << (32 - from - width)) >> (32 - width);
}

export function textOf(utf8: Uint8Array): string {
  return new TextDecoder().decode(utf8);
}

export function asciiBytes(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

/** For messages: `hex(0x8010)` is `8010`. */
export function hex(value: number): string {
  return value.toString(16).toUpperCase().padStart(2, '0');
}

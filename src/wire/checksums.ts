import { bigEndian, joinBytes } from './bytes';

export type Checksum = (bytes: ArrayLike<number>) => number;

/**
 * Highest bit first, with no reflection and no final XOR. It takes two bytes a step, since a Seac has
 * a CRC on every sample.
 */
export function crc16(polynomial: number, initial: number): Checksum {
  const tableAfter = (bits: number): Uint16Array =>
    Uint16Array.from({ length: 256 }, (_, byte) => {
      let value = byte << 8;
      for (let bit = 0; bit < bits; bit++) {
        value = ((value << 1) ^ (value >> 15 ? polynomial : 0)) & 0xffff;
      }
      return value;
    });
  const tables = { last: tableAfter(8), first: tableAfter(16) };
  return (bytes) => {
    const { first, last } = tables;
    let value = initial;
    let at = 0;
    for (const end = bytes.length - 1; at < end; at += 2) {
      value = first[(value >> 8) ^ bytes[at]] ^ last[(value & 0xff) ^ bytes[at + 1]];
    }
    return at < bytes.length ? ((value << 8) & 0xffff) ^ last[(value >> 8) ^ bytes[at]] : value;
  };
}

/** The same, in the upper half of a 16-bit register. */
export function crc8(polynomial: number): Checksum {
  const wide = crc16(polynomial << 8, 0);
  return (bytes) => wide(bytes) >> 8;
}

/** Lowest bit first, up to 32 bits wide. The polynomial is given reflected. */
export function reflectedCrc(polynomial: number, initial: number, finalXor = 0): Checksum {
  const table = Int32Array.from({ length: 256 }, (_, byte) => {
    let value = byte;
    for (let bit = 0; bit < 8; bit++) value = (value >>> 1) ^ (value & 1 ? polynomial : 0);
    return value;
  });
  return (bytes) => {
    let value = initial;
    for (let at = 0, end = bytes.length; at < end; at++) {
      value = (value >>> 8) ^ table[(value ^ bytes[at]) & 0xff];
    }
    return (value ^ finalXor) >>> 0;
  };
}

/** As in zip. */
export const crc32: Checksum = reflectedCrc(0xedb88320, 0xffffffff, 0xffffffff);

export const crc16X25: Checksum = reflectedCrc(0x8408, 0xffff, 0xffff);

export const crc16Modbus: Checksum = reflectedCrc(0xa001, 0xffff);

export const crc16Xmodem: Checksum = crc16(0x1021, 0);

/** CRC-16/CCITT-FALSE. */
export const crc16Ccitt: Checksum = crc16(0x1021, 0xffff);

export function withCrc16Ccitt(bytes: ArrayLike<number>): Uint8Array {
  return joinBytes([bytes, bigEndian(crc16Ccitt(bytes), 2)]);
}

/** The plain sum; mask it to the protocol's width. */
export const byteSum: Checksum = (bytes) => {
  let sum = 0;
  for (let at = 0, end = bytes.length; at < end; at++) sum += bytes[at];
  return sum;
};

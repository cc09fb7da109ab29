export type Checksum = (bytes: ArrayLike<number>) => number;

/** A table-driven CRC, highest bit first, with no reflection and no final XOR. */
function crc(width: 8 | 16, polynomial: number, initial: number): Checksum {
  const mask = (1 << width) - 1;
  const shift = width - 8;
  const table = Uint16Array.from({ length: 256 }, (_, byte) => {
    let value = byte << shift;
    for (let bit = 0; bit < 8; bit++) {
      value = ((value << 1) ^ (value >> (width - 1) ? polynomial : 0)) & mask;
    }
    return value;
  });
  return (bytes) => {
    let value = initial;
    for (let at = 0, end = bytes.length; at < end; at++) {
      value = ((value << 8) & mask) ^ table[(value >> shift) ^ bytes[at]];
    }
    return value;
  };
}

export function crc8(polynomial: number): Checksum {
  return crc(8, polynomial, 0);
}

export function crc16(polynomial: number, initial: number): Checksum {
  return crc(16, polynomial, initial);
}

/** CRC-16/CCITT-FALSE. */
export const crc16Ccitt: Checksum = crc16(0x1021, 0xffff);

/** The plain sum; mask it to the protocol's width. */
export const byteSum: Checksum = (bytes) => {
  let sum = 0;
  for (let at = 0, end = bytes.length; at < end; at++) sum += bytes[at];
  return sum;
};

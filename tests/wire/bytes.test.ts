import { describe, expect, it } from '@jest/globals';
import * as fc from 'fast-check';

import { ByteReader } from '@/wire/byteReader';
import { asciiBytes, bits, fromBcd, joinBytes, signedBits, splitBytes, toBcd } from '@/wire/bytes';
import {
  byteSum,
  crc16Ccitt,
  crc16Modbus,
  crc16X25,
  crc16Xmodem,
  crc32,
  crc8,
} from '@/wire/checksums';
import { Ring } from '@/wire/ring';

const READS = {
  u8: 'readUInt8',
  s8: 'readInt8',
  u16le: 'readUInt16LE',
  u16be: 'readUInt16BE',
  s16le: 'readInt16LE',
  s16be: 'readInt16BE',
  u32le: 'readUInt32LE',
  u32be: 'readUInt32BE',
  s32be: 'readInt32BE',
  s32le: 'readInt32LE',
  f32le: 'readFloatLE',
};

describe('bytes', () => {
  it.each(Object.entries(READS))(
    'reads %s as Node does, or names a short record',
    (ours, nodes) => {
      const size = Number(/\d+/.exec(ours)[0]) / 8;
      const places = fc.integer({ min: -2, max: 8 });
      const property = fc.property(fc.uint8Array({ maxLength: 8 }), places, (bytes, at) => {
        const read = () => new ByteReader(bytes, 'record')[ours](at);
        if (at >= 0 && at + size <= bytes.length)
          expect(read()).toBe(Buffer.from(bytes)[nodes](at));
        else expect(read).toThrow(/The record is cut short/);
      });
      fc.assert(property, { seed: 3, numRuns: 60 });
    },
  );

  it('joins what it has split, also into 200,000 parts', () => {
    const bytes = Uint8Array.from({ length: 400_001 }, (_, at) => at % 251);
    expect(Buffer.compare(joinBytes(splitBytes(bytes, 2)), bytes)).toBe(0);
  });

  it.each([
    ['CRC-16/CCITT-FALSE', crc16Ccitt, 0x29b1],
    ['CRC-16/XMODEM', crc16Xmodem, 0x31c3],
    ['CRC-16/X-25', crc16X25, 0x906e],
    ['CRC-16/MODBUS', crc16Modbus, 0x4b37],
    ['CRC-32', crc32, 0xcbf43926],
    ['CRC-8', crc8(0x07), 0xf4],
    ['the sum', byteSum, 477],
  ])('gives the published check value of %s', (_, checksum, value) => {
    expect(checksum(asciiBytes('123456789'))).toBe(value);
  });

  it('takes any run of bits out of a word, with or without its sign', () => {
    const runs = fc.tuple(fc.nat(0xffffffff), fc.nat(31), fc.integer({ min: 1, max: 32 }));
    const property = fc.property(runs, ([word, from, most]) => {
      const width = Math.min(most, 32 - from);
      const rest = BigInt(word) >> BigInt(from);
      expect(bits(word, from, width)).toBe(Number(BigInt.asUintN(width, rest)));
      expect(signedBits(word, from, width)).toBe(Number(BigInt.asIntN(width, rest)));
    });
    fc.assert(property, { seed: 3 });
  });

  it('writes and reads two decimal digits in a byte', () => {
    expect([toBcd(59), toBcd(7), fromBcd(0x59)]).toEqual([0x59, 0x07, 59]);
  });

  it.each([
    [16, 0x1021, 0xffff, crc16Ccitt],
    [8, 0x12, 0, crc8(0x12)],
  ])('gives the %i-bit CRC of any length as long division does', (width, divisor, initial, crc) => {
    const property = fc.property(fc.uint8Array({ maxLength: 9 }), (bytes) => {
      let rest = initial;
      for (const bit of [...bytes].map((byte) => byte.toString(2).padStart(8, '0')).join('')) {
        rest = ((rest << 1) % 2 ** width) ^ (rest >> (width - 1) === Number(bit) ? 0 : divisor);
      }
      expect(crc(bytes)).toBe(rest);
    });
    fc.assert(property, { seed: 3 });
  });

  it('reads a dive that wraps in the middle, with no read across the seam', async () => {
    const memory = Uint8Array.from({ length: 40 }, (_, at) => at);
    const ring = new Ring(10, 20);
    const bytes = await ring.read(ring.move(12, -5), 5, async (at, n) => memory.slice(at, at + n));
    expect([...bytes]).toEqual([17, 18, 19, 10, 11]);
    expect([ring.distance(17, 12), ring.contains(20), ring.containsOrEndsAt(20)]).toEqual([
      5,
      false,
      true,
    ]);
  });
});

import { describe, expect, it } from '@jest/globals';

import { joinBytes, splitBytes } from '@/wire/bytes';
import { HdlcReader, toHdlc } from '@/wire/hdlc';
import { PacketQueue } from '@/wire/packetQueue';
import { Waits } from '@/wire/waits';

import { VirtualTimer } from '../../tools/node/virtualTimer';

function readerOf(stream: ArrayLike<number>, packetSize = 20) {
  const queue = new PacketQueue(new Waits(new VirtualTimer()));
  splitBytes(Uint8Array.from(stream), packetSize).forEach((packet) => queue.push(packet));
  return new HdlcReader(queue, 256);
}

describe('HDLC framing', () => {
  it('escapes the flag and the escape', () => {
    expect([...toHdlc(Uint8Array.of(1, 0x7e, 0x7d))]).toEqual([
      0x7e, 1, 0x7d, 0x5e, 0x7d, 0x5d, 0x7e,
    ]);
  });

  it.each([1, 2, 3, 20, 244])('reads frames back from packets of %i bytes', async (size) => {
    const everyByte = Uint8Array.from({ length: 256 }, (_, byte) => byte);
    const frames = [everyByte, Uint8Array.of(0x7d, 0x7e, 0x5d), Uint8Array.of(0x7e)];
    const reader = readerOf(joinBytes(frames.map(toHdlc)), size);
    for (const frame of frames) expect(await reader.next(100)).toEqual(frame);
    await expect(reader.next(100)).rejects.toMatchObject({ kind: 'no-answer' });
  });

  it('skips empty frames and the bytes outside any', async () => {
    const reader = readerOf([9, 0x7e, 0x7e, 1, 0x7e, 9, 9, 0x7e, 2, 0x7e]);
    expect([...(await reader.next(100)), ...(await reader.next(100))]).toEqual([1, 2]);
  });

  it('refuses a frame that is too long', async () => {
    const reader = readerOf(toHdlc(new Uint8Array(257)));
    await expect(reader.next(100)).rejects.toMatchObject({ kind: 'bad-reply' });
  });

  it('drops the rest of a packet too when it waits for quiet', async () => {
    const reader = readerOf([0x7e, 1, 0x7e, 0x7e, 2, 0x7e]);
    await reader.next(100);
    await reader.waitForQuiet(100);
    await expect(reader.next(100)).rejects.toMatchObject({ kind: 'no-answer' });
  });
});

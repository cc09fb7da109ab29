import { describe, expect, it, jest } from '@jest/globals';

import { Fault } from '@/models/fault';
import { MAX_TRANSFER_BYTES, PacketQueue } from '@/wire/packetQueue';
import { retry } from '@/wire/retry';
import { Waits } from '@/wire/waits';

import { VirtualTimer } from '../../tools/node/virtualTimer';
import { faultOf } from '../support/rig';

const never = () => new Promise<void>(() => {});
const kindOf = async (promise) => (await faultOf(promise)).kind;

function setUp() {
  const timer = new VirtualTimer();
  const waits = new Waits(timer);
  const queue = new PacketQueue(waits);
  const arrive = (ms, ...bytes) => timer.after(ms, () => queue.push(Uint8Array.from(bytes)));
  return { timer, waits, queue, arrive };
}

describe('waits', () => {
  it('ends a wait whose own first step loses the link', async () => {
    const { waits } = setUp();
    const start = () => (waits.lose(new Fault('link-lost', 'Fell')), never());
    expect(await kindOf(waits.within(1000, start))).toBe('link-lost');
  });

  it('starts nothing after Cancel, until it is resumed', async () => {
    const { waits } = setUp();
    const waiting = waits.within(null, never);
    waits.cancel();
    const start = jest.fn(async () => 'sent');
    expect([await kindOf(waiting), await kindOf(waits.within(null, start))]).toEqual([
      'cancelled',
      'cancelled',
    ]);
    expect(start).not.toHaveBeenCalled();
    waits.resume();
    expect(await waits.within(null, start)).toBe('sent');
  });

  it('gives a time-out that was frozen with the app its time again', async () => {
    const { timer, queue } = setUp();
    const waiting = kindOf(queue.next(5000));
    timer.suspend(60_000);
    expect([await waiting, timer.now()]).toEqual(['no-answer', 65_000]);
  });
});

describe('packet queue', () => {
  it('keeps the order and boundaries of 5,000 packets from one tick', async () => {
    const { queue } = setUp();
    const sent = Array.from({ length: 5000 }, (_, at) => new Uint8Array(1 + (at % 20)).fill(at));
    const first = queue.next(1000);
    sent.forEach((packet) => queue.push(packet));
    const received = [await first];
    while (queue.waitingBytes > 0) received.push(await queue.next(1000));
    expect(received.map(String)).toEqual(sent.map(String));
  });

  it('measures silence, not total time, and keeps the rest of a packet', async () => {
    const { queue, arrive } = setUp();
    [4000, 8000, 12_000].forEach((ms, at) => arrive(ms, at, at));
    expect([...(await queue.bytes(5, 5000))]).toEqual([0, 0, 1, 1, 2]);
    expect([...(await queue.next(5000))]).toEqual([2]);
  });

  it('drops late replies until the line is quiet', async () => {
    const { queue, arrive } = setUp();
    [200, 400, 800].forEach((ms) => arrive(ms, ms / 100));
    await queue.waitForQuiet(300);
    expect([...(await queue.next(1000))]).toEqual([8]);
  });

  it('refuses an endless length or stream, and still gives what came before', async () => {
    const { queue } = setUp();
    expect(await kindOf(queue.bytes(MAX_TRANSFER_BYTES + 1, 1000))).toBe('bad-reply');
    queue.push(Uint8Array.of(1));
    queue.push(new Uint8Array(MAX_TRANSFER_BYTES));
    expect([...(await queue.next(1000))]).toEqual([1]);
    expect(await kindOf(queue.next(1000))).toBe('link-lost');
  });
});

describe('retry', () => {
  it.each([
    ['no-answer', 3],
    ['bad-reply', 3],
    ['link-lost', 1],
    ['cancelled', 1],
  ] as const)('gives %s %i tries, with a recovery between them', async (kind, tries) => {
    const attempt = jest.fn(() => Promise.reject(new Fault(kind, 'Failed')));
    const recover = jest.fn(async () => {});
    expect(await kindOf(retry({ tries: 3, recover }, attempt))).toBe(kind);
    expect([attempt.mock.calls.length, recover.mock.calls.length]).toEqual([tries, tries - 1]);
  });
});

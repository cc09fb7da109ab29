import { describe, expect, it } from '@jest/globals';

import { Fault, type FaultKind } from '@/models/fault';
import { Lockstep } from '@/wire/lockstep';

const READ = 1;
const STATUS = 2;

/** Each request, and each settling, fails with the next of the faults that is not null. */
function scripted(...faults: (FaultKind | null)[]) {
  const log: string[] = [];
  const step = async (name: string) => {
    log.push(name);
    const kind = faults.shift();
    if (kind) throw new Fault(kind, name);
    return name;
  };
  const lockstep = new Lockstep({ tries: 3, settle: () => step('settle') });
  const status = () => lockstep.run(() => step('status'), { kind: STATUS });
  const read = () => lockstep.run(() => step('read'), { kind: READ, barrier: status });
  return { lockstep, log, step, status, read };
}

describe('Lockstep', () => {
  it('adds nothing on a good link', async () => {
    const { log, read } = scripted();
    await read();
    await read();
    expect(log).toEqual(['read', 'read']);
  });

  it('settles before a retry, and puts one barrier before the next request of the kind', async () => {
    const { log, read } = scripted('no-answer');
    await read();
    await read();
    await read();
    expect(log).toEqual(['read', 'settle', 'read', 'status', 'read', 'read']);
  });

  it('needs no barrier once another kind has been answered', async () => {
    const { log, read, status } = scripted('bad-reply');
    await read();
    await status();
    await read();
    expect(log).toEqual(['read', 'settle', 'read', 'status', 'read']);
  });

  it('still needs the barrier when another kind went unanswered', async () => {
    const { lockstep, read, status } = scripted('no-answer', null, null, 'cancelled');
    await read();
    await expect(status()).rejects.toMatchObject({ kind: 'cancelled' });
    expect(lockstep.mayStillAnswer(READ)).toBe(true);
    expect(lockstep.isInStep).toBe(false);
  });

  it('takes a refusal for an answer', async () => {
    const { log, read } = scripted('refused');
    await expect(read()).rejects.toMatchObject({ kind: 'refused' });
    await read();
    expect(log).toEqual(['read', 'read']);
  });

  it('expects another reply when a retry is refused', async () => {
    const { lockstep, read } = scripted('no-answer', null, 'refused');
    await expect(read()).rejects.toMatchObject({ kind: 'refused' });
    expect(lockstep.mayStillAnswer(READ)).toBe(true);
  });

  it('counts a failed settling as a try, and settles again', async () => {
    const { log, read } = scripted('no-answer', 'no-answer', null, 'bad-reply');
    await expect(read()).rejects.toMatchObject({ kind: 'bad-reply' });
    expect(log).toEqual(['read', 'settle', 'settle', 'read']);
  });

  it('settles after a doubt, once', async () => {
    const { lockstep, log, step } = scripted();
    lockstep.doubt();
    await lockstep.once(() => step('first'));
    await lockstep.once(() => step('second'));
    expect(log).toEqual(['settle', 'first', 'second']);
  });

  it('lets one request have its own number of tries', async () => {
    const { lockstep, log, step } = scripted('no-answer');
    await expect(lockstep.run(() => step('ask'), { tries: 1 })).rejects.toThrow();
    expect(log).toEqual(['ask']);
  });

  it.each([1, 2, 3, 4, 5])(
    'never hands over the reply to another request, seed %i',
    async (seed) => {
      let state = seed;
      const chance = () => (state = (state * 48271) % 0x7fffffff) / 0x7fffffff;
      const onItsWay: { kind: number; value: number }[] = [];
      const lockstep = new Lockstep({ tries: 50 });
      const ask = (kind: number, value: number) => async () => {
        if (chance() > 0.2) onItsWay.push({ kind, value });
        while (onItsWay.length > 0 && chance() > 0.3) {
          const reply = onItsWay.shift();
          if (reply?.kind === kind) return reply.value;
        }
        throw new Fault('no-answer', 'Silence');
      };
      const barrier = () => lockstep.run(ask(STATUS, 0), { kind: STATUS });
      for (let value = 1; value <= 200; value++) {
        expect(await lockstep.run(ask(READ, value), { kind: READ, barrier })).toBe(value);
      }
    },
  );
});

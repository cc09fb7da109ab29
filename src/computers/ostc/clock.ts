import { Fault } from '@/models/fault';
import { calendarTimeOf } from '@/models/wallClock';
import { phoneTime, type Timer } from '@/wire/timer';

import { DEADLINE_MS } from './argumentGuard';
import { withRetries, type Channel } from './channel';

// Long enough for the prompts that six late bytes would draw, each being read as a command.
const AFTERMATH_MS = 1000;

function clockBytes(timer: Timer): Uint8Array {
  const { year, month, day, hour, minute, second } = calendarTimeOf(phoneTime(timer).localSec);
  if (year < 2000 || year > 2099) {
    throw new Fault('clock-refused', `The computer has no year ${year}`);
  }
  return Uint8Array.of(hour, minute, second, month, day, year - 2000);
}

/** A computer that gave up waiting for the time prompts just as one that took it, only later. */
export function setClock(channel: Channel, timer: Timer): Promise<void> {
  const isInTime = (since: number): boolean =>
    timer.now() - since < DEADLINE_MS[channel.line]['set clock'];
  return withRetries(async () => {
    await channel.getReady();
    const askedAt = timer.now();
    let echoedAt = askedAt;
    const answer = await channel.exchange({
      command: 'set clock',
      argument() {
        echoedAt = timer.now();
        return clockBytes(timer);
      },
      answer: (read) => read(0),
    });
    if (!answer) throw new Fault('clock-refused', 'The computer does not take the clock command');
    if (isInTime(askedAt)) return;
    // The echo may have been held up on its way, which makes a late prompt look early.
    if (isInTime(echoedAt) && (await channel.staysSilentFor(AFTERMATH_MS))) return;
    throw channel.outOfStep('The time may have come too late');
  });
}

import { Fault } from '@/models/fault';
import { calendarTimeOf } from '@/models/wallClock';
import { phoneTime, type Timer } from '@/wire/timer';

import { withRetries, type Channel } from './channel';
import type { FirmwareLine } from './models';

const DEADLINE_MS: Record<FirmwareLine, number> = { classic: 400, '4-5': 2000 };

function clockBytes(timer: Timer): Uint8Array {
  const { year, month, day, hour, minute, second } = calendarTimeOf(phoneTime(timer).localSec);
  if (year < 2000 || year > 2099) {
    throw new Fault('clock-refused', `The computer has no year ${year}`);
  }
  return Uint8Array.of(hour, minute, second, month, day, year - 2000);
}

export function setClock(channel: Channel, line: FirmwareLine, timer: Timer): Promise<void> {
  return withRetries(async () => {
    await channel.getReady();
    const startedAt = timer.now();
    const answer = await channel.exchange({
      command: 'set clock',
      argument: () => clockBytes(timer),
      answer: (read) => read(0),
    });
    if (!answer) throw new Fault('clock-refused', 'The computer does not take the clock command');
    // A computer that gave up waiting for the time prompts just as one that took it.
    if (timer.now() - startedAt >= DEADLINE_MS[line]) {
      channel.doubtPrompt();
      throw new Fault('no-answer', 'The time may have come too late');
    }
  });
}

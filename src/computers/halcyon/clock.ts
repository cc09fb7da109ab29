import { Fault } from '@/models/fault';
import { calendarTimeOf } from '@/models/wallClock';
import { phoneTime } from '@/wire/timer';

import type { ClockOutcome } from '../family';
import type { Channel } from './channel';
import type { Command } from './frames';

const SET_CLOCK: Command = { code: 0x07, label: 'set clock' };

/** The command takes the wall time. None is known for the computer's zone. */
export async function setClock(channel: Channel): Promise<ClockOutcome> {
  function localTime(): number[] {
    const { localSec } = phoneTime(channel.wire.timer);
    const { year, month, day, hour, minute, second } = calendarTimeOf(localSec);
    return [year - 2000, month, day, hour, minute, second];
  }

  const reply = await channel.persist(SET_CLOCK, () => channel.ask(SET_CLOCK, localTime()));
  if ('body' in reply) return 'set';
  throw new Fault('clock-refused', `The computer refuses the time, reason ${reply.refusal}`);
}

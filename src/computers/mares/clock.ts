import { Fault, isFault } from '@/models/fault';
import { littleEndian } from '@/wire/bytes';
import { phoneTime, type Timer } from '@/wire/timer';

import type { ClockOutcome } from '../family';
import type { Channel } from './channel';

const SET_CLOCK = { code: 0xb0, label: 'set clock' };
const TRIES = 2;

/** The protocol has no word for a refusal: the computer just leaves the reply unfinished. */
export async function setClock(channel: Channel, timer: Timer): Promise<ClockOutcome> {
  const args = (): number[] => littleEndian(phoneTime(timer).localSec, 4);
  try {
    await channel.withRetries(() => channel.ask({ ...SET_CLOCK, args }, 0), TRIES);
    return 'set';
  } catch (error) {
    if (!isFault(error, 'no-answer')) throw error;
    throw new Fault('clock-refused', 'The computer did not confirm the time');
  }
}

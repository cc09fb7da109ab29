import { Fault } from '@/models/fault';
import { littleEndian } from '@/wire/bytes';
import { nullOn } from '@/wire/retry';
import { phoneTime, type Timer } from '@/wire/timer';

import type { ClockOutcome } from '../family';
import type { Channel } from './channel';
import { readNameplate } from './nameplate';

const SET_CLOCK = { code: 0xb0, label: 'set clock' };

/**
 * The protocol has no word for a refusal: the computer just leaves the reply unfinished. A lost
 * reply looks the same, so it is a refusal only if it happens again just after another answer.
 */
export async function setClock(channel: Channel, timer: Timer): Promise<ClockOutcome> {
  const args = (): number[] => littleEndian(phoneTime(timer).localSec, 4);
  const ask = (): Promise<unknown> => channel.ask({ ...SET_CLOCK, args }, 0);
  if (await nullOn(['no-answer'], channel.lockstep.run(ask, { tries: 3 }))) return 'set';
  await readNameplate(channel);
  if (await nullOn(['no-answer'], channel.lockstep.run(ask, { tries: 2 }))) return 'set';
  throw new Fault('clock-refused', 'The computer answers, but does not confirm the time');
}

import { Fault } from '@/models/fault';
import { calendarTimeOf } from '@/models/wallClock';
import { sameBytes } from '@/wire/bytes';
import { phoneTime, type Timer } from '@/wire/timer';

import type { ClockOutcome } from '../family';
import type { Channel, Command } from './channel';

/** Local time. No known command sets the zone. */
export async function setClock(channel: Channel, timer: Timer): Promise<ClockOutcome> {
  const date = (): number[] => {
    const { year, month, day } = calendarTimeOf(phoneTime(timer).localSec);
    return [year - 2000, month, day];
  };
  const time = (): number[] => {
    const { hour, minute, second } = calendarTimeOf(phoneTime(timer).localSec);
    return [hour, minute, second];
  };
  // Midnight between the two would leave the watch a day behind.
  for (let dateSet: ArrayLike<number> = []; !sameBytes(dateSet, date());) {
    dateSet = await set(channel, 'set date', date);
    await set(channel, 'set time', time);
  }
  await channel.ask('save', () => [0]);
  return 'set';
}

/** Gives the echo, which can be an earlier try's. Any other value is a refusal. */
async function set(channel: Channel, command: Command, value: () => number[]): Promise<Uint8Array> {
  const sent: number[][] = [];
  const { bytes } = await channel.ask(command, () => sent[sent.push(value()) - 1]);
  if (sent.some((each) => sameBytes(each, bytes))) return bytes;
  throw new Fault('clock-refused', `The watch answers "${command}" with another value`);
}

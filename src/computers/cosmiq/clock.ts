import { calendarTimeOf, secondsOf } from '@/models/wallClock';
import type { ByteReader } from '@/wire/byteReader';
import { fromBcd, toBcd } from '@/wire/bytes';
import { nullOn, REPLY_FAULTS_OR_REFUSAL } from '@/wire/retry';
import { phoneTime } from '@/wire/timer';

import { asClockWrite } from '../clockWrite';
import type { ClockOutcome } from '../family';
import type { Channel, Command } from './channel';

const SET_CLOCK: Command = { code: 0x20, label: 'set clock' };
const READ_CLOCK: Command = { code: 0x50, label: 'read clock' };

/** The clock holds the wall time, and no zone. */
export function setClock(channel: Channel): Promise<ClockOutcome> {
  return asClockWrite(
    channel.persist(SET_CLOCK, () => {
      const { localSec } = phoneTime(channel.wire.timer);
      const { year, month, day, hour, minute, second } = calendarTimeOf(localSec);
      return channel.ask(SET_CLOCK, [year % 100, month, day, hour, minute, second].map(toBcd));
    }),
  );
}

/** Only one other client knows this command, so a model may lack it. */
export function readClockDrift(channel: Channel): Promise<number | null> {
  const driftOf = (reply: ByteReader): number => {
    const [years, month, day, hour, minute, second] = reply.slice(0, 6).map(fromBcd);
    const shownSec = secondsOf({ year: 2000 + years, month, day, hour, minute, second });
    return shownSec - phoneTime(channel.wire.timer).localSec;
  };
  return nullOn(
    [...REPLY_FAULTS_OR_REFUSAL, 'bad-record'],
    channel.query(READ_CLOCK, driftOf, { tries: 1 }),
  );
}

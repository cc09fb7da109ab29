import { calendarTimeOf, type CalendarTime } from '@/models/wallClock';
import { littleEndian } from '@/wire/bytes';
import type { Lockstep } from '@/wire/lockstep';
import { phoneTime } from '@/wire/timer';

import { asClockWrite } from '../clockWrite';
import type { ClockOutcome } from '../family';
import type { Channel, Command } from './channel';

const SET_TIME: Command = { code: 0x0003, label: 'set time' };
const SET_DATE: Command = { code: 0x0203, label: 'set date' };

/** Both commands take the whole wall time, and each uses its own half. There is no zone. */
export function setClock(channel: Channel, lockstep: Lockstep): Promise<ClockOutcome> {
  const now = (): Required<CalendarTime> => calendarTimeOf(phoneTime(channel.wire.timer).localSec);

  /** Gives the day that it wrote. */
  async function write(command: Command): Promise<number> {
    const { year, month, day, hour, minute, second } = now();
    const time = [
      ...littleEndian(year, 2),
      month,
      day,
      hour,
      minute,
      ...littleEndian(second * 1000, 2),
    ];
    await channel.ask(command, time);
    return day;
  }

  return asClockWrite(
    lockstep.run(async () => {
      await write(SET_TIME);
      const day = await write(SET_DATE);
      // A date that arrived just after midnight has put the computer a day back.
      if (day !== now().day) await write(SET_DATE);
    }),
  );
}

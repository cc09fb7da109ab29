import { Fault } from '@/models/fault';
import { nullOn, REPLY_FAULTS_OR_REFUSAL } from '@/wire/retry';
import { phoneTime } from '@/wire/timer';

import type { Driver, DriverContext } from '../family';
import { identityOf } from '../identity';
import { Channel } from './channel';
import { walkList } from './logbook';

export const FAMILY = 'oceans';
export const BRAND = 'Oceans';
export const MODEL = 'S1';

/** The command is `utc`, but its seconds count the wall time. */
export async function openDriver({ wire }: DriverContext): Promise<Driver> {
  const channel = await Channel.open(wire);
  const identity = identityOf({
    family: FAMILY,
    modelNumber: 0,
    brand: BRAND,
    model: MODEL,
    // It tells none, so every S1 is the same device.
    serial: '0',
    firmware: await channel.readFirmware(),
    supportsClockSet: true,
  });
  const phoneSec = (): number => phoneTime(wire.timer).localSec;
  const readNumber = async (word: 'battery' | 'utc'): Promise<number | null> => {
    const digits = await nullOn(REPLY_FAULTS_OR_REFUSAL, channel.ask(word, /^\d+/));
    return digits === null ? null : Number(digits);
  };

  return {
    identity: () => identity,

    isSameComputer: async () => (await channel.readFirmware()) === identity.firmware,

    walk: (visitor) => walkList(channel, visitor),

    async readStatus() {
      const charge = await readNumber('battery');
      const shownSec = await readNumber('utc');
      return {
        batteryVolts: null,
        batteryPct: charge !== null && charge <= 100 ? charge : null,
        clockDriftSec: shownSec === null ? null : shownSec - phoneSec(),
      };
    },

    async setClock() {
      const answer = await nullOn(
        ['refused'],
        channel.ask('utc', /.*/, () => [phoneSec()]),
      );
      if (answer === null) throw new Fault('clock-refused', 'The computer refuses the time');
      return 'set';
    },
  };
}

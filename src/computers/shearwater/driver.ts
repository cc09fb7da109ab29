import { REPLY_FAULTS, nullOn } from '@/wire/retry';

import type { Driver, DriverContext } from '../family';
import { Channel } from './channel';
import { readClockDrift, setClock } from './clock';
import { identify, readSerial } from './identify';
import { Logbook } from './logbook';

const LAST_CLOSE_TIMEOUT_MS = 1000;

export async function openDriver(context: DriverContext): Promise<Driver> {
  const channel = await Channel.open(context.wire);
  const identity = await identify(channel, context);
  let logbook: Logbook | undefined;

  return {
    identity: () => identity,

    isSameComputer: async () => (await readSerial(channel)) === identity.serial,

    async walk(visitor) {
      logbook ??= await Logbook.open(channel, visitor);
      await logbook.walk(visitor);
    },

    async readStatus() {
      const clockDriftSec = await readClockDrift(channel, identity.modelNumber);
      return { batteryVolts: null, clockDriftSec };
    },

    setClock: () => setClock(channel, identity.modelNumber),

    async goodbye() {
      if (channel.mayHoldTransfer) {
        await nullOn(REPLY_FAULTS, channel.closeTransfer(LAST_CLOSE_TIMEOUT_MS));
      }
      await channel.leaveBluetoothMode();
    },
  };
}

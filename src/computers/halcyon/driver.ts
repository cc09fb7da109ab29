import type { Driver, DriverContext } from '../family';
import { Channel } from './channel';
import { setClock } from './clock';
import { walkDives } from './diveWalk';
import { identify, readStatus } from './status';

/** The protocol has no goodbye, and no command is known for reading the clock. */
export async function openDriver({ wire }: DriverContext): Promise<Driver> {
  const channel = await Channel.open(wire);
  const identity = await identify(channel);
  return {
    identity: () => identity,
    isSameComputer: async () => (await readStatus(channel)).serial === identity.serial,
    walk: (visitor) => walkDives(channel, visitor),
    async readStatus() {
      return { batteryVolts: (await readStatus(channel)).batteryVolts, clockDriftSec: null };
    },
    setClock: () => setClock(channel),
  };
}

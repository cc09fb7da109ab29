import type { Driver, DriverContext } from '../family';
import { Channel } from './channel';
import { walkDives } from './diveWalk';
import { identify, readSerial } from './identify';

/** No command is known for the clock, the battery or a goodbye. */
export async function openDriver({ wire }: DriverContext): Promise<Driver> {
  const channel = await Channel.open(wire);
  const identity = await identify(channel);
  return {
    identity: () => identity,
    isSameComputer: async () => (await readSerial(channel)) === identity.serial,
    walk: (visitor) => walkDives(channel, visitor),
  };
}

import type { Driver, DriverContext } from '../family';
import { Channel } from './channel';
import { setClock } from './clock';
import { walkDives } from './diveFolder';
import { FileServer } from './fileServer';
import { identify, serialOf } from './identify';

/** No goodbye or keep-alive is known, and no command for the battery or for reading the clock. */
export async function openDriver(context: DriverContext): Promise<Driver> {
  const channel = await Channel.open(context.wire);
  const identity = await identify(channel, context);
  const files = new FileServer(channel);
  return {
    identity: () => identity,
    isSameComputer: async () =>
      serialOf(await files.lockstep.once(() => channel.greet())) === identity.serial,
    walk: (visitor) => walkDives(files, visitor),
    setClock: () => setClock(channel, files.lockstep),
  };
}

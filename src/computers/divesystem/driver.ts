import { PAIRING_TIMEOUT_MS } from '@/wire/wire';

import type { Driver, DriverContext } from '../family';
import { Channel } from './channel';
import { setClock } from './clock';
import { walkDives } from './diveWalk';
import { REPLY_TIMEOUT_MS } from './framing';
import { identify } from './identify';

// The first command may wait on the system's pairing dialog, where some models want their serial.
const FIRST_TRIES = PAIRING_TIMEOUT_MS / REPLY_TIMEOUT_MS;

/** No command is known for reading the clock or the battery, or for leaving PC mode. */
export async function openDriver({ wire }: DriverContext): Promise<Driver> {
  const channel = await Channel.open(wire);
  const { identity, firmwareNumber } = await identify(channel, FIRST_TRIES);
  return {
    identity: () => identity,
    isSameComputer: async () => (await identify(channel)).identity.key === identity.key,
    walk: (visitor) =>
      walkDives(channel, firmwareNumber, visitor, (utcSec) =>
        wire.timer.utcOffsetMin(utcSec * 1000),
      ),
    setClock: () => setClock(channel, wire.timer),
  };
}

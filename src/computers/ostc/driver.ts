import { diveStart } from '@/models/diveStart';

import type { Driver, DriverContext } from '../family';
import { Channel } from './channel';
import { setClock } from './clock';
import { readIndex } from './diveIndex';
import { readDive } from './diveReader';
import { identify, readSerial } from './identify';
import { stampOf } from './layout';

const KEEP_ALIVE_MS = 30_000;

export async function openDriver(context: DriverContext): Promise<Driver> {
  const channel = await Channel.open(context.wire);
  const identity = await identify(channel, context);

  return {
    identity: () => identity,

    isSameComputer: async () => (await readSerial(channel)) === identity.serial,

    async walk(visitor) {
      for (const slot of await readIndex(channel)) {
        if (slot === 'corrupt') visitor.miss('dive-damaged');
        else if (slot !== 'unused') {
          visitor.show({
            fingerprint: slot.fingerprint,
            tiebreaker: slot.tiebreaker,
            size: slot.size,
            startTime: () => diveStart(stampOf(slot.shared)).startTime,
            read: (report) => readDive(channel, slot, identity.modelNumber, report),
          });
        }
      }
    },

    async setClock() {
      await setClock(channel, context.wire.timer);
      return 'set';
    },

    keepAlive: { everyMs: KEEP_ALIVE_MS, send: async () => void (await readSerial(channel)) },

    goodbye: () => channel.leave(),
  };
}

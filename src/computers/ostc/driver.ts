import type { DiveVisitor, Driver, DriverContext } from '../family';
import { choose, takeAll } from '../walk';
import { Channel } from './channel';
import { setClock } from './clock';
import { readIndex, type ListedDive, type Slot } from './diveIndex';
import { readDive } from './diveReader';
import { identify, readSerial } from './identify';
import { lineOf } from './models';

const KEEP_ALIVE_MS = 30_000;
// The true share is unknown until the index has said how much there is to fetch.
const INDEX_SHARE = 0.1;

export async function openDriver(context: DriverContext): Promise<Driver> {
  const channel = await Channel.open(context.wire);
  const identity = await identify(channel, context);
  const line = lineOf(identity.modelNumber);

  return {
    identity: () => identity,

    isSameComputer: async () => (await readSerial(channel)) === identity.serial,

    async walk(visitor) {
      const slots = await readIndex(channel, line, (done) => visitor.progress(done * INDEX_SHARE));
      const { wanted } = choose(visitor, divesIn(slots, visitor));
      await takeAll(
        {
          ...visitor,
          progress: (done) => visitor.progress(INDEX_SHARE + done * (1 - INDEX_SHARE)),
        },
        wanted,
        (dive) => dive.size,
        (dive, report) => readDive(channel, dive, identity.modelNumber, report),
      );
    },

    async setClock() {
      await setClock(channel, line, context.wire.timer);
      return 'set';
    },

    keepAlive: { everyMs: KEEP_ALIVE_MS, send: async () => void (await readSerial(channel)) },

    goodbye: () => channel.leave(),
  };
}

/** Lazy, so that corrupt entries behind the place where the walk stops are not counted again. */
function* divesIn(slots: Slot[], visitor: DiveVisitor): Iterable<ListedDive> {
  for (const slot of slots) {
    if (slot === 'corrupt') visitor.miss('dive-damaged');
    else if (slot !== 'unused') yield slot;
  }
}

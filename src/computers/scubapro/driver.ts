import { nullOn, REPLY_FAULTS } from '@/wire/retry';
import { phoneTime } from '@/wire/timer';

import type { Driver, DriverContext } from '../family';
import { identityOf } from '../identity';
import { Channel, CLOCK, FIRMWARE, HARDWARE, MODEL, SERIAL } from './channel';
import { utcSecOf } from './header';
import { BRAND, FAMILY, modelNumbered } from './models';
import { walkStream } from './streamWalk';

/** No command is known for setting the clock, for the battery or for a goodbye. */
export async function openDriver({ wire }: DriverContext): Promise<Driver> {
  const channel = await Channel.open(wire);
  // Every known client asks these five in this order, and none shows that fewer will do.
  const model = modelNumbered(await channel.ask(MODEL));
  await nullOn(REPLY_FAULTS, channel.ask(HARDWARE));
  const firmware = await nullOn(REPLY_FAULTS, channel.ask(FIRMWARE));
  const serial = await channel.ask(SERIAL);
  await nullOn(REPLY_FAULTS, channel.ask(CLOCK));

  const identity = identityOf({
    family: FAMILY,
    modelNumber: model.number,
    brand: BRAND,
    model: model.product,
    serial: String(serial),
    firmware: firmware === null ? null : `${firmware >> 4}.${firmware & 0x0f}`,
    supportsClockSet: false,
  });

  return {
    identity: () => identity,
    isSameComputer: async () => (await channel.ask(SERIAL)) === serial,
    walk: (visitor) => walkStream(channel, visitor),
    async readStatus() {
      // UTC against UTC: no command reads the computer's zone.
      const clockSec = utcSecOf(await channel.ask(CLOCK));
      return { batteryVolts: null, clockDriftSec: clockSec - phoneTime(wire.timer).utcSec };
    },
  };
}

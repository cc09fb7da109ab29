import type { Identity } from '@/models/device';
import { asciiBytes } from '@/wire/bytes';

import type { Driver, DriverContext } from '../family';
import { identityOf } from '../identity';
import { Channel, type Request } from './channel';
import { walkDives } from './diveWalk';
import { BRAND, FAMILY, productOf } from './models';

// A mask of compression methods. With this one the data comes as it is.
const NO_COMPRESSION = [0x01, 0x00];
const GREETING: Request = {
  label: 'greeting',
  type: 2,
  body: [...NO_COMPRESSION, ...asciiBytes('DiveExport')],
  replyTypes: [3],
};
const IDENTIFY: Request = { label: 'identify', type: 4, body: [], replyTypes: [5] };
const IDENTITY = { model: 0, firmware: 3, firmwareSize: 3, serial: 10, serialSize: 16 } as const;

/** No request is known for the clock or the battery, or for ending Bluetooth mode. */
export async function openDriver({ wire, advertisedName }: DriverContext): Promise<Driver> {
  const channel = await Channel.open(wire);
  await channel.ask(GREETING, () => null);
  const identity = await identify(channel, advertisedName);
  return {
    identity: () => identity,
    isSameComputer: async () => (await identify(channel, advertisedName)).key === identity.key,
    walk: (visitor) => walkDives(channel, visitor),
  };
}

function identify(channel: Channel, advertisedName: string): Promise<Identity> {
  return channel.ask(IDENTIFY, ({ body }) => {
    const modelNumber = body.u8(IDENTITY.model);
    return identityOf({
      family: FAMILY,
      modelNumber,
      brand: BRAND,
      model: productOf(modelNumber, advertisedName),
      serial: body.ascii(IDENTITY.serial, IDENTITY.serialSize).trim(),
      firmware: body.slice(IDENTITY.firmware, IDENTITY.firmwareSize).join('.'),
      supportsClockSet: false,
    });
  });
}

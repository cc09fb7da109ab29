import type { Driver, DriverContext } from '../family';
import { identityOf } from '../identity';
import { Channel, type Command } from './channel';
import { readClockDrift, setClock } from './clock';
import { walkDives } from './logbook';
import { BRAND, FAMILY, PRODUCTS } from './models';

const VERSION: Command = { code: 0x58, label: 'version' };
const ADDRESS: Command = { code: 0x5a, label: 'address' };
const FIRMWARE_BITS = 0x3f;

/** It has no serial of its own. Like libdivecomputer, we take the start of its Bluetooth address. */
function readSerial(channel: Channel): Promise<string> {
  return channel.query(ADDRESS, (reply) => String(reply.u32le(0)));
}

/** No handshake, keep-alive or goodbye is known, and no command for the battery. */
export async function openDriver({ wire }: DriverContext): Promise<Driver> {
  const channel = await Channel.open(wire);
  const firmware = await channel.query(VERSION, (reply) => String(reply.u8(0) & FIRMWARE_BITS));
  const identity = identityOf({
    family: FAMILY,
    modelNumber: 0,
    brand: BRAND,
    model: PRODUCTS[0],
    serial: await readSerial(channel),
    firmware,
    supportsClockSet: true,
  });
  return {
    identity: () => identity,
    isSameComputer: async () => (await readSerial(channel)) === identity.serial,
    walk: (visitor) => walkDives(channel, visitor),
    readStatus: async () => ({ batteryVolts: null, clockDriftSec: await readClockDrift(channel) }),
    setClock: () => setClock(channel),
  };
}

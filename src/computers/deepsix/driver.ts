import { Fault } from '@/models/fault';

import type { Driver, DriverContext } from '../family';
import { identityOf } from '../identity';
import { Channel } from './channel';
import { setClock } from './clock';
import { walkSlots } from './logbook';
import { FAMILY, modelOf } from './models';

/** Firmware and serial are always read: units share a name, and an update changes the index. */
export async function openDriver({ wire, advertisedName }: DriverContext): Promise<Driver> {
  const channel = await Channel.open(wire);
  await channel.greet();
  const firmware = await channel.askText('firmware');
  const serial = await channel.askText('serial');
  const known = modelOf(advertisedName, firmware);
  if (!known) throw new Fault('unsupported-model', `A watch with firmware ${firmware} is unknown`);
  const identity = identityOf({
    family: FAMILY,
    modelNumber: 0,
    brand: known.brand,
    model: known.model,
    serial,
    firmware,
    supportsClockSet: true,
  });

  return {
    identity: () => identity,
    isSameComputer: async () => (await channel.askText('serial')) === serial,
    walk: (visitor) => walkSlots(channel, firmware, visitor),
    setClock: () => setClock(channel, wire.timer),
  };
}

import { Fault } from '@/models/fault';

import type { DiveVisitor } from '../diveVisitor';
import type { Driver, DriverContext } from '../family';
import { identityOf } from '../identity';
import { Channel } from './channel';
import { setClock } from './clock';
import { FlashLogbook } from './flash/logbook';
import { advertisesAsModern, BRAND, FAMILY, lacksBluetooth, modelCalled } from './models';
import { readNameplate } from './nameplate';
import { ObjectLogbook } from './objects/logbook';
import { ObjectReader } from './objects/reader';

interface Logbook {
  readSerial(): Promise<string>;
  walk(visitor: DiveVisitor): Promise<void>;
}

/** Nothing remembered is of use: a clip keeps its name and id whichever computer it sits on. */
export async function openDriver({ wire, advertisedName }: DriverContext): Promise<Driver> {
  const channel = await Channel.open(wire);
  const { name, firmware, cameInPieces } = await readNameplate(channel);
  const model = modelCalled(name);
  // Every model since 2023 has differed from the last only in name and number.
  if (!model && (lacksBluetooth(name) || !advertisesAsModern(advertisedName))) {
    throw new Fault('unsupported-model', `The Mares "${name}" is not supported`);
  }
  const variant = model?.variant ?? 'modern';
  channel.hasLargePackets = variant === 'modern';
  const objects = new ObjectLogbook(new ObjectReader(channel, cameInPieces), variant === 'modern');
  // Other clients always ask for the number first, though they too go by the name.
  const ownNumber = variant === 'clip' ? null : await objects.readModelNumber();
  const modelNumber = model?.number ?? ownNumber;
  if (modelNumber === null) throw new Fault('refused', 'The computer does not give its model');
  const logbook: Logbook =
    variant === 'clip' ? await FlashLogbook.open(channel, modelNumber) : objects;
  const serial = await logbook.readSerial();
  const identity = identityOf({
    family: FAMILY,
    modelNumber,
    brand: BRAND,
    model: model?.product ?? (name || advertisedName),
    serial,
    firmware,
    supportsClockSet: variant !== 'clip',
  });

  return {
    identity: () => identity,
    isSameComputer: async () =>
      (await readNameplate(channel)).name === name && (await logbook.readSerial()) === serial,
    walk: (visitor) => logbook.walk(visitor),
    setClock: () => setClock(channel, wire.timer),
  };
}

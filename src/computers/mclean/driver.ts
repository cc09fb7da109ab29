import { Fault } from '@/models/fault';
import { bytesToHex } from '@/wire/bytes';
import { phoneTime } from '@/wire/timer';

import type { DiveVisitor, ListedDive } from '../diveVisitor';
import type { Driver, DriverContext } from '../family';
import { identityOf } from '../identity';
import { walkByPosition } from '../walkByPosition';
import { Channel } from './channel';
import { EPOCH_SEC, HEADER, KNOWN_FORMAT, readStart, SETTINGS } from './layout';
import { EXTREME, FAMILY } from './models';

/** No command is known for reading the clock or the battery. */
export async function openDriver({ wire }: DriverContext): Promise<Driver> {
  const channel = await Channel.open(wire);
  const firmware = String((await channel.read('firmware')).u32le(0));
  const serial = await readSerial(channel);
  const identity = identityOf({ ...EXTREME, family: FAMILY, modelNumber: 0, serial, firmware });
  return {
    identity: () => identity,

    isSameComputer: async () => (await readSerial(channel)) === serial,

    walk: (visitor) => walkDives(channel, visitor),

    async setClock() {
      await channel.setClock(() => phoneTime(wire.timer).localSec - EPOCH_SEC);
      // An answer shows that the computer is still listening, which is all that can be known.
      await channel.read('firmware');
      return 'unconfirmed';
    },

    goodbye: () => channel.switchOffIfDone(),
  };
}

/** The reply's form is unknown, so it is reduced to a number, the one that other clients show. */
async function readSerial(channel: Channel): Promise<string> {
  const { bytes } = await channel.read('serial');
  return String(bytes.reduce((hash, byte) => (Math.imul(hash, 31) + byte) >>> 0, 0));
}

async function walkDives(channel: Channel, visitor: DiveVisitor): Promise<void> {
  const settings = await channel.read('settings');
  const format = settings.u8(SETTINGS.format);
  if (format !== KNOWN_FORMAT) {
    throw new Fault('unsupported-model', `The firmware's format ${format} is unknown`);
  }
  const count = settings.u16le(SETTINGS.diveCount);
  await walkByPosition({ count, entryAt: (age) => listDive(channel, count - 1 - age) }, visitor);
}

async function listDive(channel: Channel, position: number): Promise<ListedDive> {
  const header = await channel.header(position);
  return {
    fingerprint: bytesToHex(header.slice(HEADER.logStart, 4)),
    tiebreaker: `${header.u32le(HEADER.logEnd)}:${header.u16le(HEADER.maxPressure)}`,
    startTime: () => readStart(header).startTime,
    read: (report) => channel.record(position, header, report),
  };
}

import type { Identity } from '@/models/device';
import { Fault } from '@/models/fault';
import { timeOut } from '@/wire/timer';
import { PAIRING_TIMEOUT_MS } from '@/wire/wire';

import { identityOf } from '../identity';
import { REPLY_TIMEOUT_MS, type Channel } from './channel';
import { acceptedBody, type Command } from './frames';
import { BRAND, FAMILY, MODELS } from './models';

const READ_STATUS: Command = { code: 0x01, label: 'status' };
const STATUS = { serial: 0, model: 5, batteryMv: 8, firmware: 16, shortestSize: 20 };
// For the 36 bytes that Bluetooth protocol 1.30 and later send.
const STATUS_MTU = 42;

interface Status {
  modelNumber: number;
  serial: string;
  firmware: string;
  batteryVolts: number | null;
}

export function readStatus(channel: Channel): Promise<Status> {
  return channel.persist(READ_STATUS, () => askStatus(channel));
}

export async function identify(channel: Channel): Promise<Identity> {
  const { modelNumber, serial, firmware } = await channel.needingMtu(
    STATUS_MTU,
    readFirstStatus(channel),
  );
  return identityOf({
    family: FAMILY,
    modelNumber,
    brand: BRAND,
    // All models speak alike, so an unknown number is no reason to turn the computer away.
    model: MODELS.get(modelNumber) ?? 'Symbios',
    serial,
    firmware,
    supportsClockSet: true,
  });
}

/** The system may be asking for the passkey. Meanwhile a write hangs, or else goes unanswered. */
async function readFirstStatus(channel: Channel): Promise<Status> {
  let isTimeUp = false;
  const stopTimer = timeOut(channel.wire.timer, PAIRING_TIMEOUT_MS, () => (isTimeUp = true));
  const recover = async (): Promise<void> => {
    if (isTimeUp) throw new Fault('no-answer', 'Nothing came in the time allowed for pairing');
  };
  const tries = PAIRING_TIMEOUT_MS / REPLY_TIMEOUT_MS;
  return channel
    .persist(READ_STATUS, () => askStatus(channel), { tries, recover })
    .finally(stopTimer);
}

async function askStatus(channel: Channel): Promise<Status> {
  const body = acceptedBody(READ_STATUS, await channel.ask(READ_STATUS));
  const status = body.part(0, STATUS.shortestSize);
  return {
    modelNumber: status.u8(STATUS.model),
    serial: String(status.u32le(STATUS.serial)),
    firmware: status.slice(STATUS.firmware, 3).join('.'),
    batteryVolts: status.u16le(STATUS.batteryMv) / 1000 || null,
  };
}

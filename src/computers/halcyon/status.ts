import type { Identity } from '@/models/device';
import { Fault } from '@/models/fault';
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
  identity: Identity;
  batteryVolts: number | null;
}

export function readStatus(channel: Channel): Promise<Status> {
  return channel.persist(() => askStatus(channel));
}

/** The system may be asking for the passkey. Meanwhile a write hangs, or else goes unanswered. */
export function readFirstStatus(channel: Channel): Promise<Status> {
  const { timer } = channel.wire;
  const deadline = timer.now() + PAIRING_TIMEOUT_MS;
  return channel.needingMtu(STATUS_MTU, (tries = PAIRING_TIMEOUT_MS / REPLY_TIMEOUT_MS) =>
    channel.persist(async () => {
      if (timer.now() < deadline) return askStatus(channel);
      throw new Fault('no-answer', 'Nothing came in the time allowed for pairing');
    }, tries),
  );
}

async function askStatus(channel: Channel): Promise<Status> {
  const body = acceptedBody(READ_STATUS, await channel.ask(READ_STATUS));
  const status = body.part(0, STATUS.shortestSize);
  const modelNumber = status.u8(STATUS.model);
  const model = MODELS.get(modelNumber);
  if (!model) throw new Fault('unsupported-model', `${BRAND} model ${modelNumber} is unknown`);
  const serial = String(status.u32le(STATUS.serial));
  const identity = identityOf({
    family: FAMILY,
    modelNumber,
    brand: BRAND,
    model,
    serial,
    firmware: status.slice(STATUS.firmware, 3).join('.'),
    supportsClockSet: true,
  });
  return { identity, batteryVolts: status.u16le(STATUS.batteryMv) / 1000 || null };
}

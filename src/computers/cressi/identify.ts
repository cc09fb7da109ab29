import type { Identity } from '@/models/device';
import { Fault } from '@/models/fault';
import { ByteReader } from '@/wire/byteReader';
import { joinBytes } from '@/wire/bytes';
import type { Characteristic } from '@/wire/gatt';
import { retry } from '@/wire/retry';
import type { Wire } from '@/wire/wire';

import { identityOf } from '../identity';
import { NAMEPLATE } from './formats';
import { FIRMWARE, NAMEPLATE_TAIL, SERIAL_AND_MODEL } from './gatt';
import { BRAND, FAMILY, MODELS } from './models';

function readValue(wire: Wire, characteristic: Characteristic, size: number): Promise<Uint8Array> {
  return retry({ tries: 3, on: ['bad-reply'] }, async () => {
    const value = await wire.read(characteristic);
    if (value.length === size) return value;
    throw new Fault('bad-reply', `A part of the nameplate has ${value.length} bytes, not ${size}`);
  });
}

export function readSerialAndModel(wire: Wire): Promise<Uint8Array> {
  return readValue(wire, SERIAL_AND_MODEL, 5);
}

/** All of it is read even for a computer met before: an update can change the log's format. */
export async function readNameplate(wire: Wire): Promise<ByteReader> {
  const values = [
    await readSerialAndModel(wire),
    await readValue(wire, FIRMWARE, 2),
    await readValue(wire, NAMEPLATE_TAIL, 2),
  ];
  return new ByteReader(joinBytes(values), 'reply');
}

export function toIdentity(nameplate: ByteReader): Identity {
  const modelNumber = nameplate.u8(NAMEPLATE.model);
  // The firmware alone decides how the log is read.
  const model = MODELS.get(modelNumber) ?? `Model ${modelNumber}`;
  const serial = String(nameplate.u32le(NAMEPLATE.serial));
  return identityOf({
    family: FAMILY,
    modelNumber,
    brand: BRAND,
    model,
    serial,
    firmware: (nameplate.u16le(NAMEPLATE.firmware) / 100).toFixed(2),
    supportsClockSet: false,
  });
}

import type { Identity } from '@/models/device';
import type { ByteReader } from '@/wire/byteReader';
import { textOf } from '@/wire/bytes';
import { retry } from '@/wire/retry';
import { PAIRING_TIMEOUT_MS } from '@/wire/wire';

import type { DriverContext } from '../family';
import { identityOf } from '../identity';
import type { Channel } from './channel';
import { BRAND, FAMILY, modelByName } from './models';

const GREETED = { serial: 0x10, serialEnd: 0x20, firmware: 0x20, firmwareEnd: 0x24 };
const TRIES = 3;
// One computer can show under two models' names, so the key leaves the model out.
const ANY_MODEL = 'eon';

export async function identify(channel: Channel, context: DriverContext): Promise<Identity> {
  // The first greeting can wait on the system's passkey dialog, or be lost in it.
  const greeted = await retry({ tries: TRIES, recover: () => channel.waitForQuiet() }, () =>
    channel.greet(PAIRING_TIMEOUT_MS / TRIES),
  );
  const serial = serialOf(greeted);
  const firmware = firmwareOf(greeted);
  const parts = { family: FAMILY, brand: BRAND, serial, firmware, supportsClockSet: true };
  return identityOf({ ...parts, ...modelOf(serial, context) }, ANY_MODEL);
}

/** As text: twelve digits are too many for 32 bits. */
export function serialOf({ bytes }: ByteReader): string {
  return /\d+/.exec(textOf(bytes.subarray(GREETED.serial, GREETED.serialEnd)))?.[0] ?? '0';
}

function firmwareOf(greeted: ByteReader): string | null {
  if (greeted.length < GREETED.firmwareEnd) return null;
  const at = GREETED.firmware;
  return [greeted.u8(at), greeted.u8(at + 1), greeted.u16le(at + 2)].join('.');
}

/** Only the name tells the model. Android can cut an EON Steel Black's down to "EON Steel". */
function modelOf(
  serial: string,
  { advertisedName, remembered }: DriverContext,
): Pick<Identity, 'modelNumber' | 'model'> {
  const named = modelByName(advertisedName.trim());
  const saved = remembered.find((identity) => identity.serial === serial);
  if (saved?.model.startsWith(named?.product ?? '')) {
    return { modelNumber: saved.modelNumber, model: saved.model };
  }
  return { modelNumber: named?.number ?? 0, model: named?.product ?? 'EON' };
}

import { ByteReader } from '@/wire/byteReader';
import { bytesToHex } from '@/wire/bytes';

import { atomIdentity, requireModel } from '../atom/models';
import { walkLogbook } from '../atom/ringWalk';
import type { Driver, DriverContext } from '../family';
import { gainAdmission } from './admission';
import { Channel, OUTCOME, request } from './channel';
import { Flash } from './flash';
import { openLogbook } from './logbook';
import { FAMILY, MODELS } from './models';

const WAKE = request('wake', 0x22, [0, 0, 0, 0, 0x0c]);
const UNLOCK = 0x97;
const WAKE_REPLY = { size: 16, modelAt: 12 };
const CALIBRATION_SERIAL = { at: 12, size: 3 };

/** No command is known for keeping these computers awake, or for leaving them. */
export async function openDriver({ wire, pairing }: DriverContext): Promise<Driver> {
  const channel = await Channel.open(wire);
  await gainAdmission(channel, pairing);
  const woken = await channel.withRetries(() =>
    channel.expect(WAKE, OUTCOME.finished, WAKE_REPLY.size),
  );
  const modelNumber = new ByteReader(woken, 'reply').u16be(WAKE_REPLY.modelAt);
  const model = requireModel(MODELS, modelNumber, 'unsupported-model');
  const unlock = request('unlock', UNLOCK, model.unlockWith);
  await channel.withRetries(() => channel.expect(unlock, OUTCOME.goOn));
  const flash = new Flash(channel);
  const identity = atomIdentity(FAMILY, model, await readSerial(flash), null);

  return {
    identity: () => identity,
    isSameComputer: async () => (await readSerial(flash)) === identity.serial,
    walk: async (visitor) => walkLogbook(await openLogbook(flash, model), visitor),
  };
}

/** BCD, with the lowest digits first. */
async function readSerial(flash: Flash): Promise<string> {
  const digits = (await flash.calibration()).slice(CALIBRATION_SERIAL.at, CALIBRATION_SERIAL.size);
  return bytesToHex(digits.slice().reverse());
}

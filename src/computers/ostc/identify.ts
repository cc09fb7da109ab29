import type { Identity } from '@/models/device';
import { ByteReader } from '@/wire/byteReader';

import type { DriverContext } from '../family';
import { identityOf } from '../identity';
import { withRetries, type Channel, type Command } from './channel';
import { firmwareText, readFirmware } from './firmware';
import { BRAND, FAMILY, lineOf, modelNumberOf, productOf, type Hardware } from './models';

const IDENTITY = { serial: 0, firmware: 2, customText: 4, size: 64 } as const;
const HARDWARE = { code: 1, model: 4, size: 5 } as const;

/** The serial and the firmware. The owner's text behind them, often a phone number, is dropped. */
async function readIdentity(channel: Channel): Promise<ByteReader> {
  const answer = await withRetries(() =>
    channel.demand({ command: 'identity', answer: (read) => read(IDENTITY.size) }),
  );
  return new ByteReader(answer.slice(0, IDENTITY.customText), 'reply');
}

function serialOf(answer: ByteReader): string {
  return String(answer.u16le(IDENTITY.serial));
}

export async function readSerial(channel: Channel): Promise<string> {
  return serialOf(await readIdentity(channel));
}

async function readHardware(channel: Channel): Promise<Hardware> {
  const ask = (command: Command, size: number): Promise<Uint8Array | null> =>
    withRetries(() => channel.exchange({ command, answer: (read) => read(size) }));
  const whole = await ask('hardware and model', HARDWARE.size);
  if (whole) return { code: whole[HARDWARE.code], statedModel: whole[HARDWARE.model] };
  return { code: (await ask('hardware', 1))?.[0] ?? 0, statedModel: 0 };
}

export async function identify(channel: Channel, context: DriverContext): Promise<Identity> {
  const hardware = await readHardware(channel);
  const answer = await readIdentity(channel);
  const modelNumber = modelNumberOf(hardware);
  channel.line = lineOf(modelNumber);
  const firmware = readFirmware(answer, IDENTITY.firmware, channel.line);
  return identityOf(
    {
      family: FAMILY,
      modelNumber,
      brand: BRAND,
      model: productOf(hardware, context.advertisedName, firmware.major),
      serial: serialOf(answer),
      firmware: firmwareText(firmware),
      supportsClockSet: true,
    },
    firmware.line,
  );
}

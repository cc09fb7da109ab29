import type { Identity } from '@/models/device';
import { Fault } from '@/models/fault';
import { nullOn, REPLY_FAULTS_OR_REFUSAL } from '@/wire/retry';

import { identityOf } from '../identity';
import type { Channel } from './channel';

export const FAMILY = 'seac';
export const BRAND = 'Seac';
export const MODEL = 'Tablet';

const TABLET = 16;
const HARDWARE = { model: 0x04, serial: 0x10 };
const SOFTWARE = { firmware: 0x14 };

export async function identify(channel: Channel): Promise<Identity> {
  const serial = await readSerial(channel);
  const software = await nullOn(REPLY_FAULTS_OR_REFUSAL, channel.softwareBlock());
  return identityOf({
    family: FAMILY,
    modelNumber: TABLET,
    brand: BRAND,
    model: MODEL,
    serial,
    firmware: software && firmwareText(software.u32le(SOFTWARE.firmware)),
    supportsClockSet: false,
  });
}

/** Seac's other models answer this too, but download by other commands. */
export async function readSerial(channel: Channel): Promise<string> {
  const block = await channel.hardwareBlock();
  const model = block.u32le(HARDWARE.model);
  if (model !== TABLET) throw new Fault('unsupported-model', `Seac model ${model} is no Tablet`);
  return String(block.u32le(HARDWARE.serial)).padStart(6, '0');
}

/** 1000070 is 1.00.070. The grouping is a guess: nobody has reported what the screen shows. */
function firmwareText(number: number): string {
  const minor = String(Math.floor(number / 1000) % 1000).padStart(2, '0');
  return `${Math.floor(number / 1_000_000)}.${minor}.${String(number % 1000).padStart(3, '0')}`;
}

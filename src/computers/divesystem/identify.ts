import type { Identity } from '@/models/device';

import { identityOf } from '../identity';
import type { Channel } from './channel';
import { productOf } from './models';

export const FAMILY = 'divesystem';

const IDENTIFY = { model: 0, firmware: 2, serial: 6 };

interface Identification {
  identity: Identity;
  firmwareNumber: number;
}

export async function identify(channel: Channel, tries?: number): Promise<Identification> {
  const data = await channel.identify(tries);
  const modelNumber = data.u16le(IDENTIFY.model);
  const firmwareNumber = data.u32le(IDENTIFY.firmware);
  const serial = String(data.u32le(IDENTIFY.serial)).padStart(6, '0');
  const identity = identityOf({
    family: FAMILY,
    modelNumber,
    ...productOf(modelNumber),
    serial,
    firmware: firmwareText(firmwareNumber),
    supportsClockSet: true,
  });
  return { identity, firmwareNumber };
}

/** 40126016 is 4.1.26/016. */
function firmwareText(number: number): string {
  const version = [1e7, 1e5, 1e3].map((unit) => Math.floor(number / unit) % 100).join('.');
  return `${version}/${String(number % 1000).padStart(3, '0')}`;
}

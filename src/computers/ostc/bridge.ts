import type { PacketSource, WriteTarget } from '@/wire/gatt';
import type { PacketQueue } from '@/wire/packetQueue';
import type { Wire } from '@/wire/wire';

import { Credits } from './credits';

interface RadioModule {
  service: string;
  dataOut: string;
  dataIn: string;
  creditsOut: string;
  creditsIn: string;
  needsCredits: boolean;
}

/** Telit's and u-blox's. Either can be in any model. */
export const RADIO_MODULES: readonly RadioModule[] = [
  {
    service: '0000fefb-0000-1000-8000-00805f9b34fb',
    dataOut: '00000001-0000-1000-8000-008025000000',
    dataIn: '00000002-0000-1000-8000-008025000000',
    creditsOut: '00000003-0000-1000-8000-008025000000',
    creditsIn: '00000004-0000-1000-8000-008025000000',
    needsCredits: true,
  },
  {
    service: '2456e1b9-26e2-8f83-e744-f34f01e9d701',
    dataOut: '2456e1b9-26e2-8f83-e744-f34f01e9d703',
    dataIn: '2456e1b9-26e2-8f83-e744-f34f01e9d703',
    creditsOut: '2456e1b9-26e2-8f83-e744-f34f01e9d704',
    creditsIn: '2456e1b9-26e2-8f83-e744-f34f01e9d704',
    needsCredits: false,
  },
];

/** The serial line to the computer, through its radio module. */
export interface Bridge {
  target: WriteTarget;
  input: PacketQueue;
  /** Null for a u-blox module that offers none. It works without, though it may lose bytes. */
  credits: Credits | null;
}

export async function openBridge(wire: Wire): Promise<Bridge> {
  const radio = wire.pickService(...RADIO_MODULES);
  const { service } = radio;
  const moduleGrants: PacketSource = { service, uuid: radio.creditsIn, mode: 'indicate' };
  // Decided beforehand, since on a phone a subscription that fails ends the link.
  const offersCredits = wire
    .properties(moduleGrants)
    .some((property) => property === 'indicate' || property === 'notify');
  const credits =
    radio.needsCredits || offersCredits
      ? new Credits(wire, { service, uuid: radio.creditsOut, withResponse: true })
      : null;
  // The module insists on this subscription, though our few bytes never use its grants up.
  if (credits) await wire.listen(moduleGrants);
  const input = await wire.listen({ service, uuid: radio.dataIn, mode: 'notify' }, () =>
    credits?.spend(),
  );
  await credits?.topUp();
  return { target: { service, uuid: radio.dataOut, withResponse: false }, input, credits };
}

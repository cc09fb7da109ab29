import { isFault } from '@/models/fault';
import type { PacketSource, WriteTarget } from '@/wire/gatt';
import type { PacketQueue } from '@/wire/packetQueue';
import { nullOn } from '@/wire/retry';
import type { Wire } from '@/wire/wire';

import { Credits, GATT_FAILURES } from './credits';

const READY_TIMEOUT_MS = 300;

interface RadioModule {
  service: string;
  dataOut: string;
  dataIn: string;
  creditsOut: string;
  creditsIn: string;
  creditsMode: PacketSource['mode'];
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
    creditsMode: 'indicate',
    needsCredits: true,
  },
  {
    service: '2456e1b9-26e2-8f83-e744-f34f01e9d701',
    dataOut: '2456e1b9-26e2-8f83-e744-f34f01e9d703',
    dataIn: '2456e1b9-26e2-8f83-e744-f34f01e9d703',
    creditsOut: '2456e1b9-26e2-8f83-e744-f34f01e9d704',
    creditsIn: '2456e1b9-26e2-8f83-e744-f34f01e9d704',
    creditsMode: 'notify',
    needsCredits: false,
  },
];

/** The serial line to the computer, through its radio module. */
export interface Bridge {
  target: WriteTarget;
  input: PacketQueue;
  /** Null if they could not be set up: a u-blox module works without, though it may lose bytes. */
  credits: Credits | null;
}

export async function openBridge(wire: Wire): Promise<Bridge> {
  const radio = wire.pickService(...RADIO_MODULES);
  const { service } = radio;
  let credits: Credits | null = new Credits(wire, {
    service,
    uuid: radio.creditsOut,
    withResponse: true,
  });

  function doWithoutCredits(error: unknown): null {
    if (radio.needsCredits || !isFault(error, ...GATT_FAILURES)) throw error;
    wire.note('going on without credits');
    return (credits = null);
  }

  const moduleGrants = await wire
    .listen({ service, uuid: radio.creditsIn, mode: radio.creditsMode })
    .catch(doWithoutCredits);
  const input = await wire.listen({ service, uuid: radio.dataIn, mode: 'notify' }, () =>
    credits?.spend(),
  );
  await credits?.topUp().catch(doWithoutCredits);
  // The module's first grant shows that it is ready. Our few bytes never use its grants up.
  if (moduleGrants) await nullOn(['no-answer'], moduleGrants.next(READY_TIMEOUT_MS));
  return { target: { service, uuid: radio.dataOut, withResponse: false }, input, credits };
}

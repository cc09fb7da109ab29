import type { ComputerStatus } from '@/computers/family';
import type { Device } from '@/models/device';

import type { Context } from './context';

/** The signal ends only the search: cutting the short read off would cost the link. */
export async function readDeviceStatus(
  { link, store }: Context,
  device: Device,
  signal?: AbortSignal,
): Promise<ComputerStatus> {
  await link.connect(device, signal);
  const { batteryVolts, clockDriftSec, ...computer } = await link.readStatus(device);
  await store.devices.refresh(computer);
  return { batteryVolts, clockDriftSec };
}

import type { ComputerStatus } from '@/computers/family';
import type { Device } from '@/models/device';

import type { Context } from './context';

/** Also takes over the firmware and the Bluetooth id that the computer shows. */
export async function readDeviceStatus(
  { link, store }: Context,
  device: Device,
  signal?: AbortSignal,
): Promise<ComputerStatus> {
  const { batteryVolts, batteryPct, clockDriftSec, ...computer } = await link.readStatus(
    device,
    signal,
  );
  await store.devices.refresh(computer);
  return { batteryVolts, batteryPct, clockDriftSec };
}

import type { Address, Device } from '@/models/device';

import { timestamp, type Context } from './context';

/** Connects to a computer from the scan and saves it. A known serial gives the existing device. */
export async function pair(
  { link, store, timer }: Context,
  { bleId, advertisedName }: Address,
  signal?: AbortSignal,
): Promise<{ device: Device; isNew: boolean }> {
  const computer = await link.connect({ bleId, advertisedName }, signal);
  return store.devices.add(computer, timestamp(timer));
}

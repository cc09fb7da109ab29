import type { ReachedComputer, Target } from '@/computers/diveComputerLink';
import type { Device } from '@/models/device';

import { timestamp, type Context } from './context';

/** Connects to a computer from the scan, and reads who it is. Only an access code is kept. */
export function meet(
  { link }: Context,
  { bleId, advertisedName, family }: Target,
  signal?: AbortSignal,
): Promise<ReachedComputer> {
  return link.connect({ bleId, advertisedName, family }, signal);
}

/** A known serial gives the existing device. */
export function addDevice(
  { store, timer }: Context,
  computer: ReachedComputer,
  name?: string,
): Promise<{ device: Device; isNew: boolean }> {
  return store.devices.add(computer, timestamp(timer), name);
}

/** Both steps, with the name that would be offered. */
export async function pair(
  context: Context,
  target: Target,
  signal?: AbortSignal,
): Promise<{ device: Device; isNew: boolean }> {
  return addDevice(context, await meet(context, target, signal));
}

/** The link goes too: it would admit us again without the access code that is forgotten here. */
export async function removeDevice({ link, store }: Context, device: Device): Promise<void> {
  await store.devices.remove(device.id);
  void link.release(device.key);
}

/** Undoes `meet`, for a computer that the diver does not add after all. */
export function decline({ link, store }: Context, computer: ReachedComputer): Promise<void> {
  void link.release(computer.key);
  return store.devices.forgetAccessCode(computer.advertisedName);
}

import type { Address } from '@/models/device';
import { cancelled, stopIfCancelled, type Fault } from '@/models/fault';
import type { Radio } from '@/wire/gatt';
import { timeOut, type Cancel, type Timer } from '@/wire/timer';

import type { Family } from '../family';
import type { Scanner } from './scanner';

const SEARCH_MS = 8000;
// How long a namesake waits for the saved id to show itself.
const NAMESAKE_MS = 1500;

export interface Whereabouts {
  /** Best first. Only a connection can tell which of them is the computer. */
  addresses: Address[];
  /** False if the only address is the saved one, on trust. */
  isSeen: boolean;
  scanFault: Fault | null;
}

interface Parts {
  radio: Radio;
  scanner: Scanner;
  timer: Timer;
}

/** Android often cannot connect by id without a fresh advertisement, and some ids rotate. */
export async function locate(
  parts: Parts,
  family: Family,
  saved: Address,
  signal: AbortSignal | undefined,
): Promise<Whereabouts> {
  const { ids, scanFault } = await listen(parts, saved, signal);
  if (ids.length === 0) {
    const held = await parts.radio.connectedDevices(family.services);
    const isLikely = held.filter(
      ({ bleId, cachedName }) => bleId === saved.bleId || cachedName === saved.advertisedName,
    );
    ids.push(...isLikely.map(({ bleId }) => bleId));
  }
  const addresses = (ids.length > 0 ? ids : [saved.bleId])
    .sort((a, b) => Number(b === saved.bleId) - Number(a === saved.bleId))
    .map((bleId) => ({ bleId, advertisedName: saved.advertisedName }));
  return { addresses, isSeen: ids.length > 0, scanFault };
}

function listen(
  { scanner, timer }: Parts,
  saved: Address,
  signal: AbortSignal | undefined,
): Promise<{ ids: string[]; scanFault: Fault | null }> {
  return new Promise((resolve, reject) => {
    stopIfCancelled(signal);
    const ids = new Set<string>();
    let stopTimer: Cancel | undefined;
    const finish = (scanFault: Fault | null = null): void => {
      stopScan();
      stopTimer?.();
      signal?.removeEventListener('abort', onAbort);
      resolve({ ids: [...ids], scanFault });
    };
    const finishIn = (ms: number): void => {
      stopTimer?.();
      stopTimer = timeOut(timer, ms, finish);
    };
    const onAbort = (): void => {
      reject(cancelled());
      finish();
    };
    const stopScan = scanner.start({
      onStart: () => finishIn(SEARCH_MS),
      // So many scans have just run that the system knows the id, if the computer is there.
      onWait: () => finish(),
      onSighting({ bleId, name }) {
        if (bleId !== saved.bleId && name !== saved.advertisedName) return;
        if (ids.size === 0) finishIn(NAMESAKE_MS);
        ids.add(bleId);
        if (bleId === saved.bleId) finish();
      },
      onFault: finish,
    });
    signal?.addEventListener('abort', onAbort);
  });
}

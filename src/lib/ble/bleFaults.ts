import type { BleError } from 'react-native-ble-plx';

import { Fault, type FaultKind } from '@/models/fault';
import type { RadioState } from '@/wire/gatt';

const KINDS: Partial<Record<number, FaultKind>> = {
  100: 'bluetooth-unsupported',
  101: 'permission-denied',
  102: 'bluetooth-off',
  302: 'service-missing',
  404: 'service-missing',
  601: 'location-off',
};
// Timed out, could not start, write failed, read failed.
const OPERATION_FAILURES = [3, 4, 401, 402];
// Insufficient authentication or encryption. Android also drops a link with status 5.
const ATT_PAIRING_FAILURES = [5, 15];
const IOS_PAIRING_REMOVED = 14;

/** `Unknown` and `Resetting` are missing: they pass. */
export const RADIO_STATES: Partial<Record<string, RadioState>> = {
  PoweredOn: 'ready',
  PoweredOff: 'bluetooth-off',
  Unauthorized: 'permission-denied',
  Unsupported: 'bluetooth-unsupported',
};

export function toBleFault(error: unknown, otherwise: FaultKind): Fault {
  const { errorCode, attErrorCode, iosErrorCode } = error as BleError;
  const isPairing =
    ATT_PAIRING_FAILURES.includes(attErrorCode ?? 0) ||
    Number(iosErrorCode) === IOS_PAIRING_REMOVED;
  return new Fault(isPairing ? 'stale-pairing' : (KINDS[errorCode] ?? otherwise), codesOf(error));
}

/** Whether only that one read or write failed, and not the link under it. */
export function isOperationFailure(error: unknown): boolean {
  return OPERATION_FAILURES.includes((error as BleError).errorCode);
}

/** The library's own message holds the computer's address, which stays out of the log. */
export function codesOf(error: unknown): string {
  const { errorCode, attErrorCode, iosErrorCode, androidErrorCode } = error as BleError;
  const status = attErrorCode ?? iosErrorCode ?? androidErrorCode ?? 'none';
  return `Bluetooth error ${errorCode}, status ${status}`;
}

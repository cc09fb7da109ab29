import { Fault } from './fault';

/** Who a computer says it is. */
export interface Identity {
  /** Stays the same through firmware updates and Bluetooth ids, and differs between computers. */
  key: string;
  family: string;
  modelNumber: number;
  brand: string;
  model: string;
  serial: string;
  firmware: string | null;
  supportsClockSet: boolean;
}

/** How a computer shows in a scan. The id is only a hint: it can rotate, or belong to a clip. */
export interface Address {
  bleId: string;
  advertisedName: string;
}

export interface Device extends Identity, Address {
  id: string;
  customName: string;
  lastFingerprint: string | null;
  lastDownloadAt: string | null;
  createdAt: string;
  diveCount: number;
}

export function fullModelName({ brand, model }: Pick<Identity, 'brand' | 'model'>): string {
  return `${brand} ${model}`;
}

export const MAX_NAME_LENGTH = 40;

export function isValidDeviceName(name: string): boolean {
  const length = [...name.trim()].length;
  return length >= 1 && length <= MAX_NAME_LENGTH;
}

export function cleanDeviceName(name: string): string {
  // SQLite's bindings end a text at its first NUL, and no control character belongs in a name.
  const clean = name.replace(/\p{Cc}/gu, ' ').trim();
  if (isValidDeviceName(clean)) return clean;
  throw new Fault('bad-name', `A name has 1 to ${MAX_NAME_LENGTH} characters`);
}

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

// SQLite's bindings end a text at its first NUL, and no control character belongs in a name.
const BLANKS = /[\p{Cc}\s\u2800]+/gu;
const DIRECTION_MARKS = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const UNSEEN = /\p{Default_Ignorable_Code_Point}/gu;

function tidied(name: string): string {
  return name.replace(DIRECTION_MARKS, '').replace(BLANKS, ' ').trim();
}

/** Equal for two names that a diver could not tell apart in a list. */
function looksOf(name: string): string {
  return tidied(name.replace(UNSEEN, '')).normalize('NFKC').toLowerCase();
}

export type NameProblem = 'empty' | 'long' | 'taken';

/** `taken` holds the names of the other devices. */
export function nameProblem(name: string, taken: readonly string[]): NameProblem | null {
  if (!/[\p{L}\p{N}\p{P}\p{S}]/u.test(looksOf(name))) return 'empty';
  if ([...tidied(name)].length > MAX_NAME_LENGTH) return 'long';
  return taken.map(looksOf).includes(looksOf(name)) ? 'taken' : null;
}

export function cleanDeviceName(name: string, taken: readonly string[]): string {
  const problem = nameProblem(name, taken);
  if (problem) throw new Fault('bad-name', `The name is ${problem}`);
  return tidied(name);
}

/** The wanted name, with a number behind it if another device has it. */
export function freeName(wanted: string, taken: readonly string[]): string {
  for (let number = 1; ; number++) {
    const suffix = number === 1 ? '' : ` (${number})`;
    const name = [...tidied(wanted)].slice(0, MAX_NAME_LENGTH - suffix.length).join('') + suffix;
    if (!nameProblem(name, taken)) return tidied(name);
  }
}

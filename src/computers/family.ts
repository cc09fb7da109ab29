import type { Identity } from '@/models/device';
import type { RecordedDive } from '@/models/dive';
import type { Wire } from '@/wire/wire';

import type { DiveOrder, DiveVisitor } from './diveVisitor';

/** One protocol, with every model that speaks it. See docs/architecture.md for adding one. */
export interface Family {
  id: string;
  /** The rows of Supported Devices. */
  products: readonly Product[];
  /** The makers' Bluetooth computers that it cannot read, for Supported Devices to say so. */
  unreadable?: readonly Pick<Product, 'brand' | 'model'>[];
  order: DiveOrder;
  /** True if two dives can share both fingerprint and tiebreaker: one match then stops no walk. */
  hasWeakIdentity?: boolean;
  /** For finding a computer that the system has already connected. */
  services: readonly string[];
  /** Those that nothing else uses: advertised under a new name, they still name the brand. */
  ownServices?: readonly string[];
  /** What Device Info can read from that model. Left out, it is nothing. */
  reports?(modelNumber: number): readonly ('battery' | 'clock')[];
  /** Whether a download works at an MTU of 23, for phones whose link dies at a larger one. */
  worksAtSmallestMtu(advertisedName: string): boolean;
  /** The name is trimmed, but in the case that it was advertised in. */
  recognise(advertisedName: string): NameMatch | null;
  /** Subscribes, shakes hands and identifies the computer. */
  open(context: DriverContext): Promise<Driver>;
  /** Pure. A record that is cut short or garbled throws a `bad-record`. */
  parse(record: Uint8Array, context: ParseContext): RecordedDive;
}

export interface Product {
  brand: string;
  model: string;
  supportsClockSet: boolean;
  /** Where the computer has no radio of its own. */
  needs?: 'clip' | 'interface';
}

export interface NameMatch {
  /** What the scan shows, such as "Shearwater Perdix 2". */
  label: string;
  /** False for a known dive computer that cannot be downloaded. */
  isSupported: boolean;
  /** How many characters of the name the rule pins down. Between families the longest wins. */
  matchedLength: number;
}

export interface ParseContext {
  modelNumber: number;
  /** For a log in bare UTC only: the offset, in minutes, to give that instant. */
  assumeOffsetMin(utcSec: number): number;
}

export interface DriverContext {
  wire: Wire;
  advertisedName: string;
  /** Computers met before under this name. Once the serial matches, the rest need not be read. */
  remembered: readonly Identity[];
  pairing: Pairing;
}

/** For a protocol with a PIN of its own. */
export interface Pairing {
  accessCode: Uint8Array | null;
  /** Asks the diver for the digits on the computer's screen. No timer runs meanwhile. */
  askPin(lastWasWrong: boolean): Promise<string>;
  keepAccessCode(code: Uint8Array): Promise<void>;
}

/** One connection to one computer. The link calls it one job at a time. */
export interface Driver {
  /** Read again after each job, so a driver may leave the firmware until it is needed. */
  identity(): Identity;
  /** Asks the computer for its serial again, before a link that has been idle is reused. */
  isSameComputer(): Promise<boolean>;
  /** Shows the visitor the dives, in the family's order. It can be called again on the same link. */
  walk(visitor: DiveVisitor): Promise<void>;
  /** For Device Info. Absent where neither battery nor clock can be read. */
  readStatus?(): Promise<ComputerStatus>;
  /** Called only if the identity allows it. A refusal throws a `clock-refused`. */
  setClock?(): Promise<ClockOutcome>;
  /** Sent while the link is idle. */
  keepAlive?: { everyMs: number; send(): Promise<void> };
  /** Best effort, before any disconnect: also after a Cancel or a fault in mid-exchange. */
  goodbye?(): Promise<void>;
}

export interface ComputerStatus {
  batteryVolts: number | null;
  batteryPct?: number | null;
  /** What the computer's clock shows less what the phone's shows. */
  clockDriftSec: number | null;
}

/**
 * `set-in-nearest-zone`: the wall time is right, but the computer lacks the phone's zone.
 * `unconfirmed`: the time was sent to a model that never answers.
 */
export type ClockOutcome = 'set' | 'set-in-nearest-zone' | 'unconfirmed';

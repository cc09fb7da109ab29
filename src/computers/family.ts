import type { Identity } from '@/models/device';
import type { RecordedDive } from '@/models/dive';
import type { DiveEntry } from '@/models/fingerprint';
import type { Wire } from '@/wire/wire';

/** One protocol, with every model that speaks it. See docs/architecture.md for adding one. */
export interface Family {
  id: string;
  /** The rows of Supported Devices. */
  products: readonly Product[];
  /** For finding a computer that the system has already connected. */
  services: readonly string[];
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
  /** Shows the visitor the dives, newest first. It can be called again on the same link. */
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
  /** What the computer's clock shows less what the phone's shows. */
  clockDriftSec: number | null;
}

/** `set-in-nearest-zone`: the wall time is right, but the computer lacks the phone's zone. */
export type ClockOutcome = 'set' | 'set-in-nearest-zone';

export type Verdict = 'fetch' | 'pass' | 'stop';

/** The caller's side of a walk. */
export interface DiveVisitor {
  /** Ask once a dive, in the computer's own order, newest first. After `stop`, ask no more. */
  decide(entry: DiveEntry): Verdict;
  /**
   * Runs the transfer of a wanted dive and keeps the record. The transfer does its own retries.
   * If it throws `dive-gone` or `dive-damaged`, the dive is counted and the walk goes on. The walk
   * can also go on after a transfer that ran out of retries, so the next must get back in step.
   */
  take(entry: DiveEntry, transfer: () => Promise<Uint8Array>): Promise<void>;
  /** Counts a listed dive that cannot even be asked for. */
  miss(reason: 'dive-gone' | 'dive-damaged'): void;
  /** Says that the walk ends at a fault which may hide older dives. */
  leaveUnfinished(): void;
  /** 0 to 1. Cheap, and it may go backwards: the caller smooths it. */
  progress(fraction: number): void;
}

import type { Address, Identity } from '@/models/device';
import type { Fault } from '@/models/fault';
import type { PermissionOptions, RadioState } from '@/wire/gatt';
import type { Cancel } from '@/wire/timer';

import type { MemoryReading } from './diveVisitor';
import type { ClockOutcome, ComputerStatus } from './family';

/** With a key, it is a saved computer: it is looked for first, and no other will do. */
export interface Target extends Address {
  key?: string;
  /** Left out, the advertised name must tell it. */
  family?: string;
}

export type ReachedComputer = Identity & Address;

export interface NearbyComputer extends Address {
  family: string;
  label: string;
  isSupported: boolean;
  rssi: number | null;
}

/** Anything else in range that has a name. It may be a dive computer that we do not know. */
export interface OtherDevice {
  name: string;
  services: readonly string[];
}

export interface Scan {
  /** `waiting`: the system allows no new scan yet. */
  state: 'scanning' | 'waiting' | 'timed-out' | 'failed' | Exclude<RadioState, 'ready'>;
  /** In the order found. */
  computers: NearbyComputer[];
  others: OtherDevice[];
  waitSec: number;
  fault: Fault | null;
}

/**
 * The app's one way to a dive computer. Jobs run one at a time and share one connection, which any
 * of them opens if need be. They reject with a `Fault`, at once if cancelled before their turn.
 */
export interface DiveComputerLink {
  scan(listener: (scan: Scan) => void, options?: PermissionOptions): Cancel;
  connect(target: Target, signal?: AbortSignal): Promise<ReachedComputer>;
  readMemory(
    target: Target,
    reading: MemoryReading,
    signal?: AbortSignal,
  ): Promise<ReachedComputer>;
  /** The signal ends only the search: cutting the short read off would cost the link. */
  readStatus(target: Target, signal?: AbortSignal): Promise<ReachedComputer & ComputerStatus>;
  /** Cancelled once the time is on its way, it rejects with `clock-unknown`. */
  writeClock(target: Target, signal?: AbortSignal): Promise<ClockOutcome>;
  /** Says goodbye and closes the connection, unless a job is using it. */
  disconnect(): Promise<void>;
  /** Closes the connection after the jobs that are under way, if it is that computer's. */
  release(key: string): Promise<void>;
  connectionLog(): string;
}

/** What the link needs to have remembered from earlier connections. */
export interface ComputerMemory {
  identitiesNamed(advertisedName: string): Promise<Identity[]>;
  accessCode(advertisedName: string): Promise<Uint8Array | null>;
  keepAccessCode(advertisedName: string, code: Uint8Array): Promise<void>;
}

export interface PinRequest {
  label: string;
  lastWasWrong: boolean;
  /** Aborts when the answer is no longer wanted. */
  signal: AbortSignal;
}

/** Rejects with `cancelled` if the diver declines. */
export type AskPin = (request: PinRequest) => Promise<string>;

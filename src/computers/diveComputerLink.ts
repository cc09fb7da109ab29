import type { Address, Identity } from '@/models/device';
import type { Fault } from '@/models/fault';
import type { RadioState } from '@/wire/gatt';
import type { Cancel } from '@/wire/timer';

import type { MemoryReading } from './diveVisitor';
import type { ClockOutcome, ComputerStatus } from './family';

/** With a key, it is a saved computer: it is looked for first, and no other will do. */
export interface Target extends Address {
  key?: string;
}

export type ReachedComputer = Identity & Address;

export interface NearbyComputer extends Address {
  label: string;
  isSupported: boolean;
  rssi: number | null;
}

export interface Scan {
  state: 'scanning' | 'timed-out' | 'failed' | Exclude<RadioState, 'ready'>;
  /** In the order found. */
  computers: NearbyComputer[];
  fault: Fault | null;
}

/**
 * The app's one way to a dive computer. Jobs run one at a time and share one connection, which any
 * of them opens if need be. They reject with a `Fault`.
 */
export interface DiveComputerLink {
  scan(listener: (scan: Scan) => void): Cancel;
  connect(target: Target, signal?: AbortSignal): Promise<ReachedComputer>;
  readMemory(
    target: Target,
    reading: MemoryReading,
    signal?: AbortSignal,
  ): Promise<ReachedComputer>;
  readStatus(target: Target): Promise<ReachedComputer & ComputerStatus>;
  writeClock(target: Target): Promise<ClockOutcome>;
  /** Says goodbye and closes the connection, unless a job is using it. */
  disconnect(): Promise<void>;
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

import { digest } from './digest';

/** A dive as the computer lists it, before its record is read. */
export interface DiveEntry {
  /** The maker's identifier bytes, in lower-case hex. Often only a time or a counter. */
  fingerprint: string;
  /**
   * What else the index says of the dive, such as its duration and depth, to tell apart two dives
   * with one fingerprint. It must not hold anything that can change later: a slot, a firmware
   * version, a number that the diver can edit.
   */
  tiebreaker: string;
}

export function entryKey({ fingerprint, tiebreaker }: DiveEntry): string {
  return `${fingerprint}/${tiebreaker}`;
}

/** For a dive whose fingerprint another dive of the same computer already has. */
export function distinctFingerprint({ fingerprint, tiebreaker }: DiveEntry): string {
  return `${fingerprint}-${digest(tiebreaker)}`;
}

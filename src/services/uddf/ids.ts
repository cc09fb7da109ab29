import { digest } from '@/models/digest';
import type { Dive } from '@/models/dive';

/** The same in every export, since an importer keeps it to recognise the dive. */
export function diveKey({ source, fingerprint }: Dive): string {
  // Two computers can share a fingerprint.
  return digest(`${source.key}\n${fingerprint}`);
}

export function cellId(position: number): string {
  return `cell-${position + 1}`;
}

export function gaslessTankId(position: number): string {
  return `tank-${position + 1}`;
}

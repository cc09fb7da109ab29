import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';

/** Sixteen hex digits that stay the same for the same text. */
export function digest(text: string): string {
  return bytesToHex(sha256(text).subarray(0, 8));
}

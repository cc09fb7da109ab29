import { sha1 } from '@noble/hashes/legacy';

import { readComputerKey } from '@/models/computerKey';
import { fullModelName } from '@/models/device';
import type { Dive, DiveSource } from '@/models/dive';
import { bytesToHex, hexToBytes } from '@/wire/bytes';

// All three have the form of Subsurface's own downloads. Where they agree with one, Subsurface
// keeps one profile; otherwise the dive shows two computers.

export function modelText({ brand, model }: DiveSource): string {
  return fullModelName({ brand: brand.replace(/ \(.*\)/, ''), model });
}

export function serialText({ key, serial }: DiveSource): string | null {
  if (!serial) return null;
  const { family } = readComputerKey(key);
  if (family === 'shearwater') return serial.toLowerCase();
  if (family === 'oceanic') return serial.padStart(6, '0');
  return (family === 'mares' ? serial.slice(-6) : serial).replace(/^0+(?=.)/, '');
}

export function diveIdText({ fingerprint }: Dive): string {
  const [makersOwn] = fingerprint.split('-');
  return bytesToHex(sha1(hexToBytes(makersOwn)).slice(0, 4).reverse());
}

import type { Identity } from '@/models/device';

/**
 * Stored dives are tied to the key, so its form must never change. A family whose model number can
 * change with the firmware gives something steadier as the kind.
 */
export function identityOf(
  parts: Omit<Identity, 'key'>,
  kind: number | string = parts.modelNumber,
): Identity {
  return { key: `${parts.family}:${kind}:${parts.serial}`, ...parts };
}

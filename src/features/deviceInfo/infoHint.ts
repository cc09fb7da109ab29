import { familyById } from '@/computers/catalog';
import { i18n } from '@/lib/i18n';
import type { Identity } from '@/models/device';

/** Promises only what Device Info can do with that model. */
export function infoHint({ family, modelNumber, supportsClockSet }: Identity): string {
  const reports = familyById(family).reports?.(modelNumber) ?? [];
  const hasClock = supportsClockSet || reports.includes('clock');
  if (reports.includes('battery'))
    return i18n.t(`device.infoHints.${hasClock ? 'both' : 'battery'}`);
  return i18n.t(`device.infoHints.${hasClock ? 'clock' : 'neither'}`);
}

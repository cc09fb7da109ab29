import { i18n } from '@/lib/i18n';
import { dateOf, timeOf } from '@/models/wallClock';
import type { ExportResult } from '@/services/export/exportDives';
import type { ExportFormat } from '@/services/export/formats';
import { sendDives, type Destination } from '@/stores/exporting';
import { showToast } from '@/stores/toast';

import { toastFault } from '../faults/faultText';

function report({ file, writtenIds, leftOut }: ExportResult): void {
  if (file.savedAs) {
    const title = i18n.t('export.saved', { count: writtenIds.length });
    showToast({ tone: 'good', title, message: file.savedAs });
  }
  if (leftOut.length === 0) return;
  const names = leftOut.map(
    ({ startTime, deviceName }) => `${dateOf(startTime)} ${timeOf(startTime)} · ${deviceName}`,
  );
  showToast({
    tone: 'warn',
    title: i18n.t('export.leftOut', { count: leftOut.length }),
    message: [i18n.t('export.leftOutWhy', { count: leftOut.length }), ...names].join('\n'),
  });
}

export function exportAndReport(
  diveIds: readonly string[],
  format: ExportFormat,
  destination: Destination,
): Promise<void> {
  return sendDives(diveIds, format, destination).then(
    (result) => void (result && report(result)),
    toastFault,
  );
}

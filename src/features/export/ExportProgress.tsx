import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/Progress';
import { Sheet } from '@/components/Sheet';
import { cancelExport, useExporting } from '@/stores/exporting';

export function ExportProgress(): ReactElement | null {
  const { t } = useTranslation();
  const progress = useExporting((exporting) => exporting.progress);
  if (!progress) return null;
  return (
    <Sheet title={t('export.title', { count: progress.total })}>
      <ProgressBar label={t('export.writing')} percent={progress.percent} />
      <Button label={t('common.cancel')} kind="bordered" onPress={cancelExport} />
    </Sheet>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportButton } from './ExportButton';

export function ExportNewDives({ diveIds }: { diveIds: readonly string[] }): ReactElement | null {
  const { t } = useTranslation();
  if (diveIds.length === 0) return null;
  return (
    <ExportButton label={t('export.newDives', { count: diveIds.length })} diveIds={() => diveIds} />
  );
}

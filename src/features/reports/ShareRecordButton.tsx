import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';

import { useRecordSharing } from './useRecordSharing';

export function ShareRecordButton({ diveId }: { diveId: string }): ReactElement {
  const { t } = useTranslation();
  const sharing = useRecordSharing({ diveId }, 1);
  return <Button label={t('report.shareRecord', { count: 1 })} kind="plain" {...sharing} />;
}

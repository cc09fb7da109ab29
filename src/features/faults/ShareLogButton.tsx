import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { phone } from '@/lib/phone';
import { shareConnectionLog } from '@/services/phoneReports';
import { app } from '@/setup';
import { showToast } from '@/stores/toast';

import { useSharing, type Sharing } from '../reports/useSharing';

export function useLogSharing(): Sharing {
  const { t } = useTranslation();
  return useSharing(async () => {
    if (app().link.connectionLog() !== '') return shareConnectionLog(app(), phone.description);
    showToast({ tone: 'warn', title: t('report.noLog'), message: t('report.noLogAdvice') });
  });
}

export function ShareLogButton(): ReactElement {
  const { t } = useTranslation();
  return <Button label={t('report.shareLog')} kind="plain" {...useLogSharing()} />;
}

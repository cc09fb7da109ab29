import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { phone } from '@/lib/phone';
import { shareConnectionLog } from '@/services/connectionLog';
import { app } from '@/setup';

import { toastFault } from './faultText';

export function ShareLogButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      label={t('download.shareLog')}
      kind="plain"
      onPress={() => shareConnectionLog(app(), phone.description).catch(toastFault)}
    />
  );
}

import { router } from 'expo-router';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyPage } from '@/components/EmptyPage';
import { PageTitle } from '@/components/Page';
import { guardTaps } from '@/stores/tapGuard';

function goToDevices(): void {
  router.navigate('/devices');
  // "Add device" is in the same place there.
  guardTaps();
}

export function NoDives(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <PageTitle title={t('dives.title')} subtitle={t('dives.emptySubtitle')} />
      <EmptyPage icon={Waves} title={t('dives.emptyTitle')} message={t('dives.emptyMessage')}>
        <Button label={t('dives.goToDevices')} onPress={goToDevices} />
      </EmptyPage>
    </>
  );
}

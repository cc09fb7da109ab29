import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyPage } from '@/components/EmptyPage';
import { TabHeader } from '@/components/Header';
import { PageTitle, ScrollPage } from '@/components/Page';
import { DeviceCard } from '@/features/devices/DeviceCard';
import { useLibrary } from '@/stores/library';

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation();
  const devices = useLibrary((library) => library.devices);
  const add = (
    <Button label={t('devices.add')} icon={Plus} onPress={() => router.navigate('/scan')} />
  );
  return (
    <ScrollPage header={<TabHeader />}>
      <PageTitle title={t('devices.title')} subtitle={t('devices.subtitle')} />
      {devices.length === 0 ? (
        <EmptyPage icon={Watch} title={t('devices.emptyTitle')} message={t('devices.emptyMessage')}>
          {add}
        </EmptyPage>
      ) : (
        <>
          <View className="gap-2.5">
            {devices.map((device) => (
              <DeviceCard key={device.id} device={device} />
            ))}
          </View>
          {add}
        </>
      )}
    </ScrollPage>
  );
}

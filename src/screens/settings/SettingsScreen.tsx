import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '@/components/Card';
import { TabHeader } from '@/components/Header';
import { PageTitle, ScrollPage } from '@/components/Page';
import { Row } from '@/components/Row';
import { ExportSettings } from '@/features/settings/ExportSettings';
import { UnitSettings } from '@/features/settings/UnitSettings';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollPage header={<TabHeader />}>
      <PageTitle title={t('settings.title')} subtitle={t('settings.subtitle')} />
      <UnitSettings />
      <ExportSettings />
      <Group title={t('settings.more')}>
        <Row
          icon={Watch}
          title={t('supported.title')}
          subtitle={t('supported.hint')}
          onPress={() => router.navigate('/supported')}
        />
        <Row
          icon={ShieldCheck}
          title={t('about.title')}
          subtitle={t('about.hint')}
          onPress={() => router.navigate('/about')}
        />
      </Group>
    </ScrollPage>
  );
}

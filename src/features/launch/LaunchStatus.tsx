import Database from 'lucide-react-native/icons/database';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyPage } from '@/components/EmptyPage';
import { TabHeader } from '@/components/Header';
import { ScrollPage } from '@/components/Page';
import { ProgressBar } from '@/components/Progress';
import { Text } from '@/components/Text';
import { launch, useLaunch } from '@/stores/launch';

import { faultText } from '../faults/faultText';

/** In place of the app, until its dives can be shown. */
export function LaunchStatus(): ReactElement {
  const { t } = useTranslation();
  const status = useLaunch();
  return (
    <ScrollPage header={<TabHeader />}>
      {status.state === 'reparsing' && (
        <View className="grow justify-center gap-3">
          <ProgressBar
            label={t('launch.reparsing')}
            percent={Math.floor((100 * status.done) / status.total)}
          />
          <Text tone="muted">{t('launch.reparsingWhy')}</Text>
        </View>
      )}
      {status.state === 'failed' && (
        <EmptyPage
          icon={Database}
          title={t('launch.failed')}
          message={`${t('launch.untouched')} ${faultText(status.fault.kind).message}`}
        >
          <Button label={t('common.retry')} onPress={launch} />
          <Text look="small" tone="muted" className="text-center" selectable>
            {status.fault.message}
          </Text>
        </EmptyPage>
      )}
    </ScrollPage>
  );
}

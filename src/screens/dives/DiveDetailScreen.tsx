import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { BackHeader } from '@/components/Header';
import { Notice } from '@/components/Notice';
import { PageTitle, ScrollPage } from '@/components/Page';
import { Text } from '@/components/Text';
import { DiveFacts } from '@/features/diveDetail/DiveFacts';
import { DiveFigures } from '@/features/diveDetail/DiveFigures';
import { GasFacts } from '@/features/diveDetail/GasFacts';
import { meaningful } from '@/features/diveDetail/meaningful';
import { confirmAndDelete } from '@/features/diveList/confirmAndDelete';
import { ExportButton } from '@/features/export/ExportButton';
import { FaultNotice } from '@/features/faults/FaultNotice';
import { ProfileChart } from '@/features/profile/ProfileChart';
import { useAttempt } from '@/hooks/useAttempt';
import { goBack } from '@/lib/navigation';
import { dateOf, timeOf } from '@/models/wallClock';
import { loadDive } from '@/stores/library';

export function DiveDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { result: found, fault } = useAttempt(() => loadDive(id).then(meaningful));
  const number = found?.dive.number;
  const header = (
    <BackHeader title={number ? t('detail.numbered', { number }) : t('detail.title')} />
  );
  if (!found)
    return <ScrollPage header={header}>{fault && <FaultNotice kind={fault.kind} />}</ScrollPage>;
  const { dive, profile } = found;
  return (
    <ScrollPage header={header}>
      <PageTitle
        title={dateOf(dive.startTime)}
        subtitle={`${timeOf(dive.startTime)} · ${dive.source.name}`}
      />
      {dive.isStartTimeGuessed && (
        <Notice tone="warn" title={t('detail.guessedDate')} message={t('detail.guessedDateWhy')} />
      )}
      <DiveFigures dive={dive} />
      {profile.tSec.length > 0 ? (
        <ProfileChart dive={dive} profile={profile} />
      ) : (
        <Card>
          <Text tone="muted" className="py-6 text-center">
            {t('chart.noSamples')}
          </Text>
        </Card>
      )}
      <View className="flex-row flex-wrap gap-3">
        <ExportButton label={t('export.standard')} diveIds={() => [id]} />
        <Button
          label={t('common.delete')}
          icon={Trash}
          kind="risky"
          className="grow"
          onPress={async () => (await confirmAndDelete([id])) && goBack()}
        />
      </View>
      <DiveFacts dive={dive} profile={profile} />
      <GasFacts dive={dive} />
    </ScrollPage>
  );
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { BackHeader } from '@/components/Header';
import { Notice } from '@/components/Notice';
import { PageTitle, ScrollPage } from '@/components/Page';
import { Text } from '@/components/Text';
import { breaksOff } from '@/features/diveDetail/breaksOff';
import { DiveFacts } from '@/features/diveDetail/DiveFacts';
import { DiveFigures } from '@/features/diveDetail/DiveFigures';
import { GasFacts } from '@/features/diveDetail/GasFacts';
import { meaningful } from '@/features/diveDetail/meaningful';
import { DeleteButton } from '@/features/diveList/DeleteButton';
import { ExportButton } from '@/features/export/ExportButton';
import { FaultNotice } from '@/features/faults/FaultNotice';
import { ProfileChart } from '@/features/profile/ProfileChart';
import { ShareRecordButton } from '@/features/reports/ShareRecordButton';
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
  const deleteButton = <DeleteButton diveIds={() => [id]} onDeleted={goBack} />;
  if (fault?.kind === 'bad-record') {
    return (
      <ScrollPage header={header}>
        <Notice tone="danger" title={t('detail.damaged')} message={t('detail.damagedAdvice')} />
        <View className="flex-row">{deleteButton}</View>
        <ShareRecordButton diveId={id} />
      </ScrollPage>
    );
  }
  if (!found) {
    return <ScrollPage header={header}>{fault && <FaultNotice kind={fault.kind} />}</ScrollPage>;
  }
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
      {breaksOff(dive, profile) && (
        <Notice tone="warn" title={t('detail.brokenOff')} message={t('detail.brokenOffWhy')} />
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
        {deleteButton}
      </View>
      <DiveFacts dive={dive} profile={profile} />
      <GasFacts dive={dive} />
      <ShareRecordButton diveId={id} />
    </ScrollPage>
  );
}

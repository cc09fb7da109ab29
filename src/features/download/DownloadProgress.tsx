import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ProgressBar, Spinner } from '@/components/Progress';
import { Text } from '@/components/Text';
import type { DownloadSession } from '@/models/download';

const STAGES = ['connecting', 'reading', 'parsing', 'saving'] as const;

export function DownloadProgress({ session }: { session: DownloadSession }): ReactElement {
  const { t } = useTranslation();
  const { newCount, skippedCount, readCount, totalCount, secondsLeft, progressPct } = session;
  const counts = t('download.counts', { newCount, skippedCount });
  const readOf = session.state === 'reading' && totalCount ? { readCount, totalCount } : null;
  const timeLeft =
    secondsLeft !== null &&
    (secondsLeft < 60
      ? t('download.secondsLeft')
      : t('download.minutesLeft', { count: Math.round(secondsLeft / 60) }));
  const current = STAGES.findIndex((stage) => stage === session.state);
  return (
    <>
      <Card>
        <View className="gap-3 py-4">
          {STAGES.map((stage, position) => (
            <View key={stage} className="flex-row items-center gap-3">
              <View className="h-6 w-6 items-center justify-center">
                {position < current && <Icon of={Check} tone="goodInk" />}
                {position === current && <Spinner />}
                {position > current && <Icon of={Circle} tone="edge" size={16} />}
              </View>
              <Text
                look={position === current ? 'control' : 'body'}
                tone={position > current ? 'muted' : 'ink'}
                testID={`stage-${stage}`}
                aria-selected={position === current}
              >
                {t(`download.stages.${stage}`)}
              </Text>
            </View>
          ))}
        </View>
      </Card>
      <View className="gap-2">
        <ProgressBar label={readOf ? t('download.readOf', readOf) : counts} percent={progressPct} />
        {(readOf || timeLeft) && (
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text look="small" tone="muted">
              {readOf ? counts : ''}
            </Text>
            <Text look="small" tone="muted">
              {timeLeft || ''}
            </Text>
          </View>
        )}
      </View>
      <Text look="small" tone="muted">
        {t('download.keepOpen')}
      </Text>
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import type { Dive } from '@/models/dive';

export function DiveFigures({ dive }: { dive: Dive }): ReactElement {
  const { t } = useTranslation();
  const { measure, duration } = useFormat();
  const figures = [
    [t('detail.maxDepth'), measure('depth', dive.maxDepthM)],
    [t('detail.duration'), duration(dive.durationSec)],
    [t('detail.avgDepth'), dive.avgDepthM !== null && measure('depth', dive.avgDepthM)],
    [t('detail.minTemp'), dive.minTempC !== null && measure('temperature', dive.minTempC)],
  ] as const;
  return (
    <Card>
      <View className="flex-row flex-wrap gap-y-3 py-4">
        {figures.map(
          ([label, value]) =>
            value && (
              <View key={label} accessible className="w-1/2 pr-2">
                <Text look="small" tone="muted">
                  {label}
                </Text>
                <Text look="heading">{value}</Text>
              </View>
            ),
        )}
      </View>
    </Card>
  );
}

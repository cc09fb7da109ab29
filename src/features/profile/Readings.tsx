import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { usePalette } from '@/hooks/usePalette';
import { useRoom } from '@/hooks/useRoom';

import type { Reading } from './useReadings';

const ROOM_FOR = { twoColumns: 260, threeColumns: 385 };

export function Readings({ readings }: { readings: Reading[] }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const room = useRoom();
  if (readings.length === 0) {
    return (
      <Text look="small" tone="muted" className="text-center">
        {t('chart.hint')}
      </Text>
    );
  }
  const width =
    room < ROOM_FOR.twoColumns ? 'w-full' : room < ROOM_FOR.threeColumns ? 'w-1/2' : 'w-1/3';
  return (
    <View testID="readings" className="flex-row flex-wrap gap-y-2">
      {readings.map(({ label, colour, text }) => (
        <View key={label} className={`${width} pr-1`}>
          <Text look="small" style={{ color: palette[colour] }}>
            {label}
          </Text>
          <Text look="control">{text ?? t('chart.noValue')}</Text>
        </View>
      ))}
    </View>
  );
}

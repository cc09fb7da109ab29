import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Timer from 'lucide-react-native/icons/timer';
import Waves from 'lucide-react-native/icons/waves';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { useRoom } from '@/hooks/useRoom';
import type { Dive } from '@/models/dive';

const ROOM_FOR = { twoColumns: 300, largeValues: 375 };

export function DiveFigures({ dive }: { dive: Dive }): ReactElement {
  const { t } = useTranslation();
  const { measure, duration } = useFormat();
  const room = useRoom();
  const { maxDepthM, durationSec, avgDepthM, minTempC } = dive;
  const figures = (
    [
      [ArrowDownToLine, t('detail.maxDepth'), measure('depth', maxDepthM)],
      [Timer, t('detail.duration'), duration(durationSec)],
      [Waves, t('detail.avgDepth'), avgDepthM !== null && measure('depth', avgDepthM)],
      [Thermometer, t('detail.minTemp'), minTempC !== null && measure('temperature', minTempC)],
    ] as const
  ).filter(([, , value]) => value);
  const columns = room < ROOM_FOR.twoColumns ? 1 : 2;
  return (
    <Card>
      <View className="flex-row flex-wrap">
        {figures.map(([icon, label, value], position) => (
          <View
            key={label}
            accessible
            className={`grow border-line py-3 ${position >= columns ? 'border-t' : ''}`}
            style={{ flexBasis: `${100 / columns}%` }}
          >
            <View
              className={`items-center gap-0.5 border-line ${position % columns ? 'border-l' : ''}`}
            >
              <View className="flex-row items-center gap-1.5">
                <Icon of={icon} size={18} />
                <Text look={room < ROOM_FOR.largeValues ? 'strong' : 'heading'} className="shrink">
                  {value}
                </Text>
              </View>
              <Text look="small" tone="muted" className="text-center">
                {label}
              </Text>
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}

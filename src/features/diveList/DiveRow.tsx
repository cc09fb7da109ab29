import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Timer from 'lucide-react-native/icons/timer';
import Unlink from 'lucide-react-native/icons/unlink';
import Watch from 'lucide-react-native/icons/watch';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable as PlainPressable, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';

import { Figure } from '@/components/Figure';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Tick } from '@/components/Tick';
import { useFormat } from '@/hooks/useFormat';
import { feelLongPress, feelTick } from '@/lib/haptics';
import type { DiveListItem } from '@/models/dive';
import { dateOf, timeOf } from '@/models/wallClock';
import { toggleTick, useSelection } from '@/stores/selection';

// Seconds matter on a freedive, and are noise beyond this.
const LONGEST_WITH_SECONDS = 600;

interface Props {
  dive: DiveListItem;
  onOpen(dive: DiveListItem): void;
  onMenu(dive: DiveListItem): void;
}

/** It watches only its own tick, so ticking a row redraws no other. */
export const DiveRow = memo(function DiveRow({ dive, onOpen, onMenu }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isSelecting = useSelection((selection) => selection.isActive);
  const isTicked = useSelection((selection) => selection.ticked.has(dive.id));
  const { startTime, durationSec, deviceId, deviceName } = dive;
  const shown = {
    date: dateOf(startTime),
    time: timeOf(startTime),
    depth: format.measure('depth', dive.maxDepthM),
    duration: format.duration(
      durationSec < LONGEST_WITH_SECONDS ? durationSec : Math.round(durationSec / 60) * 60,
    ),
    device: deviceId ? deviceName : t('dives.removedDevice', { name: deviceName }),
  };

  const common = {
    testID: 'dive-row',
    'aria-label': t('dives.rowLabel', shown),
    style: { marginBottom: 10 },
  };
  const card = ({ pressed }: { pressed: boolean }): ReactElement => (
    <View
      className={`flex-row items-center gap-3 rounded-row border p-3.5 ${isTicked ? 'border-link' : 'border-line'} ${isTicked || pressed ? 'bg-tint' : 'bg-card'}`}
    >
      {isSelecting && <Tick isOn={isTicked} />}
      <View className="flex-1 gap-1.5">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text look="strong">{shown.date}</Text>
          <Text tone="muted">{shown.time}</Text>
        </View>
        <View className="flex-row flex-wrap gap-x-3.5 gap-y-1">
          <Figure icon={ArrowDownToLine} value={shown.depth} />
          <Figure icon={Timer} value={shown.duration} />
          <Figure icon={deviceId ? Watch : Unlink} value={shown.device} />
        </View>
      </View>
      {!isSelecting && <Icon of={ChevronRight} tone="muted" size={18} />}
    </View>
  );

  // gesture-handler's Pressable takes no taps in the browser unless its role is that of a button.
  if (isSelecting) {
    const tick = (): void => {
      feelTick();
      toggleTick(dive.id);
    };
    return (
      <PlainPressable {...common} role="checkbox" aria-checked={isTicked} onPress={tick}>
        {card}
      </PlainPressable>
    );
  }

  const open = (): void => onOpen(dive);
  const openMenu = (): void => {
    feelLongPress();
    onMenu(dive);
  };
  return (
    <Pressable
      {...common}
      role="button"
      accessibilityActions={[
        { name: 'activate' },
        { name: 'longpress', label: t('dives.moreActions') },
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        nativeEvent.actionName === 'activate' ? open() : openMenu()
      }
      onPress={open}
      onLongPress={openMenu}
    >
      {card}
    </Pressable>
  );
});

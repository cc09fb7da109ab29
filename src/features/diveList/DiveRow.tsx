import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Timer from 'lucide-react-native/icons/timer';
import Unlink from 'lucide-react-native/icons/unlink';
import Watch from 'lucide-react-native/icons/watch';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Figure } from '@/components/Figure';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Tick } from '@/components/Tick';
import { useFormat } from '@/hooks/useFormat';
import { feelLongPress, feelTick } from '@/lib/haptics';
import type { DiveListItem } from '@/models/dive';
import { dateOf, timeOf } from '@/models/wallClock';
import { tickUpTo, toggleTicks, useSelection } from '@/stores/selection';
import { guardTaps } from '@/stores/tapGuard';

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
  const { number, startTime, durationSec, deviceId, deviceName } = dive;
  const shown = {
    date: dateOf(startTime),
    time: timeOf(startTime),
    depth: format.measure('depth', dive.maxDepthM),
    duration: format.duration(
      durationSec < LONGEST_WITH_SECONDS ? durationSec : Math.round(durationSec / 60) * 60,
    ),
    device: deviceId ? deviceName : t('dives.removedDevice', { name: deviceName }),
  };

  function press(): void {
    if (!isSelecting) return onOpen(dive);
    feelTick();
    toggleTicks([dive.id]);
  }

  function hold(): void {
    feelLongPress();
    // Or a browser would take the lifting of the finger for a tap.
    guardTaps();
    if (isSelecting) tickUpTo(dive.id);
    else onMenu(dive);
  }

  const longPress = Gesture.LongPress().runOnJS(true).withTestId(`hold-${dive.id}`).onStart(hold);
  const frame = isTicked ? 'border-link bg-tint' : 'border-line bg-card';
  return (
    <GestureDetector gesture={longPress} touchAction="manipulation">
      <Pressable
        testID="dive-row"
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelecting ? isTicked : undefined}
        aria-label={t(number === null ? 'dives.rowLabel' : 'dives.numberedRowLabel', {
          ...shown,
          number,
        })}
        accessibilityActions={[
          { name: 'longpress', label: t(isSelecting ? 'selection.range' : 'dives.moreActions') },
        ]}
        onAccessibilityAction={hold}
        onPress={press}
        className={`mb-2.5 flex-row items-center gap-3 rounded-row border p-3.5 active:bg-tint ${frame}`}
      >
        {isSelecting && <Tick isOn={isTicked} />}
        <View className="flex-1 gap-1.5">
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <Text look="strong">{shown.date}</Text>
            <Text tone="muted" className="grow">
              {shown.time}
            </Text>
            {number !== null && (
              <Text look="label" tone="muted">
                {t('dives.number', { number })}
              </Text>
            )}
          </View>
          <View className="flex-row flex-wrap gap-x-3.5 gap-y-1">
            <Figure icon={ArrowDownToLine} value={shown.depth} />
            <Figure icon={Timer} value={shown.duration} />
            <Figure icon={deviceId ? Watch : Unlink} value={shown.device} />
          </View>
        </View>
        {!isSelecting && (
          // As wide as a tick, so that the row wraps alike and keeps its height in select mode.
          <View className="w-6 items-end">
            <Icon of={ChevronRight} tone="muted" size={18} />
          </View>
        )}
      </Pressable>
    </GestureDetector>
  );
});

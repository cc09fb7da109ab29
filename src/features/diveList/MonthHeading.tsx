import dayjs from 'dayjs';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/Text';
import { Tick } from '@/components/Tick';
import { feelTick } from '@/lib/haptics';
import { toggleTicks, useSelection } from '@/stores/selection';

import type { Month } from './byMonth';

// As high in select mode as out of it, so that no row moves when it opens.
const FRAME = 'min-h-11 flex-row items-center gap-3';

export const MonthHeading = memo(function MonthHeading({ id, diveIds }: Month): ReactElement {
  const { t } = useTranslation();
  const isSelecting = useSelection((selection) => selection.isActive);
  const tickedCount = useSelection(({ ticked }) => diveIds.filter((d) => ticked.has(d)).length);
  const name = dayjs(id).format('MMMM YYYY');
  const count = t('dives.count', { count: diveIds.length });
  const label = `${name}, ${count}`;
  const words = (
    <View className="flex-1 flex-row flex-wrap items-baseline justify-between gap-x-2">
      <Text look="control">{name}</Text>
      <Text look="small" tone="muted">
        {count}
      </Text>
    </View>
  );

  if (!isSelecting) {
    return (
      <View accessible role="heading" aria-label={label} className={`${FRAME} px-1`}>
        {words}
      </View>
    );
  }

  const isOn = tickedCount === diveIds.length || (tickedCount > 0 && 'mixed');
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isOn}
      className={`${FRAME} pl-[15px] pr-1 active:opacity-60`}
      onPress={() => {
        feelTick();
        toggleTicks(diveIds);
      }}
    >
      <Tick isOn={isOn} />
      {words}
    </Pressable>
  );
});

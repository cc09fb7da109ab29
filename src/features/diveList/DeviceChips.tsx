import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Chip } from '@/components/Chip';
import { filterDives, useLibrary } from '@/stores/library';

export function DeviceChips(): ReactElement {
  const { t } = useTranslation();
  const { devices, dives, filter } = useLibrary();
  const chips: { deviceId: string | null; label: string }[] = devices
    .filter((device) => device.diveCount > 0)
    .map((device) => ({ deviceId: device.id, label: device.customName }));
  if (dives.some((dive) => dive.deviceId === null)) {
    chips.push({ deviceId: null, label: t('dives.removedDevices') });
  }
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -20 }}
      contentContainerStyle={{ gap: 8, paddingHorizontal: 20 }}
    >
      <Chip
        role="radio"
        label={t('dives.allDevices')}
        isChosen={filter === 'all'}
        onPress={() => filterDives('all')}
      />
      {chips.map(({ deviceId, label }) => (
        <Chip
          key={deviceId ?? 'removed'}
          role="radio"
          label={label}
          isChosen={filter !== 'all' && filter.deviceId === deviceId}
          onPress={() => filterDives({ deviceId })}
        />
      ))}
    </ScrollView>
  );
}

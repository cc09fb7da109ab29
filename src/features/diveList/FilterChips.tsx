import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { filterDives, useLibrary, type DiveFilter } from '@/stores/library';

/** They wrap rather than scroll, so that the chosen one is never out of sight. */
export function FilterChips(): ReactElement {
  const { t } = useTranslation();
  const { devices, dives, lastDownloadedAt, filter: chosen } = useLibrary();
  const chips: { filter: DiveFilter; label: string }[] = [
    { filter: 'all', label: t('dives.allDevices') },
    { filter: { downloadedAt: lastDownloadedAt }, label: t('dives.lastDownload') },
    ...devices
      .filter((device) => device.diveCount > 0)
      .map((device) => ({ filter: { deviceId: device.id }, label: device.customName })),
  ];
  if (dives.some((dive) => dive.deviceId === null)) {
    chips.push({ filter: { deviceId: null }, label: t('dives.removedDevices') });
  }
  return (
    <View role="radiogroup" className="flex-row flex-wrap gap-x-2">
      {chips.map(({ filter, label }) => (
        <Chip
          key={JSON.stringify(filter)}
          role="radio"
          label={label}
          isChosen={JSON.stringify(filter) === JSON.stringify(chosen)}
          onPress={() => filterDives(filter)}
        />
      ))}
    </View>
  );
}

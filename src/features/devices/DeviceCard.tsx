import dayjs from 'dayjs';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Watch from 'lucide-react-native/icons/watch';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Captioned } from '@/components/Captioned';
import { Figure } from '@/components/Figure';
import { Icon, IconTile } from '@/components/Icon';
import { ROOM_FOR_ICON, useRoom } from '@/hooks/useRoom';
import { i18n } from '@/lib/i18n';
import { fullModelName, type Device } from '@/models/device';

export function lastDownloadText({ lastDownloadAt }: Device): string {
  if (!lastDownloadAt) return i18n.t('devices.neverDownloaded');
  return i18n.t('devices.lastDownload', { date: dayjs(lastDownloadAt).format('YYYY-MM-DD') });
}

export function DeviceCard({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation();
  const room = useRoom();
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate({ pathname: '/device/[id]', params: { id: device.id } })}
      className="gap-3 rounded-row border border-line bg-card p-3.5 active:bg-tint"
    >
      <View className="flex-row items-center gap-3">
        {room >= ROOM_FOR_ICON && <IconTile of={Watch} />}
        <Captioned look="strong" caption={fullModelName(device)} className="flex-1">
          {device.customName}
        </Captioned>
        <Icon of={ChevronRight} tone="muted" size={18} />
      </View>
      <View className="flex-row flex-wrap gap-x-3.5 gap-y-1">
        <Figure icon={Waves} value={t('dives.count', { count: device.diveCount })} />
        <Figure icon={CalendarCheck} value={lastDownloadText(device)} />
      </View>
    </Pressable>
  );
}

import { useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { BackHeader } from '@/components/Header';
import { HeaderButton } from '@/components/HeaderButton';
import { PageTitle, ScrollPage } from '@/components/Page';
import { DeviceActions } from '@/features/devices/DeviceActions';
import { lastDownloadText } from '@/features/devices/DeviceCard';
import { NameSheet } from '@/features/devices/NameSheet';
import { BacklogNotice } from '@/features/download/BacklogNotice';
import { DeviceReports } from '@/features/reports/DeviceReports';
import { fullModelName } from '@/models/device';
import { renameDevice, useLibrary } from '@/stores/library';

export function DeviceScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const device = useLibrary(({ devices }) => devices.find((saved) => saved.id === id));
  const [isRenaming, setIsRenaming] = useState(false);
  const endRenaming = (): void => setIsRenaming(false);
  const header = (
    <BackHeader title={t('device.title')}>
      {device && (
        <HeaderButton
          label={t('device.rename')}
          icon={Pencil}
          onPress={() => setIsRenaming(true)}
        />
      )}
    </BackHeader>
  );
  if (!device) return <ScrollPage header={header}>{null}</ScrollPage>;
  const dives = t('dives.count', { count: device.diveCount });
  return (
    <ScrollPage header={header}>
      <PageTitle title={device.customName} subtitle={`${dives} · ${lastDownloadText(device)}`} />
      <Group>
        <Fact label={t('device.model')} value={fullModelName(device)} />
        <Fact label={t('device.serial')} value={device.serial} />
        <Fact label={t('device.firmware')} value={device.firmware ?? t('common.notReported')} />
      </Group>
      <BacklogNotice device={device} />
      <DeviceActions device={device} />
      <DeviceReports device={device} />
      {isRenaming && (
        <NameSheet
          computer={device}
          firstName={device.customName}
          onSave={(name) => renameDevice(device.id, name).then(endRenaming)}
          onCancel={endRenaming}
        />
      )}
    </ScrollPage>
  );
}

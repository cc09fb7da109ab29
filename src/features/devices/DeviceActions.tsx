import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import Info from 'lucide-react-native/icons/info';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Captioned } from '@/components/Captioned';
import { Group } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { goBack } from '@/lib/navigation';
import type { Device } from '@/models/device';
import type { DownloadMode } from '@/models/download';
import { removeDevice } from '@/services/pairing';
import { app } from '@/setup';
import { confirm } from '@/stores/confirmation';
import { startDownload } from '@/stores/download';
import { refreshLibrary } from '@/stores/library';

import { DeviceInfoSheet } from '../deviceInfo/DeviceInfoSheet';
import { infoHint } from '../deviceInfo/infoHint';
import { toastFailure, toastFault } from '../faults/faultText';

export function DeviceActions({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation();
  const [showsInfo, setShowsInfo] = useState(false);
  const download = (mode: DownloadMode): void =>
    void startDownload(device.id, mode).catch(toastFault);

  async function remove(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('device.removeTitle', { name: device.customName }),
      message: t('device.removeMessage'),
      action: t('device.removeAction'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeDevice(app(), device)
      .then(refreshLibrary)
      .then(goBack, (error: unknown) => toastFailure(t('failed.remove'), error));
  }

  return (
    <>
      <Pressable
        role="button"
        onPress={() => download('smart')}
        className="flex-row items-center gap-4 rounded-card bg-accent px-5 py-4 active:opacity-80"
      >
        <Icon of={RefreshCw} tone="onFill" size={26} />
        <Captioned
          look="strong"
          tone="onFill"
          caption={t('device.smartHint')}
          captionTone="onFill"
          className="flex-1"
        >
          {t('device.smart')}
        </Captioned>
      </Pressable>
      <Group>
        <Row
          icon={HardDriveDownload}
          title={t('device.full')}
          subtitle={t('device.fullHint')}
          onPress={() => download('full')}
        />
        <Row
          icon={Info}
          title={t('device.info')}
          subtitle={infoHint(device)}
          onPress={() => setShowsInfo(true)}
        />
        <Row
          icon={Unlink}
          tone="dangerInk"
          title={t('device.remove')}
          subtitle={t('device.removeHint')}
          onPress={remove}
        />
      </Group>
      {showsInfo && <DeviceInfoSheet device={device} onClose={() => setShowsInfo(false)} />}
    </>
  );
}

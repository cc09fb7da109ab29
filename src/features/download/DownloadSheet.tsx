import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { isRunning, leavesDivesBehind } from '@/models/download';
import {
  cancelDownload,
  dismissDownload,
  saveWhatWasRead,
  startDownload,
  useDownload,
} from '@/stores/download';
import { useLibrary } from '@/stores/library';

import { viewDives } from '../diveList/viewDives';
import { ExportNewDives } from '../export/ExportNewDives';
import { FaultNotice } from '../faults/FaultNotice';
import { toastFault } from '../faults/faultText';
import { ShareLogButton } from '../faults/ShareLogButton';
import { DownloadOutcome } from './DownloadOutcome';
import { DownloadProgress } from './DownloadProgress';

export function DownloadSheet(): ReactElement | null {
  const { t } = useTranslation();
  const { session } = useDownload();
  const device = useLibrary(({ devices }) => devices.find(({ id }) => id === session?.deviceId));
  if (!session || !device) return null;
  const { deviceId, mode, state, error, newCount, unsavedCount } = session;

  if (isRunning(session)) {
    return (
      <Sheet title={t(`device.${mode}`)} subtitle={device.customName}>
        <DownloadProgress session={session} />
        <Button
          label={t('common.cancel')}
          kind="bordered"
          isDisabled={state === 'saving'}
          onPress={cancelDownload}
        />
      </Sheet>
    );
  }

  if (state === 'done') {
    const isIncomplete = leavesDivesBehind(session);
    const title =
      isIncomplete && newCount === 0
        ? t('download.incomplete')
        : t('download.done', { count: newCount });
    return (
      <Sheet title={title} subtitle={device.customName} onClose={dismissDownload}>
        <DownloadOutcome session={session} />
        {isIncomplete && (
          <Button
            label={t('download.fetchRest')}
            kind={newCount > 0 ? 'bordered' : 'filled'}
            onPress={() => startDownload(deviceId, 'smart').catch(toastFault)}
          />
        )}
        <ExportNewDives diveIds={session.newDiveIds} />
        {device.diveCount > 0 && (
          <Button
            label={t('download.viewDives')}
            kind={newCount > 0 || isIncomplete ? 'bordered' : 'filled'}
            onPress={() => {
              dismissDownload();
              viewDives(deviceId);
            }}
          />
        )}
      </Sheet>
    );
  }

  const title = t(error ? 'download.failed' : 'download.cancelled');
  return (
    <Sheet title={title} subtitle={device.customName} onClose={dismissDownload}>
      {error && <FaultNotice kind={error.kind} family={device.family} />}
      <Text tone="muted">
        {t('download.unchanged')}
        {unsavedCount > 0 && ` ${t('download.kept', { count: unsavedCount })}`}
      </Text>
      <Button
        label={t('common.retry')}
        onPress={() => startDownload(deviceId, mode).catch(toastFault)}
      />
      {unsavedCount > 0 && (
        <Button
          label={t('download.saveRead', { count: unsavedCount })}
          kind="bordered"
          onPress={() => saveWhatWasRead(deviceId, mode).catch(toastFault)}
        />
      )}
      {error && <ShareLogButton />}
    </Sheet>
  );
}

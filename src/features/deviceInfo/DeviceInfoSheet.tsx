import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Group } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { Waiting } from '@/components/Progress';
import { Sheet } from '@/components/Sheet';
import { useAttempt } from '@/hooks/useAttempt';
import type { Device } from '@/models/device';
import { readDeviceStatus } from '@/services/deviceStatus';
import { app } from '@/setup';
import { refreshLibrary } from '@/stores/library';

import { FaultNotice } from '../faults/FaultNotice';
import { ClockFacts } from './ClockFacts';
import { SetTime } from './SetTime';

export function DeviceInfoSheet({
  device,
  onClose,
}: {
  device: Device;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const reading = useAttempt((signal) =>
    readDeviceStatus(app(), device, signal).finally(refreshLibrary),
  );
  const { result: status, fault, again: readAgain } = reading;
  const volts = status?.batteryVolts?.toFixed(2);
  return (
    <Sheet title={t('device.info')} subtitle={device.customName} onClose={onClose}>
      <Group>
        <Fact label={t('device.serial')} value={device.serial} />
        <Fact label={t('device.firmware')} value={device.firmware ?? t('common.notReported')} />
        {status && (
          <Fact
            label={t('info.battery')}
            value={volts ? t('units.volts', { volts }) : t('common.notReported')}
          />
        )}
      </Group>
      {!status && !fault && <Waiting label={t('info.reading')} />}
      {status && <ClockFacts driftSec={status.clockDriftSec} />}
      {fault && <FaultNotice kind={fault.kind} family={device.family} />}
      {fault && <Button label={t('common.retry')} kind="bordered" onPress={readAgain} />}
      {device.supportsClockSet && <SetTime device={device} onSet={readAgain} />}
    </Sheet>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Group } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { Waiting } from '@/components/Progress';
import { Sheet } from '@/components/Sheet';
import type { ComputerStatus } from '@/computers/family';
import { useAttempt } from '@/hooks/useAttempt';
import { i18n } from '@/lib/i18n';
import type { Device } from '@/models/device';
import { readDeviceStatus } from '@/services/deviceStatus';
import { app } from '@/setup';
import { refreshLibrary } from '@/stores/library';

import { FaultNotice } from '../faults/FaultNotice';
import { ClockFacts } from './ClockFacts';
import { SetTime } from './SetTime';
import { useClockSetting } from './useClockSetting';

function batteryText({ batteryPct: percent = null, batteryVolts }: ComputerStatus): string {
  const readings = [
    percent === null ? [] : i18n.t('units.percent', { percent }),
    batteryVolts === null ? [] : i18n.t('units.volts', { volts: batteryVolts.toFixed(2) }),
  ];
  return readings.flat().join(' · ') || i18n.t('common.notReported');
}

export function DeviceInfoSheet({
  device,
  onClose,
}: {
  device: Device;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const reading = useAttempt(
    (signal) => readDeviceStatus(app(), device, signal).finally(refreshLibrary),
    onClose,
  );
  const { result: status, fault, again: readAgain } = reading;
  const setting = useClockSetting(device, readAgain);
  return (
    // A stray tap must not cut a clock write short.
    <Sheet
      title={t('device.info')}
      subtitle={device.customName}
      onClose={setting.cancel ? undefined : onClose}
      onBack={setting.cancel ?? onClose}
    >
      <Group>
        <Fact label={t('device.serial')} value={device.serial} />
        <Fact label={t('device.firmware')} value={device.firmware ?? t('common.notReported')} />
        {status && <Fact label={t('info.battery')} value={batteryText(status)} />}
      </Group>
      {!status && !fault && <Waiting label={t('info.reading')} />}
      {status && <ClockFacts driftSec={status.clockDriftSec} />}
      {fault && <FaultNotice kind={fault.kind} family={device.family} />}
      {fault && <Button label={t('common.retry')} kind="bordered" onPress={readAgain} />}
      {device.supportsClockSet && <SetTime setting={setting} />}
    </Sheet>
  );
}

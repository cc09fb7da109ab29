import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Device } from '@/models/device';
import { isFault } from '@/models/fault';
import { app } from '@/setup';
import { confirm } from '@/stores/confirmation';
import { showToast } from '@/stores/toast';

import { toastFailure, toastFault } from '../faults/faultText';

export interface ClockSetting {
  start(): void;
  /** There only while the clock is being set. */
  cancel?(): void;
}

export function useClockSetting(device: Device, onSet: () => void): ClockSetting {
  const { t } = useTranslation();
  const [running, setRunning] = useState<AbortController | null>(null);
  useEffect(() => () => running?.abort(), [running]);

  async function start(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('info.setTitle'),
      message: t('info.setMessage', { name: device.customName }),
      action: t('info.setTime'),
    });
    if (!isConfirmed) return;
    const job = new AbortController();
    setRunning(job);
    try {
      const outcome = await app().keepAwake(() => app().link.writeClock(device, job.signal));
      const title = t(`info.outcomes.${outcome}.title`);
      showToast(
        outcome === 'set'
          ? { tone: 'good', title }
          : { tone: 'warn', title, message: t(`info.outcomes.${outcome}.message`) },
      );
      onSet();
    } catch (error) {
      // These name the job themselves.
      if (isFault(error, 'clock-refused', 'clock-unknown', 'clock-unsupported')) toastFault(error);
      else toastFailure(t('failed.setTime'), error, device.family);
    }
    setRunning(null);
  }

  return { start, cancel: running ? () => running.abort() : undefined };
}

import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Section } from '@/components/Card';
import type { Device } from '@/models/device';
import { app } from '@/setup';
import { confirm } from '@/stores/confirmation';
import { showToast } from '@/stores/toast';

import { toastFault } from '../faults/faultText';

export function SetTime({ device, onSet }: { device: Device; onSet(): void }): ReactElement {
  const { t } = useTranslation();
  const [isBusy, setIsBusy] = useState(false);

  async function setTime(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('info.setTitle'),
      message: t('info.setMessage', { name: device.customName }),
      action: t('info.setTime'),
    });
    if (!isConfirmed) return;
    setIsBusy(true);
    try {
      const outcome = await app().link.writeClock(device);
      const title = t('info.set');
      showToast(
        outcome === 'set'
          ? { tone: 'good', title }
          : { tone: 'warn', title, message: t('info.zoneMissing') },
      );
      onSet();
    } catch (error) {
      toastFault(error, device.family);
    }
    setIsBusy(false);
  }

  return (
    <Section title={t('info.clock')}>
      <Button label={t('info.setTime')} icon={Clock} isBusy={isBusy} onPress={setTime} />
    </Section>
  );
}

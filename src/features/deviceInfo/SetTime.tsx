import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Section } from '@/components/Card';

import type { ClockSetting } from './useClockSetting';

export function SetTime({ setting }: { setting: ClockSetting }): ReactElement {
  const { t } = useTranslation();
  const { start, cancel } = setting;
  return (
    <Section title={t('info.clock')}>
      <Button label={t('info.setTime')} icon={Clock} isBusy={!!cancel} onPress={start} />
      {cancel && <Button label={t('common.cancel')} kind="bordered" onPress={cancel} />}
    </Section>
  );
}

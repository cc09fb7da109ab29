import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '@/components/Card';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Tick } from '@/components/Tick';
import type { Settings } from '@/models/settings';
import { changeSetting, useSettings } from '@/stores/settings';
import { showToast } from '@/stores/toast';

interface Props<Name extends keyof Settings> {
  setting: Name;
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  value: string;
  choices: { value: Settings[Name]; title: string; subtitle?: string }[];
}

/** A settings row that opens a sheet of its choices. */
export function ChoiceRow<Name extends keyof Settings>(props: Props<Name>): ReactElement {
  const { t } = useTranslation();
  const { setting, choices, ...row } = props;
  const current = useSettings((settings) => settings[setting]);
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  const sayUnsaved = (): void =>
    showToast({
      tone: 'danger',
      title: t('settings.unsaved'),
      message: t('settings.unsavedAdvice'),
    });
  return (
    <>
      <Row {...row} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={row.title} onClose={close}>
          <Group>
            {choices.map(({ value, title, subtitle }) => (
              <Row
                key={title}
                role="radio"
                aria-checked={value === current}
                title={title}
                subtitle={subtitle}
                trailing={<Tick isOn={value === current} />}
                onPress={() => changeSetting(setting, value).then(close, sayUnsaved)}
              />
            ))}
          </Group>
        </Sheet>
      )}
    </>
  );
}

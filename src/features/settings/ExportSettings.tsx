import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '@/components/Card';
import { useSettings } from '@/stores/settings';

import { ChoiceRow } from './ChoiceRow';

const NAMINGS = ['date', 'date-and-computer'] as const;

export function ExportSettings(): ReactElement {
  const { t } = useTranslation();
  const naming = useSettings((settings) => settings.fileNaming);
  return (
    <Group title={t('settings.export')}>
      <ChoiceRow
        setting="fileNaming"
        icon={FileText}
        title={t('settings.fileNaming')}
        value={t(`settings.namings.${naming}`)}
        choices={NAMINGS.map((value) => ({
          value,
          title: t(`settings.namings.${value}`),
          subtitle: t(`settings.namingExamples.${value}`),
        }))}
      />
    </Group>
  );
}

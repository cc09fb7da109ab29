import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '@/components/Card';
import { FILE_NAMINGS } from '@/models/settings';
import { nameExport } from '@/services/export/fileName';
import { useSettings } from '@/stores/settings';

import { ChoiceRow } from './ChoiceRow';

const TRIP = {
  count: 14,
  first: { startTime: '2025-03-14T09:30:00' },
  last: { startTime: '2025-03-19T14:10:00' },
};
const HOME_AGAIN = '2025-03-22T18:00:00';

export function ExportSettings(): ReactElement {
  const { t } = useTranslation();
  const naming = useSettings((settings) => settings.fileNaming);
  const example = { ...TRIP, computerName: t('fileNames.exampleComputer') };
  return (
    <Group title={t('settings.export')}>
      <ChoiceRow
        setting="fileNaming"
        icon={FileText}
        title={t('fileNames.title')}
        value={t(`fileNames.${naming}`)}
        choices={FILE_NAMINGS.map((value) => ({
          value,
          title: t(`fileNames.${value}`),
          subtitle: nameExport(example, value, HOME_AGAIN, 'uddf'),
        }))}
      />
    </Group>
  );
}

import { useTranslation } from 'react-i18next';

import { writeRawRecords, type RawRecordChoice } from '@/services/export/rawRecords';
import { app } from '@/setup';
import { confirm } from '@/stores/confirmation';

import { useSharing, type Sharing } from './useSharing';

/** No file is written until the diver has read what it holds. */
export function useRecordSharing(choice: RawRecordChoice, count: number): Sharing {
  const { t } = useTranslation();
  return useSharing(async () => {
    const isConfirmed = await confirm({
      title: t('report.recordTitle', { count }),
      message: t('report.recordWarning', { count }),
      action: t('report.recordAction'),
    });
    if (isConfirmed) await (await writeRawRecords(app(), choice)).share();
  });
}

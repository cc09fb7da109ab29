import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ProgressBar, Waiting } from '@/components/Progress';
import { Sheet } from '@/components/Sheet';
import { useDiveJob } from '@/stores/diveJob';

/** Covers every screen while an export or a delete of any size runs. */
export function ExportProgress(): ReactElement | null {
  const { t } = useTranslation();
  const job = useDiveJob((state) => state.job);
  if (!job) return null;
  const { kind, count, cancel } = job;
  return (
    <Sheet title={t(`jobs.${kind}.title`, { count })} onBack={cancel} mayBeBrief>
      {kind === 'export' ? <Written /> : <Waiting label={t('jobs.delete.step')} />}
      {cancel && <Button label={t('common.cancel')} kind="bordered" onPress={cancel} />}
    </Sheet>
  );
}

function Written(): ReactElement {
  const { t } = useTranslation();
  const percent = useDiveJob((state) => state.percent);
  return <ProgressBar label={t('jobs.export.step')} percent={percent} />;
}

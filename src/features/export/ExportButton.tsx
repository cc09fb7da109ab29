import Share from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { useExporting } from '@/stores/exporting';

import { ExportOptions } from './ExportOptions';

interface Props {
  label: string;
  /** Asked at the tap, so that the button need not redraw with each tick. */
  diveIds(): readonly string[];
  isDisabled?: boolean;
}

export function ExportButton({ label, diveIds, isDisabled }: Props): ReactElement {
  const { t } = useTranslation();
  const isBusy = useExporting((exporting) => exporting.isBusy);
  const [chosen, setChosen] = useState<readonly string[] | null>(null);
  const close = (): void => setChosen(null);
  return (
    <>
      <Button
        label={label}
        icon={Share}
        isBusy={isBusy}
        isDisabled={isDisabled}
        onPress={() => setChosen(diveIds())}
        className="grow"
      />
      {chosen && (
        <Sheet title={t('export.title', { count: chosen.length })} onClose={close}>
          <ExportOptions diveIds={chosen} onChosen={close} />
        </Sheet>
      )}
    </>
  );
}

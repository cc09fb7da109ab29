import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/Sheet';
import type { Destination } from '@/stores/exporting';

import { ExportOptions } from './ExportOptions';

interface Props {
  diveIds: readonly string[];
  firstDestination?: Destination;
  onClose(): void;
}

export function ExportSheet({ diveIds, firstDestination = 'share', onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [destination, setDestination] = useState(firstDestination);
  return (
    <Sheet
      title={t(`export.${destination}.title`, { count: diveIds.length })}
      subtitle={destination === 'folder' ? t('export.folder.next') : undefined}
      onClose={onClose}
    >
      <ExportOptions
        diveIds={diveIds}
        destination={destination}
        onChosen={onClose}
        onFolderWanted={() => setDestination('folder')}
      />
    </Sheet>
  );
}

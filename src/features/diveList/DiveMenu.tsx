import ListChecks from 'lucide-react-native/icons/list-checks';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '@/components/Card';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import type { DiveListItem } from '@/models/dive';
import { dateOf, timeOf } from '@/models/wallClock';
import { select } from '@/stores/selection';

import { ExportOptions } from '../export/ExportOptions';
import { ExportSheet } from '../export/ExportSheet';
import { confirmAndDelete } from './confirmAndDelete';

export function DiveMenu({ dive, onClose }: { dive: DiveListItem; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const [isFolderWanted, setIsFolderWanted] = useState(false);
  if (isFolderWanted) {
    return <ExportSheet diveIds={[dive.id]} firstDestination="folder" onClose={onClose} />;
  }

  const closeAnd = (action: (ids: string[]) => unknown) => (): void => {
    onClose();
    action([dive.id]);
  };
  return (
    <Sheet
      title={`${dateOf(dive.startTime)} ${timeOf(dive.startTime)}`}
      subtitle={dive.deviceName}
      onClose={onClose}
    >
      <Group>
        <Row
          icon={ListChecks}
          title={t('selection.select')}
          subtitle={t('selection.selectHint')}
          onPress={closeAnd(select)}
        />
      </Group>
      <ExportOptions
        diveIds={[dive.id]}
        destination="share"
        onChosen={onClose}
        onFolderWanted={() => setIsFolderWanted(true)}
      />
      <Group>
        <Row
          icon={Trash}
          tone="dangerInk"
          title={t('common.delete')}
          onPress={closeAnd(confirmAndDelete)}
        />
      </Group>
    </Sheet>
  );
}

import ListChecks from 'lucide-react-native/icons/list-checks';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '@/components/Card';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import type { DiveListItem } from '@/models/dive';
import { dateOf, timeOf } from '@/models/wallClock';
import { select } from '@/stores/selection';

import { ExportOptions } from '../export/ExportOptions';
import { confirmAndDelete } from './confirmAndDelete';

export function DiveMenu({ dive, onClose }: { dive: DiveListItem; onClose(): void }): ReactElement {
  const { t } = useTranslation();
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
      <ExportOptions diveIds={[dive.id]} onChosen={onClose} />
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

import FileCode from 'lucide-react-native/icons/file-code';
import FileText from 'lucide-react-native/icons/file-text';
import FolderDown from 'lucide-react-native/icons/folder-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '@/components/Card';
import { Row } from '@/components/Row';
import { canPickFolder } from '@/lib/outbox';
import type { Destination } from '@/stores/exporting';

import { exportAndReport } from './exportAndReport';

const FORMATS = [
  { format: 'uddf', icon: FileText },
  { format: 'subsurface', icon: FileCode },
] as const;

interface Props {
  diveIds: readonly string[];
  destination: Destination;
  onChosen(): void;
  onFolderWanted(): void;
}

export function ExportOptions(props: Props): ReactElement {
  const { diveIds, destination, onChosen, onFolderWanted } = props;
  const { t } = useTranslation();
  return (
    <Group>
      {FORMATS.map(({ format, icon }) => (
        <Row
          key={format}
          icon={icon}
          title={t(`export.${destination}.${format}`)}
          subtitle={t(`export.${format}Hint`)}
          onPress={() => {
            onChosen();
            void exportAndReport(diveIds, format, destination);
          }}
        />
      ))}
      {destination === 'share' && canPickFolder && (
        <Row
          icon={FolderDown}
          title={t('export.toFolder')}
          subtitle={t('export.toFolderHint')}
          onPress={onFolderWanted}
        />
      )}
    </Group>
  );
}

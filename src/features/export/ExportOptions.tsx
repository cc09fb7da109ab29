import FileCode from 'lucide-react-native/icons/file-code';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '@/components/Card';
import { Row } from '@/components/Row';
import { shareDives } from '@/stores/exporting';

import { toastFault } from '../faults/faultText';

const OPTIONS = [
  { variant: 'standard', icon: Share },
  { variant: 'subsurface', icon: FileCode },
] as const;

interface Props {
  diveIds: readonly string[];
  onChosen(): void;
}

export function ExportOptions({ diveIds, onChosen }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Group>
      {OPTIONS.map(({ variant, icon }) => (
        <Row
          key={variant}
          icon={icon}
          title={t(`export.${variant}`)}
          subtitle={t(`export.${variant}Hint`)}
          onPress={() => {
            onChosen();
            shareDives(diveIds, variant === 'standard' ? 'uddf' : variant).catch(toastFault);
          }}
        />
      ))}
    </Group>
  );
}

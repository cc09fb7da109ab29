import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useDiveJob } from '@/stores/diveJob';

import { confirmAndDelete } from './confirmAndDelete';

interface Props {
  /** Asked at the tap, so that the button need not redraw with each tick. */
  diveIds(): readonly string[];
  isDisabled?: boolean;
  onDeleted(): void;
}

export function DeleteButton({ diveIds, isDisabled, onDeleted }: Props): ReactElement {
  const { t } = useTranslation();
  const running = useDiveJob(({ job }) => job?.kind);
  return (
    <Button
      label={t('common.delete')}
      icon={Trash}
      kind="risky"
      isBusy={running === 'delete'}
      isDisabled={isDisabled || running === 'export'}
      onPress={async () => (await confirmAndDelete(diveIds())) && onDeleted()}
      className="grow"
    />
  );
}

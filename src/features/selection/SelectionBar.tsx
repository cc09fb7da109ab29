import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { leaveSelectMode, useSelection } from '@/stores/selection';

import { confirmAndDelete } from '../diveList/confirmAndDelete';
import { ExportButton } from '../export/ExportButton';

function tickedIds(): string[] {
  return [...useSelection.getState().ticked];
}

async function deleteTicked(): Promise<void> {
  if (await confirmAndDelete(tickedIds())) leaveSelectMode();
}

/** Takes the place of the tab bar in select mode. */
export function SelectionBar(): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const isEmpty = useSelection((selection) => selection.ticked.size === 0);
  return (
    <View
      className="flex-row flex-wrap gap-3 border-t border-line bg-card px-5 pt-3"
      style={{ paddingBottom: 12 + bottom }}
    >
      <ExportButton label={t('export.action')} diveIds={tickedIds} isDisabled={isEmpty} />
      <Button
        label={t('common.delete')}
        icon={Trash}
        kind="risky"
        isDisabled={isEmpty}
        onPress={deleteTicked}
        className="grow"
      />
    </View>
  );
}

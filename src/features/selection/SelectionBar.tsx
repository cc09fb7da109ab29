import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/Text';
import { leaveSelectMode, useSelection } from '@/stores/selection';

import { DeleteButton } from '../diveList/DeleteButton';
import { ExportButton } from '../export/ExportButton';

function chosenIds(): readonly string[] {
  return useSelection.getState().chosen;
}

/** Takes the place of the tab bar in select mode. */
export function SelectionBar(): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const isEmpty = useSelection(({ chosen }) => chosen.length === 0);
  const hiddenCount = useSelection(({ ticked, chosen }) => ticked.size - chosen.length);
  return (
    <View
      className="gap-2 border-t border-line bg-card px-5 pt-2"
      style={{ paddingBottom: 12 + bottom }}
    >
      <Text look="small" tone="muted" maxFontSizeMultiplier={1.4} className="text-center">
        {hiddenCount > 0 ? t('selection.hidden', { count: hiddenCount }) : t('selection.rangeHint')}
      </Text>
      <View className="flex-row flex-wrap gap-3">
        <ExportButton label={t('export.action')} diveIds={chosenIds} isDisabled={isEmpty} />
        <DeleteButton diveIds={chosenIds} isDisabled={isEmpty} onDeleted={leaveSelectMode} />
      </View>
    </View>
  );
}

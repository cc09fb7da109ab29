import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/Header';
import { HeaderButton } from '@/components/HeaderButton';
import { useBackButton } from '@/hooks/useBackButton';
import { feelTick } from '@/lib/haptics';
import { useLibrary } from '@/stores/library';
import { leaveSelectMode, toggleAllShown, useSelection } from '@/stores/selection';

export function SelectionHeader(): ReactElement {
  const { t } = useTranslation();
  const count = useSelection((selection) => selection.chosen.length);
  const isAllTicked = useLibrary((library) => library.shown.length) === count;
  useBackButton(leaveSelectMode);

  function toggleAll(): void {
    feelTick();
    toggleAllShown();
  }

  return (
    <Header
      title={t('selection.count', { count })}
      leading={<HeaderButton label={t('common.cancel')} icon={X} onPress={leaveSelectMode} />}
    >
      <HeaderButton
        label={t(isAllTicked ? 'selection.none' : 'selection.all')}
        onPress={toggleAll}
      />
    </Header>
  );
}

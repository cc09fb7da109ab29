import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/components/Header';
import { HeaderButton } from '@/components/HeaderButton';
import { Page, ScrollPage } from '@/components/Page';
import { TapGuard } from '@/components/TapGuard';
import { DiveList } from '@/features/diveList/DiveList';
import { NoDives } from '@/features/diveList/NoDives';
import { SelectionBar } from '@/features/selection/SelectionBar';
import { SelectionHeader } from '@/features/selection/SelectionHeader';
import { useLibrary } from '@/stores/library';
import { select, useSelection } from '@/stores/selection';

export function DivesScreen(): ReactElement {
  const { t } = useTranslation();
  // Deferred, as the list's rows are.
  const isEmpty = useDeferredValue(useLibrary((library) => library.dives.length === 0));
  const isSelecting = useSelection((selection) => selection.isActive);
  if (isEmpty) {
    return (
      <ScrollPage header={<TabHeader />}>
        <NoDives />
      </ScrollPage>
    );
  }
  const header = isSelecting ? (
    <SelectionHeader />
  ) : (
    <TabHeader>
      <HeaderButton label={t('selection.select')} onPress={() => select([])} />
    </TabHeader>
  );
  return (
    <Page header={<TapGuard scene={isSelecting}>{header}</TapGuard>}>
      <DiveList />
      {isSelecting && <SelectionBar />}
    </Page>
  );
}

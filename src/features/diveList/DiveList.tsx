import { router } from 'expo-router';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { PageTitle } from '@/components/Page';
import type { DiveListItem } from '@/models/dive';
import { useLibrary } from '@/stores/library';
import { useSelection } from '@/stores/selection';

import { byMonth } from './byMonth';
import { DiveMenu } from './DiveMenu';
import { DiveRow } from './DiveRow';
import { FilterChips } from './FilterChips';
import { MonthHeading } from './MonthHeading';
import { useListVisit } from './viewDives';

const LINES_ON_SCREEN = 8;

function openDive({ id }: DiveListItem): void {
  router.navigate({ pathname: '/dive/[id]', params: { id } });
}

export function DiveList(): ReactElement {
  const shown = useLibrary((library) => library.shown);
  const lines = useMemo(() => byMonth(shown), [shown]);
  const isSelecting = useSelection((selection) => selection.isActive);
  // React draws deferred rows in slices. In select mode, one that lingered could be ticked unseen.
  const deferred = useDeferredValue(lines);
  const visit = useDeferredValue(useListVisit().visit);
  const [menuDive, setMenuDive] = useState<DiveListItem | null>(null);

  return (
    <>
      {/* Not FlashList: filled while another screen hides it, that draws every row. */}
      <FlatList
        key={visit}
        data={isSelecting ? lines : deferred}
        keyExtractor={(line) => line.id}
        renderItem={({ item }) =>
          'diveIds' in item ? (
            <MonthHeading {...item} />
          ) : (
            <DiveRow dive={item} onOpen={openDive} onMenu={setMenuDive} />
          )
        }
        ListHeaderComponent={ListHeading}
        initialNumToRender={LINES_ON_SCREEN}
        windowSize={3}
        contentContainerStyle={{ padding: 20 }}
      />
      {menuDive && <DiveMenu dive={menuDive} onClose={() => setMenuDive(null)} />}
    </>
  );
}

function ListHeading(): ReactElement {
  const { t } = useTranslation();
  const { dives, shown } = useLibrary();
  const key = shown.length === dives.length ? 'dives.subtitle' : 'dives.filtered';
  return (
    <View className="gap-2.5 pb-0.5">
      <PageTitle
        title={t('dives.title')}
        subtitle={t(key, { count: dives.length, shown: shown.length })}
      />
      <FilterChips />
    </View>
  );
}

import { router } from 'expo-router';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { PageTitle } from '@/components/Page';
import type { DiveListItem } from '@/models/dive';
import { useLibrary } from '@/stores/library';
import { useSelection } from '@/stores/selection';

import { DeviceChips } from './DeviceChips';
import { DiveMenu } from './DiveMenu';
import { DiveRow } from './DiveRow';

const ROWS_ON_SCREEN = 7;

function openDive({ id }: DiveListItem): void {
  router.navigate({ pathname: '/dive/[id]', params: { id } });
}

export function DiveList(): ReactElement {
  const shown = useLibrary((library) => library.shown);
  const isSelecting = useSelection((selection) => selection.isActive);
  // React draws deferred rows in slices. In select mode, one that lingered could be ticked unseen.
  const deferred = useDeferredValue(shown);
  const [menuDive, setMenuDive] = useState<DiveListItem | null>(null);
  return (
    <>
      {/* Not FlashList: filled while another screen hides it, that draws every row. */}
      <FlatList
        data={isSelecting ? shown : deferred}
        keyExtractor={(dive) => dive.id}
        renderItem={({ item }) => <DiveRow dive={item} onOpen={openDive} onMenu={setMenuDive} />}
        ListHeaderComponent={ListHeading}
        initialNumToRender={ROWS_ON_SCREEN}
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
    <View className="gap-2.5 pb-2.5">
      <PageTitle
        title={t('dives.title')}
        subtitle={t(key, { count: dives.length, shown: shown.length })}
      />
      <DeviceChips />
    </View>
  );
}

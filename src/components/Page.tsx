import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from './Text';

interface PageProps {
  header?: ReactNode;
  children: ReactNode;
}

export function Page({ header, children }: PageProps): ReactElement {
  return (
    <View className="flex-1 bg-page">
      {header}
      <View className="flex-1">
        {/* Apart from the content, which a browser would else scroll sideways to show them. */}
        <View className="absolute inset-0 overflow-hidden">
          <View className="absolute -right-24 -top-28 h-56 w-56 rounded-full bg-orb" />
          <View className="absolute -bottom-32 -left-24 h-52 w-52 rounded-full bg-orb" />
        </View>
        {children}
      </View>
    </View>
  );
}

export function ScrollPage({ header, children }: PageProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Page header={header}>
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ flexGrow: 1, gap: 16, padding: 20, paddingBottom: 20 + bottom }}
      >
        {children}
      </ScrollView>
    </Page>
  );
}

export function PageTitle({ title, subtitle }: { title: string; subtitle: string }): ReactElement {
  return (
    <View className="shrink gap-0.5">
      <Text look="title" role="heading">
        {title}
      </Text>
      <Text tone="muted">{subtitle}</Text>
    </View>
  );
}

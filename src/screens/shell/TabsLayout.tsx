import { Tabs } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import Watch from 'lucide-react-native/icons/watch';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/Icon';
import { usePalette } from '@/hooks/usePalette';
import { useSelection } from '@/stores/selection';

const TABS = [
  { route: 'index', title: 'dives.title', icon: Waves },
  { route: 'devices', title: 'devices.title', icon: Watch },
  { route: 'settings', title: 'settings.title', icon: Settings },
] as const;

export function TabsLayout(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const isSelecting = useSelection((selection) => selection.isActive);
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.link,
        tabBarInactiveTintColor: palette.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontFamily: 'Inter_700Bold', fontSize: 11, lineHeight: 15 },
        tabBarIconStyle: { height: 36, width: 36 },
        tabBarStyle: {
          display: isSelecting ? 'none' : 'flex',
          height: 66 + bottom,
          backgroundColor: palette.card,
          borderTopColor: palette.line,
        },
      }}
    >
      {TABS.map(({ route, title, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(title),
            tabBarIcon: ({ focused }) => (
              <View
                className={`h-[34px] w-[34px] items-center justify-center rounded-full ${focused ? 'bg-tint' : ''}`}
              >
                <Icon of={icon} size={22} tone={focused ? 'link' : 'muted'} />
              </View>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

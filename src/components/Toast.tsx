import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSelection } from '@/stores/selection';
import { guardTaps } from '@/stores/tapGuard';
import { hideToast, useToasts, type ToastMessage } from '@/stores/toast';

import { Icon } from './Icon';
import { Notice } from './Notice';
import { useHasOverlay } from './Overlay';
import { TapGuard } from './TapGuard';

const ABOVE = { tabBar: 76, selectionBar: 106 };
const MOST_OF_SCREEN = 0.4;

/** At the foot of the page, away from its title. It waits while a sheet or dialog is open. */
export function Toast(): ReactElement | null {
  const { toasts } = useToasts();
  const { bottom } = useSafeAreaInsets();
  const bar = useSelection(({ isActive }) => (isActive ? 'selectionBar' : 'tabBar'));
  if (useHasOverlay() || toasts.length === 0) return null;
  return (
    <View className="absolute left-3 right-3" style={{ bottom: bottom + ABOVE[bar] }}>
      <Toasts toasts={toasts} />
    </View>
  );
}

/** What is said while a sheet is open takes a place in it, and so covers none of it. */
export function SheetToast(): ReactElement | null {
  const { toasts } = useToasts();
  const [earlier] = useState(toasts);
  const since = toasts.filter((toast) => !earlier.includes(toast));
  if (since.length === 0) return null;
  return (
    <View className="mx-5 mt-2">
      <Toasts toasts={since} />
    </View>
  );
}

function Toasts({ toasts }: { toasts: readonly ToastMessage[] }): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <ScrollView bounces={false} persistentScrollbar style={{ maxHeight: height * MOST_OF_SCREEN }}>
      <TapGuard scene={toasts[0]} className="gap-2">
        {toasts.map((toast) => (
          <Pressable
            key={`${toast.title} ${toast.message}`}
            accessibilityHint={t('common.dismissHint')}
            className="active:opacity-70"
            onPress={() => {
              hideToast(toast);
              guardTaps();
            }}
          >
            <Notice {...toast} trailing={toast.tone !== 'good' && <Icon of={X} tone="muted" />} />
          </Pressable>
        ))}
      </TapGuard>
    </ScrollView>
  );
}

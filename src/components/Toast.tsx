import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSelection } from '@/stores/selection';
import { guardTaps } from '@/stores/tapGuard';
import { hideToast, useToasts, type ToastMessage } from '@/stores/toast';

import { Icon } from './Icon';
import { Notice } from './Notice';
import { useHasOverlay } from './Overlay';
import { TapGuard } from './TapGuard';

const ABOVE = { tabBar: 76, selectionBar: 106 };

/** At the foot of the page, away from its title. It waits while a sheet or dialog is open. */
export function Toast(): ReactElement | null {
  const { toasts } = useToasts();
  const { bottom } = useSafeAreaInsets();
  const bar = useSelection(({ isActive }) => (isActive ? 'selectionBar' : 'tabBar'));
  if (useHasOverlay() || toasts.length === 0) return null;
  return (
    <View className="absolute left-3 right-3 max-h-[40%]" style={{ bottom: bottom + ABOVE[bar] }}>
      <ScrollView bounces={false}>
        <Toasts toasts={toasts} />
      </ScrollView>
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
    <ScrollView bounces={false} style={{ flexGrow: 0, marginHorizontal: 20, marginTop: 8 }}>
      <Toasts toasts={since} />
    </ScrollView>
  );
}

function Toasts({ toasts }: { toasts: readonly ToastMessage[] }): ReactElement {
  const { t } = useTranslation();
  return (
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
  );
}

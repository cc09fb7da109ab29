import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToast } from '@/stores/toast';

import { Notice } from './Notice';

const HEADER_HEIGHT = 68;

/** Below the header, where neither a sheet's buttons nor the tab bar are. */
export function Toast(): ReactElement | null {
  const { toast } = useToast();
  const { top } = useSafeAreaInsets();
  if (!toast) return null;
  return (
    <View className="absolute left-5 right-5" style={{ top: top + HEADER_HEIGHT }}>
      <Pressable onPress={hideToast}>
        <Notice {...toast} />
      </Pressable>
    </View>
  );
}

import type { ReactElement, ReactNode } from 'react';
import {
  SafeAreaInsetsContext,
  SafeAreaProvider,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

/** The bar takes the top inset, so nothing under it does. */
export function UnderBar({ bar, children }: { bar: ReactNode; children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <>
      {bar}
      {/* A phone's SafeAreaView goes by the nearest provider, and all else by the context. */}
      <SafeAreaProvider>
        <SafeAreaInsetsContext value={{ ...insets, top: 0 }}>{children}</SafeAreaInsetsContext>
      </SafeAreaProvider>
    </>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useTapGuard } from '@/hooks/useTapGuard';

export interface TapGuardProps {
  /** Any value that changes when the children put something new under the finger. */
  scene?: unknown;
  className?: string;
  children: ReactNode;
}

/** What it holds takes no tap for a moment after it appears, and after each change of scene. */
export function TapGuard({ scene, className, children }: TapGuardProps): ReactElement {
  const isTooSoon = useTapGuard(scene);
  return (
    <View
      collapsable={false}
      className={className}
      onStartShouldSetResponderCapture={() => isTooSoon(performance.now())}
    >
      {children}
    </View>
  );
}

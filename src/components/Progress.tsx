import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';

import { Text } from './Text';

export function Spinner(): ReactElement {
  return <ActivityIndicator color={usePalette().link} aria-hidden />;
}

export function Waiting({ label }: { label: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-3 py-3" aria-live="polite">
      <Spinner />
      <Text tone="muted" className="flex-1">
        {label}
      </Text>
    </View>
  );
}

export function ProgressBar({ label, percent }: { label: string; percent: number }): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      className="gap-2"
    >
      <View className="flex-row justify-between gap-3">
        <Text look="control" className="flex-1">
          {label}
        </Text>
        <Text look="control" tone="link">{`${percent}%`}</Text>
      </View>
      <View className="h-2 overflow-hidden rounded-full bg-line">
        <View className="h-2 rounded-full bg-accent" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}

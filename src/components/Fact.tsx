import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

/** A name and its value, which wraps below it when the two do not fit. */
export function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible className="flex-row flex-wrap items-center justify-between gap-x-4 py-3">
      <Text tone="muted">{label}</Text>
      <Text look="control" className="max-w-full shrink" selectable>
        {value}
      </Text>
    </View>
  );
}

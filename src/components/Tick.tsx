import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';

/** Only the mark: the row that holds it is the control. */
export function Tick({ isOn }: { isOn: boolean }): ReactElement {
  const frame = isOn ? 'border-accent bg-accent' : 'border-edge';
  return (
    <View className={`h-6 w-6 items-center justify-center rounded-full border-2 ${frame}`}>
      {isOn && <Icon of={Check} size={15} tone="onFill" />}
    </View>
  );
}

import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';

/** Only the mark: the row that holds it is the control. */
export function Tick({ isOn }: { isOn: boolean | 'mixed' }): ReactElement {
  const frame = isOn ? 'border-accent bg-accent' : 'border-edge';
  return (
    <View className={`h-6 w-6 items-center justify-center rounded-full border-2 ${frame}`}>
      {isOn && <Icon of={isOn === 'mixed' ? Minus : Check} size={15} tone="onFill" />}
    </View>
  );
}
